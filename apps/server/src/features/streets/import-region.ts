import { listRecordTileIds } from '@streetglow/street-graph/edges/record-tiles';
import type { MapRecord } from '@streetglow/street-graph/map-records';
import { sql } from 'kysely';
import { acquireLock } from '../../infrastructure/advisory-locks.ts';
import { ConfigurationError } from '../../infrastructure/command.ts';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { rematchGlowTilesJob } from '../glow/glow-jobs.ts';
import { insertRegionPlaces } from '../places/region-places.ts';
import { STREET_TILES_LOCK } from './street-tiles.ts';
import { rebuildStreetTiles, type ImportProgress } from './tile-building.ts';

type MapRecords = Iterable<MapRecord> | AsyncIterable<MapRecord>;

type ImportOptions = { regionName: string; records: MapRecords; onProgress?: (progress: ImportProgress) => void };

type ImportSummary = { wayCount: number; placeCount: number };

const RECORD_BATCH_SIZE = 2000;

async function* generateBatches(records: MapRecords): AsyncGenerator<MapRecord[]> {
  let batch: MapRecord[] = [];
  for await (const record of records) {
    batch.push(record);
    if (batch.length < RECORD_BATCH_SIZE) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}

async function insertBatch(transaction: Database, regionId: number, batch: MapRecord[]): Promise<ImportSummary> {
  const places = batch.filter((record) => record.recordType === 'place');
  await insertRegionPlaces(transaction, regionId, places);

  const tiledRecords = batch
    .filter((record) => record.recordType !== 'place')
    .map((record) => ({ record, tileIds: listRecordTileIds(record) }))
    .filter(({ tileIds }) => tileIds.length > 0);
  const rows = tiledRecords.map(({ record, tileIds }) => ({ regionId, tileIds, record: JSON.stringify(record) }));
  if (rows.length > 0) await transaction.insertInto('streetRecords').values(rows).execute();

  const ways = tiledRecords.filter(({ record }) => record.recordType === 'way');
  return { wayCount: ways.length, placeCount: places.length };
}

async function listRegionTileIds(transaction: Database, regionName: string): Promise<number[]> {
  const rows = await transaction
    .selectFrom('streetRecords')
    .innerJoin('regions', 'regions.id', 'streetRecords.regionId')
    .select(sql<number>`unnest(tile_ids)`.as('tileId'))
    .distinct()
    .where('regions.name', '=', regionName)
    .execute();
  return rows.map((row) => row.tileId);
}

/**
 * Replaces the region of that name in one transaction, so a failed import changes nothing, and schedules the rematch
 * of the activities in it.
 */
export function importRegion(database: Database, options: ImportOptions): Promise<ImportSummary> {
  const { regionName, records, onProgress = () => {} } = options;
  return database.transaction().execute(async (transaction) => {
    // Two concurrent imports would each build a shared tile without the other's ways.
    await acquireLock(transaction, 'region-import');
    const previousTileIds = await listRegionTileIds(transaction, regionName);
    await transaction.deleteFrom('regions').where('name', '=', regionName).execute();
    const region = await transaction
      .insertInto('regions')
      .values({ name: regionName })
      .returning('id')
      .executeTakeFirstOrThrow();

    const summary = { wayCount: 0, placeCount: 0 };
    for await (const batch of generateBatches(records)) {
      const { wayCount, placeCount } = await insertBatch(transaction, region.id, batch);
      summary.wayCount += wayCount;
      summary.placeCount += placeCount;
      onProgress({ stage: 'records', completedCount: summary.wayCount + summary.placeCount });
    }
    if (summary.wayCount + summary.placeCount === 0) {
      throw new ConfigurationError(`Region "${regionName}" has no streets or places: pass an unfiltered extract.`);
    }

    // Without statistics for the new rows, tile building and place search would scan whole tables.
    await sql`analyze street_records, places, place_words, place_vocabulary`.execute(transaction);
    const changedTileIds = new Set([...previousTileIds, ...(await listRegionTileIds(transaction, regionName))]);
    const tileIds = await rebuildStreetTiles(transaction, [...changedTileIds], onProgress);
    await acquireLock(transaction, STREET_TILES_LOCK);
    await enqueueJob(transaction, rematchGlowTilesJob, { tileIds });
    return summary;
  });
}
