-- rate-limiter-flexible defines these columns and their order. Each key ends in a keyed hash of its subject.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);
