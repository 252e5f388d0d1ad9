create table users (
  id id primary key,
  -- Null once the account is deleted, so that signing in again makes a new one.
  google_sub text unique,
  name text not null,
  phone text not null,
  gstin text,
  roles text[] not null,
  suspended boolean not null default false,
  created_at timestamptz not null
);
create index on users (id) where suspended;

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

create table deletions (
  user_id id primary key references users,
  requested_at timestamptz not null,
  erase_at timestamptz,
  -- Kept only while an ID token from before the deletion could still be presented.
  google_sub_hash text,
  -- Kept for 30 days at most, and only if the operator has money to repay.
  phone text
);
create index on deletions (google_sub_hash);

create table push_tokens (
  token text primary key,
  user_id id not null references users,
  language text not null default 'en',
  session_hash text references sessions on delete cascade
);
create index on push_tokens (user_id);
create index on push_tokens (session_hash);

-- A push waits here until Expo has taken it, and then, without its words, for its receipt.
create table pushes (
  id int8 primary key generated always as identity,
  token text not null references push_tokens on delete cascade,
  content jsonb,
  ticket_id text,
  attempts int not null default 0,
  due_at timestamptz not null
);
create index on pushes (due_at);
create index on pushes (token);
