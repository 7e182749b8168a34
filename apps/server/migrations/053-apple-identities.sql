create table apple_identities (
  subject text primary key,
  user_id uuid not null references users on delete cascade,
  -- Account deletion revokes the authorization with this token.
  encrypted_refresh_token text not null
);
create index on apple_identities (user_id);

create table apple_nonces (
  nonce text primary key,
  expires_at timestamptz not null
);
