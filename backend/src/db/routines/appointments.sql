-- Appointments as the API shows them. Their JSON is written here, and the server adds the allowed actions unparsed.
-- It is made with row_to_json, which takes a fraction of the time of json_build_object.

create or replace function iso(instant timestamptz) returns text language sql stable
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

create or replace function is_open(status text) returns boolean language sql immutable
  return status in ('confirmed', 'rescheduled');

create or replace function shown_changes()
returns table (participant_id uuid, appointment_id uuid, version int, shown json) language sql stable as $$
  select c.participant_id, c.appointment_id, c.version, row_to_json(shown)
  from appointment_change c, lateral (
    select c.version, c.kind, iso(c.changed_at) as "changedAt", c.changed_by as "changedBy", c.note,
      case when c.kind = 'removed' then '{}' else c.before end as before, c.after
  ) shown
$$;

-- `rest` has every field that the allowed actions do not depend on.
create or replace function shown_appointments()
returns table (id uuid, programme_id uuid, status text, starts_at timestamptz, excused boolean, rest text)
language sql stable as $$
  select a.id, a.programme_id, a.status, a.starts_at, a.excused_at is not null, row_to_json(rest)::text
  from link l
  join participant p on p.id = l.participant_id
  join facility f on f.id = l.facility_id
  join appointment a on a.participant_id = l.participant_id,
  lateral (
    select a.facility_id as "facilityId", p.ref as "participantRef", a.slot_id as "slotId", iso(a.ends_at) as "endsAt",
      a.title, a.trainer_name as "trainerName", a.location_name as "locationName",
      coalesce(a.location_address, f.address) as "locationAddress", iso(a.previous_starts_at) as "previousStartsAt",
      a.moved_by as "movedBy", a.changed_by as "changedBy", a.cancel_reason as "cancelReason",
      a.excuse_reason as "excuseReason", iso(a.updated_at) as "updatedAt", a.version,
      case when a.changed_by is null then '{}' else array(
        select c.shown from shown_changes() c
        where c.participant_id = a.participant_id and c.appointment_id = a.id order by c.version
      ) end as history,
      case when a.changed_by is null then '{}' else array(
        select s.version from appointment_seen s where s.link_id = l.id and s.appointment_id = a.id order by s.version
      ) end as "seenVersions"
  ) rest
$$;

-- Removed appointments that have not ended, and whose removal the account has not seen.
create or replace function removed_appointments(at timestamptz) returns setof jsonb language sql stable as $$
  select r.before || jsonb_build_object(
    'id', r.appointment_id, 'facilityId', r.facility_id, 'version', r.version, 'seenVersions', seen.versions,
    'participantRef', (select ref from participant where id = r.participant_id),
    'history', array(select c.shown from shown_changes() c where c.appointment_id = r.appointment_id order by c.version)
  )
  from appointment_change r, lateral (
    select array(select s.version from appointment_seen s where s.appointment_id = r.appointment_id order by 1) as versions
  ) seen
  where r.kind = 'removed' and r.before <> '{}' and (r.before ->> 'endsAt')::timestamptz > at
    and r.version <> all(seen.versions)
  order by r.before ->> 'startsAt', r.appointment_id
$$;

-- For each programme, what the actions of its appointments are decided from. `only_id` narrows it to one appointment.
create or replace function booking_terms(at timestamptz, only_id uuid default null)
returns table (
  programme_id uuid, running boolean, rules json, has_units_left boolean, slot_for_all boolean, with_own_slot uuid[]
) language sql stable as $$
  select pr.id, programme_end(pr) > at, row_to_json(rules),
    f.allows_rebooking and programme_end(pr) > at and has_units_left(pr), shortcut.found,
    case when shortcut.found or programme_end(pr) <= at then '{}' else with_alternative(pr, only_id, at) end
  from programme pr
  join facility f on f.id = pr.facility_id,
  lateral (
    select f.allows_cancel as "allowsCancel", f.allows_reschedule as "allowsReschedule",
      f.allows_rebooking as "allowsRebooking", f.accepts_late_notice as "acceptsLateNotice",
      f.cancel_deadline_hours as "cancelDeadlineHours", f.reschedule_deadline_hours as "rescheduleDeadlineHours",
      iso(programme_end(pr)) as "programmeEndsAt", f.address
  ) rules,
  -- A slot that clashes with nothing is an alternative for all of a programme's appointments, which saves their searches.
  -- This assumes that no rule depends on which appointment moves, beyond its own time and slot, which both clash here.
  -- A rule such as "in the same week" would break it, and the booking model's test with it.
  lateral (select programme_end(pr) > at and has_alternative(null, pr.id, null, at) as found offset 0) shortcut
$$;

-- The first row is the list's head, in `rest`, and each further row an appointment. STABLE, so that all are of one
-- snapshot. Pass `enter_as_participant(...)` as the account, and the sign-out check needs no round trip of its own.
create or replace function list_appointments(
  account uuid, at timestamptz, since timestamptz, before timestamptz, given_cursor text
) returns table (id uuid, "programmeId" uuid, status text, "startsAt" text, excused boolean, rest text)
language plpgsql stable as $$
declare
  programmes record;
  last_read pg_snapshot;
  removed jsonb[] := '{}';
  gone uuid[] := '{}';
  news uuid[];
begin
  select coalesce(json_agg(t), '[]') as terms,
    array_agg(t.programme_id) filter (where t.running) as running,
    string_agg(t.programme_id || t.rules::text, '') as frame,
    short_digest(string_agg(t.has_units_left::text, '')) as units,
    short_digest(string_agg(t.slot_for_all || t.with_own_slot::text, '')) as offers
  into programmes
  from (select * from booking_terms(at) order by programme_id) t;

  if exists (select from appointment_change c where c.kind = 'removed' and c.before <> '{}') then
    removed := array(select * from removed_appointments(at));
  end if;

  last_read := cursor_snapshot(given_cursor, concat(since, before, programmes.frame));
  if last_read is not null then
    gone := array(
      select c.appointment_id from appointment_change c where c.kind = 'removed' and written_since(c.written_in, last_read)
    );
    news := array(select a.id from appointment a where written_since(a.written_in, last_read))
      || array(select s.appointment_id from appointment_seen s where written_since(s.written_in, last_read));
    -- Actions also change without a write to their appointment, as units and places are used up or come free.
    if split_part(given_cursor, '.', 3) <> programmes.units or split_part(given_cursor, '.', 4) <> programmes.offers then
      news := news || array(
        select a.id from appointment a where a.programme_id = any(programmes.running) and a.status = 'cancelled'
      );
    end if;
    if split_part(given_cursor, '.', 4) <> programmes.offers then
      news := news || array(select a.id from appointment a where a.starts_at > at);
    end if;
  end if;

  rest := json_build_object(
    'terms', programmes.terms, 'complete', last_read is null, 'gone', gone, 'removed', removed,
    'cursor', concat_ws('.', new_cursor(concat(since, before, programmes.frame)), programmes.units, programmes.offers)
  );
  return next;

  if last_read is null then
    return query select a.id, a.programme_id, a.status, iso(a.starts_at), a.excused, a.rest
      from shown_appointments() a where a.starts_at >= since and a.starts_at < before order by a.starts_at, a.id;
  elsif news <> '{}' then
    return query select a.id, a.programme_id, a.status, iso(a.starts_at), a.excused, a.rest
      from (select distinct unnest(news)) wanted (id),
        -- Keeps the planner from reading all of the participant's appointments to find these few.
        lateral (select * from shown_appointments() one where one.id = wanted.id offset 0) a
      order by a.starts_at, a.id;
  end if;
end $$;
