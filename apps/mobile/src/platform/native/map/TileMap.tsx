import { useIsFocused } from 'expo-router';
import { useEffect, useImperativeHandle, useRef, useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { durationsMs } from '../../../ui/tokens.ts';
import type { MapHandle, MapProps, MapRegion } from '../../map.ts';
import { appLifecycle } from '../app-lifecycle.ts';
import { DarkMapView } from './DarkMapView.tsx';
import { GridMap } from './GridMap.tsx';
import { convertFromLatLng, convertFromNativeRegion, convertToNativeRegion } from './map-conversions.ts';
import { NO_PADDING } from './map-defaults.ts';
import { TileMapOverlays } from './TileMapOverlays.tsx';

/** Apple Maps on iOS and Google Maps on Android. It must be rendered inside a route. */
export function TileMap({ ref, ...props }: MapProps): ReactElement {
  const { initialRegion, padding = NO_PADDING, isInteractive, circles, polylines, markers } = props;
  const mapViewRef = useRef<MapView>(null);
  const gridMapRef = useRef<MapHandle>(null);
  const pendingRegionRef = useRef<MapRegion | null>(null);
  const isDraggingRef = useRef(false);
  const [readyEventCount, setReadyEventCount] = useState(0);
  const isMotionReduced = useReducedMotion();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(appLifecycle.subscribeToChanges, appLifecycle.isInForeground);
  const isVisible = isFocused && isInForeground;
  const isReady = readyEventCount > 0;
  // The providers drop camera commands until they are ready and attached.
  const canMoveCamera = isReady && isVisible;

  useImperativeHandle(ref, () => ({
    animateToRegion(region) {
      if (canMoveCamera) {
        mapViewRef.current?.animateToRegion(convertToNativeRegion(region), isMotionReduced ? 0 : durationsMs.long);
        return;
      }
      pendingRegionRef.current = region;
      gridMapRef.current?.animateToRegion(region);
    },
  }));

  useEffect(() => {
    if (!canMoveCamera || !pendingRegionRef.current) return;
    mapViewRef.current?.animateToRegion(convertToNativeRegion(pendingRegionRef.current), 0);
    pendingRegionRef.current = null;
  }, [canMoveCamera]);

  function handlePanDrag(): void {
    if (isDraggingRef.current) return;
    isDraggingRef.current = true;
    props.onDragStart?.();
  }

  function handleRegionChangeComplete(region: Region): void {
    isDraggingRef.current = false;
    props.onRegionChange?.(convertFromNativeRegion(region));
  }

  function handleGridRegionChange(region: MapRegion): void {
    pendingRegionRef.current = region;
    props.onRegionChange?.(region);
  }

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      <SafeAreaProvider>
        <DarkMapView
          ref={mapViewRef}
          testID="tile-map"
          initialRegion={convertToNativeRegion(initialRegion)}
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
