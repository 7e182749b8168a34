import { offsetCoordinate } from '@streetglow/core/geometry';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import type { TestAccountOverrides } from '../../../test/test-account.ts';
import { acceptLiveRequests, listLiveUpdates, startSharedRecording } from '../../../test/test-live.ts';
import { createOnlinePhone, restartProcess, type TestPhone } from '../../../test/test-phone.ts';
import { buildFix, recordMovement, ROUTE_ORIGIN } from '../../../test/test-recording.ts';
import { downloadRemoteConfig } from '../../data/remote-config.ts';
import { handleLocationUpdate } from '../../handle-location-update.ts';
import { pauseRecording, startRecording } from '../recording/recording-actions.ts';
import { getLiveShare } from './live-share.ts';

async function createSharingPhone(account?: TestAccountOverrides, countdownMs = 0) {
  const phone = await createOnlinePhone(account);
  acceptLiveRequests(phone.fakeApi);
  await startSharedRecording(phone, countdownMs);
  return phone;
}

type SharingPhone = Awaited<ReturnType<typeof createSharingPhone>>;

function deliverFix(phone: TestPhone, eastMeters: number) {
  return handleLocationUpdate(phone, [buildFix(phone, eastMeters)]);
}

/** Delivers one fix per `intervalMs`, and returns the seconds after the first at which an update was sent. */
async function listUpdateSeconds(phone: SharingPhone, fixCount: number, intervalMs = 1000) {
  const startedAt = phone.platform.clock.getTimeMs();
  for (let index = 0; index < fixCount; index += 1) {
    await deliverFix(phone, index);
    phone.platform.clock.advanceTime(intervalMs);
  }
  return listLiveUpdates(phone).map(({ recordedAt }) => Math.round((recordedAt - startedAt) / 1000));
}

function listPositions(phone: SharingPhone) {
  return listLiveUpdates(phone).map(({ position }) => position);
}

describe('updates are sent', () => {
  it('every 10 s with the screen locked', async () => {
    const phone = await createSharingPhone();
    phone.platform.appLifecycle.setInForeground(false);
    expect(await listUpdateSeconds(phone, 31)).toEqual([0, 10, 20, 30]);
  });

  it('every 10 s from batches that arrive slightly early', async () => {
    expect(await listUpdateSeconds(await createSharingPhone(), 5, 4950)).toEqual([0, 10, 20]);
  });

  it('with a backoff of up to a minute while the server fails', async () => {
    const phone = await createSharingPhone();
    phone.fakeApi.setError('live.updateShare', 'INTERNAL_SERVER_ERROR');
    expect(await listUpdateSeconds(phone, 181)).toEqual([0, 20, 60, 120, 180]);
  });

  it('during a pause', async () => {
    const phone = await createSharingPhone();
    await recordMovement(phone, { seconds: 300 });
    pauseRecording(phone);
    phone.platform.clock.advanceTime(10_000);
    await deliverFix(phone, 920);
    expect(listPositions(phone).at(-1)).toEqual(offsetCoordinate(ROUTE_ORIGIN, 920, 0));
  });

  it('for the same share after a headless relaunch', async () => {
    const phone = await createSharingPhone();
    await recordMovement(restartProcess(phone), { seconds: 10 });
    expect(listLiveUpdates(phone)).toMatchObject([{ shareId: getLiveShare(phone)!.shareId }]);
  });

  it('with only the current position after a time offline', async () => {
    const phone = await createSharingPhone();
    phone.platform.connectivity.setOnline(false);
    await recordMovement(phone, { seconds: 300 });
    phone.platform.connectivity.setOnline(true);
    await recordMovement(phone, { seconds: 1, startMeters: 900 });
    await phone.uploadQueue.processUploads();
    expect(listPositions(phone)).toEqual([offsetCoordinate(ROUTE_ORIGIN, 903, 0)]);
  });
});

describe('nothing is sent', () => {
  it('unless live share was switched on', async () => {
    const phone = await createOnlinePhone();
    await startRecording(phone, 'run');
    await recordMovement(phone, { seconds: 300 });
    expect(listLiveUpdates(phone)).toEqual([]);
  });

  it('during the countdown', async () => {
    const phone = await createSharingPhone({}, 3000);
    await deliverFix(phone, 0);
    expect(listLiveUpdates(phone)).toEqual([]);
  });

  it('for an inaccurate fix', async () => {
    const phone = await createSharingPhone();
    await handleLocationUpdate(phone, [buildFix(phone, 0, { accuracyMeters: 500 })]);
    expect(listLiveUpdates(phone)).toEqual([]);
  });

  it('once live_share_enabled is false', async () => {
    const phone = await createSharingPhone();
    phone.fakeApi.setHandler('system.getConfig', () => ({ glow_min_users: 3, live_share_enabled: false }));
    await downloadRemoteConfig(phone);
    await deliverFix(phone, 0);
    expect(listLiveUpdates(phone)).toEqual([]);
  });
});

describe('only a heartbeat is sent', () => {
  it('within 400 m of the start, without any zone', async () => {
    const phone = await createSharingPhone();
    await recordMovement(phone, { seconds: 133 });
    expect(listPositions(phone)).toEqual([null]);
  });

  it('after returning to the start', async () => {
    const phone = await createSharingPhone();
    await recordMovement(phone, { seconds: 300 });
    phone.platform.clock.advanceTime(200_000);
    await deliverFix(phone, 100);
    expect(listPositions(phone).at(-1)).toBeNull();
  });

  it('inside a privacy zone', async () => {
    const zone = { ...offsetCoordinate(ROUTE_ORIGIN, 1500, 0), id: crypto.randomUUID(), radiusMeters: 200 };
    const phone = await createSharingPhone({ zones: [{ ...zone, kind: 'work' }] });
    await recordMovement(phone, { seconds: 450 });
    expect(listPositions(phone)).toEqual([null]);
  });

  it('during a pause before the first track point', async () => {
    const phone = await createSharingPhone();
    pauseRecording(phone);
    phone.platform.clock.advanceTime(1000);
    await deliverFix(phone, 0);
    expect(listPositions(phone)).toEqual([null]);
  });

  it('at the real start after a wrong first fix', async () => {
    const phone = await createSharingPhone();
    await deliverFix(phone, 50_000);
    phone.platform.clock.advanceTime(10_000);
    await deliverFix(phone, 0);
    await recordMovement(phone, { seconds: 100 });
    expect(listPositions(phone)).toEqual([null, null, null]);
  });
});

it('sends the start of a user who does not hide it', async () => {
  const phone = await createSharingPhone({ settings: { hideEnds: false } });
  await deliverFix(phone, 0);
  expect(listPositions(phone)).toEqual([offsetCoordinate(ROUTE_ORIGIN, 0, 0)]);
});

it.each(['GONE', 'FORBIDDEN'])('switches live share off when the server answers %s', async (errorCode) => {
  const phone = await createSharingPhone();
  phone.fakeApi.setError('live.updateShare', errorCode);
  await deliverFix(phone, 0);
  expect(getLiveShare(phone)).toBeNull();
});

it.each([
  ['live.updateShare', 0],
  ['auth.refreshSession', 600_000],
])('ends the location task after 3 s when %s does not answer', async (procedureName, tokenAgeMs) => {
  const phone = await createSharingPhone();
  phone.platform.clock.advanceTime(tokenAgeMs);
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  phone.fakeApi.setHandler(procedureName, () => new Promise(() => vi.advanceTimersByTime(3000)));
  await deliverFix(phone, 0);
  expect(getLiveShare(phone)).toMatchObject({ failureCount: 1 });
});
