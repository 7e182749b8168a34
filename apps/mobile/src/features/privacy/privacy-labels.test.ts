import { expect, it } from 'vitest';
import { formatHiddenRadius, summarizeTrimSettings } from './privacy-labels.ts';

it.each([
  { kinds: [], hideEnds: false, expectedSummary: 'Nothing hidden' },
  { kinds: [], hideEnds: true, expectedSummary: 'Start and finish hidden' },
  { kinds: ['home'], hideEnds: true, expectedSummary: 'Home, start and finish hidden' },
  { kinds: ['other'], hideEnds: false, expectedSummary: '1 zone hidden' },
  { kinds: ['home', 'work'], hideEnds: true, expectedSummary: '2 zones, start and finish hidden' },
] as const)('summarizes the settings as $expectedSummary', ({ kinds, hideEnds, expectedSummary }) => {
  const zones = kinds.map((kind) => ({ id: kind, kind, lat: 0, lon: 0, radiusMeters: 400 }));

  expect(summarizeTrimSettings({ zones, hideEnds })).toBe(expectedSummary);
});

it('rounds a radius in feet down', () => {
  expect(formatHiddenRadius(200, 'imperial')).toEqual({ value: '650', unit: 'ft' });
});
