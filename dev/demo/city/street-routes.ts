import type { Coordinate } from '@streetglow/core/geometry';
import { createRouteGenerator } from '../../streets/route-generator.ts';
import { readCityWays } from './city-records.ts';
import { getStreetCostFactor } from './street-popularity.ts';

type RouteGenerator = ReturnType<typeof createRouteGenerator>;

const ROUTE_LENGTH_METERS = 4000;

let routeGenerator: RouteGenerator | undefined;

/** Builds the city's graph on the first call. */
export function getCityRouteGenerator(): RouteGenerator {
  routeGenerator ??= createRouteGenerator(readCityWays());
  return routeGenerator;
}

/** Returns a route along popular streets from `start` to a random destination. */
export function generateStreetRoute(start: Coordinate): Coordinate[] {
  return getCityRouteGenerator().generateRoute({
    random: Math.random,
    start,
    lengthMeters: ROUTE_LENGTH_METERS,
    getCostFactor: getStreetCostFactor,
  });
}
