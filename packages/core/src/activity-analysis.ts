import type { ActivityStatistics, ActivityType, PointRange, TrackPoint } from './activity.ts';
import { computeBestEfforts } from './best-efforts.ts';
import { computeElevationGainMeters } from './elevation.ts';
import type { Coordinate } from './geometry.ts';
import { getPointRange } from './point-ranges.ts';
import type { RoutePoint } from './route-builder.ts';
import { selectLines, sumOverLines } from './route-lines.ts';
import { accumulateTrack } from './track-accumulator.ts';
import { findUnverifiedReason, isTooFast } from './verification.ts';
import { selectPlausibleSections } from './verification-windows.ts';

export type ActivityRecording = {
  type: ActivityType;
  /** Ordered and unique by `recordedAt`. */
  points: readonly TrackPoint[];
  /** The phone's total. Null when step data is missing. */
  stepCount: number | null;
};

export type ActivityAnalysis = {
  statistics: ActivityStatistics;
  /** The parts that may add glow. Empty when the activity is unverified. */
  verifiedRanges: PointRange[];
  routePoints: readonly RoutePoint[];
  /** The last fix that passed the filters, up to 30 m beyond the last route point. */
  lastPosition: Coordinate | null;
};

export function analyzeActivity({ type, points, stepCount }: ActivityRecording): ActivityAnalysis {
  const track = accumulateTrack(type, points);
  const { routePoints, distanceMeters, movingSeconds } = track;
  const verificationInput = { ...track, type, stepCount };
  const unverifiedReason = findUnverifiedReason(verificationInput);
  const verified = unverifiedReason === null;
  const plausibleSections = selectPlausibleSections({ type, points, stepCount, routePoints });
  const signalGapLines = selectLines(routePoints, (_start, end) => end.connection === 'signal_gap');
  const hasBestEfforts = type === 'run' && !isTooFast(verificationInput);

  return {
    statistics: {
      distanceMeters,
      movingSeconds: Math.round(movingSeconds),
      elevationGainMeters: computeElevationGainMeters(routePoints),
      signalGapCount: routePoints.filter((point) => point.connection === 'signal_gap').length,
      signalGapMeters: sumOverLines(signalGapLines, 'distanceMeters'),
      verified,
      unverifiedReason,
      unverifiedMeters: verified ? distanceMeters - sumOverLines(plausibleSections, 'distanceMeters') : 0,
      bestEfforts: hasBestEfforts ? computeBestEfforts(plausibleSections) : [],
    },
    verifiedRanges: verified ? plausibleSections.map(getPointRange) : [],
    routePoints,
    lastPosition: track.lastPosition,
  };
}
