create table document_signatures (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  document_id uuid not null,
  revision integer not null,
  user_id uuid not null,
  -- Whose device it was drawn on, if not the signer's own.
  collected_by uuid,
  -- Null once the signer has been made anonymous.
  file_key uuid,
  signed_at timestamptz(3) not null,
  received_at timestamptz(3) not null,
  primary key (org_id, id),
  unique (org_id, document_id, revision, user_id),
  foreign key (org_id, document_id, revision) references document_revisions,
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, collected_by) references users (org_id, id),
  foreign key (org_id, file_key) references files
);
create index on document_signatures (org_id, user_id);
create index on document_signatures (org_id, file_key);

create table asked_teams (
  org_id uuid not null,
  document_id uuid not null,
  team_id uuid not null,
  primary key (org_id, document_id, team_id),
  foreign key (org_id, document_id) references documents,
  foreign key (org_id, team_id) references teams
);
create index on asked_teams (org_id, team_id);

-- Where one person stands with one document. Devices copy this in place of the two tables above.
create table sign_offs (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  document_id uuid not null,
  user_id uuid not null,
  asked_by_name boolean not null default false,
  asked_by_team boolean not null default false,
  asked boolean not null generated always as (asked_by_name or asked_by_team) stored,
  -- The highest revision that they have signed, and when.
  signed_revision integer,
  signed_at timestamptz(3),
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, document_id, user_id),
  foreign key (org_id, document_id) references documents,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on sign_offs (org_id, user_id, xid, id);
create trigger stamp before update on sign_offs for each row execute function stamp_row();
