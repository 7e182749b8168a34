import type { PlanarPoint } from '@streetglow/core/geometry';
import KDBush from 'kdbush';

/** List `index` is `values[offsets[index]]` up to but excluding `values[offsets[index + 1]]`. */
type PackedLists = { offsets: Int32Array; values: Int32Array };

export type GraphSegment = {
  startNodeIndex: number;
  endNodeIndex: number;
  lengthMeters: number;
  /** What travelling the segment costs in matching, in metres. */
  cost: number;
  /** `NO_KEY` unless the segment is kept and lies in the tile itself. */
  key: number;
  /** See `mergeParallelSegments`. */
  coveredProbes: number[];
};

/**
 * The segments of a street tile and its margin, on the tile's plane, with one array for each field of `GraphSegment`.
 * Typed arrays load without parsing and take a tenth of the memory of objects.
 */
export type SegmentGraph = {
  nodeXs: Float32Array;
  nodeYs: Float32Array;
  /** A serialized `KDBush` of the nodes. */
  nodeTree: ArrayBufferLike;
  segmentsByNode: PackedLists;
  startNodeIndexes: Int32Array;
  endNodeIndexes: Int32Array;
  lengthsMeters: Float32Array;
  costs: Float32Array;
  keys: Int32Array;
  coveredProbes: PackedLists;
};

export const NO_KEY = -1;

function packLists(lists: readonly number[][]): PackedLists {
  const offsets = new Int32Array(lists.length + 1);
  for (const [index, list] of lists.entries()) offsets[index + 1] = offsets[index]! + list.length;
  return { offsets, values: new Int32Array(lists.flat()) };
}

export function createSegmentGraph(nodes: readonly PlanarPoint[], segments: readonly GraphSegment[]): SegmentGraph {
  const nodeTree = new KDBush(nodes.length, undefined, Float32Array);
  for (const { x, y } of nodes) nodeTree.add(x, y);

  const segmentsByNode = nodes.map((): number[] => []);
  for (const [segmentIndex, { startNodeIndex, endNodeIndex }] of segments.entries()) {
    segmentsByNode[startNodeIndex]!.push(segmentIndex);
    segmentsByNode[endNodeIndex]!.push(segmentIndex);
  }

  return {
    nodeXs: new Float32Array(nodes.map((node) => node.x)),
    nodeYs: new Float32Array(nodes.map((node) => node.y)),
    nodeTree: nodeTree.finish().data,
    segmentsByNode: packLists(segmentsByNode),
    startNodeIndexes: new Int32Array(segments.map((segment) => segment.startNodeIndex)),
    endNodeIndexes: new Int32Array(segments.map((segment) => segment.endNodeIndex)),
    lengthsMeters: new Float32Array(segments.map((segment) => segment.lengthMeters)),
    costs: new Float32Array(segments.map((segment) => segment.cost)),
    keys: new Int32Array(segments.map((segment) => segment.key)),
    coveredProbes: packLists(segments.map((segment) => segment.coveredProbes)),
  };
}

export const EMPTY_GRAPH = createSegmentGraph([], []);

export function getNodePoint(graph: SegmentGraph, nodeIndex: number): PlanarPoint {
  return { x: graph.nodeXs[nodeIndex]!, y: graph.nodeYs[nodeIndex]! };
}
