import { RADIANS_PER_DEGREE, type PlanarPoint } from '@streetglow/core/geometry';
import { computePlanarDistance } from '../chords.ts';
import { findPath } from './path-search.ts';
import { createRouteCorridor } from './route-corridor.ts';
import type { RoutingEdge } from './routing-edges.ts';
import { getNodePoint, getReverseArc, readArcEdge, type RoutingGraph } from './routing-graph.ts';

/** A circle through the start, whose centre lies on the bearing from there. */
export type GuideCircle = { bearingDegrees: number; radiusMeters: number; isClockwise: boolean; legCount: number };

export type RouteStep = { arc: number; edge: RoutingEdge };

export type RouteSearch = { graph: RoutingGraph; startNode: number; yieldToEventLoop: () => Promise<void> };

/** A leg ends this near to its waypoint, as a fraction of its length, so it can end on whichever street is cheapest. */
const WAYPOINT_RADIUS_FRACTION = 0.15;
const MIN_DETOUR_METERS = 500;
/** A start that snaps to a junction has the same position as that junction's node. */
const START_RADIUS_METERS = 0.01;

function listWaypoints(
  start: PlanarPoint,
  { bearingDegrees, radiusMeters, isClockwise, legCount }: GuideCircle,
): PlanarPoint[] {
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const legAngle = ((isClockwise ? 2 : -2) * Math.PI) / legCount;
  return Array.from({ length: legCount - 1 }, (_, index) => {
    const angle = bearing + (index + 1) * legAngle;
    return {
      x: start.x + radiusMeters * (Math.sin(bearing) - Math.sin(angle)),
      y: start.y + radiusMeters * (Math.cos(bearing) - Math.cos(angle)),
    };
  });
}

/** Lists the nodes within `lengthMeters` of the route's end, last first. */
function listTrailingNodes(
  { graph, startNode }: RouteSearch,
  steps: readonly RouteStep[],
  lengthMeters: number,
): number[] {
  const nodes: number[] = [];
  let remainingMeters = lengthMeters;
  for (const { arc, edge } of steps.toReversed()) {
    nodes.push(graph.arcTargets[arc]!);
    remainingMeters -= edge.lengthMeters;
    if (remainingMeters < 0) return nodes;
  }
  return [...nodes, startNode];
}

/**
 * Routes from the start past waypoints on the circle and back. Each leg may branch off anywhere in the last part of the
 * route so far, and the rest of that part is dropped, so the route has no spur to a waypoint. Returns no steps when it
 * cannot return to the start.
 */
export async function routeAroundCircle(search: RouteSearch, circle: GuideCircle): Promise<RouteStep[]> {
  const { graph, startNode, yieldToEventLoop } = search;
  const start = getNodePoint(graph, startNode);
  const legMeters = 2 * circle.radiusMeters * Math.sin(Math.PI / circle.legCount);
  const maxDetourMeters = Math.max(MIN_DETOUR_METERS, legMeters / 2);
  const avoidedCorridor = createRouteCorridor(graph.projection);
  const steps: RouteStep[] = [];

  function removeLastSteps(count: number): void {
    for (const { edge } of steps.splice(steps.length - count)) avoidedCorridor.removeLine(edge.points);
  }

  function appendArc(arc: number): void {
    // A U-turn cancels the step before it, which removes a dead end of any length.
    if (steps.at(-1)?.arc === getReverseArc(arc)) return removeLastSteps(1);
    const edge = readArcEdge(graph, arc);
    steps.push({ arc, edge });
    avoidedCorridor.addLine(edge.points);
  }

  /** Returns whether the leg reached its target. */
  async function appendLeg(target: PlanarPoint, targetRadiusMeters: number): Promise<boolean> {
    await yieldToEventLoop();
    const sourceNodes = listTrailingNodes(search, steps, legMeters);
    const path = await findPath(graph, { sourceNodes, target, targetRadiusMeters, maxDetourMeters, avoidedCorridor });
    removeLastSteps(sourceNodes.lastIndexOf(path.startNode));
    path.arcs.forEach(appendArc);
    return computePlanarDistance(getNodePoint(graph, path.endNode), target) <= targetRadiusMeters;
  }

  for (const waypoint of listWaypoints(start, circle)) await appendLeg(waypoint, legMeters * WAYPOINT_RADIUS_FRACTION);
  return (await appendLeg(start, START_RADIUS_METERS)) ? steps : [];
}
