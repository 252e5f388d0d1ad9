create table ledger_transfers (
  id int8 primary key generated always as identity,
  -- Names the event that moved the money, so that no event can move it twice.
  reference text not null unique,
  kind text not null,
  order_id id references orders,
  payment_id id references payments,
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

-- The only running balance. Accounts that every order touches keep none, and so need no lock.
create table wallets (
  user_id id primary key references users,
  balance int8 not null check (balance >= 0)
);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% is append-only', tg_table_name;
end $$;

create trigger append_only before update or delete or truncate on ledger_transfers
  execute function refuse_change();
create trigger append_only before update or delete or truncate on ledger_entries
  execute function refuse_change();
