import { formatSegmentId } from '@streetglow/street-graph/publication/published-segment';
import {
  MAX_GLOW_TILE_ZOOM,
  MIN_GLOW_TILE_ZOOM,
  renderDetailTiles,
  renderParentTile,
  type GlowTile,
} from '@streetglow/street-graph/rendering/glow-tiles';
import { getTileBounds, listTileIds } from '@streetglow/street-graph/tile-grid';
import { acquireLock } from '../../infrastructure/advisory-locks.ts';
import type { Database } from '../../infrastructure/database.ts';
import { publishEvent, type EventTopic } from '../../infrastructure/event-bus.ts';
import type { GlowFilter } from './glow-filter.ts';
import { loadGlowTiles, saveGlowTiles } from './glow-tiles.ts';
import { loadSurroundingSegments } from './published-segments.ts';

export type GlowChange = { filter: GlowFilter; streetTileIds: number[] };

export const glowChangedTopic: EventTopic<GlowChange> = { name: 'glowChanged' };

/** Keeps transactions short and the event within the size limit of a notification. */
const STREET_TILES_PER_BATCH = 32;

export function listOverlappingTileIds(streetTileIds: readonly number[], zoom: number): Set<number> {
  return new Set(streetTileIds.flatMap((tileId) => listTileIds(getTileBounds(tileId), zoom)));
}

/** Removes the next batch of stale tiles from the queue and returns it, or null if the queue is empty. */
async function dequeueStaleTiles(transaction: Database): Promise<GlowChange | null> {
  const rows = await transaction
    .selectFrom('staleGlowTiles')
    .select(['filter', 'tileId'])
    .distinct()
    .orderBy('filter')
    .orderBy('tileId')
    .limit(STREET_TILES_PER_BATCH)
    .execute();
  const filter = rows[0]?.filter;
  if (!filter) return null;

  const streetTileIds = rows.filter((row) => row.filter === filter).map((row) => row.tileId);
  await transaction
    .deleteFrom('staleGlowTiles')
    .where('filter', '=', filter)
    .where('tileId', 'in', streetTileIds)
    .execute();
  return { filter, streetTileIds };
}

async function renderPyramid(transaction: Database, { filter, streetTileIds }: GlowChange): Promise<void> {
  for (const streetTileId of streetTileIds) {
    const segments = await loadSurroundingSegments(transaction, { tileId: streetTileId, filter });
    const lines = segments.map(({ tileId, key, userCount, geometry }) => ({
      segmentId: formatSegmentId(tileId, key),
      userCount,
      geometry,
    }));
    await saveGlowTiles(transaction, { filter, zoom: MAX_GLOW_TILE_ZOOM }, renderDetailTiles(streetTileId, lines));
  }

  for (let zoom = MAX_GLOW_TILE_ZOOM - 1; zoom >= MIN_GLOW_TILE_ZOOM; zoom--) {
    const tileById = new Map<number, GlowTile>();
    for (const tileId of listOverlappingTileIds(streetTileIds, zoom)) {
      const childTileIds = listTileIds(getTileBounds(tileId, zoom), zoom + 1);
      const childTiles = await loadGlowTiles(transaction, { filter, zoom: zoom + 1 }, childTileIds);
      tileById.set(tileId, renderParentTile(tileId, zoom, childTiles));
    }
    await saveGlowTiles(transaction, { filter, zoom }, tileById);
  }
}

/** Renders every zoom above the street tiles whose published segments changed, and tells all instances. */
export async function renderStaleTiles(database: Database): Promise<void> {
  while (await database.selectFrom('staleGlowTiles').select('tileId').limit(1).executeTakeFirst()) {
    await database.transaction().execute(async (transaction) => {
      // Neighbouring tiles share their ancestors, so one worker renders at a time.
      await acquireLock(transaction, 'glow-rendering');
      const change = await dequeueStaleTiles(transaction);
      if (!change) return;
      await renderPyramid(transaction, change);
      await publishEvent(transaction, glowChangedTopic, change);
    });
  }
}
