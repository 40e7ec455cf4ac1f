-- The facility's figure as of when it last changed, plus the sessions attended since. Never below the attended
-- sessions, which stand right under this count in the app. PL/pgSQL keeps its plan from one request to the next.
create or replace function units_done(p programme) returns int language plpgsql stable as $$
begin
  return (
    select greatest(count(*), p.units_reported + count(*) filter (where a.starts_at > p.units_reported_at))
    from appointment a
    where a.programme_id = p.id and a.status = 'attended'
  );
end $$;

-- As the API gives it to participants and to the facility, apart from its standing.
create or replace view shown_programme with (security_invoker) as
  select p.id, p.facility_id as "facilityId", person.ref as "participantRef", type, prescription_no as "prescriptionNo",
    issued_on as "issuedOn", valid_from as "validFrom", valid_until as "validUntil", units_approved as "unitsApproved",
    cost_bearer as "costBearer", per_week as "perWeek", "group", units_done(p) as "unitsDone",
    iso(units_reported_at) as "unitsReportedAt", f.expiry_warn_days as "expiryWarnDays"
  from programme p
  join participant person on person.id = p.participant_id
  join facility f on f.id = p.facility_id;
grant select on shown_programme to rehab_participant, rehab_facility;

create or replace function list_programmes(account uuid) returns json language plpgsql stable as $$
begin
  return array_to_json(array(select p from shown_programme p order by "validFrom" desc, id));
end $$;
