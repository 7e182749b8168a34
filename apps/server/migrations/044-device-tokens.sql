create type push_provider as enum ('apns', 'apns_sandbox', 'fcm');

-- A token belongs to a session, so it has one account and is removed at sign-out.
create table device_tokens (
  token text primary key,
  provider push_provider not null,
  session_id uuid not null references sessions on delete cascade
);
create index on device_tokens (session_id);
