import { setImmediate } from 'node:timers/promises';
import { ORPCError } from '@orpc/server';
import type { LoopRequest, LoopSuggestions } from '@streetglow/api/contracts/loops';
import { encodePolyline } from '@streetglow/core/polyline';
import { findLoops } from '@streetglow/street-graph/loops/find-loops';
import type { ServerContext } from '../../infrastructure/context.ts';
import { createKeyedQueue } from '../../infrastructure/keyed-queue.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';
import { loadRoutingTile } from './routing-tiles.ts';

const SEARCH_RATE_LIMIT: RateLimit = { name: 'loop searches', maxCount: 20, windowSeconds: 60 };
/** Longer searches have a queue of their own, so they never delay a short one. */
const MAX_SHORT_SEARCH_METERS = 15_000;

const runInQueue = createKeyedQueue();

async function searchLoops(
  context: ServerContext,
  { start, type, distanceMeters }: LoopRequest,
  signal?: AbortSignal,
): Promise<LoopSuggestions> {
  const { hasStreetData, loops } = await findLoops({
    start,
    distanceMeters,
    loadTile: (tileId) => loadRoutingTile(context, tileId, type),
    async yieldToEventLoop() {
      await setImmediate();
      if (signal?.aborted) throw new ORPCError('CLIENT_CLOSED_REQUEST');
    },
  });
  return {
    hasStreetData,
    loops: loops.map(({ line, lengthMeters, popularShare }) => ({
      geometry: encodePolyline(line),
      lengthMeters: Math.round(lengthMeters),
      popularShare,
    })),
  };
}

/**
 * The start is often a home, so nothing derived from it is stored or logged. A process runs one short and one long
 * search at a time, which bounds their memory, and each user has at most one search waiting in those queues.
 */
export async function suggestLoops(
  context: ServerContext,
  userId: string,
  request: LoopRequest,
  signal?: AbortSignal,
): Promise<LoopSuggestions> {
  await consumeRateLimit(context, SEARCH_RATE_LIMIT, userId);
  const queueName = request.distanceMeters > MAX_SHORT_SEARCH_METERS ? 'long' : 'short';
  return runInQueue(userId, () => runInQueue(queueName, () => searchLoops(context, request, signal)));
}
