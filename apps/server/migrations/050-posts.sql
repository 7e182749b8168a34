-- A key is attached once, to one post or avatar. Detaching it deletes the row.
create table media (
  key text primary key,
  uploader_id uuid not null references users on delete cascade,
  is_attached boolean not null default false,
  created_at timestamptz not null
);
create index on media (uploader_id);
create index on media (created_at) where not is_attached;

-- A trigger also covers the rows that a cascade deletes.
create function enqueue_media_file_deletion() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('deleteMediaFiles', json_build_object('key', old.key));
  return null;
end $$;
create trigger enqueue_file_deletion after delete on media for each row execute function enqueue_media_file_deletion();

alter table users add foreign key (avatar_key) references media on delete set null;
create index on users (avatar_key);

create type post_location_state as enum ('visible', 'hidden', 'confirmed');

create table posts (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  -- No foreign key: a post can arrive before its activity, and outlive it.
  activity_id uuid,
  activity_type activity_type not null,
  lat double precision not null,
  lon double precision not null,
  location_state post_location_state not null,
  text text not null,
  photo_key text unique references media on delete set null,
  visibility post_visibility not null,
  created_at timestamptz not null,
  edited_at timestamptz not null,
  -- The time that others see. Lists are ordered by it and then by arrival, so their order reveals no finer time.
  coarse_created_at timestamptz not null,
  sequence_number bigint generated always as identity
);
create index on posts (author_id, activity_id);
create index on posts (coarse_created_at, sequence_number);
create index on posts using gist (st_point(lon, lat));

-- The audience of `selected` posts. Ending a friendship deletes its rows, so a new friendship restores nothing.
create table post_audiences (
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null,
  friend_id uuid not null,
  primary key (post_id, friend_id),
  foreign key (author_id, friend_id) references friendships (user_id, friend_id) on delete cascade
);
create index on post_audiences (friend_id, author_id);

-- Tombstones, which refuse a delayed upload.
create table deleted_posts (
  author_id uuid not null references users on delete cascade,
  id uuid not null,
  primary key (author_id, id)
);
