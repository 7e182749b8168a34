import type { Coordinate } from './geometry.ts';

export const ACTIVITY_TYPES = ['run', 'walk', 'ride'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const TRACE_VISIBILITIES = ['everyone', 'friends', 'only_me'] as const;
export type TraceVisibility = (typeof TRACE_VISIBILITIES)[number];

/** One stored GPS fix. Its sequence number is its index in the activity's points, ordered by `recordedAt`. */
export type TrackPoint = Coordinate & {
  /** Unix time in whole milliseconds, unique within an activity. */
  recordedAt: number;
  /** Null when the source reports none, as most watches do. */
  accuracyMeters: number | null;
  speedMetersPerSecond: number | null;
  elevationMeters: number | null;
  /** Steps since Start, excluding manual pauses. Null when step data is missing. */
  cumulativeStepCount: number | null;
  /** Starts at 0 and increases after each manual pause. */
  recordingIntervalIndex: number;
};

/** An inclusive range of track point sequence numbers. */
export type PointRange = { startIndex: number; endIndex: number };

export const UNVERIFIED_REASONS = [
  'no_movement',
  'missing_steps',
  'too_few_steps',
  'too_many_steps',
  'too_fast',
  'vehicle_motion',
] as const;
export type UnverifiedReason = (typeof UNVERIFIED_REASONS)[number];

/** The shortest time in which a run covered `distanceMeters`. */
export type BestEffort = { distanceMeters: number; durationSeconds: number };

/** The owner-only results that the phone and the server each derive from an activity's track points. */
export type ActivityStatistics = {
  distanceMeters: number;
  /** Whole seconds. */
  movingSeconds: number;
  elevationGainMeters: number | null;
  /** The signal gaps that count towards distance and moving time, and their straight-line length. */
  signalGapCount: number;
  signalGapMeters: number;
  verified: boolean;
  unverifiedReason: UnverifiedReason | null;
  /** The part of a verified activity that failed the window checks and adds no glow. */
  unverifiedMeters: number;
  /** Empty unless the activity is a run that passed the speed checks. */
  bestEfforts: BestEffort[];
};
