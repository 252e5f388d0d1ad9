create table shops (
  id id primary key,
  user_id id not null unique references users,
  shop_name text not null,
  lat float8 not null,
  lng float8 not null,
  radius_km int not null,
  delivery_methods text[] not null,
  accepts_offline boolean not null,
  locality text not null default '',
  city text not null default '',
  address text not null default '',
  hours jsonb not null default '[]',
  shop_phone text,
  upi_id text,
  gstin text,
  sheet_size text not null default '12x18',
  is_public boolean not null default false,
  rating float8,
  -- The sum of its ratings.
  rating_stars int not null default 0,
  rating_count int not null default 0,
  paused boolean not null default false,
  suspended boolean not null default false,
  -- So whatever refuses a paused shop refuses a suspended one.
  check (paused or not suspended)
);
create index on shops using gin ((shop_name || ' ' || locality) gin_trgm_ops);
create index on shops (id) where suspended;
