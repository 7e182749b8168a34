import { useEffect, useMemo } from 'react';
import { useLocalData } from '../../data/local-data.ts';
import { useUserServices } from '../../data/services.ts';
import { tryWriteStoredValue } from '../../data/stored-values.ts';
import type { MapPolyline, MapRegion } from '../../platform/map.ts';
import { getGlowStorageKey } from '../glow/glow-queries.ts';
import { useGlowOverlays, type GlowLayer } from '../glow/use-glow-overlays.ts';
import { buildOwnTraceOverlays, listTraceExtents } from './own-traces.ts';
import type { MapSettings } from './use-map-settings.ts';

/** Stores each fetched glow for offline use. An empty area does not replace it. */
function useGlowLayer(region: MapRegion, { filter, isGlowVisible }: MapSettings): GlowLayer | null {
  const services = useUserServices();
  const glow = useGlowOverlays(isGlowVisible ? region : null, filter);
  const fetchedSnapshot = glow.isFromStorage ? null : glow.snapshot;

  useEffect(() => {
    if (!fetchedSnapshot?.polylines.length) return;
    tryWriteStoredValue(services, getGlowStorageKey(fetchedSnapshot.filter), fetchedSnapshot);
  }, [services, fetchedSnapshot]);

  return isGlowVisible ? glow : null;
}

function useOwnTraceOverlays(region: MapRegion, { filter, areOwnTracesVisible }: MapSettings): MapPolyline[] {
  const services = useUserServices();
  const extents = useLocalData('activities', listTraceExtents);
  return useMemo(() => {
    if (!areOwnTracesVisible) return [];
    const filteredExtents = extents.filter(({ type }) => filter === 'all' || type === filter);
    return buildOwnTraceOverlays(services, filteredExtents, region);
  }, [services, extents, region, filter, areOwnTracesVisible]);
}

/** `glow` is null while its layer is hidden. */
export function useMapPolylines(
  region: MapRegion,
  settings: MapSettings,
): { polylines: MapPolyline[]; glow: GlowLayer | null } {
  const glow = useGlowLayer(region, settings);
  const glowOverlays = glow?.overlays;
  const traceOverlays = useOwnTraceOverlays(region, settings);
  const polylines = useMemo(() => [...(glowOverlays ?? []), ...traceOverlays], [glowOverlays, traceOverlays]);
  return { polylines, glow };
}
