import { expect, it, vi } from 'vitest';
import { createFriendPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { connectTestSocket, flushSocket } from '../../../test/test-socket.ts';
import { createTestUser } from '../../../test/test-users.ts';

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const server = await startTestServer();

function triggerHeartbeat() {
  vi.advanceTimersByTime(25_000);
}

it('sends a heartbeat message after 25 s', async () => {
  const socket = await connectTestSocket(server, await createTestUser(server));
  triggerHeartbeat();
  await flushSocket(socket);
  expect(socket.receivedMessages).toContainEqual({ type: 'heartbeat' });
});

it('keeps a socket that answers its pings', async () => {
  const socket = await connectTestSocket(server, await createTestUser(server));
  triggerHeartbeat();
  await socket.waitForMessage({ type: 'heartbeat' });
  await flushSocket(socket);
  triggerHeartbeat();
  expect(await socket.joinChannel('presence')).toBe(true);
});

it('terminates a socket whose pong does not arrive', async () => {
  const { closeCode } = await connectTestSocket(server, await createTestUser(server));
  triggerHeartbeat();
  triggerHeartbeat();
  expect(await closeCode).toBe(1006);
});

it('renews the presence of a connected user', async () => {
  const { sender, viewer } = await createFriendPair(server);
  await connectTestSocket(server, sender);
  server.clock.advanceTime(75_000);
  triggerHeartbeat();
  await expect
    .poll(() => viewer.api.friends.list(), { timeout: 20_000 })
    .toMatchObject({ friends: [{ presence: { isOnline: true } }] });
});
