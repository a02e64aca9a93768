create type deletion_state as enum ('open', 'withdrawn', 'declined', 'approved');
create type kept_records as enum ('named', 'anonymous');

create table deletion_requests (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  -- The person, or an admin who took the request down for them.
  requested_by uuid not null,
  requested_at timestamptz(3) not null,
  reason text not null,
  state deletion_state not null,
  closed_by uuid,
  closed_at timestamptz(3) check ((closed_at is null) = (state = 'open')),
  -- Why it was declined.
  answer text not null default '',
  records kept_records check ((records is not null) = (state = 'approved')),
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, requested_by) references users (org_id, id),
  foreign key (org_id, closed_by) references users (org_id, id)
);
create unique index on deletion_requests (org_id, user_id) where state = 'open';
create index on deletion_requests (org_id, requested_at, id);
