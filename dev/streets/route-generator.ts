import { computeDistanceMeters, createLocalProjection, type Coordinate } from '@streetglow/core/geometry';
import type { OsmTags, WayRecord } from '@streetglow/street-graph/map-records';
import KDBush from 'kdbush';
import TinyQueue from 'tinyqueue';
import { buildWayNetwork, type NetworkNode } from './way-network.ts';

/** Multiplies a way's length. At least 1; routes prefer ways with lower factors. */
type GetCostFactor = (tags: OsmTags) => number;

type RandomRouteOptions = {
  /** Uniform in [0, 1). */
  random: () => number;
  lengthMeters: number;
  start?: Coordinate;
  getCostFactor?: GetCostFactor;
};

export type RouteGenerator = {
  /** Returns a route through the network's nodes nearest to the waypoints. */
  findRoute(waypoints: readonly Coordinate[], getCostFactor?: GetCostFactor): Coordinate[];
  /** Returns a route towards random destinations, which ends at the first node after `lengthMeters`. */
  generateRoute(options: RandomRouteOptions): Coordinate[];
};

type PathStep = { node: NetworkNode; previousStep: PathStep | null; cost: number; estimatedTotalCost: number };

/** Above 1, A* is several times faster and its paths are slightly longer than the shortest, as people's are. */
const HEURISTIC_WEIGHT = 1.4;
const NEARBY_RADIUS_METERS = 250;
const DESTINATION_CANDIDATE_COUNT = 10;

function findPath(start: NetworkNode, end: NetworkNode, getCostFactor: GetCostFactor = () => 1): NetworkNode[] {
  const firstStep: PathStep = { node: start, previousStep: null, cost: 0, estimatedTotalCost: 0 };
  const queue = new TinyQueue<PathStep>([], (first, second) => first.estimatedTotalCost - second.estimatedTotalCost);
  const visitedNodes = new Set<NetworkNode>();
  let step = firstStep;
  // The network is connected, so the queue holds a step until the search reaches `end`.
  for (; step.node !== end; step = queue.pop()!) {
    if (visitedNodes.has(step.node)) continue;
    visitedNodes.add(step.node);
    for (const { target, lengthMeters, tags } of step.node.links) {
      if (visitedNodes.has(target)) continue;
      const cost = step.cost + lengthMeters * getCostFactor(tags);
      const estimatedTotalCost = cost + HEURISTIC_WEIGHT * computeDistanceMeters(target.position, end.position);
      queue.push({ node: target, previousStep: step, cost, estimatedTotalCost });
    }
  }

  const nodesAfterStart: NetworkNode[] = [];
  for (; step.previousStep; step = step.previousStep) nodesAfterStart.push(step.node);
  return nodesAfterStart.reverse();
}

function findNodeAtDistance(candidates: NetworkNode[], origin: Coordinate, distanceMeters: number): NetworkNode {
  const errors = candidates.map((node) => Math.abs(computeDistanceMeters(origin, node.position) - distanceMeters));
  return candidates[errors.indexOf(errors.reduce((first, second) => Math.min(first, second)))]!;
}

function createNearestNodeFinder(nodes: NetworkNode[]): (position: Coordinate) => NetworkNode {
  const { project } = createLocalProjection(nodes[0]!.position);
  const nodeTree = new KDBush(nodes.length);
  for (const { x, y } of nodes.map((node) => project(node.position))) nodeTree.add(x, y);
  nodeTree.finish();
  return (position) => {
    const { x, y } = project(position);
    const nearbyNodes = nodeTree.within(x, y, NEARBY_RADIUS_METERS).map((index) => nodes[index]!);
    return findNodeAtDistance(nearbyNodes.length > 0 ? nearbyNodes : nodes, position, 0);
  };
}

export function createRouteGenerator(ways: readonly WayRecord[]): RouteGenerator {
  const nodes = buildWayNetwork(ways);
  if (nodes.length < 2) throw new RangeError('ways must include one that people may walk or ride');

  const findNearestNode = createNearestNodeFinder(nodes);

  return {
    findRoute(waypoints, getCostFactor) {
      const stops = waypoints.map((waypoint) => findNearestNode(waypoint));
      return stops
        .flatMap((stop, index) => (index === 0 ? stop : findPath(stops[index - 1]!, stop, getCostFactor)))
        .map((node) => node.position);
    },

    generateRoute({ random, lengthMeters, start, getCostFactor }) {
      const pickNode = (): NetworkNode => nodes[Math.floor(random() * nodes.length)]!;
      let currentNode = start ? findNearestNode(start) : pickNode();
      const route = [currentNode.position];
      let routeMeters = 0;
      while (routeMeters < lengthMeters) {
        const candidates = Array.from({ length: DESTINATION_CANDIDATE_COUNT }, pickNode);
        const otherNodes = candidates.filter((node) => node !== currentNode);
        if (otherNodes.length === 0) continue;
        const destination = findNodeAtDistance(otherNodes, currentNode.position, lengthMeters);
        for (const node of findPath(currentNode, destination, getCostFactor)) {
          if (routeMeters >= lengthMeters) break;
          routeMeters += computeDistanceMeters(currentNode.position, node.position);
          route.push(node.position);
          currentNode = node;
        }
      }
      return route;
    },
  };
}
