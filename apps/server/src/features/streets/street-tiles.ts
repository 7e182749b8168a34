import type { StreetEdge } from '@streetglow/street-graph/edges/street-edges';
import {
  createSegmentGraph,
  createSegmentGraphCache,
  EMPTY_GRAPH,
  type SegmentGraph,
} from '@streetglow/street-graph/matching/segment-graph';
import type { Database } from '../../infrastructure/database.ts';

/** Keyed by a tile's random version, so an entry never becomes wrong and no import has to invalidate it. */
const graphCache = createSegmentGraphCache<string>();

/** Returns no edges where nothing is imported. */
export async function loadTileEdges(database: Database, tileId: number): Promise<StreetEdge[]> {
  const row = await database.selectFrom('streetTiles').select('edges').where('tileId', '=', tileId).executeTakeFirst();
  return row ? JSON.parse(row.edges) : [];
}

/** Returns an empty graph where nothing is imported. */
export async function loadSegmentGraph(database: Database, tileId: number): Promise<SegmentGraph> {
  const versionQuery = database.selectFrom('streetTiles').select('version').where('tileId', '=', tileId);
  const tile = await versionQuery.executeTakeFirst();
  const knownGraph = tile ? graphCache.get(tile.version) : EMPTY_GRAPH;
  if (knownGraph) return knownGraph;

  const row = await versionQuery.select('segments').executeTakeFirstOrThrow();
  const graph = createSegmentGraph(JSON.parse(row.segments));
  graphCache.set(row.version, graph);
  return graph;
}
