import { ORPCError } from '@orpc/server';
import type { Activity, ActivityChanges } from '@streetglow/api/contracts/activities';
import type { Selectable } from 'kysely';
import type { Tables } from '../../infrastructure/database-schema.ts';
import type { Database } from '../../infrastructure/database.ts';

export type ActivityRow = Selectable<Tables['activities']>;

export function findActivity(database: Database, activityId: string): Promise<ActivityRow | undefined> {
  return database.selectFrom('activities').selectAll().where('id', '=', activityId).executeTakeFirst();
}

/** Throws NOT_FOUND for a missing activity and for another user's alike. */
export async function getOwnActivity(database: Database, userId: string, activityId: string): Promise<ActivityRow> {
  const activity = await findActivity(database, activityId);
  if (activity?.userId !== userId) throw new ORPCError('NOT_FOUND', { message: `activity ${activityId} not found` });
  return activity;
}

export function getPublicTrace(
  database: Database,
  activityId: string,
): Promise<{ encodedLines: string[]; visibleMeters: number }> {
  return database
    .selectFrom('publicTraces')
    .select(['encodedLines', 'visibleMeters'])
    .where('activityId', '=', activityId)
    .executeTakeFirstOrThrow(() => new ORPCError('NOT_FOUND', { message: `upload of ${activityId} is incomplete` }));
}

export async function listActivityChanges(
  database: Database,
  userId: string,
  { afterChangeNumber, limit }: { afterChangeNumber: number; limit: number },
): Promise<ActivityChanges> {
  // Both queries stop at this number, so a change that commits between them is left for the next call.
  const { lastActivityChangeNumber } = await database
    .selectFrom('users')
    .select('lastActivityChangeNumber')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

  const rows = await database
    .selectFrom('activities')
    .selectAll()
    .where('userId', '=', userId)
    .where('changeNumber', '>', afterChangeNumber)
    .where('changeNumber', '<=', lastActivityChangeNumber)
    .orderBy('changeNumber')
    .limit(limit)
    .execute();
  const lastChangeNumber = rows[limit - 1]?.changeNumber ?? lastActivityChangeNumber;

  const deletions = await database
    .selectFrom('deletedActivities')
    .select('id')
    .where('userId', '=', userId)
    .where('changeNumber', '>', afterChangeNumber)
    .where('changeNumber', '<=', lastChangeNumber)
    .execute();

  return {
    activities: rows.map(toActivity),
    deletedActivityIds: deletions.map(({ id }) => id),
    lastChangeNumber,
    hasMore: lastChangeNumber < lastActivityChangeNumber,
  };
}

/** The row lock that this takes makes one user's change numbers commit in order. */
export async function incrementChangeNumber(transaction: Database, userId: string): Promise<number> {
  const user = await transaction
    .updateTable('users')
    .set((expression) => ({ lastActivityChangeNumber: expression('lastActivityChangeNumber', '+', 1) }))
    .where('id', '=', userId)
    .returning('lastActivityChangeNumber')
    .executeTakeFirstOrThrow();
  return user.lastActivityChangeNumber;
}

export function toActivity(row: ActivityRow): Activity {
  if (!row.statistics) throw new Error(`activity ${row.id} has no statistics because its upload is incomplete`);
  return {
    id: row.id,
    type: row.type,
    source: row.source,
    startedAt: row.startedAt.getTime(),
    endedAt: row.endedAt.getTime(),
    timeZone: row.timeZone,
    stepCount: row.stepCount,
    pointCount: row.pointCount,
    title: row.title,
    titleEditedAt: row.titleEditedAt.getTime(),
    traceVisibility: row.traceVisibility,
    traceVisibilityEditedAt: row.traceVisibilityEditedAt.getTime(),
    visibleRanges: row.visibleRanges,
    statistics: row.statistics,
    routePreview: row.routePreview,
  };
}
