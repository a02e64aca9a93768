create table requirements (
  org_id uuid not null references organizations,
  id uuid not null,
  certificate_type_id uuid,
  course_id uuid,
  document_id uuid,
  target_id uuid not null
    generated always as (coalesce(certificate_type_id, course_id, document_id)) stored,
  -- With neither of these two, it is for everyone.
  job_title text,
  site_id uuid,
  -- A removed requirement's row tells devices to drop it.
  deleted boolean not null default false,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  check (num_nonnulls(certificate_type_id, course_id, document_id) = 1),
  check (job_title is null or site_id is null),
  foreign key (org_id, certificate_type_id) references certificate_types,
  foreign key (org_id, course_id) references courses,
  foreign key (org_id, document_id) references documents,
  constraint requirements_site_fkey foreign key (org_id, site_id) references sites
);
create index on requirements (org_id, xid, id);
create trigger stamp before update on requirements for each row execute function stamp_row();

-- A device's copy of a requirement carries the name, validity and revision of what it asks for,
-- so devices must hear of a change there.
create function restamp_requirements() returns trigger language plpgsql as $$
begin
  update requirements set xid = pg_current_xact_id()
  where org_id = new.org_id and target_id = new.id and not deleted;
  return null;
end $$;
create trigger restamp_requirements after update on certificate_types
  for each row execute function restamp_requirements();
create trigger restamp_requirements after update on courses
  for each row execute function restamp_requirements();
create trigger restamp_requirements after update on documents
  for each row execute function restamp_requirements();
