import { randomBytes } from 'node:crypto';
import { addSessionToken, createApiClient } from '@streetglow/api/client';
import { findOrCreateUser, updateProfile } from '../src/features/account/users.ts';
import { signInUser } from '../src/features/auth/sessions.ts';
import type { ServerContext } from '../src/infrastructure/context.ts';
import { signToken, verifyToken } from '../src/infrastructure/tokens.ts';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

type RunningServer = { context: ServerContext; url: string };

/** Creates a signed-in user with a profile. Its `api` stays signed in however far the clock advances. */
export async function createTestUser(
  { context, url }: RunningServer,
  {
    handle = `user_${randomBytes(6).toString('hex')}`,
    displayName = 'Test Runner',
    email = `${handle}@example.com`,
  }: { handle?: string; displayName?: string; email?: string } = {},
) {
  const id = await findOrCreateUser(context, email);
  await updateProfile(context.database, id, { handle, displayName });
  const { tokens } = await signInUser(context, id);
  const claims = (await verifyToken(context, 'session', tokens.sessionToken))!;

  const getSessionToken = () => signToken(context, 'session', claims);
  /** Like `fetch`, authenticated and relative to the server's URL. */
  const sendRequest = async (path: string, init: RequestInit = {}) =>
    fetch(new URL(path, url), addSessionToken(init, await getSessionToken()));
  return {
    id,
    email,
    handle,
    displayName,
    tokens,
    getSessionToken,
    sendRequest,
    api: createApiClient(url, sendRequest),
  };
}

export function createApiWithToken({ url }: RunningServer, sessionToken: string) {
  return createApiClient(url, (requestUrl, init) => fetch(requestUrl, addSessionToken(init, sessionToken)));
}
