import { LRUCache } from 'lru-cache';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { ServerContext, ServerDependencies } from './context.ts';
import { createDatabase, createPool } from './database.ts';
import { connectEventBus } from './event-bus.ts';
import { createSessionLoader } from './session-lookup.ts';
import { importTokenKey } from './tokens.ts';

const MAX_VERIFIED_TOKEN_COUNT = 10_000;

/** Connects to a migrated database. */
export async function openContext(dependencies: ServerDependencies): Promise<ServerContext> {
  const { databaseUrl, logger, settings } = dependencies;
  const pool = createPool(databaseUrl, logger);
  const database = createDatabase(pool);
  return {
    ...dependencies,
    pool,
    database,
    eventBus: await connectEventBus(databaseUrl, logger),
    tokenKey: await importTokenKey(settings),
    verifiedSessionTokens: new LRUCache({ max: MAX_VERIFIED_TOKEN_COUNT }),
    sessionLoader: createSessionLoader(database),
    requestLimiter: new RateLimiterMemory({
      keyPrefix: 'requests',
      points: settings.maxRequestsPerMinute,
      duration: 60,
    }),
  };
}

export async function closeContext({ eventBus, pushSender, pool }: ServerContext): Promise<void> {
  await eventBus.close();
  await pushSender.close();
  await pool.end();
}
