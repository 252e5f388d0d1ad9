create extension if not exists pg_trgm;

-- A record's UUID or a catalogue slug. As text, an id that a client made up finds nothing and
-- fails no cast. Byte order is age order.
create domain id as text collate "C";

create table meta (
  key text primary key,
  value text not null
);

create table idempotency_keys (
  user_id id not null,
  route text not null,
  key text not null,
  body_hash text not null,
  result json,
  created_at timestamptz not null,
  primary key (user_id, route, key)
);
create index on idempotency_keys (created_at);

-- What each person has uploaded today. `day` counts from 1970, in UTC.
create table upload_usage (
  day integer not null,
  user_id id not null,
  bytes bigint not null,
  primary key (day, user_id)
);
