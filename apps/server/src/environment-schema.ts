import { isIP } from 'node:net';
import { type } from '@streetglow/api/schema';
import type { Type } from 'arktype';
import { ConfigurationError } from './infrastructure/command.ts';

const MIN_SECRET_LENGTH = 32;
/** With two users, each could subtract their own route from the glow and see the other's. */
const MIN_GLOW_USER_COUNT = 3;

const DEFAULT_VALUES = {
  SERVER_ROLE: 'all',
  HOST: '127.0.0.1',
  PORT: '4000',
  // Without this, a proxy on the same host would put every signed-out client in one rate limit bucket.
  TRUSTED_PROXIES: '127.0.0.1,::1',
  MAX_REQUESTS_PER_MINUTE: '2000',
  GLOW_MIN_USERS: String(MIN_GLOW_USER_COUNT),
  LIVE_SHARE_ENABLED: 'true',
  LOG_LEVEL: 'info',
};

const appleIdSchema = type(/^[A-Z\d]{10}$/).describe('10 upper-case letters or digits');

const variablesSchema = type({
  DATABASE_URL: createUrlSchema(['postgres', 'postgresql']),
  SERVER_SECRET: createStringSchema(
    `at least ${MIN_SECRET_LENGTH} characters, such as the output of "openssl rand -hex 32"`,
    (text) => text.length >= MIN_SECRET_LENGTH,
  ),
  MEDIA_DIRECTORY: 'string',
  SMTP_URL: createUrlSchema(['smtp', 'smtps']),
  'SMTP_REQUIRE_TLS?': "'true' | 'false'",
  MAIL_FROM: type(/^(?:[^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/).describe('ADDRESS or NAME <ADDRESS>'),
  CONTACT_EMAIL: 'string.email',
  SERVER_ROLE: "'all' | 'api' | 'worker'",
  HOST: 'string',
  PORT: createIntegerSchema(0, 65_535),
  TRUSTED_PROXIES: createStringSchema('IP addresses or CIDR ranges, separated by commas', (text) =>
    splitList(text).every(isAddressRange),
  ),
  MAX_REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000_000),
  GLOW_MIN_USERS: createIntegerSchema(MIN_GLOW_USER_COUNT, 1000),
  LIVE_SHARE_ENABLED: "'true' | 'false'",
  LOG_LEVEL: "'error' | 'warn' | 'info' | 'debug'",
  'APPLE_TEAM_ID?': appleIdSchema,
  'APPLE_BUNDLE_ID?': 'string',
  'APNS_KEY_FILE?': 'string',
  'APNS_KEY_ID?': appleIdSchema,
  'APPLE_SIGN_IN_KEY_FILE?': 'string',
  'APPLE_SIGN_IN_KEY_ID?': appleIdSchema,
  'FCM_SERVICE_ACCOUNT_FILE?': 'string',
});

export type Variables = typeof variablesSchema.infer;

const APPLE_APP_NAMES = ['APPLE_TEAM_ID', 'APPLE_BUNDLE_ID'];
const APPLE_KEY_GROUPS = [
  ['APNS_KEY_FILE', 'APNS_KEY_ID'],
  ['APPLE_SIGN_IN_KEY_FILE', 'APPLE_SIGN_IN_KEY_ID'],
];

/** Throws one error that names every missing or invalid variable. An empty variable counts as missing. */
export function validateVariables(environment: NodeJS.ProcessEnv): Variables {
  const givenValues = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const variables = variablesSchema({ ...DEFAULT_VALUES, ...givenValues });
  const groupIssues = listGroupIssues(environment);
  if (variables instanceof type.errors) {
    // arktype's own messages include the received value, which can be a secret.
    const schemaIssues = variables.issues.map(({ code, path, expected }) =>
      code === 'required' ? `${String(path[0])} is missing` : `${String(path[0])} must be ${expected}`,
    );
    rejectEnvironment([...schemaIssues, ...groupIssues]);
  }
  if (groupIssues.length > 0) rejectEnvironment(groupIssues);
  return variables;
}

export function splitList(text: string): string[] {
  return text.split(',').map((item) => item.trim());
}

function rejectEnvironment(issues: string[]): never {
  throw new ConfigurationError(['The environment is invalid (see .env.example):', ...issues].join('\n  '));
}

function listGroupIssues(environment: NodeJS.ProcessEnv): string[] {
  const isSet = (name: string): boolean => Boolean(environment[name]);
  const keyNames = APPLE_KEY_GROUPS.filter((group) => group.some(isSet)).flat();
  if (keyNames.length === 0) {
    return APPLE_APP_NAMES.filter(isSet).map((name) => `${name} needs APNS_KEY_FILE or APPLE_SIGN_IN_KEY_FILE`);
  }
  const missingNames = [...keyNames, ...APPLE_APP_NAMES].filter((name) => !isSet(name));
  return missingNames.map((name) => `${name} is missing from a partly given group`);
}

function createStringSchema(requirement: string, isValid: (text: string) => boolean): Type<string> {
  return type('string').narrow((text, context) => isValid(text) || context.mustBe(requirement));
}

function createIntegerSchema(min: number, max: number): Type<string> {
  return createStringSchema(
    `an integer from ${min} to ${max}`,
    (text) => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
  );
}

function createUrlSchema(schemes: string[]): Type<string> {
  const prefixes = schemes.map((scheme) => `${scheme}://`);
  return createStringSchema(
    `a URL that starts with ${prefixes.join(' or ')}`,
    (text) => URL.canParse(text) && prefixes.some((prefix) => text.startsWith(prefix)),
  );
}

/** A prefix length of 0 is refused, because it would let every client choose its own address. */
function isAddressRange(text: string): boolean {
  const [, address = '', prefixLength = '1'] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(text) ?? [];
  const ipVersion = isIP(address);
  return ipVersion !== 0 && Number(prefixLength) <= (ipVersion === 4 ? 32 : 128);
}
