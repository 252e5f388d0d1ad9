-- Only a checkout that is paid online is ever open. It ends completed or abandoned.
create table checkouts (
  id id primary key,
  customer_id id not null references users,
  payment_id id unique references payments,
  status text not null,
  expires_at timestamptz not null
);
create index on checkouts (expires_at) where status = 'open';

create function picture_of(file jsonb) returns jsonb language sql immutable
  return case when file <> 'null' then jsonb_build_object(
    'id', file -> 'id', 'aspect', file -> 'aspect', 'check', nullif(file -> 'check', 'null') - '{pages,adjustments,findings}'::text[]
  ) end;

-- What a list shows of each item, which is a fifth of it.
create function outline_of(items jsonb) returns json language plpgsql immutable
  set search_path from current as $$
begin
  return (
    select jsonb_agg(jsonb_build_object(
      'id', item -> 'id', 'productId', item -> 'productId', 'productName', item -> 'productName', 'qty', item -> 'qty',
      'artwork', picture_of(item -> 'artwork'),
      'proof', case when item -> 'proof' <> 'null' then
        jsonb_build_object('id', item #> '{proof,id}', 'file', picture_of(item #> '{proof,file}')) end
    ) order by place)
    from jsonb_array_elements(items) with ordinality as line (item, place)
  );
end $$;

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
  proof_waits_on text,
  -- From here on, frozen at checkout, except that an item gains the proof that is approved for it.
  shop_name text not null,
  customer_name text not null,
  customer_phone text not null,
  address jsonb check ((address is null) = (delivery_method = 'collect')),
  delivery_method text not null,
  items jsonb not null,
  outline json not null generated always as (outline_of(items)) stored,
  subtotal int8 not null check (subtotal > 0),
  delivery_fee int8 not null check (delivery_fee >= 0),
  total int8 not null check (total = subtotal + delivery_fee),
  due_at timestamptz not null,
  created_at timestamptz not null
);
create index on orders (checkout_id);
create index on orders (customer_id, serial);
create index on orders (shop_id, serial);
create index on orders (customer_id, serial) where status not in ('delivered', 'rejected', 'cancelled');
create index on orders (shop_id, serial)
  where shop_sees and status not in ('delivered', 'rejected', 'cancelled');
create index on orders (shop_id, due_at, serial)
  where shop_sees and status not in ('delivered', 'rejected', 'cancelled');
create index on orders (shop_id, serial)
  where status in ('cancelled', 'rejected') and payment_method = 'offline' and payment_status = 'paid';
create index on orders (customer_id)
  where status in ('cancelled', 'rejected') and payment_method = 'offline' and payment_status = 'paid';
create index on orders (expires_at) where expires_at is not null;

create function order_words(number text, name text, phone text, items jsonb) returns text
  language sql immutable
  return number || ' ' || name || ' ' || phone || ' ' || jsonb_path_query_array(items, '$[*].productName')::text;
create index on orders using gin (
  (array[shop_id::text, customer_id::text]),
  order_words(number, customer_name, customer_phone, items) gin_trgm_ops
) with (gin_pending_list_limit = 512);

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
  -- A proof's file is its shop's. The order keeps it from being swept away, but opens it to nobody.
  is_proof boolean not null default false,
  primary key (artwork_id, order_id)
);
create index on order_artworks (order_id);

create table proofs (
  id id primary key,
  order_id id not null references orders,
  item_id id not null,
  version int not null,
  status text not null,
  file jsonb not null,
  -- The watermarked pictures of each side. These are the customer's.
  thumbnail_id id not null,
  preview_id id not null,
  back_thumbnail_id id,
  back_preview_id id,
  note text not null,
  changes text not null default '',
  sent_at timestamptz not null,
  answered_at timestamptz,
  unique (order_id, item_id, version)
);

create table quotes (
  id id primary key,
  shop_id id not null references shops,
  customer_id id not null references users,
  description text not null,
  qty int not null,
  total int8 not null check (total > 0),
  ready_by timestamptz not null,
  expires_at timestamptz not null,
  withdrawn boolean not null default false,
  -- The last order that was placed for it.
  order_id id references orders
);
create index on quotes (shop_id);
create index on quotes (customer_id);

create table cart_items (
  id id primary key,
  user_id id not null references users,
  shop_id id not null references shops,
  listing_id id references listings,
  quote_id id references quotes,
  -- All that the customer chose. Its price is never stored.
  job jsonb not null,
  -- The files that the job prints from, which must stay for as long as it does.
  artwork_id id references artworks,
  back_artwork_id id references artworks,
  check ((listing_id is null) <> (quote_id is null))
);
create index on cart_items (user_id);
create unique index on cart_items (quote_id) where quote_id is not null;
create index on cart_items (artwork_id) where artwork_id is not null;
create index on cart_items (back_artwork_id) where back_artwork_id is not null;

-- Counts after taking the cart's lock, which a plain statement cannot, so that a limit on the count holds.
create function lock_cart(owner text) returns int8 language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtext('cart'), hashtext(owner));
  return (select count(*) from cart_items where user_id = owner collate "C");
end $$;
