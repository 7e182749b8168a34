import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { ServerContext, ServerDependencies } from './context.ts';
import { createDatabase, createPool } from './database.ts';
import { connectEventBus } from './event-bus.ts';
import { importTokenKey } from './tokens.ts';

/** Connects to a migrated database. */
export async function openContext(dependencies: ServerDependencies): Promise<ServerContext> {
  const { databaseUrl, logger, settings } = dependencies;
  const pool = createPool(databaseUrl, logger);
  return {
    ...dependencies,
    pool,
    database: createDatabase(pool),
    eventBus: await connectEventBus(databaseUrl, logger),
    tokenKey: await importTokenKey(settings),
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
