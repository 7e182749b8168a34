import { createCorrelatedNoise, createRandomGenerator } from '@streetglow/dev/simulation/random.ts';
import { describe, expect, it } from 'vitest';
import { analyzeTrack, createRun, overridePoints } from '../test/tracks.ts';

function measureGainMeters(getElevationMeters: (seconds: number) => number | null) {
  const points = createRun(1800).map((point, seconds) => ({ ...point, elevationMeters: getElevationMeters(seconds) }));
  return analyzeTrack(points).statistics.elevationGainMeters;
}

describe('elevation gain', () => {
  it('is null without elevations', () => {
    expect(measureGainMeters(() => null)).toBeNull();
  });

  it.each([
    { hillMeters: 40, expectedMeters: 120 },
    { hillMeters: 3, expectedMeters: 9 },
  ])('sums three hills of $hillMeters m from a precise sensor', ({ hillMeters, expectedMeters }) => {
    const gainMeters = measureGainMeters((seconds) => hillMeters * Math.sin((Math.PI * seconds) / 600) ** 2);
    expect(gainMeters! / expectedMeters).toBeCloseTo(1, 1);
  });

  it('is zero for a descent', () => {
    expect(measureGainMeters((seconds) => 500 - seconds / 10)).toBe(0);
  });

  it('stays under 10 m per kilometre on level ground with GPS noise', () => {
    expect(measureGainMeters(createCorrelatedNoise(createRandomGenerator(1), 3, 10))).toBeLessThan(54);
  });

  it('ignores a climb during a manual pause', () => {
    const levelPoints = overridePoints(createRun(200), { elevationMeters: 0 });
    const points = overridePoints(levelPoints, { elevationMeters: 300, recordingIntervalIndex: 1 }, 100);
    expect(analyzeTrack(points).statistics.elevationGainMeters).toBe(0);
  });
});
