import type { ActivityType } from '@streetglow/core/activity';
import { buildRoutingTile, type RoutingTile } from '@streetglow/street-graph/loops/routing-tile';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { eventBusReconnectedTopic, type EventBus } from '../../infrastructure/event-bus.ts';
import type { TileFilter } from '../glow/glow-filter.ts';
import { loadPublishedSegments } from '../glow/published-segments.ts';
import { glowChangedTopic } from '../glow/tile-rendering.ts';
import { loadTileEdges } from '../streets/street-tiles.ts';

/** The promise is cached, so concurrent requests share one build and an invalidation also discards that. */
type RoutingTileCache = LRUCache<string, { streetVersion: string; tile: Promise<RoutingTile> }>;

/** Measured as the size of the edges' JSON, which is about three times that of a routing tile. */
const MAX_CACHED_JSON_BYTES = 384 * 1024 * 1024;

/** Each server instance has one event bus, which keeps its cache current. */
const cacheByEventBus = new WeakMap<EventBus, RoutingTileCache>();

function formatCacheKey({ tileId, filter }: TileFilter): string {
  return `${filter} ${tileId}`;
}

function createCache(eventBus: EventBus): RoutingTileCache {
  const cache: RoutingTileCache = new LRUCache({ maxSize: MAX_CACHED_JSON_BYTES });
  eventBus.subscribe(glowChangedTopic, ({ filter, streetTileIds }) => {
    for (const tileId of streetTileIds) cache.delete(formatCacheKey({ tileId, filter }));
  });
  eventBus.subscribe(eventBusReconnectedTopic, () => cache.clear());
  cacheByEventBus.set(eventBus, cache);
  return cache;
}

async function readRoutingTile(database: Database, tileId: number, type: ActivityType): Promise<RoutingTile> {
  const edges = await loadTileEdges(database, tileId);
  const publishedSegments = await loadPublishedSegments(database, { tileId, filter: type });
  return buildRoutingTile({ tileId, edges, publishedSegments }, type);
}

/** Returns the tile's streets for `type`, weighted by that type's published glow, or null where nothing is imported. */
export async function loadRoutingTile(
  { database, eventBus }: ServerContext,
  tileId: number,
  type: ActivityType,
): Promise<RoutingTile | null> {
  const streetTile = await database
    .selectFrom('streetTiles')
    .select(['version', sql<number>`octet_length(edges)`.as('jsonByteCount')])
    .where('tileId', '=', tileId)
    .executeTakeFirst();
  if (!streetTile) return null;

  const cache = cacheByEventBus.get(eventBus) ?? createCache(eventBus);
  const key = formatCacheKey({ tileId, filter: type });
  const entry = cache.get(key);
  if (entry?.streetVersion === streetTile.version) return entry.tile;

  const tile = readRoutingTile(database, tileId, type).catch((error: unknown) => {
    cache.delete(key);
    throw error;
  });
  cache.set(key, { streetVersion: streetTile.version, tile }, { size: streetTile.jsonByteCount });
  return tile;
}
