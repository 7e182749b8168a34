import type { ActivityType, TrackPoint } from '../src/activity.ts';
import { analyzeActivity, type ActivityAnalysis } from '../src/activity-analysis.ts';
import { SECOND_MS } from '../src/clock.ts';
import { createLocalProjection, offsetCoordinate, type Coordinate } from '../src/geometry.ts';
import type { TrimSettings } from '../src/privacy.ts';

export const ORIGIN: Coordinate = { lat: 51.335, lon: 12.362 };
const STARTED_AT = Date.UTC(2026, 4, 1, 8);

/** Eastward movement at a constant speed. */
export type Leg = { seconds: number; metersPerSecond: number; stepsPerSecond?: number };

export function getTimestamp(seconds: number): number {
  return STARTED_AT + seconds * SECOND_MS;
}

export function getPosition(eastMeters: number, northMeters = 0): Coordinate {
  return offsetCoordinate(ORIGIN, eastMeters, northMeters);
}

/** Returns the whole metres east of `ORIGIN` at which each line starts and ends. */
export function getEastExtents(lines: readonly Coordinate[][]): number[][] {
  const { project } = createLocalProjection(ORIGIN);
  return lines.map((line) => [line[0]!, line.at(-1)!].map((coordinate) => Math.round(project(coordinate).x)));
}

export function createPoint(seconds: number, eastMeters: number, overrides: Partial<TrackPoint> = {}): TrackPoint {
  return {
    ...getPosition(eastMeters),
    recordedAt: getTimestamp(seconds),
    accuracyMeters: 4,
    speedMetersPerSecond: null,
    elevationMeters: null,
    cumulativeStepCount: null,
    recordingIntervalIndex: 0,
    ...overrides,
  };
}

/** Returns noise-free 1 Hz points, so a point's index is also its time in seconds. */
export function createTrack(...legs: Leg[]): TrackPoint[] {
  const points = [createPoint(0, 0, { cumulativeStepCount: 0 })];
  let eastMeters = 0;
  let stepCount = 0;
  for (const { seconds, metersPerSecond, stepsPerSecond = 0 } of legs) {
    for (let second = 0; second < seconds; second += 1) {
      eastMeters += metersPerSecond;
      stepCount += stepsPerSecond;
      points.push(createPoint(points.length, eastMeters, { cumulativeStepCount: Math.round(stepCount) }));
    }
  }
  return points;
}

/** 3 m/s and 1,000 steps per kilometre. Every second point counts. */
export function createRunLeg(seconds: number): Leg {
  return { seconds, metersPerSecond: 3, stepsPerSecond: 3 };
}

export function createRun(seconds: number): TrackPoint[] {
  return createTrack(createRunLeg(seconds));
}

/** Applies `overrides` to the points from `startIndex` up to, but excluding, `endIndex`. */
export function overridePoints(
  points: readonly TrackPoint[],
  overrides: Partial<TrackPoint>,
  startIndex = 0,
  endIndex = points.length,
): TrackPoint[] {
  return points.map((point, index) => (index >= startIndex && index < endIndex ? { ...point, ...overrides } : point));
}

/** Returns overrides that move a point sideways off an eastward track. */
export function createNorthOffset(meters: number): Partial<TrackPoint> {
  return { lat: getPosition(0, meters).lat };
}

export function downsamplePoints(points: readonly TrackPoint[], intervalSeconds: number): TrackPoint[] {
  return points.filter((_point, index) => index % intervalSeconds === 0);
}

/** Takes the step total from the last point. */
export function analyzeTrack(points: readonly TrackPoint[], type: ActivityType = 'run'): ActivityAnalysis {
  return analyzeActivity({ type, points, stepCount: points.at(-1)?.cumulativeStepCount ?? null });
}

export function createTrimSettings(overrides: Partial<TrimSettings> = {}): TrimSettings {
  return { zones: [], hideEnds: true, endTrimMeters: 400, offsetSecret: '5a'.repeat(32), ...overrides };
}
