-- Earlier submissions get no site: where the person works today says nothing of where they were then.
alter table submissions
  add column site_id uuid,
  add column signer_ids uuid[] not null default '{}';
create index on submissions (org_id, template_id, submitted_at, id);
create index on submissions (org_id, site_id, submitted_at, id) where site_id is not null;
