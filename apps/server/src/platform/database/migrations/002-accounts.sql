create table users (
  id id primary key,
  google_sub text not null unique,
  name text not null,
  phone text not null,
  roles text[] not null,
  created_at timestamptz not null
);

-- Keyed by the Google id, because a person has a session before they have a profile.
create table sessions (
  token_hash text primary key,
  google_sub text not null,
  expires_at timestamptz not null
);
create index on sessions (google_sub);
create index on sessions (expires_at);

create table addresses (
  id id primary key,
  user_id id not null references users,
  label text not null,
  line text not null,
  city text not null,
  postcode text not null,
  lat float8 not null,
  lng float8 not null
);
create index on addresses (user_id);
