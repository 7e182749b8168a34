import { expect } from '@playwright/test';
import { DAY_MS } from '@streetglow/core/clock';
import { writeGpx } from '@streetglow/core/gpx';
import { listActivities } from '../apps/server/test/test-activities.ts';
import { buildRecording } from '../apps/server/test/test-imports.ts';
import { test } from './support/fixtures.ts';
import { createPickedFile } from './support/picked-files.ts';
import { buildStreetRoute } from './support/routes.ts';

function createRunFile() {
  const recording = buildRecording({
    route: buildStreetRoute(),
    title: 'Harbour tempo',
    startedAt: Date.now() - DAY_MS,
  });
  return createPickedFile('run.gpx', writeGpx(recording));
}

test('an import lists a result for each file', async ({ user, openPhone }) => {
  const phone = await openPhone(user, { path: '/import' });
  const { page } = phone;

  await phone.pickFiles(page.getByRole('button', { name: 'Choose files' }), [
    createRunFile(),
    createPickedFile('notes.txt', 'Buy shoes'),
  ]);
  await expect(page.getByRole('button', { name: 'Harbour tempo' })).toBeVisible();
  await expect(page.getByText('This is not a GPX, FIT or TCX file')).toBeVisible();
});

test('an import is private until the user shares it', async ({ user, openPhone }) => {
  const phone = await openPhone(user, { path: '/import' });
  const { page } = phone;
  await phone.pickFiles(page.getByRole('button', { name: 'Choose files' }), [createRunFile()]);
  await expect.poll(() => listActivities(user)).toMatchObject([{ traceVisibility: 'only_me' }]);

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
  await phone.pickFiles(page.getByRole('button', { name: 'Choose files' }), [createRunFile()]);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  releaseUpload();

  await expect(page.getByRole('button', { name: /^Harbour tempo/ })).toBeVisible();
});
