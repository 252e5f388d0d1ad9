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
  bytes int,
  pages int not null,
  aspect float8 not null,
  -- The PDF of a design or a check is made when it is first downloaded or put in a cart.
  file_id id references files,
  thumbnail_id id not null references files,
  preview_id id not null references files,
  in_library boolean not null,
  back_thumbnail_id id references files,
  back_preview_id id references files,
  -- Set on a check: the upload in parent_id, as laid on one piece.
  fitting jsonb,
  -- From here to prompt, for designs only.
  recipe jsonb,
  product_id id references products,
  needs_name boolean not null default false,
  prompt text not null default '',
  parent_id id,
  created_at timestamptz not null
);
create index on artworks (user_id, id);

create index on artworks (parent_id);
create index on artworks (created_at) where not in_library;
create index on artworks ((recipe #>> '{picture,artworkId}'));
