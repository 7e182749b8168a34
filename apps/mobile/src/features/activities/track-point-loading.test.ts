import { sliceBatch } from '@streetglow/api/contracts/activities';
import { expect, it } from 'vitest';
import { storeTestActivity } from '../../../test/test-activities.ts';
import { createOfflinePhone, createOnlinePhone } from '../../../test/test-phone.ts';
import { loadTrackPoints } from './track-point-loading.ts';

it('reads stored points that span several pages, while offline', async () => {
  const phone = await createOfflinePhone();
  const { activity, points } = storeTestActivity(phone, { lengthMeters: 20_000 });

  expect(await loadTrackPoints(phone, activity)).toEqual(points);
});

it('resumes an interrupted download at the batch that failed', async () => {
  const phone = await createOnlinePhone();
  const { fakeApi } = phone;
  const { activity, points } = storeTestActivity(phone, { hasLocalPoints: false });
  fakeApi.setHandler('activities.getTrackPoints', () => {
    fakeApi.setError('activities.getTrackPoints', 'SERVICE_UNAVAILABLE');
    return sliceBatch(points, 0);
  });
  await expect(loadTrackPoints(phone, activity)).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
  fakeApi.setHandler('activities.getTrackPoints', ({ batchIndex }) => sliceBatch(points, batchIndex));

  expect(await loadTrackPoints(phone, activity)).toEqual(points);
  expect(fakeApi.getInputs('activities.getTrackPoints')).toMatchObject([0, 1, 1].map((batchIndex) => ({ batchIndex })));
});
