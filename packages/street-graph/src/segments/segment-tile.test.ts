import { computeLineLengthMeters } from '@streetglow/core/polyline';
import { createTileLoader } from '@streetglow/dev/streets/in-memory-glow.ts';
import { buildOffsetLine, createWay } from '@streetglow/dev/streets/street-grid.ts';
import { expect, it } from 'vitest';
import type { WayRecord } from '../map-records.ts';
import { getTileCenter, getTileId } from '../tile-grid.ts';
import { splitEdge } from './edge-splitting.ts';

const TILE_ID = getTileId({ lat: 51, lon: 12 });
const TILE_CENTER = getTileCenter(TILE_ID);
const ROAD = createWay(TILE_CENTER, '0,0 190,0', { name: 'Road' });

function listShapes(ways: WayRecord[]) {
  return createTileLoader(ways)(TILE_ID).shapes;
}

it('splits an edge evenly into segments of at most 25 m', () => {
  const lines = splitEdge({ points: buildOffsetLine(TILE_CENTER, '0,0 30,0 30,30'), lengthMeters: 60 });

  expect(lines.map((line) => Math.round(computeLineLengthMeters(line)))).toEqual([20, 20, 20]);
});

it('keeps a road and drops the path beside it', () => {
  const path = createWay(TILE_CENTER, '0,12 190,12', { highway: 'footway', name: 'Path' });

  expect(new Set(listShapes([path, ROAD]).map((shape) => shape.name))).toEqual(new Set(['Road']));
});

it.each([
  ['more than 20 m from the road', '0,22 190,22', {}],
  ['across the road', '90,-10 90,10', {}],
  ['on another layer', '0,5 190,5', { bridge: 'yes' }],
])('keeps a path %s', (_description, offsets, tags) => {
  const path = createWay(TILE_CENTER, offsets, { highway: 'footway', name: 'Path', ...tags });

  expect(listShapes([path, ROAD]).map((shape) => shape.name)).toContain('Path');
});

it('keeps segment keys when a way gains a node between its junctions', () => {
  const editedRoad = createWay(TILE_CENTER, '0,0 80,1 190,0');

  expect(listShapes([editedRoad]).map((shape) => shape.key)).toEqual(listShapes([ROAD]).map((shape) => shape.key));
});

it('gives distinct keys to two ways between the same junctions', () => {
  const ways = [createWay(TILE_CENTER, '0,0 70,70 140,0'), createWay(TILE_CENTER, '0,0 70,-70 140,0')];

  expect(new Set(listShapes(ways).map((shape) => shape.key)).size).toBe(16);
});
