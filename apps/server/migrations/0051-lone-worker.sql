create type lone_state as enum ('active', 'overdue', 'alert', 'ended');

create table lone_sessions (
  org_id uuid not null,
  id uuid not null,
  user_id uuid not null,
  interval_min integer not null,
  ends_at timestamptz(3),
  note text not null,
  state lone_state not null,
  started_at timestamptz(3) not null,
  last_check_in timestamptz(3) not null,
  due_at timestamptz(3) not null,
  last_location jsonb,
  alarm_at timestamptz(3) check ((alarm_at is not null) = (state = 'alert')),
  finished_at timestamptz(3),
  ended_at timestamptz(3) check ((ended_at is not null) = (state = 'ended')),
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, user_id) references users (org_id, id)
);
create unique index lone_sessions_one_running on lone_sessions (org_id, user_id) where state <> 'ended';
create index on lone_sessions (due_at) where state in ('active', 'overdue');
create index on lone_sessions (org_id, started_at, id) where state = 'ended';
create index on lone_sessions (user_id, xid, id);
create trigger stamp before update on lone_sessions for each row execute function stamp_row();

create type lone_event_kind as enum
  ('started', 'checked_in', 'help', 'ended', 'overdue', 'missed', 'acknowledged', 'resumed', 'closed');

create table lone_events (
  org_id uuid not null,
  id bigint generated always as identity primary key,
  session_id uuid not null,
  kind lone_event_kind not null,
  at timestamptz(3) not null,
  -- Null for what the sweep does.
  actor_id uuid,
  -- The device's id for the tap, and its time.
  tap_id uuid,
  tapped_at timestamptz(3),
  foreign key (org_id, session_id) references lone_sessions,
  foreign key (org_id, actor_id) references users (org_id, id)
);
create index on lone_events (session_id, id);
create unique index on lone_events (tap_id, actor_id, kind) where tap_id is not null;
create trigger append_only before update or delete or truncate on lone_events
  for each statement execute function refuse_rewrite();
