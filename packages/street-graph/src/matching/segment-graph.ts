import { LRUCache } from 'lru-cache';
import TinyQueue from 'tinyqueue';
import { createChordSearch, type Chord, type ChordSearch } from '../chords.ts';
import type { SegmentTile, StreetSegment } from '../segments/segment-tile.ts';

export type SegmentGraph = SegmentTile & { segmentIndexesByNode: number[][]; searchSegments: ChordSearch };

/** The last step of a route, linked to the steps before it. */
export type RouteStep<Origin> = {
  origin: Origin;
  previousStep: RouteStep<Origin> | null;
  /** The segment that leads here from `previousStep`. */
  segmentIndex: number;
  nodeIndex: number;
  lengthMeters: number;
  /** The origin's cost plus the cost of the segments, in metres. */
  cost: number;
};

/** A phone rarely has a fix underground, so a trace above a tunnel most likely follows the street. */
const UNDERGROUND_COST_FACTOR = 2;

/** About 110 MB, which holds a city of half a million people. */
const MAX_CACHED_SEGMENT_COUNT = 250_000;

export function getSegmentChord({ nodes }: SegmentTile, segment: StreetSegment): Chord {
  return { start: nodes[segment.startNodeIndex]!, end: nodes[segment.endNodeIndex]! };
}

export function createSegmentGraph(tile: SegmentTile): SegmentGraph {
  const segmentIndexesByNode = tile.nodes.map((): number[] => []);
  tile.segments.forEach(({ startNodeIndex, endNodeIndex }, segmentIndex) => {
    segmentIndexesByNode[startNodeIndex]!.push(segmentIndex);
    segmentIndexesByNode[endNodeIndex]!.push(segmentIndex);
  });
  const searchSegments = createChordSearch(tile.segments.map((segment) => getSegmentChord(tile, segment)));
  return { nodes: tile.nodes, segments: tile.segments, segmentIndexesByNode, searchSegments };
}

export const EMPTY_GRAPH = createSegmentGraph({ nodes: [], segments: [] });

export function createSegmentGraphCache<Key extends string | number>(): LRUCache<Key, SegmentGraph> {
  return new LRUCache({ maxSize: MAX_CACHED_SEGMENT_COUNT, sizeCalculation: (graph) => graph.segments.length + 1 });
}

function compareCost(first: { cost: number }, second: { cost: number }): number {
  return first.cost - second.cost;
}

/**
 * Runs Dijkstra's algorithm from all origins at once, ignoring one-way rules, which GPS traces do not obey.
 * Returns the cheapest route to each node within the limits, by node index.
 */
export function findRoutes<Origin extends { nodeIndex: number; cost: number }>(
  graph: SegmentGraph,
  origins: readonly Origin[],
  limits: { maxLengthMeters: number; maxCost: number },
): Map<number, RouteStep<Origin>> {
  const routeByNode = new Map<number, RouteStep<Origin>>();
  const queue = new TinyQueue<RouteStep<Origin>>([], compareCost);

  function addRoute(route: RouteStep<Origin>): void {
    routeByNode.set(route.nodeIndex, route);
    queue.push(route);
  }

  function isImprovement(nodeIndex: number, cost: number): boolean {
    return cost < (routeByNode.get(nodeIndex)?.cost ?? limits.maxCost);
  }

  for (const origin of origins) {
    const { nodeIndex, cost } = origin;
    if (!isImprovement(nodeIndex, cost)) continue;
    addRoute({ origin, previousStep: null, segmentIndex: -1, nodeIndex, lengthMeters: 0, cost });
  }
  for (let step = queue.pop(); step; step = queue.pop()) {
    if (routeByNode.get(step.nodeIndex) !== step) continue;
    for (const segmentIndex of graph.segmentIndexesByNode[step.nodeIndex]!) {
      const segment = graph.segments[segmentIndex]!;
      const nodeIndex = segment.startNodeIndex === step.nodeIndex ? segment.endNodeIndex : segment.startNodeIndex;
      const lengthMeters = step.lengthMeters + segment.lengthMeters;
      const cost = step.cost + segment.lengthMeters * (segment.isUnderground ? UNDERGROUND_COST_FACTOR : 1);
      if (lengthMeters > limits.maxLengthMeters || !isImprovement(nodeIndex, cost)) continue;
      addRoute({ origin: step.origin, previousStep: step, segmentIndex, nodeIndex, lengthMeters, cost });
    }
  }
  return routeByNode;
}

export function listRouteSegmentIndexes<Origin>(route: RouteStep<Origin>): number[] {
  const segmentIndexes: number[] = [];
  for (let step = route; step.previousStep; step = step.previousStep) segmentIndexes.push(step.segmentIndex);
  return segmentIndexes;
}
