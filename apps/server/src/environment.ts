import { readFileSync } from 'node:fs';
import path from 'node:path';
import { splitList, validateVariables, type Variables } from './environment-schema.ts';
import type { AppleSettings } from './infrastructure/apple/apple-client.ts';
import { ConfigurationError } from './infrastructure/command.ts';
import type { ServerSettings } from './infrastructure/context.ts';
import type { SmtpSettings } from './infrastructure/mailer.ts';
import type { ApnsSettings } from './infrastructure/push/apns-sender.ts';
import type { FcmSettings } from './infrastructure/push/fcm-sender.ts';

/** `apns`, `fcm` and `appleSignIn` are null when their variables are unset. */
export type Configuration = {
  role: Variables['SERVER_ROLE'];
  host: string;
  port: number;
  logLevel: Variables['LOG_LEVEL'];
  databaseUrl: string;
  settings: ServerSettings;
  smtp: SmtpSettings;
  apns: ApnsSettings | null;
  fcm: FcmSettings | null;
  appleSignIn: AppleSettings | null;
};

const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/streetglow';
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** For development and operator commands. The production server has no default. */
export function readDatabaseUrl(): string {
  return process.env.DATABASE_URL || LOCAL_DATABASE_URL;
}

/** Reads the production server's variables and the key files that they name. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const variables = validateVariables(environment);
  const serviceAccountJson = readKeyFile(variables, 'FCM_SERVICE_ACCOUNT_FILE');
  return {
    role: variables.SERVER_ROLE,
    host: variables.HOST,
    port: Number(variables.PORT),
    logLevel: variables.LOG_LEVEL,
    databaseUrl: variables.DATABASE_URL,
    settings: {
      secret: variables.SERVER_SECRET,
      mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
      contactEmail: variables.CONTACT_EMAIL,
      glowMinUsers: Number(variables.GLOW_MIN_USERS),
      isLiveShareEnabled: variables.LIVE_SHARE_ENABLED === 'true',
      trustedProxies: splitList(variables.TRUSTED_PROXIES),
      maxRequestsPerMinute: Number(variables.MAX_REQUESTS_PER_MINUTE),
    },
    smtp: { url: variables.SMTP_URL, senderAddress: variables.MAIL_FROM, isTlsRequired: isSmtpTlsRequired(variables) },
    apns: readAppleKey(variables, 'APNS'),
    fcm: serviceAccountJson === null ? null : { serviceAccountJson },
    appleSignIn: readAppleKey(variables, 'APPLE_SIGN_IN'),
  };
}

function isSmtpTlsRequired({ SMTP_URL, SMTP_REQUIRE_TLS }: Variables): boolean {
  if (SMTP_REQUIRE_TLS) return SMTP_REQUIRE_TLS === 'true';
  return !LOOPBACK_HOSTNAMES.includes(new URL(SMTP_URL).hostname);
}

function readAppleKey(variables: Variables, prefix: 'APNS' | 'APPLE_SIGN_IN'): AppleSettings | null {
  const privateKey = readKeyFile(variables, `${prefix}_KEY_FILE`);
  const keyId = variables[`${prefix}_KEY_ID`];
  const { APPLE_TEAM_ID: teamId, APPLE_BUNDLE_ID: bundleId } = variables;
  if (privateKey === null || !keyId || !teamId || !bundleId) return null;
  return { privateKey, keyId, teamId, bundleId };
}

function readKeyFile(variables: Variables, name: keyof Variables): string | null {
  const filePath = variables[name];
  if (!filePath) return null;
  try {
    return readFileSync(filePath, 'utf8');
  } catch (error) {
    // The value is omitted, because it may be the key itself instead of a path.
    throw new ConfigurationError(`${name} must be the path of a readable file.`, { cause: error });
  }
}
