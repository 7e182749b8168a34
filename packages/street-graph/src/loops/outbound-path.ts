import { RADIANS_PER_DEGREE, type PlanarPoint } from '@streetglow/core/geometry';
import { computePlanarDistance } from '../chords.ts';
import { searchPaths, type SearchContext } from './path-search.ts';
import { buildLine, createEmptyPath, listArcs, type Path } from './paths.ts';
import { extendCorridor, type RouteCorridor } from './route-corridor.ts';
import { computeNodeDistance, getNodePoint } from './routing-graph.ts';

/** Describes a circle through the start, whose centre lies on the bearing from there. */
export type Heading = { bearingDegrees: number; isClockwise: boolean };

/** A regular polygon inscribed in the heading's circle. */
type GuidePolygon = Heading & { legCount: number; legMeters: number };

const MIN_LEG_COUNT = 4;
/** A search's work grows with the square of its leg, so a long loop has more legs instead of longer ones. */
const MAX_LEG_METERS = 5000;
/** The closing search replaces this many legs. */
const CLOSING_LEG_COUNT = 2;

/** The typical lengths of a loop relative to its polygon, and of its closing part relative to a straight line. */
const LOOP_DETOUR_FACTOR = 1.15;
const CLOSING_DETOUR_FACTOR = 1.55;

const MAX_ATTEMPT_COUNT = 3;
const MAX_RESCALE_FACTOR = 1.6;

// The following fractions are relative to a leg.
/** The closing search can compensate for this much length. */
const LENGTH_TOLERANCE_FRACTION = 0.3;
/** A leg ends this near to its waypoint, on whichever street is cheapest. */
const WAYPOINT_RADIUS_FRACTION = 0.15;
/** To pass an obstacle, a leg moves at most this far away from its waypoint. */
const MAX_DETOUR_FRACTION = 0.35;
/** The detour limit only saves work, so it starts after enough nodes to leave a gated estate or a long dead end. */
const UNLIMITED_DETOUR_NODE_COUNT = 300;

/** Between the brightest street's cost and a dark one's, so the search stays narrow and still detours to glow. */
const HEURISTIC_COST_PER_METER = 2.5;

function listWaypoints(
  start: PlanarPoint,
  { bearingDegrees, isClockwise, legCount, legMeters }: GuidePolygon,
): PlanarPoint[] {
  const radiusMeters = legMeters / (2 * Math.sin(Math.PI / legCount));
  const bearingRadians = bearingDegrees * RADIANS_PER_DEGREE;
  const legRadians = ((isClockwise ? 2 : -2) * Math.PI) / legCount;
  return Array.from({ length: legCount - CLOSING_LEG_COUNT }, (_, index) => {
    const angleRadians = bearingRadians + (index + 1) * legRadians;
    return {
      x: start.x + radiusMeters * (Math.sin(bearingRadians) - Math.sin(angleRadians)),
      y: start.y + radiusMeters * (Math.cos(bearingRadians) - Math.cos(angleRadians)),
    };
  });
}

/** A leg whose waypoint is unreachable, as in the sea or beyond the street data, ends at the nearest node to it. */
async function followPolygon(context: SearchContext, polygon: GuidePolygon): Promise<Path> {
  const { graph, startNode } = context;
  const maxDetourMeters = polygon.legMeters * MAX_DETOUR_FRACTION;
  const avoidedCorridor: RouteCorridor = new Set();

  async function appendLeg(basePath: Path, waypoint: PlanarPoint): Promise<Path> {
    const computeRemainingMeters = (node: number): number => computePlanarDistance(getNodePoint(graph, node), waypoint);
    let nearestPath = basePath;
    let visitCount = 0;
    await searchPaths(context, {
      basePath,
      direction: 'outbound',
      avoidedCorridor,
      estimateRemainingCost: (node) => HEURISTIC_COST_PER_METER * computeRemainingMeters(node),
      visitPath(path) {
        const remainingMeters = computeRemainingMeters(path.node);
        const detourMeters = remainingMeters - computeRemainingMeters(nearestPath.node);
        visitCount++;
        if (detourMeters > maxDetourMeters && visitCount > UNLIMITED_DETOUR_NODE_COUNT) return 'discard';
        if (detourMeters < 0) nearestPath = path;
        return remainingMeters <= polygon.legMeters * WAYPOINT_RADIUS_FRACTION ? 'stop' : 'extend';
      },
    });
    const baseArcs = new Set(listArcs(basePath));
    const legArcs = listArcs(nearestPath).filter((arc) => !baseArcs.has(arc));
    extendCorridor(avoidedCorridor, buildLine(graph, legArcs), graph.projection);
    return nearestPath;
  }

  let path = createEmptyPath(startNode);
  for (const waypoint of listWaypoints(getNodePoint(graph, startNode), polygon)) path = await appendLeg(path, waypoint);
  return path;
}

/** Returns the first part of a loop. Its polygon is rescaled until the rest of the distance suits the way back. */
export async function findOutboundPath(
  context: SearchContext,
  heading: Heading,
  distanceMeters: number,
): Promise<Path> {
  const legCount = Math.max(MIN_LEG_COUNT, Math.ceil(distanceMeters / MAX_LEG_METERS));
  let legMeters = distanceMeters / LOOP_DETOUR_FACTOR / legCount;
  const attempts: { path: Path; errorMeters: number }[] = [];
  while (attempts.length < MAX_ATTEMPT_COUNT) {
    const path = await followPolygon(context, { ...heading, legCount, legMeters });
    const closingMeters = CLOSING_DETOUR_FACTOR * computeNodeDistance(context.graph, path.node, context.startNode);
    const estimatedMeters = path.lengthMeters + closingMeters;
    const errorMeters = Math.abs(estimatedMeters - distanceMeters);
    if (errorMeters <= legMeters * LENGTH_TOLERANCE_FRACTION) return path;
    attempts.push({ path, errorMeters });
    legMeters *= Math.min(MAX_RESCALE_FACTOR, distanceMeters / estimatedMeters);
  }
  return attempts.sort((first, second) => first.errorMeters - second.errorMeters)[0]!.path;
}
