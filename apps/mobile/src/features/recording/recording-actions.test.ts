import { describe, expect, it, vi } from 'vitest';
import { createOfflinePhone } from '../../../test/test-phone.ts';
import { createRecordingPhone, finishActivity, getMetrics, recordMovement } from '../../../test/test-recording.ts';
import { findUnsavedActivity } from '../activities/local-activities.ts';
import { discardRecording, skipCountdown, startRecording } from './recording-actions.ts';
import { reconcileSensors } from './recording-sensors.ts';
import { getRecording } from './recording-state.ts';

describe('startRecording', () => {
  it('starts the sensors before the countdown ends', async () => {
    const phone = await createOfflinePhone();
    await startRecording(phone, 'run', 3000);
    expect(phone.platform.location.isRecordingUpdatesActive()).toBe(true);
    expect(phone.platform.stepCounter.isCounting()).toBe(true);
  });

  it('records from the end of the countdown without another call', async () => {
    const phone = await createOfflinePhone();
    await startRecording(phone, 'run', 3000);
    await recordMovement(phone, { seconds: 103 });
    expect(getMetrics(phone)).toMatchObject({ elapsedSeconds: 100, distanceMeters: expect.closeTo(300, 0) });
  });

  it('leaves no activity when location updates cannot start', async () => {
    const phone = await createOfflinePhone();
    phone.platform.permissions.setStatus('location', 'denied');
    await expect(startRecording(phone, 'run')).rejects.toThrow('denied');
    expect(getRecording(phone)).toBeNull();
    expect(findUnsavedActivity(phone)).toBeNull();
  });

  it('refuses a second recording', async () => {
    await expect(startRecording(await createRecordingPhone(), 'run')).rejects.toThrow('saved or discarded');
  });

  it('refuses to start while a finished activity is unsaved', async () => {
    const phone = await createRecordingPhone();
    await finishActivity(phone);
    await expect(startRecording(phone, 'run')).rejects.toThrow('saved or discarded');
  });

  it('is not undone by an earlier stop that completes late', async () => {
    const phone = await createOfflinePhone();
    const { location } = phone.platform;
    const { stopRecordingUpdates } = location;
    const stopDelay = Promise.withResolvers<void>();
    const stopSpy = vi
      .spyOn(location, 'stopRecordingUpdates')
      .mockReturnValue(stopDelay.promise.then(stopRecordingUpdates));
    void reconcileSensors(phone);
    await vi.waitUntil(() => stopSpy.mock.calls.length > 0);

    const pendingStart = startRecording(phone, 'run');
    stopDelay.resolve();
    await pendingStart;
    expect(location.isRecordingUpdatesActive()).toBe(true);
  });
});

describe('skipCountdown', () => {
  it('starts the time at once', async () => {
    const phone = await createOfflinePhone();
    await startRecording(phone, 'run', 3000);
    skipCountdown(phone);
    phone.platform.clock.advanceTime(2000);
    expect(getMetrics(phone).elapsedSeconds).toBe(2);
  });

  it('changes nothing after the countdown', async () => {
    const phone = await createRecordingPhone();
    phone.platform.clock.advanceTime(10_000);
    skipCountdown(phone);
    expect(getMetrics(phone).elapsedSeconds).toBe(10);
  });
});

describe('discardRecording', () => {
  it.each(['activities', 'track_points', 'step_samples', 'recording_intervals'])('empties %s', async (tableName) => {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 10 });
    await discardRecording(phone);
    expect(phone.platform.database.getRows(`select * from ${tableName}`)).toEqual([]);
  });

  it('stops the sensors', async () => {
    const phone = await createRecordingPhone();
    await discardRecording(phone);
    expect(phone.platform.location.isRecordingUpdatesActive()).toBe(false);
    expect(phone.platform.stepCounter.isCounting()).toBe(false);
  });
});
