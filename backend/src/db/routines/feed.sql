-- A restored database has forgotten the numbers that it gave after the dump, but a reader may have seen them, and
-- would skip them. So there the count leaps to the clock's milliseconds, which no earlier number can have reached.
create or replace function next_change_number(facility uuid) returns bigint language plpgsql as $$
declare
  here text := database_identity();
  next_number bigint;
begin
  update facility_private
  set counted_in = here, change_count = greatest(
    change_count + 1,
    case when counted_in is distinct from here then extract(epoch from clock_timestamp()) * 1000 end
  )
  where facility_id = facility
  returning change_count into next_number;
  return next_number;
end $$;

create or replace function record_participant_change() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  change_kind text := participant_change_kind(old, new);
  moved boolean := change_kind in ('rescheduled', 'rebooked');
begin
  insert into participant_change (
    facility_id, number, participant_id, kind, changed_at, appointment_id, appointment_ref, version,
    starts_at, slot_ref, previous_starts_at, previous_slot_ref, cancel_reason
  ) values (
    new.facility_id, next_change_number(new.facility_id), new.participant_id, change_kind, new.updated_at,
    new.id, new.ref, new.version, new.starts_at, (select ref from slot where id = new.slot_id),
    case when moved then old.starts_at end, (select ref from slot where moved and id = old.slot_id),
    coalesce(new.cancel_reason, new.excuse_reason)
  );
  perform publish('participant:' || new.participant_id, 'appointment.changed', new.id),
    publish('desk:' || new.facility_id, 'appointment.changed', new.id),
    publish('members:' || new.facility_id, 'slots.changed', new.facility_id);
  return null;
end $$;
create or replace trigger record_participant_change after update on appointment for each row
  when (is_participants_change(old, new)) execute function record_participant_change();
