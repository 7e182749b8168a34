import type { Coordinate } from '@streetglow/core/geometry';
import type { HiddenCircle } from '@streetglow/core/privacy';
import { listRecordTileIds } from '@streetglow/street-graph/edges/record-tiles';
import { buildTileEdges, type StreetEdge } from '@streetglow/street-graph/edges/street-edges';
import type { MapRecord, ParkRecord, WayRecord } from '@streetglow/street-graph/map-records';
import { computeTileContribution, splitLinesByTile } from '@streetglow/street-graph/matching/tile-contribution';
import { appendToMultimap } from '@streetglow/street-graph/multimap';
import type { PublishedSegment } from '@streetglow/street-graph/publication/published-segment';
import { computeTileSegments, type UserContribution } from '@streetglow/street-graph/publication/tile-publication';
import { buildSegmentTile, type SegmentTile } from '@streetglow/street-graph/segments/segment-tile';

// The server's pipeline with maps in place of its tables, for tests and benchmarks.

export type Trace = { userId: string; lines: Coordinate[][]; hiddenCircles?: HiddenCircle[] };

export type TileLoader = (tileId: number) => SegmentTile;

const MIN_USER_COUNT = 3;

export function buildEdgesByTile(records: readonly MapRecord[]): Map<number, StreetEdge[]> {
  const recordsByTileId = new Map<number, (WayRecord | ParkRecord)[]>();
  for (const record of records) {
    if (record.recordType === 'place') continue;
    for (const tileId of listRecordTileIds(record)) appendToMultimap(recordsByTileId, tileId, record);
  }
  return new Map([...recordsByTileId].map(([tileId, tileRecords]) => [tileId, buildTileEdges(tileId, tileRecords)]));
}

export function createTileLoader(records: readonly MapRecord[]): TileLoader {
  const edgesByTileId = buildEdgesByTile(records);
  const tileById = new Map<number, SegmentTile>();
  return (tileId) => {
    const tile = tileById.get(tileId) ?? buildSegmentTile(tileId, edgesByTileId);
    tileById.set(tileId, tile);
    return tile;
  };
}

/** Returns the traces' contributions by street tile id. */
export function matchTraces(loadTile: TileLoader, traces: Iterable<Trace>): Map<number, UserContribution[]> {
  const contributionsByTileId = new Map<number, UserContribution[]>();
  for (const { userId, lines, hiddenCircles = [] } of traces) {
    for (const [tileId, passes] of splitLinesByTile(lines)) {
      const contribution = computeTileContribution(tileId, loadTile(tileId).graph, passes, hiddenCircles);
      appendToMultimap(contributionsByTileId, tileId, { userId, ...contribution });
    }
  }
  return contributionsByTileId;
}

/** Returns the segments that the nightly recompute publishes for the traces. */
export function computeGlow(loadTile: TileLoader, traces: Iterable<Trace>): (PublishedSegment & { tileId: number })[] {
  return [...matchTraces(loadTile, traces)].flatMap(([tileId, contributions]) => {
    const tileData = { tileId, shapes: loadTile(tileId).shapes, contributions, minUserCount: MIN_USER_COUNT };
    return computeTileSegments(tileData).map((segment) => ({ tileId, ...segment }));
  });
}
