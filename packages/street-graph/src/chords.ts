import { RADIANS_PER_DEGREE, type PlanarPoint } from '@streetglow/core/geometry';
import Flatbush from 'flatbush';
import type { TileProjection } from './tile-grid.ts';

/** The straight line between the ends of a segment or between two samples of a trace, on a tile's plane. */
export type Chord = { start: PlanarPoint; end: PlanarPoint };

type PlanarBounds = { minX: number; minY: number; maxX: number; maxY: number };

const MIN_PARALLEL_COSINE = Math.cos(35 * RADIANS_PER_DEGREE);

/** On the outside of a bend, this wedge leaves no point between two consecutive chords that is alongside neither. */
const MAX_OVERSHOOT_PER_METER = 0.3;

/** Several times faster than `Math.hypot`. */
export function computePlanarDistance(first: PlanarPoint, second: PlanarPoint): number {
  return Math.sqrt((second.x - first.x) ** 2 + (second.y - first.y) ** 2);
}

/** Returns how far `point` lies outside the tile along either axis. Negative inside it. */
export function computeDistanceOutsideTile(point: PlanarPoint, projection: TileProjection): number {
  return Math.max(Math.abs(point.x) - projection.halfWidthMeters, Math.abs(point.y) - projection.halfHeightMeters);
}

export function listChords(points: readonly PlanarPoint[]): Chord[] {
  return points.slice(1).map((end, index) => ({ start: points[index]!, end }));
}

export function interpolateChord({ start, end }: Chord, fraction: number): PlanarPoint {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the foot of the perpendicular from `point`, as a fraction of the chord that may lie outside [0, 1]. */
export function projectOntoChord(point: PlanarPoint, { start, end }: Chord): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  return squaredLength === 0 ? 0 : ((point.x - start.x) * deltaX + (point.y - start.y) * deltaY) / squaredLength;
}

export function findNearestChordPoint(point: PlanarPoint, chord: Chord): PlanarPoint {
  return interpolateChord(chord, Math.min(1, Math.max(0, projectOntoChord(point, chord))));
}

/** Returns the distance of a point that lies alongside the chord, and Infinity for one beyond its ends. */
export function computeLateralDistance(point: PlanarPoint, chord: Chord): number {
  const fraction = projectOntoChord(point, chord);
  const distanceMeters = computePlanarDistance(point, interpolateChord(chord, fraction));
  const overshootMeters = Math.max(-fraction, fraction - 1) * computePlanarDistance(chord.start, chord.end);
  return overshootMeters <= distanceMeters * MAX_OVERSHOOT_PER_METER ? distanceMeters : Infinity;
}

/** Whether the chords differ by at most an angle that defaults to 35°, whichever way each points. */
export function areParallel(first: Chord, second: Chord, minCosine = MIN_PARALLEL_COSINE): boolean {
  const dotProduct =
    (first.end.x - first.start.x) * (second.end.x - second.start.x) +
    (first.end.y - first.start.y) * (second.end.y - second.start.y);
  const lengthProduct = computePlanarDistance(first.start, first.end) * computePlanarDistance(second.start, second.end);
  return Math.abs(dotProduct) > lengthProduct * minCosine;
}

export function getChordBounds({ start, end }: Chord, marginMeters = 0): PlanarBounds {
  return {
    minX: Math.min(start.x, end.x) - marginMeters,
    minY: Math.min(start.y, end.y) - marginMeters,
    maxX: Math.max(start.x, end.x) + marginMeters,
    maxY: Math.max(start.y, end.y) + marginMeters,
  };
}

/** Returns the indexes of the chords whose bounding box is within `radiusMeters` of `point` along both axes. */
export type ChordSearch = (point: PlanarPoint, radiusMeters: number) => number[];

export function createChordSearch(chords: readonly Chord[]): ChordSearch {
  if (chords.length === 0) return () => [];
  const index = new Flatbush(chords.length);
  for (const chord of chords) {
    const { minX, minY, maxX, maxY } = getChordBounds(chord);
    index.add(minX, minY, maxX, maxY);
  }
  index.finish();
  return ({ x, y }, radiusMeters) =>
    index.search(x - radiusMeters, y - radiusMeters, x + radiusMeters, y + radiusMeters);
}
