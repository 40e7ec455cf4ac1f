-- Delivered to every server process when, and only if, the transaction commits.
create function publish(topic text, type text, id uuid) returns void language sql as $$
  select pg_notify('rehab_events', json_build_object('topic', topic, 'type', type, 'id', id)::text)
$$;

-- Triggers, because links and sessions also end by cascade.
create function announce_link() returns trigger language plpgsql as $$
begin
  perform publish('account:' || coalesce(new.account_id, old.account_id), 'link.changed', coalesce(new.id, old.id));
  return null;
end $$;
create trigger announce after insert or update or delete on link for each row execute function announce_link();

create function announce_sign_out() returns trigger language plpgsql as $$
begin
  perform publish('session:' || old.id, 'access.ended', old.id);
  return null;
end $$;
create trigger announce after delete on session for each row execute function announce_sign_out();

-- The one way for a participant to reach a row that no link leads to yet.
create function redeem_code(hash text, at timestamptz, out was text, out participant uuid)
language plpgsql security definer set search_path from current as $$
declare
  code app_code;
begin
  select * into code from app_code where code_hash = hash for update;
  was := code.status;
  if code.status = 'issued' then
    participant := code.participant_id;
    update app_code set status = 'redeemed', redeemed_by = current_account(), redeemed_at = at where id = code.id;
    insert into link (account_id, facility_id, participant_id, created_at)
      values (current_account(), code.facility_id, code.participant_id, at)
      on conflict do nothing;
  end if;
end $$;
revoke execute on function redeem_code from public;
grant execute on function redeem_code to rehab_participant;

create function unlink_revoked_code() returns trigger language plpgsql security definer set search_path from current as $$
begin
  delete from link where account_id = new.redeemed_by and participant_id = new.participant_id;
  return null;
end $$;
create trigger unlink after update of status on app_code for each row
  when (old.status = 'redeemed' and new.status = 'revoked') execute function unlink_revoked_code();
