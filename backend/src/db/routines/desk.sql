-- All that a facility learns about accounts: which of its participants it can reach through the app.
create or replace function linked_participants() returns setof uuid
language sql stable security definer set search_path from current as $$
  select distinct participant_id from link where facility_id = current_facility()
$$;
revoke execute on function linked_participants from public;
grant execute on function linked_participants to rehab_facility;
