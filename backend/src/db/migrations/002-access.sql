-- Who sees what. A request enters one of two restricted roles with an identity that lasts for its transaction.
-- Without an identity, no policy matches.

create function current_account() returns uuid language sql stable
  return nullif(current_setting('rehab.account', true), '')::uuid;

create function current_facility() returns uuid language sql stable
  return nullif(current_setting('rehab.facility', true), '')::uuid;

create function enter_as_participant(session_id uuid) returns uuid language plpgsql as $$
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

create function enter_as_facility(facility_id uuid) returns void language sql as $$
  select set_config('rehab.facility', facility_id::text, true), set_config('role', 'rehab_facility', true)
$$;

do $$
declare
  name text;
begin
  for name in select tablename from pg_tables where schemaname = current_schema() loop
    execute format('alter table %I enable row level security', name);
  end loop;
  execute format('grant usage on schema %I to rehab_participant, rehab_facility', current_schema());
end $$;

-- Participant: the account's own rows.

grant select (id, email, email_verified, created_at), delete on account to rehab_participant;
create policy own on account to rehab_participant using (id = current_account());

grant select, update (expires_at), delete on session to rehab_participant;
create policy own on session to rehab_participant using (account_id = current_account());

grant select, update (label), delete on link to rehab_participant;
create policy own on link to rehab_participant using (account_id = current_account());

grant select (facility_id, redeemed_at) on app_code to rehab_participant;
create policy redeemed on app_code to rehab_participant using (redeemed_by = current_account());

grant select, insert, update on notification_prefs to rehab_participant;
create policy own on notification_prefs to rehab_participant using (account_id = current_account());

grant select on device_token, reminder to rehab_participant;
create policy own on device_token to rehab_participant using (account_id = current_account());
create policy own on reminder to rehab_participant using (account_id = current_account());

grant select, insert on message_read to rehab_participant;
create policy own on message_read to rehab_participant using (account_id = current_account());

-- Participant: what the account's links lead to. `link` has its own policy, so these subqueries see only its links.
-- `= any(array(...))` runs once and drives the index; EXISTS or IN would be tested against every row.

grant select on facility, participant, programme, slot, appointment, participant_change, message to rehab_participant;
grant update (
  slot_id, starts_at, ends_at, title, trainer_name, location_name, location_address, status, previous_starts_at,
  moved_by, changed_by, cancel_reason, touched_by_participant, updated_at, version
) on appointment to rehab_participant;

create policy linked on facility to rehab_participant using (id = any(array(select facility_id from link)));
create policy linked on slot to rehab_participant using (facility_id = any(array(select l.facility_id from link l)));
create policy linked on participant to rehab_participant using (id = any(array(select participant_id from link)));
create policy linked on programme to rehab_participant
  using (participant_id = any(array(select l.participant_id from link l)));
create policy linked on appointment to rehab_participant
  using (participant_id = any(array(select l.participant_id from link l)));
create policy linked on participant_change to rehab_participant
  using (participant_id = any(array(select l.participant_id from link l)));
create policy linked on message to rehab_participant using (
  facility_id = any(array(select l.facility_id from link l))
  and (participant_id is null or participant_id = any(array(select l.participant_id from link l)))
);

-- Facility: its own records, and nothing about accounts.

grant select, update on facility to rehab_facility;
create policy own on facility to rehab_facility using (id = current_facility());

grant select (facility_id), update (key_hash) on facility_private to rehab_facility;
grant select, insert, update, delete on participant, programme, slot, appointment to rehab_facility;
grant select, insert on message to rehab_facility;
grant select on participant_change to rehab_facility;
grant select (id, facility_id, participant_id, status, issued_at, redeemed_at),
  insert (code_hash, facility_id, participant_id, issued_at), update (status) on app_code to rehab_facility;

create policy own on facility_private to rehab_facility using (facility_id = current_facility());
create policy own on participant to rehab_facility using (facility_id = current_facility());
create policy own on programme to rehab_facility using (facility_id = current_facility());
create policy own on slot to rehab_facility using (facility_id = current_facility());
create policy own on appointment to rehab_facility using (facility_id = current_facility());
create policy own on participant_change to rehab_facility using (facility_id = current_facility());
create policy own on message to rehab_facility using (facility_id = current_facility());
create policy own on app_code to rehab_facility using (facility_id = current_facility());
