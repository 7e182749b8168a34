/** A WGS 84 position in degrees. */
export type Coordinate = { lat: number; lon: number };

/** `minLon` is greater than `maxLon` when the box crosses the antimeridian. */
export type BoundingBox = { minLon: number; minLat: number; maxLon: number; maxLat: number };

export const EARTH_RADIUS_METERS = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_LATITUDE_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function computeDistanceMeters(start: Coordinate, end: Coordinate): number {
  const latitudeTerm = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + longitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Wraps a longitude, or a difference of longitudes, into [-180, 180]. */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Moves `origin` on its tangent plane, which is accurate for offsets up to tens of kilometres. */
export function offsetCoordinate(origin: Coordinate, eastMeters: number, northMeters: number): Coordinate {
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lon: wrapLongitude(origin.lon + eastMeters / metersPerLongitudeDegree),
  };
}
