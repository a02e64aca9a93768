create table sites (
  org_id uuid not null references organizations,
  id uuid not null,
  name text not null,
  -- A closed site is no longer offered, but records go on naming it.
  closed boolean not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id)
);
create unique index sites_name_key on sites (org_id, lower(name));
create index on sites (org_id, xid, id);
create trigger stamp before update on sites for each row execute function stamp_row();

alter table users
  add phone text,
  add job_title text,
  add employee_number text,
  add site_id uuid,
  add photo_key uuid,
  -- An erasure has taken their name off their records, and nothing may put one back.
  add anonymous boolean not null default false,
  -- What a search looks through, without letter case or accents. The name comes first, to sort by.
  add search_text text collate "C" not null default '',
  add constraint users_site_fkey foreign key (org_id, site_id) references sites,
  add foreign key (org_id, photo_key) references files;
create unique index users_employee_number_key on users (org_id, lower(employee_number));
create index on users (org_id, left(search_text, 60), id);

alter table teams
  -- Null from when its supervisor is demoted or deactivated until an admin chooses another.
  alter supervisor_id drop not null,
  -- A deleted team has neither supervisor nor members. Its row tells devices to drop it.
  add deleted boolean not null default false,
  add xid xid8 not null default pg_current_xact_id(),
  add row_version integer not null default 1;
create index on teams (org_id, xid, id);
create trigger stamp before update on teams for each row execute function stamp_row();

-- A person's mfaEnabled is read from mfa_factors, so their devices must hear of a change there.
create function restamp_user() returns trigger language plpgsql as $$
begin
  update users set xid = pg_current_xact_id() where id = coalesce(new.user_id, old.user_id);
  return null;
end $$;
create trigger restamp_user after insert or delete on mfa_factors
  for each row execute function restamp_user();
