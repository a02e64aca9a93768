create table folders (
  org_id uuid not null references organizations,
  id uuid not null,
  parent_id uuid,
  name text not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, parent_id) references folders
);
create index on folders (org_id, parent_id);
create index on folders (org_id, xid, id);
create trigger stamp before update on folders for each row execute function stamp_row();
