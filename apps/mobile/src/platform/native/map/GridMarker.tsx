import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { opacities, spacing } from '../../../ui/tokens.ts';
import type { MapMarker } from '../../map.ts';
import { projectCoordinate, type GridCamera, type ScreenOffset } from './grid-camera.ts';

// Larger than any marker, so that flexbox centres content of an unknown size on the coordinate.
const FRAME_SIZE = 240;

type GridMarkerProps = { marker: MapMarker; camera: GridCamera; origin: ScreenOffset };

export function GridMarker({ marker, camera, origin }: GridMarkerProps): ReactElement {
  const { x, y } = projectCoordinate(camera, marker.coordinate);
  const transform = [{ translateX: origin.x + x }, { translateY: origin.y + y }];
  return (
    <View style={[styles.frame, { transform, pointerEvents: marker.onPress ? 'box-none' : 'none' }]}>
      <Pressable
        accessibilityRole={marker.onPress ? 'button' : 'image'}
        accessibilityLabel={marker.accessibilityLabel}
        hitSlop={spacing.sm}
        style={({ pressed }) => pressed && styles.pressed}
        onPress={() => marker.onPress?.()}
      >
        {marker.content}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: -FRAME_SIZE / 2,
    left: -FRAME_SIZE / 2,
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
});
