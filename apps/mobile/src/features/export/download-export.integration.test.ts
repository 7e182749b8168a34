import { beforeEach, expect, it, vi } from 'vitest';
import { startTestServer } from '../../../../server/test/test-server.ts';
import { createTestUser } from '../../../../server/test/test-users.ts';
import { readZipFile } from '../../../../server/test/zip-files.ts';
import { createConnectedPhone } from '../../../test/connected-phone.ts';
import { storeTestActivity } from '../../../test/test-activities.ts';
import { saveActivity } from '../activities/activity-actions.ts';
import { downloadExport } from './download-export.ts';

const server = await startTestServer();
const options = { signal: new AbortController().signal, onProgress: vi.fn() };
let phone: Awaited<ReturnType<typeof createConnectedPhone>>;

beforeEach(async () => {
  phone = await createConnectedPhone(server, await createTestUser(server));
});

it('includes an activity whose upload was pending', async () => {
  saveActivity(phone, storeTestActivity(phone, { state: 'finished' }).activity.id);

  const { uri, omittedItemCount } = await downloadExport(phone, options);

  const files = await readZipFile(phone.platform.fileStore.getFile(uri).bytes);
  expect(Object.keys(files)).toContain('activities/2027-01-09-run-1.gpx');
  expect(omittedItemCount).toBe(0);
});

it('counts an activity that the server refuses as omitted', async () => {
  const startedAt = Date.parse('2030-01-01T00:00:00Z');
  saveActivity(phone, storeTestActivity(phone, { state: 'finished', startedAt }).activity.id);

  expect(await downloadExport(phone, options)).toMatchObject({ omittedItemCount: 1 });
});

it('counts an unsaved activity as omitted', async () => {
  storeTestActivity(phone, { state: 'finished' });

  expect(await downloadExport(phone, options)).toMatchObject({ omittedItemCount: 1 });
});
