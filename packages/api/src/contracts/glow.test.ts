import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatBoundingBox, glowQuerySchema, snapToGlowArea } from './glow.ts';

const viewportArbitrary = fc
  .record({
    minLon: fc.double({ min: -540, max: 540, noNaN: true }),
    minLat: fc.double({ min: -90, max: 90, noNaN: true }),
    spanDegrees: fc.integer({ min: -12, max: 9 }).map((exponent) => 2 ** exponent),
  })
  .map(({ minLon, minLat, spanDegrees }) => ({
    minLon,
    minLat,
    maxLon: minLon + spanDegrees,
    maxLat: minLat + spanDegrees,
  }));

it('snaps any viewport to a box from which the server derives the same area', async () => {
  const property = fc.property(viewportArbitrary, (viewport) => {
    const area = snapToGlowArea(viewport);

    const { bbox } = glowQuerySchema.assert({ bbox: formatBoundingBox(area.bounds) });

    expect(formatBoundingBox(snapToGlowArea(bbox).bounds)).toBe(formatBoundingBox(area.bounds));
    expect(snapToGlowArea(bbox).zoom).toBe(area.zoom);
  });
  await fc.assert(property, { seed: 1, numRuns: 2000 });
});

it('hides where in a tile the viewport is', () => {
  const firstArea = snapToGlowArea({ minLon: 0.001, minLat: 45.001, maxLon: 0.0011, maxLat: 45.0011 });

  expect(snapToGlowArea({ minLon: 0.004, minLat: 45.004, maxLon: 0.005, maxLat: 45.005 })).toEqual(firstArea);
});

it('keeps an area across the antimeridian small', () => {
  const { bounds } = snapToGlowArea({ minLon: 179, minLat: 0, maxLon: -179, maxLat: 1 });

  expect(bounds).toEqual({ minLon: 178.59375, minLat: 0, maxLon: -178.59375, maxLat: 1.40625 });
});
