import { randomUUID } from 'node:crypto';
import type { TestServer } from './test-server.ts';
import { createFriendship } from './test-social.ts';
import { connectTestSocket } from './test-socket.ts';
import { createTestUser, type TestUser } from './test-users.ts';

export async function createUserPair(server: TestServer): Promise<[TestUser, TestUser]> {
  return [await createTestUser(server), await createTestUser(server)];
}

export async function createFriendPair(server: TestServer) {
  const sender = await createTestUser(server, { displayName: 'Lucía P.' });
  const viewer = await createTestUser(server);
  await createFriendship(sender, viewer);
  return { sender, viewer };
}

export async function getRelationship(viewer: TestUser, user: TestUser) {
  return (await viewer.api.profiles.getProfile({ userId: user.id })).relationship;
}

/** Returns the response to a request about `id`, or its error, as text that does not depend on that id. */
export async function describeResponse(id: string, sendRequest: (id: string) => Promise<unknown>) {
  const outcome = await sendRequest(id).then(
    (body) => ({ body }),
    ({ code, message }) => ({ code, message }),
  );
  return JSON.stringify(outcome).replaceAll(id, 'ID');
}

/** Returns the events that `user` receives because of `action`. A marker event bounds the wait. */
export async function collectEvents(server: TestServer, user: TestUser, action: () => Promise<unknown>) {
  const { socket, receivedMessages, waitForMessage } = await connectTestSocket(server, user);
  const startIndex = receivedMessages.length;
  await action();

  const markerId = randomUUID();
  await user.api.friends.unblockUser({ userId: markerId });
  await waitForMessage({ userId: markerId });
  socket.close();
  return receivedMessages
    .slice(startIndex)
    .filter(({ type }) => type !== 'heartbeat')
    .slice(0, -1);
}
