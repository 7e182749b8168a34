import { ORPCError } from '@orpc/server';
import { RateLimiterPostgres, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import type { ServerContext } from './context.ts';
import type { Job } from './jobs.ts';
import { computeKeyedHash } from './keyed-hash.ts';

export type RateLimit = { name: string; maxCount: number; windowSeconds: number };

/** Counts one use by `subject` across all instances, and throws TOO_MANY_REQUESTS beyond the limit. Not for use inside a transaction. */
export async function consumeRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  await consumePoint(createSharedLimiter(context, limit), computeKeyedHash(context.settings, subject));
}

/** Undoes one `consumeRateLimit`, for limits that count failures only. */
export async function releaseRateLimit(context: ServerContext, limit: RateLimit, subject: string): Promise<void> {
  await createSharedLimiter(context, limit).reward(computeKeyedHash(context.settings, subject));
}

export async function consumePoint(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ORPCError('TOO_MANY_REQUESTS', {
      message: `${limiter.keyPrefix} exceeded ${limiter.points} per ${limiter.duration} s; retry after ${retryAfterSeconds} s`,
      data: { retryAfterSeconds },
    });
  }
}

function createSharedLimiter(context: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

export const deleteExpiredRateLimitsJob: Job = {
  name: 'deleteExpiredRateLimits',
  cronSchedule: '17 * * * *',
  async run({ database, clock }) {
    await database.deleteFrom('rateLimits').where('expire', '<', String(clock.getTimeMs())).execute();
  },
};
