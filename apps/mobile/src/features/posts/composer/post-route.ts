import type { PointRange } from '@streetglow/core/activity';
import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import {
  computeHiddenCircles,
  computeRecordingCircles,
  computeZoneCircles,
  isInsideHiddenCircle,
} from '@streetglow/core/hidden-circles';
import type { HiddenCircle, TrimSettings } from '@streetglow/core/privacy';
import type { RoutePoint } from '@streetglow/core/route-builder';
import { computeVisibleRanges, selectTraceLines } from '@streetglow/core/trimming';
import { getTrimSettings } from '../../../data/account.ts';
import type { UserServices } from '../../../data/services.ts';
import { buildRoute, computeCurrentVisibleRanges } from '../../activities/activity-route.ts';
import { findActivity } from '../../activities/local-activities.ts';
import { loadTrackPoints } from '../../activities/track-point-loading.ts';
import { getRecording } from '../../recording/recording-state.ts';
import type { Recording } from '../../recording/recording.ts';
import type { PostDraft } from '../post-draft.ts';

/** The route that a post can be snapped to, and the circles that hide a post. */
export type PostRoute = { routePoints: readonly RoutePoint[]; visibleRanges: PointRange[]; circles: HiddenCircle[] };

/** A moved post keeps this distance from every circle where it can: posts on a circle's edge would reveal its centre. */
const CIRCLE_CLEARANCE_METERS = 100;

/** Loads the route of the recording or of a stored activity. It is empty when this phone has neither. */
export async function loadPostRoute(services: UserServices, activityId: string | null): Promise<PostRoute> {
  const settings = getTrimSettings(services);
  const recording = getRecording(services);
  if (recording?.activityId === activityId) return buildRecordingRoute(recording, settings);

  const activity = activityId && findActivity(services, activityId);
  if (!activity) return createEmptyRoute(settings);
  const route = await buildRoute(activity.type, await loadTrackPoints(services, activity));
  return {
    routePoints: route.routePoints,
    circles: computeHiddenCircles(route, settings),
    visibleRanges: computeCurrentVisibleRanges(activity, route, settings),
  };
}

function buildRecordingRoute({ track, lastFix }: Recording, settings: TrimSettings): PostRoute {
  const route = { routePoints: [...track.getAccumulator().routePoints] };
  const circles = computeRecordingCircles({ ...route, lastPosition: lastFix }, settings);
  return { ...route, circles, visibleRanges: computeVisibleRanges(route, circles) };
}

export function createEmptyRoute(settings: TrimSettings): PostRoute {
  return { routePoints: [], visibleRanges: [], circles: computeZoneCircles(settings) };
}

/** True while the author must choose: move the post, keep it private or confirm its position. */
export function isLocationChoiceRequired(draft: PostDraft, { circles }: PostRoute): boolean {
  if (draft.visibility === 'only_me' || draft.locationState === 'confirmed') return false;
  return draft.locationState === 'hidden' || isInsideHiddenCircle(draft, circles);
}

/** Returns the middle of the visible route, or of the whole route when none of it is visible. */
export function findInitialPoint(route: PostRoute): RoutePoint | undefined {
  const visiblePoints = listVisiblePoints(route);
  const points = visiblePoints.length > 0 ? visiblePoints : route.routePoints;
  return points[Math.floor(points.length / 2)];
}

/** Returns a visible point near `target`, between one and three times `CIRCLE_CLEARANCE_METERS` from the circles. */
export function findVisiblePointNear(route: PostRoute, target: Coordinate): RoutePoint | undefined {
  const clearanceMeters = CIRCLE_CLEARANCE_METERS * (1 + 2 * Math.random());
  const circles = route.circles.map((circle) => ({ ...circle, radiusMeters: circle.radiusMeters + clearanceMeters }));
  const visiblePoints = listVisiblePoints(route);
  const clearPoints = visiblePoints.filter((point) => !isInsideHiddenCircle(point, circles));
  return findNearestPoint(clearPoints, target) ?? visiblePoints[Math.floor(visiblePoints.length / 2)];
}

export function findNearestPoint(points: readonly RoutePoint[], target: Coordinate): RoutePoint | undefined {
  let nearestPoint: RoutePoint | undefined;
  let minDistanceMeters = Infinity;
  for (const point of points) {
    const distanceMeters = computeDistanceMeters(point, target);
    if (distanceMeters >= minDistanceMeters) continue;
    nearestPoint = point;
    minDistanceMeters = distanceMeters;
  }
  return nearestPoint;
}

function listVisiblePoints(route: PostRoute): RoutePoint[] {
  return selectTraceLines(route, route.visibleRanges).flat();
}
