create table teams (
  org_id uuid not null,
  id uuid not null,
  name text not null,
  supervisor_id uuid not null,
  primary key (org_id, id),
  foreign key (org_id, supervisor_id) references users (org_id, id)
);
create index on teams (org_id, supervisor_id);

create table team_members (
  org_id uuid not null,
  team_id uuid not null,
  user_id uuid not null,
  primary key (org_id, team_id, user_id),
  foreign key (org_id, team_id) references teams on delete cascade,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on team_members (org_id, user_id);
