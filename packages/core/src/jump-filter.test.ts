import { describe, expect, it } from 'vitest';
import { createRun, createTrack, createNorthOffset, overridePoints } from '../test/tracks.ts';
import { accumulateTrack } from './track-accumulator.ts';

describe('jump filter', () => {
  it.each([
    { type: 'run', metersPerSecond: 14, expectedMeters: 1400 },
    { type: 'run', metersPerSecond: 16, expectedMeters: 0 },
    { type: 'walk', metersPerSecond: 16, expectedMeters: 0 },
    { type: 'ride', metersPerSecond: 29, expectedMeters: 2900 },
    { type: 'ride', metersPerSecond: 31, expectedMeters: 0 },
  ] as const)(
    'measures $expectedMeters m of a $type at $metersPerSecond m/s',
    ({ type, metersPerSecond, expectedMeters }) => {
      expect(accumulateTrack(type, createTrack({ seconds: 100, metersPerSecond })).distanceMeters).toBeCloseTo(
        expectedMeters,
      );
    },
  );

  it('bridges a burst of four displaced fixes', () => {
    const points = overridePoints(createRun(100), createNorthOffset(900), 51, 55);
    expect(accumulateTrack('run', points).routePoints.filter((point) => point.lat !== points[0]!.lat)).toEqual([]);
  });

  it('continues after five agreeing fixes without adding the jump', () => {
    const points = overridePoints(createRun(101), createNorthOffset(900), 51);
    expect(accumulateTrack('run', points).distanceMeters).toBeCloseTo(300, 0);
  });

  it('drops a first fix that is 50 km away', () => {
    const points = overridePoints(createRun(101), createNorthOffset(50_000), 0, 1);
    expect(accumulateTrack('run', points).routePoints[0]?.pointIndex).toBe(1);
  });

  it('sums the path that it rejects as too fast', () => {
    expect(accumulateTrack('run', createTrack({ seconds: 101, metersPerSecond: 25 })).rejectedMeters).toBeCloseTo(2500);
  });

  it('leaves a burst of outliers out of the rejected path', () => {
    expect(
      accumulateTrack('run', overridePoints(createRun(100), createNorthOffset(50_000), 51, 55)).rejectedMeters,
    ).toBe(0);
  });
});
