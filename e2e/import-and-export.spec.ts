import { expect } from '@playwright/test';
import { DAY_MS } from '@streetglow/core/clock';
import { writeGpx } from '@streetglow/core/gpx';
import { buildRecording, listActivities } from '../apps/server/test/test-imports.ts';
import { createTestPost } from '../apps/server/test/test-posts.ts';
import { readZipFile } from '../apps/server/test/zip-files.ts';
import { test } from './support/fixtures.ts';
import { createPickedFile } from './support/picked-files.ts';
import { buildStreetRoute, uploadActivity } from './support/routes.ts';

const route = buildStreetRoute({});
const runFile = createPickedFile(
  'run.gpx',
  writeGpx(buildRecording({ route, title: 'Harbour tempo', startedAt: Date.now() - DAY_MS })),
);

test('acceptance 10: the share sheet offers a ZIP file with the JSON files and two GPX files', async ({
  user,
  openPhone,
}) => {
  await uploadActivity(user, { route });
  await uploadActivity(user, { route, startedAt: Date.now() - 3 * DAY_MS });
  await createTestPost(user, { text: 'Water fountain' });
  const phone = await openPhone(user, { path: '/account' });

  await phone.page.getByRole('button', { name: 'Export my data' }).click();
  await phone.page.getByRole('button', { name: 'Export', exact: true }).click();
  const { fileName, bytes } = await phone.saveSharedFile();

  const files = await readZipFile(bytes);
  expect(fileName).toMatch(/^streetglow-.+\.zip$/);
  expect(Object.keys(files).filter((path) => path.endsWith('.gpx'))).toHaveLength(2);
  expect(JSON.parse(String(files['activities.json']))).toHaveLength(2);
  expect(JSON.parse(String(files['posts.json']))).toMatchObject([{ text: 'Water fountain' }]);
});

test('an import lists a result for each file, and can then be shared', async ({ user, openPhone }) => {
  const phone = await openPhone(user, { path: '/import' });
  const { page } = phone;

  await phone.pickFiles(page.getByRole('button', { name: 'Choose files' }), [
    runFile,
    createPickedFile('notes.txt', 'Buy shoes'),
  ]);
  await expect(page.getByRole('button', { name: 'Harbour tempo' })).toBeVisible();
  await expect(page.getByText('This is not a GPX, FIT or TCX file')).toBeVisible();

  await page.getByRole('button', { name: 'Visibility' }).click();
  await page.getByRole('radio', { name: /^Friends/ }).click();
  await expect.poll(() => listActivities(user)).toMatchObject([{ traceVisibility: 'friends' }]);
});

test('History shows an activity whose upload ends after the user left the Import screen', async ({
  user,
  openPhone,
}) => {
  const phone = await openPhone(user, { path: '/history' });
  const { page } = phone;
  const releaseUpload = await phone.holdRequests(/^POST \/imports/);
  await page.getByRole('button', { name: 'Import from another app' }).click();
  await phone.pickFiles(page.getByRole('button', { name: 'Choose files' }), [runFile]);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  releaseUpload();

  await expect(page.getByRole('button', { name: /^Harbour tempo/ })).toBeVisible();
});
