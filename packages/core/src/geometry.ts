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

/** A position on a local tangent plane, in metres east (`x`) and north (`y`) of its origin. */
export type PlanarPoint = { x: number; y: number };

export type LocalProjection = {
  project(coordinate: Coordinate): PlanarPoint;
  unproject(point: PlanarPoint): Coordinate;
};

/** Creates an equirectangular projection, which is accurate within tens of kilometres of `origin`. */
export function createLocalProjection(origin: Coordinate): LocalProjection {
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return {
    project: ({ lat, lon }) => ({
      x: wrapLongitude(lon - origin.lon) * metersPerLongitudeDegree,
      y: (lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
    }),
    unproject: ({ x, y }) => offsetCoordinate(origin, x, y),
  };
}

/** Returns the initial great-circle bearing, clockwise from north, in [0, 360). */
export function computeBearingDegrees(start: Coordinate, end: Coordinate): number {
  const startLatitude = start.lat * RADIANS_PER_DEGREE;
  const endLatitude = end.lat * RADIANS_PER_DEGREE;
  const longitudeDelta = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(longitudeDelta) * Math.cos(endLatitude);
  const north =
    Math.cos(startLatitude) * Math.sin(endLatitude) -
    Math.sin(startLatitude) * Math.cos(endLatitude) * Math.cos(longitudeDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Interpolates linearly from `start` (fraction 0) to `end` (fraction 1), the short way around the antimeridian. */
export function interpolateCoordinate(start: Coordinate, end: Coordinate, fraction: number): Coordinate {
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: wrapLongitude(start.lon + wrapLongitude(end.lon - start.lon) * fraction),
  };
}

export type NearestPoint = { coordinate: Coordinate; fraction: number; distanceMeters: number };

export function findNearestPointOnSegment(target: Coordinate, start: Coordinate, end: Coordinate): NearestPoint {
  const longitudeScale = Math.cos(target.lat * RADIANS_PER_DEGREE);
  const segmentX = wrapLongitude(end.lon - start.lon) * longitudeScale;
  const segmentY = end.lat - start.lat;
  const targetX = wrapLongitude(target.lon - start.lon) * longitudeScale;
  const targetY = target.lat - start.lat;
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  const projection = squaredLength === 0 ? 0 : (targetX * segmentX + targetY * segmentY) / squaredLength;
  const fraction = Math.min(1, Math.max(0, projection));
  const coordinate = interpolateCoordinate(start, end, fraction);
  return { coordinate, fraction, distanceMeters: computeDistanceMeters(target, coordinate) };
}

/** `line` has at least two vertices. The nearest point lies between those at `endIndex - 1` and `endIndex`. */
export function findNearestPointOnLine(
  target: Coordinate,
  line: readonly Coordinate[],
): NearestPoint & { endIndex: number } {
  return line
    .slice(1)
    .map((end, index) => ({ ...findNearestPointOnSegment(target, line[index]!, end), endIndex: index + 1 }))
    .reduce((nearest, next) => (next.distanceMeters < nearest.distanceMeters ? next : nearest));
}

/** Returns null for no coordinates. The coordinates must span less than 180° of longitude. */
export function computeBoundingBox(coordinates: readonly Coordinate[]): BoundingBox | null {
  const first = coordinates[0];
  if (!first) return null;
  const box = { minLon: first.lon, minLat: first.lat, maxLon: first.lon, maxLat: first.lat };
  for (const { lat, lon } of coordinates) {
    box.minLat = Math.min(box.minLat, lat);
    box.maxLat = Math.max(box.maxLat, lat);
    if (wrapLongitude(lon - box.minLon) < 0) box.minLon = lon;
    if (wrapLongitude(lon - box.maxLon) > 0) box.maxLon = lon;
  }
  return box;
}
