import { describe, expect, it } from 'vitest';
import {
  analyzeTrack,
  createPoint,
  createRun,
  createTrack,
  createNorthOffset,
  overridePoints,
  type Leg,
} from '../test/tracks.ts';
import { analyzeActivity } from './activity-analysis.ts';

/** Ten cycles of accelerating for 6 s, cruising for 30 s and braking for 6 s. */
function createStopAndGoLegs(cruisingMetersPerSecond: number): Leg[] {
  const rampLegs = [1, 2, 3, 4, 5, 6].map((step) => ({
    seconds: 1,
    metersPerSecond: (cruisingMetersPerSecond * step) / 6,
  }));
  const cycleLegs = [...rampLegs, { seconds: 30, metersPerSecond: cruisingMetersPerSecond }, ...rampLegs.toReversed()];
  return Array.from({ length: 10 }, () => cycleLegs).flat();
}

describe('verification', () => {
  it.each([
    ['run', 4, 510, null],
    ['walk', 1.25, 3290, null],
    ['run', 4, 490, 'too_few_steps'],
    ['run', 4, 0, 'too_few_steps'],
    ['walk', 1.25, 3310, 'too_many_steps'],
    ['run', 10, 1000, 'too_fast'],
    ['run', 4, null, 'missing_steps'],
    ['ride', 8, 0, null],
    ['ride', 4, 790, null],
    ['ride', 4, 810, 'too_many_steps'],
    ['ride', 25, 0, 'too_fast'],
    ['ride', 8, null, 'missing_steps'],
  ] as const)(
    'gives a 1 km %s at %d m/s with %s steps the reason %s',
    (type, metersPerSecond, stepCount, expectedReason) => {
      const points = createTrack({ seconds: 1000 / metersPerSecond, metersPerSecond });
      const { statistics } = analyzeActivity({ type, points, stepCount });
      expect(statistics).toMatchObject({ unverifiedReason: expectedReason, verified: expectedReason === null });
    },
  );

  it.each([
    { name: 'no points', points: [] },
    { name: 'one point', points: [createPoint(0, 0)] },
    { name: '30 m', points: createRun(10) },
  ])('finds no movement in $name', ({ points }) => {
    expect(analyzeActivity({ type: 'run', points, stepCount: 30 }).statistics.unverifiedReason).toBe('no_movement');
  });

  it('does not let the walk to a car verify a motorway drive', () => {
    const points = createTrack(
      { seconds: 200, metersPerSecond: 1.4, stepsPerSecond: 2 },
      { seconds: 600, metersPerSecond: 30 },
    );
    expect(analyzeTrack(points, 'walk').statistics.unverifiedReason).toBe('too_fast');
  });

  it('verifies a run with an outlier 50 km away', () => {
    expect(analyzeTrack(overridePoints(createRun(600), createNorthOffset(50_000), 300, 301)).statistics.verified).toBe(
      true,
    );
  });

  it('gives an unverified activity no verified range', () => {
    expect(analyzeActivity({ type: 'run', points: createRun(600), stepCount: null }).verifiedRanges).toEqual([]);
  });

  it.each([
    { name: 'fast stop-and-go', legs: createStopAndGoLegs(13), expectedReason: 'vehicle_motion' },
    { name: 'slow stop-and-go', legs: createStopAndGoLegs(8), expectedReason: null },
    { name: 'fast and steady', legs: [{ seconds: 600, metersPerSecond: 13 }], expectedReason: null },
  ])('gives a $name ride the reason $expectedReason', ({ legs, expectedReason }) => {
    expect(analyzeTrack(createTrack(...legs), 'ride').statistics.unverifiedReason).toBe(expectedReason);
  });
});
