create table payments (
  id id primary key,
  user_id id not null references users,
  purpose text not null,
  amount int8 not null check (amount > 0),
  status text not null,
  created_at timestamptz not null,
  -- From then on nobody is sent to pay it. Money can still arrive.
  expires_at timestamptz not null,
  -- The capture that paid it.
  provider_ref text,
  page_ref text,
  page_url text,
  -- Where the payer last set out from, and so is sent back to.
  return_to text,
  -- When to ask the gateway about it next. Null while no money can be on its way.
  check_at timestamptz
);
create index on payments (user_id);
create index on payments (check_at) where check_at is not null;

-- Money that the provider took. Keyed by the provider's id for it, so that it counts once however often it is reported.
create table captures (
  ref text primary key,
  payment_id id not null references payments,
  amount int8 not null check (amount > 0),
  at timestamptz not null
);
create index on captures (payment_id);

-- Refunds and disputes at the gateway. Word of one can come before word of its capture.
create table reversals (
  ref text primary key,
  kind text not null,
  capture_ref text not null,
  amount int8 not null check (amount > 0),
  status text not null,
  at timestamptz not null
);
