import { expect, it } from 'vitest';
import { createRoutePath } from './route-path.ts';

function createLine(...positions: [lat: number, lon: number][]) {
  return positions.map(([lat, lon]) => ({ lat, lon }));
}

it('draws north at the top, inside the padding', () => {
  expect(createRoutePath([createLine([0, 0], [1, 0])], 100, 10)).toBe('M50.0 90.0L50.0 10.0');
});

it('halves the width of a longitude degree at 60 degrees of latitude', () => {
  expect(createRoutePath([createLine([60, 0], [60.01, 0.01])], 100, 10)).toBe('M30.0 90.0L70.0 10.0');
});

it('continues eastwards across the antimeridian', () => {
  expect(createRoutePath([createLine([0, 179.99], [0, -179.99])], 100, 10)).toBe('M10.0 50.0L90.0 50.0');
});

it('starts a subpath for each line', () => {
  const lines = [createLine([0, 0], [0, 1]), createLine([0, 3], [0, 4])];

  expect(createRoutePath(lines, 100, 10)).toBe('M10.0 50.0L30.0 50.0M70.0 50.0L90.0 50.0');
});

it('centres a line of zero length', () => {
  expect(createRoutePath([createLine([5, 5], [5, 5])], 100, 10)).toBe('M50.0 50.0L50.0 50.0');
});

it('returns an empty path when no line has two points', () => {
  expect(createRoutePath([[], createLine([5, 5])], 100, 10)).toBe('');
});
