create table categories (
  id id primary key,
  name text not null,
  icon text not null,
  keywords text[] not null,
  sort int not null
);

create table products (
  id id primary key,
  category_id id not null references categories,
  name text not null,
  blurb text not null,
  keywords text[] not null,
  piece jsonb not null,
  starter jsonb not null,
  sort int not null
);
