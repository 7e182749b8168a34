import type { PlanarPoint } from '@streetglow/core/geometry';
import { computePlanarDistance, createChordSearch, findNearestChordPoint, type Chord } from '../chords.ts';
import { getNodePoint, type SegmentGraph } from '../segments/segment-graph.ts';

/** Returns the index of the chord nearest to `point`, or null if none is within `maxMeters`. */
type NearestChordFinder = (point: PlanarPoint, maxMeters: number) => number | null;

export function getSegmentChord(graph: SegmentGraph, segmentIndex: number): Chord {
  return {
    start: getNodePoint(graph, graph.startNodeIndexes[segmentIndex]!),
    end: getNodePoint(graph, graph.endNodeIndexes[segmentIndex]!),
  };
}

export function createNearestChordFinder(chords: readonly Chord[]): NearestChordFinder {
  const searchChords = createChordSearch(chords);
  return (point, maxMeters) => {
    let nearestIndex: number | null = null;
    let nearestMeters = maxMeters;
    for (const index of searchChords(point, maxMeters)) {
      const distanceMeters = computePlanarDistance(point, findNearestChordPoint(point, chords[index]!));
      if (distanceMeters > nearestMeters) continue;
      nearestIndex = index;
      nearestMeters = distanceMeters;
    }
    return nearestIndex;
  };
}
