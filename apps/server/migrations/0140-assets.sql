create table assets (
  org_id uuid not null references organizations,
  id uuid not null,
  name text not null,
  tag text not null,
  serial text not null,
  assigned_user_id uuid,
  -- Not jsonb, which would sort the keys.
  fields json not null,
  parent_id uuid check (parent_id <> id),
  form_template_ids uuid[] not null,
  required_type_id uuid,
  retired boolean not null,
  -- When the edit that won each of the two parts was made.
  details_at timestamptz(3) not null,
  setup_at timestamptz(3) not null,
  updated_at timestamptz(3) not null generated always as (greatest(details_at, setup_at)) stored,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, parent_id) references assets,
  foreign key (org_id, assigned_user_id) references users (org_id, id),
  foreign key (org_id, required_type_id) references certificate_types
);
create index on assets (org_id, xid, id);
create index on assets (org_id, lower(name), id);
create index on assets (org_id, parent_id) where parent_id is not null;
create trigger stamp before update on assets for each row execute function stamp_row();

-- `acknowledged` is lost, and its author knows. `restored` had lost, until a later edit from the
-- same device carried it in.
create type asset_edit_fate as enum ('applied', 'lost', 'acknowledged', 'restored');

-- What one edit changed in one part of an asset.
create table asset_edits (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  asset_id uuid not null,
  user_id uuid,
  part text not null,
  changes jsonb not null,
  at timestamptz(3) not null,
  -- The time as the device gave it, by which that device's later edits name this one.
  device_time timestamptz(3) not null,
  -- The asset's row_version when the edit arrived. Only a later version can show the edit.
  met_version integer not null,
  fate asset_edit_fate not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, asset_id) references assets,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on asset_edits (org_id, asset_id, at);
create index on asset_edits (org_id, user_id, xid, id) where fate <> 'applied';
create trigger stamp before update on asset_edits for each row execute function stamp_row();

-- No foreign key to the asset or the submission: a stop overtakes both on its way from the device.
create table asset_stops (
  org_id uuid not null,
  id uuid not null,
  asset_id uuid not null,
  user_id uuid not null,
  reason text not null,
  at timestamptz(3) not null,
  submission_id uuid,
  returned_at timestamptz(3),
  returned_by uuid,
  return_reason text,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, returned_by) references users (org_id, id),
  check (num_nulls(returned_at, returned_by, return_reason) in (0, 3))
);
create index on asset_stops (org_id, asset_id);
create index on asset_stops (org_id, xid, id);
create trigger stamp before update on asset_stops for each row execute function stamp_row();

create index submissions_of_asset on submissions (org_id, asset_id, submitted_at)
  where asset_id is not null;
