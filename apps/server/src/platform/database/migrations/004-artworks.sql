create table files (
  id id primary key,
  owner_id id not null references users,
  media_type text not null,
  bytes int not null
);
create index on files (owner_id);

create table artworks (
  id id primary key,
  user_id id not null references users,
  title text not null,
  source text not null,
  file_name text not null,
  format text not null,
  bytes int not null,
  pages int not null,
  aspect float8 not null,
  file_id id not null references files,
  thumbnail_id id not null references files,
  preview_id id not null references files,
  in_library boolean not null,
  created_at timestamptz not null
);
create index on artworks (user_id, id);
