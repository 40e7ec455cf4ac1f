-- The one definition of the slots that an appointment may move to. Plain SQL, so the planner inlines it.
-- Without an appointment, it gives the slots that clash with none of the participant's.
create or replace function qualifying_slots(appointment_id uuid, programme_id uuid, held_slot_id uuid, at timestamptz)
returns setof slot language sql stable as $$
  select s.*
  from (
    select facility_id, lower("group") as "group",
      valid_from::timestamp at time zone 'Europe/Berlin' as opens,
      (valid_until + 1)::timestamp at time zone 'Europe/Berlin' as closes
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
    -- This depends on the arguments alone, so it is worked out once, and only if a slot gets this far.
    and not tstzrange(s.starts_at, s.ends_at) && (
      select coalesce(range_agg(tstzrange(other.starts_at, other.ends_at)), '{}')
      from appointment other
      where other.participant_id = (select participant_id from programme where id = qualifying_slots.programme_id)
        and other.id is distinct from appointment_id
        and other.status <> 'cancelled'
        and other.ends_at > at
    )
$$;

-- PL/pgSQL, so that a query which never calls it does not pay for setting up its search.
create function has_alternative(appointment_id uuid, programme_id uuid, held_slot_id uuid, at timestamptz)
returns boolean language plpgsql stable as $$
begin
  return exists (select from qualifying_slots(appointment_id, programme_id, held_slot_id, at));
end $$;

-- Appointments as the API shows them, with the facts that their allowed actions are decided from.
create or replace function shown_appointments(at timestamptz)
returns table (id uuid, starts_at timestamptz, shown json) language sql stable as $$
  -- A slot that clashes with nothing is an alternative for all of a programme's appointments, which saves their searches.
  with for_all as materialized (
    select pr.id as programme_id, (select s.id from qualifying_slots(null, pr.id, null, at) s limit 1) as slot_id
    from programme pr
  )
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
    'hasAlternative', a.starts_at > at and (
      (select nullif(slot_id, a.slot_id) from for_all where programme_id = a.programme_id) is not null
      or has_alternative(a.id, a.programme_id, a.slot_id, at)
    )
  )
  from appointment a
  join participant p on p.id = a.participant_id
  join facility f on f.id = a.facility_id
$$;
