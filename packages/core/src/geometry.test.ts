import { describe, expect, it } from 'vitest';
import { getPosition, ORIGIN } from '../test/tracks.ts';
import {
  computeBearingDegrees,
  computeBoundingBox,
  computeDistanceMeters,
  createLocalProjection,
  findNearestPointOnSegment,
  interpolateCoordinate,
} from './geometry.ts';

const WEST_OF_ANTIMERIDIAN = { lat: 0, lon: 179.5 };
const EAST_OF_ANTIMERIDIAN = { lat: 0, lon: -179.5 };

describe('computeDistanceMeters', () => {
  it.each([
    { name: 'along a meridian', start: { lat: 70, lon: 5 }, end: { lat: 71, lon: 5 } },
    { name: 'across the antimeridian', start: WEST_OF_ANTIMERIDIAN, end: EAST_OF_ANTIMERIDIAN },
    { name: 'over the pole', start: { lat: 89.5, lon: 0 }, end: { lat: 89.5, lon: 180 } },
  ])('measures one degree $name', ({ start, end }) => {
    expect(computeDistanceMeters(start, end)).toBeCloseTo(111_195, 0);
  });
});

describe('computeBearingDegrees', () => {
  it.each([
    [0, 100, 0],
    [100, 100, 45],
    [0, -100, 180],
    [-100, 0, 270],
  ])('gives %i m east and %i m north a bearing of %i°', (eastMeters, northMeters, expectedDegrees) => {
    expect(computeBearingDegrees(ORIGIN, getPosition(eastMeters, northMeters))).toBeCloseTo(expectedDegrees, 1);
  });
});

describe('interpolateCoordinate', () => {
  it('takes the short way across the antimeridian', () => {
    expect(interpolateCoordinate(WEST_OF_ANTIMERIDIAN, EAST_OF_ANTIMERIDIAN, 0.75)).toEqual({ lat: 0, lon: -179.75 });
  });
});

describe('createLocalProjection', () => {
  it('restores a planar point across the antimeridian at 70° north', () => {
    const { project, unproject } = createLocalProjection({ lat: 70, lon: 179.999 });
    expect(project(unproject({ x: 300, y: -400 }))).toEqual({ x: expect.closeTo(300), y: expect.closeTo(-400) });
  });
});

describe('findNearestPointOnSegment', () => {
  it.each([
    { name: 'beside the segment', target: getPosition(25, 30), end: getPosition(100), fraction: 0.25, meters: 30 },
    { name: 'beyond the end', target: getPosition(140, 30), end: getPosition(100), fraction: 1, meters: 50 },
    { name: 'near a segment of zero length', target: getPosition(30), end: ORIGIN, fraction: 0, meters: 30 },
  ])('handles a target $name', ({ target, end, fraction, meters }) => {
    expect(findNearestPointOnSegment(target, ORIGIN, end)).toMatchObject({
      fraction: expect.closeTo(fraction),
      distanceMeters: expect.closeTo(meters),
    });
  });
});

describe('computeBoundingBox', () => {
  it('returns null for no coordinates', () => {
    expect(computeBoundingBox([])).toBeNull();
  });

  it('has minLon above maxLon across the antimeridian', () => {
    const box = computeBoundingBox([EAST_OF_ANTIMERIDIAN, { lat: 2, lon: 179.9 }, WEST_OF_ANTIMERIDIAN]);
    expect(box).toEqual({ minLon: 179.5, minLat: 0, maxLon: -179.5, maxLat: 2 });
  });
});
