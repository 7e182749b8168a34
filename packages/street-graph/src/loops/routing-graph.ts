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

  nodeXs: Float32Array<ArrayBuffer>;
  nodeYs: Float32Array<ArrayBuffer>;
  /** The head of each node's linked list of outgoing arcs, which `nextArcs` continues until `NO_ARC`. */
  firstArcs: Int32Array<ArrayBuffer>;

  nextArcs: Int32Array<ArrayBuffer>;
  arcTargets: Int32Array<ArrayBuffer>;
  arcLengthsMeters: Float32Array<ArrayBuffer>;
  /** Infinity against a one-way restriction. */
  arcCosts: Float32Array<ArrayBuffer>;
  /** The corridor cell of each arc's midpoint. */
  arcCellIds: Int32Array<ArrayBuffer>;
};

export const NO_ARC = -1;

/** Bounds the memory of a request. Further tiles are treated as the border of the street data. */
const MAX_EDGE_COUNT = 1_000_000;

/** Reserves address space only, with room for the tile that exceeds the edge limit. Growing it copies nothing. */
function createResizableBuffer(): ArrayBuffer {
  return new ArrayBuffer(0, { maxByteLength: 4 * MAX_EDGE_COUNT * Int32Array.BYTES_PER_ELEMENT });
}

function extendArrays(arrays: (Int32Array<ArrayBuffer> | Float32Array<ArrayBuffer>)[], elementCount: number): void {
  for (const array of arrays) array.buffer.resize(array.byteLength + elementCount * array.BYTES_PER_ELEMENT);
}

export function createRoutingGraph(start: Coordinate, maxUserCount: number, loadTile: RoutingTileLoader): RoutingGraph {
  return {
    projection: createLocalProjection(start),
    maxUserCount,
    loadTile,
    requestedTileIds: new Set(),
    tiles: [],
    borderNodeById: new Map(),
    frontierNodes: new Set(),
    nodeXs: new Float32Array(createResizableBuffer()),
    nodeYs: new Float32Array(createResizableBuffer()),
    firstArcs: new Int32Array(createResizableBuffer()),
    nextArcs: new Int32Array(createResizableBuffer()),
    arcTargets: new Int32Array(createResizableBuffer()),
    arcLengthsMeters: new Float32Array(createResizableBuffer()),
    arcCosts: new Float32Array(createResizableBuffer()),
    arcCellIds: new Int32Array(createResizableBuffer()),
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

/** Returns `unusedNode`, or the existing node if another tile has added the same border node. */
function addNode(graph: RoutingGraph, tile: RoutingTile, nodeIndex: number, unusedNode: number): number {
  if (tile.borderFlags[nodeIndex] === 1) {
    const existingNode = graph.borderNodeById.get(tile.nodeIds[nodeIndex]!);
    if (existingNode !== undefined) return existingNode;
    graph.borderNodeById.set(tile.nodeIds[nodeIndex]!, unusedNode);
    graph.frontierNodes.add(unusedNode);
  }
  const { x, y } = graph.projection.project(readCoordinate(tile.nodePositions, nodeIndex));
  graph.nodeXs[unusedNode] = x;
  graph.nodeYs[unusedNode] = y;
  graph.firstArcs[unusedNode] = NO_ARC;
  return unusedNode;
}

function linkArc(graph: RoutingGraph, arc: number, sourceNode: number, targetNode: number): void {
  graph.nextArcs[arc] = graph.firstArcs[sourceNode]!;
  graph.firstArcs[sourceNode] = arc;
  graph.arcTargets[arc] = targetNode;
}

export function addTile(graph: RoutingGraph, tile: RoutingTile): void {
  const firstNode = graph.firstArcs.length;
  const firstArc = graph.arcTargets.length;
  graph.tiles.push({ tile, firstArc });
  extendArrays([graph.nodeXs, graph.nodeYs, graph.firstArcs], tile.nodeIds.length);
  extendArrays(
    [graph.nextArcs, graph.arcTargets, graph.arcLengthsMeters, graph.arcCosts, graph.arcCellIds],
    2 * tile.lengthsMeters.length,
  );

  const nodes = new Uint32Array(tile.nodeIds.length).map((_, index) => addNode(graph, tile, index, firstNode + index));
  for (let edgeIndex = 0; edgeIndex < tile.lengthsMeters.length; edgeIndex++) {
    const startNode = nodes[tile.startNodeIndexes[edgeIndex]!]!;
    const endNode = nodes[tile.endNodeIndexes[edgeIndex]!]!;
    const intensity = computeIntensity(tile.userCounts[edgeIndex]!, graph.maxUserCount);
    const lengthMeters = tile.lengthsMeters[edgeIndex]!;
    const cost = lengthMeters * computeCostPerMeter(tile.penalties[edgeIndex]!, intensity);
    const cellId = getCellId(graph.projection.project(readEdgeMidpoint(tile, edgeIndex)));
    const arc = firstArc + 2 * edgeIndex;
    linkArc(graph, arc, startNode, endNode);
    linkArc(graph, arc + 1, endNode, startNode);
    graph.arcCosts[arc] = cost;
    graph.arcCosts[arc + 1] = tile.oneWayFlags[edgeIndex] === 1 ? Infinity : cost;
    graph.arcLengthsMeters[arc] = graph.arcLengthsMeters[arc + 1] = lengthMeters;
    graph.arcCellIds[arc] = graph.arcCellIds[arc + 1] = cellId;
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
