-- Stored, because a search would otherwise work both out again for every item.
alter table folders
  add place text collate "C" not null generated always as (item_order('folder', name)) stored,
  add search_text text not null generated always as (fold_name(name)) stored;
create index on folders (org_id, parent_id, place, id);

alter table documents
  add place text collate "C" not null generated always as (item_order('document', title)) stored,
  add search_text text not null generated always as (fold_name(title)) stored;
create index on documents (org_id, folder_id, place, id);

alter table templates
  add place text collate "C" not null generated always as (item_order('template', title)) stored,
  add search_text text not null generated always as (fold_name(title)) stored;
create index on templates (org_id, folder_id, place, id);
