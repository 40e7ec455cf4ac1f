-- The facility's figure as of when it last changed, plus the sessions attended since. Never below the attended
-- sessions, which stand right under this count in the app. PL/pgSQL keeps its plan from one request to the next.
create or replace function units_done(p programme) returns int language plpgsql stable as $$
begin
  return (
    select greatest(count(*), p.units_reported + count(*) filter (where a.starts_at > p.units_reported_at))
    from appointment a
    where a.participant_id = p.participant_id and a.programme_id = p.id and a.status = 'attended'
  );
end $$;
