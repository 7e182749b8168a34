import { computeDistanceMeters, type Coordinate } from '@streetglow/core/geometry';
import { readCityFeatures } from '../demo/city/city-features.ts';
import { listCoordinateLines, readCityWays } from '../demo/city/city-records.ts';
import { getStreetCostFactor } from '../demo/city/street-popularity.ts';
import { DEMO_CITY_CENTER } from '../demo/demo-constants.ts';
import { createRandomGenerator } from '../simulation/random.ts';
import { createRouteGenerator, type RouteGenerator } from '../streets/route-generator.ts';
import type { Line } from './map-canvas.ts';

export type CityScene = {
  streets: Line[];
  parks: Line[];
  glowLinesByLevel: Line[][];
  /** A run that starts and ends at home. */
  homeLoop: Line;
};

const SCENE_RADIUS_METERS = 5000;
const SIMULATED_RUN_COUNT = 900;
const MIN_RUN_COUNT_BY_LEVEL = [3, 12, 45, 190];

/** Points on the coast road, from west to east. */
const COAST_WAYPOINTS = [
  { lat: -34.9155, lon: -56.1815 },
  { lat: -34.9182, lon: -56.169 },
  { lat: -34.9232, lon: -56.1718 },
  { lat: -34.9288, lon: -56.1612 },
  { lat: -34.9222, lon: -56.1505 },
  { lat: -34.9128, lon: -56.1462 },
  { lat: -34.9098, lon: -56.1345 },
];
const HOME = { lat: -34.9148, lon: -56.1583 };

function simulateRuns(routeGenerator: RouteGenerator, streets: Line[]): Line[] {
  const random = createRandomGenerator(1);
  return Array.from({ length: SIMULATED_RUN_COUNT }, (_value, runIndex) => {
    const start = random.pickItem(random.pickItem(streets));
    const coastStartIndex = random.sampleInteger(0, COAST_WAYPOINTS.length - 2);
    const coastRoute = runIndex % 2 === 0 ? COAST_WAYPOINTS : COAST_WAYPOINTS.toReversed();
    const isInland = runIndex % 3 === 0;
    const waypoints = isInland
      ? [random.pickItem(random.pickItem(streets))]
      : coastRoute.slice(coastStartIndex, coastStartIndex + 4);
    return routeGenerator.findRoute([start, ...waypoints], getStreetCostFactor);
  });
}

function groupEdgesByLevel(runs: Line[]): Line[][] {
  const edges = new Map<string, { line: Line; runCount: number }>();
  const formatKey = ({ lat, lon }: Coordinate): string => `${lat},${lon}`;
  for (const run of runs) {
    for (let index = 1; index < run.length; index += 1) {
      const line = run.slice(index - 1, index + 1);
      const key = line.map(formatKey).sort().join();
      edges.set(key, { line, runCount: (edges.get(key)?.runCount ?? 0) + 1 });
    }
  }

  const linesByLevel = MIN_RUN_COUNT_BY_LEVEL.map((): Line[] => []);
  for (const { line, runCount } of edges.values()) {
    const level = MIN_RUN_COUNT_BY_LEVEL.findLastIndex((minRunCount) => runCount >= minRunCount);
    linesByLevel[level]?.push(line);
  }
  return linesByLevel;
}

/** Returns central Montevideo, with glow from simulated runs. Map data © OpenStreetMap contributors. */
export function buildCityScene(): CityScene {
  const isInScene = (line: Line): boolean =>
    line.some((position) => computeDistanceMeters(position, DEMO_CITY_CENTER) < SCENE_RADIUS_METERS);
  const ways = readCityWays().filter(({ nodes }) => isInScene(nodes));
  const streets = ways.map(({ nodes }) => nodes);
  const parks = readCityFeatures(({ leisure }) => leisure === 'park' || leisure === 'golf_course')
    .flatMap(({ geometry }) => listCoordinateLines(geometry))
    .filter(isInScene);
  const routeGenerator = createRouteGenerator(ways);
  return {
    streets,
    parks,
    glowLinesByLevel: groupEdgesByLevel(simulateRuns(routeGenerator, streets)),
    homeLoop: routeGenerator.findRoute([HOME, ...COAST_WAYPOINTS.slice(1, 5), HOME], getStreetCostFactor),
  };
}
