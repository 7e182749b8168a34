import { buildEdgesByTile } from '@streetglow/dev/streets/in-memory-glow.ts';
import { buildOffsetLine, createWay } from '@streetglow/dev/streets/street-grid.ts';
import { expect, it } from 'vitest';
import type { MapRecord } from '../map-records.ts';
import { getTileCenter, getTileId } from '../tile-grid.ts';

const TILE_CENTER = getTileCenter(getTileId({ lat: 51, lon: 12 }));

function buildEdges(records: MapRecord[]) {
  return [...buildEdgesByTile(records).values()].flat();
}

function listEdgeLengths(records: MapRecord[]) {
  return buildEdges(records).map((edge) => Math.round(edge.lengthMeters));
}

it('splits a way at junctions and not at other nodes', () => {
  const ways = [createWay(TILE_CENTER, '0,0 50,0 100,0 300,0'), createWay(TILE_CENTER, '100,0 100,70')];

  expect(listEdgeLengths(ways)).toEqual([100, 200, 70]);
});

it('keeps the overlap of two truncated copies of a way once', () => {
  const ways = [createWay(TILE_CENTER, '0,0 100,0 200,0'), createWay(TILE_CENTER, '100,0 200,0 250,0')];

  expect(listEdgeLengths(ways)).toEqual([200, 50]);
});

it.each([0, 180])('joins the parts of a way on the tile border at longitude %i', (lon) => {
  const [westEdge, eastEdge] = buildEdges([createWay({ lat: 10, lon }, '-100,0 200,30')]);

  expect(westEdge!.endNodeId).toBe(eastEdge!.startNodeId);
});

it.each([
  ['inside a park', '10,10 50,10', true],
  ['in a hole of the park', '140,150 160,150', false],
  ['outside the park', '310,10 350,10', false],
])('tells whether an edge %s is in it', (_description, offsets, expectedIsInPark) => {
  const boundaryOffsets = ['0,0 300,0 300,300', '0,0 0,300 300,300', '100,100 200,100 200,200 100,200 100,100'];
  const boundaries = boundaryOffsets.map((boundary) => buildOffsetLine(TILE_CENTER, boundary));

  const [edge] = buildEdges([{ recordType: 'park', boundaries }, createWay(TILE_CENTER, offsets)]);

  expect(edge!.isInPark).toBe(expectedIsInPark);
});
