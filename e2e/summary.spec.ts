import { expect } from '@playwright/test';
import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import { decodePolyline } from '@streetglow/core/polyline';
import { DEMO_HOME } from '@streetglow/dev/demo/demo-constants.ts';
import type { Movement } from '@streetglow/dev/simulation/movement.ts';
import { buildZoneEdit } from '../apps/server/test/test-zones.ts';
import { test } from './support/fixtures.ts';
import { isGlowDrawnAt, refreshGlow, waitForGlowJobs } from './support/glow.ts';
import type { Phone } from './support/phone.ts';
import { finishRecording, startRecording } from './support/recording.ts';
import { buildStreetRoute, splitRoute, uploadActivity } from './support/routes.ts';

const GREY = '#7C8397';

async function recordAndSaveRun(phone: Phone, route: Coordinate[], movement: Movement): Promise<void> {
  await startRecording(phone);
  await phone.moveAlongRoute(route, movement);
  await finishRecording(phone);
  await phone.page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(phone.page.getByText('Synced', { exact: true })).toBeVisible();
}

function computeMinDistanceFromHome(coordinates: readonly Coordinate[]): number {
  return Math.min(...coordinates.map((coordinate) => computeDistanceMeters(DEMO_HOME, coordinate)));
}

test('acceptance 1: a run from home is public only beyond 400 m, and its owner sees the rest in grey', async ({
  user,
  openPhone,
}) => {
  await user.api.account.savePrivacyZone(buildZoneEdit({ ...DEMO_HOME, kind: 'home', radiusMeters: 400 }));
  // Without end hiding, only the zone can cause the trimming.
  await user.api.account.updateSettings({ settings: { hideEnds: false }, editedAt: 3 });
  const phone = await openPhone(user, { path: '/record' });

  await recordAndSaveRun(phone, buildStreetRoute(), 'run');

  const { activities } = await user.api.activities.listChanges({});
  const { encodedLines, visibleMeters } = await user.api.activities.getPublicTrace({ id: activities[0]!.id });
  const publicTrace = encodedLines.flatMap(decodePolyline);
  expect(visibleMeters).toBeGreaterThan(1500);
  expect(computeMinDistanceFromHome(publicTrace)).toBeGreaterThan(400);

  await expect(phone.page.getByText('Only you see this')).toBeVisible();
  const greyLine = (await phone.getMap()).polylines.find(({ color }) => color === GREY)!.coordinates;
  expect(computeDistanceMeters(greyLine[0]!, DEMO_HOME)).toBeLessThan(20);
  expect(computeDistanceMeters(greyLine.at(-1)!, publicTrace[0]!)).toBeLessThan(2);
});

test('acceptance 5: a 5 km drive recorded as a run is unverified and leaves the glow unchanged', async ({
  user,
  createUser,
  openPhone,
  server,
}) => {
  const route = buildStreetRoute({ lengthMeters: 5000 });
  const routePoint = splitRoute(route, 2000)[1][0]!;
  const glowQuery = { ...routePoint, radiusMeters: 100 };
  for (const seed of [1, 2]) await uploadActivity(await createUser(), { route, seed });
  const phone = await openPhone(user, { path: '/record' });

  await recordAndSaveRun(phone, route, 'drive');

  await expect(phone.page.getByText('Not verified')).toBeVisible();
  await expect(phone.page.getByText('Too fast for a run')).toBeVisible();
  expect((await user.api.activities.listChanges({})).activities).toMatchObject([{ statistics: { verified: false } }]);
  await waitForGlowJobs(server);
  expect(await user.api.glow.findNearestSegment(glowQuery)).toEqual({ segment: null });
  const observerPhone = await openPhone(await createUser(), { position: routePoint });
  await expect(observerPhone.page.getByText('No glow here yet')).toBeVisible();

  // The positive control: a third runner does publish the street, and the count still excludes the drive.
  await uploadActivity(await createUser(), { route, seed: 3 });
  await waitForGlowJobs(server);
  await refreshGlow(observerPhone);
  await expect.poll(() => isGlowDrawnAt(observerPhone, routePoint)).toBe(true);
  expect(await user.api.glow.findNearestSegment(glowQuery)).toMatchObject({ segment: { distinctUsers90d: 3 } });
});

test('a restored activity is shared as a trimmed GPX file while offline', async ({ user, openPhone }) => {
  const { id } = await uploadActivity(user, { title: 'Beach & back', startedAt: Date.parse('2024-12-05T12:00:00Z') });
  const phone = await openPhone(user, { path: `/activity/${id}` });
  await expect(phone.page.getByRole('heading', { name: 'Splits' })).toBeVisible();
  await phone.setOnline(false);

  await phone.page.getByRole('button', { name: 'Share as GPX' }).click();
  await phone.page.getByRole('button', { name: 'Without hidden parts' }).click();

  const { fileName, bytes } = await phone.saveSharedFile();
  const matches = [...bytes.toString().matchAll(/lat="(.+?)" lon="(.+?)"/g)];
  const coordinates = matches.map(([, lat, lon]) => ({ lat: Number(lat), lon: Number(lon) }));
  expect(fileName).toBe('2024-12-05-Beach-back.gpx');
  expect(coordinates.length).toBeGreaterThan(50);
  expect(computeMinDistanceFromHome(coordinates)).toBeGreaterThan(400);
});
