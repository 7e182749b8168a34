import { useMemo } from 'react';
import type { MapPolyline, MapRegion } from '../../platform/map.ts';
import { buildDimmedGlowOverlays, buildGlowOverlays } from './glow-overlays.ts';
import { useGlow, type Glow, type GlowFilter } from './glow-queries.ts';

/** `overlays` keeps its identity until the glow changes. */
export type GlowLayer = Glow & { overlays: MapPolyline[] };

export function useGlowOverlays(
  region: MapRegion | null,
  filter: GlowFilter,
  { isDimmed = false }: { isDimmed?: boolean } = {},
): GlowLayer {
  const glow = useGlow(region, filter);
  const polylines = glow.snapshot?.polylines;
  const overlays = useMemo(() => {
    if (!polylines) return [];
    return isDimmed ? buildDimmedGlowOverlays(polylines) : buildGlowOverlays(polylines);
  }, [polylines, isDimmed]);
  return { ...glow, overlays };
}
