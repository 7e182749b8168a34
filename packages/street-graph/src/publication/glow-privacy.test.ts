import { findNearestPointOnSegment, offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { decodePolyline } from '@streetglow/core/polyline';
import type { HiddenCircle } from '@streetglow/core/privacy';
import { simulateTrackPoints } from '@streetglow/dev/simulation/track-points.ts';
import { computeGlow, createTileLoader, matchTraces } from '@streetglow/dev/streets/in-memory-glow.ts';
import { createRouteGenerator } from '@streetglow/dev/streets/route-generator.ts';
import { createStreetGrid } from '@streetglow/dev/streets/street-grid.ts';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };

/** The grid spans a tile corner. */
const ORIGIN = offsetCoordinate({ lat: 45, lon: 0 }, -950, -950);
const streets = createStreetGrid({ origin: ORIGIN, columnCount: 26, rowCount: 26, spacingMeters: 80 });
const routeGenerator = createRouteGenerator(streets);

const positionArbitrary = fc
  .tuple(fc.nat(2000), fc.nat(2000))
  .map(([eastMeters, northMeters]) => offsetCoordinate(ORIGIN, eastMeters, northMeters));
const routeArbitrary = fc
  .array(positionArbitrary, { minLength: 2, maxLength: 4 })
  .map((waypoints) => routeGenerator.findRoute(waypoints))
  .filter((route) => route.length > 1);
const noiseArbitrary = fc.record({ noiseMeters: fc.nat(20), seed: fc.nat() });
const circleArbitrary = fc.record({ center: positionArbitrary, radiusMeters: fc.integer({ min: 400, max: 1200 }) });

function simulateLines(route: Coordinate[], noise: { noiseMeters: number; seed: number }) {
  return [simulateTrackPoints({ route, movement: 'ride', startedAt: 0, ...noise }).points];
}

function intersectsCircle(polyline: string, { center, radiusMeters }: HiddenCircle) {
  const line = decodePolyline(polyline);
  return line
    .slice(1)
    .some((end, index) => findNearestPointOnSegment(center, line[index]!, end).distanceMeters <= radiusMeters);
}

describe.each([
  { description: 'on streets', loadTile: createTileLoader(streets) },
  {
    description: 'on a map that lacks most streets',
    loadTile: createTileLoader(streets.filter((_, index) => index % 3 === 0)),
  },
  { description: 'without street data', loadTile: createTileLoader([]) },
])('$description', ({ loadTile }) => {
  it.each([1, 2])('%i user(s) never light a segment, however much they upload', async (userCount) => {
    const uploadsArbitrary = fc.array(noiseArbitrary, { minLength: 3, maxLength: 12 });
    const property = fc.property(routeArbitrary, uploadsArbitrary, (route, uploads) => {
      const traces = uploads.map((noise, index) => ({
        userId: `user-${index % userCount}`,
        lines: simulateLines(route, noise),
      }));

      expect(computeGlow(loadTile, traces)).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('no contribution enters a hidden circle, even from an untrimmed line', async () => {
    const property = fc.property(routeArbitrary, noiseArbitrary, circleArbitrary, (route, noise, circle) => {
      const trace = { userId: 'owner', lines: simulateLines(route, noise), hiddenCircles: [circle] };

      const polylines = [...matchTraces(loadTile, [trace])].flatMap(([tileId, [contribution]]) => {
        const { segmentKeys, offNetworkLines } = contribution!;
        const shapes = loadTile(tileId).shapes.filter((shape) => segmentKeys.includes(shape.key));
        return [...shapes.map((shape) => shape.geometry), ...offNetworkLines];
      });

      fc.pre(polylines.length > 0);
      expect(polylines.filter((polyline) => intersectsCircle(polyline, circle))).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it("glow that needs a user never enters that user's hidden circle", async () => {
    const property = fc.property(routeArbitrary, noiseArbitrary, circleArbitrary, (route, noise, circle) => {
      const traces = [[circle], [], []].map((hiddenCircles, index) => ({
        userId: `user-${index}`,
        lines: simulateLines(route, { ...noise, seed: noise.seed + index }),
        hiddenCircles,
      }));

      const segments = computeGlow(loadTile, traces);

      fc.pre(segments.length > 0);
      expect(segments.filter((segment) => intersectsCircle(segment.geometry, circle))).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
