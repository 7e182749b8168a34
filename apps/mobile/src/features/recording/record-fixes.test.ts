import { describe, expect, it } from 'vitest';
import { createOfflinePhone, restartProcess } from '../../../test/test-phone.ts';
import {
  buildFix,
  createRecordingPhone,
  getMetrics,
  readStoredPoints,
  recordMovement,
  simulateMovement,
} from '../../../test/test-recording.ts';
import { handleLocationUpdate } from '../../handle-location-update.ts';
import { pauseRecording, resumeRecording } from './recording-actions.ts';
import { getRecording } from './recording-state.ts';

describe('storing fixes', () => {
  it('stores a fix before the handler first yields', async () => {
    const phone = await createRecordingPhone();
    const pendingUpdate = handleLocationUpdate(phone, [buildFix(phone, 0)]);
    expect(readStoredPoints(phone)).toMatchObject([buildFix(phone, 0)]);
    await pendingUpdate;
  });

  it('acceptance 3: a headless process records ten minutes of walking with the screen locked', async () => {
    const phone = restartProcess(await createRecordingPhone('walk'));
    phone.platform.appLifecycle.setInForeground(false);
    for (let batchIndex = 0; batchIndex < 120; batchIndex += 1) {
      await recordMovement(phone, { seconds: 5, startMeters: batchIndex * 7.5, metersPerSecond: 1.5 });
    }
    expect(getMetrics(restartProcess(phone))).toMatchObject({
      distanceMeters: expect.closeTo(900, 0),
      elapsedSeconds: 600,
      movingSeconds: 600,
    });
  });

  it('stores a repeated batch once', async () => {
    const phone = await createRecordingPhone();
    const fixes = simulateMovement(phone, { seconds: 10 });
    await handleLocationUpdate(phone, [...fixes, ...fixes]);
    await handleLocationUpdate(phone, fixes);
    expect(readStoredPoints(phone)).toHaveLength(11);
  });

  it('measures batches that arrive in reverse order', async () => {
    const phone = await createRecordingPhone();
    const fixes = simulateMovement(phone, { seconds: 100 }).reverse();
    await handleLocationUpdate(phone, fixes.slice(0, 50));
    await handleLocationUpdate(phone, fixes.slice(50));
    expect(getMetrics(phone).distanceMeters).toBeCloseTo(300, 0);
  });

  it('drops a fix cached from before Start', async () => {
    const phone = await createRecordingPhone();
    await handleLocationUpdate(phone, [buildFix(phone, 0, { recordedAt: phone.platform.clock.getTimeMs() - 1 })]);
    expect(readStoredPoints(phone)).toEqual([]);
  });

  it.each([{ lat: Number.NaN }, { lon: 181 }, { elevationMeters: Infinity }, { speedMetersPerSecond: -1 }])(
    'drops a fix with %o, which the server would refuse',
    async (overrides) => {
      const phone = await createRecordingPhone();
      await handleLocationUpdate(phone, [buildFix(phone, 0, overrides)]);
      expect(readStoredPoints(phone)).toEqual([]);
    },
  );

  it('stops a location task that has no recording', async () => {
    const phone = await createOfflinePhone();
    await phone.platform.location.startRecordingUpdates();
    await recordMovement(phone, { seconds: 1 });
    expect(phone.platform.location.isRecordingUpdatesActive()).toBe(false);
  });
});

describe('manual pause', () => {
  it('exposes the latest fix without storing it', async () => {
    const phone = await createRecordingPhone();
    pauseRecording(phone);
    phone.platform.clock.advanceTime(1000);
    await handleLocationUpdate(phone, [buildFix(phone, 3)]);
    expect(getRecording(phone)?.lastFix).toEqual(buildFix(phone, 3));
    expect(readStoredPoints(phone)).toEqual([]);
  });

  it('assigns late fixes to the intervals of their timestamps', async () => {
    const phone = await createRecordingPhone();
    const fixesBeforePause = simulateMovement(phone, { seconds: 2 });
    pauseRecording(phone);
    const fixesInPause = simulateMovement(phone, { seconds: 10 });
    resumeRecording(phone);
    const fixesAfterPause = simulateMovement(phone, { seconds: 1 });
    await handleLocationUpdate(phone, [...fixesBeforePause, ...fixesInPause, ...fixesAfterPause]);
    expect(readStoredPoints(phone).map((point) => point.recordingIntervalIndex)).toEqual([0, 0, 0, 1, 1]);
  });

  it('adds neither distance nor time', async () => {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 100 });
    pauseRecording(phone);
    await recordMovement(phone, { seconds: 20, startMeters: 300 });
    resumeRecording(phone);
    await recordMovement(phone, { seconds: 100, startMeters: 360 });
    expect(getMetrics(phone)).toMatchObject({
      distanceMeters: expect.closeTo(600, 0),
      elapsedSeconds: 200,
      movingSeconds: 200,
    });
  });

  it('is not followed by an auto-pause before the first new fix', async () => {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 100 });
    pauseRecording(phone);
    await recordMovement(phone, { seconds: 60, startMeters: 300 });
    resumeRecording(phone);
    expect(getMetrics(phone).isAutoPaused).toBe(false);
  });
});

describe('live metrics', () => {
  it('ignores a first fix 50 km away', async () => {
    const phone = await createRecordingPhone();
    await handleLocationUpdate(phone, [buildFix(phone, 50_000)]);
    phone.platform.clock.advanceTime(1000);
    await recordMovement(phone, { seconds: 100 });
    expect(getMetrics(phone).distanceMeters).toBeCloseTo(300, 0);
  });

  it('auto-pauses the moving time, but not the elapsed time, during a rest', async () => {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 100 });
    await recordMovement(phone, { seconds: 60, startMeters: 300, metersPerSecond: 0 });
    expect(getMetrics(phone)).toMatchObject({ isAutoPaused: true, movingSeconds: 100, elapsedSeconds: 160 });
  });

  it('reports no auto-pause while fixes are missing', async () => {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 100 });
    phone.platform.clock.advanceTime(20_000);
    expect(getMetrics(phone).isAutoPaused).toBe(false);
  });

  it('counts the distance and time of a signal gap', async () => {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 100 });
    phone.platform.clock.advanceTime(100_000);
    await recordMovement(phone, { seconds: 100, startMeters: 600 });
    expect(getMetrics(phone)).toMatchObject({ distanceMeters: expect.closeTo(900, 0), movingSeconds: 300 });
  });

  it('derives the current speed from the last 20 s only', async () => {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 100 });
    await recordMovement(phone, { seconds: 20, startMeters: 300, metersPerSecond: 4 });
    expect(getMetrics(phone).currentSpeedMetersPerSecond).toBeCloseTo(4, 1);
  });
});
