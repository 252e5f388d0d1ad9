create table categories (
  id id primary key,
  name text not null,
  icon text not null,
  keywords text[] not null,
  sort int not null,
  archived boolean not null default false
);

create table products (
  id id primary key,
  category_id id not null references categories,
  name text not null,
  blurb text not null,
  keywords text[] not null,
  piece jsonb not null,
  starter jsonb not null,
  sort int not null,
  archived boolean not null default false
);

create view archived_products as
  select products.id, category_id
  from products join categories on categories.id = category_id
  where products.archived or categories.archived;
