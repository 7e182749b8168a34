import {
  createLocalProjection,
  type Coordinate,
  type LocalProjection,
  type PlanarPoint,
} from '@streetglow/core/geometry';
import { findLastIndexAtMost } from '@streetglow/core/interpolation';
import { computePlanarDistance } from '../chords.ts';
import { computeIntensity } from '../publication/published-segment.ts';
import { listTileIdsNear } from '../tile-grid.ts';
import { getCellId } from './route-corridor.ts';
import { computeCostPerMeter, type RoutingEdge } from './routing-edges.ts';
import { readCoordinate, readEdge, readEdgeMidpoint, type RoutingTile } from './routing-tile.ts';

/** Resolves to null where no streets are imported. */
export type RoutingTileLoader = (tileId: number) => Promise<RoutingTile | null>;

/**
 * The tiles that one request has reached, joined on a plane whose origin is the requested start. Nodes and arcs are
 * array indexes. Edge `n` has the forward arc `2n` and the backward arc `2n + 1`.
 */
export type RoutingGraph = {
  projection: LocalProjection;
  /** The user count that has an intensity of 1. */
  maxUserCount: number;
  loadTile: RoutingTileLoader;
  requestedTileIds: Set<number>;
  tiles: { tile: RoutingTile; firstArc: number }[];
  borderNodeById: Map<number, number>;
  /** Border nodes whose other tiles may not be loaded yet. */
  frontierNodes: Set<number>;

  nodeXs: number[];
  nodeYs: number[];
  /** The head of each node's linked list of outgoing arcs, which `nextArcs` continues until `NO_ARC`. */
  firstArcs: number[];

  nextArcs: number[];
  arcTargets: number[];
  arcLengthsMeters: number[];
  /** Infinity against a one-way restriction. */
  arcCosts: number[];
  /** The corridor cell of each arc's midpoint. */
  arcCellIds: number[];
};

export const NO_ARC = -1;

/** Bounds the memory of a request. Further tiles are treated as the border of the street data. */
const MAX_EDGE_COUNT = 1_000_000;

export function createRoutingGraph(start: Coordinate, maxUserCount: number, loadTile: RoutingTileLoader): RoutingGraph {
  return {
    projection: createLocalProjection(start),
    maxUserCount,
    loadTile,
    requestedTileIds: new Set(),
    tiles: [],
    borderNodeById: new Map(),
    frontierNodes: new Set(),
    nodeXs: [],
    nodeYs: [],
    firstArcs: [],
    nextArcs: [],
    arcTargets: [],
    arcLengthsMeters: [],
    arcCosts: [],
    arcCellIds: [],
  };
}

export function isGraphFull(graph: RoutingGraph): boolean {
  return graph.arcTargets.length / 2 >= MAX_EDGE_COUNT;
}

export function getNodePoint(graph: RoutingGraph, node: number): PlanarPoint {
  return { x: graph.nodeXs[node]!, y: graph.nodeYs[node]! };
}

export function computeNodeDistance(graph: RoutingGraph, firstNode: number, secondNode: number): number {
  return computePlanarDistance(getNodePoint(graph, firstNode), getNodePoint(graph, secondNode));
}

export function getReverseArc(arc: number): number {
  return arc % 2 === 0 ? arc + 1 : arc - 1;
}

export function readArcEdge({ tiles }: RoutingGraph, arc: number): RoutingEdge {
  const { tile, firstArc } = tiles[findLastIndexAtMost(tiles, (entry) => entry.firstArc, arc)]!;
  return readEdge(tile, Math.floor((arc - firstArc) / 2));
}

function addNode(graph: RoutingGraph, tile: RoutingTile, nodeIndex: number): number {
  const isOnBorder = tile.borderFlags[nodeIndex] === 1;
  const knownNode = isOnBorder ? graph.borderNodeById.get(tile.nodeIds[nodeIndex]!) : undefined;
  if (knownNode !== undefined) return knownNode;

  const node = graph.firstArcs.length;
  const { x, y } = graph.projection.project(readCoordinate(tile.nodePositions, nodeIndex));
  graph.nodeXs.push(x);
  graph.nodeYs.push(y);
  graph.firstArcs.push(NO_ARC);
  if (isOnBorder) {
    graph.borderNodeById.set(tile.nodeIds[nodeIndex]!, node);
    graph.frontierNodes.add(node);
  }
  return node;
}

function addArc(graph: RoutingGraph, sourceNode: number, targetNode: number, cost: number): void {
  graph.nextArcs.push(graph.firstArcs[sourceNode]!);
  graph.firstArcs[sourceNode] = graph.arcTargets.length;
  graph.arcTargets.push(targetNode);
  graph.arcCosts.push(cost);
}

export function addTile(graph: RoutingGraph, tile: RoutingTile): void {
  graph.tiles.push({ tile, firstArc: graph.arcTargets.length });
  const nodes = new Uint32Array(tile.nodeIds.length).map((_, nodeIndex) => addNode(graph, tile, nodeIndex));
  for (let edgeIndex = 0; edgeIndex < tile.lengthsMeters.length; edgeIndex++) {
    const startNode = nodes[tile.startNodeIndexes[edgeIndex]!]!;
    const endNode = nodes[tile.endNodeIndexes[edgeIndex]!]!;
    const intensity = computeIntensity(tile.userCounts[edgeIndex]!, graph.maxUserCount);
    const lengthMeters = tile.lengthsMeters[edgeIndex]!;
    const cost = lengthMeters * computeCostPerMeter(tile.penalties[edgeIndex]!, intensity);
    const cellId = getCellId(graph.projection.project(readEdgeMidpoint(tile, edgeIndex)));
    addArc(graph, startNode, endNode, cost);
    addArc(graph, endNode, startNode, tile.oneWayFlags[edgeIndex] === 1 ? Infinity : cost);
    graph.arcLengthsMeters.push(lengthMeters, lengthMeters);
    graph.arcCellIds.push(cellId, cellId);
  }
}

export async function loadTilesNear(graph: RoutingGraph, point: PlanarPoint, radiusMeters: number): Promise<void> {
  for (const tileId of listTileIdsNear(graph.projection.unproject(point), radiusMeters)) {
    if (graph.requestedTileIds.has(tileId) || isGraphFull(graph)) continue;
    graph.requestedTileIds.add(tileId);
    const tile = await graph.loadTile(tileId);
    if (tile) addTile(graph, tile);
  }
}
