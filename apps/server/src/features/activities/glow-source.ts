import type { ActivityType } from '@streetglow/core/activity';
import { analyzeActivity } from '@streetglow/core/activity-analysis';
import type { Coordinate } from '@streetglow/core/geometry';
import { computeHiddenCircles } from '@streetglow/core/hidden-circles';
import { intersectRanges } from '@streetglow/core/point-ranges';
import type { HiddenCircle } from '@streetglow/core/privacy';
import { buildTraceLines, computeVisibleRanges } from '@streetglow/core/trimming';
import type { Database } from '../../infrastructure/database.ts';
import { getTrimSettings } from '../account/account-queries.ts';
import { findActivity } from './activity-queries.ts';
import { loadTrackPoints } from './track-points.ts';

export type GlowSource = {
  userId: string;
  type: ActivityType;
  startedAt: Date;
  /** The parts of the route that are both visible and verified. */
  lines: Coordinate[][];
  hiddenCircles: HiddenCircle[];
};

/** Exceeds any 48-hour ride. Sparse points could otherwise describe 100,000 km, and matching time grows with length. */
const MAX_GLOW_SOURCE_METERS = 2_000_000;

/** Returns null for an activity that is deleted, incomplete, unverified, too long or not visible to everyone. */
export async function loadGlowSource(database: Database, activityId: string): Promise<GlowSource | null> {
  const activity = await findActivity(database, activityId);
  if (!activity?.statistics?.verified || activity.traceVisibility !== 'everyone') return null;
  if (activity.statistics.distanceMeters > MAX_GLOW_SOURCE_METERS) return null;

  const { userId, type, startedAt, stepCount } = activity;
  const analysis = analyzeActivity({ type, points: await loadTrackPoints(database, activityId), stepCount });
  // The current settings apply even before the retrim job has narrowed `activity.visibleRanges`.
  const hiddenCircles = computeHiddenCircles(analysis, await getTrimSettings(database, userId));
  const visibleRanges = intersectRanges(activity.visibleRanges, computeVisibleRanges(analysis, hiddenCircles));
  const lines = buildTraceLines(analysis, intersectRanges(visibleRanges, analysis.verifiedRanges));
  return { userId, type, startedAt, lines, hiddenCircles };
}
