import { encodePolyline } from '@streetglow/core/polyline';
import { buildOffsetLine } from '@streetglow/dev/streets/street-grid.ts';
import { expect, it } from 'vitest';
import { getTileId } from '../tile-grid.ts';
import { createEdgeUserCountLookup } from './edge-user-counts.ts';

const ORIGIN = { lat: 51, lon: 12 };
const glowingRoad = { geometry: encodePolyline(buildOffsetLine(ORIGIN, '0,0 100,0')), userCount: 8 };

it.each([
  ['the glowing road', '0,0 100,0', 8],
  ['its sidewalk', '0,12 100,12', 8],
  ['an edge that glows for half its length', '50,0 150,0', 2],
  ['a cross street', '50,-50 50,50', 0],
  ['the next parallel street', '0,40 100,40', 0],
])('gives the user count of %s', (_description, offsets, expectedUserCount) => {
  const getUserCount = createEdgeUserCountLookup(getTileId(ORIGIN), [glowingRoad]);

  expect(getUserCount({ points: buildOffsetLine(ORIGIN, offsets), lengthMeters: 100 })).toBeCloseTo(expectedUserCount);
});
