-- A deleted listing stays, so that a cart can still name the line that became unavailable.
create table listings (
  id id primary key,
  shop_id id not null references shops,
  product_id id not null references products,
  priced_by text not null default 'piece' check (priced_by in ('piece', 'sqft')),
  base_price int8 not null,
  min_qty int not null,
  min_charge int8 not null default 0,
  min_size jsonb,
  max_size jsonb,
  turnaround_days int not null,
  option_groups jsonb not null,
  qty_tiers jsonb not null,
  rate_card jsonb not null default '[]',
  active boolean not null,
  deleted boolean not null default false,
  check (not (active and deleted))
);
create index on listings (shop_id);
