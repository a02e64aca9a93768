-- Work on a template's next version. A template that was never published has only these rows.
create table template_drafts (
  org_id uuid not null references organizations,
  -- Each save gives the draft a new id, so an id names exactly one content.
  id uuid not null,
  template_id uuid not null,
  state text not null check (state in ('open', 'replaced', 'discarded', 'published')),
  -- The version that the work began from; 0 if there was none.
  base_version integer not null,
  content jsonb not null,
  title text not null generated always as (content ->> 'title') stored,
  field_count integer not null generated always as (jsonb_array_length(content -> 'fields')) stored,
  saved_by uuid not null,
  saved_at timestamptz(3) not null,
  primary key (org_id, id),
  foreign key (org_id, saved_by) references users (org_id, id)
);
create unique index on template_drafts (org_id, template_id) where state = 'open';
create index on template_drafts (org_id, template_id, saved_at, id);
