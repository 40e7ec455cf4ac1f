-- All that a facility learns about accounts: which of its participants it can reach through the app.
create or replace function linked_participants() returns setof uuid
language sql stable security definer set search_path from current as $$
  select distinct participant_id from link where facility_id = current_facility()
$$;
revoke execute on function linked_participants from public;
grant execute on function linked_participants to rehab_facility;

-- The note that went with an appointment's last cancellation.
create or replace function cancel_note(participant uuid, appointment uuid) returns text
language plpgsql stable security definer set search_path from current as $$
begin
  return (
    select note from appointment_change
    where participant_id = participant and appointment_id = appointment and facility_id = current_facility()
      and after ->> 'status' = 'cancelled'
    order by version desc
    limit 1
  );
end $$;
revoke execute on function cancel_note from public;
grant execute on function cancel_note to rehab_facility;
