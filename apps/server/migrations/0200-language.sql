-- The language of a person's mails. It follows the app's until they choose one.
alter table users
  add column language text not null default 'en',
  add column language_chosen boolean not null default false;
