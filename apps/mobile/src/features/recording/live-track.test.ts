import { computeLineLengthMeters } from '@streetglow/core/polyline';
import { accumulateTrack } from '@streetglow/core/track-accumulator';
import { buildLoopRoute } from '@streetglow/dev/simulation/routes.ts';
import { simulateTrackPoints } from '@streetglow/dev/simulation/track-points.ts';
import { expect, it } from 'vitest';
import { createLiveTrack } from './live-track.ts';

const route = buildLoopRoute({ start: { lat: 52.52, lon: 13.4 }, lengthMeters: 10_000 });
const { points } = simulateTrackPoints({ route, movement: 'run', startedAt: 0 });
const expectedTrack = accumulateTrack('run', points);

it('draws a long route as one simplified line and a short tail that continues it', () => {
  const { frozenLines, tail } = createLiveTrack('run', points).getLine();
  expect(frozenLines).toHaveLength(1);
  expect(frozenLines[0]!.length).toBeLessThan(expectedTrack.routePoints.length / 4);
  expect(tail.length).toBeLessThan(60);
  expect(tail[0]).toEqual(frozenLines[0]!.at(-1));
});

it('draws the whole route', () => {
  const { frozenLines, tail } = createLiveTrack('run', points).getLine();
  expect(computeLineLengthMeters([...frozenLines.flat(), ...tail])).toBeCloseTo(10_000, -2);
});

it('replaces the frozen lines for under 2% of fixes', () => {
  const track = createLiveTrack('run', []);
  const frozenLineVersions = new Set();
  for (const point of points) {
    track.addPoint(point);
    frozenLineVersions.add(track.getLine().frozenLines);
  }
  expect(frozenLineVersions.size).toBeLessThan(points.length * 0.02);
});

it('splits the line at a manual pause', () => {
  const pointsAfterPause = points.slice(100, 120).map((point) => ({ ...point, recordingIntervalIndex: 1 }));
  const { frozenLines, tail } = createLiveTrack('run', [...points.slice(0, 20), ...pointsAfterPause]).getLine();
  expect(frozenLines).toHaveLength(1);
  expect(points[100]).toMatchObject(tail[0]!);
});

it('does not rebuild a long track for one late point', () => {
  const track = createLiveTrack('run', points.toSpliced(-5, 1));
  const accumulator = track.getAccumulator();
  track.addPoint(points.at(-5)!);
  expect(track.getAccumulator()).toBe(accumulator);
});

it('replaces a signal gap by the late points that fill it', () => {
  const track = createLiveTrack('run', points.toSpliced(1000, 300));
  expect(track.getLine().hasSignalGap).toBe(true);
  for (const point of points.slice(1000, 1300)) track.addPoint(point);
  expect(track.getLine().hasSignalGap).toBe(false);
});
