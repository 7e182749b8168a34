import { isDeepStrictEqual } from 'node:util';
import { accumulateTrack } from '@streetglow/core/track-accumulator';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob, type Job } from '../../infrastructure/jobs.ts';
import { lockUserRow } from '../account/users.ts';
import { savePublicTrace, scheduleGlowUpdate } from './activity-processing.ts';
import { findActivity, incrementChangeNumber } from './activity-queries.ts';
import { clearPendingTrim, getRetrimSettings, savePendingTrim } from './pending-trims.ts';
import { loadTrackPoints } from './track-points.ts';

/** Withdraws the user's public traces until the job has trimmed each with the new settings. */
export async function scheduleRetrim(transaction: Database, userId: string): Promise<void> {
  await savePendingTrim(transaction, userId);
  await enqueueJob(transaction, retrimActivitiesJob, { userId }, { deduplicationKey: userId });
}

export const retrimActivitiesJob: Job<{ userId: string }> = {
  name: 'retrimActivities',
  isLongRunning: true,
  async run({ database }, { userId }) {
    const user = await database.selectFrom('users').select('trimVersion').where('id', '=', userId).executeTakeFirst();
    if (!user) return;

    const staleActivities = await database
      .selectFrom('activities')
      .innerJoin('publicTraces', 'publicTraces.activityId', 'activities.id')
      .select('activities.id')
      .where('userId', '=', userId)
      .where('trimVersion', '<', user.trimVersion)
      .orderBy('activities.startedAt', 'desc')
      .execute();
    for (const { id } of staleActivities) {
      await database.transaction().execute((transaction) => retrimActivity(transaction, userId, id));
    }
    await clearPendingTrim(database, userId, user.trimVersion);
  },
};

async function retrimActivity(transaction: Database, userId: string, activityId: string): Promise<void> {
  await lockUserRow(transaction, userId);
  const activity = await findActivity(transaction, activityId);
  if (!activity) return;

  const track = accumulateTrack(activity.type, await loadTrackPoints(transaction, activityId));
  const visibleRanges = await savePublicTrace(
    transaction,
    activity,
    track,
    await getRetrimSettings(transaction, userId),
  );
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
