-- Neither table has a foreign key, since each would lock a shared row on every submission. The
-- person is the caller, the version has been read from their organization, and neither is ever deleted.
create table submissions (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  template_id uuid not null,
  template_version integer not null,
  title text not null,
  asset_id uuid,
  answers jsonb not null,
  attachments uuid[] not null,
  created_at timestamptz(3) not null,
  submitted_at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  -- Tells a repeat from other content under the same id.
  fingerprint text not null,
  xid xid8 not null default pg_current_xact_id(),
  primary key (org_id, id)
);
create index on submissions (org_id, submitted_at, id);
-- Serves the feed too, which looks only at a person's latest submissions.
create index on submissions (org_id, user_id, submitted_at, id);
create trigger append_only before update or delete or truncate on submissions
  for each statement execute function refuse_rewrite();

create table form_defaults (
  org_id uuid not null,
  user_id uuid not null,
  template_id uuid not null,
  answers jsonb not null,
  -- Of the submission that gave these answers.
  submitted_at timestamptz(3) not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, user_id, template_id)
);
create trigger stamp before update on form_defaults for each row execute function stamp_row();
