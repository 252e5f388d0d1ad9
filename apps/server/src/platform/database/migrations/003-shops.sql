create table categories (
  id id primary key,
  name text not null,
  icon text not null,
  keywords text[] not null,
  sort int not null
);

create table products (
  id id primary key,
  category_id id not null references categories,
  name text not null,
  blurb text not null,
  keywords text[] not null,
  piece jsonb not null,
  starter jsonb not null,
  sort int not null
);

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
  rating float8,
  rating_count int not null default 0,
  paused boolean not null default false
);
create index on shops using gin ((shop_name || ' ' || locality) gin_trgm_ops);

-- A deleted listing stays, so that a cart can still name the line that became unavailable.
create table listings (
  id id primary key,
  shop_id id not null references shops,
  product_id id not null references products,
  base_price int8 not null,
  min_qty int not null,
  turnaround_days int not null,
  option_groups jsonb not null,
  qty_tiers jsonb not null,
  active boolean not null,
  deleted boolean not null default false,
  check (not (active and deleted))
);
create index on listings (shop_id);

-- What is on sale, derived from shops and listings in the transaction that changes either: one row
-- for each open shop in each scope (every shop, a category, a product), with its cheapest listing.
create table offers (
  shop_id id not null references shops,
  scope text collate "C" not null,
  band int not null,
  lng float8 not null,
  -- The shop as a unit vector. It reaches a place whose dot product with this is at least min_cos.
  x float8 not null,
  y float8 not null,
  z float8 not null,
  min_cos float8 not null,
  -- Minus the rating, so that one ascending order ranks and pages. Unrated is 0.
  rank float8 not null,
  listing_id id,
  from_price int8,
  from_qty int,
  turnaround_days int,
  primary key (shop_id, scope)
);
create index on offers (scope, band, lng)
  include (x, y, z, min_cos, rank, shop_id, listing_id, from_price, from_qty, turnaround_days);
create index on offers (scope, rank, shop_id);
create index on offers (scope, from_price);
