create table certificates (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  name text not null,
  issuer text not null,
  issued_on date not null,
  expires_on date check (expires_on >= issued_on),
  file_key uuid,
  verified_at timestamptz(3),
  updated_at timestamptz(3) not null,
  deleted boolean not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, file_key) references files
);
create index on certificates (org_id, user_id, xid, id);
create index on certificates (org_id, lower(name), id) where not deleted;
create trigger stamp before update on certificates for each row execute function stamp_row();
