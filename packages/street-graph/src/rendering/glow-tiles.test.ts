import { createLocalProjection } from '@streetglow/core/geometry';
import { computeLineLengthMeters, decodePolyline, encodePolyline } from '@streetglow/core/polyline';
import { buildOffsetLine } from '@streetglow/dev/streets/street-grid.ts';
import { expect, it } from 'vitest';
import { splitEdge } from '../segments/edge-splitting.ts';
import { getTileCenter, getTileId } from '../tile-grid.ts';
import { renderArea, renderDetailTiles, renderParentTile, type EncodedGlowLine } from './glow-tiles.ts';

const TILE_ID = getTileId({ lat: 51, lon: 12 });
const TILE_CENTER = getTileCenter(TILE_ID);

function getLevel(intensity: number) {
  return Math.ceil(intensity * 4);
}

function createLine(offsets: string, userCount = 3): EncodedGlowLine {
  return { segmentId: offsets, userCount, geometry: encodePolyline(buildOffsetLine(TILE_CENTER, offsets)) };
}

/** Splits the lines into segments and renders them at the most detailed zoom. */
function renderStreets(...lines: EncodedGlowLine[]) {
  const segments = lines.flatMap((line) => {
    const points = decodePolyline(line.geometry);
    const parts = splitEdge({ points, lengthMeters: computeLineLengthMeters(points) });
    return parts.map((part) => ({ ...line, geometry: encodePolyline(part) }));
  });
  return renderArea(16, [...renderDetailTiles(TILE_ID, segments).values()], getLevel);
}

/** Formats each polyline as offsets from west to east, rounded to 5 m. */
function formatShapes(polylines: { geometry: string }[]) {
  return polylines.map(({ geometry }) => {
    const points = decodePolyline(geometry).map(createLocalProjection(TILE_CENTER).project);
    if (points[0]!.x > points.at(-1)!.x) points.reverse();
    return points.map(({ x, y }) => `${Math.round(x / 5) * 5},${Math.round(y / 5) * 5}`).join(' ');
  });
}

it('merges the segments of a street across tiles into one simplified polyline', () => {
  expect(formatShapes(renderStreets(createLine('-600,50 600,50')))).toEqual(['-600,50 600,50']);
});

it('continues straight through a junction', () => {
  const polylines = renderStreets(createLine('0,50 200,50'), createLine('200,50 250,250'), createLine('200,50 400,50'));

  expect(formatShapes(polylines)).toEqual(['0,50 400,50', '200,50 250,250']);
});

it('bridges a gap of one segment', () => {
  expect(formatShapes(renderStreets(createLine('0,50 200,50'), createLine('225,50 400,50')))).toEqual(['0,50 400,50']);
});

it('leaves a gap of 50 m open', () => {
  expect(renderStreets(createLine('0,50 200,50'), createLine('250,50 400,50'))).toHaveLength(2);
});

it('removes a short spur', () => {
  const polylines = renderStreets(createLine('0,50 200,50'), createLine('200,50 200,70'), createLine('200,50 400,50'));

  expect(formatShapes(polylines)).toEqual(['0,50 400,50']);
});

it('gives each level the intensity log(1 + count) / log(1 + highest count)', () => {
  const polylines = renderStreets(createLine('0,50 200,50', 15), createLine('200,50 400,50', 3));

  expect(polylines.map((polyline) => polyline.intensity)).toEqual([1, 0.5]);
});

it('does not split a line for a change of level on one segment', () => {
  const lines = [createLine('0,50 200,50', 15), createLine('200,50 220,50', 3), createLine('220,50 400,50', 15)];

  expect(renderStreets(...lines)).toHaveLength(1);
});

it('returns the longest 300 of equally bright polylines', () => {
  const lines = Array.from({ length: 310 }, (_, row) => createLine(`0,${row * 30} ${500 + row * 5},${row * 30}`));

  const polylines = renderArea(14, [{ maxUserCount: 3, lines }], getLevel);

  expect(polylines.map((polyline) => polyline.segmentId)).toEqual(
    lines
      .slice(10)
      .map((line) => line.segmentId)
      .reverse(),
  );
});

it('ranks a bright street above a dim one five times as long', () => {
  const polylines = renderStreets(createLine('-500,300 500,300', 3), createLine('0,50 200,50', 63));

  expect(formatShapes(polylines)).toEqual(['0,50 200,50', '-500,300 500,300']);
});

it('keeps few of the lines that fall on the same pixels', () => {
  const lines = Array.from({ length: 50 }, (_, row) => createLine(`0,${row * 30} 500,${row * 30}`));

  const tile = renderParentTile(getTileId(TILE_CENTER, 4), 4, [{ maxUserCount: 3, lines }]);

  expect(tile.lines).toHaveLength(1);
});

it('gives a loop that is smaller than a pixel a drawable length', () => {
  const [polyline] = renderArea(2, [{ maxUserCount: 3, lines: [createLine('0,0 200,0 200,200 0,0')] }], getLevel);

  expect(computeLineLengthMeters(decodePolyline(polyline!.geometry))).toBeGreaterThan(0);
});
