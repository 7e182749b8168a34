import type { Coordinate } from '@streetglow/core/geometry';
import type { HiddenCircle } from '@streetglow/core/privacy';
import { listRecordTileIds } from '@streetglow/street-graph/edges/record-tiles';
import { buildTileEdges, type StreetEdge } from '@streetglow/street-graph/edges/street-edges';
import type { MapRecord, ParkRecord, WayRecord } from '@streetglow/street-graph/map-records';
import { createSegmentGraph, type SegmentGraph } from '@streetglow/street-graph/matching/segment-graph';
import { computeTileContribution, splitLinesByTile } from '@streetglow/street-graph/matching/tile-contribution';
import { appendToMultimap } from '@streetglow/street-graph/multimap';
import type { PublishedSegment } from '@streetglow/street-graph/publication/published-segment';
import { computeTileSegments, type UserContribution } from '@streetglow/street-graph/publication/tile-publication';
import { buildSegmentTile } from '@streetglow/street-graph/segments/segment-tile';

// The server's pipeline with maps in place of its tables, for tests and benchmarks.

export type Trace = { userId: string; lines: Coordinate[][]; hiddenCircles?: HiddenCircle[] };

export type GraphLoader = (tileId: number) => SegmentGraph;

const MIN_USER_COUNT = 3;

export function buildEdgesByTile(records: readonly MapRecord[]): Map<number, StreetEdge[]> {
  const recordsByTileId = new Map<number, (WayRecord | ParkRecord)[]>();
  for (const record of records) {
    if (record.recordType === 'place') continue;
    for (const tileId of listRecordTileIds(record)) appendToMultimap(recordsByTileId, tileId, record);
  }
  return new Map([...recordsByTileId].map(([tileId, tileRecords]) => [tileId, buildTileEdges(tileId, tileRecords)]));
}

export function createGraphLoader(records: readonly MapRecord[]): GraphLoader {
  const edgesByTileId = buildEdgesByTile(records);
  const graphByTileId = new Map<number, SegmentGraph>();
  return (tileId) => {
    const graph = graphByTileId.get(tileId) ?? createSegmentGraph(buildSegmentTile(tileId, edgesByTileId));
    graphByTileId.set(tileId, graph);
    return graph;
  };
}

/** Returns the traces' contributions by street tile id. */
export function matchTraces(loadGraph: GraphLoader, traces: Iterable<Trace>): Map<number, UserContribution[]> {
  const contributionsByTileId = new Map<number, UserContribution[]>();
  for (const { userId, lines, hiddenCircles = [] } of traces) {
    for (const [tileId, passes] of splitLinesByTile(lines)) {
      const contribution = computeTileContribution(tileId, loadGraph(tileId), passes, hiddenCircles);
      appendToMultimap(contributionsByTileId, tileId, { userId, ...contribution });
    }
  }
  return contributionsByTileId;
}

/** Returns the segments that the nightly recompute publishes for the traces. */
export function computeGlow(
  loadGraph: GraphLoader,
  traces: Iterable<Trace>,
): (PublishedSegment & { tileId: number })[] {
  return [...matchTraces(loadGraph, traces)].flatMap(([tileId, contributions]) => {
    const tileData = { tileId, tile: loadGraph(tileId), contributions, minUserCount: MIN_USER_COUNT };
    return computeTileSegments(tileData).map((segment) => ({ tileId, ...segment }));
  });
}
