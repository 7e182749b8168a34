import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { originArbitrary, PROPERTY_OPTIONS, trackArbitrary } from '../test/arbitraries.ts';
import { createPoint, createRun, createRunLeg, createTrack, getTimestamp, overridePoints } from '../test/tracks.ts';
import type { TrackPoint } from './activity.ts';
import { offsetCoordinate } from './geometry.ts';
import { computeLineLengthMeters } from './polyline.ts';
import { accumulateTrack, createTrackAccumulator } from './track-accumulator.ts';

function recordPoints(points: readonly TrackPoint[]) {
  const accumulator = createTrackAccumulator('run');
  for (const point of points) accumulator.addPoint(point);
  return accumulator;
}

describe('addPoint', () => {
  it.each([0, -1])('rejects a point %i s after the previous one', (seconds) => {
    expect(() => recordPoints([createPoint(0, 0), createPoint(seconds, 3)])).toThrow(RangeError);
  });

  it.each([
    { accuracyMeters: 30, expectedMeters: 120 },
    { accuracyMeters: 31, expectedMeters: 0 },
    { accuracyMeters: null, expectedMeters: 120 },
  ])('measures $expectedMeters m at an accuracy of $accuracyMeters m', ({ accuracyMeters, expectedMeters }) => {
    const points = [0, 10, 20, 30].map((seconds) => createPoint(seconds, seconds * 4, { accuracyMeters }));
    expect(accumulateTrack('run', points).distanceMeters).toBeCloseTo(expectedMeters);
  });
});

describe('getLiveMetrics', () => {
  it('reports zero and unknown speeds before the first fix', () => {
    expect(recordPoints([]).getLiveMetrics(getTimestamp(60))).toEqual({
      distanceMeters: 0,
      movingSeconds: 0,
      isAutoPaused: false,
      currentSpeedMetersPerSecond: null,
      averageSpeedMetersPerSecond: null,
    });
  });

  it('advances the moving time between counted points', () => {
    expect(recordPoints(createRun(61)).getLiveMetrics(getTimestamp(62)).movingSeconds).toBe(62);
  });

  it.each([
    { restSeconds: 9, isAutoPaused: false },
    { restSeconds: 10, isAutoPaused: true },
  ])('reports isAutoPaused $isAutoPaused after standing for $restSeconds s', ({ restSeconds, isAutoPaused }) => {
    const points = createTrack(createRunLeg(60), { seconds: restSeconds, metersPerSecond: 0 });
    expect(recordPoints(points).getLiveMetrics(getTimestamp(60 + restSeconds)).isAutoPaused).toBe(isAutoPaused);
  });

  it('ends an auto-pause when movement resumes', () => {
    const points = createTrack(createRunLeg(60), { seconds: 60, metersPerSecond: 0 }, createRunLeg(2));
    expect(recordPoints(points).getLiveMetrics(getTimestamp(122)).isAutoPaused).toBe(false);
  });

  it('auto-pauses when fixes stop arriving', () => {
    const metrics = recordPoints(createRun(60)).getLiveMetrics(getTimestamp(75));
    expect(metrics).toMatchObject({ isAutoPaused: true, movingSeconds: 60, currentSpeedMetersPerSecond: null });
  });

  it('does not auto-pause while fixes are too inaccurate to use', () => {
    const points = overridePoints(createRun(120), { accuracyMeters: 60 }, 61);
    expect(recordPoints(points).getLiveMetrics(getTimestamp(120)).isAutoPaused).toBe(false);
  });

  it('does not auto-pause a walker whose accuracy puts counted points 25 s apart', () => {
    const points = overridePoints(createTrack({ seconds: 48, metersPerSecond: 1.02 }), { accuracyMeters: 25 });
    expect(recordPoints(points).getLiveMetrics(getTimestamp(48)).isAutoPaused).toBe(false);
  });

  it('stops the moving time during a manual pause', () => {
    const accumulator = recordPoints(createRun(60));
    accumulator.endInterval();
    expect(accumulator.getLiveMetrics(getTimestamp(65)).movingSeconds).toBe(60);
  });

  it('averages the current speed over the last 20 s', () => {
    const points = createTrack(createRunLeg(100), { seconds: 10, metersPerSecond: 6 });
    expect(recordPoints(points).getLiveMetrics(getTimestamp(110)).currentSpeedMetersPerSecond).toBeCloseTo(4.5);
  });
});

describe('accumulateTrack', () => {
  it('measures a straight line to within one edge anywhere on Earth', async () => {
    const property = fc.property(originArbitrary, fc.integer({ min: 1, max: 14 }), (origin, metersPerSecond) => {
      const points = Array.from({ length: 301 }, (_, seconds) =>
        createPoint(seconds, 0, offsetCoordinate(origin, seconds * metersPerSecond, 0)),
      );
      const errorMeters = accumulateTrack('run', points).distanceMeters - 300 * metersPerSecond;
      expect(Math.abs(errorMeters)).toBeLessThan(5.1);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never measures more than the unfiltered sum', async () => {
    const property = fc.property(trackArbitrary, (points) => {
      expect(accumulateTrack('run', points).distanceMeters).toBeLessThanOrEqual(computeLineLengthMeters(points) + 1e-6);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives each edge a moving time between zero and its elapsed time', async () => {
    const property = fc.property(trackArbitrary, (points) => {
      const { routePoints } = accumulateTrack('run', points);
      const invalidPoints = routePoints.slice(1).filter((point, index) => {
        const movingMs = (point.movingSeconds - routePoints[index]!.movingSeconds) * 1000;
        return !(movingMs >= 0 && movingMs <= point.recordedAt - routePoints[index]!.recordedAt + 1);
      });
      expect(invalidPoints).toEqual([]);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
