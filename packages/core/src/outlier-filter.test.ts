import { describe, expect, it } from 'vitest';
import { createPoint, createRun, createNorthOffset, downsamplePoints, overridePoints } from '../test/tracks.ts';
import { accumulateTrack } from './track-accumulator.ts';

function createSparseTrack(eastPositionsMeters: number[]) {
  return eastPositionsMeters.map((eastMeters, index) => createPoint(index * 25, eastMeters));
}

describe('outlier filter', () => {
  it.each([
    { position: 'first', index: 0, expectedMeters: 675 },
    { position: 'second', index: 1, expectedMeters: 750 },
    { position: 'middle', index: 5, expectedMeters: 750 },
    { position: 'last', index: 10, expectedMeters: 675 },
  ])('drops a $position fix that is 300 m off but under the speed limit', ({ index, expectedMeters }) => {
    const points = overridePoints(downsamplePoints(createRun(250), 25), createNorthOffset(300), index, index + 1);
    expect(accumulateTrack('run', points).distanceMeters).toBeCloseTo(expectedMeters);
  });

  it('keeps the turnaround of a sparse out-and-back', () => {
    expect(accumulateTrack('run', createSparseTrack([0, 75, 150, 225, 150, 75, 0])).distanceMeters).toBeCloseTo(450);
  });

  it('keeps a sudden start after a rest', () => {
    expect(accumulateTrack('run', createSparseTrack([0, 0, 0, 100, 200, 300])).distanceMeters).toBeCloseTo(300);
  });

  it('measures a track of two distant fixes', () => {
    expect(accumulateTrack('run', createSparseTrack([0, 100])).distanceMeters).toBeCloseTo(100);
  });
});
