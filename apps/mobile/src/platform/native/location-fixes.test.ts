import { expect, it } from '@jest/globals';
import { createLocationObject } from '../../../test/native/expo-responses.ts';
import { convertLocationsToFixes } from './location-fixes.ts';

it('converts a location and rounds its timestamp to whole milliseconds', () => {
  expect(convertLocationsToFixes([createLocationObject({}, 1000.6)])).toEqual([
    { lat: 52.52, lon: 13.4, recordedAt: 1001, accuracyMeters: 5, speedMetersPerSecond: 3, elevationMeters: 34 },
  ]);
});

it.each([null, 0, -1])('drops a location with accuracy %p', (accuracy) => {
  expect(convertLocationsToFixes([createLocationObject({ accuracy })])).toEqual([]);
});

it.each([null, 0, -1])('reports speed %p as unknown', (speed) => {
  expect(convertLocationsToFixes([createLocationObject({ speed })])).toMatchObject([{ speedMetersPerSecond: null }]);
});

it.each([{ altitude: null }, { altitude: 0 }, { altitudeAccuracy: -1 }])('reports no elevation for %p', (coords) => {
  expect(convertLocationsToFixes([createLocationObject(coords)])).toMatchObject([{ elevationMeters: null }]);
});

it('keeps an elevation below sea level', () => {
  expect(convertLocationsToFixes([createLocationObject({ altitude: -4 })])).toMatchObject([{ elevationMeters: -4 }]);
});
