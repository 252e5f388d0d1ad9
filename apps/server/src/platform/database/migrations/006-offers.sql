-- What is on sale, derived from shops and listings in the transaction that changes either: one row
-- for each open shop in each scope (every shop, a category, a product), with its cheapest listing.
create table offers (
  shop_id id not null references shops,
  scope text collate "C" not null,
  band int not null,
  cell int not null,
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
create index on offers (scope, band, x)
  include (y, z, min_cos, rank, shop_id, listing_id, from_price, from_qty, turnaround_days);
create index on offers (scope, cell, from_price) include (x, y, z, min_cos, from_qty);
create index on offers (scope, rank, shop_id);
create index on offers (scope, from_price);
