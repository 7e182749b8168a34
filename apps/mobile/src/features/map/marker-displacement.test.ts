import { computeDistanceMeters, offsetCoordinate } from '@streetglow/core/geometry';
import { createElement, Fragment } from 'react';
import { expect, it } from 'vitest';
import { offsetFromPosition } from './marker-displacement.ts';

const POSITION = { lat: 52.52, lon: 13.4 };
const METERS_PER_POINT = 10;
const MARKER = { id: 'pin', content: createElement(Fragment), contentKey: 'pin', accessibilityLabel: 'Pin' };

it.each([
  { eastMeters: 0, northMeters: 0, expectedNorthMeters: 340 },
  { eastMeters: 0, northMeters: -50, expectedNorthMeters: 340 },
  { eastMeters: 100, northMeters: -150, expectedNorthMeters: -340 },
  { eastMeters: 300, northMeters: 0, expectedNorthMeters: 0 },
  { eastMeters: 0, northMeters: 250, expectedNorthMeters: 250 },
])(
  'draws a marker at ($eastMeters, $northMeters) m at $expectedNorthMeters m north',
  ({ eastMeters, northMeters, expectedNorthMeters }) => {
    const marker = { ...MARKER, coordinate: offsetCoordinate(POSITION, eastMeters, northMeters) };
    const { coordinate } = offsetFromPosition(marker, POSITION, METERS_PER_POINT);
    expect(computeDistanceMeters(coordinate, offsetCoordinate(POSITION, eastMeters, expectedNorthMeters))).toBeCloseTo(
      0,
    );
  },
);
