create table reviews (
  id id primary key,
  order_id id not null unique references orders,
  shop_id id not null references shops,
  customer_id id not null references users,
  rating int not null check (rating between 1 and 5),
  text text not null,
  at timestamptz not null
);
create index on reviews (shop_id, at, id);
create index on reviews (customer_id);
