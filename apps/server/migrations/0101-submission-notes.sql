create table submission_notes (
  org_id uuid not null,
  id uuid not null,
  submission_id uuid not null,
  -- Whose submission it is, for their devices' feed.
  submitter_id uuid not null,
  author_id uuid not null,
  field text,
  value text check ((value is null) = (field is null)),
  text text not null,
  created_at timestamptz(3) not null,
  xid xid8 not null default pg_current_xact_id(),
  primary key (org_id, id),
  foreign key (org_id, submission_id) references submissions,
  foreign key (org_id, author_id) references users (org_id, id)
);
create index on submission_notes (org_id, submission_id);
create index on submission_notes (org_id, submitter_id, xid, id);
create trigger append_only before update or delete or truncate on submission_notes
  for each statement execute function refuse_rewrite();

-- submissions.signer_ids, a row each. An index on the array could not order one person's forms by time.
create table submission_signers (
  org_id uuid not null,
  user_id uuid not null,
  template_id uuid not null,
  submitted_at timestamptz(3) not null,
  submission_id uuid not null,
  submitter_id uuid not null,
  xid xid8 not null default pg_current_xact_id(),
  primary key (org_id, user_id, template_id, submitted_at, submission_id)
);
create trigger append_only before update or delete or truncate on submission_signers
  for each statement execute function refuse_rewrite();
