import type { GlowPolyline } from '@streetglow/api/contracts/glow';
import { offsetCoordinate } from '@streetglow/core/geometry';
import { encodePolyline } from '@streetglow/core/polyline';
import { expect, it } from 'vitest';
import { buildDimmedGlowOverlays, buildGlowOverlays } from './glow-overlays.ts';

function buildPolyline(segmentId: string, intensity: number, lengthMeters = 100): GlowPolyline {
  const start = { lat: 52, lon: 13 };
  return { segmentId, intensity, geometry: encodePolyline([start, offsetCoordinate(start, lengthMeters, 0)]) };
}

it('draws halos first and brighter lines last', () => {
  const overlays = buildGlowOverlays([buildPolyline('bright', 1), buildPolyline('dim', 0.3)]);

  expect(overlays.map(({ id }) => id)).toEqual(['glow-halo:bright', 'glow:dim', 'glow:bright']);
});

it('drops the halos of the shortest lines beyond 370 overlays', () => {
  const polylines = Array.from({ length: 300 }, (_, index) => buildPolyline(String(index), 1, 100 + 10 * index));

  const overlays = buildGlowOverlays(polylines);

  expect(overlays).toHaveLength(370);
  expect(overlays[0]?.id).toBe('glow-halo:230');
});

it('draws dimmed glow translucent and without halos', () => {
  expect(buildDimmedGlowOverlays([buildPolyline('bright', 1)])).toMatchObject([
    { id: 'glow:bright', color: '#FFB85CA6' },
  ]);
});
