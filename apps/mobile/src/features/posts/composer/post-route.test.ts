import { SECOND_MS } from '@streetglow/core/clock';
import { expect, it } from 'vitest';
import { buildTestDraft } from '../../../../test/test-posts.ts';
import { buildFix, createRecordingPhone, ROUTE_ORIGIN } from '../../../../test/test-recording.ts';
import { handleLocationUpdate } from '../../../handle-location-update.ts';
import { getRecording } from '../../recording/recording-state.ts';
import { isLocationChoiceRequired, loadPostRoute } from './post-route.ts';

const WRONG_FIX_METERS = 5000;

it.each([
  ['the first fix', [0]],
  ['a wrong fix and a rejected one', [WRONG_FIX_METERS, 0]],
  ['wrong fixes and a rest', [...Array(6).fill(WRONG_FIX_METERS), ...Array(10).fill(0)]],
])('requires a location choice at the start after %s', async (_description, offsetsMeters) => {
  const phone = await createRecordingPhone();
  for (const eastMeters of offsetsMeters) {
    phone.platform.clock.advanceTime(SECOND_MS);
    await handleLocationUpdate(phone, [buildFix(phone, eastMeters)]);
  }

  const route = await loadPostRoute(phone, getRecording(phone)!.activityId);

  expect(isLocationChoiceRequired(buildTestDraft(ROUTE_ORIGIN), route)).toBe(true);
});
