create type import_kind as enum ('people', 'certificates', 'assets');
create type import_stage as enum ('reading', 'checking', 'storing', 'done', 'stopped');

create table imports (
  org_id uuid not null references organizations,
  id uuid not null,
  kind import_kind not null,
  file_name text not null,
  -- A preview has its row only while it runs.
  dry_run boolean not null,
  -- Null for the command line.
  user_id uuid,
  started_at timestamptz(3) not null,
  -- A running import keeps this fresh, so an old one means that its server was stopped.
  heard_at timestamptz(3) not null,
  stage import_stage not null default 'reading',
  fraction real not null default 0,
  created integer not null default 0,
  updated integer not null default 0,
  unchanged integer not null default 0,
  rejected_count integer not null default 0,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on imports (org_id, started_at, id);
