import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  computeDistanceMeters,
  METERS_PER_LATITUDE_DEGREE,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
  type Coordinate,
} from './geometry.ts';
import { MIN_HIDDEN_RADIUS_METERS, type HiddenCircle, type TrimSettings } from './privacy.ts';
import type { RoutePoint } from './route-builder.ts';
import { selectContinuousLines, sumOverLines } from './route-lines.ts';

/** A circle's centre moves by up to this distance, and its radius grows by it. */
const MAX_CIRCLE_OFFSET_METERS = 200;
const GRID_CELL_METERS = 500;
/** Less continuous movement than this before a discontinuity can be a cluster of wrong fixes. */
const MIN_CONFIRMED_LINE_METERS = 100;

/** An activity analysis, a track, or the track accumulator of a recording in progress. */
export type Route = { routePoints: readonly RoutePoint[]; lastPosition?: Coordinate | null };

function computeGridCellKey({ lat, lon }: Coordinate): string {
  const row = Math.floor((lat * METERS_PER_LATITUDE_DEGREE) / GRID_CELL_METERS);
  const rowLatitude = ((row + 0.5) * GRID_CELL_METERS) / METERS_PER_LATITUDE_DEGREE;
  const metersPerLongitudeDegree = METERS_PER_LATITUDE_DEGREE * Math.cos(rowLatitude * RADIANS_PER_DEGREE);
  const column = Math.floor((lon * metersPerLongitudeDegree) / GRID_CELL_METERS);
  return `${row}:${column}`;
}

/** The offset is constant per user and grid cell, because offsets drawn per activity average out. */
function createHiddenCircle(center: Coordinate, radiusMeters: number, offsetSecret: string): HiddenCircle {
  const digest = hmac(sha256, hexToBytes(offsetSecret), utf8ToBytes(computeGridCellKey(center)));
  const digestView = new DataView(digest.buffer, digest.byteOffset, digest.byteLength);
  const angleRadians = (digestView.getUint32(0) / 2 ** 32) * 2 * Math.PI;
  // The square root makes the offset uniform over the disc's area.
  const offsetMeters = Math.sqrt(digestView.getUint32(4) / 2 ** 32) * MAX_CIRCLE_OFFSET_METERS;
  return {
    center: offsetCoordinate(center, offsetMeters * Math.cos(angleRadians), offsetMeters * Math.sin(angleRadians)),
    radiusMeters: radiusMeters + MAX_CIRCLE_OFFSET_METERS,
  };
}

/** Returns the leading lines up to the one that brings their total length to `MIN_CONFIRMED_LINE_METERS`. */
function takeLinesUntilConfirmed(lines: readonly RoutePoint[][]): RoutePoint[][] {
  const leadingLines: RoutePoint[][] = [];
  let lengthMeters = 0;
  for (const line of lines) {
    leadingLines.push(line);
    lengthMeters += line.at(-1)!.distanceMeters - line[0]!.distanceMeters;
    if (lengthMeters >= MIN_CONFIRMED_LINE_METERS) break;
  }
  return leadingLines;
}

function findLineStartPoints(lines: readonly RoutePoint[][]): RoutePoint[] {
  return takeLinesUntilConfirmed(lines).map((line) => line[0]!);
}

/** Returns each point that can be the real start or finish: two, unless the route is fragmented near an end. */
function findEndPoints({ routePoints, lastPosition }: Route): Coordinate[] {
  const first = routePoints[0];
  const last = routePoints.at(-1);
  if (!first || !last) return [];
  const lines = selectContinuousLines(routePoints);
  const startPoints = findLineStartPoints(lines);
  const finishPoints = takeLinesUntilConfirmed(lines.toReversed()).map((line) => line.at(-1)!);
  const innerPoints = [...startPoints, ...finishPoints].filter((point) => point !== first && point !== last);
  return [first, ...innerPoints, lastPosition ?? last];
}

export function computeZoneCircles(settings: TrimSettings): HiddenCircle[] {
  return settings.zones.map((zone) => createHiddenCircle(zone, zone.radiusMeters, settings.offsetSecret));
}

/** Returns each point that can be the real start of a recording in progress. */
function findStartPoints({ routePoints, lastPosition }: Route): Coordinate[] {
  const lines = selectContinuousLines(routePoints);
  const startPoints = new Set<Coordinate>([...routePoints.slice(0, 1), ...findLineStartPoints(lines)]);
  // A shorter route can be empty or consist of wrong first fixes, so the user may still be at the start.
  const isStartConfirmed = sumOverLines(lines, 'distanceMeters') >= MIN_HIDDEN_RADIUS_METERS;
  if (lastPosition && !isStartConfirmed) startPoints.add(lastPosition);
  return [...startPoints];
}

function createCircles(endPoints: readonly Coordinate[], settings: TrimSettings): HiddenCircle[] {
  if (!settings.hideEnds) return computeZoneCircles(settings);
  const endCircles = endPoints.map((point) => createHiddenCircle(point, settings.endTrimMeters, settings.offsetSecret));
  return [...computeZoneCircles(settings), ...endCircles];
}

/** Returns the circles of the zones and, with `hideEnds`, of the start and finish. */
export function computeHiddenCircles(route: Route, settings: TrimSettings): HiddenCircle[] {
  return createCircles(findEndPoints(route), settings);
}

/** Returns the circles of a recording in progress, whose finish is unknown. `route.lastPosition` is its latest fix. */
export function computeRecordingCircles(route: Route, settings: TrimSettings): HiddenCircle[] {
  return createCircles(findStartPoints(route), settings);
}

export function isInsideHiddenCircle(coordinate: Coordinate, circles: readonly HiddenCircle[]): boolean {
  return circles.some((circle) => computeDistanceMeters(circle.center, coordinate) <= circle.radiusMeters);
}
