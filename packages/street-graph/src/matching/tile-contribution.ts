import type { Coordinate, PlanarPoint } from '@streetglow/core/geometry';
import { encodePolyline } from '@streetglow/core/polyline';
import type { HiddenCircle } from '@streetglow/core/privacy';
import { computePlanarDistance, interpolateChord } from '../chords.ts';
import { appendToMultimap } from '../multimap.ts';
import { NO_KEY, type SegmentGraph } from '../segments/segment-graph.ts';
import { createTileProjection } from '../tile-grid.ts';
import { removeAmbiguousSegments } from './ambiguous-segments.ts';
import { findCoveredSegments } from './covered-segments.ts';
import { getSegmentChord } from './nearest-chord.ts';
import { sampleLine, splitSamplesByTile } from './trace-sampling.ts';
import { findMostLikelyPath } from './viterbi.ts';

/** One pass of a visible line through a tile. `cuts` are the two ends of the whole line. */
export type TilePass = { samples: Coordinate[]; cuts: Coordinate[] };

/** What one activity adds to one street tile. `offNetworkLines` are encoded polylines of samples. */
export type TileContribution = { segmentKeys: number[]; offNetworkLines: string[] };

type PlanarCircle = { center: PlanarPoint; radiusMeters: number };

/** The matched path can overshoot the end of a line, towards the place that the cut hides. */
const CUT_CLEARANCE_METERS = 50;
/** Covers the rounding of coordinates and the distortion of the tile's plane. */
const SEGMENT_CLEARANCE_METERS = 10;
/** A derived segment lies up to 35 m from the traces that it counts. */
const OFF_NETWORK_CLEARANCE_METERS = 50;

/** Returns the passes of an activity's visible lines by street tile id. */
export function splitLinesByTile(lines: readonly (readonly Coordinate[])[]): Map<number, TilePass[]> {
  const passesByTileId = new Map<number, TilePass[]>();
  for (const line of lines) {
    for (const [tileId, sequences] of splitSamplesByTile(sampleLine(line))) {
      const cuts = [line[0]!, line.at(-1)!];
      for (const samples of sequences) appendToMultimap(passesByTileId, tileId, { samples, cuts });
    }
  }
  return passesByTileId;
}

function isClearOfCircles(point: PlanarPoint, circles: readonly PlanarCircle[], clearanceMeters: number): boolean {
  return circles.every((circle) => computePlanarDistance(point, circle.center) > circle.radiusMeters + clearanceMeters);
}

function groupConsecutiveIndexes(indexes: readonly number[]): number[][] {
  const groups: number[][] = [];
  for (const index of indexes) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.at(-1) === index - 1) lastGroup.push(index);
    else groups.push([index]);
  }
  return groups;
}

/** `graph` is empty where no streets are imported, which leaves every sample off the network. */
export function computeTileContribution(
  tileId: number,
  graph: SegmentGraph,
  passes: readonly TilePass[],
  hiddenCircles: readonly HiddenCircle[],
): TileContribution {
  const { project } = createTileProjection(tileId);
  const planarHiddenCircles = hiddenCircles.map((circle) => ({ ...circle, center: project(circle.center) }));
  const segmentKeys = new Set<number>();
  const offNetworkLines: string[] = [];

  for (const { samples, cuts } of passes) {
    const cutCircles = cuts.map((cut) => ({ center: project(cut), radiusMeters: CUT_CLEARANCE_METERS }));
    const points = samples.map(project);
    const path = findMostLikelyPath(graph, points);
    const coveredIndexes = findCoveredSegments(graph, path.segmentIndexes);

    for (const segmentIndex of removeAmbiguousSegments(graph, coveredIndexes, points, path)) {
      const key = graph.keys[segmentIndex]!;
      // However a segment curves, it stays within half its length of its chord's midpoint.
      const midpoint = interpolateChord(getSegmentChord(graph, segmentIndex), 0.5);
      const halfLengthMeters = graph.lengthsMeters[segmentIndex]! / 2;
      const isClear =
        isClearOfCircles(midpoint, cutCircles, halfLengthMeters) &&
        isClearOfCircles(midpoint, planarHiddenCircles, halfLengthMeters + SEGMENT_CLEARANCE_METERS);
      if (key !== NO_KEY && isClear) segmentKeys.add(key);
    }

    const clearSampleIndexes = path.offNetworkSampleIndexes.filter(
      (index) =>
        isClearOfCircles(points[index]!, cutCircles, 0) &&
        isClearOfCircles(points[index]!, planarHiddenCircles, OFF_NETWORK_CLEARANCE_METERS),
    );
    for (const indexes of groupConsecutiveIndexes(clearSampleIndexes)) {
      if (indexes.length > 1) offNetworkLines.push(encodePolyline(indexes.map((index) => samples[index]!)));
    }
  }
  return { segmentKeys: [...segmentKeys], offNetworkLines };
}
