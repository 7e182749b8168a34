import { describe, expect, it } from 'vitest';
import { readConfiguration } from './environment.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://streetglow@127.0.0.1/streetglow',
  SERVER_SECRET: 'a'.repeat(32),
  MEDIA_DIRECTORY: '/var/lib/streetglow/media',
  SMTP_URL: 'smtp://smtp.streetglow.example:587',
  MAIL_FROM: 'Streetglow <hello@streetglow.example>',
  CONTACT_EMAIL: 'support@streetglow.example',
};

const APNS_VARIABLES = {
  APNS_KEY_FILE: import.meta.filename,
  APNS_KEY_ID: 'KEY1234567',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_BUNDLE_ID: 'example.streetglow',
};

function readWithOverrides(overrides: NodeJS.ProcessEnv = {}) {
  return readConfiguration({ ...REQUIRED_VARIABLES, ...overrides });
}

describe('defaults', () => {
  it('listens on loopback', () => {
    expect(readWithOverrides().host).toBe('127.0.0.1');
  });

  it('trusts only a proxy on the same host', () => {
    expect(readWithOverrides().settings.trustedProxies).toEqual(['127.0.0.1', '::1']);
  });

  it('turns push and Sign in with Apple off', () => {
    expect(readWithOverrides()).toMatchObject({ apns: null, fcm: null, appleSignIn: null });
  });
});

it.each([
  [{ SMTP_URL: 'smtp://smtp.streetglow.example' }, true],
  [{ SMTP_URL: 'smtp://localhost.streetglow.example' }, true],
  [{ SMTP_URL: 'smtp://127.0.0.1:25' }, false],
  [{ SMTP_REQUIRE_TLS: 'false' }, false],
])('with %o, isTlsRequired is %s', (overrides, expected) => {
  expect(readWithOverrides(overrides).smtp.isTlsRequired).toBe(expected);
});

it('reads the key file of a complete group', () => {
  expect(readWithOverrides(APNS_VARIABLES).apns).toEqual({
    privateKey: expect.stringContaining('APNS_VARIABLES'),
    keyId: 'KEY1234567',
    teamId: 'TEAM123456',
    bundleId: 'example.streetglow',
  });
});

describe('refusals', () => {
  it.each(Object.keys(REQUIRED_VARIABLES))('names %s in an empty environment', (name) => {
    expect(() => readConfiguration({})).toThrow(`${name} is missing`);
  });

  it.each(Object.keys(APNS_VARIABLES))('names %s when the rest of its group is given', (name) => {
    expect(() => readWithOverrides({ ...APNS_VARIABLES, [name]: '' })).toThrow(`${name} is missing`);
  });

  it.each([
    ['GLOW_MIN_USERS', '2'],
    ['SERVER_SECRET', 'short'],
    ['DATABASE_URL', 'mysql://127.0.0.1/streetglow'],
    ['SMTP_URL', 'smtp.streetglow.example:587'],
    ['PORT', '65536'],
    ['SERVER_ROLE', 'web'],
    ['TRUSTED_PROXIES', '10.0.0.1,0.0.0.0/0'],
    ['FCM_SERVICE_ACCOUNT_FILE', `${import.meta.filename}.missing`],
  ])('refuses an invalid %s', (name, value) => {
    expect(() => readWithOverrides({ [name]: value })).toThrow(`${name} must be`);
  });

  it('does not repeat an invalid value, which can be a secret', () => {
    expect(() => readWithOverrides({ SERVER_SECRET: 'hunter2', SMTP_URL: 'user:hunter2@host' })).toThrow(
      expect.objectContaining({ message: expect.not.stringContaining('hunter2') }),
    );
  });
});
