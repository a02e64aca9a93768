create table credentials (
  org_id uuid not null,
  user_id uuid not null,
  password_hash text not null,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references users (org_id, id)
);

create table sessions (
  id uuid primary key,
  org_id uuid not null,
  user_id uuid not null,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on sessions (org_id, user_id);

create table invitations (
  token_hash text primary key,
  org_id uuid not null,
  user_id uuid not null,
  -- The address that the link went to. The link dies when the person's address changes.
  email text not null,
  expires_at timestamptz(3) not null,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on invitations (org_id, user_id);

-- Counted by address, not by account, so that an unknown address locks like a known one.
create table sign_in_attempts (
  email_hash text primary key,
  attempts integer not null,
  forget_at timestamptz(3) not null
);
