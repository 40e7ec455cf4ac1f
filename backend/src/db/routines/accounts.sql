-- Begins a write to the account's own rows. A facility's write reaches some of them too, by revoking or erasing, and
-- in another order. This side waits far less than the second after which PostgreSQL ends a deadlock, so that it is
-- never the facility's write that fails.
create or replace function lock_account(session_id uuid) returns void
language plpgsql security definer set search_path from current as $$
begin
  perform from account where id = current_account() for no key update;
  if not exists (select from session where id = session_id) then
    raise exception 'the session has ended' using errcode = 'RS401';
  end if;
  perform set_config('lock_timeout', '200ms', true);
end $$;
revoke execute on function lock_account from public;
grant execute on function lock_account to rehab_participant;

-- As `enter_as_participant`, for a calendar program, which has no session. Gives null for an unknown secret.
create or replace function enter_by_calendar(hash text, out language text) language plpgsql as $$
declare
  account uuid;
begin
  select c.account_id, c.language into account, language from calendar c where c.secret_hash = hash;
  perform set_config('rehab.account', coalesce(account::text, ''), true), set_config('role', 'rehab_participant', true);
end $$;
