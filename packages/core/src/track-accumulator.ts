import type { ActivityType, TrackPoint } from './activity.ts';
import { SECOND_MS } from './clock.ts';
import type { Coordinate } from './geometry.ts';
import { createJumpFilter } from './jump-filter.ts';
import { createOutlierFilter } from './outlier-filter.ts';
import { AUTO_PAUSE_SECONDS, createRouteBuilder, type RoutePoint } from './route-builder.ts';

export const MAX_USABLE_ACCURACY_METERS = 30;
const MAX_METERS_PER_SECOND: Record<ActivityType, number> = { run: 15, walk: 15, ride: 30 };
const CURRENT_SPEED_WINDOW_MS = 20 * SECOND_MS;

export type LiveMetrics = {
  distanceMeters: number;
  /** Whole seconds. Includes the time since the last counted point, which an auto-pause then removes. */
  movingSeconds: number;
  isAutoPaused: boolean;
  /** The mean of the last 20 s. Null while auto-paused or without usable fixes. */
  currentSpeedMetersPerSecond: number | null;
  averageSpeedMetersPerSecond: number | null;
};

export type TrackAccumulator = {
  /** Takes constant time. `point.recordedAt` must be later than that of every point added before. */
  addPoint(point: TrackPoint): void;
  /** Call it at Pause and Finish. It resolves the fixes that wait for a successor and stops the moving time. */
  endInterval(): void;
  getLiveMetrics(nowMs: number): LiveMetrics;
  /** The length of the path that was rejected as too fast for the activity type. */
  getRejectedMeters(): number;
  /** The last fix that passed the filters. */
  getLastPosition(): Coordinate | null;
  /** The counted points. The array grows in place, and its elements never change. */
  routePoints: readonly RoutePoint[];
};

function computeMeanSpeed(start: RoutePoint | undefined, end: RoutePoint | undefined): number | null {
  if (!start || !end || end.movingSeconds === start.movingSeconds) return null;
  return (end.distanceMeters - start.distanceMeters) / (end.movingSeconds - start.movingSeconds);
}

function computeCurrentSpeed(routePoints: readonly RoutePoint[], nowMs: number): number | null {
  const windowStart = routePoints.findLast((point) => point.recordedAt <= nowMs - CURRENT_SPEED_WINDOW_MS);
  return computeMeanSpeed(windowStart ?? routePoints[0], routePoints.at(-1));
}

/** Passes track points through the accuracy, jump and outlier filters into the route builder. */
export function createTrackAccumulator(type: ActivityType): TrackAccumulator {
  const routeBuilder = createRouteBuilder();
  const jumpFilter = createJumpFilter(MAX_METERS_PER_SECOND[type], createOutlierFilter(routeBuilder));
  const { routePoints } = routeBuilder;
  let lastPoint: TrackPoint | null = null;
  let pointCount = 0;
  let isIntervalOpen = false;

  function endInterval(): void {
    jumpFilter.endSection();
    isIntervalOpen = false;
  }

  function addPoint(point: TrackPoint): void {
    if (lastPoint && point.recordedAt <= lastPoint.recordedAt) {
      throw new RangeError(`recordedAt must be greater than ${lastPoint.recordedAt}, received ${point.recordedAt}`);
    }
    if (lastPoint && point.recordingIntervalIndex !== lastPoint.recordingIntervalIndex) endInterval();
    const isUsable = point.accuracyMeters === null || point.accuracyMeters <= MAX_USABLE_ACCURACY_METERS;
    if (isUsable) jumpFilter.addFix({ point, pointIndex: pointCount });
    lastPoint = point;
    pointCount += 1;
    isIntervalOpen = true;
  }

  function getLiveMetrics(nowMs: number): LiveMetrics {
    const last = routePoints.at(-1);
    const haveFixesStopped = lastPoint !== null && nowMs - lastPoint.recordedAt > AUTO_PAUSE_SECONDS * SECOND_MS;
    const isAutoPaused = isIntervalOpen && (haveFixesStopped || routeBuilder.isStationary());
    const pendingSeconds = isAutoPaused ? 0 : routeBuilder.getPendingSeconds(nowMs);
    return {
      distanceMeters: last?.distanceMeters ?? 0,
      movingSeconds: Math.round((last?.movingSeconds ?? 0) + pendingSeconds),
      isAutoPaused,
      currentSpeedMetersPerSecond: isAutoPaused ? null : computeCurrentSpeed(routePoints, nowMs),
      averageSpeedMetersPerSecond: computeMeanSpeed(routePoints[0], last),
    };
  }

  return {
    addPoint,
    endInterval,
    getLiveMetrics,
    getRejectedMeters: jumpFilter.getRejectedMeters,
    getLastPosition: routeBuilder.getLastPosition,
    routePoints,
  };
}

/** The result of accumulating a finished activity. */
export type Track = {
  routePoints: readonly RoutePoint[];
  distanceMeters: number;
  movingSeconds: number;
  rejectedMeters: number;
  lastPosition: Coordinate | null;
};

export function accumulateTrack(type: ActivityType, points: readonly TrackPoint[]): Track {
  const accumulator = createTrackAccumulator(type);
  for (const point of points) accumulator.addPoint(point);
  accumulator.endInterval();
  const last = accumulator.routePoints.at(-1);
  return {
    routePoints: accumulator.routePoints,
    distanceMeters: last?.distanceMeters ?? 0,
    movingSeconds: last?.movingSeconds ?? 0,
    rejectedMeters: accumulator.getRejectedMeters(),
    lastPosition: accumulator.getLastPosition(),
  };
}
