import type { Coordinate } from '@streetglow/core/geometry';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapPolyline, MapRegion } from '../../platform/map.ts';
import type { LineStyle } from '../../ui/tokens.ts';
import { buildArrows, buildRouteOverlays, computeArrowArmMeters } from './route-overlays.ts';

/** Draws `line` with direction arrows on a map that is as wide as the window. */
export function useRouteOverlays(
  line: readonly Coordinate[] | undefined,
  region: MapRegion | null,
  style: LineStyle,
): MapPolyline[] {
  const { width } = useWindowDimensions();
  const armMeters = region && computeArrowArmMeters({ region, width });
  const arrows = useMemo(() => (line && armMeters ? buildArrows(line, armMeters) : []), [line, armMeters]);
  return useMemo(() => (line ? buildRouteOverlays(line, arrows, region, style) : []), [line, arrows, region, style]);
}
