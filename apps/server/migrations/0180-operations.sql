-- Restoring a dump or a point in time, or copying the database, changes at least one of these.
create function database_identity() returns text stable language sql
return concat_ws(' ',
  (pg_control_system()).system_identifier,
  (pg_control_checkpoint()).timeline_id,
  (select oid from pg_database where datname = current_database()),
  'files'::regclass::oid
);

-- Bytes that were put in the file store, and that upkeep has yet to look at. It removes no others.
create table uploads (
  org_id uuid not null,
  key uuid not null,
  sha256 text not null,
  at timestamptz(3) not null,
  -- A restored database cannot know what became of a file after its backup was taken.
  seen_in text not null,
  primary key (key, org_id, sha256)
);
create index on uploads (seen_in, at);

-- Removing a file checks each foreign key that could name it.
create index on certificates (org_id, file_key) where file_key is not null;
create index on users (org_id, photo_key) where photo_key is not null;

-- One row: when any server last finished the lone-worker sweep.
create table last_sweep (at timestamptz(3));
insert into last_sweep values (null);

create index on alert_deliveries (org_id, channel, id) where error is not null or attempts > 1;
