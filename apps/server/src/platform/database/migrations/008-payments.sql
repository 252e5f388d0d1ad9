create table payments (
  id id primary key,
  user_id id not null references users,
  purpose text not null,
  amount int8 not null check (amount > 0),
  provider_ref text unique,
  status text not null,
  created_at timestamptz not null
);
create index on payments (user_id);
