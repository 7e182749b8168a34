import { interpolateChord } from '../chords.ts';
import { MAX_COVER_DISTANCE_METERS, PROBES_PER_SEGMENT } from '../segments/parallel-segments.ts';
import type { SegmentGraph } from '../segments/segment-graph.ts';
import { createNearestChordFinder, getSegmentChord } from './nearest-chord.ts';
import { findRoutes, listRouteSegmentIndexes, startRoute } from './route-search.ts';

const MAX_GAP_METERS = 50;

/** Returns the kept segments that the travelled ones cover by at least half. */
function resolveKeptSegments(graph: SegmentGraph, travelledIndexes: readonly number[]): Set<number> {
  const { offsets, values } = graph.coveredProbes;
  const keptIndexes = new Set<number>();
  const firstProbeBySegment = new Map<number, number>();
  for (const travelledIndex of travelledIndexes) {
    for (let offset = offsets[travelledIndex]!; offset < offsets[travelledIndex + 1]!; offset++) {
      const probe = values[offset]!;
      const segmentIndex = Math.floor(probe / PROBES_PER_SEGMENT);
      const firstProbe = firstProbeBySegment.get(segmentIndex);
      // Two different probes are half of a segment's four.
      if (firstProbe === undefined) firstProbeBySegment.set(segmentIndex, probe);
      else if (firstProbe !== probe) keptIndexes.add(segmentIndex);
    }
  }
  return keptIndexes;
}

/** Lists the nodes at which exactly one of the segments ends. */
function listTerminalNodes(graph: SegmentGraph, segmentIndexes: ReadonlySet<number>): number[] {
  const degreeByNode = new Map<number, number>();
  for (const segmentIndex of segmentIndexes) {
    for (const nodeIndex of [graph.startNodeIndexes[segmentIndex]!, graph.endNodeIndexes[segmentIndex]!]) {
      degreeByNode.set(nodeIndex, (degreeByNode.get(nodeIndex) ?? 0) + 1);
    }
  }
  return [...degreeByNode.keys()].filter((nodeIndex) => degreeByNode.get(nodeIndex) === 1);
}

/** Gaps arise where a sidewalk cuts the corner of its road, or changes to the other side of it. */
function listGapSegments(graph: SegmentGraph, keptIndexes: ReadonlySet<number>): number[] {
  const terminalNodes = listTerminalNodes(graph, keptIndexes);
  return terminalNodes.flatMap((nodeIndex, index) => {
    const limits = { maxLengthMeters: MAX_GAP_METERS, getMaxCost: () => Infinity };
    const routeByNode = findRoutes(graph, [startRoute(null, nodeIndex, 0)], limits);
    return terminalNodes.slice(index + 1).flatMap((otherNodeIndex) => {
      const route = routeByNode.get(otherNodeIndex);
      return route ? listRouteSegmentIndexes(route) : [];
    });
  });
}

/** Returns the indexes of the kept segments that one matched path covers. */
export function findCoveredSegments(graph: SegmentGraph, travelledIndexes: readonly number[]): number[] {
  const gapIndexes = listGapSegments(graph, resolveKeptSegments(graph, travelledIndexes));
  const keptIndexes = resolveKeptSegments(graph, [...travelledIndexes, ...gapIndexes]);

  // A gap's route can lie beside the path, so the segments that it covers in turn can lie twice as far away.
  const findTravelledChord = createNearestChordFinder(travelledIndexes.map((index) => getSegmentChord(graph, index)));
  return [...keptIndexes].filter((segmentIndex) => {
    const midpoint = interpolateChord(getSegmentChord(graph, segmentIndex), 0.5);
    return findTravelledChord(midpoint, MAX_COVER_DISTANCE_METERS) !== null;
  });
}
