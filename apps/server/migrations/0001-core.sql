-- Stamps a row for the change feed. Every table that devices copy has these two columns, this
-- trigger, and an index that ends in (xid, id).
create function stamp_row() returns trigger language plpgsql as $$
begin
  new.xid := pg_current_xact_id();
  new.row_version := old.row_version + 1;
  return new;
end $$;

-- Guards a table of evidence. Only an approved erasure, which sets app.erasing for its own
-- transaction, may change or remove a row.
create function refuse_rewrite() returns trigger language plpgsql as $$
begin
  if current_setting('app.erasing', true) is distinct from 'on' then
    raise exception '% is append-only', tg_table_name;
  end if;
  return null;
end $$;

create type plan as enum ('free', 'pro');

create table organizations (
  id uuid primary key,
  name text not null,
  time_zone text not null,
  plan plan not null,
  plan_active boolean not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1
);
create trigger stamp before update on organizations for each row execute function stamp_row();

create type user_role as enum ('worker', 'supervisor', 'admin');

create table users (
  org_id uuid not null references organizations,
  id uuid not null unique,
  name text not null,
  -- Sign-in names no organization, so an address belongs to one account on the whole server.
  email text unique check (email = lower(email)),
  role user_role not null,
  active boolean not null default true,
  -- Moves on when the person's working set is redrawn, which makes their devices pull afresh.
  sync_epoch integer not null default 1,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id)
);
create index on users (org_id, xid, id);
create trigger stamp before update on users for each row execute function stamp_row();

-- No foreign keys: the history outlives what it describes.
create table history (
  id bigint generated always as identity primary key,
  org_id uuid not null,
  kind text not null,
  record_id uuid not null,
  action text not null,
  -- Who did it; null for the operator and the server itself.
  actor_id uuid,
  -- Whose record it is, if anyone's.
  subject_id uuid,
  at timestamptz(3) not null,
  -- The values that the change gave the record. The earlier ones are in the earlier rows.
  data jsonb,
  -- Recognises a write that a device sends again.
  fingerprint text
);
create index on history (org_id, record_id, id);
create trigger append_only before update or delete or truncate on history
  for each statement execute function refuse_rewrite();

create table files (
  org_id uuid not null,
  key uuid not null,
  uploader_id uuid not null,
  type text not null,
  size integer not null,
  sha256 text not null,
  created_at timestamptz(3) not null,
  primary key (org_id, key),
  foreign key (org_id, uploader_id) references users (org_id, id)
);

-- A link stays when the record takes another file, since the history still names the earlier one.
create table file_links (
  org_id uuid not null,
  file_key uuid not null,
  kind text not null,
  record_id uuid not null,
  primary key (org_id, file_key, kind, record_id),
  foreign key (org_id, file_key) references files
);
