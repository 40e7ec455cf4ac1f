-- Delivered to every server process when, and only if, the transaction commits.
create or replace function publish(topic text, type text, id uuid) returns void language sql as $$
  select pg_notify('rehab_events', json_build_object('topic', topic, 'type', type, 'id', id)::text)
$$;

-- Triggers, because links and sessions also end by cascade.
create or replace function announce_link() returns trigger language plpgsql as $$
begin
  perform publish('account:' || coalesce(new.account_id, old.account_id), 'link.changed', coalesce(new.id, old.id));
  return null;
end $$;
create or replace trigger announce after insert or update or delete on link for each row execute function announce_link();
create or replace trigger announce after update or delete on ended_link for each row execute function announce_link();

create or replace function announce_account_change() returns trigger language plpgsql as $$
declare
  account uuid := coalesce(new.account_id, old.account_id);
begin
  perform publish('account:' || account, 'account.changed', account);
  return null;
end $$;
create or replace trigger announce after insert or update on notification_prefs
  for each row execute function announce_account_change();
create or replace trigger announce after insert or delete on calendar
  for each row execute function announce_account_change();

create or replace function announce_sign_out() returns trigger language plpgsql as $$
begin
  perform publish('session:' || old.id, 'access.ended', old.id);
  return null;
end $$;
create or replace trigger announce after delete on session for each row execute function announce_sign_out();
