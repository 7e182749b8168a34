import type { ActivityType } from '@streetglow/core/activity';
import { computeDistanceMeters, offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import type { RandomGenerator } from '../simulation/random.ts';
import { LANDMARKS, RAMBLA } from './city/landmarks.ts';
import { getStreetCostFactor } from './city/street-popularity.ts';
import { getCityRouteGenerator } from './city/street-routes.ts';

const RAMBLA_POINTS = Object.values(RAMBLA);
const PUNTA_CARRETAS_INDEX = RAMBLA_POINTS.indexOf(RAMBLA.puntaCarretas);
const RAMBLA_ROUTE_PROBABILITY = 0.5;
const LANDMARK_SCATTER_METERS = 220;

/** `ramblaPointCount` is how many Rambla points a route passes. `landmarkCount` is how many of the nearest it may visit. */
const RANGE_BY_TYPE: Record<ActivityType, { ramblaPointCount: number; landmarkCount: number }> = {
  walk: { ramblaPointCount: 3, landmarkCount: 3 },
  run: { ramblaPointCount: 5, landmarkCount: 6 },
  ride: { ramblaPointCount: 7, landmarkCount: 10 },
};

export function scatterPosition(random: RandomGenerator, center: Coordinate, deviationMeters: number): Coordinate {
  return offsetCoordinate(center, deviationMeters * random.nextGaussian(), deviationMeters * random.nextGaussian());
}

function sortByDistance(points: Coordinate[], origin: Coordinate): Coordinate[] {
  return points.toSorted(
    (first, second) => computeDistanceMeters(origin, first) - computeDistanceMeters(origin, second),
  );
}

/** Joins the Rambla at the point nearest to `home`, and follows it towards Punta Carretas. */
function pickRamblaWaypoints(random: RandomGenerator, home: Coordinate, type: ActivityType): Coordinate[] {
  const entryIndex = RAMBLA_POINTS.indexOf(sortByDistance(RAMBLA_POINTS, home)[0]!);
  const pointsAhead =
    entryIndex < PUNTA_CARRETAS_INDEX
      ? RAMBLA_POINTS.slice(entryIndex)
      : RAMBLA_POINTS.slice(0, entryIndex + 1).reverse();
  return pointsAhead.slice(0, RANGE_BY_TYPE[type].ramblaPointCount + random.nextInteger(0, 2));
}

function pickLandmarkWaypoints(random: RandomGenerator, home: Coordinate, type: ActivityType): Coordinate[] {
  const candidates = sortByDistance(Object.values(LANDMARKS), home).slice(0, RANGE_BY_TYPE[type].landmarkCount);
  const first = random.pickItem(candidates);
  const second = random.pickItem(candidates.filter((candidate) => candidate !== first));
  return [first, first, second].map((landmark) => scatterPosition(random, landmark, LANDMARK_SCATTER_METERS));
}

/** Returns a loop from `home` that follows the Rambla or visits two landmarks. */
export function generateCommunityRoute(random: RandomGenerator, home: Coordinate, type: ActivityType): Coordinate[] {
  const pickWaypoints = random.nextFloat() < RAMBLA_ROUTE_PROBABILITY ? pickRamblaWaypoints : pickLandmarkWaypoints;
  return getCityRouteGenerator().findRoute([home, ...pickWaypoints(random, home, type), home], getStreetCostFactor);
}
