-- One row per open socket. Its instance renews `heartbeat_at`, so the rows of a crashed instance expire.
create table realtime_connections (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  heartbeat_at timestamptz not null
);
create index on realtime_connections (user_id);

create table presences (
  user_id uuid primary key references users on delete cascade,
  last_seen_at timestamptz not null
);
