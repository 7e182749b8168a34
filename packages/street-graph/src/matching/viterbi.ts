import type { PlanarPoint } from '@streetglow/core/geometry';
import KDBush from 'kdbush';
import { computePlanarDistance } from '../chords.ts';
import { getNodePoint, type SegmentGraph } from '../segments/segment-graph.ts';
import { findRoutes, listRouteSegmentIndexes, startRoute, type RouteStep } from './route-search.ts';
import { SAMPLE_SPACING_METERS } from './trace-sampling.ts';

// A hidden Markov model whose states are the segments' end nodes and "off the network". Costs are negative log
// probabilities in metres of detour: a transition costs its route's length minus its progress in the trace's direction.
// Progress depends only on a route's ends, so one Dijkstra search per sample serves every pair of states.

/**
 * A sample 10 m from its node costs 0.8 m of detour. That is little, because GPS error persists over several samples:
 * the shape of a trace is better evidence than its position.
 */
const EMISSION_COST_PER_SQUARE_METER = 0.008;
/** More than three standard deviations of a poor signal. */
export const MAX_GPS_ERROR_METERS = 40;
export const MAX_TRANSITION_METERS = 80;

/** Per sample: a trace that stays farther than 35 m from every way is better explained by an unmapped trail. */
const OFF_NETWORK_SAMPLE_COST = computeEmissionCost(35);
/** The cost of leaving or joining the network, which keeps a short GPS excursion on its street. */
const NETWORK_SWITCH_COST = 30;
/**
 * States that cost this much more than the previous best are dropped. For that cost, the best path can reach their
 * street by leaving and joining the network. A narrower beam loses the true street during a long GPS excursion.
 */
const BEAM_WIDTH = 2 * NETWORK_SWITCH_COST;

type OffNetworkState = { nodeIndex: null; cost: number; previousState: State | null };
export type NodeState = { nodeIndex: number; cost: number; route: RouteStep<State> };
export type State = NodeState | OffNetworkState;

type NodeFunction = (nodeIndex: number) => number;

/** The search that leads from the states of the previous sample to the `nodeStates` of a sample. */
export type Transition = {
  firstSteps: RouteStep<State>[];
  routeByNode: Map<number, RouteStep<State>>;
  nodeStates: NodeState[];
};

export type MatchedPath = {
  /** By sample index. */
  states: State[];
  /** By sample index. */
  transitions: Transition[];
  /** The segments that the path travels from end to end. */
  segmentIndexes: number[];
  /** In ascending order. */
  offNetworkSampleIndexes: number[];
};

function computeEmissionCost(distanceMeters: number): number {
  return EMISSION_COST_PER_SQUARE_METER * distanceMeters ** 2;
}

/** Returns a function that gives a node's distance from `start` in the direction of `end`. */
function createProgressFunction(graph: SegmentGraph, start: PlanarPoint, end: PlanarPoint): NodeFunction {
  // A shorter move, as at a turning point, has a less certain direction and earns proportionally less progress.
  const moveMeters = Math.max(SAMPLE_SPACING_METERS, computePlanarDistance(start, end));
  return (nodeIndex) => {
    const { x, y } = getNodePoint(graph, nodeIndex);
    return ((x - start.x) * (end.x - start.x) + (y - start.y) * (end.y - start.y)) / moveMeters;
  };
}

function listNodeStates(
  routeByNode: Transition['routeByNode'],
  getArrivalCost: NodeFunction,
  maxCost: number,
): NodeState[] {
  const states: NodeState[] = [];
  for (const route of routeByNode.values()) {
    const cost = route.cost + getArrivalCost(route.nodeIndex);
    if (cost <= maxCost) states.push({ nodeIndex: route.nodeIndex, cost, route });
  }
  return states;
}

function findCheapestState(offNetworkState: OffNetworkState, nodeStates: readonly NodeState[]): State {
  return nodeStates.reduce<State>((best, state) => (state.cost < best.cost ? state : best), offNetworkState);
}

function backtrackPath(finalState: State, transitions: Transition[]): MatchedPath {
  const states: State[] = [];
  const segmentIndexes: number[] = [];
  const offNetworkSampleIndexes: number[] = [];
  let state: State | null = finalState;
  for (let sampleIndex = transitions.length - 1; state && sampleIndex >= 0; sampleIndex--) {
    states.push(state);
    if (state.nodeIndex === null) {
      offNetworkSampleIndexes.push(sampleIndex);
      state = state.previousState;
    } else {
      segmentIndexes.push(...listRouteSegmentIndexes(state.route));
      state = state.route.origin;
    }
  }
  return {
    states: states.reverse(),
    transitions,
    segmentIndexes,
    offNetworkSampleIndexes: offNetworkSampleIndexes.reverse(),
  };
}

export function findMostLikelyPath(graph: SegmentGraph, samples: readonly PlanarPoint[]): MatchedPath {
  const nodeTree = KDBush.from(graph.nodeTree);
  let offNetworkState: OffNetworkState = { nodeIndex: null, cost: 0, previousState: null };
  let nodeStates: NodeState[] = [];
  const transitions: Transition[] = [];

  for (const [sampleIndex, sample] of samples.entries()) {
    const bestState = findCheapestState(offNetworkState, nodeStates);
    const maxCost = bestState.cost + BEAM_WIDTH;

    const getProgress = createProgressFunction(graph, samples[sampleIndex - 1] ?? sample, sample);
    const getArrivalCost: NodeFunction = (nodeIndex) =>
      computeEmissionCost(computePlanarDistance(sample, getNodePoint(graph, nodeIndex))) - getProgress(nodeIndex);

    const firstSteps = nodeStates.map((state) =>
      startRoute<State>(state, state.nodeIndex, state.cost + getProgress(state.nodeIndex)),
    );
    const joiningCost = offNetworkState.cost + (sampleIndex === 0 ? 0 : NETWORK_SWITCH_COST);
    if (joiningCost < maxCost) {
      for (const nodeIndex of nodeTree.within(sample.x, sample.y, MAX_GPS_ERROR_METERS)) {
        firstSteps.push(startRoute(offNetworkState, nodeIndex, joiningCost + getProgress(nodeIndex)));
      }
    }
    const routeByNode = findRoutes(graph, firstSteps, {
      maxLengthMeters: MAX_TRANSITION_METERS,
      getMaxCost: (nodeIndex) => maxCost - getArrivalCost(nodeIndex),
    });
    nodeStates = listNodeStates(routeByNode, getArrivalCost, maxCost);
    transitions.push({ firstSteps, routeByNode, nodeStates });

    const leavingCost: number = bestState.cost + NETWORK_SWITCH_COST;
    offNetworkState = {
      nodeIndex: null,
      cost: Math.min(leavingCost, offNetworkState.cost) + OFF_NETWORK_SAMPLE_COST,
      previousState: leavingCost < offNetworkState.cost ? bestState : offNetworkState,
    };
  }
  return backtrackPath(findCheapestState(offNetworkState, nodeStates), transitions);
}
