import type { Activity } from '@streetglow/api/contracts/activities';
import type { TrackPoint } from '@streetglow/core/activity';
import type { UserServices } from '../../data/services.ts';
import type { LocalDatabase } from '../../platform/local-database.ts';
import type { StepSample } from '../../platform/step-counter.ts';
import { writeActivity } from '../activities/local-activities.ts';
import { insertTrackPoints, readTrackPoints } from '../activities/local-track-points.ts';
import { createLiveTrack } from './live-track.ts';
import { isPaused, type Checkpoint, type Recording, type RecordingInterval } from './recording.ts';

type RecordingRow = Pick<Recording, 'activityId' | 'type' | 'timeZone' | 'startedAt'>;

export function readRecording({ platform: { database }, userId }: UserServices): Recording | null {
  const row = database.getFirstRow<RecordingRow>(
    `select id as activityId, type, time_zone as timeZone, started_at as startedAt
     from activities where user_id = ? and state in ('recording', 'paused')`,
    [userId],
  );
  if (!row) return null;

  const intervals = database.getRows<RecordingInterval>(
    `select started_at as startedAt, ended_at as endedAt
     from recording_intervals where activity_id = ? order by interval_index`,
    [row.activityId],
  );
  const stepSamples = database.getRows<StepSample>(
    'select recorded_at as recordedAt, counter_value as counterValue from step_samples where activity_id = ?',
    [row.activityId],
  );
  const points = readTrackPoints(database, row.activityId);
  const lastFix = points.at(-1) ?? null;
  const intervalTimes = intervals.map(({ startedAt, endedAt }) => endedAt ?? startedAt);
  return {
    ...row,
    intervals,
    track: createLiveTrack(row.type, points),
    stepSamples,
    lastFix,
    updatedAt: Math.max(...intervalTimes, lastFix?.recordedAt ?? 0),
    checkpoint: { intervals, pointCount: points.length, stepSampleCount: stepSamples.length },
    writeFailedAt: null,
    pauseReason: null,
  };
}

/** Writes everything after the recording's checkpoint in one transaction, and returns the new checkpoint. */
export function writeRecording(services: UserServices, recording: Recording): Checkpoint {
  const { database } = services.platform;
  const { activityId, intervals, track, stepSamples, checkpoint } = recording;
  database.runTransaction(() => {
    if (!checkpoint) deleteSensorData(database, activityId);
    if (intervals !== checkpoint?.intervals) writeState(services, recording);
    insertTrackPoints(database, activityId, track.points.slice(checkpoint?.pointCount));
    for (const sample of stepSamples.slice(checkpoint?.stepSampleCount)) writeStepSample(database, activityId, sample);
  });
  return { intervals, pointCount: track.points.length, stepSampleCount: stepSamples.length };
}

/** Replaces the recording by the finished activity in one transaction. */
export function writeFinishedActivity(
  services: UserServices,
  recording: Recording,
  { activity, points }: { activity: Activity; points: TrackPoint[] },
): void {
  const { database } = services.platform;
  database.runTransaction(() => {
    writeState(services, recording);
    writeActivity(services, activity, 'finished');
    deleteSensorData(database, activity.id);
    insertTrackPoints(database, activity.id, points);
  });
}

function writeState({ platform: { database }, userId }: UserServices, recording: Recording): void {
  const { activityId, type, startedAt, timeZone } = recording;
  database.runStatement(
    `insert into activities (id, user_id, state, type, started_at, time_zone) values (?, ?, ?, ?, ?, ?)
     on conflict do update set state = excluded.state, started_at = excluded.started_at`,
    [activityId, userId, isPaused(recording) ? 'paused' : 'recording', type, startedAt, timeZone],
  );
  for (const [index, interval] of recording.intervals.entries()) {
    database.runStatement(
      'replace into recording_intervals (activity_id, interval_index, started_at, ended_at) values (?, ?, ?, ?)',
      [activityId, index, interval.startedAt, interval.endedAt],
    );
  }
}

function writeStepSample(database: LocalDatabase, activityId: string, sample: StepSample): void {
  database.runStatement('replace into step_samples (activity_id, recorded_at, counter_value) values (?, ?, ?)', [
    activityId,
    sample.recordedAt,
    sample.counterValue,
  ]);
}

function deleteSensorData(database: LocalDatabase, activityId: string): void {
  database.runStatement('delete from track_points where activity_id = ?', [activityId]);
  database.runStatement('delete from step_samples where activity_id = ?', [activityId]);
}
