create type activity_type as enum ('run', 'walk', 'ride');
create type activity_source as enum ('recorded', 'imported');
create type trace_visibility as enum ('everyone', 'friends', 'only_me');

create table activities (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  type activity_type not null,
  source activity_source not null,
  started_at timestamptz not null,
  ended_at timestamptz not null,
  time_zone text not null,
  step_count integer,
  point_count integer not null,
  title text,
  title_edited_at timestamptz not null,
  trace_visibility trace_visibility not null,
  trace_visibility_edited_at timestamptz not null,
  visible_ranges jsonb not null,
  route_preview text[] not null default '{}',
  -- Both are null until the upload is complete.
  statistics jsonb,
  change_number integer
);
create index on activities (user_id, change_number);
create index on activities (user_id, started_at);

-- One row of parallel arrays per batch takes a quarter of the space of one row per point.
create table track_point_batches (
  activity_id uuid not null references activities on delete cascade,
  batch_index integer not null,
  -- The first point's Unix time, then each point's difference from the previous one. Unlike times, these compress.
  recorded_at_deltas_ms bigint[] not null,
  lat double precision[] not null,
  lon double precision[] not null,
  accuracy_meters real[] not null,
  speed_meters_per_second real[] not null,
  elevation_meters real[] not null,
  cumulative_step_count integer[] not null,
  recording_interval_index integer[] not null,
  primary key (activity_id, batch_index)
);

-- The trimmed MultiLineString of each complete activity. It has no lines when the whole route is hidden.
create table public_traces (
  activity_id uuid primary key references activities on delete cascade,
  encoded_lines text[] not null,
  visible_meters double precision not null,
  trim_version integer not null
);

-- Tombstones: they refuse a delayed upload, and tell the user's other phones of the deletion.
create table deleted_activities (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  change_number integer not null,
  primary key (user_id, id)
);
create index on deleted_activities (user_id, change_number);
