-- Begins a write to the account's own rows. A facility's write reaches some of them too, by revoking or erasing, and
-- in another order. This side waits far less than the second after which PostgreSQL ends a deadlock, so that it is
-- never the facility's write that fails.
create or replace function enter_locked_account(session_id uuid) returns uuid language plpgsql as $$
begin
  perform from account where id = (select account_id from session where id = session_id) for no key update;
  perform set_config('lock_timeout', '200ms', true);
  -- Only now, since the session may have ended during the wait.
  return enter_as_participant(session_id);
end $$;

-- As `enter_as_participant`, for a calendar program, which has no session. Gives null for an unknown secret.
create or replace function enter_by_calendar(hash text, out language text) language plpgsql as $$
declare
  account uuid;
begin
  select c.account_id, c.language into account, language from calendar c where c.secret_hash = hash;
  perform set_config('rehab.account', coalesce(account::text, ''), true), set_config('role', 'rehab_participant', true);
end $$;

create or replace function read_account(account uuid) returns json language plpgsql stable as $$
begin
  return (
    select row_to_json(shown) from (
      select id, email, email_verified as "emailVerified", iso(created_at) as "createdAt",
        exists (select from calendar) as "hasCalendar"
      from account
    ) shown
  );
end $$;

create or replace function read_prefs(account uuid) returns json language plpgsql stable as $$
begin
  return coalesce(
    (
      select row_to_json(shown)
      from (select enabled, reminder_hours as "reminderHours", changes, messages from notification_prefs) shown
    ),
    '{"enabled": false, "reminderHours": 3, "changes": true, "messages": true}'
  );
end $$;
