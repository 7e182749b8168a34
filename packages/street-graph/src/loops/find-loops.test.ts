import type { ActivityType } from '@streetglow/core/activity';
import { computeDistanceMeters, offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { resampleLine } from '@streetglow/core/resampling';
import { createFakeRoutingTileLoader } from '@streetglow/dev/fakes/fake-routing-tiles.ts';
import { buildEdgesByTile, computeGlow, createTileLoader } from '@streetglow/dev/streets/in-memory-glow.ts';
import { buildOffsetLine, createStreetGrid, createWay } from '@streetglow/dev/streets/street-grid.ts';
import { describe, expect, it } from 'vitest';
import type { MapRecord, OsmTags } from '../map-records.ts';
import { findLoops } from './find-loops.ts';
import { computeOverlapShare, computeRepeatedShare, createLoopShape } from './loop-shape.ts';

type SearchOptions = { start?: Coordinate; distanceMeters?: number; type?: ActivityType; glowingLine?: Coordinate[] };

/** Near a tile corner, so that loops cross tile borders. */
const ORIGIN = { lat: 44.999, lon: -0.001 };
/** A 4 km square, counterclockwise from the origin. */
const SQUARE_SIDES = ['0,0 1000,0', '1000,0 1000,1000', '1000,1000 0,1000', '0,1000 0,0'];
const SQUARE_LINE = buildOffsetLine(ORIGIN, SQUARE_SIDES.join(' '));

function createGridAround(center: Coordinate) {
  return createStreetGrid({
    origin: offsetCoordinate(center, -2000, -2000),
    columnCount: 41,
    rowCount: 41,
    spacingMeters: 100,
  });
}

/** `tags` apply to the eastern side. */
function createSquare(tags: OsmTags = {}) {
  return SQUARE_SIDES.map((offsets, index) => createWay(ORIGIN, offsets, index === 1 ? tags : {}));
}

function searchLoops(records: MapRecord[], options: SearchOptions = {}) {
  const { start = ORIGIN, distanceMeters = 4000, type = 'run', glowingLine } = options;
  const traces = glowingLine
    ? ['a', 'b', 'c'].map((userId) => ({ userId, lines: [resampleLine(glowingLine, 5)] }))
    : [];
  const glow = computeGlow(createTileLoader(records), traces);
  const loadTile = createFakeRoutingTileLoader(buildEdgesByTile(records), glow, type);
  return findLoops({ start, distanceMeters, loadTile, yieldToEventLoop: async () => {} });
}

function computeShareOnSquare(line: Coordinate[]) {
  return computeOverlapShare(createLoopShape(line), createLoopShape(SQUARE_LINE));
}

describe.each([
  { description: 'in a street grid', center: ORIGIN, northMeters: 0 },
  { description: 'on a coast', center: ORIGIN, northMeters: -2000 },
  { description: 'at 70° latitude', center: { lat: 70, lon: 20 }, northMeters: 0 },
  { description: 'across the antimeridian', center: { lat: -17, lon: 179.999 }, northMeters: 0 },
])('loops $description', async ({ center, northMeters }) => {
  const start = offsetCoordinate(center, 40, northMeters);
  const { loops } = await searchLoops(createGridAround(center), { start });
  const shapes = loops.map(({ line }) => createLoopShape(line));

  it('are three', () => {
    expect(loops).toHaveLength(3);
  });

  it('are within 5% of the distance', () => {
    expect(Math.max(...loops.map(({ lengthMeters }) => Math.abs(lengthMeters - 4000)))).toBeLessThanOrEqual(200);
  });

  it('start and end at the start, between two junctions', () => {
    const ends = loops.flatMap(({ line }) => [line[0]!, line.at(-1)!]);
    expect(Math.max(...ends.map((end) => computeDistanceMeters(end, start)))).toBeLessThan(1);
  });

  it('repeat no street', () => {
    expect(Math.max(...shapes.map(computeRepeatedShare))).toBeLessThan(0.02);
  });

  it('differ from each other', () => {
    const overlapShares = shapes.map((shape, index) => computeOverlapShare(shape, shapes.at(index - 1)!));
    expect(Math.max(...overlapShares)).toBeLessThan(0.6);
  });
});

describe('the best loop', () => {
  it('follows the glow', async () => {
    const { loops } = await searchLoops(createGridAround(ORIGIN), { glowingLine: SQUARE_LINE });
    expect(computeShareOnSquare(loops[0]!.line)).toBeGreaterThan(0.9);
  });

  it('stays in a park where nothing glows', async () => {
    const park: MapRecord = {
      recordType: 'park',
      boundaries: [buildOffsetLine(ORIGIN, '50,50 -1500,50 -1500,-1500 50,-1500 50,50')],
    };
    const { loops } = await searchLoops([...createGridAround(ORIGIN), park]);
    const parkCorner = offsetCoordinate(ORIGIN, 50, 50);
    expect(loops[0]!.line.filter(({ lat, lon }) => lat > parkCorner.lat || lon > parkCorner.lon)).toEqual([]);
  });

  it('reports its share on popular streets', async () => {
    const { loops } = await searchLoops(createSquare(), { glowingLine: SQUARE_LINE.slice(0, 4) });
    expect(loops[0]!.popularShare).toBeCloseTo(0.5, 1);
  });

  it('leaves and returns along the dead end that it starts on', async () => {
    const records = [...createSquare(), createWay(ORIGIN, '0,0 -600,0')];
    const { loops } = await searchLoops(records, { start: offsetCoordinate(ORIGIN, -500, 0), distanceMeters: 5000 });
    expect(loops[0]!.lengthMeters).toBeCloseTo(5000, -1);
  });

  it('starts on the street network, and not on a nearer isolated path', async () => {
    const records = [...createSquare(), createWay(ORIGIN, '450,50 550,50', { highway: 'footway' })];
    const { loops } = await searchLoops(records, { start: offsetCoordinate(ORIGIN, 500, 45) });
    expect(computeDistanceMeters(loops[0]!.line[0]!, offsetCoordinate(ORIGIN, 500, 0))).toBeLessThan(1);
  });
});

describe('access', () => {
  it.each<[ActivityType, OsmTags, number]>([
    ['run', { access: 'private' }, 0],
    ['run', { foot: 'no' }, 0],
    ['ride', { foot: 'no' }, 1],
    ['ride', { bicycle: 'no' }, 0],
    ['ride', { highway: 'footway' }, 0],
    ['ride', { highway: 'steps' }, 0],
    ['walk', { highway: 'steps' }, 1],
  ])('a %s that needs a way with %o has %i loop(s)', async (type, tags, expectedCount) => {
    const { loops } = await searchLoops(createSquare(tags), { type });
    expect(loops).toHaveLength(expectedCount);
  });

  it.each([
    { oneway: 'yes', expectedCorner: '1000,0' },
    { oneway: '-1', expectedCorner: '0,1000' },
  ])('a ride follows oneway=$oneway', async ({ oneway, expectedCorner }) => {
    const { loops } = await searchLoops(createSquare({ oneway }), { type: 'ride' });
    expect(computeDistanceMeters(loops[0]!.line[1]!, buildOffsetLine(ORIGIN, expectedCorner)[0]!)).toBeLessThan(1);
  });

  it('a run ignores one-way streets', async () => {
    const records = SQUARE_SIDES.map((offsets, index) =>
      createWay(ORIGIN, offsets, { oneway: index < 2 ? 'yes' : '-1' }),
    );
    expect((await searchLoops(records)).loops).toHaveLength(1);
  });
});

describe('without a loop', () => {
  it('reports missing street data', async () => {
    expect(await searchLoops([])).toEqual({ hasStreetData: false, loops: [] });
  });

  it('suggests no out-and-back on a single street', async () => {
    expect(await searchLoops([createWay(ORIGIN, '-2000,0 2000,0')])).toEqual({ hasStreetData: true, loops: [] });
  });

  it('adds no spur to reach the distance', async () => {
    const records = [...createSquare(), createWay(ORIGIN, '1000,1000 1350,1350')];
    expect((await searchLoops(records, { distanceMeters: 5000 })).loops).toEqual([]);
  });
});
