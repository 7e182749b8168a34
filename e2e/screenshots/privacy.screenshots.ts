import { expect } from '@playwright/test';
import { test } from './support/fixtures.ts';

test('privacy settings', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { path: '/privacy' });
  const { page } = phone;
  await expect(page.getByText('At least 400 m hidden')).toBeVisible();
  await captureScreen('privacy', 'filled');

  await page.getByRole('button', { name: 'Default visibility' }).click();
  await captureScreen('privacy', 'default-visibility');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('switch', { name: 'Hide start and finish' }).click();
  await captureScreen('privacy', 'ends-visible');

  await phone.setOnline(false);
  await page.getByRole('switch', { name: 'Hide start and finish' }).click();
  await expect(page.getByText('Saved on device')).toBeVisible();
  await captureScreen('privacy', 'offline');

  await phone.failRequests('/me/settings', 403);
  await phone.setOnline(true);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('privacy', 'failed-upload');
});

test('editing a zone', async ({ user, openPhone, captureScreen }) => {
  const { page } = await openPhone(user, { path: '/privacy' });
  await page.getByRole('button', { name: 'Home At least' }).click();
  await expect(page.getByRole('button', { name: 'Save zone' })).toBeVisible();
  await captureScreen('zone-editor', 'filled');

  await page.getByRole('button', { name: 'Remove zone' }).click();
  await captureScreen('zone-editor', 'remove');
});

test('adding a zone', async ({ createUser, openPhone, captureScreen }) => {
  const phone = await openPhone(await createUser(), { path: '/privacy' });
  const { page } = phone;
  await expect(page.getByRole('button', { name: 'Add home zone' })).toBeVisible();
  await captureScreen('privacy', 'empty');

  await page.getByRole('button', { name: 'Add home zone' }).click();
  await expect.poll(async () => (await phone.getMap()).region.lonDelta).toBeLessThan(0.05);
  await captureScreen('zone-editor', 'empty');

  await page.getByRole('searchbox').fill('parque');
  await expect(page.getByRole('button', { name: /Parque/ }).first()).toBeVisible();
  await captureScreen('zone-editor', 'search-results');

  await phone.setOnline(false);
  await page.getByRole('searchbox').fill('rambla');
  await expect(page.getByText('Search unavailable')).toBeVisible();
  await captureScreen('zone-editor', 'search-unavailable');
  await page.getByRole('button', { name: 'Clear search' }).click();

  await phone.setPermission('location', 'denied');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreen('zone-editor', 'location-refused');

  await phone.setPermission('location', 'granted');
  await phone.updateSettings({ isLocationServiceEnabled: false });
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Couldn’t find you')).toBeVisible();
  await captureScreen('zone-editor', 'no-position');

  await page.getByRole('button', { name: 'Use map centre' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Discard this zone?')).toBeVisible();
  await captureScreen('zone-editor', 'discard');
});
