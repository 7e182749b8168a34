import { expect, it } from 'vitest';
import { storeTestActivity } from '../../../test/test-activities.ts';
import { createOfflinePhone } from '../../../test/test-phone.ts';
import { listHistoryItems } from './history-list.ts';

it('groups activities by the month of their own time zone, newest first', async () => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone, { id: 'tokyo', startedAt: Date.parse('2026-12-31T22:00:00Z'), timeZone: 'Asia/Tokyo' });
  storeTestActivity(phone, { id: 'honolulu', startedAt: Date.parse('2027-01-01T08:00:00Z'), timeZone: '-10:00' });
  storeTestActivity(phone, { id: 'newest' });

  expect(listHistoryItems(phone, null, 10).items).toMatchObject([
    { monthStart: Date.parse('2027-01-01T00:00:00Z') },
    { id: 'newest' },
    { id: 'tokyo' },
    { monthStart: Date.parse('2026-12-01T00:00:00Z') },
    { id: 'honolulu' },
  ]);
});

it.each([
  [1, true],
  [2, false],
])('reports whether two activities exceed a limit of %i', async (limit, expectedHasMore) => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone);
  storeTestActivity(phone);

  expect(listHistoryItems(phone, null, limit).hasMore).toBe(expectedHasMore);
});

it('omits the activities of another user of the phone', async () => {
  const phone = await createOfflinePhone();
  storeTestActivity(phone);

  expect(listHistoryItems({ ...phone, userId: 'other-user' }, null, 10).items).toEqual([]);
});
