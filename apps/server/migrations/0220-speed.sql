-- Every pull looks for news among a person's 200 latest submissions, and need not visit their rows.
drop index submissions_org_id_user_id_submitted_at_id_idx;
create index submissions_of_person on submissions (org_id, user_id, submitted_at, id) include (xid);
-- An index answers alone only for rows that vacuum has seen, which by default leaves out the latest fifth.
alter table submissions set (autovacuum_vacuum_insert_scale_factor = 0.01);

create index on assignment_stints (org_id, team_id);
create index certificates_by_end on certificates (org_id, coalesce(expires_on, 'infinity'), id)
  where superseded_by is null and not deleted;
