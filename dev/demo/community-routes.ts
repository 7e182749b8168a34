import type { ActivityType } from '@streetglow/core/activity';
import { computeDistanceMeters, offsetCoordinate, type Coordinate } from '@streetglow/core/geometry';
import type { RandomGenerator } from '../simulation/random.ts';
import { LANDMARKS, RAMBLA } from './city/landmarks.ts';
import { getStreetCostFactor } from './city/street-popularity.ts';
import { getCityRouteGenerator } from './city/street-routes.ts';

const RAMBLA_POINTS = Object.values(RAMBLA);
const PUNTA_CARRETAS_INDEX = RAMBLA_POINTS.indexOf(RAMBLA.puntaCarretas);
const LANDMARK_SCATTER_METERS = 220;
const NEIGHBORHOOD_CENTER = { lat: -34.906, lon: -56.16 };
const NEIGHBORHOOD_SCATTER_METERS = 1100;
const NEIGHBORHOOD_WAYPOINT_COUNT = 4;

/** `ramblaPointCount` is how many Rambla points a route passes. `landmarkCount` is how many of the nearest it may visit. */
const RANGE_BY_TYPE: Record<ActivityType, { ramblaPointCount: number; landmarkCount: number }> = {
  walk: { ramblaPointCount: 4, landmarkCount: 3 },
  run: { ramblaPointCount: 6, landmarkCount: 6 },
  ride: { ramblaPointCount: 7, landmarkCount: 10 },
};

function pickPositionAround(random: RandomGenerator, center: Coordinate, deviationMeters: number): Coordinate {
  return offsetCoordinate(center, deviationMeters * random.sampleGaussian(), deviationMeters * random.sampleGaussian());
}

export function pickNeighborhoodPosition(random: RandomGenerator): Coordinate {
  return pickPositionAround(random, NEIGHBORHOOD_CENTER, NEIGHBORHOOD_SCATTER_METERS);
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
  return pointsAhead.slice(0, RANGE_BY_TYPE[type].ramblaPointCount + random.sampleInteger(0, 2));
}

function pickLandmarkWaypoints(random: RandomGenerator, home: Coordinate, type: ActivityType): Coordinate[] {
  const candidates = sortByDistance(Object.values(LANDMARKS), home).slice(0, RANGE_BY_TYPE[type].landmarkCount);
  const first = random.pickItem(candidates);
  const second = random.pickItem(candidates.filter((candidate) => candidate !== first));
  return [first, first, second].map((landmark) => pickPositionAround(random, landmark, LANDMARK_SCATTER_METERS));
}

function pickNeighborhoodWaypoints(random: RandomGenerator): Coordinate[] {
  return Array.from({ length: NEIGHBORHOOD_WAYPOINT_COUNT }, () => pickNeighborhoodPosition(random));
}

/** A repeated entry is picked more often. */
const WAYPOINT_PICKERS = [
  pickRamblaWaypoints,
  pickRamblaWaypoints,
  pickRamblaWaypoints,
  pickLandmarkWaypoints,
  pickNeighborhoodWaypoints,
  pickNeighborhoodWaypoints,
];

/** Returns a loop from `home` that follows the Rambla, visits two landmarks or crosses the neighbourhood. */
export function generateCommunityRoute(random: RandomGenerator, home: Coordinate, type: ActivityType): Coordinate[] {
  const pickWaypoints = random.pickItem(WAYPOINT_PICKERS);
  return getCityRouteGenerator().findRoute([home, ...pickWaypoints(random, home, type), home], getStreetCostFactor);
}
