import { PROBES_PER_SEGMENT } from '../segments/parallel-segments.ts';
import { findRoutes, listRouteSegmentIndexes, type SegmentGraph } from './segment-graph.ts';

const MAX_GAP_METERS = 50;

/** Returns the kept segments among `travelledIndexes`, and those that the others cover by at least half. */
function resolveKeptSegments(graph: SegmentGraph, travelledIndexes: readonly number[]): Set<number> {
  const keptIndexes = new Set<number>();
  const probes = new Set<number>();
  for (const segmentIndex of travelledIndexes) {
    const { coveredProbes } = graph.segments[segmentIndex]!;
    if (coveredProbes) coveredProbes.forEach((probe) => probes.add(probe));
    else keptIndexes.add(segmentIndex);
  }

  const probeCountBySegment = new Map<number, number>();
  for (const probe of probes) {
    const segmentIndex = Math.floor(probe / PROBES_PER_SEGMENT);
    const probeCount = (probeCountBySegment.get(segmentIndex) ?? 0) + 1;
    probeCountBySegment.set(segmentIndex, probeCount);
    if (probeCount >= PROBES_PER_SEGMENT / 2) keptIndexes.add(segmentIndex);
  }
  return keptIndexes;
}

/** Lists the nodes at which exactly one of the segments ends. */
function listTerminalNodes(graph: SegmentGraph, segmentIndexes: ReadonlySet<number>): number[] {
  const degreeByNode = new Map<number, number>();
  for (const segmentIndex of segmentIndexes) {
    const { startNodeIndex, endNodeIndex } = graph.segments[segmentIndex]!;
    degreeByNode.set(startNodeIndex, (degreeByNode.get(startNodeIndex) ?? 0) + 1);
    degreeByNode.set(endNodeIndex, (degreeByNode.get(endNodeIndex) ?? 0) + 1);
  }
  return [...degreeByNode.keys()].filter((nodeIndex) => degreeByNode.get(nodeIndex) === 1);
}

/** Gaps arise where a sidewalk cuts the corner of its road, or changes to the other side of it. */
function listGapSegments(graph: SegmentGraph, keptIndexes: ReadonlySet<number>): number[] {
  const terminalNodes = listTerminalNodes(graph, keptIndexes);
  return terminalNodes.flatMap((nodeIndex, index) => {
    const limits = { maxLengthMeters: MAX_GAP_METERS, maxCost: Infinity };
    const routeByNode = findRoutes(graph, [{ nodeIndex, cost: 0 }], limits);
    return terminalNodes.slice(index + 1).flatMap((otherNodeIndex) => {
      const route = routeByNode.get(otherNodeIndex);
      return route ? listRouteSegmentIndexes(route) : [];
    });
  });
}

/** Returns the indexes of the kept segments on which one matched path counts. */
export function findCoveredSegments(graph: SegmentGraph, travelledIndexes: readonly number[]): Set<number> {
  const gapIndexes = listGapSegments(graph, resolveKeptSegments(graph, travelledIndexes));
  return resolveKeptSegments(graph, [...travelledIndexes, ...gapIndexes]);
}
