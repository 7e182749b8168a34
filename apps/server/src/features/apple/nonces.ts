import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@streetglow/core/clock';
import { getCurrentDate, type ServerContext } from '../../infrastructure/context.ts';
import type { Job } from '../../infrastructure/jobs.ts';
import { consumeRateLimit, type RateLimit } from '../../infrastructure/rate-limit.ts';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;
const NONCE_RATE_LIMIT: RateLimit = { name: 'Apple nonces per IP address', maxCount: 500, windowSeconds: 3600 };

export async function createNonce(context: ServerContext, ipAddress: string): Promise<string> {
  await consumeRateLimit(context, NONCE_RATE_LIMIT, ipAddress);
  const nonce = randomBytes(32).toString('hex');
  const expiresAt = new Date(context.clock.getTimeMs() + NONCE_LIFETIME_MS);
  await context.database.insertInto('appleNonces').values({ nonce, expiresAt }).execute();
  return nonce;
}

/** Returns whether `nonce` was valid. A valid nonce is deleted. */
export async function consumeNonce(context: ServerContext, nonce: string): Promise<boolean> {
  const { numDeletedRows } = await context.database
    .deleteFrom('appleNonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', getCurrentDate(context))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}

export const deleteExpiredNoncesJob: Job = {
  name: 'deleteExpiredAppleNonces',
  cronSchedule: '11 * * * *',
  async run(context) {
    await context.database.deleteFrom('appleNonces').where('expiresAt', '<=', getCurrentDate(context)).execute();
  },
};
