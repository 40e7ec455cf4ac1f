create or replace function programme_end(p programme) returns timestamptz language sql stable
  return (p.valid_until + 1)::timestamp at time zone 'Europe/Berlin';

-- A cancelled appointment remembers its slot, but holds no place in it.
create or replace function held_slot(a appointment) returns uuid language sql immutable
  return case when a.status <> 'cancelled' then a.slot_id end;

-- Open appointments up to the prescription's end count as booked. Past ones do too, unless the facility's figure of
-- units done is newer than they are.
create or replace function has_units_left(p programme) returns boolean language plpgsql stable as $$
begin
  return p.units_approved is null or p.units_approved > units_done(p) + (
    select count(*)
    from appointment a
    where a.programme_id = p.id and is_open(a.status)
      and a.starts_at > coalesce(p.units_reported_at, '-infinity') and a.starts_at < programme_end(p)
  );
end $$;

-- The one definition of the slots that an appointment may take. Plain SQL, so the planner inlines it.
-- Without an appointment, it gives the slots that clash with none of the participant's.
create or replace function qualifying_slots(appointment_id uuid, programme_id uuid, held_slot_id uuid, at timestamptz)
returns setof slot language sql stable as $$
  select s.*
  from (
    select facility_id, type, lower("group") as "group",
      valid_from::timestamp at time zone 'Europe/Berlin' as opens,
      programme_end(programme) as closes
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
    and (s.type is null or s.type = p.type)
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
create or replace function has_alternative(appointment_id uuid, programme_id uuid, held_slot_id uuid, at timestamptz)
returns boolean language plpgsql stable as $$
begin
  return exists (select from qualifying_slots(appointment_id, programme_id, held_slot_id, at));
end $$;

-- Those of a programme's coming or cancelled appointments for which a slot qualifies.
create or replace function with_alternative(p programme, only_id uuid, at timestamptz)
returns uuid[] language plpgsql stable as $$
begin
  return array(
    select a.id
    from appointment a
    where a.programme_id = p.id and a.id = coalesce(only_id, a.id)
      and (a.starts_at > at or a.status = 'cancelled') and has_alternative(a.id, p.id, held_slot(a), at)
    order by a.id
  );
end $$;

-- Null if the appointment is not this account's. Empty where no slot could be taken, since an app that does not know
-- the facility's setting would offer them.
create or replace function list_slots(account uuid, at timestamptz, appointment_id uuid) returns text
language plpgsql stable as $$
begin
  return (
    select (
      select coalesce('[' || string_agg(row_to_json(offered)::text, ',') || ']', '[]')
      from (
        select s.id, iso(s.starts_at) as "startsAt", iso(s.ends_at) as "endsAt", s.title,
          s.trainer_name as "trainerName", s.location_name as "locationName",
          coalesce(s.location_address, f.address) as "locationAddress",
          s.capacity - s.held - s.booked_elsewhere as "freePlaces"
        from qualifying_slots(a.id, a.programme_id, held_slot(a), at) s
        where case when a.status <> 'cancelled' then f.allows_reschedule
          else f.allows_rebooking and (select has_units_left(p) from programme p where p.id = a.programme_id) end
        order by s.starts_at, s.id
      ) offered
    )
    from appointment a
    join facility f on f.id = a.facility_id
    where a.id = appointment_id
  );
end $$;
