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

-- Until when a facility's change could send someone to the wrong place, or keep them away. Null if it cannot.
create or replace function change_matters_until(was appointment, becomes appointment, changed jsonb) returns timestamptz
language sql immutable as $$
  select case
    when greatest(was.starts_at, becomes.starts_at) > becomes.updated_at and case
      when is_open(becomes.status) then not is_open(was.status) or changed - 'status' <> '{}'
      else becomes.status = 'cancelled' and is_open(was.status)
    end
    then greatest(was.starts_at, becomes.starts_at)
  end
$$;

-- Once a statement, since an import changes tens of thousands of rows.
create or replace function remember_changes() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  with pairs as materialized (
    select was::appointment as was, becomes::appointment as becomes,
      (select address from facility where id = becomes.facility_id) as address
    -- The plan is made for the first statement and kept. A full join is never a nested loop, which suits only a few rows.
    from old_rows was full join new_rows becomes on becomes.id = was.id
  ), compared as materialized (
    select was, becomes, is_participants_change(was, becomes) as hers,
      appointment_facts(was, address) as old_facts, appointment_facts(becomes, address) as new_facts
    from pairs
    where (becomes).version > (was).version
  ), changes as materialized (
    select was, becomes, hers, old_facts - same as before, new_facts - same as after
    from compared, lateral (
      select array(select key from jsonb_object_keys(old_facts) key where old_facts -> key = new_facts -> key) offset 0
    ) unchanged (same)
    where hers or old_facts <> new_facts
  )
  insert into appointment_change (
    participant_id, appointment_id, facility_id, version, kind, changed_by, changed_at, note, matters_until,
    before, after
  )
    select (becomes).participant_id, (becomes).id, (becomes).facility_id, (becomes).version,
      case when hers then participant_change_kind(was, becomes) else 'edited' end,
      case when hers then 'participant' else 'facility' end, (becomes).updated_at,
      case when current_account() is null then (becomes).note end,
      case when not hers then change_matters_until(was, becomes, after) end, before, after
    from changes
    -- That it took place as planned is no change, and would be nearly all of the history.
    where not (after = '{"status": "attended"}' and is_open((was).status) and (was).starts_at <= (becomes).updated_at);
  return null;
end $$;
create or replace trigger remember_changes after update on appointment
  referencing old table as old_rows new table as new_rows for each statement execute function remember_changes();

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
    from affected;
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
      case when is_open(old.status) and old.starts_at > at and not is_still_booked(
        old.participant_id, old.starts_at, old.title, coalesce(old.location_address, f.address)
      ) then old.starts_at end,
      appointment_facts(old, f.address), '{}'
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

-- Nor is its own change. The lock passes over a link that another device is removing just now.
create or replace function see_own_change() returns trigger language plpgsql as $$
begin
  insert into appointment_seen (link_id, appointment_id, version)
    select id, new.appointment_id, new.version
    from link
    where account_id = current_account() and participant_id = new.participant_id
    for key share;
  return null;
end $$;
create or replace trigger see_own_change after insert on appointment_change for each row
  when (current_account() is not null) execute function see_own_change();
