import type { Activity } from '@streetglow/api/contracts/activities';
import type { ActivityType, PointRange, TrackPoint } from '@streetglow/core/activity';
import type { ActivityAnalysis } from '@streetglow/core/activity-analysis';
import { computeHiddenCircles } from '@streetglow/core/hidden-circles';
import { intersectRanges } from '@streetglow/core/point-ranges';
import type { TrimSettings } from '@streetglow/core/privacy';
import { createTrackAccumulator } from '@streetglow/core/track-accumulator';
import { computeVisibleRanges } from '@streetglow/core/trimming';
import { CHUNK_POINT_COUNT, yieldToEventLoop } from './yield-to-event-loop.ts';

type Route = Pick<ActivityAnalysis, 'routePoints' | 'lastPosition'>;

/** False for an indoor import, and for a recording without two connected points. */
export function hasRoute(activity: Activity): boolean {
  return activity.routePreview.length > 0;
}

export async function buildRoute(type: ActivityType, points: readonly TrackPoint[]): Promise<Route> {
  const accumulator = createTrackAccumulator(type);
  for (let startIndex = 0; startIndex < points.length; startIndex += CHUNK_POINT_COUNT) {
    if (startIndex > 0) await yieldToEventLoop();
    for (const point of points.slice(startIndex, startIndex + CHUNK_POINT_COUNT)) accumulator.addPoint(point);
  }
  accumulator.endInterval();
  return { routePoints: accumulator.routePoints, lastPosition: accumulator.getLastPosition() };
}

/** Hiding is retroactive and revealing is not, so both the stored ranges and the current settings apply. */
export function computeCurrentVisibleRanges(activity: Activity, route: Route, settings: TrimSettings): PointRange[] {
  return intersectRanges(activity.visibleRanges, computeVisibleRanges(route, computeHiddenCircles(route, settings)));
}
