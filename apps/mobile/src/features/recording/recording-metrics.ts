import { SECOND_MS } from '@streetglow/core/clock';
import type { LiveMetrics } from '@streetglow/core/track-accumulator';
import { getPausedAt, type Recording } from './recording.ts';

export type RecordingMetrics = LiveMetrics & {
  /** Whole seconds since Start, excluding manual pauses. */
  elapsedSeconds: number;
  /** The duration of the current manual pause in whole seconds, or null. */
  pauseSeconds: number | null;
};

/** Without newer fixes the athlete may be moving, as in a tunnel, so the screen reports no auto-pause. */
const MAX_REST_FIX_AGE_MS = 10 * SECOND_MS;

/** Returns `startedAt` plus the completed pauses: the time from which the elapsed time counts. */
export function computeTimerOrigin({ intervals, startedAt }: Recording): number {
  return intervals
    .slice(1)
    .reduce((originMs, interval, index) => originMs + (interval.startedAt - intervals[index]!.endedAt!), startedAt);
}

export function computeRecordingMetrics(recording: Recording, nowMs: number): RecordingMetrics {
  const pausedAt = getPausedAt(recording);
  const timeMs = pausedAt ?? Math.max(nowMs, recording.updatedAt);
  const liveMetrics = computeLiveMetrics(recording, timeMs);
  const elapsedSeconds = countWholeSeconds(computeTimerOrigin(recording), timeMs);
  return {
    ...liveMetrics,
    elapsedSeconds,
    // It is rounded to the nearest second, so it could otherwise exceed the elapsed time.
    movingSeconds: Math.min(liveMetrics.movingSeconds, elapsedSeconds),
    pauseSeconds: pausedAt === null ? null : countWholeSeconds(pausedAt, nowMs),
  };
}

function computeLiveMetrics({ track, intervals, lastFix }: Recording, timeMs: number): LiveMetrics {
  const accumulator = track.getAccumulator();
  const lastCountedAt = accumulator.routePoints.at(-1)?.recordedAt ?? timeMs;
  // From Pause until the first counted point after Resume, the metrics are those of the interval that ended.
  const intervalEndedAt = intervals.findLast(({ startedAt }) => startedAt <= lastCountedAt)?.endedAt ?? null;
  if (intervalEndedAt !== null) {
    return { ...accumulator.getLiveMetrics(intervalEndedAt), isAutoPaused: false, currentSpeedMetersPerSecond: null };
  }

  const metrics = accumulator.getLiveMetrics(timeMs);
  const hasRecentFix = lastFix !== null && timeMs - lastFix.recordedAt <= MAX_REST_FIX_AGE_MS;
  return { ...metrics, isAutoPaused: metrics.isAutoPaused && hasRecentFix };
}

function countWholeSeconds(startMs: number, endMs: number): number {
  return Math.max(0, Math.floor((endMs - startMs) / SECOND_MS));
}
