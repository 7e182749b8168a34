import { buildOffsetLine } from '@streetglow/dev/streets/street-grid.ts';
import { expect, it } from 'vitest';
import { computeOverlapShare, computeRepeatedShare, computeRoundness, createLoopShape } from './loop-shape.ts';

const SQUARE = '0,0 1000,0 1000,1000 0,1000 0,0';

function createShape(offsets: string) {
  return createLoopShape(buildOffsetLine({ lat: 45, lon: 7 }, offsets));
}

it.each([
  { description: 'a square', offsets: SQUARE, expectedShare: 0 },
  { description: 'an out-and-back on opposite sidewalks', offsets: '0,0 2000,0 2000,15 0,15 0,0', expectedShare: 0.5 },
  { description: 'a square at the end of a stem', offsets: `-2000,0 ${SQUARE} -2000,0`, expectedShare: 0.25 },
])('$description repeats $expectedShare of its length', ({ offsets, expectedShare }) => {
  expect(computeRepeatedShare(createShape(offsets))).toBeCloseTo(expectedShare, 1);
});

it('two squares with a common side overlap by a quarter', () => {
  const mirroredSquare = createShape('0,0 1000,0 1000,-1000 0,-1000 0,0');
  expect(computeOverlapShare(createShape(SQUARE), mirroredSquare)).toBeCloseTo(0.25, 1);
});

it('a square has a roundness of π/4', () => {
  expect(computeRoundness(createShape(SQUARE))).toBeCloseTo(0.785, 1);
});
