import type { TrackPoint } from '@streetglow/core/activity';
import { SECOND_MS } from '@streetglow/core/clock';
import {
  computeDistanceMeters,
  interpolateCoordinate,
  offsetCoordinate,
  type Coordinate,
} from '@streetglow/core/geometry';
import { createInterpolator } from '@streetglow/core/interpolation';
import { computeLineLengthMeters } from '@streetglow/core/polyline';
import { createSpeedGenerator, MOVEMENT_PROFILES, type Movement } from './movement.ts';
import { createCorrelatedNoise, createRandomGenerator } from './random.ts';

type SimulationOptions = {
  route: readonly Coordinate[];
  movement: Movement;
  startedAt: number;
  /** The standard deviation of the position error per axis. */
  noiseMeters?: number;
  seed?: number;
  /** Overrides the movement's cruising speed. */
  speedMetersPerSecond?: number;
};

const NOISE_CORRELATION_SECONDS = 30;
/** Phones report the radius that contains 68% of fixes, which is 1.5 standard deviations. */
const ACCURACY_PER_STANDARD_DEVIATION = 1.5;
const MIN_ACCURACY_METERS = 4;

function createPositionLookup(route: readonly Coordinate[]): (distanceMeters: number) => Coordinate {
  let totalMeters = 0;
  const vertices = route.map((coordinate, index) => {
    totalMeters += computeDistanceMeters(route[index - 1] ?? coordinate, coordinate);
    return { index, distanceMeters: totalMeters };
  });
  const getFractionalIndex = createInterpolator(
    vertices,
    (vertex) => vertex.distanceMeters,
    (vertex) => vertex.index,
  );
  return (distanceMeters) => {
    const index = getFractionalIndex(distanceMeters);
    return interpolateCoordinate(route[Math.floor(index)]!, route[Math.ceil(index)]!, index % 1);
  };
}

/** Rolling terrain that climbs 16 m every 2.5 km. */
function computeTerrainElevationMeters(distanceMeters: number): number {
  return 20 - 8 * Math.cos((2 * Math.PI * distanceMeters) / 2500);
}

/** Simulates a phone's 1 Hz recording from the first to the last coordinate of `route`. */
export function simulateTrackPoints(options: SimulationOptions): { points: TrackPoint[]; stepCount: number } {
  const { route, movement, startedAt, noiseMeters = 1.5, seed = 1, speedMetersPerSecond } = options;
  if (route.length < 2) throw new RangeError(`route must have at least 2 coordinates, received ${route.length}`);
  if (speedMetersPerSecond !== undefined && !(speedMetersPerSecond > 0)) {
    throw new RangeError(`speedMetersPerSecond must be positive, received ${speedMetersPerSecond}`);
  }
  const random = createRandomGenerator(seed);
  const sampleSpeed = createSpeedGenerator(movement, random, speedMetersPerSecond);
  const sampleEastError = createCorrelatedNoise(random, noiseMeters, NOISE_CORRELATION_SECONDS);
  const sampleNorthError = createCorrelatedNoise(random, noiseMeters, NOISE_CORRELATION_SECONDS);
  const sampleElevationError = createCorrelatedNoise(random, noiseMeters, NOISE_CORRELATION_SECONDS);
  const getPositionAt = createPositionLookup(route);
  const routeMeters = computeLineLengthMeters(route);

  const points: TrackPoint[] = [];
  let distanceMeters = 0;
  let stepCount = 0;
  do {
    const elapsedSeconds = points.length;
    const speed = sampleSpeed();
    if (elapsedSeconds > 0) distanceMeters += speed;
    stepCount = Math.round(elapsedSeconds * MOVEMENT_PROFILES[movement].stepsPerSecond);
    const { lat, lon } = offsetCoordinate(getPositionAt(distanceMeters), sampleEastError(), sampleNorthError());
    points.push({
      lat,
      lon,
      recordedAt: startedAt + elapsedSeconds * SECOND_MS,
      accuracyMeters: Math.max(MIN_ACCURACY_METERS, ACCURACY_PER_STANDARD_DEVIATION * noiseMeters),
      speedMetersPerSecond: speed,
      elevationMeters: computeTerrainElevationMeters(distanceMeters) + sampleElevationError(),
      cumulativeStepCount: stepCount,
      recordingIntervalIndex: 0,
    });
  } while (distanceMeters < routeMeters);
  return { points, stepCount };
}
