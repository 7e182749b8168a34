import type { ActivityType } from '@streetglow/core/activity';
import type { StreetEdge } from '@streetglow/street-graph/edges/street-edges';
import type { RoutingTileLoader } from '@streetglow/street-graph/loops/routing-graph';
import { buildRoutingTile, type RoutingTile } from '@streetglow/street-graph/loops/routing-tile';
import type { PublishedSegment } from '@streetglow/street-graph/publication/published-segment';

/** Builds every routing tile in memory, in place of the server's tables and cache. */
export function createFakeRoutingTileLoader(
  edgesByTileId: ReadonlyMap<number, readonly StreetEdge[]>,
  glow: readonly (PublishedSegment & { tileId: number })[],
  type: ActivityType,
): RoutingTileLoader {
  const tileById = new Map<number, RoutingTile>();
  for (const [tileId, edges] of edgesByTileId) {
    const publishedSegments = glow.filter((segment) => segment.tileId === tileId);
    tileById.set(tileId, buildRoutingTile({ tileId, edges, publishedSegments }, type));
  }
  return async (tileId) => tileById.get(tileId) ?? null;
}
