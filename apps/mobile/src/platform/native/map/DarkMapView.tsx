import type { ReactElement, Ref } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapViewProps } from 'react-native-maps';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../map.ts';
import { GOOGLE_MAP_STYLE } from './google-map-style.ts';

type DarkMapViewProps = MapViewProps & { ref: Ref<MapView>; padding: MapPadding };

function createAppleMapProps(padding: MapPadding, insets: EdgeInsets): MapViewProps {
  return {
    mapType: 'mutedStandard',
    showsPointsOfInterests: false,
    // `mapPadding` sets the layout margins, to which UIKit adds the safe area insets.
    mapPadding: {
      top: Math.max(0, padding.top - insets.top),
      right: Math.max(0, padding.right - insets.right),
      bottom: Math.max(0, padding.bottom - insets.bottom),
      left: Math.max(0, padding.left - insets.left),
    },
  };
}

function createGoogleMapProps(padding: MapPadding): MapViewProps {
  return {
    mapType: 'standard',
    customMapStyle: GOOGLE_MAP_STYLE,
    mapPadding: padding,
    moveOnMarkerPress: false,
    poiClickEnabled: false,
    showsBuildings: false,
    showsIndoors: false,
    toolbarEnabled: false,
  };
}

/** A flat, north-up MapView. The nearest SafeAreaProvider must have the same frame. */
export function DarkMapView({ padding, ...props }: DarkMapViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const providerProps = Platform.OS === 'ios' ? createAppleMapProps(padding, insets) : createGoogleMapProps(padding);
  return (
    <MapView
      {...providerProps}
      {...props}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="dark"
      pitchEnabled={false}
      rotateEnabled={false}
    />
  );
}
