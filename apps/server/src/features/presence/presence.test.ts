import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@streetglow/core/clock';
import { expect, it } from 'vitest';
import { createFriendPair } from '../../../test/test-relationships.ts';
import { startSecondInstance, startTestServer } from '../../../test/test-server.ts';
import { buildLiveUpdate } from '../../../test/test-social.ts';
import { connectTestSocket } from '../../../test/test-socket.ts';
import type { TestUser } from '../../../test/test-users.ts';
import { expireConnectionsJob, recordConnection, recordDisconnection } from './presence.ts';

const server = await startTestServer();
const otherInstance = await startSecondInstance(server);

async function getFriendPresence(viewer: TestUser) {
  return (await viewer.api.friends.list()).friends[0]?.presence;
}

function buildPresenceEvent(user: TestUser, presence: object) {
  return { type: 'presence', userId: user.id, presence: expect.objectContaining(presence) };
}

it('shows a friend who never connected as offline', async () => {
  const { viewer } = await createFriendPair(server);
  expect(await getFriendPresence(viewer)).toEqual({ isOnline: false, isRecording: false, lastSeenAt: null });
});

it('shows a friend on another instance as online', async () => {
  const { sender, viewer } = await createFriendPair(server);
  await connectTestSocket(otherInstance, sender);
  expect(await getFriendPresence(viewer)).toMatchObject({ isOnline: true });
});

it('tells a friend when a user comes online', async () => {
  const { sender, viewer } = await createFriendPair(server);
  const socket = await connectTestSocket(otherInstance, viewer, ['presence']);
  await connectTestSocket(server, sender);
  await socket.waitForMessage(buildPresenceEvent(sender, { isOnline: true }));
});

it('tells a friend when a user goes offline', async () => {
  const { sender, viewer } = await createFriendPair(server);
  const senderSocket = await connectTestSocket(server, sender);
  const socket = await connectTestSocket(otherInstance, viewer, ['presence']);
  senderSocket.socket.close();
  await socket.waitForMessage(buildPresenceEvent(sender, { isOnline: false, lastSeenAt: server.clock.getTimeMs() }));
});

it('keeps a user online while a second phone is connected', async () => {
  const { sender, viewer } = await createFriendPair(server);
  const connectionId = randomUUID();
  await recordConnection(server.context, connectionId, sender.id);
  await connectTestSocket(otherInstance, sender);
  await recordDisconnection(server.context, connectionId, new Date(server.clock.getTimeMs()));
  expect(await getFriendPresence(viewer)).toMatchObject({ isOnline: true });
});

it('takes the user of a crashed instance offline as of the last heartbeat', async () => {
  const { sender, viewer } = await createFriendPair(server);
  await recordConnection(server.context, randomUUID(), sender.id);
  const lastSeenAt = server.clock.getTimeMs();
  server.clock.advanceTime(75_000);
  const socket = await connectTestSocket(otherInstance, viewer, ['presence']);
  await expireConnectionsJob.run(otherInstance.context, {});
  await socket.waitForMessage(buildPresenceEvent(sender, { isOnline: false, lastSeenAt }));
});

it('reports a user as recording from the first live heartbeat', async () => {
  const { sender, viewer } = await createFriendPair(server);
  const socket = await connectTestSocket(otherInstance, viewer, ['presence']);
  await sender.api.live.updateShare(buildLiveUpdate({ position: null }));
  await socket.waitForMessage(buildPresenceEvent(sender, { isRecording: true }));
});

it('reports a user as recording again when an expired share continues', async () => {
  const { sender, viewer } = await createFriendPair(server);
  const update = buildLiveUpdate();
  await sender.api.live.updateShare(update);
  server.clock.advanceTime(5 * MINUTE_MS);
  const socket = await connectTestSocket(otherInstance, viewer, ['presence']);
  await sender.api.live.updateShare(update);
  await socket.waitForMessage(buildPresenceEvent(sender, { isRecording: true }));
});

it('reports the end of a share', async () => {
  const { sender, viewer } = await createFriendPair(server);
  const update = buildLiveUpdate();
  await sender.api.live.updateShare(update);
  const socket = await connectTestSocket(otherInstance, viewer, ['presence']);
  await sender.api.live.endShare(update);
  await socket.waitForMessage(buildPresenceEvent(sender, { isRecording: false }));
});
