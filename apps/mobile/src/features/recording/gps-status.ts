import { SECOND_MS } from '@streetglow/core/clock';
import { MAX_USABLE_ACCURACY_METERS } from '@streetglow/core/track-accumulator';
import type { Position, Recording } from './recording.ts';

export type GpsStatus = 'searching' | 'weak' | 'ready';

/** Equal to the duration from which a period without fixes counts as a signal gap. */
const MAX_FIX_AGE_MS = 30 * SECOND_MS;

export function getGpsStatus(lastFix: Position | null, nowMs: number): GpsStatus {
  if (!lastFix || nowMs - lastFix.recordedAt > MAX_FIX_AGE_MS) return 'searching';
  return (lastFix.accuracyMeters ?? 0) > MAX_USABLE_ACCURACY_METERS ? 'weak' : 'ready';
}

/** Judges by the last fix's age, because Android reports a location task as started even when it delivers nothing. */
export function isSignalLost({ lastFix, startedAt }: Recording, nowMs: number): boolean {
  return nowMs - Math.max(startedAt, lastFix?.recordedAt ?? startedAt) > MAX_FIX_AGE_MS;
}
