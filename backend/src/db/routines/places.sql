create or replace function count_places() returns trigger language plpgsql security definer set search_path from current as $$
declare
  given_up uuid := held_slot(old);
  taken uuid := held_slot(new);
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
create or replace trigger count_places after insert or update of slot_id, status or delete on appointment
  for each row execute function count_places();
