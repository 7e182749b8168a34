import { expect, it } from 'vitest';
import { TEST_ORIGIN } from '../../../test/test-activities.ts';
import { startSecondInstance, startTestServer } from '../../../test/test-server.ts';
import { buildLiveUpdate, createFriendship, sendTestMessage } from '../../../test/test-social.ts';
import { connectTestSocket } from '../../../test/test-socket.ts';
import { createTestUser } from '../../../test/test-users.ts';

// Requests go to `server` and sockets to `otherInstance`, so every event crosses LISTEN/NOTIFY.
const server = await startTestServer();
const otherInstance = await startSecondInstance(server);

async function createFriends() {
  const [sender, viewer] = [await createTestUser(server), await createTestUser(server)];
  await createFriendship(sender, viewer);
  return { sender, viewer };
}

it('delivers a message that is larger than a NOTIFY payload', async () => {
  const { sender, viewer } = await createFriends();
  const { threadId } = await sendTestMessage(sender, viewer);
  const socket = await connectTestSocket(otherInstance, viewer, [`thread:${threadId}`]);

  const message = await sendTestMessage(sender, viewer, '🏃'.repeat(2000));

  await socket.waitForMessage({ type: 'message', message });
});

it('delivers a live location to a friend', async () => {
  const { sender, viewer } = await createFriends();
  const socket = await connectTestSocket(otherInstance, viewer, [`live:${sender.id}`]);

  await sender.api.live.updateShare(buildLiveUpdate());

  await socket.waitForMessage({ type: 'liveLocation', location: expect.objectContaining({ position: TEST_ORIGIN }) });
});

it('tells a friend when a user goes offline', async () => {
  const { sender, viewer } = await createFriends();
  const senderSocket = await connectTestSocket(server, sender);
  const socket = await connectTestSocket(otherInstance, viewer, ['presence']);

  senderSocket.socket.close();

  const presence = { isOnline: false, isRecording: false, lastSeenAt: server.clock.getTimeMs() };
  await socket.waitForMessage({ type: 'presence', userId: sender.id, presence });
});

it('shows a friend on another instance as online in the inbox', async () => {
  const { sender, viewer } = await createFriends();
  await sendTestMessage(sender, viewer);

  await connectTestSocket(otherInstance, sender);

  const { threads } = await viewer.api.messages.listThreads({ category: 'accepted' });
  expect(threads).toMatchObject([{ otherUser: { presence: { isOnline: true } } }]);
});

it('closes the socket of a session that signs out', async () => {
  const user = await createTestUser(server);
  const socket = await connectTestSocket(otherInstance, user);

  await server.signedOutApi.auth.signOut(user.tokens);

  expect(await socket.closeCode).toBe(4401);
});
