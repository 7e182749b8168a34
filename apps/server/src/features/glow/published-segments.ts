import type { PublishedSegment } from '@streetglow/street-graph/publication/published-segment';
import { getTileBounds, getTileDegrees, listNeighborhoodTileIds } from '@streetglow/street-graph/tile-grid';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import type { TileFilter } from './glow-filter.ts';

export const SEGMENT_COLUMNS = ['key', 'name', 'userCount', 'encodedLine as geometry'] as const;

/** An eighth of a tile: 300 m from north to south, and still 100 m from east to west at 70° latitude. */
const SURROUNDING_DEGREES = getTileDegrees() / 8;

export function loadPublishedSegments(database: Database, { tileId, filter }: TileFilter): Promise<PublishedSegment[]> {
  return database
    .selectFrom('glowSegments')
    .select(SEGMENT_COLUMNS)
    .where('tileId', '=', tileId)
    .where('filter', '=', filter)
    .execute();
}

/** Loads the published segments in a street tile and around it, on its side of the antimeridian. */
export function loadSurroundingSegments(
  database: Database,
  { tileId, filter }: TileFilter,
): Promise<(PublishedSegment & { tileId: number })[]> {
  const { minLon, minLat, maxLon, maxLat } = getTileBounds(tileId);
  const envelope = sql`ST_MakeEnvelope(${minLon}, ${minLat}, ${maxLon}, ${maxLat}, 4326)`;
  return database
    .selectFrom('glowSegments')
    .select(['tileId', ...SEGMENT_COLUMNS])
    .where('tileId', 'in', listNeighborhoodTileIds(tileId))
    .where('filter', '=', filter)
    .where(sql<boolean>`line && ST_Expand(${envelope}, ${SURROUNDING_DEGREES})`)
    .orderBy('tileId')
    .orderBy('key')
    .execute();
}

export async function insertPublishedSegments(
  transaction: Database,
  { tileId, filter }: TileFilter,
  segments: readonly PublishedSegment[],
): Promise<void> {
  if (segments.length === 0) return;
  // One JSON parameter, because a dense tile would exceed the limit on the parameters of a statement.
  await sql`
    insert into glow_segments (tile_id, filter, key, name, user_count, encoded_line)
    select ${tileId}, ${filter}, key, name, "userCount", geometry
    from json_to_recordset(${JSON.stringify(segments)}) as (key integer, name text, "userCount" integer, geometry text)
  `.execute(transaction);
  await transaction.insertInto('staleGlowTiles').values({ tileId, filter }).execute();
}

export async function deletePublishedSegments(transaction: Database, { tileId, filter }: TileFilter): Promise<void> {
  const { numDeletedRows } = await transaction
    .deleteFrom('glowSegments')
    .where('tileId', '=', tileId)
    .where('filter', '=', filter)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0) await transaction.insertInto('staleGlowTiles').values({ tileId, filter }).execute();
}
