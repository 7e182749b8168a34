import * as fc from 'fast-check';
import type { TrackPoint } from '../src/activity.ts';
import { offsetCoordinate, RADIANS_PER_DEGREE, type Coordinate } from '../src/geometry.ts';
import { createPoint, ORIGIN } from './tracks.ts';

export const PROPERTY_OPTIONS = { seed: 20_270_109, numRuns: 200 };

/** Includes the equator, both polar regions and both sides of the antimeridian. */
export const originArbitrary = fc.constantFrom<Coordinate>(
  ORIGIN,
  { lat: 0, lon: 0 },
  { lat: 78.2, lon: 15.6 },
  { lat: -16.8, lon: 179.999 },
  { lat: -77.8, lon: -179.99 },
);

const moveArbitrary = fc.record({
  seconds: fc.constantFrom(1, 2, 5, 10, 20, 28, 45),
  metersPerSecond: fc.integer({ min: 0, max: 6 }),
  turnDegrees: fc.integer({ min: -70, max: 70 }),
  fault: fc.oneof(
    { weight: 20, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom('outlier', 'poor_accuracy', 'pause') },
  ),
});

/** A winding recording of a few kilometres with rests, gaps, outliers, poor accuracy and pauses. */
export const trackArbitrary: fc.Arbitrary<TrackPoint[]> = fc
  .tuple(originArbitrary, fc.array(moveArbitrary, { minLength: 80, maxLength: 160 }))
  .map(([origin, moves]) => {
    let position = origin;
    let elapsedSeconds = 0;
    let bearingRadians = Math.PI / 2;
    let recordingIntervalIndex = 0;
    return moves.map(({ seconds, metersPerSecond, turnDegrees, fault }) => {
      elapsedSeconds += seconds;
      bearingRadians += turnDegrees * RADIANS_PER_DEGREE;
      const meters = seconds * metersPerSecond;
      position = offsetCoordinate(position, meters * Math.sin(bearingRadians), meters * Math.cos(bearingRadians));
      if (fault === 'pause') recordingIntervalIndex += 1;
      return createPoint(elapsedSeconds, 0, {
        ...(fault === 'outlier' ? offsetCoordinate(position, 0, 5000) : position),
        accuracyMeters: fault === 'poor_accuracy' ? 80 : 5,
        recordingIntervalIndex,
      });
    });
  });
