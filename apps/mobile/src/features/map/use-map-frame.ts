import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding, MapRegion } from '../../platform/map.ts';
import { computeRegionWidthMeters, addVerticalPadding } from './map-region.ts';
import { MAP_HEADER_HEIGHT } from './MapHeader.tsx';
import { MAP_PANEL_HEIGHT } from './MapPanel.tsx';

export type MapFrame = {
  padding: MapPadding;
  /** The camera's region and the parts of the map around the floating controls. */
  visibleRegion: MapRegion;
  metersPerPoint: number;
  handleLayout(event: LayoutChangeEvent): void;
};

export function useMapFrame(region: MapRegion): MapFrame {
  const windowSize = useWindowDimensions();
  const topInset = useSafeAreaInsets().top;
  const [{ width, height }, setSize] = useState({ width: windowSize.width, height: windowSize.height });
  const padding = useMemo(
    () => ({ top: topInset + MAP_HEADER_HEIGHT, right: 0, bottom: MAP_PANEL_HEIGHT, left: 0 }),
    [topInset],
  );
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
