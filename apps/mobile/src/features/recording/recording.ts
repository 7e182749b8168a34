import type { ActivityType, TrackPoint } from '@streetglow/core/activity';
import { SECOND_MS } from '@streetglow/core/clock';
import type { LiveMetrics } from '@streetglow/core/track-accumulator';
import type { StepSample } from '../../platform/step-counter.ts';
import type { LiveTrack } from './live-track.ts';

/** The period from Start or Resume to the next Pause. `endedAt` is null until then. */
export type RecordingInterval = { startedAt: number; endedAt: number | null };

export type Position = Pick<TrackPoint, 'lat' | 'lon' | 'recordedAt' | 'accuracyMeters'>;

/** The part of a recording that SQLite holds. */
export type Checkpoint = { intervals: readonly RecordingInterval[]; pointCount: number; stepSampleCount: number };

/** The activity in progress. Each change creates a new object, while `track` and `stepSamples` grow in place. */
export type Recording = {
  activityId: string;
  type: ActivityType;
  timeZone: string;
  /** In the future during the countdown. */
  startedAt: number;
  /** Never empty. */
  intervals: readonly RecordingInterval[];
  track: LiveTrack;
  stepSamples: StepSample[];
  /** The newest fix of any accuracy, also during a pause. */
  lastFix: Position | null;
  /** The clock's time at the last change. */
  updatedAt: number;
  /** Null when the next write must replace everything. */
  checkpoint: Checkpoint | null;
  /** The time of the last failed write, while part of the recording exists only in memory. */
  writeFailedAt: number | null;
  /** Set when the app, and not the user, caused the current pause. */
  pauseReason: 'interrupted' | 'finishing' | null;
};

export type RecordingMetrics = LiveMetrics & {
  /** Whole seconds since Start, excluding manual pauses. */
  elapsedSeconds: number;
  /** The duration of the current manual pause in whole seconds, or null. */
  pauseSeconds: number | null;
};

/** Without newer fixes the athlete may be moving, as in a tunnel, so the screen reports no auto-pause. */
const MAX_REST_FIX_AGE_MS = 10 * SECOND_MS;

/** Returns the start of the current manual pause, or null. */
export function getPausedAt({ intervals }: Recording): number | null {
  return intervals.at(-1)?.endedAt ?? null;
}

export function isPaused(recording: Recording): boolean {
  return getPausedAt(recording) !== null;
}

export function closeIntervals({ intervals }: Recording, endedAt: number): { startedAt: number; endedAt: number }[] {
  return intervals.map((interval) => ({
    startedAt: interval.startedAt,
    endedAt: interval.endedAt ?? Math.max(interval.startedAt, endedAt),
  }));
}

/** Returns `startedAt` plus the completed pauses: the time from which the elapsed time counts. */
export function computeTimerOrigin({ intervals, startedAt }: Recording): number {
  return intervals
    .slice(1)
    .reduce((originMs, interval, index) => originMs + (interval.startedAt - intervals[index]!.endedAt!), startedAt);
}

export function computeRecordingMetrics(recording: Recording, nowMs: number): RecordingMetrics {
  const pausedAt = getPausedAt(recording);
  const timeMs = pausedAt ?? Math.max(nowMs, recording.updatedAt);
  const liveMetrics = recording.track.getAccumulator().getLiveMetrics(timeMs);
  const elapsedSeconds = countWholeSeconds(computeTimerOrigin(recording), timeMs);
  const hasRecentFix = recording.lastFix !== null && timeMs - recording.lastFix.recordedAt <= MAX_REST_FIX_AGE_MS;
  return {
    ...liveMetrics,
    elapsedSeconds,
    // It is rounded to the nearest second, so it could otherwise exceed the elapsed time.
    movingSeconds: Math.min(liveMetrics.movingSeconds, elapsedSeconds),
    pauseSeconds: pausedAt === null ? null : countWholeSeconds(pausedAt, nowMs),
    isAutoPaused: pausedAt === null && hasRecentFix && liveMetrics.isAutoPaused,
    currentSpeedMetersPerSecond: pausedAt === null ? liveMetrics.currentSpeedMetersPerSecond : null,
  };
}

function countWholeSeconds(startMs: number, endMs: number): number {
  return Math.max(0, Math.floor((endMs - startMs) / SECOND_MS));
}
