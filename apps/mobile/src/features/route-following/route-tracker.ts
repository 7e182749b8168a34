import type { Coordinate } from '@streetglow/core/geometry';
import { computeLineLengthMeters } from '@streetglow/core/polyline';
import { MAX_USABLE_ACCURACY_METERS } from '@streetglow/core/track-accumulator';
import type { Position } from '../recording/recording.ts';
import { createRouteMatcher } from './route-matcher.ts';
import { createPassSearch, type RoutePass } from './route-passes.ts';

/** `approaching` lasts until the athlete first reaches the route. `completed` is final. */
export type RouteStatus = 'approaching' | 'on_route' | 'off_route' | 'completed';

export type RouteProgress = { status: RouteStatus; remainingMeters: number };

type RouteTracker = {
  /** `points` must only grow between calls, because each call processes only the new ones. */
  computeProgress(points: readonly Position[]): RouteProgress;
};

/** The fix's own accuracy is added to it. The gap to the joining distance keeps the status from oscillating. */
const DEPARTURE_DISTANCE_METERS = 40;
const JOINING_DISTANCE_METERS = 30;
/** Consecutive fixes, which arrive once a second. */
const DEPARTURE_FIX_COUNT = 8;
const JOINING_FIX_COUNT = 3;

const COMPLETION_DISTANCE_METERS = 30;
/** Someone who reaches a loop's start along its last street has not completed it. */
const MIN_COMPLETED_FRACTION = 0.5;

export function createRouteTracker(line: readonly Coordinate[], firstPointIndex = 0): RouteTracker {
  const lengthMeters = computeLineLengthMeters(line);
  const findPasses = createPassSearch(line);
  const matcher = createRouteMatcher(lengthMeters);
  let status: RouteStatus = 'approaching';
  let transitionFixCount = 0;
  let nextPointIndex = firstPointIndex;
  let lastRecordedAt = -Infinity;

  function updateStatus(passes: readonly RoutePass[]): void {
    const isOnRoute = status === 'on_route';
    const isTransitionFix = isOnRoute
      ? passes.length === 0
      : passes.some((pass) => pass.offsetMeters <= JOINING_DISTANCE_METERS);
    transitionFixCount = isTransitionFix ? transitionFixCount + 1 : 0;
    if (transitionFixCount < (isOnRoute ? DEPARTURE_FIX_COUNT : JOINING_FIX_COUNT)) return;
    status = isOnRoute ? 'off_route' : 'on_route';
    transitionFixCount = 0;
  }

  function addPoint(point: Position): void {
    const accuracyMeters = point.accuracyMeters ?? 0;
    const isUsable = accuracyMeters <= MAX_USABLE_ACCURACY_METERS && point.recordedAt > lastRecordedAt;
    if (!isUsable || status === 'completed') return;
    lastRecordedAt = point.recordedAt;

    const passes = findPasses(point, DEPARTURE_DISTANCE_METERS + accuracyMeters);
    updateStatus(passes);
    if (status !== 'on_route') return;
    matcher.addPosition(point, passes);
    const isAtEnd = matcher.getRemainingMeters() <= COMPLETION_DISTANCE_METERS;
    if (isAtEnd && matcher.getTravelledMeters() >= lengthMeters * MIN_COMPLETED_FRACTION) status = 'completed';
  }

  return {
    computeProgress(points) {
      for (; nextPointIndex < points.length; nextPointIndex += 1) addPoint(points[nextPointIndex]!);
      return { status, remainingMeters: status === 'completed' ? 0 : matcher.getRemainingMeters() };
    },
  };
}
