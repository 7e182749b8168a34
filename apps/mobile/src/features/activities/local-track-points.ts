import type { TrackPoint } from '@streetglow/core/activity';
import type { LocalDatabase } from '../../platform/local-database.ts';

/** SQLite treats a negative `limit` as none. */
const NO_LIMIT = -1;
/** Each statement is compiled in a native call that blocks the screen. SQLite allows 32,766 parameters in one. */
const POINTS_PER_STATEMENT = 500;

/** Skips a point whose `recordedAt` is already stored. */
export function insertTrackPoints(database: LocalDatabase, activityId: string, points: readonly TrackPoint[]): void {
  for (let startIndex = 0; startIndex < points.length; startIndex += POINTS_PER_STATEMENT) {
    const batch = points.slice(startIndex, startIndex + POINTS_PER_STATEMENT);
    database.runStatement(
      `insert into track_points (activity_id, recorded_at, lat, lon, accuracy_meters, speed_meters_per_second,
         elevation_meters, cumulative_step_count, recording_interval_index)
       values ${batch.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?)').join()} on conflict do nothing`,
      batch.flatMap((point) => [
        activityId,
        point.recordedAt,
        point.lat,
        point.lon,
        point.accuracyMeters,
        point.speedMetersPerSecond,
        point.elevationMeters,
        point.cumulativeStepCount,
        point.recordingIntervalIndex,
      ]),
    );
  }
}

/** Returns the points in time order, by default all of them. */
export function readTrackPoints(
  database: LocalDatabase,
  activityId: string,
  { afterRecordedAt = Number.MIN_SAFE_INTEGER, limit = NO_LIMIT } = {},
): TrackPoint[] {
  return database.getRows<TrackPoint>(
    `select recorded_at as recordedAt, lat, lon, accuracy_meters as accuracyMeters,
       speed_meters_per_second as speedMetersPerSecond, elevation_meters as elevationMeters,
       cumulative_step_count as cumulativeStepCount, recording_interval_index as recordingIntervalIndex
     from track_points where activity_id = ? and recorded_at > ? order by recorded_at limit ?`,
    [activityId, afterRecordedAt, limit],
  );
}
