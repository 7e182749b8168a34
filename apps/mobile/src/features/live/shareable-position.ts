import type { Coordinate } from '@streetglow/core/geometry';
import { computeRecordingCircles, isInsideHiddenCircle } from '@streetglow/core/hidden-circles';
import { MIN_HIDDEN_RADIUS_METERS, type TrimSettings } from '@streetglow/core/privacy';
import type { RoutePoint } from '@streetglow/core/route-builder';
import { selectContinuousLines, sumOverLines } from '@streetglow/core/route-lines';

/** Returns the coordinate of `fix`, or null when friends must not see it. */
export function findShareablePosition(
  fix: Coordinate,
  routePoints: readonly RoutePoint[],
  settings: TrimSettings,
): Coordinate | null {
  if (settings.hideEnds && !isStartKnown(routePoints)) return null;
  if (isInsideHiddenCircle(fix, computeRecordingCircles({ routePoints }, settings))) return null;
  return { lat: fix.lat, lon: fix.lon };
}

/** A shorter route can be empty or consist of wrong first fixes, and then has no circle around the real start. */
function isStartKnown(routePoints: readonly RoutePoint[]): boolean {
  return sumOverLines(selectContinuousLines(routePoints), 'distanceMeters') >= MIN_HIDDEN_RADIUS_METERS;
}
