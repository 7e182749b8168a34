import type { ActivityType, TrackPoint } from './activity.ts';
import { createInterpolator } from './interpolation.ts';
import type { RoutePoint } from './route-builder.ts';
import { selectLines } from './route-lines.ts';
import { MAX_MEAN_METERS_PER_SECOND, MIN_STEPS_PER_METER } from './verification.ts';

const ON_FOOT_WINDOW_METERS = 200;
const RIDE_WINDOW_SECONDS = 60;

type WindowInput = {
  type: ActivityType;
  points: readonly TrackPoint[];
  stepCount: number | null;
  routePoints: readonly RoutePoint[];
};

type StepEstimator = (point: RoutePoint) => number;

/** Consecutive windows share their boundary point. The last window absorbs a remainder of under half a window. */
function splitIntoWindows(
  routePoints: readonly RoutePoint[],
  measure: 'distanceMeters' | 'movingSeconds',
  windowSize: number,
): RoutePoint[][] {
  const total = routePoints.at(-1)![measure];
  const windows: RoutePoint[][] = [];
  let startIndex = 0;
  routePoints.forEach((point, index) => {
    const isFull = point[measure] - routePoints[startIndex]![measure] >= windowSize;
    if (!isFull || total - point[measure] < windowSize / 2) return;
    windows.push(routePoints.slice(startIndex, index + 1));
    startIndex = index;
  });
  windows.push(routePoints.slice(startIndex));
  return windows;
}

/** Interpolates between the points at which the count rose, because a counter can report minutes late. */
function createStepEstimator({ points, stepCount, routePoints }: WindowInput): StepEstimator | null {
  if (stepCount === null) return null;
  const samples = [{ recordedAt: points[0]!.recordedAt, count: points[0]!.cumulativeStepCount ?? 0 }];
  for (const { recordedAt, cumulativeStepCount: count } of points) {
    if (count !== null && count > samples.at(-1)!.count) samples.push({ recordedAt, count });
  }
  if (samples.length === 1) {
    const stepsPerSecond = stepCount / routePoints.at(-1)!.movingSeconds;
    return (point) => point.movingSeconds * stepsPerSecond;
  }
  if (stepCount > samples.at(-1)!.count) samples.push({ recordedAt: points.at(-1)!.recordedAt, count: stepCount });
  const getStepCountAt = createInterpolator(
    samples,
    (sample) => sample.recordedAt,
    (sample) => sample.count,
  );
  return (point) => getStepCountAt(point.recordedAt);
}

function isWindowPlausible(window: RoutePoint[], type: ActivityType, estimateSteps: StepEstimator | null): boolean {
  const start = window[0]!;
  const end = window.at(-1)!;
  const meters = end.distanceMeters - start.distanceMeters;
  if (meters > MAX_MEAN_METERS_PER_SECOND[type] * (end.movingSeconds - start.movingSeconds)) return false;
  return !estimateSteps || estimateSteps(end) - estimateSteps(start) >= MIN_STEPS_PER_METER * meters;
}

/** Returns the route without each failed window and its two neighbours. Without step data, only speed is checked. */
export function selectPlausibleSections(input: WindowInput): RoutePoint[][] {
  const { type, routePoints } = input;
  if (routePoints.length < 2) return [];
  const windows =
    type === 'ride'
      ? splitIntoWindows(routePoints, 'movingSeconds', RIDE_WINDOW_SECONDS)
      : splitIntoWindows(routePoints, 'distanceMeters', ON_FOOT_WINDOW_METERS);
  const estimateSteps = type === 'ride' ? null : createStepEstimator(input);
  const hasFailed = windows.map((window) => !isWindowPlausible(window, type, estimateSteps));
  const excludedWindows = windows.filter(
    (_window, index) => hasFailed[index - 1] || hasFailed[index] || hasFailed[index + 1],
  );
  const excludedEdgeEnds = new Set(excludedWindows.flatMap((window) => window.slice(1)));
  return selectLines(routePoints, (_start, end) => !excludedEdgeEnds.has(end));
}
