import type { LocalDatabase } from '../platform/local-database.ts';

const INITIAL_SCHEMA = `
  create table accounts (
    user_id text primary key,
    account_json text not null,
    is_signed_in integer not null,
    last_change_number integer not null default 0
  ) strict;

  create table stored_values (
    user_id text not null references accounts on delete cascade,
    key text not null,
    value_json text not null,
    primary key (user_id, key)
  ) strict;

  create table uploads (
    id integer primary key autoincrement,
    user_id text not null references accounts on delete cascade,
    kind text not null,
    item_id text not null,
    payload_json text not null,
    ordering_key text,
    revision integer not null default 0,
    attempt_count integer not null default 0,
    next_attempt_at integer not null default 0,
    error_code text,
    unique (user_id, kind, item_id)
  ) strict;

  create table activities (
    id text primary key,
    user_id text not null references accounts on delete cascade,
    -- 'finished' awaits Save or Discard. 'deleted' is a tombstone, kept until the server reports the deletion.
    state text not null check (state in ('recording', 'paused', 'finished', 'saved', 'deleted')),
    type text not null,
    started_at integer not null,
    time_zone text not null,
    -- The start as a wall-clock time in time_zone, which decides the activity's week and month.
    local_start_time integer,
    distance_meters real as (activity_json ->> '$.statistics.distanceMeters') stored,
    moving_seconds real as (activity_json ->> '$.statistics.movingSeconds') stored,
    -- bestEfforts is ordered by distance, and an effort implies every shorter one.
    best_1k_seconds real as (activity_json ->> '$.statistics.bestEfforts[0].durationSeconds') stored,
    best_5k_seconds real as (activity_json ->> '$.statistics.bestEfforts[1].durationSeconds') stored,
    best_10k_seconds real as (activity_json ->> '$.statistics.bestEfforts[2].durationSeconds') stored,
    best_half_marathon_seconds real as (activity_json ->> '$.statistics.bestEfforts[3].durationSeconds') stored,
    -- The API's Activity, in the states 'finished' and 'saved'.
    activity_json text
  ) strict;
  create index activities_by_state on activities (user_id, state, started_at);
  create index activities_by_local_start_time
    on activities (user_id, state, local_start_time, type, distance_meters, moving_seconds);
  create index activities_by_best_1k on activities (user_id, state, best_1k_seconds, started_at);
  create index activities_by_best_5k on activities (user_id, state, best_5k_seconds, started_at);
  create index activities_by_best_10k on activities (user_id, state, best_10k_seconds, started_at);
  create index activities_by_best_half_marathon on activities (user_id, state, best_half_marathon_seconds, started_at);

  create table recording_intervals (
    activity_id text not null references activities on delete cascade,
    interval_index integer not null,
    started_at integer not null,
    ended_at integer,
    primary key (activity_id, interval_index)
  ) strict, without rowid;

  create table track_points (
    activity_id text not null references activities on delete cascade,
    recorded_at integer not null,
    lat real not null,
    lon real not null,
    accuracy_meters real,
    speed_meters_per_second real,
    elevation_meters real,
    cumulative_step_count integer,
    recording_interval_index integer not null,
    primary key (activity_id, recorded_at)
  ) strict, without rowid;

  create table step_samples (
    activity_id text not null references activities on delete cascade,
    recorded_at integer not null,
    counter_value integer not null,
    primary key (activity_id, recorded_at)
  ) strict, without rowid;
`;

/** Append only: SQLite's `user_version` holds the number of applied migrations. */
const MIGRATIONS = [INITIAL_SCHEMA];

export function migrateLocalDatabase(database: LocalDatabase): void {
  const appliedCount = database.getFirstRow<{ user_version: number }>('pragma user_version')?.user_version ?? 0;
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    database.runTransaction(() => database.executeScript(`${migration}; pragma user_version = ${index + 1}`));
  }
}
