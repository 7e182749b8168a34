create type import_upload_state as enum ('receiving', 'queued', 'finished');
-- Results are listed in this order.
create type import_status as enum ('failed', 'imported', 'skipped', 'duplicate');

-- One selection in the document picker.
create table imports (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  time_zone text not null,
  trace_visibility trace_visibility not null default 'only_me',
  created_at timestamptz not null,
  sequence_number bigint generated always as identity
);
create index on imports (user_id);

-- One activity file or ZIP archive. `id` is also its name on disk.
create table import_uploads (
  id uuid primary key default gen_random_uuid(),
  import_id uuid not null references imports on delete cascade,
  file_name text not null,
  size_bytes bigint not null,
  state import_upload_state not null default 'receiving',
  file_count integer not null default 1,
  processed_file_count integer not null default 0,
  -- The number of job runs since the last result.
  attempt_count integer not null default 0,
  updated_at timestamptz not null
);
create index on import_uploads (import_id);
create index on import_uploads (updated_at) where state <> 'finished';

-- A trigger also covers the rows that a cascade deletes.
create function enqueue_import_file_deletion() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('deleteImportFile', json_build_object('uploadId', old.id));
  return null;
end $$;
create trigger enqueue_file_deletion after delete on import_uploads
  for each row when (old.state <> 'finished') execute function enqueue_import_file_deletion();

create table import_results (
  id bigint generated always as identity primary key,
  import_id uuid not null references imports on delete cascade,
  file_name text not null,
  status import_status not null,
  message text,
  -- The new activity, or the existing one that a duplicate matches.
  activity_id uuid references activities on delete set null
);
create index on import_results (import_id, status, id);
create index on import_results (activity_id);
