import TinyQueue from 'tinyqueue';
import type { SegmentGraph } from '../segments/segment-graph.ts';

/** The last step of a route, linked to the steps before it. */
export type RouteStep<Origin> = {
  origin: Origin;
  previousStep: RouteStep<Origin> | null;
  /** The segment that leads here from `previousStep`. */
  segmentIndex: number;
  nodeIndex: number;
  lengthMeters: number;
  /** The initial cost plus the cost of the segments. */
  cost: number;
};

type SearchLimits = { maxLengthMeters: number; getMaxCost(nodeIndex: number): number };

export function startRoute<Origin>(origin: Origin, nodeIndex: number, cost: number): RouteStep<Origin> {
  return { origin, previousStep: null, segmentIndex: -1, nodeIndex, lengthMeters: 0, cost };
}

function compareCost(first: { cost: number }, second: { cost: number }): number {
  return first.cost - second.cost;
}

/**
 * Runs Dijkstra's algorithm from all first steps at once, ignoring one-way rules, which GPS traces do not obey.
 * Returns the cheapest route to each node within the limits, by node index.
 */
export function findRoutes<Origin>(
  graph: SegmentGraph,
  firstSteps: readonly RouteStep<Origin>[],
  { maxLengthMeters, getMaxCost }: SearchLimits,
): Map<number, RouteStep<Origin>> {
  const { offsets, values } = graph.segmentsByNode;
  const routeByNode = new Map<number, RouteStep<Origin>>();
  const queue = new TinyQueue<RouteStep<Origin>>([], compareCost);

  function relaxRoute(route: RouteStep<Origin>): void {
    const knownRoute = routeByNode.get(route.nodeIndex);
    if (knownRoute && knownRoute.cost <= route.cost) return;
    routeByNode.set(route.nodeIndex, route);
    queue.push(route);
  }

  for (const step of firstSteps) relaxRoute(step);
  for (let step = queue.pop(); step; step = queue.pop()) {
    if (routeByNode.get(step.nodeIndex) !== step) continue;
    for (let offset = offsets[step.nodeIndex]!; offset < offsets[step.nodeIndex + 1]!; offset++) {
      const segmentIndex = values[offset]!;
      if (segmentIndex === step.segmentIndex) continue;
      const startNodeIndex = graph.startNodeIndexes[segmentIndex]!;
      const nodeIndex = startNodeIndex === step.nodeIndex ? graph.endNodeIndexes[segmentIndex]! : startNodeIndex;
      const lengthMeters = step.lengthMeters + graph.lengthsMeters[segmentIndex]!;
      const cost = step.cost + graph.costs[segmentIndex]!;
      if (lengthMeters > maxLengthMeters || cost > getMaxCost(nodeIndex)) continue;
      relaxRoute({ origin: step.origin, previousStep: step, segmentIndex, nodeIndex, lengthMeters, cost });
    }
  }
  return routeByNode;
}

export function listRouteSegmentIndexes<Origin>(route: RouteStep<Origin>): number[] {
  const segmentIndexes: number[] = [];
  for (let step = route; step.previousStep; step = step.previousStep) segmentIndexes.push(step.segmentIndex);
  return segmentIndexes;
}
