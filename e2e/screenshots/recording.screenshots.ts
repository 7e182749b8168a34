import { expect } from '@playwright/test';
import { HOUR_MS } from '@streetglow/core/clock';
import { finishRecording, startRecording } from '../support/recording.ts';
import { buildStreetRoute, splitRoute } from '../support/routes.ts';
import { test } from './support/fixtures.ts';

test('record: from Start to Finish', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/record' });
  const { page } = phone;
  const [onlineRoute, offlineRoute] = splitRoute(buildStreetRoute({ lengthMeters: 2140, bearingDegrees: 290 }), 1500);
  await expect(page.getByText('GPS ready')).toBeVisible();
  await captureScreen('record', 'ready');

  await startRecording(phone);
  await page.getByRole('button', { name: 'Hold to finish' }).press('Enter');
  await expect(page.getByRole('dialog', { name: 'No distance yet' })).toBeVisible();
  await captureScreen('record', 'no-distance');
  await page.getByRole('button', { name: 'Keep going' }).click();

  await phone.moveAlongRoute(onlineRoute);
  await captureScreen('record', 'recording');
  await phone.setOnline(false);
  await phone.moveAlongRoute(offlineRoute);
  await expect(page.getByText('Saved on device')).toBeVisible();
  await captureScreen('record', 'offline');
  await phone.setOnline(true);

  await phone.standStill(20_000);
  await expect(page.getByText('Auto-paused')).toBeVisible();
  await captureScreen('record', 'auto-paused');
  await page.getByRole('button', { name: 'Minimize' }).click();
  await expect(page.getByRole('button', { name: 'Return to your run' })).toBeVisible();
  await captureScreen('record', 'minimized');
  await page.getByRole('button', { name: 'Return to your run' }).click();

  await page.getByRole('button', { name: 'Pause' }).click();
  await phone.standStill(40_000);
  await captureScreen('record', 'paused');
  await page.getByRole('button', { name: 'Hold to finish' }).press('Enter');
  await expect(page.getByRole('dialog', { name: 'Finish your run?' })).toBeVisible();
  await captureScreen('record', 'finish-confirmation');
  await page.getByRole('button', { name: 'Keep going' }).click();

  await finishRecording(phone);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Review activity' })).toBeVisible();
  await captureScreen('record', 'unsaved-activity');
});

test('record: permissions', async ({ user, openPhone, captureScreen }) => {
  const permissions = { location: 'undetermined', backgroundLocation: 'denied', motion: 'denied' } as const;
  const phone = await openPhone(user, { path: '/record', permissions });
  const { page } = phone;
  await expect(page.getByText('Allow location to record')).toBeVisible();
  await captureScreen('record', 'location-undetermined');

  await phone.setPermission('location', 'denied');
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen('record', 'location-refused');
  await phone.setPermission('location', 'approximate');
  await expect(page.getByText('Precise location is off')).toBeVisible();
  await captureScreen('record', 'location-approximate');
  await phone.setPermission('location', 'granted');
  await phone.updateSettings({ isLocationServiceEnabled: false });
  await expect(page.getByText('Location is turned off')).toBeVisible();
  await captureScreen('record', 'location-switched-off');

  await phone.updateSettings({ isLocationServiceEnabled: true });
  await expect(page.getByText('Recording may stop when locked')).toBeVisible();
  await captureScreen('record', 'permission-warnings');
  await page.getByRole('button', { name: 'Recording may stop when locked' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen('record', 'warning-sheet');
  await page.getByRole('button', { name: 'Not now' }).click();

  await startRecording(phone);
  await phone.moveAlongRoute(buildStreetRoute({ lengthMeters: 800 }));
  await phone.setPermission('location', 'denied');
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen('record', 'location-revoked');
});

test('record: countdown without GPS', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/record', hasGpsSignal: false });
  const { page } = phone;
  await expect(page.getByText('Finding GPS…')).toBeVisible();
  await captureScreen('record', 'finding-gps');

  await page.clock.setFixedTime(Date.now());
  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByRole('timer')).toBeVisible();
  await phone.advanceTime(1000);
  await expect(page.getByRole('timer', { name: 'Starting in 2' })).toBeVisible();
  await captureScreen('record', 'countdown');
});

test('record: holding Finish', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/record' });
  const { page } = phone;
  await startRecording(phone, 'Walk');
  await phone.moveAlongRoute(buildStreetRoute({ lengthMeters: 1200 }), 'walk');
  await captureScreen('record', 'walk');

  await page.getByRole('button', { name: 'Hold to finish' }).hover();
  await page.clock.pauseAt(Date.now() + 1000);
  await page.mouse.down();
  await page.clock.runFor(800);
  await captureScreen('record', 'holding-finish');
});

test('record: long ride with faults', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/record', unitSystem: 'imperial' });
  const { page } = phone;
  await startRecording(phone, 'Ride');
  const route = buildStreetRoute({ bearingDegrees: 50 });
  const laps = Array.from({ length: 4 }, () => [...route, ...route.toReversed()]);
  await phone.moveAlongRoute(laps.flat(), 'ride');
  const [routeBeforeGap, remainingRoute] = splitRoute(route, 1500);
  const [gapRoute, routeAfterGap] = splitRoute(remainingRoute, 800);
  await phone.moveAlongRoute(routeBeforeGap, 'ride');
  await captureScreen('record', 'ride-in-miles');

  await phone.updateSettings({ hasGpsSignal: false, isOnline: false });
  await phone.moveAlongRoute(gapRoute, 'ride');
  await expect(page.getByText('No GPS signal')).toBeVisible();
  await captureScreen('record', 'signal-lost');

  await phone.updateSettings({ hasGpsSignal: true, isOnline: true, isBatteryOptimizationEnabled: true });
  await phone.moveAlongRoute(routeAfterGap, 'ride');
  await expect(page.getByText('Battery saving may cause gaps')).toBeVisible();
  await captureScreen('record', 'battery-optimization');

  await phone.updateSettings({ isStorageFull: true });
  await expect(page.getByText('Your phone’s storage is full')).toBeVisible();
  await captureScreen('record', 'storage-full');

  await phone.updateSettings({ isStorageFull: false, hasGpsSignal: false });
  await phone.advanceTime(HOUR_MS);
  await phone.launchApp();
  await expect(page.getByText('Recording was interrupted')).toBeVisible();
  await captureScreen('record', 'interrupted');
});
