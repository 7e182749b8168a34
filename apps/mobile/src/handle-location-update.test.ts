import { expect, it, vi } from 'vitest';
import { createRecordingPhone, readStoredPoints, recordMovement } from '../test/test-recording.ts';
import { updateSetting } from './data/account.ts';
import { beginLiveShare, getLiveShare } from './features/live/live-share.ts';
import { getRecording } from './features/recording/recording-state.ts';
import { startSplitAnnouncements } from './features/voice/split-announcements.ts';

it('stores a batch whose spoken split throws', async () => {
  const phone = await createRecordingPhone();
  updateSetting(phone, 'unitSystem', 'metric');
  updateSetting(phone, 'isVoiceEnabled', true);
  startSplitAnnouncements(phone);
  vi.spyOn(phone.platform.speech, 'speakText').mockImplementation(() => {
    throw new Error('speech engine is unavailable');
  });

  await expect(recordMovement(phone, { seconds: 400 })).rejects.toThrow(AggregateError);

  expect(readStoredPoints(phone)).toHaveLength(401);
});

it('stores a batch whose live update fails', async () => {
  const phone = await createRecordingPhone();
  phone.platform.connectivity.setOnline(true);
  vi.spyOn(phone.platform.connectivity, 'sendRequest').mockRejectedValue(new Error('fetch failed'));
  beginLiveShare(phone, getRecording(phone)!.activityId);

  await recordMovement(phone, { seconds: 10 });

  expect(getLiveShare(phone)?.failureCount).toBe(1);
  expect(readStoredPoints(phone)).toHaveLength(11);
});

it('stores a batch while the step counter does not respond', async () => {
  const phone = await createRecordingPhone();
  vi.spyOn(phone.platform.stepCounter, 'takeSamples').mockReturnValue(new Promise(() => {}));

  void recordMovement(phone, { seconds: 10 });

  expect(readStoredPoints(phone)).toHaveLength(11);
});
