import type { LiveUpdate } from '@streetglow/api/contracts/live';
import { MINUTE_MS } from '@streetglow/core/clock';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { TEST_ORIGIN } from '../../../test/test-activities.ts';
import { createFriendPair } from '../../../test/test-relationships.ts';
import { startSecondInstance, startTestServer } from '../../../test/test-server.ts';
import { buildLiveUpdate, createFriendship, sendTestMessage } from '../../../test/test-social.ts';
import { connectTestSocket, flushSocket } from '../../../test/test-socket.ts';
import { createTestUser, type TestUser } from '../../../test/test-users.ts';
import { expireLiveLocationsJob } from '../live/live-jobs.ts';

// Requests go to `server` and sockets to `otherInstance`, so every event crosses LISTEN/NOTIFY.
const server = await startTestServer();
const otherInstance = await startSecondInstance(server);

async function expireShares() {
  server.clock.advanceTime(5 * MINUTE_MS);
  await expireLiveLocationsJob.run(server.context, {});
}

it('delivers a message that is larger than a NOTIFY payload', async () => {
  const { sender, viewer } = await createFriendPair(server);
  const { threadId } = await sendTestMessage(sender, viewer);
  const socket = await connectTestSocket(otherInstance, viewer, [`thread:${threadId}`]);

  const message = await sendTestMessage(sender, viewer, '🏃'.repeat(2000));

  await socket.waitForMessage({ type: 'message', message });
});

it('delivers a live location to a friend', async () => {
  const { sender, viewer } = await createFriendPair(server);
  const socket = await connectTestSocket(otherInstance, viewer, [`live:${sender.id}`]);

  await sender.api.live.updateShare(buildLiveUpdate());

  await socket.waitForMessage({ type: 'liveLocation', location: expect.objectContaining({ position: TEST_ORIGIN }) });
});

it.each<[string, (sender: TestUser, update: LiveUpdate) => Promise<unknown>]>([
  ['its end', (sender, update) => sender.api.live.endShare(update)],
  ['sign-out', (sender) => server.signedOutApi.auth.signOut(sender.tokens)],
  ['five minutes', expireShares],
])('withdraws a live location after %s', async (_description, endShare) => {
  const { sender, viewer } = await createFriendPair(server);
  const update = buildLiveUpdate();
  await sender.api.live.updateShare(update);
  const socket = await connectTestSocket(otherInstance, viewer, [`live:${sender.id}`]);

  await endShare(sender, update);

  await socket.waitForMessage({ type: 'liveLocation', userId: sender.id, location: null });
});

describe.each<[string, (sender: TestUser, viewer: TestUser) => Promise<unknown>]>([
  ['unfriending', (sender, viewer) => sender.api.friends.removeFriend({ userId: viewer.id })],
  ['a block by the sender', (sender, viewer) => sender.api.friends.blockUser({ userId: viewer.id })],
  ['a block by the viewer', (sender, viewer) => viewer.api.friends.blockUser({ userId: sender.id })],
])('after %s', (_description, endFriendship) => {
  it('reports the change', async () => {
    const { sender, viewer } = await createFriendPair(server);
    const socket = await connectTestSocket(otherInstance, viewer);

    await endFriendship(sender, viewer);

    await socket.waitForMessage({ type: 'relationshipChanged', userId: sender.id });
  });

  it.each(['liveLocation', 'presence'])('an open socket receives no %s', async (type) => {
    const { sender, viewer } = await createFriendPair(server);
    const socket = await connectTestSocket(otherInstance, viewer, ['presence', `live:${sender.id}`]);

    await endFriendship(sender, viewer);
    await deliverUpdateToOtherFriend(sender);

    await flushSocket(socket);
    expect(socket.receivedMessages).not.toContainEqual(expect.objectContaining({ type }));
  });
});

it('delivers nothing on a channel that the socket has left', async () => {
  const { sender, viewer } = await createFriendPair(server);
  const socket = await connectTestSocket(otherInstance, viewer, [`live:${sender.id}`]);
  socket.socket.send(JSON.stringify({ type: 'leave', channel: `live:${sender.id}` }));
  await flushSocket(socket);

  await deliverUpdateToOtherFriend(sender);

  await flushSocket(socket);
  expect(socket.receivedMessages).not.toContainEqual(expect.objectContaining({ type: 'liveLocation' }));
});

it('closes the socket of a session that signs out', async () => {
  const user = await createTestUser(server);
  const socket = await connectTestSocket(otherInstance, user);

  await server.signedOutApi.auth.signOut(user.tokens);

  expect(await socket.closeCode).toBe(4401);
});

describe('after the event bus has reconnected', () => {
  it('asks each client to reconnect', async () => {
    const socket = await connectTestSocket(otherInstance, await createTestUser(server));

    await disconnectEventBuses();

    expect(await socket.closeCode).toBe(4000);
  });

  it('delivers events again', async () => {
    const { sender, viewer } = await createFriendPair(server);
    const { closeCode } = await connectTestSocket(otherInstance, viewer);
    await disconnectEventBuses();
    await closeCode;
    const socket = await connectTestSocket(otherInstance, viewer, [`live:${sender.id}`]);

    await sender.api.live.updateShare(buildLiveUpdate());

    await socket.waitForMessage({ type: 'liveLocation', userId: sender.id });
  });
});

/** Returns once `otherInstance` has delivered the events of a first live update. */
async function deliverUpdateToOtherFriend(sender: TestUser) {
  const otherFriend = await createTestUser(server);
  await createFriendship(sender, otherFriend);
  const socket = await connectTestSocket(otherInstance, otherFriend, ['presence', `live:${sender.id}`]);
  await sender.api.live.updateShare(buildLiveUpdate());
  await socket.waitForMessage({ type: 'liveLocation' });
  await socket.waitForMessage({ type: 'presence' });
}

async function disconnectEventBuses() {
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen streetglow_events'`.execute(server.database);
}
