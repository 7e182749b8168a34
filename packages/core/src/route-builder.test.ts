import { describe, expect, it } from 'vitest';
import { analyzeTrack, createPoint, createRun, createRunLeg, createTrack, overridePoints } from '../test/tracks.ts';

function createRunWithRest(restSeconds: number) {
  return createTrack(createRunLeg(100), { seconds: restSeconds, metersPerSecond: 0 }, createRunLeg(100));
}

describe('distance', () => {
  it.each([
    { jitterMeters: 4, accuracyMeters: 3 },
    { jitterMeters: 19, accuracyMeters: 20 },
  ])('ignores $jitterMeters m of jitter at an accuracy of $accuracyMeters m', ({ jitterMeters, accuracyMeters }) => {
    const points = Array.from({ length: 60 }, (_, seconds) =>
      createPoint(seconds * 2, (seconds % 2) * jitterMeters, { accuracyMeters }),
    );
    expect(analyzeTrack(points).statistics.distanceMeters).toBe(0);
  });

  it('sums nothing across a manual pause', () => {
    const points = overridePoints(createRun(220), { recordingIntervalIndex: 1 }, 120).toSpliced(101, 19);
    expect(analyzeTrack(points).statistics).toMatchObject({ distanceMeters: expect.closeTo(600), movingSeconds: 200 });
  });
});

describe('moving time', () => {
  it.each([
    { restSeconds: 6, expectedSeconds: 206 },
    { restSeconds: 15, expectedSeconds: 200 },
    { restSeconds: 300, expectedSeconds: 200 },
  ])('is $expectedSeconds s with a rest of $restSeconds s', ({ restSeconds, expectedSeconds }) => {
    expect(analyzeTrack(createRunWithRest(restSeconds)).statistics.movingSeconds).toBe(expectedSeconds);
  });

  it('excludes a rest between counted points that poor accuracy puts 30 m apart', () => {
    const points = overridePoints(createRunWithRest(20), { accuracyMeters: 29 });
    expect(analyzeTrack(points).statistics.movingSeconds).toBe(200);
  });

  it('ignores a reported speed of zero', () => {
    expect(analyzeTrack(overridePoints(createRun(100), { speedMetersPerSecond: 0 })).statistics.movingSeconds).toBe(
      100,
    );
  });

  it('times drift before the first movement at walking speed', () => {
    const points = createTrack({ seconds: 280, metersPerSecond: 0.25 });
    const { distanceMeters, movingSeconds } = analyzeTrack(points).statistics;
    expect(distanceMeters / movingSeconds).toBeCloseTo(1.4, 1);
  });
});

describe('signal gaps', () => {
  it('counts the distance and time of a gap in motion', () => {
    const { statistics } = analyzeTrack(createRun(300).toSpliced(101, 59));
    expect(statistics).toMatchObject({ distanceMeters: expect.closeTo(900), movingSeconds: 300 });
  });

  it('reports the count and length of gaps', () => {
    const { statistics } = analyzeTrack(overridePoints(createRun(300), { accuracyMeters: 90 }, 101, 160));
    expect(statistics).toMatchObject({ signalGapCount: 1, signalGapMeters: expect.closeTo(180) });
  });

  it('does not treat 30 s between fixes as a gap', () => {
    expect(analyzeTrack(createRun(300).toSpliced(101, 29)).statistics.signalGapCount).toBe(0);
  });

  it('counts nothing for a rest without fixes', () => {
    const points = createTrack(createRunLeg(100), { seconds: 100, metersPerSecond: 0.2 }, createRunLeg(100));
    const { statistics } = analyzeTrack(points.toSpliced(101, 99));
    expect(statistics).toMatchObject({ distanceMeters: expect.closeTo(600), movingSeconds: 200, signalGapCount: 0 });
  });
});
