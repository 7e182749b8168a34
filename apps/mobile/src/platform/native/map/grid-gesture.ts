import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { MapProps } from '../../map.ts';
import { panCamera, unprojectOffset, zoomCamera, type ScreenOffset } from './grid-camera.ts';
import type { GridCameraControls } from './use-grid-camera.ts';

const DOUBLE_TAP_ZOOM_FACTOR = 2;
const DOUBLE_TAP_MAX_DELAY_MS = 250;

/** `origin` is the position of the camera's centre in the view that receives the gesture. */
export function createGridGesture(
  { camera, moveCamera, endMovement }: GridCameraControls,
  origin: ScreenOffset,
  { onPress, onLongPress, onDragStart }: Pick<MapProps, 'onPress' | 'onLongPress' | 'onDragStart'>,
): ComposedGesture {
  function computeOffset(x: number, y: number): ScreenOffset {
    return { x: x - origin.x, y: y - origin.y };
  }

  const pan = Gesture.Pan()
    .withTestId('grid-pan')
    .runOnJS(true)
    .averageTouches(true)
    .onStart(() => onDragStart?.())
    .onChange(({ changeX, changeY }) => moveCamera((current) => panCamera(current, { x: changeX, y: changeY })))
    .onEnd(() => endMovement());

  const pinch = Gesture.Pinch()
    .withTestId('grid-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      moveCamera((current) => zoomCamera(current, scaleChange, computeOffset(focalX, focalY))),
    )
    .onEnd(() => endMovement());

  const doubleTap = Gesture.Tap()
    .withTestId('grid-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
    .onStart(({ x, y }) => {
      moveCamera((current) => zoomCamera(current, DOUBLE_TAP_ZOOM_FACTOR, computeOffset(x, y)));
      endMovement();
    });

  const tap = Gesture.Tap()
    .withTestId('grid-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => onPress?.(unprojectOffset(camera, computeOffset(x, y))));

  const longPress = Gesture.LongPress()
    .withTestId('grid-long-press')
    .runOnJS(true)
    .onStart(({ x, y }) => onLongPress?.(unprojectOffset(camera, computeOffset(x, y))));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, Gesture.Exclusive(doubleTap, tap));
}
