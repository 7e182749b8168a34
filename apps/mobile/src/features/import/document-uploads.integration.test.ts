import { randomUUID } from 'node:crypto';
import { writeGpx } from '@streetglow/core/gpx';
import { beforeEach, expect, it, vi } from 'vitest';
import { listActivities } from '../../../../server/test/test-activities.ts';
import { buildRecording } from '../../../../server/test/test-imports.ts';
import { startTestServer } from '../../../../server/test/test-server.ts';
import { createTestUser, type TestUser } from '../../../../server/test/test-users.ts';
import { createConnectedPhone } from '../../../test/connected-phone.ts';
import { storeTestActivity } from '../../../test/test-activities.ts';
import type { PickedDocument } from '../../platform/files.ts';
import { saveActivity } from '../activities/activity-actions.ts';
import { listSavedActivities } from '../activities/local-activities.ts';
import { uploadDocuments } from './document-uploads.ts';
import { refreshLatestImport } from './import-queries.ts';
import { startImportSync } from './start-import-sync.ts';

const server = await startTestServer();
let user: TestUser;
let phone: Awaited<ReturnType<typeof createConnectedPhone>>;

beforeEach(async () => {
  user = await createTestUser(server);
  phone = await createConnectedPhone(server, user);
});

function createDocument(fileName: string, gpx = writeGpx(buildRecording({ title: 'Tempo' }))): PickedDocument {
  const bytes = new TextEncoder().encode(gpx);
  return { uri: phone.platform.fileStore.addFile(fileName, bytes), fileName, sizeBytes: bytes.length };
}

it('stores the imported activity on the phone when it reads the progress', async () => {
  await uploadDocuments(phone, randomUUID(), [createDocument('run.gpx')]);
  await server.runDueJobs();

  await refreshLatestImport(phone);

  expect(listSavedActivities(phone, 10)).toMatchObject([{ title: 'Tempo' }]);
});

it('keeps only the picker’s copy of a file that failed to upload', async () => {
  vi.spyOn(phone.platform.fileStore, 'uploadFile').mockRejectedValueOnce(new Error('connection reset'));

  await uploadDocuments(phone, randomUUID(), [createDocument('first.gpx'), createDocument('second.gpx')]);

  expect(phone.platform.fileStore.listFiles()).toMatchObject([{ fileName: 'first.gpx' }]);
});

it('adds nothing for a recording that was still waiting for its upload', async () => {
  const { activity, points } = storeTestActivity(phone, { state: 'finished' });
  phone.platform.connectivity.setOnline(false);
  saveActivity(phone, activity.id);
  await phone.uploadQueue.processUploads();
  phone.platform.connectivity.setOnline(true);

  await uploadDocuments(phone, randomUUID(), [createDocument('watch.gpx', writeGpx({ ...activity, points }))]);
  await server.runDueJobs();

  expect(await listActivities(user)).toMatchObject([{ id: activity.id }]);
});

it('keeps the screen on until the upload ends', async () => {
  const { appLifecycle } = phone.platform;

  const upload = uploadDocuments(phone, randomUUID(), [createDocument('run.gpx')]);
  expect(appLifecycle.isAutoLockPrevented()).toBe(true);

  await upload;
  expect(appLifecycle.isAutoLockPrevented()).toBe(false);
});

it('sends no file after sign-out, and deletes the picker’s copies', async () => {
  const uploadFile = vi.spyOn(phone.platform.fileStore, 'uploadFile');
  const stopImportSync = startImportSync(phone);

  const upload = uploadDocuments(phone, randomUUID(), [createDocument('run.gpx')]);
  stopImportSync();
  await upload;

  expect(uploadFile).not.toHaveBeenCalled();
  expect(phone.platform.fileStore.listFiles()).toEqual([]);
});
