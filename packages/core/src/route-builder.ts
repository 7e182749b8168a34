import type { TrackPoint } from './activity.ts';
import { computeDistanceMeters, type Coordinate } from './geometry.ts';
import { computeElapsedSeconds, type Fix, type FixConsumer } from './jump-filter.ts';

/** How a route point follows its predecessor. `none` is the start, a manual pause, a jump or a rest without fixes. */
type Connection = 'continuous' | 'signal_gap' | 'none';

/** A track point that passed every filter and counts towards distance. Its totals are cumulative. */
export type RoutePoint = Coordinate & {
  pointIndex: number;
  recordedAt: number;
  elevationMeters: number | null;
  distanceMeters: number;
  movingSeconds: number;
  connection: Connection;
};

type RouteBuilder = FixConsumer & {
  /** Grows in place. */
  routePoints: readonly RoutePoint[];
  /** Whether the fixes so far end in a rest. */
  isStationary(): boolean;
  /** The time from the last route point to `nowMs` that is not known to be a rest. */
  getPendingSeconds(nowMs: number): number;
  /** The last fix, which can be too close to the last route point to count. */
  getLastPosition(): Coordinate | null;
};

/** Shorter edges are mostly GPS noise, which inflates a sum of distances. */
const MIN_EDGE_METERS = 5;
const MIN_MOVING_METERS_PER_SECOND = 0.5;
export const AUTO_PAUSE_SECONDS = 10;
const AUTO_PAUSE_METERS = MIN_MOVING_METERS_PER_SECOND * AUTO_PAUSE_SECONDS;
const SIGNAL_GAP_SECONDS = 30;
/** The assumed mean speed until one has been measured. */
const WALKING_METERS_PER_SECOND = 1.4;

function computeMinEdgeMeters(point: TrackPoint): number {
  return Math.max(MIN_EDGE_METERS, point.accuracyMeters ?? 0);
}

/** Sums distance and moving time over filtered fixes. */
export function createRouteBuilder(): RouteBuilder {
  const routePoints: RoutePoint[] = [];
  let lastPosition: Coordinate | null = null;
  /** The last fix of the current section. */
  let previousPoint: TrackPoint | null = null;
  /** The origin of the auto-pause displacement. It advances every `AUTO_PAUSE_METERS`. */
  let lastMovedPoint: TrackPoint | null = null;
  /** Completed rests since the last route point. */
  let restSeconds = 0;

  function appendRoutePoint({ point, pointIndex }: Fix, connection: Connection, meters: number, seconds: number): void {
    const last = routePoints.at(-1);
    routePoints.push({
      lat: point.lat,
      lon: point.lon,
      pointIndex,
      recordedAt: point.recordedAt,
      elevationMeters: point.elevationMeters,
      distanceMeters: (last?.distanceMeters ?? 0) + meters,
      movingSeconds: (last?.movingSeconds ?? 0) + seconds,
      connection,
    });
    lastMovedPoint = point;
    restSeconds = 0;
  }

  function addFixAfterGap(fix: Fix, gapStart: TrackPoint, last: RoutePoint): void {
    const gapSeconds = computeElapsedSeconds(gapStart, fix.point);
    const isMoving = computeDistanceMeters(gapStart, fix.point) / gapSeconds >= MIN_MOVING_METERS_PER_SECOND;
    if (isMoving) appendRoutePoint(fix, 'signal_gap', computeDistanceMeters(last, fix.point), gapSeconds);
    else appendRoutePoint(fix, 'none', 0, 0);
  }

  function detectRest(point: TrackPoint): void {
    if (!lastMovedPoint) return;
    const meters = computeDistanceMeters(lastMovedPoint, point);
    if (meters < AUTO_PAUSE_METERS) return;
    const seconds = computeElapsedSeconds(lastMovedPoint, point);
    if (meters / seconds < MIN_MOVING_METERS_PER_SECOND) restSeconds += seconds - estimateMovingSeconds(meters);
    lastMovedPoint = point;
  }

  /** The distance into and out of a rest is timed at the mean pace, so that a rest leaves that pace unchanged. */
  function estimateMovingSeconds(meters: number): number {
    const last = routePoints.at(-1);
    if (!last || last.distanceMeters === 0) return meters / WALKING_METERS_PER_SECOND;
    return (meters * last.movingSeconds) / last.distanceMeters;
  }

  function addContinuousFix(fix: Fix, last: RoutePoint): void {
    detectRest(fix.point);
    const meters = computeDistanceMeters(last, fix.point);
    if (meters < computeMinEdgeMeters(fix.point)) return;
    const seconds = computeElapsedSeconds(last, fix.point);
    const isMoving = meters / seconds >= MIN_MOVING_METERS_PER_SECOND;
    appendRoutePoint(fix, 'continuous', meters, isMoving ? seconds - restSeconds : estimateMovingSeconds(meters));
  }

  return {
    routePoints,
    addFix(fix) {
      const last = routePoints.at(-1);
      if (!last || !previousPoint) {
        appendRoutePoint(fix, 'none', 0, 0);
      } else if (computeElapsedSeconds(previousPoint, fix.point) > SIGNAL_GAP_SECONDS) {
        addFixAfterGap(fix, previousPoint, last);
      } else {
        addContinuousFix(fix, last);
      }
      previousPoint = fix.point;
      lastPosition = fix.point;
    },
    getLastPosition: () => lastPosition,
    endSection() {
      previousPoint = null;
    },
    isStationary() {
      const last = routePoints.at(-1);
      if (!last || !previousPoint || !lastMovedPoint) return false;
      const maxEdgeSeconds = computeMinEdgeMeters(previousPoint) / MIN_MOVING_METERS_PER_SECOND;
      return (
        computeElapsedSeconds(lastMovedPoint, previousPoint) >= AUTO_PAUSE_SECONDS ||
        computeElapsedSeconds(last, previousPoint) >= maxEdgeSeconds
      );
    },
    getPendingSeconds(nowMs) {
      const last = routePoints.at(-1);
      if (!last || !previousPoint) return 0;
      return Math.max(0, computeElapsedSeconds(last, { recordedAt: nowMs }) - restSeconds);
    },
  };
}
