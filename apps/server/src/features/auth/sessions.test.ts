import { MINUTE_MS } from '@streetglow/core/clock';
import { decodeJwt } from 'jose';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../test/test-server.ts';
import { createApiWithToken, createTestUser } from '../../../test/test-users.ts';

const server = await startTestServer();
const { auth } = server.signedOutApi;

const getAccount = (sessionToken: string) => createApiWithToken(server, sessionToken).account.getAccount();

describe('session token', () => {
  it('has the user id as its subject', async () => {
    const user = await createTestUser(server);

    expect(decodeJwt(user.tokens.sessionToken).sub).toBe(user.id);
  });

  it('expires after 15 minutes', async () => {
    const { tokens } = await createTestUser(server);
    server.clock.advanceTime(15 * MINUTE_MS);

    await expect(getAccount(tokens.sessionToken)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('cannot be replaced by the refresh token', async () => {
    const { tokens } = await createTestUser(server);

    await expect(getAccount(tokens.refreshToken)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });
});

describe('POST /auth/refresh', () => {
  it('issues a working session token after the old one expired', async () => {
    const user = await createTestUser(server);
    server.clock.advanceTime(60 * MINUTE_MS);

    const { sessionToken } = await auth.refreshSession(user.tokens);

    await expect(getAccount(sessionToken)).resolves.toMatchObject({ id: user.id });
  });

  it('accepts the previous token until its successor is used', async () => {
    const { tokens } = await createTestUser(server);
    await auth.refreshSession(tokens);

    const retriedTokens = await auth.refreshSession(tokens);

    await expect(auth.refreshSession(retriedTokens)).resolves.toHaveProperty('sessionToken');
  });

  it('revokes the session when a token is reused after its successor', async () => {
    const { tokens } = await createTestUser(server);
    const latestTokens = await auth.refreshSession(await auth.refreshSession(tokens));

    await expect(auth.refreshSession(tokens)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });

    await expect(getAccount(latestTokens.sessionToken)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes the session token at once', async () => {
    const { tokens } = await createTestUser(server);

    await auth.signOut(tokens);

    await expect(getAccount(tokens.sessionToken)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });

  it('revokes the refresh token', async () => {
    const { tokens } = await createTestUser(server);

    await auth.signOut(tokens);

    await expect(auth.refreshSession(tokens)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
  });
});
