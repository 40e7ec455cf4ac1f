-- What every write to an appointment goes through, and whose change it counts as.

-- The desk may enter a cancellation on the participant's behalf, or correct one of its own to be hers.
create or replace function is_participants_change(was appointment, becomes appointment) returns boolean
language sql stable
  return current_account() is not null or (
    becomes.status = 'cancelled' and becomes.changed_by = 'participant'
      and (was.status <> 'cancelled' or was.changed_by = 'facility')
  ) is true;

create or replace function participant_change_kind(was appointment, becomes appointment) returns text
language sql immutable
  return case
    when becomes.status = 'cancelled' then 'cancelled'
    when was.status = 'cancelled' then 'rebooked'
    when becomes.slot_id is distinct from was.slot_id then 'rescheduled'
    when becomes.excused_at is not null then 'excused'
    else 'excuse_withdrawn'
  end;

create or replace function stamp_write() returns trigger language plpgsql as $$
begin
  new.written_in := pg_current_xact_id();
  return new;
end $$;
create or replace trigger stamp_write before insert or update on appointment
  for each row execute function stamp_write();

-- An excuse is the participant's own word about one time. It ends with that time, and no list can undo or revive it.
create or replace function guard_excuse() returns trigger language plpgsql as $$
begin
  if new.starts_at <> old.starts_at or new.status = 'cancelled' then
    new.excused_at := null;
    new.excuse_reason := null;
  elsif current_facility() is not null then
    new.excused_at := old.excused_at;
    new.excuse_reason := old.excuse_reason;
  end if;
  return new;
end $$;
create or replace trigger guard_excuse before update on appointment
  for each row when (coalesce(old.excused_at, new.excused_at) is not null) execute function guard_excuse();
