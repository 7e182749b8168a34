create type post_visibility as enum ('everyone', 'friends', 'selected', 'only_me');
create type privacy_zone_kind as enum ('home', 'work', 'other');
create type unit_system as enum ('metric', 'imperial');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  handle text collate "C" unique,
  display_name text,
  avatar_key text,
  created_at timestamptz not null,
  suspended_at timestamptz,
  deleted_at timestamptz,
  hide_ends boolean not null default true,
  end_trim_meters integer not null default 400,
  default_post_visibility post_visibility not null default 'friends',
  unit_system unit_system,
  is_voice_enabled boolean not null default false,
  has_completed_onboarding boolean not null default false,
  offset_secret text not null,
  -- Increases with each change that may hide more. A trace trimmed at a lower version is not shared.
  trim_version integer not null default 0,
  -- The zones and trim distances that not every trace has been trimmed with yet, including those removed since.
  pending_trim jsonb,
  last_activity_change_number integer not null default 0
);

create table privacy_zones (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  kind privacy_zone_kind not null,
  lat double precision not null,
  lon double precision not null,
  radius_meters integer not null,
  primary key (user_id, id)
);

-- The time of the last applied edit of each setting and zone. A deleted zone keeps its row.
create table account_edits (
  user_id uuid not null references users on delete cascade,
  edit_key text not null,
  edited_at timestamptz not null,
  primary key (user_id, edit_key)
);

create table sign_in_codes (
  email_hash text primary key,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  refresh_generation integer not null default 0,
  refreshed_at timestamptz not null
);
create index on sessions (user_id);

-- Tombstones, which tell a phone with a leftover refresh token to delete its copy of the account.
create table deleted_accounts (
  user_id_hash text primary key,
  expires_at timestamptz not null
);
