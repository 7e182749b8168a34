import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_OPTIONS } from '../test/arbitraries.ts';
import type { PointRange } from './activity.ts';
import { intersectRanges } from './point-ranges.ts';

const MAX_INDEX = 30;
const rangesArbitrary = fc.array(fc.record({ startIndex: fc.nat(MAX_INDEX), endIndex: fc.nat(MAX_INDEX) }));

/** A whole position is a point, and a half position is the edge between two points. */
function listCoveredPositions(ranges: PointRange[]) {
  return Array.from({ length: 2 * MAX_INDEX + 1 }, (_, index) => index / 2).filter((position) =>
    ranges.some(({ startIndex, endIndex }) => startIndex <= position && position <= endIndex),
  );
}

describe('intersectRanges', () => {
  it('covers exactly the points and edges that both inputs cover', async () => {
    const property = fc.property(rangesArbitrary, rangesArbitrary, (first, second) => {
      const secondPositions = listCoveredPositions(second);
      const expectedPositions = listCoveredPositions(first).filter((position) => secondPositions.includes(position));
      expect(listCoveredPositions(intersectRanges(first, second))).toEqual(expectedPositions);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('merges unordered, overlapping ranges', () => {
    const ranges = [
      { startIndex: 4, endIndex: 9 },
      { startIndex: 0, endIndex: 5 },
    ];
    expect(intersectRanges(ranges, [{ startIndex: 2, endIndex: 20 }])).toEqual([{ startIndex: 2, endIndex: 9 }]);
  });
});
