import type { Activity } from '@streetglow/api/contracts/activities';
import { computeDistanceMeters, offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { beforeEach, expect, it } from 'vitest';
import { buildTestActivity, storeTestActivity, TEST_ROUTE_START } from '../../../test/test-activities.ts';
import { createOfflinePhone } from '../../../test/test-phone.ts';
import { savePrivacyZone } from '../../data/account.ts';
import { buildGpxFileName, shareActivityAsGpx, type GpxScope } from './gpx-sharing.ts';

let phone: Awaited<ReturnType<typeof createOfflinePhone>>;

beforeEach(async () => {
  phone = await createOfflinePhone();
});

async function readSharedGpx(activity: Activity, scope: GpxScope): Promise<string> {
  await shareActivityAsGpx(phone, activity, scope);
  const { fileStore, shareSheet } = phone.platform;
  return new TextDecoder().decode(fileStore.getFile(shareSheet.sharedFiles[0]!.uri).bytes);
}

function computeNearestPointMeters(gpx: string, target: Coordinate): number {
  const matches = [...gpx.matchAll(/lat="(.+?)" lon="(.+?)"/g)];
  return Math.min(
    ...matches.map(([, lat, lon]) => computeDistanceMeters(target, { lat: Number(lat), lon: Number(lon) })),
  );
}

it('omits the start from the trimmed file', async () => {
  const gpx = await readSharedGpx(storeTestActivity(phone).activity, 'trimmed');

  expect(gpx).toContain('<trkpt');
  expect(computeNearestPointMeters(gpx, TEST_ROUTE_START)).toBeGreaterThan(400);
});

it('omits a zone that was added after the activity from the trimmed file', async () => {
  const { activity } = storeTestActivity(phone, { lengthMeters: 5000 });
  const center = offsetCoordinate(TEST_ROUTE_START, 2500, 0);
  savePrivacyZone(phone, { ...center, id: phone.platform.createUuid(), kind: 'work', radiusMeters: 300 });

  expect(computeNearestPointMeters(await readSharedGpx(activity, 'trimmed'), center)).toBeGreaterThan(300);
});

it('omits step counts from the trimmed file', async () => {
  expect(await readSharedGpx(storeTestActivity(phone).activity, 'trimmed')).not.toMatch(/step/i);
});

it('writes every point when the hidden parts are included', async () => {
  const { activity, points } = storeTestActivity(phone);

  expect((await readSharedGpx(activity, 'full')).match(/<trkpt/g)).toHaveLength(points.length);
});

it.each([
  [null, '2027-01-09-Morning-run.gpx'],
  ['../5k: "tempo"\\?', '2027-01-09-5k-tempo.gpx'],
  ['Vuelta al Peñón 皇居', '2027-01-09-Vuelta-al-Peñón-皇居.gpx'],
  ['🏃‍♀️', '2027-01-09-run.gpx'],
  ['𠮷'.repeat(100), `2027-01-09-${'𠮷'.repeat(50)}.gpx`],
])('derives a safe file name from the title %j', (title, expectedFileName) => {
  expect(buildGpxFileName(buildTestActivity(phone, { title }).activity)).toBe(expectedFileName);
});
