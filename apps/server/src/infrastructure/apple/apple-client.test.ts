import { generateKeyPairSync } from 'node:crypto';
import { systemClock } from '@streetglow/core/clock';
import { createFakeAppleServer } from '@streetglow/dev/fakes/server/fake-apple-server.ts';
import { afterAll, afterEach, expect, it } from 'vitest';
import { ConfigurationError } from '../command.ts';
import { createAppleClient, type AppleSettings } from './apple-client.ts';

const appleServer = createFakeAppleServer();
const baseUrl = await appleServer.app.listen({ host: '127.0.0.1', port: 0 });

afterEach(() => appleServer.setAvailable(true));
afterAll(() => appleServer.app.close());

function createClient(overrides?: Partial<AppleSettings>) {
  return createAppleClient({ ...appleServer.settings, ...overrides }, systemClock, { baseUrl, sendRequest: fetch });
}

const authorizeUser = () => appleServer.authorizeUser({ subject: '001234.sam', nonce: 'nonce-1' });

it('verifies an identity token against the downloaded keys', async () => {
  const { identityToken } = await authorizeUser();

  expect(await createClient().verifyIdentityToken(identityToken)).toEqual({
    subject: '001234.sam',
    nonce: 'nonce-1',
    verifiedEmail: null,
  });
});

it('rejects when the keys cannot be downloaded', async () => {
  const { identityToken } = await authorizeUser();
  appleServer.setAvailable(false);

  await expect(createClient().verifyIdentityToken(identityToken)).rejects.toThrow('JSON Web Key Set');
});

it('exchanges an authorization code for a refresh token', async () => {
  const { authorizationCode } = await authorizeUser();

  expect(await createClient().exchangeAuthorizationCode(authorizationCode)).toEqual({
    subject: '001234.sam',
    refreshToken: expect.any(String),
  });
});

it('returns null for a used authorization code', async () => {
  const { authorizationCode } = await authorizeUser();
  await createClient().exchangeAuthorizationCode(authorizationCode);

  expect(await createClient().exchangeAuthorizationCode(authorizationCode)).toBeNull();
});

it.each(['keyId', 'teamId', 'bundleId'])('reports invalid_client for an incorrect %s', async (settingName) => {
  await expect(createClient({ [settingName]: 'INCORRECT' }).exchangeAuthorizationCode('code')).rejects.toThrow(
    'invalid_client',
  );
});

it('accepts the revocation of an invalid refresh token', async () => {
  await expect(createClient().revokeRefreshToken('unknown')).resolves.toBeUndefined();
});

it.each([
  ['is not PEM', 'text'],
  ['is not P-256', String(generateKeyPairSync('ed25519').privateKey.export({ type: 'pkcs8', format: 'pem' }))],
])('throws ConfigurationError for a privateKey that %s', (_name, privateKey) => {
  expect(() => createClient({ privateKey })).toThrow(ConfigurationError);
});
