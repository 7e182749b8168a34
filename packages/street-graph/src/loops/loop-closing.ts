import { searchPaths, type SearchContext } from './path-search.ts';
import { buildLine, createEmptyPath, listArcs, listPrefixes, type Path } from './paths.ts';
import { extendCorridor, type RouteCorridor } from './route-corridor.ts';
import { computeNodeDistance, getReverseArc, type RoutingGraph } from './routing-graph.ts';

/** Two paths from the start that meet at a via node. The loop follows `outbound`, and then `inbound` in reverse. */
type Closure = { outbound: Path; inbound: Path; cost: number };

export const MAX_LENGTH_ERROR = 0.15;
/** The relative length error at which a closure's cost doubles. */
const COST_DOUBLING_LENGTH_ERROR = 0.04;

/** The size of the searched ellipse, relative to the straight line from the outbound path's end to the start. */
const MIN_ELLIPSE_FACTOR = 1.4;
const MAX_ELLIPSE_FACTOR = 2.5;

/** At each of these distances from the via node, the two paths must be at least the given fraction of it apart. */
const SPUR_PROBE_DISTANCES_METERS = [40, 100, 250];
const MIN_SEPARATION_FRACTION = 0.6;

const MAX_INSPECTED_CLOSURE_COUNT = 2000;
const MAX_CLOSURE_COUNT = 3;
/** The distance between the via nodes of two results, relative to that from the outbound path's end to the start. */
const MIN_VIA_SEPARATION_FRACTION = 0.25;

function findNodeBefore(path: Path, distanceMeters: number): number {
  let prefix = path;
  while (prefix.parent && path.lengthMeters - prefix.lengthMeters < distanceMeters) prefix = prefix.parent;
  return prefix.node;
}

/** Tests whether the loop doubles back at the via node, on the same way or on a parallel one. */
function hasSpur(graph: RoutingGraph, { outbound, inbound }: Closure): boolean {
  return SPUR_PROBE_DISTANCES_METERS.some((meters) => {
    const separationMeters = computeNodeDistance(
      graph,
      findNodeBefore(outbound, meters),
      findNodeBefore(inbound, meters),
    );
    return separationMeters < meters * MIN_SEPARATION_FRACTION;
  });
}

/** Tests whether the two paths meet before the via node, other than on a common way out of the start. */
function hasSubloop({ outbound, inbound }: Closure): boolean {
  const outboundNodes = new Set(listPrefixes(outbound).map(({ node }) => node));
  return listPrefixes(inbound)
    .slice(0, -1)
    .some(({ node, lengthMeters }) => lengthMeters > inbound.lengthMeters / 2 && outboundNodes.has(node));
}

/** Returns the cheapest closure through each node between the end of `basePath` and the start, cheapest first. */
async function listClosures(context: SearchContext, basePath: Path, distanceMeters: number): Promise<Closure[]> {
  const { graph, startNode } = context;
  const avoidedCorridor: RouteCorridor = new Set();
  extendCorridor(avoidedCorridor, buildLine(graph, listArcs(basePath)), graph.projection);
  const straightMeters = computeNodeDistance(graph, basePath.node, startNode);
  const ellipseMeters = Math.min(
    MAX_ELLIPSE_FACTOR * straightMeters,
    Math.max(MIN_ELLIPSE_FACTOR * straightMeters, distanceMeters - basePath.lengthMeters),
  );
  function visitPath({ node }: Path): 'extend' | 'discard' {
    const focalMeters = computeNodeDistance(graph, node, basePath.node) + computeNodeDistance(graph, node, startNode);
    return focalMeters <= ellipseMeters ? 'extend' : 'discard';
  }

  const options = { avoidedCorridor, visitPath };
  const outboundByNode = await searchPaths(context, { ...options, direction: 'outbound', basePath });
  const inboundByNode = await searchPaths(context, {
    ...options,
    direction: 'inbound',
    basePath: createEmptyPath(startNode),
  });

  const closures: Closure[] = [];
  for (const inbound of inboundByNode.values()) {
    const outbound = outboundByNode.get(inbound.node);
    if (!outbound) continue;
    const lengthError = Math.abs((outbound.lengthMeters + inbound.lengthMeters) / distanceMeters - 1);
    const cost = (outbound.cost + inbound.cost) * (1 + (lengthError / COST_DOUBLING_LENGTH_ERROR) ** 2);
    if (lengthError <= MAX_LENGTH_ERROR) closures.push({ outbound, inbound, cost });
  }
  return closures.sort((first, second) => first.cost - second.cost);
}

/**
 * Completes `basePath` to loops of about `distanceMeters`, and returns the arcs of each. One search from each end gives
 * the length of a loop through every node between them, so the length is chosen instead of approached by trial.
 */
export async function closeLoop(context: SearchContext, basePath: Path, distanceMeters: number): Promise<number[][]> {
  const { graph, startNode } = context;
  const minViaSeparationMeters = MIN_VIA_SEPARATION_FRACTION * computeNodeDistance(graph, basePath.node, startNode);
  const closures = await listClosures(context, basePath, distanceMeters);
  const selection: Closure[] = [];
  for (const closure of closures.slice(0, MAX_INSPECTED_CLOSURE_COUNT)) {
    const viaNode = closure.inbound.node;
    const isDistinct = selection.every(
      ({ inbound }) => computeNodeDistance(graph, inbound.node, viaNode) >= minViaSeparationMeters,
    );
    if (isDistinct && !hasSpur(graph, closure) && !hasSubloop(closure)) selection.push(closure);
    if (selection.length === MAX_CLOSURE_COUNT) break;
  }
  return selection.map(({ outbound, inbound }) => [
    ...listArcs(outbound),
    ...listArcs(inbound).reverse().map(getReverseArc),
  ]);
}
