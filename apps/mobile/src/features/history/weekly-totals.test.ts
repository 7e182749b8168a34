import { expect, it } from 'vitest';
import { storeTestActivity } from '../../../test/test-activities.ts';
import { createOfflinePhone } from '../../../test/test-phone.ts';
import { deleteActivity } from '../activities/activity-actions.ts';
import { getWeekStart } from '../activities/activity-totals.ts';
import { listWeeklyTotals } from './weekly-totals.ts';

const MONDAY = Date.parse('2027-01-04T00:00:00Z');

it.each(['2027-01-04T00:00:00Z', '2027-01-10T23:59:59Z'])('starts the week of %s on Monday', (isoTime) => {
  expect(getWeekStart(Date.parse(isoTime))).toBe(MONDAY);
});

it('sums the activities of a week', async () => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone, { statistics: { distanceMeters: 5000, movingSeconds: 1500 } });
  storeTestActivity(phone, { statistics: { distanceMeters: 2500, movingSeconds: 900 } });

  expect(listWeeklyTotals(phone, MONDAY, null).at(-1)).toEqual({
    weekStart: MONDAY,
    activityCount: 2,
    distanceMeters: 7500,
    movingSeconds: 2400,
  });
});

it.each([
  ['America/New_York', [1, 0]],
  ['+02:00', [0, 1]],
])('assigns late Sunday UTC to its week in %s', async (timeZone, expectedCounts) => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone, { startedAt: Date.parse('2027-01-03T23:00:00Z'), timeZone });

  const lastTwoWeeks = listWeeklyTotals(phone, MONDAY, null).slice(-2);

  expect(lastTwoWeeks.map((week) => week.activityCount)).toEqual(expectedCounts);
});

it('counts only the selected type', async () => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone, { type: 'run' });
  storeTestActivity(phone, { type: 'ride', statistics: { distanceMeters: 20_000 } });

  expect(listWeeklyTotals(phone, MONDAY, 'ride').at(-1)?.distanceMeters).toBe(20_000);
});

it('omits unsaved and deleted activities', async () => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone, { state: 'finished' });
  deleteActivity(phone, storeTestActivity(phone).activity.id);

  expect(listWeeklyTotals(phone, MONDAY, null).at(-1)?.activityCount).toBe(0);
});
