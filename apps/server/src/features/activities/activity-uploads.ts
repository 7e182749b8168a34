import { ORPCError } from '@orpc/server';
import { countBatches, sliceBatch, type Activity, type ActivityUpload } from '@streetglow/api/contracts/activities';
import type { TrackPoint } from '@streetglow/core/activity';
import type { ServerContext } from '../../infrastructure/context.ts';
import type { Database } from '../../infrastructure/database.ts';
import { lockUser } from '../account/users.ts';
import { isActivityDeleted } from './activity-deletion.ts';
import { applyActivityEdit } from './activity-edits.ts';
import { processActivity } from './activity-processing.ts';
import { findActivity, getOwnActivity, toActivity, type ActivityRow } from './activity-queries.ts';
import { assertActivityQuota } from './activity-quota.ts';
import { validateActivityTimes, validateBatchSize, validateTrackPoints } from './activity-validation.ts';
import { findMissingBatchIndexes, insertTrackPointBatch, loadTrackPoints } from './track-points.ts';

/** Only the title and the visibility of an existing activity change. */
export async function upsertActivity(
  { database, clock }: ServerContext,
  userId: string,
  upload: ActivityUpload,
): Promise<{ missingBatchIndexes: number[] }> {
  validateActivityTimes(upload, clock);
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    if (await isActivityDeleted(transaction, userId, upload.id)) {
      throw new ORPCError('GONE', { message: `activity ${upload.id} was deleted` });
    }

    const existingActivity = await findActivity(transaction, upload.id);
    if (!existingActivity) await assertActivityQuota(transaction, userId, upload.pointCount);
    const activity = existingActivity ?? (await insertActivity(transaction, userId, upload, 'recorded'));
    if (activity.userId !== userId) {
      throw new ORPCError('FORBIDDEN', { message: `activity id ${upload.id} belongs to another user` });
    }
    await applyActivityEdit(transaction, activity, upload);
    return { missingBatchIndexes: await findMissingBatchIndexes(transaction, activity) };
  });
}

export async function uploadTrackPoints(
  database: Database,
  userId: string,
  { id, batchIndex, points }: { id: string; batchIndex: number; points: TrackPoint[] },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const activity = await getOwnActivity(transaction, userId, id);
    validateBatchSize(activity.pointCount, batchIndex, points.length);
    await insertTrackPointBatch(transaction, id, batchIndex, points);
  });
}

export async function completeUpload(database: Database, userId: string, activityId: string): Promise<Activity> {
  return database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const activity = await getOwnActivity(transaction, userId, activityId);
    if (activity.statistics) return toActivity(activity);

    const points = await loadTrackPoints(transaction, activityId);
    validateTrackPoints(activity, points);
    return toActivity(await processActivity(transaction, activity, points));
  });
}

/** Stores and processes a whole activity in the caller's transaction. */
export async function createActivity(
  transaction: Database,
  userId: string,
  { upload, points, source }: { upload: ActivityUpload; points: TrackPoint[]; source: Activity['source'] },
): Promise<Activity> {
  await lockUser(transaction, userId);
  const activity = await insertActivity(transaction, userId, upload, source);
  validateTrackPoints(activity, points);
  for (let batchIndex = 0; batchIndex < countBatches(points.length); batchIndex++) {
    await insertTrackPointBatch(transaction, activity.id, batchIndex, sliceBatch(points, batchIndex));
  }
  return toActivity(await processActivity(transaction, activity, points));
}

function insertActivity(
  transaction: Database,
  userId: string,
  upload: ActivityUpload,
  source: Activity['source'],
): Promise<ActivityRow> {
  return transaction
    .insertInto('activities')
    .values({
      ...upload,
      userId,
      source,
      startedAt: new Date(upload.startedAt),
      endedAt: new Date(upload.endedAt),
      titleEditedAt: new Date(upload.titleEditedAt),
      traceVisibilityEditedAt: new Date(upload.traceVisibilityEditedAt),
      visibleRanges: JSON.stringify(upload.visibleRanges),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
