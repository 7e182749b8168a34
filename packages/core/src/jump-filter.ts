import type { TrackPoint } from './activity.ts';
import { SECOND_MS } from './clock.ts';
import { computeDistanceMeters } from './geometry.ts';

/** A track point of usable accuracy, with its sequence number. */
export type Fix = { point: TrackPoint; pointIndex: number };

/** A stage of the filter pipeline. `endSection` marks a discontinuity: a manual pause, a jump or the finish. */
export type FixConsumer = { addFix(fix: Fix): void; endSection(): void };

type JumpFilter = FixConsumer & {
  /** The length of the path that was rejected as too fast, excluding short bursts of outliers. */
  getRejectedMeters(): number;
};

/** This many consecutive fixes are a real position or real movement rather than outliers. */
const CONFIRMATION_FIX_COUNT = 5;
/** Faster than an airliner, so a positioning error rather than travel. */
const MAX_VEHICLE_METERS_PER_SECOND = 350;

export function computeElapsedSeconds(start: { recordedAt: number }, end: { recordedAt: number }): number {
  return (end.recordedAt - start.recordedAt) / SECOND_MS;
}

export function computeImpliedSpeed(start: Fix, end: Fix): number {
  return computeDistanceMeters(start.point, end.point) / computeElapsedSeconds(start.point, end.point);
}

/** Rejects each fix whose implied speed from the previous accepted fix exceeds `maxMetersPerSecond`. */
export function createJumpFilter(maxMetersPerSecond: number, consumer: FixConsumer): JumpFilter {
  let lastAcceptedFix: Fix | null = null;
  /** The latest consecutive rejected fixes that are within the speed limit of each other. */
  let agreeingFixes: Fix[] = [];
  let consecutiveRejectionCount = 0;
  let unconfirmedRejectedMeters = 0;
  let rejectedMeters = 0;

  function resetRejections(): void {
    agreeingFixes = [];
    consecutiveRejectionCount = 0;
    unconfirmedRejectedMeters = 0;
  }

  function acceptFix(fix: Fix): void {
    resetRejections();
    lastAcceptedFix = fix;
    consumer.addFix(fix);
  }

  function rejectFix(fix: Fix): void {
    const previousFix = agreeingFixes.at(-1);
    if (previousFix) {
      const metersPerSecond = computeImpliedSpeed(previousFix, fix);
      if (metersPerSecond > maxMetersPerSecond) agreeingFixes = [];
      if (metersPerSecond <= MAX_VEHICLE_METERS_PER_SECOND) {
        unconfirmedRejectedMeters += computeDistanceMeters(previousFix.point, fix.point);
      }
    }
    agreeingFixes.push(fix);
    consecutiveRejectionCount += 1;
    if (consecutiveRejectionCount >= CONFIRMATION_FIX_COUNT) {
      rejectedMeters += unconfirmedRejectedMeters;
      unconfirmedRejectedMeters = 0;
    }
  }

  return {
    addFix(fix) {
      if (!lastAcceptedFix || computeImpliedSpeed(lastAcceptedFix, fix) <= maxMetersPerSecond) {
        acceptFix(fix);
        return;
      }
      rejectFix(fix);
      if (agreeingFixes.length < CONFIRMATION_FIX_COUNT) return;
      const confirmedFixes = agreeingFixes;
      consumer.endSection();
      confirmedFixes.forEach(acceptFix);
    },
    endSection() {
      resetRejections();
      lastAcceptedFix = null;
      consumer.endSection();
    },
    getRejectedMeters: () => rejectedMeters,
  };
}
