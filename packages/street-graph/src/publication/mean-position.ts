import type { PlanarPoint } from '@streetglow/core/geometry';
import {
  areParallel,
  computePlanarDistance,
  createChordSearch,
  findNearestChordPoint,
  projectOntoChord,
  type Chord,
} from '../chords.ts';

export type UserChord = Chord & { userId: string };

/** Where the traces of `userIds` pass on average. */
export type MeanPosition = { point: PlanarPoint; userIds: Set<string> };

/** Parallel traces within this distance follow the same trail. */
export const TRAIL_RADIUS_METERS = 35;
/** A user counts only this near to the mean, which keeps a neighbouring street's users out. */
const MAX_USER_DISTANCE_METERS = 28;
/** A trace that ends or turns off farther ahead or behind does not pass the position. */
const MAX_LONGITUDINAL_METERS = 12;
/** 45°, which is more than between mapped ways because both headings are noisy. */
const MIN_HEADING_COSINE = Math.SQRT1_2;
/** The second shift reaches the traces on the far side of the trail from a noisy start. */
const SHIFT_COUNT = 2;

function computeCentroid(points: readonly PlanarPoint[]): PlanarPoint {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/**
 * Returns a function that moves a point of one trace to the mean of all traces that pass it along `direction` (mean
 * shift). Each user weighs the same, however many traces they have.
 */
export function createMeanPositionFinder(
  chords: readonly UserChord[],
): (start: PlanarPoint, direction: Chord) => MeanPosition {
  const searchChords = createChordSearch(chords);

  function findNearestPointByUser(center: PlanarPoint, direction: Chord): Map<string, PlanarPoint> {
    const directionMeters = computePlanarDistance(direction.start, direction.end);
    const centerFraction = projectOntoChord(center, direction);
    const pointByUserId = new Map<string, PlanarPoint>();
    for (const index of searchChords(center, TRAIL_RADIUS_METERS)) {
      const chord = chords[index]!;
      if (!areParallel(chord, direction, MIN_HEADING_COSINE)) continue;
      const point = findNearestChordPoint(center, chord);
      const longitudinalMeters = Math.abs(projectOntoChord(point, direction) - centerFraction) * directionMeters;
      if (longitudinalMeters > MAX_LONGITUDINAL_METERS) continue;
      const nearestPoint = pointByUserId.get(chord.userId);
      const maxMeters = nearestPoint ? computePlanarDistance(center, nearestPoint) : TRAIL_RADIUS_METERS;
      if (computePlanarDistance(center, point) < maxMeters) pointByUserId.set(chord.userId, point);
    }
    return pointByUserId;
  }

  return (start, direction) => {
    let point = start;
    let pointByUserId = new Map<string, PlanarPoint>();
    for (let shift = 0; shift < SHIFT_COUNT; shift++) {
      pointByUserId = findNearestPointByUser(point, direction);
      if (pointByUserId.size < 2) break;
      point = computeCentroid([...pointByUserId.values()]);
    }
    const userIds = new Set<string>();
    for (const [userId, userPoint] of pointByUserId) {
      if (computePlanarDistance(point, userPoint) <= MAX_USER_DISTANCE_METERS) userIds.add(userId);
    }
    return { point, userIds };
  };
}
