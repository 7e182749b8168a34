import type { Coordinate } from '@streetglow/core/geometry';
import { createWay } from '@streetglow/dev/streets/street-grid.ts';
import { getTileCenter, getTileId } from '@streetglow/street-graph/tile-grid';
import { expect, it } from 'vitest';
import {
  allocateLocation,
  findSegmentAt,
  importStreet,
  listGlowAround,
  uploadActivitiesThrough,
} from '../../../test/test-glow.ts';
import { startTestServer } from '../../../test/test-server.ts';
import { createTestUser } from '../../../test/test-users.ts';
import { importRegion } from './import-region.ts';
import { loadTileEdges } from './street-tiles.ts';

const server = await startTestServer();
const { database } = server;
const viewer = await createTestUser(server);

/** Creates a short street near the centre of the tile that contains `location`. */
function createNamedWay(location: Coordinate, name: string, northMeters = 0) {
  return createWay(getTileCenter(getTileId(location)), `0,${northMeters} 100,${northMeters}`, { name });
}

async function listEdgeNames(location: Coordinate) {
  return (await loadTileEdges(database, getTileId(location))).map((edge) => edge.name);
}

it('removes the streets that a re-import no longer has', async () => {
  const location = allocateLocation();
  await importRegion(database, { regionName: 'moved', records: [createNamedWay(location, 'Old Street')] });

  await importRegion(database, { regionName: 'moved', records: [createNamedWay(allocateLocation(), 'New Street')] });

  expect(await listEdgeNames(location)).toEqual([]);
});

it("keeps a neighbouring region's streets in a shared tile", async () => {
  const location = allocateLocation();
  await importRegion(database, { regionName: 'south', records: [createNamedWay(location, 'Old Street')] });
  await importRegion(database, { regionName: 'north', records: [createNamedWay(location, 'North Street', 200)] });

  await importRegion(database, { regionName: 'south', records: [createNamedWay(location, 'New Street')] });

  expect(await listEdgeNames(location)).toEqual(['New Street', 'North Street']);
});

it('refuses an empty import and keeps the region', async () => {
  const location = allocateLocation();
  await importRegion(database, { regionName: 'kept', records: [createNamedWay(location, 'Old Street')] });

  await expect(importRegion(database, { regionName: 'kept', records: [] })).rejects.toThrow('no streets or places');

  expect(await listEdgeNames(location)).toEqual(['Old Street']);
});

it('moves existing glow onto newly imported streets', async () => {
  const center = allocateLocation();
  await uploadActivitiesThrough(server, center, 3);
  await server.runDueJobs();

  await importStreet(server, center);
  await server.runDueJobs();

  expect(await findSegmentAt(viewer, center)).toMatchObject({ name: 'Main Street' });
  expect(await listGlowAround(viewer, center)).toHaveLength(1);
});

it('rematches against the re-imported streets, not the cached ones', async () => {
  const center = allocateLocation();
  await importStreet(server, center, 'Old Street');
  await uploadActivitiesThrough(server, center, 3);
  await server.runDueJobs();

  await importStreet(server, center, 'New Street');
  await server.runDueJobs();

  expect(await findSegmentAt(viewer, center)).toMatchObject({ name: 'New Street' });
});
