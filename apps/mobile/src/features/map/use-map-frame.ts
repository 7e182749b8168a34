import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { MapPadding, MapRegion } from '../../platform/map.ts';
import { addVerticalPadding, computeRegionWidthMeters } from './map-region.ts';

export type MapFrame = {
  padding: MapPadding;
  /** The camera's region, extended under the padding. */
  visibleRegion: MapRegion;
  metersPerPoint: number;
  handleLayout(event: LayoutChangeEvent): void;
};

/** Measures a map whose `top` and `bottom` edges lie under floating controls. */
export function useMapFrame(region: MapRegion, { top, bottom }: Pick<MapPadding, 'top' | 'bottom'>): MapFrame {
  const windowSize = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const padding = useMemo(() => ({ top, right: 0, bottom, left: 0 }), [top, bottom]);
  const visibleRegion = useMemo(() => addVerticalPadding(region, padding, height), [region, padding, height]);

  return {
    padding,
    visibleRegion,
    metersPerPoint: computeRegionWidthMeters(region) / width,
    handleLayout({ nativeEvent: { layout } }) {
      // A hidden tab can report an empty frame.
      if (layout.height > 0) setSize(layout);
    },
  };
}
