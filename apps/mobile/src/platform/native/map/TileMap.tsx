import { useIsFocused } from 'expo-router';
import { useImperativeHandle, useRef, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { MapHandle, MapProps, MapRegion } from '../../map.ts';
import { appLifecycle } from '../app-lifecycle.ts';
import { DarkMapView } from './DarkMapView.tsx';
import { GridMap } from './GridMap.tsx';
import { convertFromLatLng, convertFromNativeRegion, convertToNativeRegion } from './map-conversions.ts';
import { NO_PADDING } from './map-defaults.ts';
import { TileMapOverlays } from './TileMapOverlays.tsx';
import { useTileCamera } from './use-tile-camera.ts';

/** Apple Maps on iOS and Google Maps on Android. It must be rendered inside a route. */
export function TileMap({ ref, ...props }: MapProps): ReactElement {
  const { padding = NO_PADDING, isInteractive, circles, polylines, markers } = props;
  const mapViewRef = useRef<MapView>(null);
  const gridMapRef = useRef<MapHandle>(null);
  const isDraggingRef = useRef(false);
  const [initialRegion] = useState(() => convertToNativeRegion(props.initialRegion));
  const [readyEventCount, setReadyEventCount] = useState(0);
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(appLifecycle.subscribeToChanges, appLifecycle.isInForeground);
  const isVisible = isFocused && isInForeground;
  const isReady = readyEventCount > 0;
  // The providers drop camera commands until they are ready and attached.
  const camera = useTileCamera(mapViewRef, isReady && isVisible);

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      camera.requestRegion(region);
      gridMapRef.current?.animateToRegion(region);
    },
  }));

  function handlePanDrag(): void {
    if (isDraggingRef.current) return;
    isDraggingRef.current = true;
    props.onDragStart?.();
  }

  function handleRegionChangeComplete(nativeRegion: Region): void {
    const region = convertFromNativeRegion(nativeRegion);
    isDraggingRef.current = false;
    camera.setVisibleRegion(region);
    props.onRegionChange?.(region);
  }

  function handleGridRegionChange(region: MapRegion): void {
    camera.requestRegion(region);
    props.onRegionChange?.(region);
  }

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      <SafeAreaProvider>
        <DarkMapView
          ref={mapViewRef}
          testID="tile-map"
          initialRegion={initialRegion}
          padding={padding}
          onMapReady={() => setReadyEventCount((count) => count + 1)}
          onPress={({ nativeEvent }) => props.onPress?.(convertFromLatLng(nativeEvent.coordinate))}
          onLongPress={({ nativeEvent }) => props.onLongPress?.(convertFromLatLng(nativeEvent.coordinate))}
          onPanDrag={handlePanDrag}
          onRegionChangeComplete={handleRegionChangeComplete}
        >
          {/* A reattached Android map restores overlays with their initial props and fires onMapReady again. */}
          <TileMapOverlays
            key={readyEventCount}
            circles={circles}
            polylines={polylines}
            markers={markers}
            isVisible={isVisible}
          />
        </DarkMapView>
      </SafeAreaProvider>
      {/* MapView mounts no children before onMapReady, which may never fire without tiles or Play services. */}
      {!isReady && <GridMap {...props} ref={gridMapRef} onRegionChange={handleGridRegionChange} />}
    </View>
  );
}
