-- A request enters one of two restricted roles with an identity that lasts for its transaction.
-- Without an identity, no policy matches.

create or replace function current_account() returns uuid language sql stable
  return nullif(current_setting('rehab.account', true), '')::uuid;

create or replace function current_facility() returns uuid language sql stable
  return nullif(current_setting('rehab.facility', true), '')::uuid;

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
