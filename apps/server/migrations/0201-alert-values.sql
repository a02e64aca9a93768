-- A title is an English sentence with {{placeholders}}, which each reader gets in their own language.
alter table alerts add column title_values jsonb not null default '{}';

update alerts
set title = '{{asset}} taken out of service',
  title_values = jsonb_build_object('asset', left(title, -length(' taken out of service')))
where kind = 'asset_stop' and title <> 'A new asset taken out of service';
