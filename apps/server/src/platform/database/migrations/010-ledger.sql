-- Money that the operator sent by hand, to a shop's owner or to somebody who deleted their account.
create table payouts (
  id id primary key,
  user_id id not null references users,
  -- The bank's or the gateway's name for the transfer, so that none is recorded twice.
  reference text not null unique,
  amount int8 not null check (amount > 0),
  at timestamptz not null
);
create index on payouts (user_id);

create table ledger_transfers (
  id int8 primary key generated always as identity,
  -- Names the event that moved the money, so that no event can move it twice.
  reference text not null unique,
  kind text not null,
  order_id id references orders,
  payment_id id references payments,
  payout_id id references payouts,
  at timestamptz not null
);
create index on ledger_transfers (order_id);
create index on ledger_transfers (payment_id);

create table ledger_entries (
  account text collate "C" not null,
  transfer_id int8 not null references ledger_transfers,
  amount int8 not null check (amount <> 0),
  primary key (account, transfer_id)
);
create index on ledger_entries (transfer_id);

-- Wallets and earnings keep running totals. Accounts that every order touches keep none, and so need no lock.
create table wallets (
  user_id id primary key references users,
  balance int8 not null check (balance >= 0)
);

-- What is left of each order's earnings after commission, support's charges and payouts.
create table order_earnings (
  order_id id primary key references orders,
  shop_id id not null references shops,
  unpaid int8 not null check (unpaid >= 0),
  payable_at timestamptz not null
);
create index on order_earnings (shop_id, payable_at, order_id) include (unpaid) where unpaid > 0;

-- A shop's ledger entries summed by India's months, so that no balance has to read its whole past.
create table monthly_earnings (
  shop_id id not null references shops,
  month text not null,
  earned int8 not null,
  paid int8 not null,
  first_transfer_id int8 not null,
  last_transfer_id int8 not null,
  primary key (shop_id, month)
);

create table payout_details (
  shop_id id primary key references shops,
  details jsonb not null,
  changed_at timestamptz not null
);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on ledger_transfers
  execute function refuse_change();
create trigger append_only before update or delete or truncate on ledger_entries
  execute function refuse_change();
