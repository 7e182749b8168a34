import { expect, it } from 'vitest';
import { parseLinkedPoint } from './map-link.ts';

it.each([
  [
    { lat: '-34.9', lon: '0' },
    { lat: -34.9, lon: 0 },
  ],
  [
    { lat: '51.50', lon: '1e-7' },
    { lat: 51.5, lon: 1e-7 },
  ],
])('parses %j', (parameters, expectedPoint) => {
  expect(parseLinkedPoint(parameters)).toEqual(expectedPoint);
});

it.each([{}, { lat: '52' }, { lat: '', lon: '' }, { lat: '91', lon: '0' }, { lat: 'north', lon: '0' }])(
  'ignores %j',
  (parameters) => {
    expect(parseLinkedPoint(parameters)).toBeNull();
  },
);
