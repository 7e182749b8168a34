import type { Coordinate } from '@streetglow/core/geometry';
import { computeRecordingCircles, isInsideHiddenCircle } from '@streetglow/core/hidden-circles';
import type { TrimSettings } from '@streetglow/core/privacy';
import type { RoutePoint } from '@streetglow/core/route-builder';

/** Returns the coordinate of `fix`, or null when friends must not see it. */
export function findShareablePosition(
  fix: Coordinate,
  routePoints: readonly RoutePoint[],
  settings: TrimSettings,
): Coordinate | null {
  if (isInsideHiddenCircle(fix, computeRecordingCircles({ routePoints, lastPosition: fix }, settings))) return null;
  return { lat: fix.lat, lon: fix.lon };
}
