import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { originArbitrary, PROPERTY_OPTIONS } from '../test/arbitraries.ts';
import {
  analyzeTrack,
  createRun,
  createTrimSettings,
  createNorthOffset,
  getPosition,
  ORIGIN,
  overridePoints,
} from '../test/tracks.ts';
import { computeDistanceMeters, type Coordinate } from './geometry.ts';
import {
  computeHiddenCircles,
  computeRecordingCircles,
  computeZoneCircles,
  isInsideHiddenCircle,
} from './hidden-circles.ts';
import type { PrivacyZone } from './privacy.ts';

function createZone(center: Coordinate, overrides: Partial<PrivacyZone> = {}): PrivacyZone {
  return { ...center, id: 'first', kind: 'home', radiusMeters: 400, ...overrides };
}

function computeZoneCircle(zone: PrivacyZone, offsetSecret = createTrimSettings().offsetSecret) {
  return computeZoneCircles(createTrimSettings({ zones: [zone], offsetSecret }))[0]!;
}

describe('computeZoneCircles', () => {
  it('adds 200 m to the radius', () => {
    expect(computeZoneCircle(createZone(ORIGIN)).radiusMeters).toBe(600);
  });

  it('displaces the centre by at most 200 m, so the configured circle stays hidden', async () => {
    const property = fc.property(originArbitrary, fc.stringMatching(/^[0-9a-f]{64}$/), (origin, offsetSecret) => {
      expect(computeDistanceMeters(origin, computeZoneCircle(createZone(origin), offsetSecret).center)).toBeLessThan(
        200.01,
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the offset when a zone is recreated a few metres away with another radius', () => {
    const original = computeZoneCircle(createZone(ORIGIN));
    const recreated = computeZoneCircle(createZone(getPosition(5), { id: 'second', radiusMeters: 900 }));
    expect(computeDistanceMeters(original.center, recreated.center)).toBeCloseTo(5);
  });

  it('gives another user another offset', () => {
    expect(computeZoneCircle(createZone(ORIGIN), '01').center).not.toEqual(
      computeZoneCircle(createZone(ORIGIN), '02').center,
    );
  });
});

describe('computeHiddenCircles', () => {
  it('gives the first and last fix the circles that zones there would have', () => {
    const circles = computeHiddenCircles(analyzeTrack(createRun(1001)), createTrimSettings());
    expect(circles).toEqual([ORIGIN, getPosition(3003)].map((center) => computeZoneCircle(createZone(center))));
  });

  it('returns only the zones when hideEnds is off', () => {
    const settings = createTrimSettings({ hideEnds: false, zones: [createZone(getPosition(1500))] });
    expect(computeHiddenCircles(analyzeTrack(createRun(1000)), settings)).toEqual(computeZoneCircles(settings));
  });

  it('returns no end circles without points', () => {
    expect(computeHiddenCircles(analyzeTrack([]), createTrimSettings())).toEqual([]);
  });

  it.each([1, 3, 20])('hides the real start after %i wrong first fixes', (fixCount) => {
    const analysis = analyzeTrack(overridePoints(createRun(1000), createNorthOffset(5000), 0, fixCount));
    expect(isInsideHiddenCircle(getPosition(350), computeHiddenCircles(analysis, createTrimSettings()))).toBe(true);
  });

  it.each([1, 3, 20])('hides the real finish before %i wrong last fixes', (fixCount) => {
    const analysis = analyzeTrack(overridePoints(createRun(1000), createNorthOffset(5000), 1001 - fixCount));
    expect(isInsideHiddenCircle(getPosition(2650), computeHiddenCircles(analysis, createTrimSettings()))).toBe(true);
  });

  it('hides the real start when a wrong first fix precedes a signal gap', () => {
    const points = overridePoints(createRun(1500), createNorthOffset(900), 0, 1).toSpliced(1, 299);
    const circles = computeHiddenCircles(analyzeTrack(points), createTrimSettings());
    expect(isInsideHiddenCircle(getPosition(1250), circles)).toBe(true);
  });
});

describe('computeRecordingCircles', () => {
  it.each([
    { name: 'is empty', points: [] },
    { name: 'has only wrong fixes', points: overridePoints(createRun(10), createNorthOffset(5000)) },
  ])('hides the latest fix while the route $name', ({ points }) => {
    const circles = computeRecordingCircles({ ...analyzeTrack(points), lastPosition: ORIGIN }, createTrimSettings());
    expect(isInsideHiddenCircle(ORIGIN, circles)).toBe(true);
  });

  it('returns only the circle of the start after 200 m', () => {
    const circles = computeRecordingCircles(analyzeTrack(createRun(70)), createTrimSettings());
    expect(circles).toEqual([computeZoneCircle(createZone(ORIGIN))]);
  });
});
