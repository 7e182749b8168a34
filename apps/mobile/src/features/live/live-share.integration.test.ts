import { offsetCoordinate } from '@streetglow/core/geometry';
import { QueryObserver } from '@tanstack/react-query';
import { describe, expect, it, onTestFinished } from 'vitest';
import { listLiveLocationRows } from '../../../../server/test/test-live.ts';
import { createFriendPair } from '../../../../server/test/test-relationships.ts';
import { startSecondInstance, startTestServer } from '../../../../server/test/test-server.ts';
import { createConnectedPhone, relaunchPhone } from '../../../test/connected-phone.ts';
import { startSharedRecording } from '../../../test/test-live.ts';
import type { TestPhone } from '../../../test/test-phone.ts';
import { recordMovement, ROUTE_ORIGIN } from '../../../test/test-recording.ts';
import type { RealtimeEvent } from '../../data/realtime-client.ts';
import { endSession } from '../../data/session.ts';
import { finishRecording } from '../recording/finish-recording.ts';
import { discardRecording, startRecording } from '../recording/recording-actions.ts';
import { getFriendLocationsQuery } from './friend-locations.ts';
import { beginLiveShare, endLiveShare, getLiveShare } from './live-share.ts';
import { sendLiveUpdate } from './send-live-update.ts';
import { startFriendLocationSync } from './start-friend-location-sync.ts';

const server = await startTestServer();
const otherInstance = await startSecondInstance(server);

const POLL_OPTIONS = { timeout: 20_000, interval: 10 };

/** Returns a phone that has shared a position 900 m from its start. */
async function createSharingPhone(user: { id: string }) {
  const phone = await createConnectedPhone(server, user);
  await startSharedRecording(phone);
  await recordMovement(phone, { seconds: 300 });
  return phone;
}

async function startShare() {
  const { sender } = await createFriendPair(server);
  const phone = await createSharingPhone(sender);
  return { phone, listRows: () => listLiveLocationRows(server, sender) };
}

function endShareOnFullDisk(phone: TestPhone) {
  phone.platform.database.setReadOnly(true);
  endLiveShare(phone);
}

describe('the sharing phone', () => {
  it('stores its position on the server', async () => {
    const { listRows } = await startShare();
    expect(await listRows()).toEqual([offsetCoordinate(ROUTE_ORIGIN, 900, 0)]);
  });

  it.each<[string, (phone: TestPhone) => unknown]>([
    ['Finish, before Save', finishRecording],
    ['Discard', discardRecording],
    ['switching off', endLiveShare],
    ['switching off on a full disk', endShareOnFullDisk],
    ['sign-out', endSession],
  ])('removes the row at %s', async (_description, stopSharing) => {
    const { phone, listRows } = await startShare();
    await stopSharing(phone);
    await expect.poll(listRows, POLL_OPTIONS).toEqual([]);
  });

  it('repeats the stop request of an offline Finish after a relaunch', async () => {
    const { phone, listRows } = await startShare();
    phone.platform.connectivity.setOnline(false);
    await finishRecording(phone);
    await phone.uploadQueue.processUploads();
    phone.platform.connectivity.setOnline(true);
    await relaunchPhone(server, phone.platform).uploadQueue.processUploads();
    expect(await listRows()).toEqual([]);
  });

  it('shares again after switching off and on', async () => {
    const { phone, listRows } = await startShare();
    const { activityId } = getLiveShare(phone)!;
    endLiveShare(phone);
    beginLiveShare(phone, activityId);
    await Promise.all([sendLiveUpdate(phone), phone.uploadQueue.processUploads()]);
    expect(await listRows()).toHaveLength(1);
  });

  it('stays off after a relaunch', async () => {
    const { phone } = await startShare();
    endLiveShare(phone);
    expect(getLiveShare(relaunchPhone(server, phone.platform))).toBeNull();
  });

  it('starts the next activity with live share off', async () => {
    const { phone } = await startShare();
    await discardRecording(phone);
    await startRecording(phone, 'run');
    expect(getLiveShare(phone)).toBeNull();
  });
});

describe('the phone of a friend', () => {
  /** Connects the friend's phone before the share starts, and returns once it has joined the live channel. */
  async function watchShare() {
    const { sender, viewer } = await createFriendPair(server);
    const viewerPhone = await createConnectedPhone(otherInstance, viewer);
    const observer = new QueryObserver(viewerPhone.queryClient, getFriendLocationsQuery(viewerPhone));
    const events: RealtimeEvent[] = [];
    viewerPhone.realtime.subscribeToEvents((event) => events.push(event));
    onTestFinished(observer.subscribe(() => {}));
    onTestFinished(startFriendLocationSync(viewerPhone));
    onTestFinished(viewerPhone.realtime.startConnection());
    await expect.poll(() => events, POLL_OPTIONS).toContainEqual({ type: 'resync' });

    const phone = await createSharingPhone(sender);
    await expect.poll(() => events, POLL_OPTIONS).toContainEqual({ type: 'joined', channel: `live:${sender.id}` });
    return { phone, viewer, listPositions: () => observer.getCurrentResult().data?.map(({ position }) => position) };
  }

  it('follows the position', async () => {
    const { phone, listPositions } = await watchShare();
    await recordMovement(phone, { seconds: 10, startMeters: 900 });
    await expect.poll(listPositions, POLL_OPTIONS).toEqual([offsetCoordinate(ROUTE_ORIGIN, 930, 0)]);
  });

  it('loses the position at Finish', async () => {
    const { phone, listPositions } = await watchShare();
    await finishRecording(phone);
    await expect.poll(listPositions, POLL_OPTIONS).toEqual([]);
  });

  it('loses the position at a block', async () => {
    const { phone, viewer, listPositions } = await watchShare();
    await phone.api.friends.blockUser({ userId: viewer.id });
    await expect.poll(listPositions, POLL_OPTIONS).toEqual([]);
  });
});
