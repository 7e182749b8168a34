import { findNearestPointOnLine, type NearestPoint } from '@streetglow/core/geometry';
import { computeLineLengthMeters } from '@streetglow/core/polyline';
import { computePlanarDistance } from '../chords.ts';
import type { RoutingEdge } from './routing-edges.ts';
import {
  addTile,
  getNodePoint,
  getReverseArc,
  loadTilesNear,
  NO_ARC,
  readArcEdge,
  type RoutingGraph,
} from './routing-graph.ts';
import { packRoutingTile } from './routing-tile.ts';

/** A position on an edge, between its points at `nextPointIndex - 1` and `nextPointIndex`. */
type EdgePosition = { arc: number; edge: RoutingEdge; nextPointIndex: number; nearestPoint: NearestPoint };

const ORIGIN = { x: 0, y: 0 };
/** The small radius nearly always holds a street, and has far fewer edges to measure. */
const SNAP_RADII_METERS = [60, 500];
/** A smaller network is a courtyard, a platform or a mapping error, and cannot hold a loop. */
const MIN_NETWORK_RADIUS_METERS = 300;
const LOAD_RADIUS_METERS = Math.max(...SNAP_RADII_METERS) + MIN_NETWORK_RADIUS_METERS;
/** Every other node id is an integer. */
const START_NODE_ID = 0.5;

/** Tests whether `startNode` has a path to (outbound) or from (inbound) a node beyond the minimum radius. */
function isConnectedToNetwork(graph: RoutingGraph, startNode: number, direction: 'outbound' | 'inbound'): boolean {
  const startPoint = getNodePoint(graph, startNode);
  const reachedNodes = new Set([startNode]);
  // The iterator of a set also visits the nodes that the loop adds.
  for (const node of reachedNodes) {
    if (computePlanarDistance(startPoint, getNodePoint(graph, node)) >= MIN_NETWORK_RADIUS_METERS) return true;
    for (let arc = graph.firstArcs[node]!; arc !== NO_ARC; arc = graph.nextArcs[arc]!) {
      const travelledArc = direction === 'outbound' ? arc : getReverseArc(arc);
      if (graph.arcCosts[travelledArc] !== Infinity) reachedNodes.add(graph.arcTargets[arc]!);
    }
  }
  return false;
}

function findNearestEdgePosition(graph: RoutingGraph, arc: number): EdgePosition {
  const start = graph.projection.unproject(ORIGIN);
  const edge = readArcEdge(graph, arc);
  const nearestPoint = findNearestPointOnLine(start, edge.points);
  return { arc, edge, nextPointIndex: nearestPoint.endIndex, nearestPoint };
}

function findStartPosition(graph: RoutingGraph, radiusMeters: number): EdgePosition | undefined {
  const positions: EdgePosition[] = [];
  for (const { tile, firstArc } of graph.tiles) {
    tile.lengthsMeters.forEach((lengthMeters, edgeIndex) => {
      const arc = firstArc + 2 * edgeIndex;
      const endDistanceMeters = computePlanarDistance(ORIGIN, getNodePoint(graph, graph.arcTargets[arc]!));
      if (endDistanceMeters <= radiusMeters + lengthMeters) positions.push(findNearestEdgePosition(graph, arc));
    });
  }
  return positions
    .filter(({ nearestPoint }) => nearestPoint.distanceMeters <= radiusMeters)
    .sort((first, second) => first.nearestPoint.distanceMeters - second.nearestPoint.distanceMeters)
    .find(
      ({ arc }) =>
        isConnectedToNetwork(graph, graph.arcTargets[arc]!, 'outbound') &&
        isConnectedToNetwork(graph, graph.arcTargets[getReverseArc(arc)]!, 'inbound'),
    );
}

/** Replaces the edge with two halves, which join the graph as a tile of their own. Returns the node between them. */
function splitEdgeAt(graph: RoutingGraph, { arc, edge, nextPointIndex, nearestPoint }: EdgePosition): number {
  const firstPoints = [...edge.points.slice(0, nextPointIndex), nearestPoint.coordinate];
  const secondPoints = [nearestPoint.coordinate, ...edge.points.slice(nextPointIndex)];
  const halves = [
    { ...edge, endNodeId: START_NODE_ID, points: firstPoints, lengthMeters: computeLineLengthMeters(firstPoints) },
    { ...edge, startNodeId: START_NODE_ID, points: secondPoints, lengthMeters: computeLineLengthMeters(secondPoints) },
  ];
  graph.arcCosts.fill(Infinity, arc, arc + 2);
  graph.borderNodeById.set(edge.startNodeId, graph.arcTargets[getReverseArc(arc)]!);
  graph.borderNodeById.set(edge.endNodeId, graph.arcTargets[arc]!);
  addTile(
    graph,
    packRoutingTile(halves, () => true),
  );
  return graph.borderNodeById.get(START_NODE_ID)!;
}

/** Adds a node at the point of the street network nearest to the graph's origin. Returns null if none is near. */
export async function addStartNode(graph: RoutingGraph): Promise<number | null> {
  await loadTilesNear(graph, ORIGIN, LOAD_RADIUS_METERS);
  for (const radiusMeters of SNAP_RADII_METERS) {
    const position = findStartPosition(graph, radiusMeters);
    if (position) return splitEdgeAt(graph, position);
  }
  return null;
}
