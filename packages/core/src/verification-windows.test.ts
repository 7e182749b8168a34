import { describe, expect, it } from 'vitest';
import { analyzeTrack, createRun, createRunLeg, createTrack, getEastExtents, overridePoints } from '../test/tracks.ts';
import { analyzeActivity, type ActivityAnalysis } from './activity-analysis.ts';
import { buildTraceLines } from './trimming.ts';

// At 6 m between counted points a window is 204 m, so this leg is exactly ten windows.
const TEN_WINDOW_LEG = createRunLeg(680);

function getVerifiedExtents(analysis: ActivityAnalysis) {
  return getEastExtents(buildTraceLines(analysis, analysis.verifiedRanges));
}

describe('verification windows', () => {
  it('verifies the whole of a steady run', () => {
    expect(analyzeTrack(createRun(1000)).verifiedRanges).toEqual([{ startIndex: 0, endIndex: 1000 }]);
  });

  it('excludes a slow drive after a run, and the window before it', () => {
    const analysis = analyzeTrack(createTrack(TEN_WINDOW_LEG, { seconds: 200, metersPerSecond: 6 }));
    expect(getVerifiedExtents(analysis)).toEqual([[0, 1836]]);
  });

  it('reports the excluded length', () => {
    const analysis = analyzeTrack(createTrack(TEN_WINDOW_LEG, { seconds: 200, metersPerSecond: 6 }));
    expect(analysis.statistics.unverifiedMeters).toBeCloseTo(1404);
  });

  it('excludes a window above 8 m/s with its two neighbours, whatever its steps', () => {
    const points = createTrack(
      TEN_WINDOW_LEG,
      { seconds: 17, metersPerSecond: 12, stepsPerSecond: 12 },
      TEN_WINDOW_LEG,
    );
    expect(getVerifiedExtents(analyzeTrack(points))).toEqual([
      [0, 1836],
      [2448, 4284],
    ]);
  });

  it('interpolates step counts that arrive three minutes apart', () => {
    const points = createRun(1080).map((point, seconds) => ({
      ...point,
      cumulativeStepCount: 540 * Math.floor(seconds / 180),
    }));
    expect(getVerifiedExtents(analyzeTrack(points))).toEqual([[0, 3240]]);
  });

  it('spreads a total without per-point steps over the moving time', () => {
    const track = createTrack(createRunLeg(500), { seconds: 3000, metersPerSecond: 0 }, createRunLeg(500));
    const points = overridePoints(track, { cumulativeStepCount: null });
    expect(getVerifiedExtents(analyzeActivity({ type: 'run', points, stepCount: 3000 }))).toEqual([[0, 3000]]);
  });

  it('credits steps that only the total includes to the end of the run', () => {
    const points = overridePoints(createRun(1000), { cumulativeStepCount: null }, 700);
    expect(getVerifiedExtents(analyzeActivity({ type: 'run', points, stepCount: 3000 }))).toEqual([[0, 3000]]);
  });

  it('excludes 60 s of a ride above 20 m/s with its two neighbours', () => {
    const steadyLeg = { seconds: 600, metersPerSecond: 6 };
    const analysis = analyzeTrack(createTrack(steadyLeg, { seconds: 60, metersPerSecond: 22 }, steadyLeg), 'ride');
    expect(getVerifiedExtents(analysis)).toEqual([
      [0, 3240],
      [5280, 8520],
    ]);
  });
});
