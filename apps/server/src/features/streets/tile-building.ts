import { buildTileEdges, type StreetEdge } from '@streetglow/street-graph/edges/street-edges';
import type { ParkRecord, WayRecord } from '@streetglow/street-graph/map-records';
import { buildSegmentTile } from '@streetglow/street-graph/segments/segment-tile';
import { listNeighborhoodTileIds } from '@streetglow/street-graph/tile-grid';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import { loadTileEdges, saveSegmentTile, saveTileEdges } from './street-tiles.ts';

export type ImportProgress =
  | { stage: 'records'; completedCount: number }
  | { stage: 'edges' | 'segments'; completedCount: number; totalCount: number };

async function rebuildEdges(transaction: Database, tileId: number): Promise<void> {
  const rows = await transaction
    .selectFrom('streetRecords')
    .select('record')
    .where('tileIds', '@>', sql.val([tileId]))
    // Where extracts overlap, the most recently imported one wins.
    .orderBy('regionId', 'desc')
    .orderBy('id')
    .execute();
  const records = rows.map((row): WayRecord | ParkRecord => JSON.parse(row.record));
  await saveTileEdges(transaction, tileId, buildTileEdges(tileId, records));
}

/**
 * Rebuilds the edges of the given tiles, then the segments of those tiles and of their neighbours, whose margins
 * changed. Returns the ids of all of them.
 */
export async function rebuildStreetTiles(
  transaction: Database,
  changedTileIds: readonly number[],
  onProgress: (progress: ImportProgress) => void,
): Promise<number[]> {
  for (const [index, tileId] of changedTileIds.entries()) {
    await rebuildEdges(transaction, tileId);
    onProgress({ stage: 'edges', completedCount: index + 1, totalCount: changedTileIds.length });
  }

  // In id order, consecutive tiles share six of their nine neighbours.
  const tileIds = [...new Set(changedTileIds.flatMap(listNeighborhoodTileIds))].sort((first, second) => first - second);
  let previousEdgesByTileId = new Map<number, StreetEdge[]>();
  for (const [index, tileId] of tileIds.entries()) {
    const edgesByTileId = new Map<number, StreetEdge[]>();
    for (const id of listNeighborhoodTileIds(tileId)) {
      edgesByTileId.set(id, previousEdgesByTileId.get(id) ?? (await loadTileEdges(transaction, id)));
    }
    previousEdgesByTileId = edgesByTileId;

    await saveSegmentTile(transaction, tileId, buildSegmentTile(tileId, edgesByTileId));
    onProgress({ stage: 'segments', completedCount: index + 1, totalCount: tileIds.length });
  }
  return tileIds;
}
