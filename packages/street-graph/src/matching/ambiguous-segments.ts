import type { PlanarPoint } from '@streetglow/core/geometry';
import { interpolateChord } from '../chords.ts';
import { MAX_COVER_DISTANCE_METERS } from '../segments/parallel-segments.ts';
import { getNodePoint, type SegmentGraph } from '../segments/segment-graph.ts';
import { createNearestChordFinder, getSegmentChord } from './nearest-chord.ts';
import { listPlausibleNodes } from './plausible-nodes.ts';
import { MAX_GPS_ERROR_METERS, type MatchedPath } from './viterbi.ts';

/**
 * Removes the covered segments where the user may have been on another street: a plausible path leaves the covered
 * segments at the nearest sample, or no sample is near. One such miscount would publish a street of only two users.
 */
export function removeAmbiguousSegments(
  graph: SegmentGraph,
  coveredIndexes: readonly number[],
  samples: readonly PlanarPoint[],
  path: MatchedPath,
): number[] {
  if (coveredIndexes.length === 0) return [];
  const coveredChords = coveredIndexes.map((segmentIndex) => getSegmentChord(graph, segmentIndex));
  const findCoveredChord = createNearestChordFinder(coveredChords);
  const findNearestSample = createNearestChordFinder(samples.map((sample) => ({ start: sample, end: sample })));

  const nodeIndexesBySample = listPlausibleNodes(graph, path);
  const divergentNodeIndexes = new Set<number>();
  for (const nodeIndex of new Set(nodeIndexesBySample.flat())) {
    const point = getNodePoint(graph, nodeIndex);
    if (findCoveredChord(point, MAX_COVER_DISTANCE_METERS) === null) divergentNodeIndexes.add(nodeIndex);
  }

  return coveredIndexes.filter((_, index) => {
    const sampleIndex = findNearestSample(interpolateChord(coveredChords[index]!, 0.5), MAX_GPS_ERROR_METERS);
    if (sampleIndex === null) return false;
    return !nodeIndexesBySample[sampleIndex]!.some((nodeIndex) => divergentNodeIndexes.has(nodeIndex));
  });
}
