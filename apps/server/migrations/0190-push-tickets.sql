-- A push that the provider has taken, until its receipt says what became of it.
create table push_tickets (
  org_id uuid not null,
  ticket text primary key,
  delivery_id bigint not null references alert_deliveries on delete cascade,
  -- Null once the device has registered again, so that an old receipt cannot undo that.
  token text references push_tokens on delete set null,
  sent_at timestamptz(3) not null,
  -- When it may next be asked about. Asking moves it on.
  check_at timestamptz(3) not null
);
create index on push_tickets (check_at);
create index on push_tickets (token);
