-- graphile-worker keeps a crashed worker's jobs locked for four hours. A stale row here unlocks them sooner.
create table worker_heartbeats (
  pool_id text primary key,
  heartbeat_at timestamptz not null
);
