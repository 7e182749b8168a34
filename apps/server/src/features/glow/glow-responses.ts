import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { formatBoundingBox, getGlowLevel, type GlowArea, type GlowPolyline } from '@streetglow/api/contracts/glow';
import { renderArea } from '@streetglow/street-graph/rendering/glow-tiles';
import { listTileIds } from '@streetglow/street-graph/tile-grid';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { eventBusReconnectedTopic } from '../../infrastructure/event-bus.ts';
import type { GlowFilter } from './glow-filter.ts';
import { loadGlowTiles } from './glow-tiles.ts';
import { glowChangedTopic, listOverlappingTileIds, type GlowChange } from './tile-rendering.ts';

/** The promise is cached, so concurrent requests share one rendering and an invalidation also discards that. */
type CachedResponse = { filter: GlowFilter; zoom: number; tileIds: number[]; gzippedBody: Promise<Buffer> };

type GlowResponseCache = { getGzippedBody(filter: GlowFilter, area: GlowArea): Promise<Buffer> };

/** About 50 MB if every response is as large as a dense city's. */
const MAX_CACHED_RESPONSE_COUNT = 5000;

const compress = promisify(gzip);

export async function loadGlowArea(database: Database, filter: GlowFilter, area: GlowArea): Promise<GlowPolyline[]> {
  const { zoom, bounds } = area;
  return renderArea(zoom, await loadGlowTiles(database, { filter, zoom }, listTileIds(bounds, zoom)), getGlowLevel);
}

export function createGlowResponseCache({ database, eventBus }: ServerContext): GlowResponseCache {
  const cache = new LRUCache<string, CachedResponse>({ max: MAX_CACHED_RESPONSE_COUNT });

  function invalidateResponses({ filter, streetTileIds }: GlowChange): void {
    const entries = [...cache.entries()].filter(([, response]) => response.filter === filter);
    for (const [zoom, zoomEntries] of Map.groupBy(entries, ([, response]) => response.zoom)) {
      const changedTileIds = listOverlappingTileIds(streetTileIds, zoom);
      for (const [key, { tileIds }] of zoomEntries) {
        if (tileIds.some((tileId) => changedTileIds.has(tileId))) cache.delete(key);
      }
    }
  }

  eventBus.subscribe(glowChangedTopic, invalidateResponses);
  eventBus.subscribe(eventBusReconnectedTopic, () => cache.clear());

  return {
    getGzippedBody(filter, area) {
      const key = `${filter} ${formatBoundingBox(area.bounds)}`;
      const cachedResponse = cache.get(key);
      if (cachedResponse) return cachedResponse.gzippedBody;

      const gzippedBody = loadGlowArea(database, filter, area)
        .then((polylines) => compress(JSON.stringify(polylines)))
        .catch((error: unknown) => {
          cache.delete(key);
          throw error;
        });
      cache.set(key, { filter, zoom: area.zoom, tileIds: listTileIds(area.bounds, area.zoom), gzippedBody });
      return gzippedBody;
    },
  };
}
