create table audit_log (
  id int8 primary key generated always as identity,
  -- Null for the operator, acting by command.
  actor_id id references users,
  action text not null,
  subject_id id not null,
  at timestamptz not null
);
create index on audit_log (actor_id);
create index on audit_log (subject_id);
create trigger append_only before update or delete or truncate on audit_log
  execute function refuse_change();
