import type { Coordinate } from './geometry.ts';
import type { RoutePoint } from './route-builder.ts';

/** Returns the maximal lines of consecutive edges that satisfy `isEdgeIncluded`. Each has at least two points. */
export function selectLines(
  routePoints: readonly RoutePoint[],
  isEdgeIncluded: (start: RoutePoint, end: RoutePoint) => boolean,
): RoutePoint[][] {
  const lines: RoutePoint[][] = [];
  for (let index = 1; index < routePoints.length; index += 1) {
    const start = routePoints[index - 1]!;
    const end = routePoints[index]!;
    if (!isEdgeIncluded(start, end)) continue;
    const line = lines.at(-1);
    if (line?.at(-1) === start) line.push(end);
    else lines.push([start, end]);
  }
  return lines;
}

/** Splits a route at manual pauses, jumps and signal gaps. */
export function selectContinuousLines(routePoints: readonly RoutePoint[]): RoutePoint[][] {
  return selectLines(routePoints, (_start, end) => end.connection === 'continuous');
}

/** Copies the positions only, so that times and totals never reach a published line. */
export function extractCoordinates(line: readonly Coordinate[]): Coordinate[] {
  return line.map(({ lat, lon }) => ({ lat, lon }));
}

/** Returns the owner's view of a route: every edge that counts towards distance, including signal gaps. */
export function buildRouteLines(routePoints: readonly RoutePoint[]): Coordinate[][] {
  return selectLines(routePoints, (_start, end) => end.connection !== 'none').map(extractCoordinates);
}

export function sumOverLines(lines: readonly RoutePoint[][], total: 'distanceMeters' | 'movingSeconds'): number {
  return lines.reduce((sum, line) => sum + (line.at(-1)![total] - line[0]![total]), 0);
}
