import { randomUUID } from 'node:crypto';
import { sendActivity } from '@streetglow/api/send-activity';
import { DAY_MS } from '@streetglow/core/clock';
import { describe, expect, it } from 'vitest';
import { buildTestActivity, listActivities, uploadTestActivity } from '../../../test/test-activities.ts';
import { createUserPair } from '../../../test/test-relationships.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';

const server = await startTestServer();

describe('uploading', () => {
  it('computes the distance from the points', async () => {
    const { statistics } = await uploadTestActivity(await createTestUser(server));

    expect(statistics.distanceMeters).toBeCloseTo(3000, -2);
  });

  it('does not verify a drive that was recorded as a run', async () => {
    const { statistics } = await uploadTestActivity(await createTestUser(server), { movement: 'drive' });

    expect(statistics.verified).toBe(false);
  });

  it('stores one activity when the same upload arrives three times at once', async () => {
    const user = await createTestUser(server);
    const id = randomUUID();

    await Promise.all([1, 2, 3].map(() => uploadTestActivity(user, { id })));

    expect(await listActivities(user)).toMatchObject([{ id }]);
  });

  it('reports only the batches that an interrupted upload lacks', async () => {
    const { api } = await createTestUser(server);
    const { upload, points } = buildTestActivity({ pointCount: 1200 });
    await api.activities.upsertActivity(upload);
    await api.activities.uploadTrackPoints({ id: upload.id, batchIndex: 0, points: points.slice(0, 500) });

    expect(await api.activities.upsertActivity(upload)).toEqual({ missingBatchIndexes: [1, 2] });
  });

  it('refuses to complete an upload that lacks a batch', async () => {
    const { api } = await createTestUser(server);
    const { upload } = buildTestActivity();
    await api.activities.upsertActivity(upload);

    await expect(api.activities.completeUpload({ id: upload.id })).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  it('refuses points that are not ordered by time', async () => {
    const { api } = await createTestUser(server);
    const { upload, points } = buildTestActivity({ pointCount: 2 });

    await expect(sendActivity(api, upload, [points[1]!, points[0]!])).rejects.toThrow('recordedAt of point 1');
  });

  it.each([
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['endedAt', { endedAt: 0 }],
    ['endedAt', { endedAt: server.clock.getTimeMs() + 2 * DAY_MS }],
    ['pointCount', { pointCount: 500_001 }],
  ])('names %s when refusing %j', async (fieldName, overrides) => {
    const result = uploadTestActivity(await createTestUser(server), overrides);

    await expect(result).rejects.toMatchObject({ code: 'BAD_REQUEST', message: expect.stringContaining(fieldName) });
  });

  it("refuses the id of another user's activity", async () => {
    const { id } = await uploadTestActivity(await createTestUser(server));

    await expect(uploadTestActivity(await createTestUser(server), { id })).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  it('returns the raw points to their owner unchanged', async () => {
    const { api } = await createTestUser(server);
    const { upload, points } = buildTestActivity({ pointCount: 1 });
    const point = { ...points[0]!, accuracyMeters: 4.7, speedMetersPerSecond: null, elevationMeters: -3.25 };
    await sendActivity(api, upload, [point]);

    expect(await api.activities.getTrackPoints({ id: upload.id, batchIndex: 0 })).toEqual([point]);
  });
});

describe('editing', () => {
  it('applies a newer title', async () => {
    const user = await createTestUser(server);
    const activity = await uploadTestActivity(user, { titleEditedAt: 1 });

    await user.api.activities.upsertActivity({ ...activity, title: 'Rambla 🌅', titleEditedAt: 2 });

    expect(await listActivities(user)).toMatchObject([{ title: 'Rambla 🌅' }]);
  });

  it('keeps the newer visibility when a title edit carries an older one', async () => {
    const user = await createTestUser(server);
    const activity = await uploadTestActivity(user, { titleEditedAt: 1, traceVisibilityEditedAt: 1 });
    await user.api.activities.upsertActivity({ ...activity, traceVisibility: 'only_me', traceVisibilityEditedAt: 2 });

    await user.api.activities.upsertActivity({ ...activity, title: 'Edited on a tablet', titleEditedAt: 3 });

    expect(await listActivities(user)).toMatchObject([{ traceVisibility: 'only_me' }]);
  });
});

describe('deleting', () => {
  it('removes the points', async () => {
    const user = await createTestUser(server);
    const { id } = await uploadTestActivity(user);

    await user.api.activities.deleteActivity({ id });

    const batches = server.database.selectFrom('trackPointBatches').select('batchIndex').where('activityId', '=', id);
    expect(await batches.execute()).toEqual([]);
  });

  it('refuses an upload that arrives later', async () => {
    const user = await createTestUser(server);
    const id = randomUUID();

    await user.api.activities.deleteActivity({ id });

    await expect(uploadTestActivity(user, { id })).rejects.toMatchObject({ code: 'GONE' });
  });

  it("does not delete another user's activity", async () => {
    const [owner, stranger] = await createUserPair(server);
    const { id } = await uploadTestActivity(owner);

    await stranger.api.activities.deleteActivity({ id });

    expect(await listActivities(owner)).toMatchObject([{ id }]);
  });
});

describe('listing', () => {
  it('continues on the next page', async () => {
    const user = await createTestUser(server);
    await uploadTestActivity(user);
    const { id } = await uploadTestActivity(user);
    const firstPage = await user.api.activities.listChanges({ limit: 1 });

    const secondPage = await user.api.activities.listChanges({ afterChangeNumber: firstPage.lastChangeNumber });

    expect([firstPage, secondPage]).toMatchObject([{ hasMore: true }, { hasMore: false, activities: [{ id }] }]);
  });

  it('reports a deletion to a phone that knew the activity', async () => {
    const user = await createTestUser(server);
    const { id } = await uploadTestActivity(user);
    const { lastChangeNumber } = await user.api.activities.listChanges({});
    await user.api.activities.deleteActivity({ id });

    const changes = await user.api.activities.listChanges({ afterChangeNumber: lastChangeNumber });

    expect(changes).toMatchObject({ activities: [], deletedActivityIds: [id] });
  });

  it('omits an incomplete upload', async () => {
    const user = await createTestUser(server);

    await user.api.activities.upsertActivity(buildTestActivity().upload);

    expect(await listActivities(user)).toEqual([]);
  });
});
