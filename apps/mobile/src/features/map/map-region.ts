import {
  computeBoundingBox,
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type BoundingBox,
  type Coordinate,
} from '@streetglow/core/geometry';
import type { MapPadding, MapRegion } from '../../platform/map.ts';

/** Keeps fitted content clear of the map's edges. */
const FIT_MARGIN_FACTOR = 1.25;
/** Keeps some streets in view around a single point or a very short line. */
const MIN_FIT_SPAN_METERS = 300;

/** Returns a region that is `spanMeters` wide and high. The map extends one side to fill its frame. */
export function createRegionAround({ lat, lon }: Coordinate, spanMeters: number): MapRegion {
  const latDelta = spanMeters / METERS_PER_LATITUDE_DEGREE;
  return { lat, lon, latDelta, lonDelta: Math.min(360, latDelta / Math.cos(lat * RADIANS_PER_DEGREE)) };
}

export function fitRegionToCircle(center: Coordinate, radiusMeters: number): MapRegion {
  return createRegionAround(center, 2 * radiusMeters * FIT_MARGIN_FACTOR);
}

/** Returns null when `lines` has no coordinates. */
export function fitRegionToLines(lines: readonly (readonly Coordinate[])[]): MapRegion | null {
  const bounds = computeBoundingBox(lines.flat());
  if (!bounds) return null;
  const latSpan = bounds.maxLat - bounds.minLat;
  const lonSpan = (bounds.maxLon - bounds.minLon + 360) % 360;
  const center = { lat: bounds.minLat + latSpan / 2, lon: wrapLongitude(bounds.minLon + lonSpan / 2) };
  const minRegion = createRegionAround(center, MIN_FIT_SPAN_METERS);
  return {
    ...center,
    latDelta: Math.max(minRegion.latDelta, latSpan * FIT_MARGIN_FACTOR),
    lonDelta: Math.max(minRegion.lonDelta, lonSpan * FIT_MARGIN_FACTOR),
  };
}

export function getRegionBounds({ lat, lon, latDelta, lonDelta }: MapRegion): BoundingBox {
  const minLat = Math.max(-90, lat - latDelta / 2);
  const maxLat = Math.min(90, lat + latDelta / 2);
  if (lonDelta >= 360) return { minLon: -180, minLat, maxLon: 180, maxLat };
  return { minLon: wrapLongitude(lon - lonDelta / 2), minLat, maxLon: wrapLongitude(lon + lonDelta / 2), maxLat };
}

export function computeRegionWidthMeters({ lat, lonDelta }: MapRegion): number {
  return lonDelta * METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

export function isInsideRegion(coordinate: Coordinate, region: MapRegion): boolean {
  return hasRegionOverlap({ ...coordinate, latDelta: 0, lonDelta: 0 }, region);
}

export function hasRegionOverlap(first: MapRegion, second: MapRegion): boolean {
  return (
    Math.abs(first.lat - second.lat) <= (first.latDelta + second.latDelta) / 2 &&
    Math.abs(wrapLongitude(first.lon - second.lon)) <= (first.lonDelta + second.lonDelta) / 2
  );
}

/** Extends `region` under the top and bottom padding of a map that is `mapHeight` points high. */
export function addVerticalPadding(region: MapRegion, { top, bottom }: MapPadding, mapHeight: number): MapRegion {
  const degreesPerPoint = region.latDelta / Math.max(1, mapHeight - top - bottom);
  const maxLat = Math.min(90, region.lat + region.latDelta / 2 + top * degreesPerPoint);
  const minLat = Math.max(-90, region.lat - region.latDelta / 2 - bottom * degreesPerPoint);
  return { ...region, lat: (minLat + maxLat) / 2, latDelta: maxLat - minLat };
}
