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
  plan text not null
);
