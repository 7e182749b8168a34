import { analyzeActivity } from '@streetglow/core/activity-analysis';
import { createLocalProjection } from '@streetglow/core/geometry';
import { computeLineLengthMeters } from '@streetglow/core/polyline';
import { describe, expect, it } from 'vitest';
import { buildLoopRoute, buildStraightRoute } from './routes.ts';
import { simulateTrackPoints } from './track-points.ts';

const START = { lat: 70, lon: 179.99 };
const OPTIONS = { route: buildLoopRoute({ start: START, lengthMeters: 5000 }), movement: 'run', startedAt: 0 } as const;

describe('simulateTrackPoints', () => {
  it('repeats for the same seed', () => {
    expect(simulateTrackPoints({ ...OPTIONS, seed: 3 })).toEqual(simulateTrackPoints({ ...OPTIONS, seed: 3 }));
  });

  it('differs for another seed', () => {
    expect(simulateTrackPoints({ ...OPTIONS, seed: 3 })).not.toEqual(simulateTrackPoints({ ...OPTIONS, seed: 4 }));
  });

  it('follows the whole route without noise', () => {
    const { points } = simulateTrackPoints({ ...OPTIONS, noiseMeters: 0 });
    expect(computeLineLengthMeters(points)).toBeCloseTo(5000, -1);
  });

  it('adds noise of the requested standard deviation', () => {
    const route = buildStraightRoute({ start: START, lengthMeters: 60_000 });
    const { points } = simulateTrackPoints({ ...OPTIONS, route, noiseMeters: 5 });
    const squaredErrorSum = points.map(createLocalProjection(START).project).reduce((sum, { y }) => sum + y ** 2, 0);
    expect(Math.sqrt(squaredErrorSum / points.length)).toBeCloseTo(5, 0);
  });

  it.each([
    { movement: 'run', type: 'run', verified: true },
    { movement: 'walk', type: 'walk', verified: true },
    { movement: 'ride', type: 'ride', verified: true },
    { movement: 'drive', type: 'run', verified: false },
    { movement: 'drive', type: 'ride', verified: false },
  ] as const)('yields verified $verified for a $movement recorded as a $type', ({ movement, type, verified }) => {
    const results = [0, 1.5, 5, 12].map(
      (noiseMeters) =>
        analyzeActivity({ type, ...simulateTrackPoints({ ...OPTIONS, movement, noiseMeters }) }).statistics.verified,
    );
    expect(results).toEqual([verified, verified, verified, verified]);
  });
});
