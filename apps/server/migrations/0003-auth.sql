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
  -- What the device calls itself, such as "Chrome · Windows".
  device text,
  created_at timestamptz(3) not null,
  expires_at timestamptz(3) not null,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on sessions (org_id, user_id);

create type link_purpose as enum ('invitation', 'reset');

create table password_links (
  token_hash text primary key,
  org_id uuid not null,
  user_id uuid not null,
  purpose link_purpose not null,
  expires_at timestamptz(3) not null,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on password_links (org_id, user_id);

-- Counts failed attempts and mails. It names no account, so an unknown address counts like a known one.
create table throttles (
  key_hash text primary key,
  used integer not null,
  forget_at timestamptz(3) not null
);
create index on throttles (forget_at);
