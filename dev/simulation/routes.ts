import { offsetCoordinate, RADIANS_PER_DEGREE, type Coordinate } from '@streetglow/core/geometry';

type RouteOptions = {
  start: Coordinate;
  lengthMeters: number;
  /** Clockwise from north. Defaults to east. */
  bearingDegrees?: number;
};

const LOOP_EDGE_COUNT = 72;

function moveAlongBearing(origin: Coordinate, meters: number, bearingDegrees: number): Coordinate {
  const bearingRadians = bearingDegrees * RADIANS_PER_DEGREE;
  return offsetCoordinate(origin, meters * Math.sin(bearingRadians), meters * Math.cos(bearingRadians));
}

export function buildStraightRoute({ start, lengthMeters, bearingDegrees = 90 }: RouteOptions): Coordinate[] {
  return [start, moveAlongBearing(start, lengthMeters, bearingDegrees)];
}

/** Returns a clockwise circle that leaves `start` on the bearing and ends there. */
export function buildLoopRoute({ start, lengthMeters, bearingDegrees = 90 }: RouteOptions): Coordinate[] {
  const route = [start];
  for (let edgeIndex = 0; edgeIndex < LOOP_EDGE_COUNT - 1; edgeIndex += 1) {
    const edgeBearingDegrees = bearingDegrees + (360 * edgeIndex) / LOOP_EDGE_COUNT;
    route.push(moveAlongBearing(route.at(-1)!, lengthMeters / LOOP_EDGE_COUNT, edgeBearingDegrees));
  }
  return [...route, start];
}
