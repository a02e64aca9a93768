-- A name without letter case or accents.
create function fold_name(name text) returns text language sql immutable parallel safe
return lower(regexp_replace(normalize(name, nfd), '[\u0300-\u036f]', '', 'g'));

-- The twin of the contract's itemOrder. Compare its keys with collate "C".
create function item_order(type text, name text) returns text language sql immutable parallel safe
return case type when 'folder' then '0' else '1' end || left(
  regexp_replace(
    regexp_replace(fold_name(name), '[0-9]+', '000000000\&', 'g'), '0*([0-9]{10,})', '\1', 'g'
  ),
  300
);

create table folders (
  org_id uuid not null references organizations,
  id uuid not null,
  parent_id uuid,
  name text not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, parent_id) references folders
);
create index on folders (org_id, xid, id);
create trigger stamp before update on folders for each row execute function stamp_row();
