import { useEffect, useMemo } from 'react';
import { useLocalData } from '../../data/local-data.ts';
import { useUserServices } from '../../data/services.ts';
import { tryWriteStoredValue } from '../../data/stored-values.ts';
import type { MapPolyline, MapRegion } from '../../platform/map.ts';
import { insertBelowPopularLines } from '../glow/glow-overlays.ts';
import { getGlowStorageKey } from '../glow/glow-queries.ts';
import { useGlowOverlays, type GlowLayer } from '../glow/use-glow-overlays.ts';
import { buildOwnTraceOverlays, listTraceExtents } from './own-traces.ts';
import type { MapSettings } from './use-map-settings.ts';

type MapPolylines = {
  polylines: MapPolyline[];
  /** Null while its layer is hidden. */
  glow: GlowLayer | null;
  hasOwnTraces: boolean;
};

const HIGHLIGHTED_TRACE_WIDTH = 3;

/** Stores each fetched glow for offline use. An empty area does not replace it. */
function useGlowLayer(region: MapRegion, { filter, isGlowVisible }: MapSettings, isDimmed: boolean): GlowLayer | null {
  const services = useUserServices();
  const glow = useGlowOverlays(isGlowVisible ? region : null, filter, { isDimmed });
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

/** Own traces lie under popular streets. While highlighted, they lie on top and the glow is dimmed. */
export function useMapPolylines(
  region: MapRegion,
  settings: MapSettings,
  shouldHighlightTraces: boolean,
): MapPolylines {
  const traceOverlays = useOwnTraceOverlays(region, settings);
  const hasOwnTraces = traceOverlays.length > 0;
  const isHighlighted = shouldHighlightTraces && hasOwnTraces;
  const glow = useGlowLayer(region, settings, isHighlighted);
  const glowOverlays = glow?.overlays;

  const polylines = useMemo(() => {
    if (!isHighlighted) return insertBelowPopularLines(glowOverlays ?? [], traceOverlays);
    return [
      ...(glowOverlays ?? []),
      ...traceOverlays.map((overlay) => ({ ...overlay, width: HIGHLIGHTED_TRACE_WIDTH })),
    ];
  }, [glowOverlays, traceOverlays, isHighlighted]);

  return { polylines, glow, hasOwnTraces };
}
