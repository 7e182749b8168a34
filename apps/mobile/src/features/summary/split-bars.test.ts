import type { RoutePoint } from '@streetglow/core/route-builder';
import { expect, it } from 'vitest';
import { buildSplitBars } from './split-bars.ts';

function buildTestRoute(...totals: [distanceMeters: number, movingSeconds: number][]): { routePoints: RoutePoint[] } {
  const start = { lat: 0, lon: 0, pointIndex: 0, recordedAt: 0, elevationMeters: null, connection: 'none' } as const;
  const laterPoints = totals.map(([distanceMeters, movingSeconds]) => ({ ...start, distanceMeters, movingSeconds }));
  return { routePoints: [{ ...start, distanceMeters: 0, movingSeconds: 0 }, ...laterPoints] };
}

it.each([
  ['metric', ['1', '2', '2.50']],
  ['imperial', ['1', '1.55']],
] as const)('labels each %s split with the distance at its end', (unitSystem, expectedLabels) => {
  expect(buildSplitBars(buildTestRoute([2500, 750]), unitSystem).map((bar) => bar.label)).toEqual(expectedLabels);
});

it('marks the fastest full split, not a faster partial one', () => {
  const bars = buildSplitBars(buildTestRoute([1000, 320], [2000, 620], [2100, 640]), 'metric');

  expect(bars.map((bar) => bar.isFastest)).toEqual([false, true, false]);
});

it('draws a faster split longer', () => {
  const bars = buildSplitBars(buildTestRoute([1000, 400], [2000, 650]), 'metric');

  expect(bars.map((bar) => bar.lengthFraction)).toEqual([0.25, 1]);
});

it('uses 10 km splits for 500 km', () => {
  const bars = buildSplitBars(buildTestRoute([500_000, 172_800]), 'metric');

  expect([bars.length, bars[0]?.label]).toEqual([50, '10']);
});
