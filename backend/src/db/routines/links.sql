create or replace view shown_facility with (security_invoker) as
  select id, name, address, phone_public as "phonePublic", allows_cancel as "allowsCancel",
    allows_reschedule as "allowsReschedule", allows_rebooking as "allowsRebooking",
    accepts_late_notice as "acceptsLateNotice", cancel_deadline_hours as "cancelDeadlineHours",
    reschedule_deadline_hours as "rescheduleDeadlineHours", expiry_warn_days as "expiryWarnDays"
  from facility;
grant select on shown_facility to rehab_participant;

create or replace function list_links(account uuid) returns json language plpgsql stable as $$
begin
  return json_build_object(
    'links', array(
      select json_build_object(
        'id', l.id, 'participantRef', p.ref, 'label', l.label, 'createdAt', iso(l.created_at), 'facility', f
      )
      from link l
      join participant p on p.id = l.participant_id
      join shown_facility f on f.id = l.facility_id
      order by l.created_at, l.id
    ),
    'ended', array(
      select json_build_object(
        'id', id, 'participantRef', participant_ref, 'label', label,
        'facility', json_build_object('id', facility_id, 'name', facility_name, 'phonePublic', facility_phone)
      )
      from ended_link
      order by facility_name, id
    )
  );
end $$;

-- The one way for a participant to reach a row that no link leads to yet. Gives the participant that the account is
-- linked to through this code, also when it was linked before: the first reply may have been lost.
create or replace function redeem_code(hash text, at timestamptz, out was text, out participant uuid)
language plpgsql security definer set search_path from current as $$
declare
  code app_code;
begin
  -- All of the participant's codes: revoking another one must either see this one redeemed, or finish first.
  perform from app_code
    where (facility_id, participant_id) = (select facility_id, participant_id from app_code where code_hash = hash)
    order by id for update;
  select * into code from app_code where code_hash = hash;
  was := code.status;
  if code.status = 'issued' then
    update app_code set status = 'redeemed', redeemed_by = current_account(), redeemed_at = at where id = code.id
      returning * into code;
    insert into link (account_id, facility_id, participant_id, created_at)
      values (current_account(), code.facility_id, code.participant_id, at)
      on conflict do nothing;
    delete from ended_link ended using participant p
      where p.id = code.participant_id and ended.account_id = current_account()
        and (ended.facility_id, ended.participant_ref) = (p.facility_id, p.ref);
  end if;
  if code.status = 'redeemed' and code.redeemed_by = current_account() then
    select participant_id into participant from link
      where account_id = current_account() and participant_id = code.participant_id;
  end if;
end $$;
revoke execute on function redeem_code from public;
grant execute on function redeem_code to rehab_participant;

-- A link lasts while its account holds any code for it that is not revoked.
create or replace function unlink_revoked_code() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  delete from link where account_id = new.redeemed_by and participant_id = new.participant_id
    and not exists (
      select from app_code other
      where other.redeemed_by = new.redeemed_by and other.participant_id = new.participant_id
        and other.status = 'redeemed'
    );
  return null;
end $$;
create or replace trigger unlink after update of status on app_code for each row
  when (old.status = 'redeemed' and new.status = 'revoked') execute function unlink_revoked_code();

-- Where the link goes because the participant was erased, there is no number left to note.
create or replace function note_ended_link() returns trigger
language plpgsql security definer set search_path from current as $$
begin
  insert into ended_link (id, account_id, facility_id, participant_ref, label, facility_name, facility_phone)
    select old.id, old.account_id, f.id, (select ref from participant where id = old.participant_id), old.label,
      f.name, f.phone_public
    from facility f where f.id = old.facility_id;
  return null;
end $$;
create or replace trigger note_ended after delete on link for each row
  when (current_facility() is not null) execute function note_ended_link();
