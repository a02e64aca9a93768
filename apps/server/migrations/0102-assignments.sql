create type assignment_repeat as enum ('once', 'daily', 'weekly', 'monthly');

create table assignments (
  org_id uuid not null,
  id uuid not null,
  template_id uuid not null,
  team_ids uuid[] not null,
  user_ids uuid[] not null,
  repeat assignment_repeat not null,
  weekdays integer[] not null,
  starts_on date not null,
  due_on date check ((due_on is not null) = (repeat = 'once')),
  assigned_by uuid not null,
  assigned_at timestamptz(3) not null,
  ended_on date,
  primary key (org_id, id),
  foreign key (org_id, template_id) references templates,
  foreign key (org_id, assigned_by) references users (org_id, id)
);
create index on assignments (org_id, assigned_at, id);

-- When an assignment applied to whom. Figures come from these rows and never from today's teams.
create table assignment_stints (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  assignment_id uuid not null,
  user_id uuid not null,
  -- Null for someone who was assigned by name.
  team_id uuid,
  started_on date not null,
  ended_on date,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, assignment_id) references assignments,
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, team_id) references teams
);
create index on assignment_stints (org_id, assignment_id, user_id);
create index on assignment_stints (org_id, user_id, xid, id);
create trigger stamp before update on assignment_stints for each row execute function stamp_row();

-- Whom each submission counts for: its submitter, and those who signed on.
create view form_credits as
  select org_id, user_id, template_id, submitted_at, id as submission_id, user_id as submitter_id, xid
  from submissions
  union all
  select org_id, user_id, template_id, submitted_at, submission_id, submitter_id, xid
  from submission_signers;
create index on submissions (org_id, user_id, template_id, submitted_at);
