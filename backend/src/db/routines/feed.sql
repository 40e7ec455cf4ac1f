create or replace function record_participant_change() returns trigger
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
create or replace trigger record_participant_change after update on appointment for each row
  when (current_account() is not null) execute function record_participant_change();
