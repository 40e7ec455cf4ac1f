-- The one way for a participant to reach a row that no link leads to yet.
create or replace function redeem_code(hash text, at timestamptz, out was text, out participant uuid)
language plpgsql security definer set search_path from current as $$
declare
  code app_code;
begin
  select * into code from app_code where code_hash = hash for update;
  was := code.status;
  if code.status = 'issued' then
    participant := code.participant_id;
    update app_code set status = 'redeemed', redeemed_by = current_account(), redeemed_at = at where id = code.id;
    insert into link (account_id, facility_id, participant_id, created_at)
      values (current_account(), code.facility_id, code.participant_id, at)
      on conflict do nothing;
  end if;
end $$;
revoke execute on function redeem_code from public;
grant execute on function redeem_code to rehab_participant;

create or replace function unlink_revoked_code() returns trigger language plpgsql security definer set search_path from current as $$
begin
  delete from link where account_id = new.redeemed_by and participant_id = new.participant_id;
  return null;
end $$;
create or replace trigger unlink after update of status on app_code for each row
  when (old.status = 'redeemed' and new.status = 'revoked') execute function unlink_revoked_code();
