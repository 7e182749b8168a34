import {
  METERS_PER_LATITUDE_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type BoundingBox,
  type Coordinate,
} from '@streetglow/core/geometry';
import { sql, type RawBuilder } from 'kysely';

/** The expression of the spatial index on `posts`. */
const POST_POINT = sql`st_point(posts.lon, posts.lat)`;

export function isInsideBounds(bounds: BoundingBox): RawBuilder<boolean> {
  const { minLon, minLat, maxLon, maxLat } = bounds;
  const crossesAntimeridian = minLon > maxLon;
  if (!crossesAntimeridian) return sql`${POST_POINT} && st_makeenvelope(${minLon}, ${minLat}, ${maxLon}, ${maxLat})`;
  return sql`(${isInsideBounds({ ...bounds, maxLon: 180 })} or ${isInsideBounds({ ...bounds, minLon: -180 })})`;
}

/** The bounding box lets the planner choose between the spatial index in a sparse area and the time index in a dense one. */
export function isInsideCircle(center: Coordinate, radiusMeters: number): RawBuilder<boolean> {
  return sql`(${isInsideBounds(computeCircleBounds(center, radiusMeters))}
    and ${POST_POINT}::geography <-> st_point(${center.lon}, ${center.lat})::geography <= ${radiusMeters})`;
}

function computeCircleBounds({ lat, lon }: Coordinate, radiusMeters: number): BoundingBox {
  const latRadius = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  const latBounds = { minLat: lat - latRadius, maxLat: lat + latRadius };
  const maxAbsoluteLat = Math.min(90, Math.abs(lat) + latRadius);
  const lonRadius = latRadius / Math.cos(maxAbsoluteLat * RADIANS_PER_DEGREE);
  if (lonRadius >= 180) return { ...latBounds, minLon: -180, maxLon: 180 };
  return { ...latBounds, minLon: wrapLongitude(lon - lonRadius), maxLon: wrapLongitude(lon + lonRadius) };
}
