import type { SharedTrace } from '@streetglow/api/contracts/profiles';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import { canSeeTrace } from '../access/access-rules.ts';

const PAGE_SIZE = 20;

/** The cursor is an activity id, because a start time is for the owner only. */
export async function listSharedTraces(
  database: Database,
  viewerId: string,
  { userId, cursor }: { userId: string; cursor?: string },
): Promise<{ traces: SharedTrace[]; nextCursor: string | null }> {
  let query = database
    .selectFrom('activities')
    .innerJoin('users', 'users.id', 'activities.userId')
    .innerJoin('publicTraces', 'publicTraces.activityId', 'activities.id')
    .select(['activityId', 'type', 'title', 'startedAt', 'timeZone', 'encodedLines', 'visibleMeters'])
    .where('activities.userId', '=', userId)
    .where('visibleMeters', '>', 0)
    .where(canSeeTrace(viewerId))
    .orderBy('startedAt', 'desc')
    .orderBy('activities.id', 'desc')
    .limit(PAGE_SIZE);
  if (cursor) {
    // The cursor must be this user's activity, or a viewer could compare start times with activities of their own.
    query = query.where(
      sql<boolean>`(started_at, activities.id) < (select started_at, id from activities where id = ${cursor} and user_id = ${userId})`,
    );
  }

  const rows = await query.execute();
  return {
    traces: rows.map(({ startedAt, timeZone, ...trace }) => ({ ...trace, day: formatIsoDay(startedAt, timeZone) })),
    nextCursor: rows[PAGE_SIZE - 1]?.activityId ?? null,
  };
}

/** Swedish dates are in ISO 8601 format. */
function formatIsoDay(date: Date, timeZone: string): string {
  return date.toLocaleDateString('sv-SE', { timeZone });
}
