create table document_revisions (
  org_id uuid not null,
  document_id uuid not null,
  revision integer not null,
  file_key uuid not null,
  note text not null,
  author_id uuid,
  published_at timestamptz(3) not null,
  primary key (org_id, document_id, revision),
  foreign key (org_id, document_id) references documents,
  foreign key (org_id, file_key) references files,
  foreign key (org_id, author_id) references users (org_id, id)
);
create trigger append_only before update or delete or truncate on document_revisions
  for each statement execute function refuse_rewrite();

-- Each file that a document has had is a revision. The history says who last put it in place.
with placed as (
  select distinct on (org_id, record_id, file_key) org_id, record_id, file_key, actor_id, at
  from (
    select *, (data ->> 'fileKey')::uuid as file_key,
      lag((data ->> 'fileKey')::uuid) over (partition by org_id, record_id order by id) as replaced
    from history where kind = 'document'
  ) changes
  where file_key is distinct from replaced
  order by org_id, record_id, file_key, id desc
)
insert into document_revisions
select d.org_id, d.id, cardinality(d.earlier_file_keys) + 2 - had.age, had.key, '',
  placed.actor_id, coalesce(placed.at, d.published_at)
from documents d
cross join unnest(d.file_key || d.earlier_file_keys) with ordinality as had(key, age)
left join placed on (placed.org_id, placed.record_id, placed.file_key) = (d.org_id, d.id, had.key);

alter table documents add revision integer not null default 1;
update documents set revision = 1 + cardinality(earlier_file_keys) where earlier_file_keys <> '{}';
alter table documents drop earlier_file_keys;
