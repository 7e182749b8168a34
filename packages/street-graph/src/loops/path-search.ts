import type { PlanarPoint } from '@streetglow/core/geometry';
import TinyQueue from 'tinyqueue';
import { computePlanarDistance } from '../chords.ts';
import type { RouteCorridor } from './route-corridor.ts';
import { getNodePoint, loadTilesNear, NO_ARC, type RoutingGraph } from './routing-graph.ts';
import { BORDER_TOLERANCE_METERS } from './routing-tile.ts';

type PathQuery = {
  /** The path starts at whichever of these makes it cheapest. */
  sourceNodes: readonly number[];
  target: PlanarPoint;
  /** The search ends at the first node this near to `target`. */
  targetRadiusMeters: number;
  /** The search moves at most this much farther from `target` than the nearest node that it has reached. */
  maxDetourMeters: number;
  avoidedCorridor: RouteCorridor;
};

type Path = { startNode: number; endNode: number; arcs: number[] };

type SearchLabel = {
  node: number;
  arc: number;
  parent: SearchLabel | null;
  cost: number;
  remainingMeters: number;
  priority: number;
};

const REPEATED_STREET_COST_FACTOR = 5;
/** Between the brightest street's cost and a dark one's, so the search stays narrow and still detours to glow. */
const HEURISTIC_COST_PER_METER = 2.5;
/** Bounds the time for which one search occupies the event loop. */
const MAX_SETTLED_NODE_COUNT = 50_000;

function reconstructPath(lastLabel: SearchLabel): Path {
  const arcs: number[] = [];
  let label = lastLabel;
  for (; label.parent; label = label.parent) arcs.push(label.arc);
  return { startNode: label.node, endNode: lastLabel.node, arcs: arcs.reverse() };
}

/**
 * Runs weighted A*, and loads tiles as it reaches them. When the target is unreachable, as in the sea or beyond the
 * street data, the path ends at the nearest node to it.
 */
export async function findPath(graph: RoutingGraph, query: PathQuery): Promise<Path> {
  const { sourceNodes, target, targetRadiusMeters, maxDetourMeters, avoidedCorridor } = query;

  function createLabel(node: number, arc: number, parent: SearchLabel | null, cost: number): SearchLabel {
    const remainingMeters = computePlanarDistance(getNodePoint(graph, node), target);
    return { node, arc, parent, cost, remainingMeters, priority: cost + HEURISTIC_COST_PER_METER * remainingMeters };
  }

  const sourceLabels = sourceNodes.map((node) => createLabel(node, NO_ARC, null, 0));
  const queue = new TinyQueue(sourceLabels, (first, second) => first.priority - second.priority);
  const settledNodes = new Set<number>();

  function relaxArcs(label: SearchLabel): void {
    for (let arc = graph.firstArcs[label.node]!; arc !== NO_ARC; arc = graph.nextArcs[arc]!) {
      const node = graph.arcTargets[arc]!;
      if (graph.arcCosts[arc] === Infinity || settledNodes.has(node)) continue;
      const costFactor = avoidedCorridor.hasCell(graph.arcCellIds[arc]!) ? REPEATED_STREET_COST_FACTOR : 1;
      queue.push(createLabel(node, arc, label, label.cost + graph.arcCosts[arc]! * costFactor));
    }
  }

  let nearestLabel = queue.peek()!;
  for (let label = queue.pop(); label && settledNodes.size < MAX_SETTLED_NODE_COUNT; label = queue.pop()) {
    if (settledNodes.has(label.node) || label.remainingMeters > nearestLabel.remainingMeters + maxDetourMeters)
      continue;
    settledNodes.add(label.node);
    if (label.remainingMeters < nearestLabel.remainingMeters) nearestLabel = label;
    if (label.remainingMeters <= targetRadiusMeters) break;

    if (graph.frontierNodes.delete(label.node)) {
      await loadTilesNear(graph, getNodePoint(graph, label.node), BORDER_TOLERANCE_METERS);
    }
    relaxArcs(label);
  }
  graph.settledNodeCount += settledNodes.size;
  return reconstructPath(nearestLabel);
}
