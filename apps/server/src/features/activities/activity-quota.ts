import { ORPCError } from '@orpc/server';
import type { Database } from '../../infrastructure/database.ts';

const MAX_ACTIVITY_COUNT = 50_000;
/** Over 27,000 hours at one point a second. */
const MAX_TOTAL_POINT_COUNT = 100_000_000;

/** Incomplete uploads count with their declared size. The caller holds the user's lock. */
export async function canStoreActivity(transaction: Database, userId: string, pointCount: number): Promise<boolean> {
  const totals = await transaction
    .selectFrom('activities')
    .select(({ fn }) => [fn.countAll().as('activityCount'), fn.sum('pointCount').as('pointCount')])
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  const totalPointCount = Number(totals.pointCount) + pointCount;
  return Number(totals.activityCount) < MAX_ACTIVITY_COUNT && totalPointCount <= MAX_TOTAL_POINT_COUNT;
}

export async function assertActivityQuota(transaction: Database, userId: string, pointCount: number): Promise<void> {
  if (await canStoreActivity(transaction, userId, pointCount)) return;
  throw new ORPCError('PAYLOAD_TOO_LARGE', {
    message: `a user has at most ${MAX_ACTIVITY_COUNT} activities and ${MAX_TOTAL_POINT_COUNT} track points`,
  });
}
