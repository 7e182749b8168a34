import { describe, expect, it } from 'vitest';
import { analyzeTrack, createRun, createRunLeg, createTrack } from '../test/tracks.ts';
import { analyzeActivity } from './activity-analysis.ts';

describe('best efforts', () => {
  it('times each standard distance that the run covers', () => {
    expect(
      analyzeTrack(createTrack({ seconds: 5400, metersPerSecond: 4, stepsPerSecond: 3 })).statistics.bestEfforts,
    ).toEqual([
      { distanceMeters: 1000, durationSeconds: 250 },
      { distanceMeters: 5000, durationSeconds: 1250 },
      { distanceMeters: 10_000, durationSeconds: 2500 },
      { distanceMeters: 21_097.5, durationSeconds: 5274 },
    ]);
  });

  it('finds a fast kilometre between split boundaries', () => {
    const points = createTrack(
      createRunLeg(150),
      { seconds: 250, metersPerSecond: 4, stepsPerSecond: 3 },
      createRunLeg(150),
    );
    expect(analyzeTrack(points).statistics.bestEfforts).toEqual([{ distanceMeters: 1000, durationSeconds: 250 }]);
  });

  it('includes the time of a rest', () => {
    const points = createTrack(createRunLeg(200), { seconds: 60, metersPerSecond: 0 }, createRunLeg(200));
    expect(analyzeTrack(points).statistics.bestEfforts).toEqual([{ distanceMeters: 1000, durationSeconds: 393 }]);
  });

  it('ignores a drive after the run', () => {
    const points = createTrack(createRunLeg(1400), { seconds: 150, metersPerSecond: 12 });
    expect(analyzeTrack(points).statistics.bestEfforts).toEqual([{ distanceMeters: 1000, durationSeconds: 333 }]);
  });

  it('keeps the efforts of a run without step data', () => {
    expect(
      analyzeActivity({ type: 'run', points: createRun(400), stepCount: null }).statistics.bestEfforts,
    ).toHaveLength(1);
  });

  it.each([
    { type: 'walk', metersPerSecond: 3 },
    { type: 'ride', metersPerSecond: 6 },
    { type: 'run', metersPerSecond: 9 },
  ] as const)('has none for a $type at $metersPerSecond m/s', ({ type, metersPerSecond }) => {
    const points = createTrack({ seconds: 600, metersPerSecond, stepsPerSecond: 0.6 * metersPerSecond });
    expect(analyzeTrack(points, type).statistics.bestEfforts).toEqual([]);
  });
});
