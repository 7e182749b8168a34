import { useMemo } from 'react';
import type { MapPolyline } from '../../../platform/map.ts';
import { traceStyles } from '../../../ui/tokens.ts';
import { buildLineOverlays } from '../../map/trace-overlays.ts';
import type { LiveLine } from '../live-line.ts';

/** iOS remounts every polyline after the first changed one, so the tail is last, and has no casing below the rest. */
export function useLiveLineOverlays({ frozenLines, tail }: LiveLine): MapPolyline[] {
  const frozenOverlays = useMemo(() => buildLineOverlays('live', frozenLines, traceStyles.own), [frozenLines]);
  return useMemo(
    () => [...frozenOverlays, ...buildLineOverlays('live-tail', [tail], traceStyles.own)],
    [frozenOverlays, tail],
  );
}
