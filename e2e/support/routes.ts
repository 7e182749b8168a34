import { HOUR_MS } from '@streetglow/core/clock';
import { computeDistanceMeters, interpolateCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { getCityRouteGenerator } from '@streetglow/dev/demo/city/street-routes.ts';
import { DEMO_HOME, DEMO_TIME_ZONE } from '@streetglow/dev/demo/demo-constants.ts';
import { buildStraightRoute } from '@streetglow/dev/simulation/routes.ts';
import { uploadTestActivity, type TestActivityOptions } from '../../apps/server/test/test-activities.ts';
import type { TestUser } from '../../apps/server/test/test-users.ts';

/** Returns the parts of `route` before and after `distanceMeters`. */
export function splitRoute(route: Coordinate[], distanceMeters: number): [Coordinate[], Coordinate[]] {
  let remainingMeters = distanceMeters;
  for (let index = 1; index < route.length; index += 1) {
    const edgeMeters = computeDistanceMeters(route[index - 1]!, route[index]!);
    if (edgeMeters > remainingMeters) {
      const splitPoint = interpolateCoordinate(route[index - 1]!, route[index]!, remainingMeters / edgeMeters);
      return [
        [...route.slice(0, index), splitPoint],
        [splitPoint, ...route.slice(index)],
      ];
    }
    remainingMeters -= edgeMeters;
  }
  throw new RangeError(`distanceMeters must be less than the route's length, received ${distanceMeters}`);
}

/** Returns a route of exactly `lengthMeters` along the demo city's streets, by default north from a new phone's position. */
export function buildStreetRoute({ start = DEMO_HOME, lengthMeters = 3000, bearingDegrees = 0 } = {}): Coordinate[] {
  const waypoints = buildStraightRoute({ start, lengthMeters: lengthMeters + 200, bearingDegrees });
  return splitRoute([start, ...getCityRouteGenerator().findRoute(waypoints)], lengthMeters)[0];
}

/** Uploads an activity through the API: by default a verified run along `buildStreetRoute()`, three hours ago. */
export function uploadActivity(
  user: Pick<TestUser, 'api'>,
  { route = buildStreetRoute(), ...options }: TestActivityOptions = {},
) {
  return uploadTestActivity(user, { route, startedAt: Date.now() - 3 * HOUR_MS, timeZone: DEMO_TIME_ZONE, ...options });
}
