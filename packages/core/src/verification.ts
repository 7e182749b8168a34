import type { ActivityType, UnverifiedReason } from './activity.ts';
import type { Track } from './track-accumulator.ts';
import { hasVehicleMotion } from './vehicle-motion.ts';

/** GPS drift alone can produce a shorter distance. */
const MIN_MOVEMENT_METERS = 50;
export const MIN_STEPS_PER_METER = 0.5;
const MAX_STEPS_PER_METER = 3.3;
export const MAX_MEAN_METERS_PER_SECOND: Record<ActivityType, number> = { run: 8, walk: 8, ride: 20 };
/** A ride must cover more distance than its steps explain at this step length. */
const RIDE_METERS_PER_STEP = 1.25;

type VerificationInput = Track & { type: ActivityType; stepCount: number | null };

export function isTooFast({ type, distanceMeters, movingSeconds, rejectedMeters }: VerificationInput): boolean {
  const isMostlyRejected = rejectedMeters > distanceMeters;
  return isMostlyRejected || (movingSeconds > 0 && distanceMeters / movingSeconds > MAX_MEAN_METERS_PER_SECOND[type]);
}

/** Checks the activity as a whole. Returns null when it is verified. */
export function findUnverifiedReason(input: VerificationInput): UnverifiedReason | null {
  const { type, stepCount, routePoints, distanceMeters } = input;
  if (isTooFast(input)) return 'too_fast';
  if (distanceMeters < MIN_MOVEMENT_METERS) return 'no_movement';
  if (stepCount === null) return 'missing_steps';
  if (type === 'ride') {
    if (distanceMeters <= RIDE_METERS_PER_STEP * stepCount) return 'too_many_steps';
    return hasVehicleMotion(routePoints) ? 'vehicle_motion' : null;
  }
  if (stepCount < MIN_STEPS_PER_METER * distanceMeters) return 'too_few_steps';
  if (stepCount > MAX_STEPS_PER_METER * distanceMeters) return 'too_many_steps';
  return null;
}
