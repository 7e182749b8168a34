import { HOUR_MS, MINUTE_MS } from '@streetglow/core/clock';
import { describe, expect, it, vi } from 'vitest';
import { buildTestAccount, signInTestAccount } from '../../../test/test-account.ts';
import { createOfflinePhone, restartProcess } from '../../../test/test-phone.ts';
import { createRecordingPhone, finishActivity, getMetrics, recordMovement } from '../../../test/test-recording.ts';
import { endSession } from '../../data/session.ts';
import { pauseRecording } from './recording-actions.ts';
import { getRecording } from './recording-state.ts';
import { isPaused } from './recording.ts';
import { startRecorder } from './start-recorder.ts';

describe('after a kill', () => {
  it('continues the same activity with its points and steps', async () => {
    const phone = await createRecordingPhone();
    await recordMovement(phone, { seconds: 100 });
    const restartedPhone = restartProcess(phone);
    await recordMovement(restartedPhone, { seconds: 100, startMeters: 300 });
    expect(await finishActivity(restartedPhone)).toMatchObject({
      id: getRecording(phone)?.activityId,
      pointCount: 201,
      stepCount: 600,
    });
  });

  it('stays paused', async () => {
    const phone = await createRecordingPhone();
    pauseRecording(phone);
    expect(isPaused(getRecording(restartProcess(phone))!)).toBe(true);
  });

  it('restarts the sensors', async () => {
    const phone = await createRecordingPhone();
    const { location, stepCounter } = phone.platform;
    await location.stopRecordingUpdates();
    await stepCounter.stopCounting({ startedAt: 0, endedAt: 0 });
    startRecorder(restartProcess(phone));
    await expect.poll(() => location.isRecordingUpdatesActive() && stepCounter.isCounting()).toBe(true);
  });

  it.each([
    { outageMs: 5 * MINUTE_MS, isInForeground: true, pauseReason: null, elapsedSeconds: 400 },
    { outageMs: HOUR_MS, isInForeground: true, pauseReason: 'interrupted', elapsedSeconds: 100 },
    { outageMs: HOUR_MS, isInForeground: false, pauseReason: null, elapsedSeconds: 3700 },
  ])(
    'has pauseReason $pauseReason after $outageMs ms with isInForeground $isInForeground',
    async ({ outageMs, isInForeground, pauseReason, elapsedSeconds }) => {
      const phone = await createRecordingPhone();
      await recordMovement(phone, { seconds: 100 });
      phone.platform.clock.advanceTime(outageMs);
      phone.platform.appLifecycle.setInForeground(isInForeground);
      const restartedPhone = restartProcess(phone);
      startRecorder(restartedPhone);
      expect(getRecording(restartedPhone)?.pauseReason).toBe(pauseReason);
      expect(getMetrics(restartedPhone).elapsedSeconds).toBe(elapsedSeconds);
    },
  );
});

it('pauses an interrupted recording when the user opens a process that launched headless', async () => {
  const phone = await createRecordingPhone();
  phone.platform.clock.advanceTime(HOUR_MS);
  phone.platform.appLifecycle.setInForeground(false);
  const restartedPhone = restartProcess(phone);
  startRecorder(restartedPhone);
  phone.platform.appLifecycle.setInForeground(true);
  expect(getRecording(restartedPhone)?.pauseReason).toBe('interrupted');
});

it('keeps recording on a return to the foreground after an hour without fixes', async () => {
  const phone = await createRecordingPhone();
  startRecorder(phone);
  phone.platform.appLifecycle.setInForeground(false);
  phone.platform.clock.advanceTime(HOUR_MS);
  phone.platform.appLifecycle.setInForeground(true);
  expect(getRecording(phone)?.pauseReason).toBeNull();
});

it('stops a location task that is registered at launch without a recording', async () => {
  const phone = await createOfflinePhone();
  await phone.platform.location.startRecordingUpdates();
  startRecorder(phone);
  await expect.poll(phone.platform.location.isRecordingUpdatesActive).toBe(false);
});

it('stops the sensors after sign-out', async () => {
  const phone = await createRecordingPhone();
  const { location, stepCounter } = phone.platform;
  startRecorder(phone);
  endSession(phone);
  await expect.poll(() => location.isRecordingUpdatesActive() || stepCounter.isCounting()).toBe(false);
});

it('hides a recording from the next user', async () => {
  const phone = await createRecordingPhone();
  endSession(phone);
  phone.platform.secureStorage.items.clear();
  const nextUser = await signInTestAccount(phone, buildTestAccount({ id: '00000000-0000-4000-8000-000000000002' }));
  expect(getRecording(nextUser)).toBeNull();
});

it('restarts location updates when the user returns with a revoked permission restored', async () => {
  const warnSpy = vi.spyOn(console, 'warn').mockReturnValue();
  const phone = await createRecordingPhone();
  const { appLifecycle, location, permissions } = phone.platform;
  await location.stopRecordingUpdates();
  permissions.setStatus('location', 'denied');
  startRecorder(restartProcess(phone));
  await vi.waitUntil(() => warnSpy.mock.calls.length > 0);

  appLifecycle.setInForeground(false);
  permissions.setStatus('location', 'granted');
  appLifecycle.setInForeground(true);
  await expect.poll(location.isRecordingUpdatesActive).toBe(true);
});
