create type action_state as enum ('open', 'completed', 'closed');

-- An action's timeline is its rows in the history.
create table actions (
  org_id uuid not null references organizations,
  id uuid not null,
  title text not null,
  note text not null,
  photo_key uuid,
  critical boolean not null,
  submission_id uuid,
  form_title text,
  -- No foreign key: a form may arrive ahead of an asset that was made on the same device.
  asset_id uuid,
  site_id uuid,
  opened_by uuid not null,
  opened_at timestamptz(3) not null,
  owner_id uuid not null,
  -- Their devices are told to drop it, and a completion that they had queued is still taken.
  former_owner_ids uuid[] not null default '{}',
  supervisor_id uuid not null,
  due_on date not null,
  state action_state not null default 'open',
  round integer not null default 1,
  sent_back_reason text,
  completed_by uuid,
  completed_at timestamptz(3),
  completion_note text,
  completion_photo_key uuid,
  closed_by uuid,
  closed_at timestamptz(3),
  closing_note text,
  -- Counted since it was last assigned or sent back.
  chases integer not null default 0,
  chase_on date not null,
  -- What is not closed by its due date, and then the rest, latest closed first.
  list_order bigint not null generated always as (
    coalesce(1e10 - extract(epoch from closed_at - timestamptz 'epoch'), due_on - date 'epoch')
  ) stored,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  foreign key (org_id, submission_id) references submissions,
  foreign key (org_id, site_id) references sites (org_id, id),
  foreign key (org_id, opened_by) references users (org_id, id),
  foreign key (org_id, owner_id) references users (org_id, id),
  foreign key (org_id, supervisor_id) references users (org_id, id),
  foreign key (org_id, completed_by) references users (org_id, id),
  foreign key (org_id, closed_by) references users (org_id, id),
  check ((state = 'closed') = (closed_at is not null))
);
create index on actions (org_id, xid, id);
create index on actions (org_id, list_order, id);
create index on actions (org_id, state, list_order, id);
create index on actions (org_id, owner_id);
create index on actions (org_id, opened_by);
create index on actions (org_id, supervisor_id);
create index on actions (org_id, asset_id) where asset_id is not null;
create index on actions (org_id, submission_id) where submission_id is not null;
create index on actions (org_id, chase_on) where state = 'open';
create trigger stamp before update on actions for each row execute function stamp_row();
