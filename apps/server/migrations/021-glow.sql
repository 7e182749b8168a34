create type glow_filter as enum ('all', 'run', 'walk', 'ride');

-- Private. An activity has a row for every tile that it nears, even an empty one, so that a re-import finds it.
create table glow_contributions (
  activity_id uuid not null references activities on delete cascade,
  tile_id integer not null,
  segment_keys integer[] not null,
  off_network_lines text[] not null,
  primary key (activity_id, tile_id)
);
create index on glow_contributions (tile_id);

-- Public: the segments that reached the user threshold, with their count at the time of publication.
create table glow_segments (
  tile_id integer not null,
  filter glow_filter not null,
  key integer not null,
  name text,
  user_count integer not null check (user_count >= 3),
  encoded_line text not null,
  line geometry not null generated always as (ST_LineFromEncodedPolyline(encoded_line)) stored,
  primary key (tile_id, filter, key)
);

-- Street tiles whose segments changed since they were rendered. Without a unique key, a change that commits during
-- rendering leaves its own row behind.
create table stale_glow_tiles (
  tile_id integer not null,
  filter glow_filter not null
);
create index on stale_glow_tiles (filter, tile_id);

-- The pyramid of merged and simplified polylines. `tile` is JSON text.
create table glow_tiles (
  filter glow_filter not null,
  zoom integer not null,
  tile_id integer not null,
  tile text not null,
  primary key (filter, zoom, tile_id)
);
