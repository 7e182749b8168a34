import { computeHiddenCircles, computeZoneCircles, isInsideHiddenCircle } from '@streetglow/core/hidden-circles';
import type { HiddenCircle } from '@streetglow/core/privacy';
import { accumulateTrack } from '@streetglow/core/track-accumulator';
import type { Database } from '../../infrastructure/database.ts';
import { getTrimSettings } from '../account/account-queries.ts';
import { findActivity } from '../activities/activity-queries.ts';
import { loadTrackPoints } from '../activities/track-points.ts';

type PostScope = { authorId: string } | { authorId: string; activityId: string };

/** Returns the circles of the author's zones and, once the activity is uploaded, of its start and finish. */
export async function loadHiddenCircles(
  database: Database,
  authorId: string,
  activityId: string | null,
): Promise<HiddenCircle[]> {
  const settings = await getTrimSettings(database, authorId);
  const activity = activityId ? await findActivity(database, activityId) : undefined;
  if (activity?.userId !== authorId || !activity.statistics) return computeZoneCircles(settings);

  const points = await loadTrackPoints(database, activity.id);
  return computeHiddenCircles(accumulateTrack(activity.type, points), settings);
}

export async function hidePostsInZones(transaction: Database, authorId: string): Promise<void> {
  await hidePostsInCircles(transaction, { authorId }, computeZoneCircles(await getTrimSettings(transaction, authorId)));
}

/** Hides the unconfirmed posts inside `circles` from others. They stay hidden when a circle is removed. */
export async function hidePostsInCircles(
  transaction: Database,
  scope: PostScope,
  circles: readonly HiddenCircle[],
): Promise<void> {
  const posts = await transaction
    .selectFrom('posts')
    .select(['id', 'lat', 'lon'])
    .where((expression) => expression.and({ ...scope, locationState: 'visible' }))
    .execute();
  const postIds = posts.filter((post) => isInsideHiddenCircle(post, circles)).map(({ id }) => id);
  if (postIds.length === 0) return;
  await transaction.updateTable('posts').set({ locationState: 'hidden' }).where('id', 'in', postIds).execute();
}
