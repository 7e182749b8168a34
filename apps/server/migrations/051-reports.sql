create type report_target_kind as enum ('post', 'message', 'user');
create type report_reason as enum ('spam', 'harassment', 'offensive', 'privacy', 'other');

-- Deleting either account deletes the report.
create table reports (
  id integer generated always as identity primary key,
  reporter_id uuid not null references users on delete cascade,
  reported_user_id uuid not null references users on delete cascade,
  target_kind report_target_kind not null,
  -- No foreign key, and a copy of the text: editing or deleting the target does not withdraw the report.
  target_id uuid not null,
  target_text text,
  photo_key text references media on delete set null,
  reason report_reason not null,
  details text,
  is_open boolean not null,
  created_at timestamptz not null,
  unique (reporter_id, target_kind, target_id)
);
create index on reports (reported_user_id);
create index on reports (photo_key);
