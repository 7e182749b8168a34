import type { PointRange } from './activity.ts';
import { findNearestPointOnSegment, METERS_PER_LATITUDE_DEGREE, type Coordinate } from './geometry.ts';
import type { Route } from './hidden-circles.ts';
import { getPointRange, groupPointsByRange } from './point-ranges.ts';
import { simplifyLine } from './polyline.ts';
import type { HiddenCircle } from './privacy.ts';
import type { RoutePoint } from './route-builder.ts';
import { extractCoordinates, selectContinuousLines, selectLines } from './route-lines.ts';

/** Keeps a line outside a circle after polyline encoding has rounded its vertices. */
const CLEARANCE_METERS = 1;

function intersectsAnyCircle(start: Coordinate, end: Coordinate, circles: readonly HiddenCircle[]): boolean {
  const minLat = Math.min(start.lat, end.lat);
  const maxLat = Math.max(start.lat, end.lat);
  return circles.some(({ center, radiusMeters }) => {
    const limitMeters = radiusMeters + CLEARANCE_METERS;
    const latitudeGapMeters = Math.max(minLat - center.lat, center.lat - maxLat) * METERS_PER_LATITUDE_DEGREE;
    if (latitudeGapMeters > limitMeters) return false;
    return findNearestPointOnSegment(center, start, end).distanceMeters <= limitMeters;
  });
}

/**
 * Returns the ranges whose route points and edges are outside every circle. A range can span rejected fixes at any
 * position, so publish it through `buildTraceLines`, never as a slice of the raw points.
 */
export function computeVisibleRanges(route: Route, circles: readonly HiddenCircle[]): PointRange[] {
  const lines = selectLines(route.routePoints, (start, end) => !intersectsAnyCircle(start, end, circles));
  return lines.map(getPointRange);
}

/** Returns the route points within `ranges`, split at range ends, manual pauses, jumps and signal gaps. */
export function selectTraceLines(route: Route, ranges: readonly PointRange[]): RoutePoint[][] {
  return groupPointsByRange(route.routePoints, ranges).flatMap(selectContinuousLines);
}

/** Returns the positions of `selectTraceLines`, which are safe to publish. */
export function buildTraceLines(route: Route, ranges: readonly PointRange[]): Coordinate[][] {
  return selectTraceLines(route, ranges).map(extractCoordinates);
}

/** Returns the part of the owner's route that the trace omits, including signal gaps. It shares the trace's ends. */
export function buildHiddenLines(route: Route, visibleRanges: readonly PointRange[]): Coordinate[][] {
  const traceLines = selectTraceLines(route, visibleRanges);
  const visibleEdgeEnds = new Set(traceLines.flatMap((line) => line.slice(1)));
  const hiddenLines = selectLines(
    route.routePoints,
    (_start, end) => end.connection !== 'none' && !visibleEdgeEnds.has(end),
  );
  return hiddenLines.map(extractCoordinates);
}

function simplifyOutsideCircles(
  line: readonly Coordinate[],
  toleranceMeters: number,
  circles: readonly HiddenCircle[],
): Coordinate[] {
  const sections = [line.slice(0, 1)];
  let startIndex = 0;
  for (const end of simplifyLine(line, toleranceMeters).slice(1)) {
    const endIndex = line.indexOf(end, startIndex + 1);
    const entersCircle = intersectsAnyCircle(line[startIndex]!, end, circles);
    sections.push(entersCircle ? line.slice(startIndex + 1, endIndex + 1) : [end]);
    startIndex = endIndex;
  }
  return sections.flat();
}

/** Simplifies each line, but keeps the original vertices wherever a simplified edge would enter a circle. */
export function simplifyTraceLines(
  lines: readonly (readonly Coordinate[])[],
  toleranceMeters: number,
  circles: readonly HiddenCircle[],
): Coordinate[][] {
  return lines.map((line) => simplifyOutsideCircles(line, toleranceMeters, circles));
}
