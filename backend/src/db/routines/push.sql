-- A token belongs to one account at a time, so this may take it from another.
create or replace function register_device(session uuid, device_token text, device_platform text, device_language text, at timestamptz)
returns void language sql security definer set search_path from current as $$
  delete from device_token d where d.session_id = session and d.token <> device_token;
  insert into device_token (account_id, session_id, token, platform, language, updated_at)
    values (current_account(), session, device_token, device_platform, device_language, at)
    on conflict (token) do update set account_id = excluded.account_id, session_id = excluded.session_id,
      platform = excluded.platform, language = excluded.language, updated_at = excluded.updated_at;
$$;
revoke execute on function register_device from public;
grant execute on function register_device to rehab_participant;

-- Whose device hears about which participant, and of what. Read both when a push is queued and when it is sent.
create or replace view push_audience as
  select d.session_id, l.id as link_id, l.account_id, l.facility_id, l.participant_id,
    p.reminder_hours, p.changes, p.messages
  from link l
  join notification_prefs p on p.account_id = l.account_id and p.enabled
  join device_token d on d.account_id = l.account_id;

-- One push of a kind for a device, however much one transaction has to tell it.
create or replace function queue_push(session uuid, push_kind text, subject uuid, at timestamptz)
returns void language plpgsql as $$
begin
  insert into push (session_id, kind, subject_id, written_in, due_at, expires_at)
    values (session, push_kind, subject, pg_current_xact_id(), at, at + interval '24 hours')
    on conflict (session_id, kind, written_in) do nothing;
  if found then
    perform publish('outbox', 'push.queued', null);
  end if;
end $$;

create or replace function push_change() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform queue_push(hearer.session_id, 'change', new.appointment_id, new.changed_at)
    from push_audience hearer where hearer.participant_id = new.participant_id and hearer.changes;
  return null;
end $$;
create or replace trigger push after insert on appointment_change for each row
  when (new.matters_until is not null) execute function push_change();

-- A plan that only goes on after her last appointment is no news. One that adds others in between is.
create or replace function push_additions() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  earliest record;
begin
  for earliest in
    select distinct on (participant_id) id, participant_id, starts_at, updated_at from added
    where planned is not null and is_open(status) and starts_at > updated_at
    order by participant_id, starts_at
  loop
    perform queue_push(hearer.session_id, 'change', earliest.id, earliest.updated_at)
      from push_audience hearer
      where hearer.participant_id = earliest.participant_id and hearer.changes and exists (
        select from appointment a
        where a.participant_id = earliest.participant_id and a.starts_at > earliest.starts_at
          and a.planned is not null and a.written_in <> pg_current_xact_id()
      );
  end loop;
  return null;
end $$;
create or replace trigger push after insert on appointment referencing new table as added
  for each statement execute function push_additions();

-- Erasure leaves no history, yet her coming appointments no longer take place. The push names only the ended link.
create or replace function push_erasure() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform queue_push(hearer.session_id, 'change', hearer.link_id, write_time())
    from push_audience hearer
    where hearer.participant_id = old.id and hearer.changes and exists (
      select from appointment a
      where a.participant_id = old.id and is_open(a.status) and a.starts_at > write_time()
    );
  return old;
end $$;
create or replace trigger push before delete on participant for each row execute function push_erasure();

create or replace function push_messages() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  perform queue_push(session_id, 'message', id, sent_at)
    from (
      select hearer.session_id, added.id, added.sent_at
      from added join push_audience hearer using (participant_id) where hearer.messages
      union
      select hearer.session_id, added.id, added.sent_at
      from added join push_audience hearer using (facility_id) where hearer.messages and added.participant_id is null
    ) heard;
  return null;
end $$;
create or replace trigger push after insert on message referencing new table as added
  for each statement execute function push_messages();

-- A push that is queued in this very moment is dropped when it falls due.
create or replace function drop_pushes_of_session() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  delete from push where session_id = old.id;
  return null;
end $$;
create or replace trigger drop_pushes after delete on session for each row execute function drop_pushes_of_session();
