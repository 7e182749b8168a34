import type { SegmentGraph } from '../segments/segment-graph.ts';
import { findRoutes, startRoute } from './route-search.ts';
import { MAX_TRANSITION_METERS, type MatchedPath, type NodeState, type State, type Transition } from './viterbi.ts';

/** How much more than the most likely path the cheapest path through each state costs. */
type ExcessCosts = Map<NodeState, number>;

/**
 * A path is plausible if its excess cost is at most that of this many average samples. The cost of a sample grows with
 * the trace's noise, so a precise trace rules out a neighbouring street that a noisy one cannot.
 */
const MAX_EXCESS_SAMPLE_COUNT = 5;

/** Ignores the samples off the network and those that join it, whose costs do not measure noise. */
function computeMeanSampleCost(states: readonly State[]): number {
  let totalCost = 0;
  let sampleCount = 0;
  for (const state of states) {
    if (state.nodeIndex === null || state.route.origin.nodeIndex === null) continue;
    totalCost += state.cost - state.route.origin.cost;
    sampleCount += 1;
  }
  return sampleCount === 0 ? 0 : totalCost / sampleCount;
}

/** Where the path ends or leaves the network, another path may do so at any node. */
function computeFinalExcessCosts({ nodeStates }: Transition, finalState: State, maxExcessCost: number): ExcessCosts {
  const plausibleStates = nodeStates.filter((state) => state.cost - finalState.cost <= maxExcessCost);
  return new Map(plausibleStates.map((state) => [state, state.cost - finalState.cost]));
}

/** Runs a transition's search in reverse, from the plausible states of its sample to those of the previous sample. */
function computePreviousExcessCosts(
  graph: SegmentGraph,
  { firstSteps, routeByNode }: Transition,
  excessCosts: ExcessCosts,
  maxExcessCost: number,
): ExcessCosts {
  // With these initial costs, a node's forward and reverse route costs add up to the excess cost of passing through it.
  const lastSteps = [...excessCosts].map(([state, excessCost]) =>
    startRoute(null, state.nodeIndex, excessCost - state.route.cost),
  );
  const reverseRouteByNode = findRoutes(graph, lastSteps, {
    maxLengthMeters: MAX_TRANSITION_METERS,
    getMaxCost: (nodeIndex) => maxExcessCost - (routeByNode.get(nodeIndex)?.cost ?? Infinity),
  });

  const previousExcessCosts: ExcessCosts = new Map();
  for (const { origin, nodeIndex, cost } of firstSteps) {
    const excessCost = cost + (reverseRouteByNode.get(nodeIndex)?.cost ?? Infinity);
    if (origin.nodeIndex !== null && excessCost <= maxExcessCost) previousExcessCosts.set(origin, excessCost);
  }
  return previousExcessCosts;
}

/** Returns, by sample index, the nodes of all paths that explain the whole trace almost as well as `path`. */
export function listPlausibleNodes(graph: SegmentGraph, path: MatchedPath): number[][] {
  const maxExcessCost = MAX_EXCESS_SAMPLE_COUNT * computeMeanSampleCost(path.states);
  const nodeIndexesBySample: number[][] = [];
  let excessCosts: ExcessCosts = new Map();
  for (let sampleIndex = path.states.length - 1; sampleIndex >= 0; sampleIndex--) {
    const matchedState = path.states[sampleIndex]!;
    const transition = path.transitions[sampleIndex]!;
    const isLastOnNetwork = matchedState.nodeIndex !== null && excessCosts.size === 0;
    if (isLastOnNetwork) excessCosts = computeFinalExcessCosts(transition, matchedState, maxExcessCost);
    nodeIndexesBySample.push([...excessCosts.keys()].map((state) => state.nodeIndex));
    excessCosts = computePreviousExcessCosts(graph, transition, excessCosts, maxExcessCost);
  }
  return nodeIndexesBySample.reverse();
}
