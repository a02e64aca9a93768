-- The title and language repeat those of the current version, for listing a folder.
create table templates (
  org_id uuid not null,
  id uuid not null,
  folder_id uuid not null,
  title text not null,
  language text not null,
  version integer not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, folder_id) references folders
);
create index on templates (org_id, xid, id);
create index on templates (org_id, folder_id);
create trigger stamp before update on templates for each row execute function stamp_row();

create table template_versions (
  org_id uuid not null,
  template_id uuid not null,
  version integer not null,
  title text not null,
  language text not null,
  fields jsonb not null,
  published_at timestamptz(3) not null,
  primary key (org_id, template_id, version),
  foreign key (org_id, template_id) references templates
);
create trigger append_only before update or delete or truncate on template_versions
  for each statement execute function refuse_rewrite();
