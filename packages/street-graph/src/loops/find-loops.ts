import type { Coordinate } from '@streetglow/core/geometry';
import { listTileIdsNear } from '../tile-grid.ts';
import { routeAroundCircle, type GuideCircle, type RouteSearch } from './circle-route.ts';
import {
  computeRouteLengthMeters,
  createCandidate,
  selectLoops,
  type Loop,
  type LoopCandidate,
} from './loop-candidates.ts';
import { createRoutingGraph, isGraphFull, type RoutingTileLoader } from './routing-graph.ts';
import { addStartNode } from './start-node.ts';

type LoopQuery = {
  start: Coordinate;
  distanceMeters: number;
  /** Supplies the tiles of one activity type. */
  loadTile: RoutingTileLoader;
  /** Awaited before each path search. A rejection cancels the query. */
  yieldToEventLoop: () => Promise<void>;
};

export type LoopResult = { hasStreetData: boolean; loops: Loop[] };

/** Any prefix is spread around the compass, because the work limit can end the search early. */
const BEARINGS_DEGREES = [0, 180, 90, 270, 45, 225, 135, 315];
const MAX_ATTEMPTS_PER_BEARING = 4;
const SUFFICIENT_LENGTH_ERROR = 0.02;
const MAX_RESCALE_FACTOR = 1.4;

const MIN_LEG_COUNT = 4;
/** A search's work grows with the square of its leg, so a long loop has more legs instead of longer ones. */
const MAX_LEG_METERS = 5000;
/** The typical length of a route relative to its straight legs. */
const DETOUR_FACTOR = 1.1;

/** The work limit of a query. The attempt that exceeds it is the last one. */
const MAX_SETTLED_NODE_COUNT = 1_500_000;

/** Intensity is relative to the busiest street in the tiles this near to the start. */
const INTENSITY_RADIUS_METERS = 1500;

async function findMaxUserCount({ start, loadTile }: LoopQuery): Promise<number> {
  // A positive minimum keeps intensities finite where nothing glows.
  let maxUserCount = 1;
  for (const tileId of listTileIdsNear(start, INTENSITY_RADIUS_METERS)) {
    const tile = await loadTile(tileId);
    if (tile) maxUserCount = tile.userCounts.reduce((first, second) => Math.max(first, second), maxUserCount);
  }
  return maxUserCount;
}

function createGuideCircle(distanceMeters: number, bearingDegrees: number): GuideCircle {
  const legCount = Math.max(MIN_LEG_COUNT, Math.ceil(distanceMeters / MAX_LEG_METERS));
  const legMeters = distanceMeters / DETOUR_FACTOR / legCount;
  const radiusMeters = legMeters / (2 * Math.sin(Math.PI / legCount));
  return { bearingDegrees, radiusMeters, legCount, isClockwise: bearingDegrees % 90 === 0 };
}

/** Routes around a circle on the bearing, and rescales it until the route has the requested length. */
async function findCandidates(
  search: RouteSearch,
  distanceMeters: number,
  bearingDegrees: number,
): Promise<LoopCandidate[]> {
  const { graph } = search;
  const circle = createGuideCircle(distanceMeters, bearingDegrees);
  const candidates: LoopCandidate[] = [];
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPTS_PER_BEARING; attemptIndex++) {
    if (graph.settledNodeCount >= MAX_SETTLED_NODE_COUNT || isGraphFull(graph)) break;
    const steps = await routeAroundCircle(search, circle);
    const candidate = createCandidate(steps, distanceMeters, graph.maxUserCount);
    if (candidate) candidates.push(candidate);

    const lengthRatio = computeRouteLengthMeters(steps) / distanceMeters;
    if (Math.abs(lengthRatio - 1) <= SUFFICIENT_LENGTH_ERROR) break;
    circle.radiusMeters /= Math.min(MAX_RESCALE_FACTOR, Math.max(1 / MAX_RESCALE_FACTOR, lengthRatio));
  }
  return candidates;
}

/** Finds up to three distinct loops. The result depends only on the query and the tiles. */
export async function findLoops(query: LoopQuery): Promise<LoopResult> {
  const { start, distanceMeters, loadTile, yieldToEventLoop } = query;
  const graph = createRoutingGraph(start, await findMaxUserCount(query), loadTile);
  const startNode = await addStartNode(graph);
  if (startNode === null) return { hasStreetData: graph.tiles.length > 0, loops: [] };

  const candidates: LoopCandidate[] = [];
  for (const bearingDegrees of BEARINGS_DEGREES) {
    candidates.push(...(await findCandidates({ graph, startNode, yieldToEventLoop }, distanceMeters, bearingDegrees)));
  }
  return { hasStreetData: true, loops: selectLoops(candidates) };
}
