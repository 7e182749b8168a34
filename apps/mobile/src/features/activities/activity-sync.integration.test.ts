import type { Activity } from '@streetglow/api/contracts/activities';
import { analyzeActivity } from '@streetglow/core/activity-analysis';
import { expect, it } from 'vitest';
import { buildTestActivity, uploadTestActivity } from '../../../../server/test/test-activities.ts';
import { startTestServer } from '../../../../server/test/test-server.ts';
import { createTestUser } from '../../../../server/test/test-users.ts';
import { createConnectedPhone, relaunchPhone } from '../../../test/connected-phone.ts';
import type { TestPhone } from '../../../test/test-phone.ts';
import { deleteActivity, saveActivity, setActivityTitle, setTraceVisibility } from './activity-actions.ts';
import { downloadActivityChanges } from './activity-sync.ts';
import { listSavedActivities, writeActivity } from './local-activities.ts';
import { insertTrackPoints } from './local-track-points.ts';
import { loadTrackPoints } from './track-point-loading.ts';

const server = await startTestServer();

async function createPhone(): Promise<TestPhone> {
  return createConnectedPhone(server, await createTestUser(server));
}

async function listServerActivities(phone: TestPhone): Promise<Activity[]> {
  return (await phone.api.activities.listChanges({})).activities;
}

function storeFinishedActivity(phone: TestPhone): string {
  const { upload, points } = buildTestActivity();
  const { statistics } = analyzeActivity({ ...upload, points });
  writeActivity(phone, { ...upload, source: 'recorded', statistics, routePreview: [] }, 'finished');
  insertTrackPoints(phone.platform.database, upload.id, points);
  return upload.id;
}

/** Creates a phone that has downloaded an activity which another phone recorded. */
async function createRestoredPhone() {
  const phone = await createPhone();
  const activity = await uploadTestActivity(phone);
  await downloadActivityChanges(phone);
  return { phone, activity };
}

it('uploads an activity that was saved offline before a restart', async () => {
  const phone = await createPhone();
  phone.platform.connectivity.setOnline(false);
  const id = storeFinishedActivity(phone);
  saveActivity(phone, id);
  await phone.uploadQueue.processUploads();

  phone.platform.connectivity.setOnline(true);
  await relaunchPhone(server, phone.platform).uploadQueue.processUploads();

  expect(await listServerActivities(phone)).toMatchObject([{ id }]);
});

it('uploads nothing before Save', async () => {
  const phone = await createPhone();

  setActivityTitle(phone, storeFinishedActivity(phone), 'Maybe');
  await phone.uploadQueue.processUploads();

  expect(await listServerActivities(phone)).toEqual([]);
});

it('restores the history on a new phone', async () => {
  const { phone, activity } = await createRestoredPhone();

  expect(listSavedActivities(phone, 10)).toEqual([activity]);
});

it('keeps the points of a restored activity for offline use', async () => {
  const { phone, activity } = await createRestoredPhone();
  await loadTrackPoints(phone, activity);

  phone.platform.connectivity.setOnline(false);

  expect(await loadTrackPoints(phone, activity)).toHaveLength(activity.pointCount);
});

it('edits a restored activity without having its points', async () => {
  const { phone, activity } = await createRestoredPhone();

  setTraceVisibility(phone, activity.id, 'only_me');
  await phone.uploadQueue.processUploads();

  expect(await listServerActivities(phone)).toMatchObject([{ traceVisibility: 'only_me' }]);
});

it('deletes an activity on the server', async () => {
  const { phone, activity } = await createRestoredPhone();

  deleteActivity(phone, activity.id);
  await phone.uploadQueue.processUploads();

  expect(await listServerActivities(phone)).toEqual([]);
});

it('drops an edited activity that another phone deleted', async () => {
  const { phone, activity } = await createRestoredPhone();
  await phone.api.activities.deleteActivity({ id: activity.id });

  setActivityTitle(phone, activity.id, 'Too late');
  await phone.uploadQueue.processUploads();

  expect(listSavedActivities(phone, 10)).toEqual([]);
});
