import { createInterpolator } from './interpolation.ts';
import type { RoutePoint } from './route-builder.ts';

/** A shorter remainder has too few fixes for a meaningful pace. */
const MIN_PARTIAL_SPLIT_METERS = 10;

export type Split = { distanceMeters: number; movingSeconds: number; isPartial: boolean };

/** Accepts an activity analysis or a live track accumulator. */
export function computeSplits({ routePoints }: { routePoints: readonly RoutePoint[] }, splitMeters: number): Split[] {
  if (!(splitMeters >= MIN_PARTIAL_SPLIT_METERS)) {
    throw new RangeError(`splitMeters must be at least ${MIN_PARTIAL_SPLIT_METERS}, received ${splitMeters}`);
  }
  const totalMeters = routePoints.at(-1)?.distanceMeters ?? 0;
  const getMovingSecondsAt = createInterpolator(
    routePoints,
    (point) => point.distanceMeters,
    (point) => point.movingSeconds,
  );
  const splits: Split[] = [];
  for (let startMeters = 0; totalMeters - startMeters >= MIN_PARTIAL_SPLIT_METERS; startMeters += splitMeters) {
    const distanceMeters = Math.min(splitMeters, totalMeters - startMeters);
    const movingSeconds = getMovingSecondsAt(startMeters + distanceMeters) - getMovingSecondsAt(startMeters);
    splits.push({ distanceMeters, movingSeconds, isPartial: distanceMeters < splitMeters });
  }
  return splits;
}
