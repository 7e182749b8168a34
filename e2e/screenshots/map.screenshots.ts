import { expect } from '@playwright/test';
import { computeDistanceMeters } from '@streetglow/core/geometry';
import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import { glowStyles } from '@streetglow/mobile/ui/tokens.ts';
import type { Phone } from '../support/phone.ts';
import { test } from './support/fixtures.ts';

async function waitForGlow({ page }: Phone) {
  await expect(page.getByRole('img', { name: /^Legend/ })).toBeVisible();
}

async function pressMostPopularStreet(phone: Phone) {
  const { polylines } = await phone.getMap();
  const [nearestPoint] = polylines
    .filter(({ color }) => color === glowStyles[3].line.color)
    .flatMap(({ coordinates }) => coordinates)
    .filter((point) => computeDistanceMeters(point, DEMO_HOME) > 500)
    .sort((first, second) => computeDistanceMeters(first, DEMO_HOME) - computeDistanceMeters(second, DEMO_HOME));
  await phone.pressMap(nearestPoint!);
}

test('map: glow, streets and layers', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user);
  const { page } = phone;
  await waitForGlow(phone);
  await captureScreen('map', 'filled');

  await page.getByRole('button', { name: 'Highlight my activities' }).click();
  await captureScreen('map', 'own-routes');
  await page.getByRole('button', { name: 'Stop highlighting my activities' }).click();

  const restoreRequests = await phone.failRequests('/glow/nearest');
  await pressMostPopularStreet(phone);
  await expect(page.getByText('Couldn’t load this street')).toBeVisible();
  await captureScreen('map', 'street-error');

  restoreRequests();
  const releaseRequests = await phone.holdRequests('/glow/nearest');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('map', 'street-loading');

  releaseRequests();
  await expect(page.getByText('in the last 90 days')).toBeVisible();
  await captureScreen('map', 'street');

  await phone.setOnline(false);
  await expect(page.getByText('Showing glow from')).toBeVisible();
  await captureScreen('map', 'offline');

  await phone.setOnline(true);
  await page.getByRole('radio', { name: 'Ride' }).click();
  await captureScreen('map', 'ride-filter');

  await page.getByRole('button', { name: 'Map layers' }).click();
  await expect(page.getByRole('switch', { name: 'My routes' })).toBeVisible();
  await captureScreen('map', 'layers');
});

test('map: search', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user);
  const { page } = phone;
  const searchField = page.getByRole('searchbox', { name: 'Search places' });
  const firstResult = page.getByLabel('Search results').getByRole('button').first();
  await waitForGlow(phone);

  const releaseRequests = await phone.holdRequests('/places');
  await searchField.fill('rambla');
  await expect(page.getByRole('progressbar', { name: 'Searching' })).toBeVisible();
  await captureScreen('map', 'search-loading');

  releaseRequests();
  await expect(firstResult).toBeVisible();
  await captureScreen('map', 'search-results');

  await firstResult.click();
  await expect(page.getByRole('heading', { name: /rambla/i })).toBeVisible();
  await captureScreen('map', 'place');

  await searchField.fill('xqzvkw');
  await expect(page.getByText('No places found')).toBeVisible();
  await captureScreen('map', 'search-empty');

  await phone.failRequests('/places');
  await searchField.fill('parque');
  await expect(page.getByText('Search unavailable')).toBeVisible();
  await captureScreen('map', 'search-unavailable');
});

test('map: without glow', async ({ createUser, openPhone, captureScreen }) => {
  const phone = await openPhone(await createUser(), { position: { lat: 64.146, lon: -21.94 } });
  const { page } = phone;
  await expect(page.getByText('No glow here yet')).toBeVisible();
  await captureScreen('map', 'empty');

  await phone.setOnline(false);
  await expect(page.getByText('You can still record')).toBeVisible();
  await captureScreen('map', 'offline-without-glow');

  await page.getByRole('radio', { name: 'Walk' }).click();
  const releaseRequests = await phone.holdRequests('/glow');
  await phone.setOnline(true);
  await phone.launchApp();
  await expect(page.getByText('Loading the glow')).toBeVisible();
  await captureScreen('map', 'loading');
  releaseRequests();
});

test('map: errors and location', async ({ user, openPhone, captureScreen }) => {
  const phone = await openPhone(user, { permissions: { location: 'denied' }, hasGpsSignal: false });
  const { page } = phone;
  const locateButton = page.getByRole('button', { name: 'Show my location' });
  await waitForGlow(phone);

  await locateButton.click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen('map', 'permission-refused');

  await phone.setPermission('location', 'granted');
  await locateButton.click();
  await expect(page.getByText('Finding your location')).toBeVisible();
  await captureScreen('map', 'finding-location');

  await phone.updateSettings({ hasGpsSignal: true });
  await phone.setPermission('location', 'approximate');
  await locateButton.click();
  await expect(page.getByText('Precise location is off')).toBeVisible();
  await captureScreen('map', 'approximate-location');

  await phone.updateSettings({ isLocationServiceEnabled: false });
  await locateButton.click();
  await expect(page.getByText('Location is turned off')).toBeVisible();
  await captureScreen('map', 'location-off');

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await phone.failRequests('/glow');
  await phone.launchApp();
  await expect(page.getByText('Couldn’t update the glow')).toBeVisible();
  await captureScreen('map', 'error');
});

test('map: world', async ({ createUser, openPhone, captureScreen }) => {
  await waitForGlow(await openPhone(await createUser(), { permissions: { location: 'undetermined' } }));
  await captureScreen('map', 'world');
});
