import { expect } from '@playwright/test';
import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import { buildStraightRoute } from '@streetglow/dev/simulation/routes.ts';
import { test } from './support/fixtures.ts';
import { isGlowDrawnAt, refreshGlow, waitForGlowJobs } from './support/glow.ts';
import type { Phone } from './support/phone.ts';
import { buildStreetRoute, splitRoute, uploadActivity } from './support/routes.ts';

const TROMSO = { lat: 69.65, lon: 18.94 };
const PARIS = { lat: 48.853, lon: 2.349 };

async function getCameraDistanceMeters(phone: Phone, point: Coordinate) {
  return computeDistanceMeters((await phone.getMap()).region, point);
}

const GLOW_CASES = [
  { location: 'on an imported street', buildRoute: () => buildStreetRoute() },
  { location: 'without street data', buildRoute: () => buildStraightRoute({ start: TROMSO, lengthMeters: 3000 }) },
];

for (const { location, buildRoute } of GLOW_CASES) {
  test(`acceptance 6: three users make a route glow and two do not, ${location}`, async ({
    user,
    createUser,
    openPhone,
    server,
  }) => {
    const route = buildRoute();
    const midpoint = splitRoute(route, 1500)[1][0]!;
    await uploadActivity(await createUser(), { route, seed: 1 });
    await uploadActivity(await createUser(), { route, seed: 2 });
    await waitForGlowJobs(server);

    const phone = await openPhone(user, { position: midpoint });

    await expect(phone.page.getByText('No glow here yet')).toBeVisible();
    expect((await phone.getMap()).polylines).toEqual([]);
    // The map translates when the notice closes, which must not coincide with `pressMap`.
    await phone.page.getByRole('button', { name: 'Dismiss' }).click();

    await uploadActivity(await createUser(), { route, seed: 3 });
    await waitForGlowJobs(server);
    await refreshGlow(phone);

    await expect.poll(() => isGlowDrawnAt(phone, midpoint)).toBe(true);
    await phone.pressMap(midpoint);
    await expect(phone.page.getByLabel('3 different people moved here in the last 90 days')).toBeVisible();
  });
}

test('place search moves the map to a misspelled local place', async ({ user, openPhone }) => {
  const phone = await openPhone(user);

  await phone.page.getByRole('searchbox', { name: 'Search places' }).fill('estadio centenaro');
  await phone.page.getByRole('button', { name: /^Estadio Centenario Montevideo, Uruguay/ }).click();

  await expect(phone.page.getByRole('heading', { name: 'Estadio Centenario' })).toBeVisible();
  await expect.poll(() => getCameraDistanceMeters(phone, { lat: -34.8945, lon: -56.1527 })).toBeLessThan(200);
});

test('place search moves the map to a city outside the imported region', async ({ user, openPhone }) => {
  const phone = await openPhone(user);

  await phone.page.getByRole('searchbox', { name: 'Search places' }).fill('Paris');
  await phone.page.getByLabel('Search results').getByRole('button').first().click();

  await expect.poll(() => getCameraDistanceMeters(phone, PARIS)).toBeLessThan(200);
});

test('the last glow is drawn after a restart without a network', async ({ user, createUser, openPhone, server }) => {
  const midpoint = splitRoute(buildStreetRoute(), 1500)[1][0]!;
  for (const seed of [1, 2, 3]) await uploadActivity(await createUser(), { seed });
  await waitForGlowJobs(server);
  const phone = await openPhone(user, { path: `/?lat=${midpoint.lat}&lon=${midpoint.lon}` });
  await expect.poll(() => isGlowDrawnAt(phone, midpoint)).toBe(true);

  await phone.setOnline(false);
  await phone.launchApp();

  await expect(phone.page.getByText(/You’re offline\. Showing glow from .*\d:\d\d/)).toBeVisible();
  await expect.poll(() => isGlowDrawnAt(phone, midpoint)).toBe(true);
});
