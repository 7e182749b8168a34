import { randomUUID } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';
import type { StreetEdge } from '@streetglow/street-graph/edges/street-edges';
import { EMPTY_GRAPH, type SegmentGraph } from '@streetglow/street-graph/segments/segment-graph';
import type { SegmentShape, SegmentTile } from '@streetglow/street-graph/segments/segment-tile';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../infrastructure/database.ts';

/** Matching holds this lock shared. An import takes it before committing, so no match spans the change of streets. */
export const STREET_TILES_LOCK = 'street-tiles';

/** Holds a few large cities. */
const MAX_GRAPH_CACHE_BYTES = 128 * 1024 * 1024;

/** Keyed by a tile's random version, so an entry never becomes wrong and no import has to invalidate it. */
const graphCache = new LRUCache<string, SegmentGraph>({ maxSize: MAX_GRAPH_CACHE_BYTES });

/** Returns no edges where nothing is imported. */
export async function loadTileEdges(database: Database, tileId: number): Promise<StreetEdge[]> {
  const row = await database.selectFrom('streetTiles').select('edges').where('tileId', '=', tileId).executeTakeFirst();
  return row ? JSON.parse(row.edges) : [];
}

export async function loadSegmentShapes(database: Database, tileId: number): Promise<SegmentShape[]> {
  const row = await database.selectFrom('streetTiles').select('shapes').where('tileId', '=', tileId).executeTakeFirst();
  return row?.shapes ? JSON.parse(row.shapes) : [];
}

/** Returns an empty graph where nothing is imported. */
export async function loadSegmentGraph(database: Database, tileId: number): Promise<SegmentGraph> {
  const versionQuery = database.selectFrom('streetTiles').select('version').where('tileId', '=', tileId);
  const tile = await versionQuery.executeTakeFirst();
  const knownGraph = tile ? graphCache.get(tile.version) : EMPTY_GRAPH;
  if (knownGraph) return knownGraph;

  const row = await versionQuery.select('graph').executeTakeFirst();
  if (!row?.graph) return EMPTY_GRAPH;
  const graph: SegmentGraph = deserialize(row.graph);
  graphCache.set(row.version, graph, { size: row.graph.byteLength });
  return graph;
}

/** Deletes the tile if `edges` is empty. */
export async function saveTileEdges(transaction: Database, tileId: number, edges: StreetEdge[]): Promise<void> {
  await transaction.deleteFrom('streetTiles').where('tileId', '=', tileId).execute();
  if (edges.length === 0) return;
  await transaction
    .insertInto('streetTiles')
    .values({ tileId, edges: JSON.stringify(edges) })
    .execute();
}

export async function saveSegmentTile(transaction: Database, tileId: number, tile: SegmentTile): Promise<void> {
  await transaction
    .updateTable('streetTiles')
    .set({ graph: serialize(tile.graph), shapes: JSON.stringify(tile.shapes), version: randomUUID() })
    .where('tileId', '=', tileId)
    .execute();
}
