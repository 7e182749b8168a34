import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from '../../map.ts';
import { convertToLatLng } from './map-conversions.ts';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * `tracksViewChanges` keeps its default: Android then redraws the bitmap for a few frames after each layout or image
 * load, and stops by itself.
 */
export function TileMapMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }): ReactElement {
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const drawnContentKeyRef = useRef(marker.contentKey);

  useEffect(() => {
    if (Platform.OS !== 'android' || drawnContentKeyRef.current === marker.contentKey) return;
    drawnContentKeyRef.current = marker.contentKey;
    markerRef.current?.redraw();
  }, [marker.contentKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessible
      accessibilityRole={marker.onPress ? 'button' : 'image'}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={() => marker.onPress?.()}
    >
      {/* Android sizes the bitmap from the first native child, so this view must not be flattened. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}
