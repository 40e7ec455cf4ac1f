-- An appointment's history. Triggers write it, so that no command can change an appointment without a trace.

-- The server's time, for a write that has no row to carry it.
create or replace function write_time() returns timestamptz language sql stable
  return coalesce(nullif(current_setting('rehab.now', true), '')::timestamptz, now());

-- The fields that a history follows, as the API spells them.
create or replace function appointment_facts(a appointment, facility_address text) returns jsonb language sql stable as $$
  select jsonb_build_object(
    'startsAt', iso(a.starts_at), 'endsAt', iso(a.ends_at), 'title', a.title, 'trainerName', a.trainer_name,
    'locationName', a.location_name, 'locationAddress', coalesce(a.location_address, facility_address),
    'status', a.status, 'cancelReason', a.cancel_reason,
    'excused', a.excused_at is not null, 'excuseReason', a.excuse_reason
  )
$$;

create or replace function participant_change_kind(was appointment, becomes appointment) returns text
language sql immutable
  return case
    when becomes.status = 'cancelled' then 'cancelled'
    when was.status = 'cancelled' then 'rebooked'
    when becomes.slot_id is distinct from was.slot_id then 'rescheduled'
    when becomes.excused_at is not null then 'excused'
    else 'excuse_withdrawn'
  end;

-- Until when a facility's change could send someone to the wrong place, or keep them away. Null if it cannot.
create or replace function change_matters_until(was appointment, becomes appointment) returns timestamptz
language sql immutable as $$
  select case
    when greatest(was.starts_at, becomes.starts_at) > becomes.updated_at
      and (is_open(becomes.status) or (becomes.status = 'cancelled' and is_open(was.status)))
    then greatest(was.starts_at, becomes.starts_at)
  end
$$;

create or replace function stamp_write() returns trigger language plpgsql as $$
begin
  new.written_in := pg_current_xact_id();
  return new;
end $$;
create or replace trigger stamp_write before insert or update on appointment
  for each row execute function stamp_write();

create or replace function remember_change() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  address text := (select address from facility where id = new.facility_id);
  -- The desk may enter a cancellation on the participant's behalf.
  hers boolean := current_account() is not null
    or (new.changed_by = 'participant' and new.status = 'cancelled' and old.status <> 'cancelled');
begin
  -- An excuse is the participant's own word about one session at one time.
  if new.starts_at <> old.starts_at or new.status = 'cancelled' then
    new.excused_at := null;
    new.excuse_reason := null;
  elsif current_facility() is not null then
    new.excused_at := old.excused_at;
    new.excuse_reason := old.excuse_reason;
  end if;

  if new.version > old.version then
    insert into appointment_change (
      participant_id, appointment_id, facility_id, version, kind, changed_by, changed_at, note, matters_until,
      before, after
    )
      select new.participant_id, new.id, new.facility_id, new.version,
        case when hers then participant_change_kind(old, new) else 'edited' end,
        case when hers then 'participant' else 'facility' end, new.updated_at, new.note,
        case when hers is not true then change_matters_until(old, new) end,
        coalesce(jsonb_object_agg(was.key, was.value), '{}'), coalesce(jsonb_object_agg(was.key, facts -> was.key), '{}')
      from jsonb_each(appointment_facts(old, address)) was, appointment_facts(new, address) facts
      where was.value <> facts -> was.key
      having count(*) > 0 or hers;
  end if;
  new.note := null;
  return new;
end $$;
create or replace trigger remember_change before update on appointment
  for each row execute function remember_change();

-- Appointments without an address of their own are held at the facility's.
create or replace function remember_new_address() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  at timestamptz := write_time();
begin
  with affected as (
    update appointment set version = version + 1, changed_by = 'facility', updated_at = at
    where facility_id = new.id and location_address is null and is_open(status) and starts_at > at
    returning participant_id, id, version, starts_at
  )
  insert into appointment_change (
    participant_id, appointment_id, facility_id, version, kind, changed_by, changed_at, matters_until, before, after
  )
    select participant_id, id, new.id, version, 'edited', 'facility', at, starts_at,
      jsonb_build_object('locationAddress', old.address), jsonb_build_object('locationAddress', new.address)
    from affected
    order by starts_at;
  return null;
end $$;
create or replace trigger remember_new_address after update of address on facility
  for each row when (old.address <> new.address) execute function remember_new_address();

-- Leaves only the word that it went, for lists that are fetched by cursor.
create or replace function forget_appointment(participant uuid, appointment uuid) returns void language plpgsql as $$
begin
  delete from appointment_change where participant_id = participant and appointment_id = appointment and kind <> 'removed';
  update appointment_change set before = '{}', matters_until = null
    where participant_id = participant and appointment_id = appointment;
  delete from appointment_seen
    where link_id = any(array(select id from link where participant_id = participant)) and appointment_id = appointment;
end $$;

create or replace function forget_removed_appointments(at timestamptz) returns void language plpgsql as $$
begin
  perform forget_appointment(participant_id, appointment_id)
  from appointment_change
  where kind = 'removed' and before <> '{}' and (before ->> 'endsAt')::timestamptz <= at;
end $$;

create or replace function remember_removal() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  at timestamptz := write_time();
begin
  -- Inserts nothing where the participant is being erased.
  insert into appointment_change (
    participant_id, appointment_id, facility_id, version, kind, changed_by, changed_at, matters_until, before, after
  )
    select p.id, old.id, f.id, old.version + 1, 'removed', 'facility', at,
      case when is_open(old.status) and old.starts_at > at then old.starts_at end, appointment_facts(old, f.address), '{}'
    from participant p
    join facility f on f.id = p.facility_id
    where p.id = old.participant_id;
  if found and old.ends_at <= at then
    perform forget_appointment(old.participant_id, old.id);
  end if;
  return null;
end $$;
create or replace trigger remember_removal after delete on appointment
  for each row execute function remember_removal();

-- What changed before an account had the link is no news to it.
create or replace function see_earlier_changes() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  insert into appointment_seen (link_id, appointment_id, version)
    select new.id, appointment_id, max(version)
    from appointment_change
    where participant_id = new.participant_id and not (kind = 'removed' and before = '{}')
    group by appointment_id;
  return null;
end $$;
create or replace trigger see_earlier_changes after insert on link for each row execute function see_earlier_changes();
