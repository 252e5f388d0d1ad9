-- The opener is the customer of a seller thread. The responder is its shop, or else support.
create table threads (
  id id primary key,
  type text not null,
  opener_id id not null references users,
  shop_id id references shops,
  order_id id references orders,
  status text not null,
  last_seq int not null default 0,
  opener_read_seq int not null default 0,
  responder_read_seq int not null default 0,
  opened_at timestamptz not null,
  last_message_at timestamptz not null,
  check ((type = 'seller') = (shop_id is not null)),
  unique nulls not distinct (opener_id, shop_id, order_id)
);
create index on threads (opener_id, last_message_at, id);
create index on threads (shop_id, last_message_at, id);
create index on threads (opener_id) where opener_read_seq < last_seq;
create index on threads (shop_id) where responder_read_seq < last_seq;
create index on threads (order_id);
create index on threads (opened_at, id) where type = 'support' and status = 'open' and last_seq > 0;

create table chat_images (
  id id primary key references files,
  thumbnail_id id not null references files,
  owner_id id not null references users,
  aspect float8 not null
);
create index on chat_images (owner_id);

create table messages (
  id id primary key,
  thread_id id not null references threads,
  seq int not null,
  sender_id id not null references users,
  side text not null,
  client_id text not null,
  text text not null,
  image_id id references chat_images on delete set null,
  quote_id id references quotes on delete set null,
  at timestamptz not null,
  unique (thread_id, seq),
  unique (sender_id, thread_id, client_id)
);
create index on messages (image_id) where image_id is not null;
create index on messages (quote_id) where quote_id is not null;

create table reports (
  thread_id id not null references threads,
  kind text not null,
  target_id id not null,
  -- The chat that a reported message is in, which the report lets support read.
  target_thread_id id references threads,
  primary key (thread_id, target_id)
);
create index on reports (target_id);
create index on reports (target_thread_id);

-- The ledger has each credit's money. Its reason is here, where it can be erased.
create table support_credits (
  id id primary key,
  thread_id id not null references threads,
  agent_id id not null references users,
  amount int8 not null,
  charged_to_shop boolean not null,
  reason text not null,
  at timestamptz not null
);
create index on support_credits (agent_id, at);
create index on support_credits (thread_id);
