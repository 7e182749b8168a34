import { expect } from '@playwright/test';
import { DAY_MS } from '@streetglow/core/clock';
import { encodeFitFile } from '@streetglow/dev/simulation/activity-files.ts';
import { createGpxFile } from '../../apps/server/test/activity-files.ts';
import { buildRecording } from '../../apps/server/test/test-imports.ts';
import { createZipFile } from '../../apps/server/test/zip-files.ts';
import { createPickedFile } from '../support/picked-files.ts';
import { buildStreetRoute } from '../support/routes.ts';
import { test } from './support/fixtures.ts';

const PLANNED_ROUTE = createGpxFile('<trkpt lat="51" lon="12"/><trkpt lat="51.1" lon="12"/>');
const UPLOAD_PATTERN = /^POST \/imports\/.+\/files/;

function createStravaExport(): Promise<Buffer> {
  const route = buildStreetRoute({ lengthMeters: 4200 });
  const activities = [
    { title: 'Sunday long run', sport: 'Run', ageDays: 6, route },
    {
      title: 'Easy run with Lucía before the storm arrived',
      sport: 'Run',
      ageDays: 40,
      route: buildStreetRoute({ lengthMeters: 3400, bearingDegrees: 300 }),
    },
    { title: 'Treadmill', sport: 'Run', ageDays: 41, route, indoorMeters: 5000 },
    { title: 'Bay swim', sport: 'Swim', ageDays: 42, route },
    { title: 'Second watch', sport: 'Run', ageDays: 6, route },
  ].map((activity, index) => ({ ...activity, path: `activities/1284410${index}.fit` }));

  const rows = activities.map(({ title, sport, path }, index) => `${index},,${title},${sport},${path}`);
  const files = activities.map((activity) => {
    const recording = buildRecording({ route: activity.route, startedAt: Date.now() - activity.ageDays * DAY_MS });
    return [activity.path, encodeFitFile({ ...recording, indoorMeters: activity.indoorMeters })];
  });
  return createZipFile({ 'activities.csv': rows.join('\n'), ...Object.fromEntries(files) });
}

test('a Strava import', async ({ createUser, openPhone, server, captureScreen }) => {
  const phone = await openPhone(await createUser(), { path: '/import' });
  const { page } = phone;
  const chooseButton = page.getByRole('button', { name: 'Choose files' });
  await expect(chooseButton).toBeVisible();
  await captureScreen('import', 'guide');

  // Holding the progress request keeps the upload's last state on screen.
  const releaseProgress = await phone.holdRequests('/imports/latest');
  await phone.pickFiles(chooseButton, [
    createPickedFile('export_4821907.zip', await createStravaExport()),
    createPickedFile('Marathon course.gpx', PLANNED_ROUTE),
  ]);
  await expect(page.getByText('Uploading 2 of 2')).toBeVisible();
  await captureScreen('import', 'uploading');

  const restoreResults = await phone.failRequests(/results$/);
  releaseProgress();
  await expect(page.getByText('Couldn’t load the results')).toBeVisible();
  await captureScreen('import', 'results-error');

  restoreResults();
  await phone.launchApp('/import');
  await expect(page.getByText('Marathon course.gpx')).toBeVisible();
  await captureScreen('import', 'results');
  await page.getByRole('button', { name: 'Visibility' }).click();
  await captureScreen('import', 'visibility');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await page.getByText('Marathon course.gpx').hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText('Already in your history')).toBeVisible();
  await captureScreen('import', 'results-end');

  // This makes the finished archive look like the start of a larger one, for which no job is queued.
  await server.context.database
    .updateTable('importUploads')
    .set({ state: 'queued', fileCount: 13 })
    .where('fileCount', '>', 1)
    .execute();
  await phone.setOnline(false);
  await phone.setOnline(true);
  await expect(page.getByText('6 of 14 files')).toBeVisible();
  await captureScreen('import', 'processing');
  await page.getByRole('button', { name: 'Stop import' }).click();
  await captureScreen('import', 'stop');
});

test('an import that goes wrong', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/account' });
  const { page } = phone;
  const restoreProgress = await phone.failRequests('/imports/latest');
  const releaseProgress = await phone.holdRequests('/imports/latest');
  await phone.launchApp('/import');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('import', 'loading');

  releaseProgress();
  await expect(page.getByText('Couldn’t check imports')).toBeVisible();
  await captureScreen('import', 'error');

  restoreProgress();
  await phone.setOnline(false);
  await captureScreen('import', 'offline');

  await phone.setOnline(true);
  const restoreUpload = await phone.failRequests(UPLOAD_PATTERN);
  await phone.pickFiles(page.getByRole('button', { name: 'Choose files' }), [
    createPickedFile('Montevideo_Half_Marathon_2027_official_course_final_v2.gpx', PLANNED_ROUTE),
  ]);
  await expect(page.getByText('1 file wasn’t uploaded')).toBeVisible();
  await captureScreen('import', 'upload-failed');

  restoreUpload();
  await page.getByRole('button', { name: 'Retry upload' }).click();
  await expect(page.getByText('This file has no timestamps')).toBeVisible();
  await captureScreen('import', 'nothing-added');
});
