alter table folders add archived boolean not null default false;
alter table documents add archived boolean not null default false;

-- What was in use directly inside a folder when it was archived, and so returns with it.
create table archived_with (
  org_id uuid not null,
  folder_id uuid not null,
  type text not null,
  item_id uuid not null,
  primary key (org_id, folder_id, type, item_id),
  foreign key (org_id, folder_id) references folders
);
