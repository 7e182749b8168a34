import type { Clock } from '@streetglow/core/clock';

export type FakeClock = Clock & { advanceTime(durationMs: number): void };

/** A clock that moves only when told to. */
export function createFakeClock(startMs: number = Date.parse('2027-01-09T07:00:00Z')): FakeClock {
  let timeMs = startMs;
  return {
    getTimeMs: () => timeMs,
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}
