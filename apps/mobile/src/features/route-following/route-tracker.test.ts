import { simulateTrackPoints } from '@streetglow/dev/simulation/track-points.ts';
import { buildOffsetLine } from '@streetglow/dev/streets/street-grid.ts';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Position } from '../recording/recording.ts';
import { createRouteTracker } from './route-tracker.ts';

const ORIGIN = { lat: 52.52, lon: 13.4 };
const LOOP = '0,0 1000,0 1000,1000 0,1000 0,0';
const OUT_AND_BACK = '0,0 2000,0 0,0';
const CROSSING = '0,0 1000,0 1000,500 500,500 500,-1000';
const LOOP_WITH_STEM = `-1000,0 ${LOOP} -1000,0`;
const THREE_LAPS = `${LOOP} ${LOOP} ${LOOP}`;

function simulatePoints(path: string, noiseMeters = 3, seed = 1) {
  return simulateTrackPoints({ route: buildOffsetLine(ORIGIN, path), movement: 'run', startedAt: 0, noiseMeters, seed })
    .points;
}

function computeProgress(route: string, points: Position[]) {
  return createRouteTracker(buildOffsetLine(ORIGIN, route)).computeProgress(points);
}

/** Feeds the points one at a time, and returns each status once per period. */
function listStatuses(route: string, points: Position[]) {
  const tracker = createRouteTracker(buildOffsetLine(ORIGIN, route));
  const statuses = points.map((_, index) => tracker.computeProgress(points.slice(0, index + 1)).status);
  return statuses.filter((status, index) => status !== statuses[index - 1]);
}

describe('the distance left', () => {
  it.each([
    ['at the start of a loop', LOOP, '0,0 15,0', 4000],
    ['part of the way round a loop', LOOP, '0,0 1000,0 1000,500', 2500],
    ['the other way round a loop', LOOP, '0,0 0,1000 500,1000', 2500],
    ['the other way round a loop after its stem', LOOP_WITH_STEM, '-1000,0 0,0 0,500', 4500],
    ['on the way out', OUT_AND_BACK, '0,0 1500,0', 2500],
    ['on the way back', OUT_AND_BACK, '0,0 2000,0 1500,0', 1500],
    ['after turning back early', OUT_AND_BACK, '0,0 1000,0 700,0', 700],
    ['at a crossing for the first time', CROSSING, '0,0 500,0', 3000],
    ['at a crossing for the second time', CROSSING, '0,0 1000,0 1000,500 500,500 500,0', 1000],
    ['from the far end of a one-way route', CROSSING, '500,-1000 500,-500', 3000],
    ['in the second of three laps', THREE_LAPS, `${LOOP} 500,0`, 7500],
    ['after a shortcut', LOOP, '0,0 500,0 500,1000 200,1000', 1200],
    ['after a detour on the way out', OUT_AND_BACK, '0,0 500,0 500,300 1000,300 1000,0 1200,0', 2800],
    ['after reaching the start along the last street', LOOP, '0,200 0,0 300,0', 3700],
  ])('is right %s', (_description, route, path, expectedMeters) => {
    expect(computeProgress(route, simulatePoints(path)).remainingMeters).toBeCloseTo(expectedMeters, -2);
  });
});

describe('the status', () => {
  it.each([
    ['before the route is reached', '-500,-500 -200,-200', ['approaching']],
    ['on the opposite sidewalk', '0,-20 900,-20', ['approaching', 'on_route']],
    ['on a detour', '0,0 300,0 300,-200 600,-200 600,0 900,0', ['approaching', 'on_route', 'off_route', 'on_route']],
    ['along the limit of the route', '0,0 100,0 100,-70 150,-45 900,-45', ['approaching', 'on_route', 'off_route']],
    ['beyond the end', `${LOOP} 0,-500`, ['approaching', 'on_route', 'completed']],
  ])('changes once per event %s', (_description, path, expectedStatuses) => {
    expect(listStatuses(LOOP, simulatePoints(path))).toEqual(expectedStatuses);
  });

  it.each([
    { description: 'five outliers', fixCount: 5, accuracyMeters: 5 },
    { description: 'a minute of inaccurate fixes', fixCount: 60, accuracyMeters: 65 },
  ])('ignores $description', ({ fixCount, accuracyMeters }) => {
    const points = simulatePoints('0,0 900,0');
    const displacedPoints = points
      .splice(-fixCount)
      .map((point) => ({ ...point, lat: point.lat - 0.002, accuracyMeters }));
    expect(computeProgress(LOOP, [...points, ...displacedPoints]).status).toBe('on_route');
  });

  it('never leaves the route through GPS noise alone', async () => {
    const routeArbitrary = fc.constantFrom(LOOP, OUT_AND_BACK, CROSSING);
    const property = fc.property(routeArbitrary, fc.nat(12), fc.nat(), (route, noiseMeters, seed) => {
      expect(listStatuses(route, simulatePoints(route, noiseMeters, seed))).not.toContain('off_route');
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
