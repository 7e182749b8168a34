import { describe, expect, it } from 'vitest';
import {
  computeSpeed,
  formatDistance,
  formatDuration,
  formatElevation,
  formatPace,
  formatShortDistance,
  formatSpeed,
  joinMeasurement,
} from './units.ts';

describe('measurement formatting', () => {
  it.each([
    { format: formatDistance, value: 5024, metric: '5.02 km', imperial: '3.12 mi' },
    { format: formatShortDistance, value: 204, metric: '200 m', imperial: '670 ft' },
    { format: formatShortDistance, value: 997, metric: '1.0 km', imperial: '0.6 mi' },
    { format: formatElevation, value: 120.4, metric: '120 m', imperial: '395 ft' },
    { format: formatSpeed, value: 7, metric: '25.2 km/h', imperial: '15.7 mph' },
    { format: formatPace, value: 4, metric: '4:10 /km', imperial: '6:42 /mi' },
  ])('formats $value as $metric or $imperial', ({ format, value, metric, imperial }) => {
    expect([format(value, 'metric'), format(value, 'imperial')].map(joinMeasurement)).toEqual([metric, imperial]);
  });

  it('carries a pace of 4:59.7 into the next minute', () => {
    expect(formatPace(1000 / 299.7, 'metric').value).toBe('5:00');
  });

  it.each([0, 0.1, null, NaN, Infinity, -1])('shows the pace at %s m/s as unknown', (metersPerSecond) => {
    expect(formatPace(metersPerSecond, 'metric')).toEqual({ value: '–:––', unit: '/km' });
  });

  it.each([null, NaN, Infinity])('shows %s as a dash', (value) => {
    const formats = [formatDistance, formatShortDistance, formatElevation, formatSpeed];
    expect(formats.map((format) => format(value, 'metric').value)).toEqual(['–', '–', '–', '–']);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0:00'],
    [245, '4:05'],
    [3599.6, '1:00:00'],
    [172_865, '48:01:05'],
    [NaN, '–:––'],
  ])('formats %d s as %s', (seconds, expectedText) => {
    expect(formatDuration(seconds)).toBe(expectedText);
  });
});

describe('computeSpeed', () => {
  it('returns null for a duration of zero', () => {
    expect(computeSpeed(10, 0)).toBeNull();
  });
});
