import { findNearestPointOnSegment, type Coordinate } from '@streetglow/core/geometry';
import type { MapPolyline } from '../../platform/map.ts';

/** Returns the point of `polylines` nearest to `target`, or null beyond `maxDistanceMeters`. */
export function findNearestPolylinePoint(
  polylines: readonly MapPolyline[],
  target: Coordinate,
  maxDistanceMeters: number,
): Coordinate | null {
  let nearestPoint: Coordinate | null = null;
  let nearestDistanceMeters = maxDistanceMeters;
  for (const { coordinates } of polylines) {
    for (let index = 1; index < coordinates.length; index += 1) {
      const { coordinate, distanceMeters } = findNearestPointOnSegment(
        target,
        coordinates[index - 1]!,
        coordinates[index]!,
      );
      if (distanceMeters > nearestDistanceMeters) continue;
      nearestPoint = coordinate;
      nearestDistanceMeters = distanceMeters;
    }
  }
  return nearestPoint;
}
