import { createLocalProjection, type Coordinate } from '@streetglow/core/geometry';
import { computeLineLengthMeters, decodePolyline } from '@streetglow/core/polyline';
import { simulateTrackPoints } from '@streetglow/dev/simulation/track-points.ts';
import { computeGlow, createTileLoader, type Trace } from '@streetglow/dev/streets/in-memory-glow.ts';
import { buildOffsetLine, createStreetGrid, createWay } from '@streetglow/dev/streets/street-grid.ts';
import { describe, expect, it } from 'vitest';
import type { PublishedSegment } from './published-segment.ts';

const ORIGIN = { lat: 51, lon: 12 };
const loadEmptyTile = createTileLoader([]);

function simulateThreeUsers(origin: Coordinate, offsets: string, noiseMeters = 4): Trace[] {
  const route = buildOffsetLine(origin, offsets);
  return [1, 2, 3].map((seed) => ({
    userId: `user-${seed}`,
    lines: [simulateTrackPoints({ route, movement: 'run', startedAt: 0, noiseMeters, seed }).points],
  }));
}

/** Creates one noiseless trace of 1 km for each distance north of the origin. */
function createParallelTraces(northings: number[]): Trace[] {
  return northings.map((north) => ({
    userId: `user-${north}`,
    lines: [buildOffsetLine(ORIGIN, `0,${north} 1000,${north}`)],
  }));
}

function computeGlowMeters(segments: PublishedSegment[]) {
  return segments.reduce((sum, { geometry }) => sum + computeLineLengthMeters(decodePolyline(geometry)), 0);
}

function listGlowPoints(segments: PublishedSegment[]) {
  return segments.flatMap(({ geometry }) => decodePolyline(geometry)).map(createLocalProjection(ORIGIN).project);
}

function collectNames(segments: PublishedSegment[]) {
  return new Set(segments.map((segment) => segment.name));
}

describe.each([
  { description: 'on a street', hasStreet: true },
  { description: 'without street data', hasStreet: false },
])('three users $description', ({ hasStreet }) => {
  it.each([
    ['across a tile corner', { lat: 45, lon: 0 }, '-800,-600 800,600'],
    ['along a tile border', { lat: 45, lon: 0 }, '-1000,0 1000,0'],
    ['at 70° latitude', { lat: 70, lon: 22.5 }, '-800,-600 800,600'],
    ['across the antimeridian', { lat: -16.8, lon: 180 }, '-800,-600 800,600'],
  ])('light 2 km once, except 50 m at each end, %s', (_description, origin, offsets) => {
    const loadTile = createTileLoader(hasStreet ? [createWay(origin, offsets)] : []);

    const glowMeters = computeGlowMeters(computeGlow(loadTile, simulateThreeUsers(origin, offsets)));

    expect(glowMeters).toBeGreaterThan(1800);
    expect(glowMeters).toBeLessThan(1920);
  });
});

describe('on streets', () => {
  it('lights no cross street under heavy noise', () => {
    const loadTile = createTileLoader(
      createStreetGrid({ origin: ORIGIN, columnCount: 15, rowCount: 5, spacingMeters: 80 }),
    );

    const segments = computeGlow(loadTile, simulateThreeUsers(ORIGIN, '0,160 1120,160', 12));

    expect(collectNames(segments)).toEqual(new Set(['Street 2']));
  });

  it('counts the users of the carriageway and of both sidewalks on the road', () => {
    const sidewalks = ['0,12 1000,12', '0,-12 1000,-12'].map((offsets) =>
      createWay(ORIGIN, offsets, { highway: 'footway' }),
    );
    const loadTile = createTileLoader([...sidewalks, createWay(ORIGIN, '0,0 1000,0', { name: 'Road' })]);

    const segments = computeGlow(loadTile, createParallelTraces([-12, 0, 12]));

    expect(computeGlowMeters(segments.filter((segment) => segment.name === 'Road'))).toBeGreaterThan(840);
  });

  it('lights a dead end that the users run out and back', () => {
    const ways = [createWay(ORIGIN, '0,0 500,0 1000,0'), createWay(ORIGIN, '500,0 500,200', { name: 'Pier' })];

    const segments = computeGlow(createTileLoader(ways), simulateThreeUsers(ORIGIN, '0,0 500,0 500,200 500,0 1000,0'));

    expect(computeGlowMeters(segments.filter((segment) => segment.name === 'Pier'))).toBeGreaterThan(170);
  });

  it('lights a road in a cutting rather than the street next to it', () => {
    const ways = [createWay(ORIGIN, '0,0 1000,0', { name: 'Cutting', layer: '-1' }), createWay(ORIGIN, '0,30 1000,30')];

    const segments = computeGlow(createTileLoader(ways), simulateThreeUsers(ORIGIN, '0,0 1000,0'));

    expect(collectNames(segments)).toEqual(new Set(['Cutting']));
  });

  it('lights an unmapped trail between two streets', () => {
    const ways = [
      createWay(ORIGIN, '0,0 500,0', { name: 'South' }),
      createWay(ORIGIN, '0,600 500,600', { name: 'North' }),
    ];

    const segments = computeGlow(createTileLoader(ways), simulateThreeUsers(ORIGIN, '0,0 400,0 400,600 0,600'));

    expect(collectNames(segments)).toEqual(new Set(['South', null, 'North']));
  });

  it('does not close the gap at a cut', () => {
    const lines = ['0,0 490,0', '510,0 1000,0'].map((offsets) => buildOffsetLine(ORIGIN, offsets));
    const traces = ['first', 'second', 'third'].map((userId) => ({ userId, lines }));

    const points = listGlowPoints(computeGlow(createTileLoader([createWay(ORIGIN, '0,0 1000,0')]), traces));

    expect(points.filter(({ x }) => x > 441 && x < 559)).toEqual([]);
  });
});

describe('without street data', () => {
  it('publishes the mean position, weighting each user equally', () => {
    const points = listGlowPoints(computeGlow(loadEmptyTile, createParallelTraces([0, 0, 0, 0, 6, 24])));

    expect(new Set(points.map(({ y }) => 2 * Math.round(y / 2)))).toEqual(new Set([10]));
  });

  it('lights a running track once, however many laps are run', () => {
    const lap = '0,0 90,0 125,35 90,70 0,70 -35,35';

    const glowMeters = computeGlowMeters(
      computeGlow(loadEmptyTile, simulateThreeUsers(ORIGIN, `-100,-40 ${lap} ${lap} ${lap} -100,-40`)),
    );

    expect(glowMeters).toBeGreaterThan(340);
    expect(glowMeters).toBeLessThan(480);
  });

  it('does not add up the users of trails that are 60 m apart', () => {
    expect(computeGlow(loadEmptyTile, createParallelTraces([0, 2, 60, 62]))).toEqual([]);
  });

  it('does not count a user who crosses the trail', () => {
    const crossingTrace = { userId: 'crossing', lines: [buildOffsetLine(ORIGIN, '500,-300 500,300')] };

    expect(computeGlow(loadEmptyTile, [...createParallelTraces([0, 2]), crossingTrace])).toEqual([]);
  });
});
