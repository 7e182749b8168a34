import { expect } from '@playwright/test';
import { test } from './support/fixtures.ts';
import { finishRecording, readDistanceKilometers, readDurationSeconds, startRecording } from './support/recording.ts';
import { buildStreetRoute, splitRoute } from './support/routes.ts';

test('acceptance 3: distance and time include ten minutes of walking with the screen locked', async ({
  user,
  openPhone,
}) => {
  const phone = await openPhone(user, { path: '/record' });
  // The last 900 m take over ten minutes at walking speed.
  const [unlockedRoute, lockedRoute] = splitRoute(buildStreetRoute({ lengthMeters: 3000 }), 2100);
  await startRecording(phone, 'Walk');
  await phone.moveAlongRoute(unlockedRoute, 'walk');
  await expect.poll(() => readDistanceKilometers(phone)).toBeCloseTo(2.1, 1);
  const elapsedSecondsBeforeLock = await readDurationSeconds(phone, 'Time');
  const movingSecondsBeforeLock = await readDurationSeconds(phone, 'Moving time');

  await phone.setLocked(true);
  await phone.moveAlongRoute(lockedRoute, 'walk');
  await phone.setLocked(false);

  await expect.poll(() => readDistanceKilometers(phone)).toBeCloseTo(3, 1);
  await expect.poll(() => readDurationSeconds(phone, 'Time')).toBeGreaterThan(elapsedSecondsBeforeLock + 600);
  await expect.poll(() => readDurationSeconds(phone, 'Moving time')).toBeGreaterThan(movingSecondsBeforeLock + 600);
});

test('acceptance 4: a run finished in airplane mode is saved on the device and then synced once', async ({
  user,
  openPhone,
}) => {
  const phone = await openPhone(user, { path: '/record' });
  const { page } = phone;
  const [onlineRoute, offlineRoute] = splitRoute(buildStreetRoute(), 1000);
  await startRecording(phone);
  await phone.moveAlongRoute(onlineRoute);

  await phone.setOnline(false);
  await phone.moveAlongRoute(offlineRoute);
  await expect(page.getByText('Saved on device')).toBeVisible();
  await finishRecording(phone);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Saved on device')).toBeVisible();
  expect((await user.api.activities.listChanges({})).activities).toEqual([]);

  await phone.setOnline(true);

  await expect(page.getByText('Synced', { exact: true })).toBeVisible();
  // A relaunch processes the upload queue again, which must add no second copy.
  await phone.launchApp('/history');
  await expect(page.getByRole('button', { name: /^Options for / })).toHaveCount(1);
  const { activities } = await user.api.activities.listChanges({});
  expect(activities).toHaveLength(1);
  expect(activities[0]!.statistics.distanceMeters).toBeGreaterThan(2900);
});

test('a recording continues on the Record screen after a relaunch', async ({ user, openPhone }) => {
  const phone = await openPhone(user, { path: '/record' });
  const [firstRoute, secondRoute] = splitRoute(buildStreetRoute({ lengthMeters: 1000 }), 600);
  await startRecording(phone);
  await phone.moveAlongRoute(firstRoute);

  await phone.launchApp();
  await expect(phone.page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await phone.moveAlongRoute(secondRoute);

  await expect.poll(() => readDistanceKilometers(phone)).toBeCloseTo(1, 1);
});

test('an unsaved Summary reopens after a relaunch', async ({ user, openPhone }) => {
  const phone = await openPhone(user, { path: '/record' });
  await startRecording(phone);
  await phone.moveAlongRoute(buildStreetRoute({ lengthMeters: 500 }));
  await finishRecording(phone);
  const summaryUrl = phone.page.url();

  await phone.launchApp();

  await expect(phone.page.getByRole('button', { name: 'Save', exact: true })).toBeVisible();
  await expect(phone.page).toHaveURL(summaryUrl);
});
