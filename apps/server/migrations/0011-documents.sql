create type document_kind as enum ('sop', 'pdf', 'image');

create table documents (
  org_id uuid not null,
  id uuid not null,
  folder_id uuid not null,
  title text not null,
  kind document_kind not null,
  file_key uuid not null,
  earlier_file_keys uuid[] not null,
  file_size integer not null,
  published_at timestamptz(3) not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, folder_id) references folders,
  foreign key (org_id, file_key) references files
);
create index on documents (org_id, xid, id);
create trigger stamp before update on documents for each row execute function stamp_row();
