import { computeDistanceMeters } from '@streetglow/core/geometry';
import { expect, it, vi } from 'vitest';
import { restartProcess } from '../../../test/test-phone.ts';
import {
  createRecordingPhone,
  finishActivity,
  readStoredPoints,
  recordMovement,
  ROUTE_ORIGIN,
  simulateMovement,
} from '../../../test/test-recording.ts';
import { handleLocationUpdate } from '../../handle-location-update.ts';
import { findUnsavedActivity } from '../activities/local-activities.ts';
import { finishRecording } from './finish-recording.ts';
import { pauseRecording, resumeRecording } from './recording-actions.ts';

it('produces a verified activity that awaits Save', async () => {
  const phone = await createRecordingPhone();
  await recordMovement(phone, { seconds: 400 });
  expect(await finishActivity(phone)).toMatchObject({
    pointCount: 401,
    stepCount: 1200,
    statistics: { distanceMeters: expect.closeTo(1200, 0), movingSeconds: 400, verified: true },
  });
  expect(findUnsavedActivity(phone)?.state).toBe('finished');
});

it('stops the sensors', async () => {
  const phone = await createRecordingPhone();
  await finishRecording(phone);
  expect(phone.platform.location.isRecordingUpdatesActive()).toBe(false);
  expect(phone.platform.stepCounter.isCounting()).toBe(false);
});

it('trims the start before any upload', async () => {
  const phone = await createRecordingPhone();
  await recordMovement(phone, { seconds: 1000 });
  const { visibleRanges } = await finishActivity(phone);
  const firstVisiblePoint = readStoredPoints(phone)[visibleRanges[0]!.startIndex]!;
  expect(computeDistanceMeters(ROUTE_ORIGIN, firstVisiblePoint)).toBeGreaterThan(400);
});

it('keeps the time zone of Start', async () => {
  const phone = await createRecordingPhone();
  phone.platform.locale.updateSettings({ timeZone: 'Asia/Tokyo' });
  expect((await finishActivity(phone)).timeZone).toBe('UTC');
});

it('ends a paused activity at the time of the pause', async () => {
  const phone = await createRecordingPhone();
  await recordMovement(phone, { seconds: 100 });
  pauseRecording(phone);
  phone.platform.clock.advanceTime(600_000);
  const { startedAt, endedAt } = await finishActivity(phone);
  expect(endedAt - startedAt).toBe(100_000);
});

it('excludes the steps of a manual pause', async () => {
  const phone = await createRecordingPhone();
  await recordMovement(phone, { seconds: 100 });
  pauseRecording(phone);
  await recordMovement(phone, { seconds: 100, startMeters: 300 });
  resumeRecording(phone);
  await recordMovement(phone, { seconds: 100, startMeters: 600 });
  expect((await finishActivity(phone)).stepCount).toBe(600);
  expect(readStoredPoints(phone).at(-1)?.cumulativeStepCount).toBe(600);
});

it('reports missing steps without the motion permission', async () => {
  const phone = await createRecordingPhone();
  phone.platform.permissions.setStatus('motion', 'denied');
  await phone.platform.stepCounter.takeSamples();
  await recordMovement(phone, { seconds: 100 });
  expect(await finishActivity(phone)).toMatchObject({
    stepCount: null,
    statistics: { unverifiedReason: 'missing_steps' },
  });
});

it('finishes when the step history cannot be read', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  const phone = await createRecordingPhone();
  await recordMovement(phone, { seconds: 100 });
  vi.spyOn(phone.platform.stepCounter, 'stopCounting').mockRejectedValue(new Error('query failed'));
  expect((await finishActivity(phone)).pointCount).toBe(101);
});

it('includes a batch that arrives while the steps are read', async () => {
  const phone = await createRecordingPhone();
  const lateFixes = simulateMovement(phone, { seconds: 5 });
  const [activity] = await Promise.all([finishActivity(phone), handleLocationUpdate(phone, lateFixes)]);
  expect(activity.pointCount).toBe(6);
});

it('gives concurrent calls one activity with every step', async () => {
  const phone = await createRecordingPhone();
  simulateMovement(phone, { seconds: 100 });
  const [first, second] = await Promise.all([finishActivity(phone), finishActivity(phone)]);
  expect(second).toEqual({ ...first, stepCount: 300 });
});

it('leaves a paused recording when the process is killed while the steps are read', async () => {
  const phone = await createRecordingPhone();
  vi.spyOn(phone.platform.stepCounter, 'stopCounting').mockReturnValue(Promise.withResolvers<never>().promise);
  void finishRecording(phone);
  expect(findUnsavedActivity(restartProcess(phone))?.state).toBe('paused');
});
