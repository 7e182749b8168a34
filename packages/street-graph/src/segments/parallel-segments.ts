import { areParallel, computeLateralDistance, createChordSearch, interpolateChord, type Chord } from '../chords.ts';
import type { StreetEdge } from '../edges/street-edges.ts';
import type { WayClass } from '../edges/way-attributes.ts';
import { MAX_SEGMENT_METERS } from './edge-splitting.ts';

type EdgeChord = Chord & { edge: StreetEdge };

/** A kept segment has this many evenly spaced probe points. Probe `p` belongs to segment `floor(p / 4)`. */
export const PROBES_PER_SEGMENT = 4;

/** GPS cannot tell apart parallel ways that are closer than this. */
const MERGE_DISTANCE_METERS = 20;
export const MAX_COVER_DISTANCE_METERS = 25;
/** A way about midway between two kept ones counts on both; a sidewalk counts only on its own road. */
const MAX_COVER_EXCESS_METERS = 10;

const CLASSES_BY_PRIORITY: WayClass[] = ['major_road', 'minor_road', 'path', 'service_road', 'sidewalk', 'steps'];

/** Holds for one carriageway of a divided road along its whole length, so the glow does not alternate between them. */
function isOneWayToSouthwest({ rideDirection, points }: StreetEdge): boolean {
  const northeastDegrees = points.at(-1)!.lat - points[0]!.lat + (points.at(-1)!.lon - points[0]!.lon);
  return rideDirection === (northeastDegrees < 0 ? 'forward' : 'backward');
}

function compareEdgePriority(first: StreetEdge, second: StreetEdge): number {
  return (
    CLASSES_BY_PRIORITY.indexOf(first.wayClass) - CLASSES_BY_PRIORITY.indexOf(second.wayClass) ||
    Number(isOneWayToSouthwest(first)) - Number(isOneWayToSouthwest(second)) ||
    second.lengthMeters - first.lengthMeters ||
    first.startNodeId - second.startNodeId
  );
}

function listProbes(segmentIndex: number): number[] {
  return Array.from({ length: PROBES_PER_SEGMENT }, (_, offset) => segmentIndex * PROBES_PER_SEGMENT + offset);
}

/**
 * Keeps one of each group of parallel segments. Returns, by segment index, whether it is kept and which probes
 * of kept segments travelling it covers.
 */
export function mergeParallelSegments(segments: readonly EdgeChord[]): { isKept: boolean; coveredProbes: number[] }[] {
  const searchSegments = createChordSearch(segments);
  const keptIndexes = new Set<number>();

  function findKeptParallels(segment: EdgeChord): { indexes: number[]; nearestMeters: number } {
    const midpoint = interpolateChord(segment, 0.5);
    const indexes = searchSegments(midpoint, MAX_COVER_DISTANCE_METERS + MAX_SEGMENT_METERS / 2).filter((index) => {
      const other = segments[index]!;
      return keptIndexes.has(index) && other.edge.layer === segment.edge.layer && areParallel(segment, other);
    });
    const distances = indexes.map((index) => computeLateralDistance(midpoint, segments[index]!));
    return { indexes, nearestMeters: Math.min(...distances) };
  }

  function listCoveredProbes(segment: EdgeChord): number[] {
    const { indexes, nearestMeters } = findKeptParallels(segment);
    const maxMeters = Math.min(MAX_COVER_DISTANCE_METERS, nearestMeters + MAX_COVER_EXCESS_METERS);
    return indexes.flatMap((index) =>
      listProbes(index).filter((_, offset) => {
        const probePoint = interpolateChord(segments[index]!, (offset + 0.5) / PROBES_PER_SEGMENT);
        return computeLateralDistance(probePoint, segment) <= maxMeters;
      }),
    );
  }

  const indexesByPriority = [...segments.keys()].sort((first, second) =>
    compareEdgePriority(segments[first]!.edge, segments[second]!.edge),
  );
  for (const index of indexesByPriority) {
    if (findKeptParallels(segments[index]!).nearestMeters > MERGE_DISTANCE_METERS) keptIndexes.add(index);
  }
  return segments.map((segment, index) => {
    const isKept = keptIndexes.has(index);
    return { isKept, coveredProbes: isKept ? listProbes(index) : listCoveredProbes(segment) };
  });
}
