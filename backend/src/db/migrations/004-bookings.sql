-- Every write to a facility's bookings or rules takes this lock before any row lock. A facility's writes therefore
-- run one after another: none can deadlock, and its change feed is numbered in commit order.
create function lock_facility(facility_id uuid) returns void language sql as $$
  select pg_advisory_xact_lock(hashtextextended(facility_id::text, 0))
$$;

-- The one definition of the slots that an appointment may move to. Plain SQL, so the planner inlines it.
create function qualifying_slots(appointment_id uuid, programme_id uuid, held_slot_id uuid, at timestamptz)
returns setof slot language sql stable as $$
  select s.*
  from (
    select facility_id, lower("group") as "group",
      valid_from::timestamp at time zone 'Europe/Berlin' as opens,
      (valid_until + 1)::timestamp at time zone 'Europe/Berlin' as closes,
      (
        select coalesce(range_agg(tstzrange(other.starts_at, other.ends_at)), '{}')
        from appointment other
        where other.participant_id = programme.participant_id
          and other.id <> appointment_id
          and other.status <> 'cancelled'
          and other.ends_at > at
      ) as busy
    from programme
    where id = programme_id
    -- Keeps the planner from merging this into the join, where it would be worked out for every slot.
    offset 0
  ) p
  join slot s on s.facility_id = p.facility_id
  where s.starts_at > at
    and s.starts_at >= p.opens
    and s.starts_at < p.closes
    and not s.cancelled
    and s.held + s.booked_elsewhere < s.capacity
    and s.id is distinct from held_slot_id
    and (s."group" is null or p."group" is null or lower(s."group") = p."group")
    and not tstzrange(s.starts_at, s.ends_at) && p.busy
$$;

create function iso(instant timestamptz) returns text language sql stable
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Appointments as the API shows them, with the facts that their allowed actions are decided from.
create function shown_appointments(at timestamptz)
returns table (id uuid, starts_at timestamptz, shown json) language sql stable as $$
  select a.id, a.starts_at, json_build_object(
    'appointment', json_build_object(
      'id', a.id, 'programmeId', a.programme_id, 'facilityId', a.facility_id, 'participantRef', p.ref,
      'slotId', a.slot_id, 'startsAt', iso(a.starts_at), 'endsAt', iso(a.ends_at), 'title', a.title,
      'trainerName', a.trainer_name, 'locationName', a.location_name,
      'locationAddress', coalesce(a.location_address, f.address), 'status', a.status,
      'previousStartsAt', iso(a.previous_starts_at), 'movedBy', a.moved_by, 'changedBy', a.changed_by,
      'cancelReason', a.cancel_reason, 'updatedAt', iso(a.updated_at), 'version', a.version
    ),
    'allowsCancel', f.allows_cancel,
    'cancelDeadlineHours', f.cancel_deadline_hours,
    'rescheduleDeadlineHours', f.reschedule_deadline_hours,
    'hasAlternative', a.starts_at > at and exists (select from qualifying_slots(a.id, a.programme_id, a.slot_id, at))
  )
  from appointment a
  join participant p on p.id = a.participant_id
  join facility f on f.id = a.facility_id
$$;

create function count_places() returns trigger language plpgsql security definer set search_path from current as $$
declare
  given_up uuid := case when old.status <> 'cancelled' then old.slot_id end;
  taken uuid := case when new.status <> 'cancelled' then new.slot_id end;
  overfull boolean;
begin
  if given_up is not distinct from taken then
    return null;
  end if;
  if given_up is not null then
    update slot set held = held - 1 where id = given_up;
  end if;
  if taken is not null then
    update slot set held = held + 1 where id = taken returning held + booked_elsewhere > capacity into overfull;
  end if;
  -- The backstop behind the lock. A facility may overfill its own slot.
  if overfull and current_account() is not null then
    raise exception 'a participant cannot overfill a slot' using errcode = 'check_violation';
  end if;
  return null;
end $$;
create trigger count_places after insert or update of slot_id, status or delete on appointment
  for each row execute function count_places();

create function record_participant_change() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  moved boolean := new.status = 'rescheduled';
  next_number int;
begin
  update facility_private set change_count = change_count + 1 where facility_id = new.facility_id
    returning change_count into next_number;
  insert into participant_change (
    facility_id, number, participant_id, kind, changed_at, appointment_id, appointment_ref, version,
    starts_at, slot_ref, previous_starts_at, previous_slot_ref, cancel_reason
  ) values (
    new.facility_id, next_number, new.participant_id, new.status, new.updated_at, new.id, new.ref, new.version,
    new.starts_at, (select ref from slot where id = new.slot_id),
    case when moved then old.starts_at end, (select ref from slot where moved and id = old.slot_id), new.cancel_reason
  );
  perform publish('participant:' || new.participant_id, 'appointment.changed', new.id),
    publish('desk:' || new.facility_id, 'appointment.changed', new.id),
    publish('members:' || new.facility_id, 'slots.changed', new.facility_id);
  return null;
end $$;
create trigger record_participant_change after update on appointment for each row
  when (current_account() is not null) execute function record_participant_change();

-- The facility's figure as of when it last changed, plus the sessions attended since.
create function units_done(p programme) returns int language sql stable as $$
  select coalesce(p.units_reported, 0) + count(*)::int
  from appointment a
  where a.participant_id = p.participant_id and a.programme_id = p.id and a.status = 'attended'
    and a.starts_at > coalesce(p.units_reported_at, '-infinity')
$$;

-- The two reads that every screen depends on, each with its sign-out check, in one round trip.

create function list_appointments(session_id uuid, at timestamptz, since timestamptz, before timestamptz)
returns json language plpgsql as $$
declare
  account uuid := enter_as_participant(session_id);
begin
  return (
    select coalesce(json_agg(shown order by starts_at, id), '[]')
    from shown_appointments(at)
    where starts_at >= since and starts_at < before
  );
end $$;

-- Null if the appointment is not this account's.
create function list_slots(session_id uuid, at timestamptz, appointment_id uuid) returns text language plpgsql as $$
declare
  account uuid := enter_as_participant(session_id);
begin
  return (
    select (
      select coalesce('[' || string_agg(row_to_json(offered)::text, ',') || ']', '[]')
      from (
        select s.id, iso(s.starts_at) as "startsAt", iso(s.ends_at) as "endsAt", s.title,
          s.trainer_name as "trainerName", s.location_name as "locationName",
          coalesce(s.location_address, f.address) as "locationAddress",
          s.capacity - s.held - s.booked_elsewhere as "freePlaces"
        from qualifying_slots(a.id, a.programme_id, a.slot_id, at) s
        order by s.starts_at, s.id
      ) offered
    )
    from appointment a
    join facility f on f.id = a.facility_id
    where a.id = appointment_id
  );
end $$;
