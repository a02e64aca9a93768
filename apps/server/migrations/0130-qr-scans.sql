-- What was scanned is not kept: a good code would still work, and a stray one may be a password.
create table qr_scans (
  org_id uuid not null,
  id uuid not null,
  at timestamptz(3) not null,
  scanner_id uuid not null,
  user_id uuid,
  site_id uuid,
  outcome text not null,
  primary key (org_id, id),
  foreign key (org_id, scanner_id) references users (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, site_id) references sites
);
create index on qr_scans (org_id, at, id);
create index on qr_scans (org_id, scanner_id, at, id);
create index on qr_scans (org_id, user_id, at, id);
