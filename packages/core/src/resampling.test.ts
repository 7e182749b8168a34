import { expect, it } from 'vitest';
import { computeDistanceMeters, offsetCoordinate } from './geometry.ts';
import { resampleLine } from './resampling.ts';

const ORIGIN = { lat: 0, lon: 0 };
const CORNER_LINE = [ORIGIN, ORIGIN, offsetCoordinate(ORIGIN, 50, 0), offsetCoordinate(ORIGIN, 50, 45)];

it('samples each multiple of the spacing and the end', () => {
  expect(resampleLine(CORNER_LINE, 40).map((sample) => Math.round(sample.distanceMeters))).toEqual([0, 40, 80, 95]);
});

it('measures the spacing around corners', () => {
  const sample = resampleLine(CORNER_LINE, 40)[2]!;
  expect(computeDistanceMeters(sample, offsetCoordinate(ORIGIN, 50, 30))).toBeCloseTo(0);
});

it('refuses a spacing of 0', () => {
  expect(() => resampleLine(CORNER_LINE, 0)).toThrow(RangeError);
});
