create table cart_items (
  id id primary key,
  user_id id not null references users,
  listing_id id not null references listings,
  -- What the listing was for when the line was added.
  product_id id not null references products,
  options jsonb not null,
  qty int not null,
  artwork_id id references artworks,
  back_artwork_id id references artworks,
  notes text not null
);
create index on cart_items (user_id);
create index on cart_items (artwork_id);
create index on cart_items (back_artwork_id);

-- Only a checkout that is paid online is ever open. It ends completed or abandoned.
create table checkouts (
  id id primary key,
  customer_id id not null references users,
  payment_id id unique references payments,
  status text not null,
  expires_at timestamptz not null
);
create index on checkouts (expires_at) where status = 'open';

create table orders (
  id id primary key,
  serial int8 not null unique generated always as identity (start with 10001),
  number text not null generated always as ('PM-' || serial::text) stored,
  checkout_id id not null references checkouts,
  customer_id id not null references users,
  shop_id id not null references shops,
  -- False for an online order until it is paid. To its shop, such an order does not exist.
  shop_sees boolean not null,
  status text not null,
  payment_method text not null,
  payment_status text not null,
  expires_at timestamptz,
  tracking_ref text,
  -- From here on, frozen at checkout.
  shop_name text not null,
  customer_name text not null,
  customer_phone text not null,
  address jsonb not null,
  delivery_method text not null,
  items jsonb not null,
  subtotal int8 not null check (subtotal > 0),
  delivery_fee int8 not null check (delivery_fee >= 0),
  total int8 not null check (total = subtotal + delivery_fee),
  created_at timestamptz not null
);
create index on orders (checkout_id);
create index on orders (customer_id, serial);
create index on orders (shop_id, serial) where shop_sees;
create index on orders (shop_id, status, serial) where shop_sees;
create index on orders (expires_at) where expires_at is not null;

create table order_events (
  id int8 primary key generated always as identity,
  order_id id not null references orders,
  status text not null,
  actor text not null,
  by_user_id id references users,
  note text not null,
  at timestamptz not null
);
create index on order_events (order_id, id);
create index on order_events (by_user_id) where note <> '';

create table order_artworks (
  artwork_id id not null references artworks,
  order_id id not null references orders,
  primary key (artwork_id, order_id)
);
