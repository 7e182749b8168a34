import { describe, expect, it } from 'vitest';
import { analyzeTrack, createTrack, type Leg } from '../test/tracks.ts';
import { computeSplits } from './splits.ts';

function computeSplitSeconds(splitMeters: number, ...legs: Leg[]) {
  return computeSplits(analyzeTrack(createTrack(...legs)), splitMeters).map((split) => Math.round(split.movingSeconds));
}

describe('computeSplits', () => {
  it('times each kilometre separately', () => {
    expect(
      computeSplitSeconds(1000, { seconds: 250, metersPerSecond: 4 }, { seconds: 125, metersPerSecond: 8 }),
    ).toEqual([250, 125]);
  });

  it('ends with the partial split', () => {
    const splits = computeSplits(analyzeTrack(createTrack({ seconds: 500, metersPerSecond: 4 })), 1609.344);
    expect(splits).toEqual([
      { distanceMeters: 1609.344, movingSeconds: expect.closeTo(402.336), isPartial: false },
      { distanceMeters: expect.closeTo(390.656), movingSeconds: expect.closeTo(97.664), isPartial: true },
    ]);
  });

  it('omits a remainder under 10 m', () => {
    expect(computeSplitSeconds(1000, { seconds: 252, metersPerSecond: 4 })).toEqual([250]);
  });

  it('excludes a rest', () => {
    const leg = { seconds: 126, metersPerSecond: 4 };
    expect(computeSplitSeconds(1000, leg, { seconds: 90, metersPerSecond: 0 }, leg)).toEqual([250]);
  });

  it('returns no splits for an empty track', () => {
    expect(computeSplits(analyzeTrack([]), 1000)).toEqual([]);
  });

  it('rejects a split length of zero', () => {
    expect(() => computeSplits(analyzeTrack([]), 0)).toThrow('splitMeters must be at least 10, received 0');
  });
});
