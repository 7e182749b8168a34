import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@streetglow/core/clock';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterEach, describe, expect, it } from 'vitest';
import { createAppleCredential, signInAppleUser, startAppleTestServer } from '../../../test/test-apple.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createApiWithToken, createTestUser } from '../../../test/test-users.ts';
import { decryptAuthorization } from './authorization-encryption.ts';
import { deleteExpiredNoncesJob } from './nonces.ts';

const server = await startAppleTestServer();
const { appleServer, signedOutApi } = server;
const UNAUTHORIZED_ERROR = { code: 'UNAUTHORIZED' };

afterEach(() => appleServer.setAvailable(true));

describe('accounts', () => {
  it('creates an account with a session for a new subject without an address', async () => {
    const { tokens } = await signInAppleUser(server);

    const account = await createApiWithToken(server, tokens.sessionToken).account.getAccount();

    expect(account).toMatchObject({ email: null, handle: null });
  });

  it('finds the account by subject, even when the address is now that of another account', async () => {
    const subject = randomUUID();
    const { account } = await signInAppleUser(server, { subject });
    const { email } = await createTestUser(server);

    const result = await signInAppleUser(server, { subject, claims: { email, email_verified: true } });

    expect(result.account.id).toBe(account.id);
  });

  it('creates one account for concurrent first sign-ins', async () => {
    const subject = randomUUID();

    const results = await Promise.all([1, 2, 3].map(() => signInAppleUser(server, { subject })));

    expect(new Set(results.map(({ account }) => account.id)).size).toBe(1);
  });

  it.each([true, 'true'])('links to the e-mail account when email_verified is %j', async (email_verified) => {
    const user = await createTestUser(server);

    const { account } = await signInAppleUser(server, { claims: { email: user.email.toUpperCase(), email_verified } });

    expect(account.id).toBe(user.id);
  });

  it.each([false, 'false', undefined])('ignores the address when email_verified is %j', async (email_verified) => {
    const { email } = await createTestUser(server);

    const { account } = await signInAppleUser(server, { claims: { email, email_verified } });

    expect(account.email).toBeNull();
  });

  it('refuses a suspended account', async () => {
    const subject = randomUUID();
    const { account } = await signInAppleUser(server, { subject });
    await server.database.updateTable('users').set({ suspendedAt: new Date() }).where('id', '=', account.id).execute();

    await expect(signInAppleUser(server, { subject })).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  it('stores the refresh token so that another secret cannot decrypt it', async () => {
    await signInAppleUser(server);
    const { encryptedRefreshToken } = await server.database
      .selectFrom('appleIdentities')
      .selectAll()
      .executeTakeFirstOrThrow();

    const decryption = decryptAuthorization({ ...server.context.settings, secret: 'other' }, encryptedRefreshToken);

    await expect(decryption).rejects.toMatchObject({ code: 'ERR_JWE_DECRYPTION_FAILED' });
  });
});

describe('fullName', () => {
  it('is kept when a later sign-in has none', async () => {
    const subject = randomUUID();
    await signInAppleUser(server, { subject, fullName: 'Zoë 山田' });

    const { account } = await signInAppleUser(server, { subject });

    expect(account.displayName).toBe('Zoë 山田');
  });

  it('never replaces a chosen name', async () => {
    const { email } = await createTestUser(server, { displayName: 'Sam' });

    const { account } = await signInAppleUser(server, { fullName: 'Samuel', claims: { email, email_verified: true } });

    expect(account.displayName).toBe('Sam');
  });

  it.each([
    ['too long', 'a'.repeat(60), 'a'.repeat(50)],
    ['blank', '  ', null],
  ])('does not fail the sign-in when it is %s', async (_name, fullName, expectedName) => {
    const { account } = await signInAppleUser(server, { fullName });

    expect(account.displayName).toBe(expectedName);
  });
});

describe('verification', () => {
  it.each([
    ['another issuer', { iss: 'https://issuer.example' }],
    ['another audience', { aud: 'example.other' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['an unknown nonce', { nonce: 'unknown' }],
    ['no nonce', { nonce: undefined }],
  ])('refuses a token with %s', async (_name, claims) => {
    await expect(signInAppleUser(server, { claims })).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it.each([
    ['malformed', () => 'text'],
    ['unsigned', (token: string) => new UnsecuredJWT(decodeJwt(token)).encode()],
    ['incorrectly signed', (token: string) => `${token.slice(0, -10)}AAAAAAAAAA`],
  ])('refuses a token that is %s', async (_name, changeToken) => {
    const credential = await createAppleCredential(server);

    const signIn = signedOutApi.apple.signIn({ ...credential, identityToken: changeToken(credential.identityToken) });

    await expect(signIn).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('refuses a used nonce', async () => {
    const { nonce } = await signedOutApi.apple.createNonce();
    await signInAppleUser(server, { nonce });

    await expect(signInAppleUser(server, { nonce })).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('refuses a nonce after 15 minutes', async () => {
    const credential = await createAppleCredential(server);
    server.clock.advanceTime(15 * MINUTE_MS);

    await expect(signedOutApi.apple.signIn(credential)).rejects.toMatchObject(UNAUTHORIZED_ERROR);
  });

  it('refuses the authorization code of another subject', async () => {
    const credential = await createAppleCredential(server);
    const { authorizationCode } = await createAppleCredential(server);

    await expect(signedOutApi.apple.signIn({ ...credential, authorizationCode })).rejects.toMatchObject(
      UNAUTHORIZED_ERROR,
    );
  });

  it('answers SERVICE_UNAVAILABLE during an outage at Apple', async () => {
    appleServer.setAvailable(false);

    await expect(signInAppleUser(server)).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  });
});

it('deletes only the expired nonces', async () => {
  await signedOutApi.apple.createNonce();
  server.clock.advanceTime(15 * MINUTE_MS);
  const validNonce = await signedOutApi.apple.createNonce();

  await deleteExpiredNoncesJob.run(server.context, {});

  expect(await server.database.selectFrom('appleNonces').select('nonce').execute()).toEqual([validNonce]);
});

describe('without Apple settings', async () => {
  const { apple } = (await startTestServer({ databaseUrl: server.context.databaseUrl, appleClient: null }))
    .signedOutApi;

  it('refuses to create a nonce', async () => {
    await expect(apple.createNonce()).rejects.toMatchObject({ code: 'NOT_IMPLEMENTED' });
  });

  it('refuses a credential', async () => {
    await expect(apple.signIn(await createAppleCredential(server))).rejects.toMatchObject({ code: 'NOT_IMPLEMENTED' });
  });
});
