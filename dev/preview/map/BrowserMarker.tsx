import type { MapMarker } from '@streetglow/mobile/platform/map.ts';
import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

type BrowserMarkerProps = { map: MapLibreMap; marker: MapMarker; drawIndex: number };

export function BrowserMarker({ map, marker, drawIndex }: BrowserMarkerProps): ReactElement {
  const { coordinate, accessibilityLabel, content, onPress } = marker;
  const [mapLibreMarker] = useState(() => new Marker({ element: document.createElement('div') }));

  useLayoutEffect(() => {
    mapLibreMarker.setLngLat([coordinate.lon, coordinate.lat]);
    mapLibreMarker.getElement().style.setProperty('z-index', String(drawIndex));
  }, [mapLibreMarker, coordinate.lat, coordinate.lon, drawIndex]);

  useLayoutEffect(() => {
    mapLibreMarker.addTo(map);
    return () => {
      mapLibreMarker.remove();
    };
  }, [mapLibreMarker, map]);

  return createPortal(
    <div
      className="map-marker"
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={() => onPress?.()}
    >
      {content}
    </div>,
    mapLibreMarker.getElement(),
  );
}
