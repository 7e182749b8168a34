import type { ActivityType, TrackPoint } from '@streetglow/core/activity';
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
