create type reminder_kind as enum ('certificate', 'course');

-- The latest reminder about one certificate or enrollment. The next one takes its place.
create table reminders (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  kind reminder_kind not null,
  record_id uuid not null,
  expires_on date not null,
  -- The day of its step: 60, 30, 7 or 0 days before the expiry.
  due_on date not null,
  owes_mail boolean not null,
  dismissed boolean not null default false,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  unique (org_id, kind, record_id),
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on reminders (org_id, user_id, xid, id);
create trigger stamp before update on reminders for each row execute function stamp_row();

-- The last day for which an organization's reminders were raised.
create table reminder_rounds (
  org_id uuid primary key references organizations,
  done_through date not null
);
-- What lapsed before there were reminders causes none.
insert into reminder_rounds select id, current_date - 1 from organizations;
