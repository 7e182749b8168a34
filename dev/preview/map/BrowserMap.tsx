import type { MapProps } from '@streetglow/mobile/platform/map.ts';
import 'maplibre-gl/dist/maplibre-gl.css';
import { type ReactElement, useCallback, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { BrowserMarker } from './BrowserMarker.tsx';
import { NO_PADDING } from './map-camera.ts';
import { createMapController, type MapController } from './map-controller.ts';
import './map.css';
import { mountedMaps } from './mounted-maps.ts';

export function BrowserMap({ ref, ...props }: MapProps): ReactElement {
  const { isInteractive, markers, padding = NO_PADDING } = props;
  const [initialProps] = useState(props);
  const [map, setMap] = useState<MapController['map'] | null>(null);
  const controllerRef = useRef<MapController | null>(null);

  const attachContainer = useCallback(
    (container: HTMLDivElement) => {
      const controller = createMapController(container, initialProps);
      controllerRef.current = controller;
      mountedMaps.add(controller);
      setMap(controller.map);
      return () => {
        mountedMaps.delete(controller);
        controller.removeMap();
      };
    },
    [initialProps],
  );

  useLayoutEffect(() => controllerRef.current?.setProps(props));
  useImperativeHandle(ref, () => ({ animateToRegion: (region) => controllerRef.current?.animateToRegion(region) }), []);

  return (
    <div className="map" data-testid="map" style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}>
      <div className="map-container" ref={attachContainer} />
      {map &&
        markers.map((marker, index) => <BrowserMarker key={marker.id} map={map} marker={marker} drawIndex={index} />)}
      <small className="map-attribution" style={{ left: padding.left, bottom: padding.bottom }}>
        © OpenStreetMap contributors
      </small>
    </div>
  );
}
