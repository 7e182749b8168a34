import { MAX_VISIBLE_RANGE_COUNT } from '@streetglow/api/contracts/activities';
import type { PointRange, TrackPoint } from '@streetglow/core/activity';
import { analyzeActivity } from '@streetglow/core/activity-analysis';
import { computeHiddenCircles, type Route } from '@streetglow/core/hidden-circles';
import { intersectRanges } from '@streetglow/core/point-ranges';
import { computeLineLengthMeters, encodePolyline } from '@streetglow/core/polyline';
import { buildRoutePreview } from '@streetglow/core/route-preview';
import { buildTraceLines, computeVisibleRanges, simplifyTraceLines } from '@streetglow/core/trimming';
import type { Database } from '../../infrastructure/database.ts';
import { enqueueJob } from '../../infrastructure/jobs.ts';
import { getTrimSettings, type VersionedTrimSettings } from '../account/account-queries.ts';
import { updateGlowContributionJob } from '../glow/glow-jobs.ts';
import { hidePostsInCircles } from '../posts/hidden-posts.ts';
import { incrementChangeNumber, type ActivityRow } from './activity-queries.ts';

/** Below GPS accuracy, so simplification is invisible on a street map. */
const PUBLIC_TRACE_TOLERANCE_METERS = 3;

/** Derives the statistics and the public trace from the raw points. Nothing that the phone computed is trusted. */
export async function processActivity(
  transaction: Database,
  activity: ActivityRow,
  points: TrackPoint[],
): Promise<ActivityRow> {
  const analysis = analyzeActivity({ type: activity.type, points, stepCount: activity.stepCount });
  const settings = await getTrimSettings(transaction, activity.userId);
  const visibleRanges = await savePublicTrace(transaction, activity, analysis, settings);
  await scheduleGlowUpdate(transaction, activity.id);
  return transaction
    .updateTable('activities')
    .set({
      statistics: JSON.stringify(analysis.statistics),
      visibleRanges: JSON.stringify(visibleRanges),
      routePreview: buildRoutePreview(analysis),
      changeNumber: await incrementChangeNumber(transaction, activity.userId),
    })
    .where('id', '=', activity.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Trims with `settings`, and also hides the activity's posts inside its hidden circles.
 * Returns the part of `activity.visibleRanges` that stays visible.
 */
export async function savePublicTrace(
  transaction: Database,
  activity: ActivityRow,
  route: Route,
  settings: VersionedTrimSettings,
): Promise<PointRange[]> {
  const hiddenCircles = computeHiddenCircles(route, settings);
  const narrowedRanges = intersectRanges(activity.visibleRanges, computeVisibleRanges(route, hiddenCircles));
  // A circle can split a range, and a response with more ranges than the limit would fail validation.
  const visibleRanges = narrowedRanges.slice(0, MAX_VISIBLE_RANGE_COUNT);
  const visibleLines = buildTraceLines(route, visibleRanges);
  const trace = {
    encodedLines: simplifyTraceLines(visibleLines, PUBLIC_TRACE_TOLERANCE_METERS, hiddenCircles).map((line) =>
      encodePolyline(line),
    ),
    visibleMeters: visibleLines.reduce((total, line) => total + computeLineLengthMeters(line), 0),
    trimVersion: settings.trimVersion,
  };
  await transaction
    .insertInto('publicTraces')
    .values({ activityId: activity.id, ...trace })
    .onConflict((conflict) => conflict.column('activityId').doUpdateSet(trace))
    .execute();
  await hidePostsInCircles(transaction, { authorId: activity.userId, activityId: activity.id }, hiddenCircles);
  return visibleRanges;
}

export async function scheduleGlowUpdate(transaction: Database, activityId: string): Promise<void> {
  await enqueueJob(transaction, updateGlowContributionJob, { activityId }, { deduplicationKey: activityId });
}
