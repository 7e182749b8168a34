import { isDeepStrictEqual } from 'node:util';
import { analyzeActivity } from '@streetglow/core/activity-analysis';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { savePublicTrace, scheduleGlowUpdate } from './activity-processing.ts';
import { findActivity, incrementChangeNumber } from './activity-queries.ts';
import { loadTrackPoints } from './track-points.ts';

/** Withdraws the user's public traces until the job has trimmed each with the new settings. */
export async function scheduleRetrim(transaction: Database, userId: string): Promise<void> {
  await transaction
    .updateTable('users')
    .set((expression) => ({ trimVersion: expression('trimVersion', '+', 1) }))
    .where('id', '=', userId)
    .execute();
  await enqueueJob(transaction, retrimActivitiesJob, { userId }, { deduplicationKey: userId });
}

export const retrimActivitiesJob: Job<{ userId: string }> = {
  name: 'retrimActivities',
  isLongRunning: true,
  async run({ database }, { userId }) {
    const staleActivities = await database
      .selectFrom('activities')
      .innerJoin('users', 'users.id', 'activities.userId')
      .innerJoin('publicTraces', 'publicTraces.activityId', 'activities.id')
      .select('activities.id')
      .where('users.id', '=', userId)
      .whereRef('publicTraces.trimVersion', '<', 'users.trimVersion')
      .orderBy('activities.startedAt', 'desc')
      .execute();
    for (const { id } of staleActivities) {
      await database.transaction().execute((transaction) => retrimActivity(transaction, userId, id));
    }
  },
};

async function retrimActivity(transaction: Database, userId: string, activityId: string): Promise<void> {
  // Unlike `lockUser`, this also proceeds for a suspended user.
  await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
  const activity = await findActivity(transaction, activityId);
  if (!activity) return;

  const points = await loadTrackPoints(transaction, activityId);
  const analysis = analyzeActivity({ type: activity.type, points, stepCount: activity.stepCount });
  const visibleRanges = await savePublicTrace(transaction, activity, analysis);
  if (isDeepStrictEqual(visibleRanges, activity.visibleRanges)) return;

  await transaction
    .updateTable('activities')
    .set({
      visibleRanges: JSON.stringify(visibleRanges),
      changeNumber: await incrementChangeNumber(transaction, userId),
    })
    .where('id', '=', activityId)
    .execute();
  await scheduleGlowUpdate(transaction, activityId);
}
