import TinyQueue from 'tinyqueue';
import { listPrefixes, type Path } from './paths.ts';
import type { RouteCorridor } from './route-corridor.ts';
import { getNodePoint, getReverseArc, loadTilesNear, NO_ARC, type RoutingGraph } from './routing-graph.ts';
import { BORDER_TOLERANCE_METERS } from './routing-tile.ts';

/** What the searches of one request share. */
export type SearchContext = {
  graph: RoutingGraph;
  startNode: number;
  yieldToEventLoop: () => Promise<void>;
  /** The work that all searches have done so far. */
  settledNodeCount: number;
};

type SearchOptions = {
  /** The search extends this path, or one of its prefixes where that is cheaper. */
  basePath: Path;
  /** An inbound search finds paths that are travelled towards the start. */
  direction: 'outbound' | 'inbound';
  avoidedCorridor: RouteCorridor;
  /** The A* heuristic. Without it, the search is Dijkstra's. */
  estimateRemainingCost?: (node: number) => number;
  visitPath: (path: Path) => 'extend' | 'discard' | 'stop';
};

export type SearchLabel = Path & { cost: number; priority: number };

const REPEATED_STREET_COST_FACTOR = 5;
/** Dropping the end of the base path is cheaper than returning along it, so no result has a spur. */
const BACKTRACK_COST_PER_METER = 2;
/** Bounds the time for which one search occupies the event loop. */
const MAX_SETTLED_NODE_COUNT = 50_000;

/** Returns the cheapest path to each node that it settles, and loads tiles as it reaches them. */
export async function searchPaths(context: SearchContext, options: SearchOptions): Promise<Map<number, SearchLabel>> {
  const { graph } = context;
  const { basePath, direction, avoidedCorridor, estimateRemainingCost = () => 0, visitPath } = options;
  const queue = new TinyQueue<SearchLabel>([], (first, second) => first.priority - second.priority);
  const labelByNode = new Map<number, SearchLabel>();

  function enqueuePath({ node, arc, lengthMeters, parent }: Path, cost: number): void {
    queue.push({ node, arc, lengthMeters, parent, cost, priority: cost + estimateRemainingCost(node) });
  }

  function relaxArcs(label: SearchLabel): void {
    for (let arc = graph.firstArcs[label.node]!; arc !== NO_ARC; arc = graph.nextArcs[arc]!) {
      const node = graph.arcTargets[arc]!;
      const arcCost = graph.arcCosts[direction === 'outbound' ? arc : getReverseArc(arc)]!;
      if (arcCost === Infinity || labelByNode.has(node)) continue;
      const costFactor = avoidedCorridor.has(graph.arcCellIds[arc]!) ? REPEATED_STREET_COST_FACTOR : 1;
      const lengthMeters = label.lengthMeters + graph.arcLengthsMeters[arc]!;
      enqueuePath({ node, arc, lengthMeters, parent: label }, label.cost + arcCost * costFactor);
    }
  }

  await context.yieldToEventLoop();
  for (const prefix of listPrefixes(basePath)) {
    enqueuePath(prefix, BACKTRACK_COST_PER_METER * (basePath.lengthMeters - prefix.lengthMeters));
  }
  for (let label = queue.pop(); label && labelByNode.size < MAX_SETTLED_NODE_COUNT; label = queue.pop()) {
    const action = labelByNode.has(label.node) ? 'discard' : visitPath(label);
    if (action === 'stop') break;
    if (action === 'discard') continue;
    labelByNode.set(label.node, label);
    if (graph.frontierNodes.delete(label.node)) {
      await loadTilesNear(graph, getNodePoint(graph, label.node), BORDER_TOLERANCE_METERS);
    }
    relaxArcs(label);
  }
  context.settledNodeCount += labelByNode.size;
  return labelByNode;
}
