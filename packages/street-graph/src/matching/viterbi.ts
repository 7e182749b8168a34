import type { PlanarPoint } from '@streetglow/core/geometry';
import KDBush from 'kdbush';
import { computePlanarDistance } from '../chords.ts';
import { getNodePoint, type SegmentGraph } from '../segments/segment-graph.ts';
import { findRoutes, listRouteSegmentIndexes, startRoute, type RouteStep } from './route-search.ts';
import { SAMPLE_SPACING_METERS } from './trace-sampling.ts';

// A hidden Markov model whose states are the segments' end nodes and "off the network". Costs are negative log
// probabilities, scaled so that a metre of route costs 1. A transition cost that is linear in the route's length lets
// one Dijkstra search per sample serve every pair of states.

/**
 * A sample this far from its node costs as much as the route to the next sample. It is well above the GPS error,
 * because that error persists over several samples, which are therefore not independent evidence of a detour.
 */
const EMISSION_SCALE_METERS = 32;
const MAX_JOINING_METERS = 40;
const MAX_TRANSITION_METERS = 80;

/** Per sample: a trace that stays farther than 35 m from every way is better explained by an unmapped trail. */
const OFF_NETWORK_SAMPLE_COST = SAMPLE_SPACING_METERS + computeEmissionCost(35);
/** The cost of leaving or joining the network, which keeps a short GPS excursion on its street. */
const NETWORK_SWITCH_COST = 55;
/** States that cost this much more than the previous best are dropped. It must leave room for joining the network. */
const BEAM_WIDTH = NETWORK_SWITCH_COST + 35;

type OffNetworkState = { nodeIndex: null; cost: number; previousState: State | null };
type NodeState = { nodeIndex: number; cost: number; route: RouteStep<State> };
type State = NodeState | OffNetworkState;

export type MatchedPath = {
  /** The segments that the path travels from end to end. */
  segmentIndexes: number[];
  /** In ascending order. */
  offNetworkSampleIndexes: number[];
};

function computeEmissionCost(distanceMeters: number): number {
  return SAMPLE_SPACING_METERS * (distanceMeters / EMISSION_SCALE_METERS) ** 2;
}

function listNodeStates(
  graph: SegmentGraph,
  firstSteps: RouteStep<State>[],
  sample: PlanarPoint,
  maxCost: number,
): NodeState[] {
  const getEmissionCost = (nodeIndex: number): number =>
    computeEmissionCost(computePlanarDistance(sample, getNodePoint(graph, nodeIndex)));
  const routeByNode = findRoutes(graph, firstSteps, {
    maxLengthMeters: MAX_TRANSITION_METERS,
    getMaxCost: (nodeIndex) => maxCost - getEmissionCost(nodeIndex),
  });

  const states: NodeState[] = [];
  for (const route of routeByNode.values()) {
    const cost = route.cost + getEmissionCost(route.nodeIndex);
    if (cost <= maxCost) states.push({ nodeIndex: route.nodeIndex, cost, route });
  }
  return states;
}

function findCheapestState(offNetworkState: OffNetworkState, nodeStates: readonly NodeState[]): State {
  return nodeStates.reduce<State>((best, state) => (state.cost < best.cost ? state : best), offNetworkState);
}

function backtrackPath(finalState: State, sampleCount: number): MatchedPath {
  const segmentIndexes: number[] = [];
  const offNetworkSampleIndexes: number[] = [];
  let state: State | null = finalState;
  for (let sampleIndex = sampleCount - 1; state && sampleIndex >= 0; sampleIndex--) {
    if (state.nodeIndex === null) {
      offNetworkSampleIndexes.push(sampleIndex);
      state = state.previousState;
    } else {
      segmentIndexes.push(...listRouteSegmentIndexes(state.route));
      state = state.route.origin;
    }
  }
  return { segmentIndexes, offNetworkSampleIndexes: offNetworkSampleIndexes.reverse() };
}

export function findMostLikelyPath(graph: SegmentGraph, samples: readonly PlanarPoint[]): MatchedPath {
  const nodeTree = KDBush.from(graph.nodeTree);
  let offNetworkState: OffNetworkState = { nodeIndex: null, cost: 0, previousState: null };
  let nodeStates: NodeState[] = [];

  for (const [sampleIndex, sample] of samples.entries()) {
    const bestState = findCheapestState(offNetworkState, nodeStates);
    const maxCost = bestState.cost + BEAM_WIDTH;

    const firstSteps = nodeStates.map((state) => startRoute<State>(state, state.nodeIndex, state.cost));
    const joiningCost = offNetworkState.cost + (sampleIndex === 0 ? 0 : NETWORK_SWITCH_COST);
    if (joiningCost < maxCost) {
      for (const nodeIndex of nodeTree.within(sample.x, sample.y, MAX_JOINING_METERS)) {
        firstSteps.push(startRoute(offNetworkState, nodeIndex, joiningCost));
      }
    }
    nodeStates = listNodeStates(graph, firstSteps, sample, maxCost);

    const leavingCost: number = bestState.cost + NETWORK_SWITCH_COST;
    offNetworkState = {
      nodeIndex: null,
      cost: Math.min(leavingCost, offNetworkState.cost) + OFF_NETWORK_SAMPLE_COST,
      previousState: leavingCost < offNetworkState.cost ? bestState : offNetworkState,
    };
  }
  return backtrackPath(findCheapestState(offNetworkState, nodeStates), samples.length);
}
