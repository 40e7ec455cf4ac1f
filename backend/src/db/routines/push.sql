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

-- Which device hears about which participant, and of what. Read both when a push is queued and when it is sent.
create or replace view push_audience as
  select d.id as device_id, l.account_id, l.facility_id, l.participant_id, p.reminder_hours, p.changes, p.messages
  from link l
  join notification_prefs p on p.account_id = l.account_id and p.enabled
  join device_token d on d.account_id = l.account_id;

-- One push a device, for the earliest of however many appointments changed.
create or replace function queue_change_pushes(appointment_ids uuid[], at timestamptz)
returns void language sql security definer set search_path from current as $$
  insert into push (device_id, kind, subject_id, due_at, expires_at)
    select distinct on (hearer.device_id) hearer.device_id, 'change', a.id, at, at + interval '24 hours'
    from appointment a
    join push_audience hearer on hearer.participant_id = a.participant_id and hearer.changes
    where a.id = any(appointment_ids) and a.facility_id = current_facility()
    order by hearer.device_id, a.starts_at;
  select publish('outbox', 'push.queued', null);
$$;

create or replace function queue_message_pushes(message_id uuid)
returns void language sql security definer set search_path from current as $$
  insert into push (device_id, kind, subject_id, due_at, expires_at)
    select distinct hearer.device_id, 'message', m.id, m.sent_at, m.sent_at + interval '24 hours'
    from message m
    join push_audience hearer on hearer.facility_id = m.facility_id and hearer.messages
    where m.id = message_id and m.facility_id = current_facility()
      and (m.participant_id is null or m.participant_id = hearer.participant_id);
  select publish('outbox', 'push.queued', null);
$$;

revoke execute on function queue_change_pushes, queue_message_pushes from public;
grant execute on function queue_change_pushes, queue_message_pushes to rehab_facility;
