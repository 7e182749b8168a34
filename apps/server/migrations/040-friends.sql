-- An accepted friendship has one row for each direction.
create table friendships (
  user_id uuid not null references users on delete cascade,
  friend_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (user_id, friend_id)
);
create index on friendships (friend_id);

-- A declined or cancelled request keeps its row, so that sending it again notifies nobody.
create table friend_requests (
  sender_id uuid not null references users on delete cascade,
  recipient_id uuid not null references users on delete cascade,
  is_declined boolean not null default false,
  is_cancelled boolean not null default false,
  created_at timestamptz not null,
  primary key (sender_id, recipient_id)
);
create index on friend_requests (recipient_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  primary key (blocker_id, blocked_id)
);
create index on blocks (blocked_id);
