import type { ActivityType } from '@streetglow/core/activity';
import { interpolateCoordinate, type Coordinate } from '@streetglow/core/geometry';
import { listTileIdsNear } from '../tile-grid.ts';
import { buildRoutingEdges, type RoutingEdge, type TileStreets } from './routing-edges.ts';

/** Routing edges in typed arrays, which are compact and add no work for the garbage collector. */
export type RoutingTile = {
  // Indexed by node. Positions are latitude and longitude pairs.
  nodeIds: Float64Array;
  nodePositions: Float64Array;
  /** 1 for a node that can also occur in another tile. */
  borderFlags: Uint8Array;

  // Indexed by edge.
  startNodeIndexes: Uint32Array;
  endNodeIndexes: Uint32Array;
  oneWayFlags: Uint8Array;
  lengthsMeters: Float32Array;
  penalties: Float32Array;
  userCounts: Float32Array;
  /** The index of each edge's first point in `points`, followed by the point count. */
  pointOffsets: Uint32Array;

  points: Float64Array;
};

export const BORDER_TOLERANCE_METERS = 1;

function packCoordinates(coordinates: readonly Coordinate[]): Float64Array {
  const values = new Float64Array(2 * coordinates.length);
  coordinates.forEach(({ lat, lon }, index) => {
    values[2 * index] = lat;
    values[2 * index + 1] = lon;
  });
  return values;
}

export function readCoordinate(values: Float64Array, index: number): Coordinate {
  return { lat: values[2 * index]!, lon: values[2 * index + 1]! };
}

export function packRoutingTile(
  edges: readonly RoutingEdge[],
  isOnBorder: (position: Coordinate) => boolean,
): RoutingTile {
  const nodeIndexById = new Map<number, number>();
  const nodePositions: Coordinate[] = [];
  function assignNodeIndex(nodeId: number, position: Coordinate): number {
    const knownIndex = nodeIndexById.get(nodeId);
    if (knownIndex !== undefined) return knownIndex;
    nodeIndexById.set(nodeId, nodePositions.length);
    return nodePositions.push(position) - 1;
  }
  const startNodeIndexes = edges.map((edge) => assignNodeIndex(edge.startNodeId, edge.points[0]!));
  const endNodeIndexes = edges.map((edge) => assignNodeIndex(edge.endNodeId, edge.points.at(-1)!));
  const pointOffsets = [0];
  for (const { points } of edges) pointOffsets.push(pointOffsets.at(-1)! + points.length);

  return {
    nodeIds: new Float64Array(nodeIndexById.keys()),
    nodePositions: packCoordinates(nodePositions),
    borderFlags: new Uint8Array(nodePositions.map((position) => Number(isOnBorder(position)))),
    startNodeIndexes: new Uint32Array(startNodeIndexes),
    endNodeIndexes: new Uint32Array(endNodeIndexes),
    oneWayFlags: new Uint8Array(edges.map((edge) => Number(edge.isOneWay))),
    lengthsMeters: new Float32Array(edges.map((edge) => edge.lengthMeters)),
    penalties: new Float32Array(edges.map((edge) => edge.penalty)),
    userCounts: new Float32Array(edges.map((edge) => edge.userCount)),
    pointOffsets: new Uint32Array(pointOffsets),
    points: packCoordinates(edges.flatMap((edge) => edge.points)),
  };
}

export function buildRoutingTile(streets: TileStreets, type: ActivityType): RoutingTile {
  return packRoutingTile(
    buildRoutingEdges(streets, type),
    (position) => listTileIdsNear(position, BORDER_TOLERANCE_METERS).length > 1,
  );
}

export function readEdge(tile: RoutingTile, edgeIndex: number): RoutingEdge {
  const points: Coordinate[] = [];
  for (let index = tile.pointOffsets[edgeIndex]!; index < tile.pointOffsets[edgeIndex + 1]!; index++) {
    points.push(readCoordinate(tile.points, index));
  }
  return {
    startNodeId: tile.nodeIds[tile.startNodeIndexes[edgeIndex]!]!,
    endNodeId: tile.nodeIds[tile.endNodeIndexes[edgeIndex]!]!,
    points,
    lengthMeters: tile.lengthsMeters[edgeIndex]!,
    isOneWay: tile.oneWayFlags[edgeIndex] === 1,
    penalty: tile.penalties[edgeIndex]!,
    userCount: tile.userCounts[edgeIndex]!,
  };
}

/** Returns the position halfway between the edge's two middle points. */
export function readEdgeMidpoint({ pointOffsets, points }: RoutingTile, edgeIndex: number): Coordinate {
  const middleIndex = Math.floor((pointOffsets[edgeIndex]! + pointOffsets[edgeIndex + 1]!) / 2);
  return interpolateCoordinate(readCoordinate(points, middleIndex - 1), readCoordinate(points, middleIndex), 0.5);
}
