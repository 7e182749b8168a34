import type { Coordinate, PlanarPoint } from '@streetglow/core/geometry';
import hashText from 'imurmurhash';
import { computeDistanceOutsideTile, type Chord } from '../chords.ts';
import type { StreetEdge } from '../edges/street-edges.ts';
import { createTileProjection, encodeTileLine, listNeighborhoodTileIds } from '../tile-grid.ts';
import { splitEdge } from './edge-splitting.ts';
import { mergeParallelSegments } from './parallel-segments.ts';
import { createSegmentGraph, NO_KEY, type GraphSegment, type SegmentGraph } from './segment-graph.ts';

/** What is published of a segment. `key` is unique in its tile, and negative for a segment derived from traces. */
export type SegmentShape = { key: number; name: string | null; geometry: string };

/** Matching needs only the graph, and publication only the shapes. */
export type SegmentTile = { graph: SegmentGraph; shapes: SegmentShape[] };

/** Exceeds a trace's overlap into neighbouring tiles by the matching radius. */
const MARGIN_METERS = 150;

/** Prefers a street to the tunnel beneath it. Only slightly, because open cuttings have a negative layer too. */
const UNDERGROUND_COST_FACTOR = 1.05;

type SegmentDraft = Chord & {
  edge: StreetEdge;
  line: Coordinate[];
  indexInEdge: number;
  edgeSegmentCount: number;
  isInMargin: boolean;
};

function listSegmentDrafts(tileId: number, edgesByTileId: ReadonlyMap<number, readonly StreetEdge[]>): SegmentDraft[] {
  const projection = createTileProjection(tileId);
  const drafts: SegmentDraft[] = [];
  for (const edgeTileId of listNeighborhoodTileIds(tileId)) {
    const isInMargin = edgeTileId !== tileId;
    for (const edge of edgesByTileId.get(edgeTileId) ?? []) {
      const edgeStartMeters = computeDistanceOutsideTile(projection.project(edge.points[0]!), projection);
      if (edgeStartMeters - edge.lengthMeters > MARGIN_METERS) continue;
      splitEdge(edge).forEach((line, indexInEdge, lines) => {
        const start = projection.project(line[0]!);
        if (computeDistanceOutsideTile(start, projection) > MARGIN_METERS) return;
        const end = projection.project(line.at(-1)!);
        drafts.push({ start, end, edge, line, indexInEdge, edgeSegmentCount: lines.length, isInMargin });
      });
    }
  }
  return drafts;
}

/** Junction ids outlast edits to the ways between them, so a key means the same place after a re-import. */
function allocateSegmentKey({ edge, indexInEdge, edgeSegmentCount }: SegmentDraft, usedKeys: Set<number>): number {
  const keyCount = 2 ** 31;
  let key = hashText(`${edge.startNodeId} ${edge.endNodeId} ${indexInEdge}/${edgeSegmentCount}`).result() % keyCount;
  while (usedKeys.has(key)) key = (key + 1) % keyCount;
  usedKeys.add(key);
  return key;
}

/** `edgesByTileId` holds the edges of the tile and of its neighbours. */
export function buildSegmentTile(
  tileId: number,
  edgesByTileId: ReadonlyMap<number, readonly StreetEdge[]>,
): SegmentTile {
  const drafts = listSegmentDrafts(tileId, edgesByTileId);
  const mergeResults = mergeParallelSegments(drafts);
  const nodes: PlanarPoint[] = [];
  const nodeIndexByJunctionId = new Map<number, number>();
  const usedKeys = new Set<number>();
  const shapes: SegmentShape[] = [];

  function addNode(point: PlanarPoint): number {
    return nodes.push(point) - 1;
  }

  function getJunctionIndex(junctionId: number, point: PlanarPoint): number {
    const nodeIndex = nodeIndexByJunctionId.get(junctionId) ?? addNode(point);
    nodeIndexByJunctionId.set(junctionId, nodeIndex);
    return nodeIndex;
  }

  function addShape(draft: SegmentDraft): number {
    const key = allocateSegmentKey(draft, usedKeys);
    shapes.push({ key, name: draft.edge.name, geometry: encodeTileLine(tileId, draft.line) });
    return key;
  }

  const segments: GraphSegment[] = [];
  drafts.forEach((draft, index) => {
    const { edge, start, end, indexInEdge, edgeSegmentCount } = draft;
    const previousDraft = drafts[index - 1];
    const getInnerStartIndex = (): number =>
      previousDraft?.edge === edge && previousDraft.indexInEdge === indexInEdge - 1
        ? segments[index - 1]!.endNodeIndex
        : addNode(start);
    const { isKept, coveredProbes } = mergeResults[index]!;
    const lengthMeters = edge.lengthMeters / edgeSegmentCount;
    segments.push({
      startNodeIndex: indexInEdge === 0 ? getJunctionIndex(edge.startNodeId, start) : getInnerStartIndex(),
      endNodeIndex: indexInEdge === edgeSegmentCount - 1 ? getJunctionIndex(edge.endNodeId, end) : addNode(end),
      lengthMeters,
      cost: lengthMeters * (edge.layer < 0 ? UNDERGROUND_COST_FACTOR : 1),
      key: isKept && !draft.isInMargin ? addShape(draft) : NO_KEY,
      coveredProbes,
    });
  });
  return { graph: createSegmentGraph(nodes, segments), shapes };
}
