import { BEST_EFFORT_DISTANCES_METERS } from '@streetglow/core/best-efforts';
import { expect, it } from 'vitest';
import { storeTestActivity } from '../../../test/test-activities.ts';
import { createOfflinePhone } from '../../../test/test-phone.ts';
import { listPersonalBests } from './personal-bests.ts';

function buildStatistics(...durationsSeconds: number[]) {
  const bestEfforts = durationsSeconds.map((durationSeconds, index) => ({
    distanceMeters: BEST_EFFORT_DISTANCES_METERS[index]!,
    durationSeconds,
  }));
  return { bestEfforts };
}

it('selects the fastest run separately for each distance', async () => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone, { id: 'short', statistics: buildStatistics(240, 1600) });
  storeTestActivity(phone, { id: 'long', statistics: buildStatistics(290, 1500, 3100, 6900) });

  expect(listPersonalBests(phone)).toMatchObject([
    { label: '1 km', effort: { activityId: 'short', durationSeconds: 240 } },
    { label: '5 km', effort: { activityId: 'long', durationSeconds: 1500 } },
    { label: '10 km', effort: { activityId: 'long', durationSeconds: 3100 } },
    { label: 'half marathon', effort: { activityId: 'long', durationSeconds: 6900 } },
  ]);
});

it('keeps the earlier of two equal efforts', async () => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone, { id: 'later', statistics: buildStatistics(240) });
  storeTestActivity(phone, { id: 'earlier', startedAt: Date.parse('2026-05-01'), statistics: buildStatistics(240) });

  expect(listPersonalBests(phone)[0]?.effort?.activityId).toBe('earlier');
});

it('ignores a drive that was recorded as a run', async () => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone, { movement: 'drive' });

  expect(listPersonalBests(phone).map(({ effort }) => effort)).toEqual([null, null, null, null]);
});
