import type { GlowSegment } from '@streetglow/api/contracts/glow';
import { findNearestPointOnLine, METERS_PER_LATITUDE_DEGREE, type Coordinate } from '@streetglow/core/geometry';
import { decodePolyline } from '@streetglow/core/polyline';
import { formatSegmentId } from '@streetglow/street-graph/publication/published-segment';
import { listTileIdsNear } from '@streetglow/street-graph/tile-grid';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database.ts';
import type { GlowFilter } from './glow-filter.ts';
import { SEGMENT_COLUMNS } from './published-segments.ts';

/** Reads published segments only, so a tap reveals nothing that the map does not show. */
export async function findNearestSegment(
  database: Database,
  filter: GlowFilter,
  target: Coordinate,
  radiusMeters: number,
): Promise<GlowSegment | null> {
  const distanceMeters = sql<number>`line::geography <-> ST_Point(${target.lon}, ${target.lat})::geography`;
  const radiusDegrees = radiusMeters / METERS_PER_LATITUDE_DEGREE;
  // Cheap to test, and unlike a box it needs no special case at the antimeridian.
  const latitudeBand = sql`ST_MakeEnvelope(-180, ${target.lat - radiusDegrees}, 180, ${target.lat + radiusDegrees}, 4326)`;
  const segment = await database
    .selectFrom('glowSegments')
    .select(['tileId', ...SEGMENT_COLUMNS])
    .where(sql<boolean>`tile_id = any(${listTileIdsNear(target, radiusMeters)})`)
    .where('filter', '=', filter)
    .where(sql<boolean>`line && ${latitudeBand}`)
    .where(sql<boolean>`(${distanceMeters}) <= ${radiusMeters}`)
    .orderBy(distanceMeters)
    .limit(1)
    .executeTakeFirst();
  if (!segment) return null;

  return {
    segmentId: formatSegmentId(segment.tileId, segment.key),
    name: segment.name,
    distinctUsers90d: segment.userCount,
    position: findNearestPointOnLine(target, decodePolyline(segment.geometry)).coordinate,
  };
}
