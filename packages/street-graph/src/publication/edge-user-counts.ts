import { areParallel, computeLateralDistance, createChordSearch, interpolateChord } from '../chords.ts';
import type { StreetEdge } from '../edges/street-edges.ts';
import { splitEdge } from '../segments/edge-splitting.ts';
import { MAX_COVER_DISTANCE_METERS } from '../segments/parallel-segments.ts';
import { createTileProjection } from '../tile-grid.ts';
import { projectSegment, type PublishedSegment } from './published-segment.ts';

/**
 * Returns a function that gives the published user count along an edge of the tile: that of the nearest parallel glow,
 * so a sidewalk has its road's. Counts are averaged as logarithms, which makes `computeIntensity` of the result the
 * edge's mean intensity. `segments` should include those of neighbouring tiles near the border.
 */
export function createEdgeUserCountLookup(
  tileId: number,
  segments: readonly Pick<PublishedSegment, 'geometry' | 'userCount'>[],
): (edge: Pick<StreetEdge, 'points' | 'lengthMeters'>) => number {
  if (segments.length === 0) return () => 0;
  const projection = createTileProjection(tileId);
  const glowChords = segments.map((segment) => projectSegment(segment, projection));
  const searchGlow = createChordSearch(glowChords);

  return (edge) => {
    const lines = splitEdge(edge);
    let logarithmSum = 0;
    for (const line of lines) {
      const chord = { start: projection.project(line[0]!), end: projection.project(line.at(-1)!) };
      const midpoint = interpolateChord(chord, 0.5);
      let nearestMeters = MAX_COVER_DISTANCE_METERS;
      let userCount = 0;
      for (const index of searchGlow(midpoint, MAX_COVER_DISTANCE_METERS)) {
        const distanceMeters = computeLateralDistance(midpoint, glowChords[index]!);
        if (distanceMeters > nearestMeters || !areParallel(chord, glowChords[index]!)) continue;
        nearestMeters = distanceMeters;
        userCount = segments[index]!.userCount;
      }
      logarithmSum += Math.log1p(userCount);
    }
    return Math.expm1(logarithmSum / lines.length);
  };
}
