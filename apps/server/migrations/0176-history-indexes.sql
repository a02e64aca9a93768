-- Most rows are submissions, which people make for themselves. They pay for the first two only.
create index history_by_time on history (org_id, at, id);
create index history_by_subject on history (subject_id, at, id) where subject_id is not null;
create index history_by_actor on history (actor_id, at, id)
  where actor_id is distinct from subject_id;
create index history_by_kind on history (org_id, kind, at, id) where kind <> 'submission';
