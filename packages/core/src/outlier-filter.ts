import { computeDistanceMeters } from './geometry.ts';
import { computeImpliedSpeed, type Fix, type FixConsumer } from './jump-filter.ts';

/** A fix within this distance of a neighbour is confirmed by that neighbour. */
const MIN_ISOLATION_METERS = 50;
/** An outlier implies at least this multiple of the surrounding speed. A real turnaround does not. */
const OUTLIER_SPEED_RATIO = 2;

function isAnomalousEdge(start: Fix, end: Fix, referenceMetersPerSecond: number): boolean {
  return (
    computeDistanceMeters(start.point, end.point) > MIN_ISOLATION_METERS &&
    computeImpliedSpeed(start, end) > OUTLIER_SPEED_RATIO * referenceMetersPerSecond
  );
}

/**
 * Drops isolated outliers that sparse fixes put under the jump filter's speed limit. Only a section's first fix and a
 * fix after an anomalous edge wait for their successors; all others pass through at once.
 */
export function createOutlierFilter(consumer: FixConsumer): FixConsumer {
  let lastAcceptedFix: Fix | null = null;
  let lastMetersPerSecond = 0;
  let pendingFixes: Fix[] = [];

  function acceptFix(fix: Fix): void {
    if (lastAcceptedFix) lastMetersPerSecond = computeImpliedSpeed(lastAcceptedFix, fix);
    lastAcceptedFix = fix;
    consumer.addFix(fix);
  }

  /** The first fix has no predecessor, so its edge is compared with the following edge. */
  function addInitialFix(fix: Fix): void {
    pendingFixes.push(fix);
    const [first, second, third] = pendingFixes;
    if (!first || !second) return;
    const isFirstAnomalous = isAnomalousEdge(first, second, third ? computeImpliedSpeed(second, third) : 0);
    if (isFirstAnomalous && !third) return;

    pendingFixes = [];
    if (isFirstAnomalous) {
      acceptFix(second);
    } else {
      acceptFix(first);
      addFix(second);
    }
    if (third) addFix(third);
  }

  function resolvePendingFix(previous: Fix, next: Fix): void {
    const candidate = pendingFixes.pop();
    if (!candidate) return;
    const referenceMetersPerSecond = Math.max(lastMetersPerSecond, computeImpliedSpeed(previous, next));
    const isOutlier =
      isAnomalousEdge(previous, candidate, referenceMetersPerSecond) &&
      isAnomalousEdge(candidate, next, referenceMetersPerSecond);
    if (!isOutlier) acceptFix(candidate);
  }

  function addFix(fix: Fix): void {
    if (!lastAcceptedFix) {
      addInitialFix(fix);
      return;
    }
    resolvePendingFix(lastAcceptedFix, fix);
    if (isAnomalousEdge(lastAcceptedFix, fix, lastMetersPerSecond)) pendingFixes.push(fix);
    else acceptFix(fix);
  }

  function endSection(): void {
    // Two pending fixes are a whole section and confirm each other. A single one stays unconfirmed.
    if (pendingFixes.length === 2) pendingFixes.forEach(acceptFix);
    pendingFixes = [];
    lastAcceptedFix = null;
    lastMetersPerSecond = 0;
    consumer.endSection();
  }

  return { addFix, endSection };
}
