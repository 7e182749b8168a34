import { formatBoundingBox } from '@streetglow/api/contracts/glow';
import type { ActivityType } from '@streetglow/core/activity';
import { offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { buildOffsetLine, createWay } from '@streetglow/dev/streets/street-grid.ts';
import { recomputeGlowJob } from '../src/features/glow/glow-jobs.ts';
import { importRegion } from '../src/features/streets/import-region.ts';
import { enqueueJob } from '../src/infrastructure/jobs.ts';
import { uploadTestActivity, type TestActivityOptions } from './test-activities.ts';
import type { TestServer } from './test-server.ts';
import { createTestUser, type TestUser } from './test-users.ts';

/** 3 km from west to east, so that at least the middle 1.4 km survive the trimming of both ends. */
const STREET_OFFSETS = '-1500,0 1500,0';

let locationCount = 0;

/** Returns a position far from all earlier ones, so the tests of a file can share a database. */
export function allocateLocation(): Coordinate {
  locationCount++;
  return { lat: 40.001, lon: locationCount + 0.001 };
}

export function importStreet({ database }: TestServer, center: Coordinate, name = 'Main Street') {
  const records = [createWay(center, STREET_OFFSETS, { name })];
  return importRegion(database, { regionName: `${center.lat},${center.lon}`, records });
}

/** Uploads one activity through `center` for each of `userCount` new users. Runs no jobs. */
export function uploadActivitiesThrough(
  server: TestServer,
  center: Coordinate,
  userCount: number,
  options: TestActivityOptions = {},
) {
  const route = buildOffsetLine(center, STREET_OFFSETS);
  return Array.fromAsync({ length: userCount }, async (_, index) => {
    const user = await createTestUser(server);
    return { user, route, activity: await uploadTestActivity(user, { route, seed: index + 1, ...options }) };
  });
}

export async function runNightlyRecompute(server: TestServer) {
  await enqueueJob(server.database, recomputeGlowJob, {});
  await server.runDueJobs();
}

export function listGlowAround({ api }: TestUser, center: Coordinate, type: ActivityType | '' = '') {
  const southwest = offsetCoordinate(center, -1000, -1000);
  const northeast = offsetCoordinate(center, 1000, 1000);
  const bounds = { minLon: southwest.lon, minLat: southwest.lat, maxLon: northeast.lon, maxLat: northeast.lat };
  return api.glow.list({ bbox: formatBoundingBox(bounds), type });
}

export async function findSegmentAt({ api }: TestUser, position: Coordinate) {
  const { segment } = await api.glow.findNearestSegment({ ...position, radiusMeters: 20 });
  return segment;
}
