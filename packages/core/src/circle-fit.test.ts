import { createRandomGenerator, type RandomGenerator } from '@streetglow/dev/simulation/random.ts';
import { describe, expect, it } from 'vitest';
import { analyzeTrack, createPoint, createTrimSettings } from '../test/tracks.ts';
import type { ActivityAnalysis } from './activity-analysis.ts';
import { createLocalProjection, offsetCoordinate, type Coordinate, type PlanarPoint } from './geometry.ts';
import { computeHiddenCircles } from './hidden-circles.ts';
import type { HiddenCircle } from './privacy.ts';
import { buildTraceLines, computeVisibleRanges } from './trimming.ts';

type CircleStrategy = (analysis: ActivityAnalysis, home: Coordinate, offsetSecret: string) => HiddenCircle[];

const HOME_COUNT = 500;
const SEARCH_RADIUS_METERS = 50;

const computeCentredCircle: CircleStrategy = (_analysis, home) => [{ center: home, radiusMeters: 400 }];

const computeEndCircles: CircleStrategy = (analysis, _home, offsetSecret) =>
  computeHiddenCircles(analysis, createTrimSettings({ offsetSecret }));

const computeZoneAndEndCircles: CircleStrategy = (analysis, home, offsetSecret) =>
  computeHiddenCircles(
    analysis,
    createTrimSettings({ offsetSecret, zones: [{ ...home, id: 'home', kind: 'home', radiusMeters: 400 }] }),
  );

/** A straight 1.8 km run from `home` in a random direction, with 3 m of noise. */
function simulateRun(home: Coordinate, random: RandomGenerator) {
  const angleRadians = random.sampleFloat(0, 2 * Math.PI);
  return Array.from({ length: 90 }, (_, index) => {
    const eastMeters = index * 20 * Math.cos(angleRadians) + 3 * random.sampleGaussian();
    const northMeters = index * 20 * Math.sin(angleRadians) + 3 * random.sampleGaussian();
    return createPoint(index * 6, 0, offsetCoordinate(home, eastMeters, northMeters));
  });
}

/** Returns the centre of the algebraic least-squares circle (Kåsa's method). */
function fitCircleCenter(points: PlanarPoint[]): PlanarPoint {
  function computeMean(getValue: (point: PlanarPoint) => number) {
    return points.reduce((sum, point) => sum + getValue(point), 0) / points.length;
  }
  const meanX = computeMean(({ x }) => x);
  const meanY = computeMean(({ y }) => y);
  const varianceX = computeMean(({ x }) => (x - meanX) ** 2);
  const varianceY = computeMean(({ y }) => (y - meanY) ** 2);
  const covariance = computeMean(({ x, y }) => (x - meanX) * (y - meanY));
  const momentX = computeMean(({ x, y }) => (x - meanX) * (x ** 2 + y ** 2)) / 2;
  const momentY = computeMean(({ x, y }) => (y - meanY) * (x ** 2 + y ** 2)) / 2;
  const determinant = varianceX * varianceY - covariance ** 2;
  return {
    x: (momentX * varianceY - momentY * covariance) / determinant,
    y: (momentY * varianceX - momentX * covariance) / determinant,
  };
}

function measureLocatedHomeRatio(computeCircles: CircleStrategy, runCount: number) {
  const random = createRandomGenerator(7);
  const errorsMeters = Array.from({ length: HOME_COUNT }, (_, homeIndex) => {
    const home = { lat: random.sampleFloat(-70, 70), lon: random.sampleFloat(-180, 180) };
    const offsetSecret = homeIndex.toString(16).padStart(64, '0');
    const traceStarts = Array.from({ length: runCount }, () => {
      const analysis = analyzeTrack(simulateRun(home, random));
      const visibleRanges = computeVisibleRanges(analysis, computeCircles(analysis, home, offsetSecret));
      return buildTraceLines(analysis, visibleRanges)[0]![0]!;
    });
    const { x, y } = fitCircleCenter(traceStarts.map(createLocalProjection(home).project));
    return Math.hypot(x, y);
  });
  return errorsMeters.filter((errorMeters) => errorMeters <= SEARCH_RADIUS_METERS).length / HOME_COUNT;
}

describe('a circle fitted to trace ends', () => {
  it('locates over 90% of homes whose hidden circle is not displaced', () => {
    expect(measureLocatedHomeRatio(computeCentredCircle, 5)).toBeGreaterThan(0.9);
  });

  it.each([
    { name: 'default settings', computeCircles: computeEndCircles, runCount: 5 },
    { name: 'default settings', computeCircles: computeEndCircles, runCount: 20 },
    { name: 'a home zone', computeCircles: computeZoneAndEndCircles, runCount: 20 },
  ])('locates at most one home in ten from $runCount runs with $name', ({ computeCircles, runCount }) => {
    expect(measureLocatedHomeRatio(computeCircles, runCount)).toBeLessThanOrEqual(0.1);
  });
});
