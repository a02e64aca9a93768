create table certificate_types (
  org_id uuid not null references organizations,
  id uuid not null,
  name text not null,
  spellings text[] not null,
  topic text,
  -- How long one usually lasts. Null is for ever.
  valid_months integer,
  -- A retired type is no longer suggested, but certificates go on having it.
  retired boolean not null default false,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id)
);
create index on certificate_types (org_id, xid, id);
create trigger stamp before update on certificate_types for each row execute function stamp_row();

alter table certificates
  -- A spreadsheet often gives only the expiry.
  alter issued_on drop not null,
  add type_id uuid,
  -- Moves on with each change of content and each rejection. A verdict names the one it is about.
  add revision integer not null default 1,
  add verified_by uuid,
  add rejected_at timestamptz(3),
  add rejected_by uuid,
  add rejection_reason text,
  add superseded_by uuid,
  -- One person's certificates of one lineage renew each other.
  add lineage text collate "C" not null
    generated always as (coalesce(type_id::text, lower(name))) stored,
  -- It is verified, and supersedes nothing until its issue date comes.
  add upcoming boolean not null default false,
  -- The day on which the server learned of this expiry date. No reminder is owed for earlier days.
  add expiry_known_on date not null default current_date,
  add check (verified_at is null or rejected_at is null),
  add foreign key (org_id, type_id) references certificate_types,
  add foreign key (org_id, verified_by) references users (org_id, id),
  add foreign key (org_id, rejected_by) references users (org_id, id);

create index certificates_lineage_idx
  on certificates (user_id, lineage, coalesce(expires_on, 'infinity'));
create index certificates_upcoming_idx on certificates (issued_on) where upcoming;
create index certificates_to_verify_idx on certificates (org_id, updated_at, id)
  where verified_at is null and rejected_at is null and superseded_by is null and not deleted;
create index certificates_expiry_idx on certificates (org_id, expires_on)
  where superseded_by is null and not deleted;
