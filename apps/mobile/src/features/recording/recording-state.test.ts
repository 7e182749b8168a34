import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createOfflinePhone, restartProcess } from '../../../test/test-phone.ts';
import {
  createRecordingPhone,
  finishActivity,
  getMetrics,
  readStoredPoints,
  recordMovement,
} from '../../../test/test-recording.ts';
import { finishRecording } from './finish-recording.ts';
import { pauseRecording, startRecording } from './recording-actions.ts';
import { getRecording } from './recording-state.ts';
import { isPaused } from './recording.ts';

describe('on a full disk', () => {
  beforeEach(() => {
    vi.spyOn(console, 'warn').mockReturnValue();
  });

  async function createPhoneWithBacklog() {
    const phone = await createRecordingPhone();
    phone.platform.database.setReadOnly(true);
    await recordMovement(phone, { seconds: 100 });
    return phone;
  }

  it('keeps measuring', async () => {
    expect(getMetrics(await createPhoneWithBacklog()).distanceMeters).toBeCloseTo(300, 0);
  });

  it('vibrates once', async () => {
    const phone = await createPhoneWithBacklog();
    await recordMovement(phone, { seconds: 100, startMeters: 300 });
    expect(phone.platform.haptics.triggeredPatterns).toEqual(['warning']);
  });

  it('writes the backlog once there is space', async () => {
    const phone = await createPhoneWithBacklog();
    phone.platform.database.setReadOnly(false);
    await recordMovement(phone, { seconds: 10, startMeters: 300 });
    expect(readStoredPoints(phone)).toHaveLength(111);
    expect(getRecording(phone)?.writeFailedAt).toBeNull();
  });

  it('writes a pause once there is space', async () => {
    const phone = await createPhoneWithBacklog();
    pauseRecording(phone);
    phone.platform.database.setReadOnly(false);
    await recordMovement(phone, { seconds: 10, startMeters: 300 });
    expect(isPaused(getRecording(restartProcess(phone))!)).toBe(true);
  });

  it('keeps everything for a retry when Finish fails', async () => {
    const phone = await createPhoneWithBacklog();
    await expect(finishRecording(phone)).rejects.toThrow('readonly');
    phone.platform.database.setReadOnly(false);
    expect(await finishActivity(phone)).toMatchObject({ pointCount: 101, stepCount: 300 });
  });

  it('finishes a recording that was never written', async () => {
    const phone = await createOfflinePhone();
    phone.platform.database.setReadOnly(true);
    await startRecording(phone, 'run');
    await recordMovement(phone, { seconds: 100 });
    phone.platform.database.setReadOnly(false);
    await finishRecording(phone);
    expect(readStoredPoints(phone)).toHaveLength(101);
  });
});
