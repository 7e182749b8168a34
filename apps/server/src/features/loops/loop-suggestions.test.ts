import type { LoopRequest } from '@streetglow/api/contracts/loops';
import { offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { createRouteGenerator } from '@streetglow/dev/streets/route-generator.ts';
import { buildOffsetLine, createStreetGrid } from '@streetglow/dev/streets/street-grid.ts';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { uploadTestActivity } from '../../../test/test-activities.ts';
import {
  allocateLocation,
  importStreet,
  runNightlyRecompute,
  uploadActivitiesThrough,
} from '../../../test/test-glow.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';
import { createLogger } from '../../infrastructure/logger.ts';
import { importRegion } from '../streets/import-region.ts';
import { suggestLoops } from './loop-suggestions.ts';

const logLines: string[] = [];
const server = await startTestServer({ logger: createLogger('trace', { write: (line) => void logLines.push(line) }) });

/** Imports a 3 km street grid, whose middle street is that of `uploadActivitiesThrough`. */
async function importGrid(center = allocateLocation()) {
  const origin = offsetCoordinate(center, -1500, -1500);
  const records = createStreetGrid({ origin, columnCount: 13, rowCount: 13, spacingMeters: 250 });
  await importRegion(server.database, { regionName: `grid ${center.lon}`, records });
  return { center, records };
}

function buildRequest(start: Coordinate, overrides?: Partial<LoopRequest>): LoopRequest {
  return { start, type: 'run', distanceMeters: 3000, ...overrides };
}

async function searchLoops(start: Coordinate, overrides?: Partial<LoopRequest>) {
  const { api } = await createTestUser(server);
  return api.loops.search(buildRequest(start, overrides));
}

async function findMaxPopularShare(start: Coordinate, overrides?: Partial<LoopRequest>) {
  const { loops } = await searchLoops(start, overrides);
  return Math.max(...loops.map((loop) => loop.popularShare));
}

describe('suggestions', () => {
  it('are three loops of the distance', async () => {
    const { center } = await importGrid();
    const { loops } = await searchLoops(center);
    expect(loops.map((loop) => Math.round(loop.lengthMeters / 100))).toEqual([30, 30, 30]);
  });

  it('report missing street data', async () => {
    expect(await searchLoops(allocateLocation())).toEqual({ hasStreetData: false, loops: [] });
  });

  it('use streets imported after an earlier search', async () => {
    const center = allocateLocation();
    await importStreet(server, center);
    await searchLoops(center);
    await importGrid(center);
    expect((await searchLoops(center)).loops).toHaveLength(3);
  });

  it('use glow published after an earlier search', async () => {
    const { center } = await importGrid();
    await searchLoops(center);
    await uploadActivitiesThrough(server, center, 3);
    await server.runDueJobs();
    await expect.poll(() => findMaxPopularShare(center), { timeout: 10_000 }).toBeGreaterThan(0.2);
  });

  it('ignore the glow of another type', async () => {
    const { center } = await importGrid();
    await uploadActivitiesThrough(server, center, 3);
    await server.runDueJobs();
    expect(await findMaxPopularShare(center, { type: 'ride' })).toBe(0);
  });
});

describe('privacy', () => {
  it('keeps the start out of the log', async () => {
    await searchLoops({ lat: 12.34567, lon: 76.54321 });
    await expect.poll(() => logLines.at(-1)).toContain('/loops/search');
    expect(logLines.join('')).not.toMatch(/12\.345|76\.543/);
  });

  it('unpublished paths never affect a suggestion', { timeout: 120_000 }, async () => {
    const { center, records } = await importGrid();
    const twoUsers = (await uploadActivitiesThrough(server, center, 2)).map(({ user }) => user);
    // Only this third user's part of the street is published, whatever else the first two upload.
    const thirdUser = await createTestUser(server);
    await thirdUser.api.account.updateSettings({ settings: { hideEnds: false }, editedAt: server.clock.getTimeMs() });
    await uploadTestActivity(thirdUser, { route: buildOffsetLine(center, '-600,0 600,0') });
    await runNightlyRecompute(server);
    const expectedSuggestions = await searchLoops(center);
    expect(expectedSuggestions.loops[0]!.popularShare).toBeGreaterThan(0);

    const offsetArbitrary = fc.integer({ min: -1000, max: 1000 });
    const uploadArbitrary = fc.record({
      eastMeters: offsetArbitrary,
      northMeters: offsetArbitrary,
      isPrivate: fc.boolean(),
    });
    const [firstCorner, lastCorner] = buildOffsetLine(center, '-1500,-1500 1500,1500');
    const property = fc.asyncProperty(uploadArbitrary, async ({ eastMeters, northMeters, isPrivate }) => {
      const route = createRouteGenerator(records).findRoute([
        firstCorner!,
        offsetCoordinate(center, eastMeters, northMeters),
        lastCorner!,
      ]);
      for (const user of isPrivate ? [...twoUsers, thirdUser] : twoUsers) {
        await uploadTestActivity(user, { route, traceVisibility: isPrivate ? 'only_me' : 'everyone' });
      }
      await runNightlyRecompute(server);
      // A new version makes the search read every tile from the database again.
      await sql`update street_tiles set version = gen_random_uuid()`.execute(server.database);

      expect(await searchLoops(center)).toEqual(expectedSuggestions);
    });
    await fc.assert(property, { seed: 1, numRuns: 8, endOnFailure: true });
  });
});

describe('limits', () => {
  it.each<[Partial<LoopRequest>, string]>([
    [{ distanceMeters: 999 }, 'at least 1000'],
    [{ distanceMeters: 42_001 }, 'at most 42000 for a run'],
    [{ distanceMeters: 100_001, type: 'ride' }, 'at most 100000 for a ride'],
  ])('refuse %o', async (overrides, expectedText) => {
    await expect(searchLoops(allocateLocation(), overrides)).rejects.toThrow(expectedText);
  });

  it('refuse a signed-out request', async () => {
    await expect(server.signedOutApi.loops.search(buildRequest(allocateLocation()))).rejects.toMatchObject({
      code: 'UNAUTHORIZED',
    });
  });

  it('refuse the 21st search in a minute', async () => {
    const { api } = await createTestUser(server);
    const request = buildRequest(allocateLocation());
    await Array.fromAsync({ length: 20 }, () => api.loops.search(request));
    await expect(api.loops.search(request)).rejects.toMatchObject({ code: 'TOO_MANY_REQUESTS' });
  });

  it('stop the search of a client that has disconnected', async () => {
    const { center } = await importGrid();
    const search = suggestLoops(server.context, 'user-id', buildRequest(center), AbortSignal.abort());
    await expect(search).rejects.toMatchObject({ code: 'CLIENT_CLOSED_REQUEST' });
  });
});
