import { wrapLongitude, type Coordinate } from '@streetglow/core/geometry';
import type { MapProps } from '@streetglow/mobile/platform/map.ts';
import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

const LONG_PRESS_DURATION_MS = 500;

function getCoordinate({ lngLat }: MapMouseEvent | MapTouchEvent): Coordinate {
  return { lat: lngLat.lat, lon: wrapLongitude(lngLat.lng) };
}

export function addGestureListeners(map: MapLibreMap, getProps: () => MapProps): void {
  let longPressTimer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;

  function isMapPress(event: MapMouseEvent | MapTouchEvent): boolean {
    return event.originalEvent.target === map.getCanvas();
  }

  function cancelLongPress(): void {
    clearTimeout(longPressTimer);
  }

  function startPress(event: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    isLongPress = false;
    if (!isMapPress(event)) return;
    longPressTimer = setTimeout(() => {
      isLongPress = true;
      getProps().onLongPress?.(getCoordinate(event));
    }, LONG_PRESS_DURATION_MS);
  }

  map.on('mousedown', startPress);
  map.on('touchstart', startPress);
  for (const eventName of ['mouseup', 'mouseout', 'touchend', 'dragstart', 'zoomstart', 'remove'] as const) {
    map.on(eventName, cancelLongPress);
  }
  map.on('dragstart', () => getProps().onDragStart?.());
  map.on('click', (event) => {
    if (isMapPress(event) && !isLongPress) getProps().onPress?.(getCoordinate(event));
  });
}
