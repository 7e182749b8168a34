import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { mapColors } from '../../../ui/tokens.ts';
import type { MapProps, MapRegion } from '../../map.ts';
import { computeVisibleRegion, type Size } from './grid-camera.ts';
import { createGridGesture } from './grid-gesture.ts';
import { GridLines } from './GridLines.tsx';
import { GridMarker } from './GridMarker.tsx';
import { GridShapes } from './GridShapes.tsx';
import { NO_PADDING } from './map-defaults.ts';
import { useGridCamera } from './use-grid-camera.ts';

type GridViewportProps = Omit<MapProps, 'ref' | 'initialRegion'> & { requestedRegion: MapRegion; size: Size };

/** A map without tiles: the overlays on a grey grid. Its camera moves without animation. */
export function GridMap({ ref, initialRegion, ...props }: MapProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const [requestedRegion, setRequestedRegion] = useState(initialRegion);
  // The copy makes a repeated request for the same region move the camera again.
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => setRequestedRegion({ ...region }) }), []);

  return (
    <View
      testID="grid-map"
      style={[styles.map, { pointerEvents: props.isInteractive ? 'auto' : 'none' }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size && size.height > 0 && <GridViewport {...props} requestedRegion={requestedRegion} size={size} />}
    </View>
  );
}

function GridViewport(props: GridViewportProps): ReactElement {
  const { requestedRegion, size, padding = NO_PADDING, circles, polylines, markers, onRegionChange } = props;
  const innerWidth = Math.max(1, size.width - padding.left - padding.right);
  const innerHeight = Math.max(1, size.height - padding.top - padding.bottom);
  const origin = { x: padding.left + innerWidth / 2, y: padding.top + innerHeight / 2 };
  const controls = useGridCamera(requestedRegion, { width: innerWidth, height: innerHeight });
  const { camera, idleCamera } = controls;

  const reportRegion = useEffectEvent((region: MapRegion) => onRegionChange?.(region));
  useEffect(() => {
    reportRegion(computeVisibleRegion(idleCamera, { width: innerWidth, height: innerHeight }));
  }, [idleCamera, innerWidth, innerHeight]);

  return (
    <>
      <GestureDetector gesture={createGridGesture(controls, origin, props)}>
        <View collapsable={false} style={styles.gestureTarget}>
          <Svg width={size.width} height={size.height}>
            <GridLines camera={camera} origin={origin} size={size} />
            <GridShapes
              circles={circles}
              polylines={polylines}
              camera={camera}
              idleCamera={idleCamera}
              origin={origin}
            />
          </Svg>
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <GridMarker key={marker.id} marker={marker} camera={camera} origin={origin} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: mapColors.land },
  gestureTarget: { ...StyleSheet.absoluteFill, pointerEvents: 'box-only' },
});
