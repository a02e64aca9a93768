-- A retired template is offered to nobody. What was started on it can still be handed in.
alter table templates add retired boolean not null default false;
