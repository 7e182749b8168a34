-- An ended share keeps its row for a while, to refuse delayed updates.
create table live_shares (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  activity_id uuid,
  is_ended boolean not null,
  created_at timestamptz not null,
  primary key (user_id, id)
);

create table live_locations (
  user_id uuid primary key references users on delete cascade,
  session_id uuid not null references sessions on delete cascade,
  share_id uuid not null,
  activity_type activity_type not null,
  -- Both are null while the user is inside a hidden circle.
  lat double precision,
  lon double precision,
  recorded_at timestamptz not null,
  updated_at timestamptz not null
);
create index on live_locations (session_id);
