import type { ActivityType } from '@streetglow/core/activity';
import { expect, it } from 'vitest';
import { restartProcess } from '../../../test/test-phone.ts';
import { createRecordingPhone, recordMovement } from '../../../test/test-recording.ts';
import { updateSetting } from '../../data/account.ts';
import { discardRecording, startRecording } from '../recording/recording-actions.ts';
import { startSplitAnnouncements } from './split-announcements.ts';

async function createSpeakingPhone(type?: ActivityType) {
  const phone = await createRecordingPhone(type);
  phone.platform.appLifecycle.setInForeground(false);
  updateSetting(phone, 'isVoiceEnabled', true);
  startSplitAnnouncements(phone);
  return phone;
}

it('says nothing by default', async () => {
  const phone = await createRecordingPhone();
  startSplitAnnouncements(phone);
  await recordMovement(phone, { seconds: 400 });
  expect(phone.platform.speech.spokenTexts).toEqual([]);
});

it('speaks each kilometre once', async () => {
  const phone = await createSpeakingPhone();
  for (let startMeters = 0; startMeters < 2400; startMeters += 150)
    await recordMovement(phone, { seconds: 50, startMeters });
  expect(phone.platform.speech.spokenTexts).toEqual([
    '1 kilometre in 5 minutes 33 seconds.',
    '2 kilometres in 11 minutes 7 seconds. Last kilometre: 5 minutes 33 seconds.',
  ]);
});

it('speaks miles to a user of imperial units', async () => {
  const phone = await createSpeakingPhone();
  updateSetting(phone, 'unitSystem', 'imperial');
  await recordMovement(phone, { seconds: 600 });
  expect(phone.platform.speech.spokenTexts).toEqual(['1 mile in 8 minutes 56 seconds.']);
});

it('speaks the speed of a ride', async () => {
  const phone = await createSpeakingPhone('ride');
  await recordMovement(phone, { seconds: 150, metersPerSecond: 8 });
  expect(phone.platform.speech.spokenTexts).toEqual([
    '1 kilometre in 2 minutes 5 seconds. Last kilometre: 28.8 kilometres per hour.',
  ]);
});

it('speaks only the newest split of a delayed batch', async () => {
  const phone = await createSpeakingPhone();
  await recordMovement(phone, { seconds: 3700 });
  expect(phone.platform.speech.spokenTexts).toEqual([
    '11 kilometres in 1 hour 1 minute 7 seconds. Last kilometre: 5 minutes 33 seconds.',
  ]);
});

it('repeats no split after a restart', async () => {
  const phone = await createSpeakingPhone();
  await recordMovement(phone, { seconds: 400 });
  const restartedPhone = restartProcess(phone);
  startSplitAnnouncements(restartedPhone);
  await recordMovement(restartedPhone, { seconds: 100, startMeters: 1200 });
  expect(phone.platform.speech.spokenTexts).toHaveLength(1);
});

it('counts from zero in the next recording', async () => {
  const phone = await createSpeakingPhone();
  await recordMovement(phone, { seconds: 700 });
  await discardRecording(phone);
  await startRecording(phone, 'run');
  await recordMovement(phone, { seconds: 400 });
  expect(phone.platform.speech.spokenTexts.at(-1)).toBe('1 kilometre in 5 minutes 33 seconds.');
});
