create type alert_outcome as enum ('safe', 'assisted', 'emergency', 'false_alarm', 'done');

create table alerts (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  kind text not null,
  record_id uuid not null,
  subject_id uuid,
  title text not null,
  urgent boolean not null,
  round integer not null default 1,
  raised_at timestamptz(3) not null,
  -- Null for an alert that is closed, or that is sent only once.
  remind_at timestamptz(3),
  acknowledged_at timestamptz(3),
  acknowledged_by uuid,
  closed_at timestamptz(3),
  closed_by uuid,
  outcome alert_outcome,
  closing_note text not null default '',
  primary key (org_id, id),
  foreign key (org_id, subject_id) references users (org_id, id),
  foreign key (org_id, acknowledged_by) references users (org_id, id),
  foreign key (org_id, closed_by) references users (org_id, id)
);
create unique index alerts_one_open on alerts (org_id, record_id, kind) where closed_at is null;
create index on alerts (remind_at) where remind_at is not null;

-- A row here puts the alert in that person's inbox.
create table alert_recipients (
  org_id uuid not null,
  alert_id uuid not null,
  user_id uuid not null,
  primary key (org_id, alert_id, user_id),
  foreign key (org_id, alert_id) references alerts,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on alert_recipients (user_id);

create type alert_event_kind as enum
  ('raised', 'updated', 'escalated', 'reminded', 'acknowledged', 'closed');

create table alert_events (
  org_id uuid not null,
  id bigint generated always as identity,
  alert_id uuid not null,
  kind alert_event_kind not null,
  at timestamptz(3) not null,
  message text not null,
  actor_id uuid,
  primary key (org_id, id),
  foreign key (org_id, alert_id) references alerts,
  foreign key (org_id, actor_id) references users (org_id, id)
);
create index on alert_events (alert_id, id);
create trigger append_only before update or delete or truncate on alert_events
  for each statement execute function refuse_rewrite();

-- A token belongs to one sign-in, and so goes with it however that ends.
create table push_tokens (
  token text primary key,
  org_id uuid not null,
  user_id uuid not null,
  session_id uuid not null unique references sessions on delete cascade,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on push_tokens (user_id);

create type delivery_channel as enum ('email', 'push', 'sms');
create type delivery_result as enum ('pending', 'sent', 'failed', 'not_set_up', 'no_address');

-- One event, to one person, by one channel. The address is looked up at each try.
create table alert_deliveries (
  org_id uuid not null,
  id bigint generated always as identity primary key,
  event_id bigint not null,
  user_id uuid not null,
  channel delivery_channel not null,
  -- For a push, the sign-in whose device it goes to.
  session_id uuid,
  urgent boolean not null,
  result delivery_result not null default 'pending',
  attempts integer not null default 0,
  -- When it may next be claimed. A claim moves it on, which is the lease.
  try_at timestamptz(3) not null,
  error text,
  foreign key (org_id, event_id) references alert_events,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on alert_deliveries (event_id);
create index on alert_deliveries (channel, urgent desc, try_at) where result = 'pending';

-- For choosing responders.
create index on users (org_id, role) where role <> 'worker';
