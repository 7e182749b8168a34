import { expect, type Page } from '@playwright/test';
import { sendActivity } from '@streetglow/api/send-activity';
import { DAY_MS } from '@streetglow/core/clock';
import { createActivity } from '@streetglow/server/features/activities/activity-uploads';
import { buildTestActivity } from '../../apps/server/test/test-activities.ts';
import { finishRecording, startRecording } from '../support/recording.ts';
import { buildStreetRoute, uploadActivity } from '../support/routes.ts';
import { test } from './support/fixtures.ts';

const POINTS_REQUEST = /^GET .*track-points/;

async function scrollToText(page: Page, text: string): Promise<void> {
  await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('summary of a finished run', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/record', isOnline: false });
  const { page } = phone;
  await startRecording(phone);
  await phone.moveAlongRoute(buildStreetRoute({ lengthMeters: 5120, bearingDegrees: 60 }));
  await finishRecording(phone);
  await expect(page.getByText('Only you see this')).toBeVisible();
  await captureScreen('summary', 'finished');

  await page.getByRole('button', { name: 'Discard' }).click();
  await captureScreen('summary', 'discard');
  await page.getByRole('button', { name: 'Cancel' }).click();
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await phone.updateSettings({ isStorageFull: true });
  await saveButton.click();
  await expect(page.getByText('Free up some space')).toBeVisible();
  await captureScreen('summary', 'storage-full');

  await phone.updateSettings({ isStorageFull: false });
  await saveButton.click();
  await captureScreen('summary', 'saved-on-device');

  await page.getByRole('button', { name: 'Done' }).click();
  await phone.updateSettings({ hasGpsSignal: false });
  await startRecording(phone);
  await page.getByRole('button', { name: 'Hold to finish' }).press('Enter');
  await page.getByRole('button', { name: 'Finish anyway' }).click();
  await expect(page.getByText('No route was recorded')).toBeVisible();
  await captureScreen('summary', 'no-route');
});

test('summary of a saved run', async ({ user, openPhone, captureScreen }) => {
  const { page } = await openPhone(user, { path: '/history' });
  await page.getByRole('button', { name: /^Fastest 5 km/ }).click();
  await expect(page.getByText('Only you see this')).toBeVisible();
  await captureScreen('summary', 'saved');

  await page.getByRole('button', { name: 'Open full-screen map' }).click();
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  await captureScreen('summary', 'full-screen-map');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Edit title' }).click();
  await captureScreen('summary', 'edit-title');
  await page.getByRole('textbox', { name: 'Title' }).fill('A very long way round. '.repeat(5));
  await page.getByRole('button', { name: 'Close' }).click();
  await captureScreen('summary', 'title-too-long');
  await page.getByRole('button', { name: 'Discard changes' }).click();

  await page.getByRole('button', { name: /^Visibility/ }).click();
  await captureScreen('summary', 'visibility');
  await page.getByRole('button', { name: 'Close' }).click();

  await scrollToText(page, 'Delete activity');
  await captureScreen('summary', 'scrolled');
  await page.getByRole('button', { name: 'Share as GPX' }).click();
  await captureScreen('summary', 'share-gpx');
});

test('summary before its points are downloaded', async ({ user, openPhone, captureScreen }) => {
  await uploadActivity(user, { title: 'Ride to work', type: 'ride', startedAt: Date.now() - 600_000 });
  const phone = await openPhone(user, { path: '/history' });
  await phone.failRequests(POINTS_REQUEST, 503);
  const releaseRequests = await phone.holdRequests(POINTS_REQUEST);
  await phone.page.getByText('Ride to work').first().click();
  await expect(phone.page.getByRole('progressbar', { name: 'Loading splits' })).toBeVisible();
  await captureScreen('summary', 'loading');

  releaseRequests();
  await scrollToText(phone.page, 'Couldn’t load the details');
  await captureScreen('summary', 'error');
  await phone.setOnline(false);
  await scrollToText(phone.page, 'Details aren’t on this phone yet');
  await captureScreen('summary', 'offline');
});

test('summary of unverified runs', async ({ user, openPhone, captureScreen }) => {
  const drive = await uploadActivity(user, { movement: 'drive' });
  const runWithoutSteps = await uploadActivity(user, { stepCount: null });
  const phone = await openPhone(user, { path: `/activity/${drive.id}`, permissions: { motion: 'denied' } });
  await expect(phone.page.getByRole('heading', { name: 'Splits' })).toBeVisible();
  await captureScreen('summary', 'unverified');

  await phone.launchApp(`/activity/${runWithoutSteps.id}`);
  await scrollToText(phone.page, 'Open Settings');
  await captureScreen('summary', 'missing-steps');
});

test('summary of routes that add little glow', async ({ user, openPhone, captureScreen }) => {
  const shortWalk = await uploadActivity(user, { type: 'walk', route: buildStreetRoute({ lengthMeters: 700 }) });
  const { upload, points } = buildTestActivity({ route: buildStreetRoute(), startedAt: Date.now() - DAY_MS });
  const stepCount = 2000;
  const faultyPoints = points
    .toSpliced(350, 90)
    .map((point) => ({ ...point, cumulativeStepCount: Math.min(point.cumulativeStepCount ?? 0, stepCount) }));
  await sendActivity(user.api, { ...upload, stepCount, pointCount: faultyPoints.length }, faultyPoints);

  const phone = await openPhone(user, { path: `/activity/${shortWalk.id}` });
  await expect(phone.page.getByText('This whole route is hidden')).toBeVisible();
  await captureScreen('summary', 'entirely-hidden');

  await phone.launchApp(`/activity/${upload.id}`);
  await scrollToText(phone.page, 'GPS signal lost once');
  await captureScreen('summary', 'signal-gap-and-failed-windows');
});

test('summary without a map', async ({ user, server, openPhone, captureScreen }) => {
  const { database } = server.context;
  const { upload } = buildTestActivity({ type: 'ride', pointCount: 0, visibleRanges: [] });
  const { id, statistics } = await createActivity(database, user.id, { upload, points: [], source: 'imported' });
  await database
    .updateTable('activities')
    .set({ statistics: JSON.stringify({ ...statistics, distanceMeters: 3000, movingSeconds: 440 }) })
    .where('id', '=', id)
    .execute();

  const phone = await openPhone(user, { path: `/activity/${id}` });
  await expect(phone.page.getByText('Indoor ride')).toBeVisible();
  await captureScreen('summary', 'indoor');

  await phone.launchApp('/activity/unknown');
  await expect(phone.page.getByText('Activity not found')).toBeVisible();
  await captureScreen('summary', 'not-found');
});
