import { expect, it } from 'vitest';
import {
  computeRegionWidthMeters,
  createRegionAround,
  fitRegionToCircle,
  fitRegionToLines,
  getRegionBounds,
  addVerticalPadding,
  isInsideRegion,
} from './map-region.ts';

it('doubles the longitude span at 60° latitude', () => {
  const { latDelta, lonDelta } = createRegionAround({ lat: 60, lon: 10 }, 1000);

  expect(lonDelta / latDelta).toBeCloseTo(2);
});

it('fits a circle with a margin', () => {
  expect(computeRegionWidthMeters(fitRegionToCircle({ lat: 52, lon: 13 }, 400))).toBeCloseTo(1000);
});

it('fits a line across the antimeridian the short way', () => {
  const line = [
    { lat: -17, lon: 179 },
    { lat: -15, lon: -177 },
  ];

  expect(fitRegionToLines([line])).toEqual({ lat: -16, lon: -179, latDelta: 2.5, lonDelta: 5 });
});

it('fits a single point into the minimum span', () => {
  expect(computeRegionWidthMeters(fitRegionToLines([[{ lat: 52, lon: 13 }]])!)).toBeCloseTo(300);
});

it('returns no region for empty lines', () => {
  expect(fitRegionToLines([[]])).toBeNull();
});

it.each([
  [
    { lat: 0, lon: 179, latDelta: 2, lonDelta: 4 },
    { minLon: 177, minLat: -1, maxLon: -179, maxLat: 1 },
  ],
  [
    { lat: 40, lon: 10, latDelta: 120, lonDelta: 400 },
    { minLon: -180, minLat: -20, maxLon: 180, maxLat: 90 },
  ],
])('returns valid bounds for %j', (region, expectedBounds) => {
  expect(getRegionBounds(region)).toEqual(expectedBounds);
});

it.each([
  [-179.5, true],
  [-178, false],
])('tests longitude %d against a region across the antimeridian', (lon, expectedResult) => {
  expect(isInsideRegion({ lat: 0, lon }, { lat: 0, lon: 179, latDelta: 2, lonDelta: 4 })).toBe(expectedResult);
});

it('extends a region under unequal padding', () => {
  const padding = { top: 200, right: 0, bottom: 100, left: 0 };

  const region = addVerticalPadding({ lat: 50, lon: 10, latDelta: 4, lonDelta: 5 }, padding, 700);

  expect(region).toEqual({ lat: 50.5, lon: 10, latDelta: 7, lonDelta: 5 });
});
