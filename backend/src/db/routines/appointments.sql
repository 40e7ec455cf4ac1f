create or replace function iso(instant timestamptz) returns text language sql stable
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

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

-- With its sign-out check, in one round trip.
create or replace function list_appointments(session_id uuid, at timestamptz, since timestamptz, before timestamptz)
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
