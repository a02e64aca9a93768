create type mfa_method as enum ('authenticator', 'mail');

-- A person has a row here exactly when they have MFA on.
create table mfa_factors (
  org_id uuid not null,
  user_id uuid not null,
  method mfa_method not null,
  -- The authenticator's secret, encrypted.
  secret text check ((secret is null) = (method = 'mail')),
  -- The time step of the last accepted code. That code and all earlier ones are spent.
  last_step integer not null,
  primary key (org_id, user_id),
  foreign key (org_id, user_id) references users (org_id, id)
);

create table recovery_codes (
  org_id uuid not null,
  user_id uuid not null,
  code_hash text not null,
  primary key (org_id, user_id, code_hash),
  foreign key (org_id, user_id) references mfa_factors on delete cascade
);

-- A code that is awaited after a right password: to finish a sign-in, or to confirm a setup.
create table mfa_challenges (
  id uuid primary key,
  org_id uuid not null,
  user_id uuid not null,
  -- The device that is setting MFA up. Null at sign-in.
  session_id uuid unique references sessions on delete cascade,
  method mfa_method not null,
  -- The secret that is being set up, encrypted.
  secret text,
  -- The code that was last mailed.
  code_hash text,
  expires_at timestamptz(3) not null,
  foreign key (org_id, user_id) references users (org_id, id)
);
create index on mfa_challenges (org_id, user_id);

-- An organization has a row here while it requires MFA of everyone.
create table mfa_policies (
  org_id uuid primary key references organizations
);
