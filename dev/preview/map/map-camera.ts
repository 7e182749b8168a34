import { wrapLongitude } from '@streetglow/core/geometry';
import type { MapPadding, MapRegion } from '@streetglow/mobile/platform/map.ts';
import { MercatorCoordinate, type CenterZoomBearing, type Map as MapLibreMap } from 'maplibre-gl';

export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

const EQUATOR_PIXELS_AT_ZOOM_ZERO = 512;
const MAX_MERCATOR_LATITUDE = 85;

/** Returns the pixel rectangle inside `padding`, at least one pixel large even when sheets cover the whole map. */
function getPaddedArea(map: MapLibreMap, padding: MapPadding): DOMRect {
  const { clientWidth, clientHeight } = map.getCanvas();
  const width = Math.max(1, clientWidth - padding.left - padding.right);
  const height = Math.max(1, clientHeight - padding.top - padding.bottom);
  return new DOMRect(padding.left, padding.top, width, height);
}

function projectToMercator(lon: number, lat: number): MercatorCoordinate {
  return MercatorCoordinate.fromLngLat([lon, Math.max(-MAX_MERCATOR_LATITUDE, Math.min(MAX_MERCATOR_LATITUDE, lat))]);
}

export function getVisibleRegion(map: MapLibreMap, padding: MapPadding): MapRegion {
  const area = getPaddedArea(map, padding);
  const northWest = map.unproject([area.left, area.top]);
  const southEast = map.unproject([area.right, area.bottom]);
  return {
    lat: (northWest.lat + southEast.lat) / 2,
    lon: wrapLongitude((northWest.lng + southEast.lng) / 2),
    latDelta: northWest.lat - southEast.lat,
    lonDelta: southEast.lng - northWest.lng,
  };
}

/** Returns the camera that centres the whole of `region` inside `padding`. */
export function computeCamera(map: MapLibreMap, region: MapRegion, padding: MapPadding): CenterZoomBearing {
  const area = getPaddedArea(map, padding);
  const northWest = projectToMercator(region.lon - region.lonDelta / 2, region.lat + region.latDelta / 2);
  const southEast = projectToMercator(region.lon + region.lonDelta / 2, region.lat - region.latDelta / 2);
  const equatorPixels = Math.min(
    area.width / (southEast.x - northWest.x),
    area.height / (southEast.y - northWest.y),
    EQUATOR_PIXELS_AT_ZOOM_ZERO * 2 ** map.getMaxZoom(),
  );
  const center = new MercatorCoordinate(
    (northWest.x + southEast.x + (padding.right - padding.left) / equatorPixels) / 2,
    (northWest.y + southEast.y + (padding.bottom - padding.top) / equatorPixels) / 2,
  );
  return { center: center.toLngLat(), zoom: Math.log2(equatorPixels / EQUATOR_PIXELS_AT_ZOOM_ZERO) };
}
