create type thread_state as enum ('request', 'accepted', 'declined');

create table threads (
  id uuid primary key default gen_random_uuid(),
  creator_id uuid not null references users on delete cascade,
  recipient_id uuid not null references users on delete cascade,
  state thread_state not null,
  last_sequence_number integer not null default 0,
  last_message_at timestamptz not null
);
create unique index on threads (least(creator_id, recipient_id), greatest(creator_id, recipient_id));
create index on threads (creator_id, recipient_id);
create index on threads (recipient_id);

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  sequence_number integer not null,
  sender_id uuid not null references users on delete cascade,
  -- Null once a moderator has removed the message. The row stays, so sequence numbers have no gaps.
  body text,
  sent_at timestamptz not null,
  read_at timestamptz,
  unique (thread_id, sequence_number)
);
create index on messages (sender_id);
create index on messages (thread_id, sender_id) where read_at is null;
