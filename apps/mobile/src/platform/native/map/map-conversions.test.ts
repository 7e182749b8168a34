import { expect, it } from '@jest/globals';
import { convertFromNativeRegion, convertToNativeRegion, splitAtAntimeridian } from './map-conversions.ts';

it('keeps a line across the prime meridian whole', () => {
  const coordinates = [
    { lat: 51, lon: -1 },
    { lat: 51, lon: 1 },
  ];

  expect(splitAtAntimeridian(coordinates)).toEqual([coordinates]);
});

it.each([1, -1])('splits a line that crosses the antimeridian in direction %i at the interpolated latitude', (sign) => {
  const start = { lat: 10, lon: sign * 179 };
  const end = { lat: 14, lon: sign * -177 };

  expect(splitAtAntimeridian([start, end])).toEqual([
    [start, { lat: 11, lon: sign * 180 }],
    [{ lat: 11, lon: sign * -180 }, end],
  ]);
});

it('yields finite latitudes between two points on the antimeridian', () => {
  const parts = splitAtAntimeridian([
    { lat: 10, lon: 180 },
    { lat: 11, lon: -180 },
  ]);

  expect(parts.flat().map(({ lat }) => lat)).toEqual([10, 10, 10, 11]);
});

it('yields no line for a single point', () => {
  expect(splitAtAntimeridian([{ lat: 10, lon: 20 }])).toEqual([]);
});

it('corrects the negative span that Android reports across the antimeridian', () => {
  const region = convertFromNativeRegion({ latitude: -17, longitude: 179.5, latitudeDelta: 3, longitudeDelta: -358 });

  expect(region).toEqual({ lat: -17, lon: 179.5, latDelta: 3, lonDelta: 2 });
});

it('limits a region to the globe', () => {
  const region = convertToNativeRegion({ lat: 70, lon: 190, latDelta: 200, lonDelta: 400 });

  expect(region).toEqual({ latitude: 70, longitude: -170, latitudeDelta: 40, longitudeDelta: 359 });
});
