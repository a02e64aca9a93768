-- How far a pack has got, so that any server process can say. The zip itself is never stored.
create table audit_packs (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  records integer not null,
  done integer not null default 0,
  problems integer not null default 0,
  finished boolean not null default false,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id)
);

-- A session's PDF reads its closed alerts too.
create index on alerts (org_id, record_id);
