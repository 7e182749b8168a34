import { DAY_MS, SECOND_MS } from './clock.ts';
import { createInterpolator } from './interpolation.ts';
import { computePercentile } from './percentile.ts';
import type { RoutePoint } from './route-builder.ts';
import { selectContinuousLines } from './route-lines.ts';

const SPEED_WINDOW_SECONDS = 10;
const SPEED_PERCENTILE = 85;
const MAX_CYCLING_METERS_PER_SECOND = 9;
const ACCELERATION_WINDOW_SECONDS = 5;
const ACCELERATION_PERCENTILE = 95;
const MAX_CYCLING_METERS_PER_SECOND_SQUARED = 0.8;
const MEDIAN_FILTER_RADIUS_SECONDS = 2;
const MIN_MOVING_METERS_PER_SECOND = 1;
/** Bounds the 1 Hz series, which sparse fixes make up to 30 times longer than the input. */
const MAX_ANALYZED_DURATION_MS = 3 * DAY_MS;

/** Returns the cumulative distance at each second of a continuous line. */
function resampleDistances(line: readonly RoutePoint[]): number[] {
  const getDistanceAt = createInterpolator(
    line,
    (point) => point.recordedAt,
    (point) => point.distanceMeters,
  );
  const distances: number[] = [];
  for (let timeMs = line[0]!.recordedAt; timeMs <= line.at(-1)!.recordedAt; timeMs += SECOND_MS) {
    distances.push(getDistanceAt(timeMs));
  }
  return distances;
}

/** Returns the rate of change of a 1 Hz series over each window. */
function differentiateSeries(values: readonly number[], windowSeconds: number): number[] {
  return values.slice(windowSeconds).map((value, index) => (value - values[index]!) / windowSeconds);
}

function applyMedianFilter(values: readonly number[]): number[] {
  return values.map((value, index) => {
    const startIndex = Math.max(0, index - MEDIAN_FILTER_RADIUS_SECONDS);
    return computePercentile(values.slice(startIndex, index + MEDIAN_FILTER_RADIUS_SECONDS + 1), 50) ?? value;
  });
}

/** Returns magnitudes, so braking counts too. */
function computeMovingAccelerations(distances: readonly number[]): number[] {
  const speeds = applyMedianFilter(differentiateSeries(distances, 1));
  return differentiateSeries(speeds, ACCELERATION_WINDOW_SECONDS)
    .filter((_acceleration, index) => speeds[index]! >= MIN_MOVING_METERS_PER_SECOND)
    .map(Math.abs);
}

/** A motor vehicle is both fast and quick to change speed. A bicycle is at most one of the two. */
export function hasVehicleMotion(routePoints: readonly RoutePoint[]): boolean {
  const analyzedPoints = routePoints.filter(
    (point) => point.recordedAt - routePoints[0]!.recordedAt <= MAX_ANALYZED_DURATION_MS,
  );
  const distanceSeries = selectContinuousLines(analyzedPoints).map(resampleDistances);
  const speeds = distanceSeries
    .flatMap((distances) => differentiateSeries(distances, SPEED_WINDOW_SECONDS))
    .filter((speed) => speed >= MIN_MOVING_METERS_PER_SECOND);
  if ((computePercentile(speeds, SPEED_PERCENTILE) ?? 0) <= MAX_CYCLING_METERS_PER_SECOND) return false;
  const accelerations = distanceSeries.flatMap(computeMovingAccelerations);
  return (computePercentile(accelerations, ACCELERATION_PERCENTILE) ?? 0) > MAX_CYCLING_METERS_PER_SECOND_SQUARED;
}
