import type { BoundingBox } from '@streetglow/core/geometry';
import { activityTypeSchema, coordinateSchema, defineRoute, type } from '../schema.ts';

/** 0 is the dimmest. */
export type GlowLevel = 0 | 1 | 2 | 3;

export const MAX_NEAREST_SEGMENT_RADIUS_METERS = 1000;

/** Tiles at this zoom are 611 m high, which is the most that a request reveals about the viewport. */
const MAX_AREA_ZOOM = 16;
const MAX_AREA_TILES_PER_SIDE = 4;

/** A block of whole tiles, each `360 / 2 ** zoom` degrees wide and high. */
export type GlowArea = { zoom: number; bounds: BoundingBox };

/** Published intensities rarely fall below 0.25, because a segment needs at least three users. */
export function getGlowLevel(intensity: number): GlowLevel {
  if (intensity >= 0.85) return 3;
  if (intensity >= 0.68) return 2;
  if (intensity >= 0.5) return 1;
  return 0;
}

/** Returns the smallest area that contains `viewport`. Snapping that area's bounds returns the same area. */
export function snapToGlowArea(viewport: BoundingBox): GlowArea {
  const unwrappedMaxLon = viewport.minLon > viewport.maxLon ? viewport.maxLon + 360 : viewport.maxLon;
  for (let zoom = MAX_AREA_ZOOM; zoom > 2; zoom--) {
    const totalColumnCount = 2 ** zoom;
    const tileDegrees = 360 / totalColumnCount;
    const firstColumn = Math.floor((viewport.minLon + 180) / tileDegrees);
    const columnCount = Math.max(1, Math.ceil((unwrappedMaxLon + 180) / tileDegrees) - firstColumn);
    const minLat = Math.min(Math.max(-90, Math.floor(viewport.minLat / tileDegrees) * tileDegrees), 90 - tileDegrees);
    const rowCount = Math.max(1, Math.ceil((Math.min(90, viewport.maxLat) - minLat) / tileDegrees));
    if (columnCount > MAX_AREA_TILES_PER_SIDE || rowCount > MAX_AREA_TILES_PER_SIDE) continue;

    const getColumnLon = (column: number): number =>
      (column - totalColumnCount * Math.floor(column / totalColumnCount)) * tileDegrees - 180;
    const minLon = getColumnLon(firstColumn);
    const maxLon = getColumnLon(firstColumn + columnCount - 1) + tileDegrees;
    return { zoom, bounds: { minLon, minLat, maxLon, maxLat: minLat + rowCount * tileDegrees } };
  }
  return { zoom: 2, bounds: { minLon: -180, minLat: -90, maxLon: 180, maxLat: 90 } };
}

/** Formats the `bbox` parameter. */
export function formatBoundingBox({ minLon, minLat, maxLon, maxLat }: BoundingBox): string {
  return [minLon, minLat, maxLon, maxLat].join(',');
}

const longitudeText = type('string.numeric.parse').to('-180 <= number <= 180');
const latitudeText = type('string.numeric.parse').to('-90 <= number <= 90');

const boundingBoxParameter = type('string <= 200')
  .describe('minLon,minLat,maxLon,maxLat')
  .pipe((text) => text.split(','), type([longitudeText, latitudeText, longitudeText, latitudeText]))
  .pipe(([minLon, minLat, maxLon, maxLat]): BoundingBox => ({ minLon, minLat, maxLon, maxLat }))
  .narrow((bounds, context) => bounds.minLat <= bounds.maxLat || context.mustBe('a box with minLat <= maxLat'));

/** Empty means all types. */
const typeParameter = activityTypeSchema.or("''");

export const glowQuerySchema = type({ bbox: boundingBoxParameter, 'type?': typeParameter });

/** Adjacent segments of one level. `geometry` is an encoded polyline. */
const glowPolylineSchema = type({
  segmentId: 'string',
  intensity: '0 <= number <= 1',
  geometry: 'string',
});
export type GlowPolyline = typeof glowPolylineSchema.infer;

const nearestSegmentQuerySchema = coordinateSchema.merge({
  radiusMeters: type.number.moreThan(0).atMost(MAX_NEAREST_SEGMENT_RADIUS_METERS),
  'type?': typeParameter,
});

/** `name` is null on unnamed paths. `position` is the segment's point nearest to the requested one. */
const glowSegmentSchema = type({
  segmentId: 'string',
  name: 'string | null',
  distinctUsers90d: 'number.integer',
  position: coordinateSchema,
});
export type GlowSegment = typeof glowSegmentSchema.infer;

export const glowContract = {
  list: defineRoute('GET', '/glow', 'List the glow polylines of the area around a box')
    .input(glowQuerySchema)
    .output(glowPolylineSchema.array()),
  findNearestSegment: defineRoute('GET', '/glow/nearest', 'Find the glowing segment nearest to a position')
    .input(nearestSegmentQuerySchema)
    .output(type({ segment: glowSegmentSchema.or('null') })),
};
