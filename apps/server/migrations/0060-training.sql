-- A package may unpack to 2 GB, which is one more byte than an integer holds.
alter table files alter size type bigint;

create table courses (
  org_id uuid not null references organizations,
  id uuid not null,
  title text not null,
  topic text not null,
  package_id uuid not null,
  -- How long a pass lasts. Null is for ever.
  valid_months integer,
  retired boolean not null default false,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id)
);
create index on courses (org_id, xid, id);
create trigger stamp before update on courses for each row execute function stamp_row();

create type scorm_standard as enum ('1.2', '2004');

-- A version of a course. Its id is the key of the file that holds its files, unpacked, end to end.
create table course_packages (
  org_id uuid not null,
  id uuid not null,
  course_id uuid not null,
  version integer not null,
  package_key uuid not null,
  size_bytes integer not null,
  content_bytes bigint not null,
  manifest_title text not null,
  standard scorm_standard not null,
  items jsonb not null,
  sequenced boolean not null,
  outside_hosts text[] not null,
  uploaded_at timestamptz(3) not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  unique (org_id, course_id, version),
  foreign key (org_id, course_id) references courses deferrable initially deferred,
  foreign key (org_id, id) references files,
  foreign key (org_id, package_key) references files
);
create index on course_packages (org_id, xid, id);
create trigger stamp before update on course_packages for each row execute function stamp_row();
alter table courses add foreign key (org_id, package_id) references course_packages;

create table course_files (
  org_id uuid not null,
  package_id uuid not null,
  path text collate "C" not null,
  type text not null,
  start bigint not null,
  size bigint not null,
  primary key (org_id, package_id, path),
  foreign key (org_id, package_id) references course_packages
);

create type enrollment_state as enum ('not_started', 'in_progress', 'completed');

create table enrollments (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  course_id uuid not null,
  due_on date,
  withdrawn boolean not null default false,
  -- Oldest first. The next four columns are worked out from it.
  attempts jsonb not null default '[]',
  state enrollment_state not null default 'not_started',
  score double precision,
  attempt integer not null default 1,
  -- The latest pass of any attempt.
  passed_at timestamptz(3),
  updated_at timestamptz(3) not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, id),
  unique (org_id, course_id, user_id),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, course_id) references courses
);
create index on enrollments (org_id, user_id, xid, id);
create trigger stamp before update on enrollments for each row execute function stamp_row();

create table course_progress (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  enrollment_id uuid not null,
  attempt_id uuid not null,
  item integer not null,
  -- Not jsonb, which would reorder the values and refuse a NUL or half an emoji in suspend data.
  data json not null,
  sequence integer not null,
  launch_id uuid not null,
  results jsonb not null,
  -- A retake has begun, so devices no longer need this.
  superseded boolean not null,
  xid xid8 not null default pg_current_xact_id(),
  row_version integer not null default 1,
  primary key (org_id, enrollment_id, attempt_id, item),
  foreign key (org_id, user_id) references users (org_id, id),
  foreign key (org_id, enrollment_id) references enrollments
);
create index on course_progress (org_id, user_id, xid, id);
create trigger stamp before update on course_progress for each row execute function stamp_row();
