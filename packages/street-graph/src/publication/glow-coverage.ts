import type { LocalProjection } from '@streetglow/core/geometry';
import RBush, { type BBox } from 'rbush';
import {
  areParallel,
  computeLateralDistance,
  computePlanarDistance,
  findNearestChordPoint,
  getChordBounds,
  interpolateChord,
  type Chord,
} from '../chords.ts';
import { TRAIL_RADIUS_METERS } from './mean-position.ts';
import { projectSegment, type PublishedSegment } from './published-segment.ts';

type GlowCoverage = {
  /** Whether a segment along the chord would duplicate existing glow. */
  isCovered(chord: Chord): boolean;
  addDerivedChord(chord: Chord): void;
};

type IndexedChord = BBox & { chord: Chord; isStreet: boolean };

const STREET_GLOW_CLEARANCE_METERS = 25;
/** This near to a derived segment, a piece at any angle is GPS noise or a crossing that rendering bridges. */
const DERIVED_GLOW_CLEARANCE_METERS = 20;

function toIndexedChord(chord: Chord, isStreet: boolean): IndexedChord {
  return { ...getChordBounds(chord), chord, isStreet };
}

export function createGlowCoverage(segments: readonly PublishedSegment[], projection: LocalProjection): GlowCoverage {
  const index = new RBush<IndexedChord>();
  index.load(segments.map((segment) => toIndexedChord(projectSegment(segment, projection), segment.key >= 0)));

  return {
    isCovered(chord) {
      const midpoint = interpolateChord(chord, 0.5);
      return index.search(getChordBounds({ start: midpoint, end: midpoint }, TRAIL_RADIUS_METERS)).some((glow) => {
        if (glow.isStreet) {
          const nearestPoint = findNearestChordPoint(midpoint, glow.chord);
          return computePlanarDistance(midpoint, nearestPoint) <= STREET_GLOW_CLEARANCE_METERS;
        }
        const clearanceMeters = areParallel(chord, glow.chord) ? TRAIL_RADIUS_METERS : DERIVED_GLOW_CLEARANCE_METERS;
        return computeLateralDistance(midpoint, glow.chord) <= clearanceMeters;
      });
    },
    addDerivedChord(chord) {
      index.insert(toIndexedChord(chord, false));
    },
  };
}
