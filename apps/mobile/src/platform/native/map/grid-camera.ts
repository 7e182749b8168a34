import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type Coordinate,
} from '@streetglow/core/geometry';
import type { MapRegion } from '../../map.ts';

/** A Web Mercator camera. `scale` is in points per degree of longitude. */
export type GridCamera = { center: Coordinate; scale: number };

/** An offset in points from the camera's centre, with `y` pointing down. */
export type ScreenOffset = { x: number; y: number };

export type Size = { width: number; height: number };

const MAX_LATITUDE = 85;
// From the whole world at a phone's width to about 0.1 m a point.
const MIN_SCALE = 1;
const MAX_SCALE = 1_000_000;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the Mercator northing in degrees, the unit of longitude. */
function computeNorthing(lat: number): number {
  return Math.asinh(Math.tan(clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function projectCoordinate({ center, scale }: GridCamera, coordinate: Coordinate): ScreenOffset {
  return {
    x: wrapLongitude(coordinate.lon - center.lon) * scale,
    y: (computeNorthing(center.lat) - computeNorthing(coordinate.lat)) * scale,
  };
}

export function unprojectOffset({ center, scale }: GridCamera, offset: ScreenOffset): Coordinate {
  const northing = computeNorthing(center.lat) - offset.y / scale;
  const lat = Math.atan(Math.sinh(northing * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { lat: clampValue(lat, -MAX_LATITUDE, MAX_LATITUDE), lon: wrapLongitude(center.lon + offset.x / scale) };
}

export function computePointsPerMeter(camera: GridCamera, lat: number): number {
  return camera.scale / (METERS_PER_LATITUDE_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE));
}

/** Returns the closest camera that shows all of `region` in an area of `size`. */
export function fitRegion({ lat, lon, latDelta, lonDelta }: MapRegion, size: Size): GridCamera {
  const northingDelta = computeNorthing(lat + latDelta / 2) - computeNorthing(lat - latDelta / 2);
  const scale = Math.min(size.width / lonDelta, size.height / northingDelta);
  return { center: { lat, lon }, scale: clampValue(scale, MIN_SCALE, MAX_SCALE) };
}

export function computeVisibleRegion(camera: GridCamera, size: Size): MapRegion {
  const north = unprojectOffset(camera, { x: 0, y: -size.height / 2 });
  const south = unprojectOffset(camera, { x: 0, y: size.height / 2 });
  return { ...camera.center, latDelta: north.lat - south.lat, lonDelta: Math.min(size.width / camera.scale, 360) };
}

export function panCamera(camera: GridCamera, translation: ScreenOffset): GridCamera {
  return { ...camera, center: unprojectOffset(camera, { x: -translation.x, y: -translation.y }) };
}

/** Keeps the coordinate at `focalOffset` in position. */
export function zoomCamera(camera: GridCamera, factor: number, focalOffset: ScreenOffset): GridCamera {
  const scale = clampValue(camera.scale * factor, MIN_SCALE, MAX_SCALE);
  return panCamera({ center: unprojectOffset(camera, focalOffset), scale }, focalOffset);
}
