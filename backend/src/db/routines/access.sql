-- A request enters one of two restricted roles with an identity that lasts for its transaction.
-- Without an identity, no policy matches.

create or replace function current_account() returns uuid language sql stable
  return nullif(current_setting('rehab.account', true), '')::uuid;

create or replace function current_facility() returns uuid language sql stable
  return nullif(current_setting('rehab.facility', true), '')::uuid;

-- A routine that reads for an account takes this call as its first argument, so the role needs no round trip of its own.
-- It must be PL/pgSQL: a table in the calling statement itself would be read with the rights from before.
create or replace function enter_as_participant(session_id uuid) returns uuid language plpgsql as $$
declare
  account uuid;
  ignored text;
begin
  select account_id into account from session where id = session_id;
  if account is null then
    raise exception 'unknown session' using errcode = 'RS401';
  end if;
  -- An assignment skips the executor, which PERFORM would start.
  ignored := set_config('rehab.account', account::text, true);
  ignored := set_config('role', 'rehab_participant', true);
  return account;
end $$;

create or replace function enter_as_facility(facility_id uuid) returns void language sql as $$
  select set_config('rehab.facility', facility_id::text, true), set_config('role', 'rehab_facility', true)
$$;

-- Every write to a facility's bookings or rules takes this lock before any row lock. A facility's writes therefore
-- run one after another: none can deadlock, and its change feed is numbered in commit order.
create or replace function lock_facility(facility_id uuid) returns void language sql as $$
  select pg_advisory_xact_lock(hashtextextended(facility_id::text, 0))
$$;

-- It waits for a moment, so that two busy processes take turns fairly.
create or replace function try_lock_facility(facility_id uuid) returns boolean
language plpgsql set lock_timeout = '200ms' as $$
begin
  perform lock_facility(facility_id);
  return true;
exception when lock_not_available then
  return false;
end $$;

-- Whose lock a participant's change needs, in one round trip. Null if the appointment is not this account's.
create or replace function facility_of_appointment(session_id uuid, appointment_id uuid) returns uuid
language plpgsql as $$
declare
  account uuid := enter_as_participant(session_id);
begin
  return (select facility_id from appointment where id = appointment_id);
end $$;
