-- Whether its admins' Home still shows the first steps. Organizations that exist already have none.
alter table organizations add column first_steps_open boolean not null default false;
