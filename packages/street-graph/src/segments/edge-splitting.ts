import { computeDistanceMeters, interpolateCoordinate, type Coordinate } from '@streetglow/core/geometry';
import type { StreetEdge } from '../edges/street-edges.ts';

export const MAX_SEGMENT_METERS = 25;

/** Returns the lines of the edge's segments, which have equal lengths. */
export function splitEdge({ points, lengthMeters }: Pick<StreetEdge, 'points' | 'lengthMeters'>): Coordinate[][] {
  const segmentCount = Math.max(1, Math.ceil(lengthMeters / MAX_SEGMENT_METERS));
  const segmentMeters = lengthMeters / segmentCount;
  const lines = [[points[0]!]];
  let travelledMeters = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1]!;
    const end = points[index]!;
    const stepMeters = computeDistanceMeters(start, end);
    while (lines.length < segmentCount && lines.length * segmentMeters < travelledMeters + stepMeters) {
      const cut = interpolateCoordinate(start, end, (lines.length * segmentMeters - travelledMeters) / stepMeters);
      lines.at(-1)!.push(cut);
      lines.push([cut]);
    }
    lines.at(-1)!.push(end);
    travelledMeters += stepMeters;
  }
  return lines;
}
