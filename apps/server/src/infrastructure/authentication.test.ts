import { expect, it } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';
import { createTestUser } from '../../test/test-users.ts';
import { authenticateToken } from './authentication.ts';
import { TOKEN_LIFETIMES_MS } from './tokens.ts';

const server = await startTestServer();

it('refuses an expired token that it accepted before', async () => {
  const { sessionToken } = (await createTestUser(server)).tokens;
  await authenticateToken(server.context, sessionToken);

  server.clock.advanceTime(TOKEN_LIFETIMES_MS.session);

  await expect(authenticateToken(server.context, sessionToken)).rejects.toMatchObject({ code: 'UNAUTHORIZED' });
});

it('refuses only the revoked session among simultaneous requests', async () => {
  const signedOutUser = await createTestUser(server);
  const users = [signedOutUser, await createTestUser(server)];
  const authenticateUsers = () =>
    Promise.allSettled(users.map(({ tokens }) => authenticateToken(server.context, tokens.sessionToken)));
  await authenticateUsers();

  await server.signedOutApi.auth.signOut(signedOutUser.tokens);

  expect(await authenticateUsers()).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
