-- A person has no row until they first look at their plan or use a credit.
create table subscriptions (
  user_id id primary key references users,
  plan text not null,
  next_plan text not null,
  status text not null,
  credits_left int not null check (credits_left >= 0),
  period_end timestamptz not null
);
create index on subscriptions (period_end) where plan <> 'free';

create table plan_purchases (
  payment_id id primary key references payments,
  plan text not null,
  -- The end of the month that was running when the purchase began.
  period_end timestamptz not null
);

create table design_jobs (
  id id primary key,
  user_id id not null references users,
  action text not null,
  prompt text not null,
  product_id id not null references products,
  credits int not null,
  -- The end of the month whose credits it took.
  period_end timestamptz not null,
  status text not null,
  artwork_ids text[] not null default '{}',
  failure jsonb,
  created_at timestamptz not null
);
create index on design_jobs (user_id, id);
create index on design_jobs (created_at) where status = 'running';
