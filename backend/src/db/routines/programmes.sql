-- The facility's figure as of when it last changed, plus the sessions attended since.
create or replace function units_done(p programme) returns int language sql stable as $$
  select coalesce(p.units_reported, 0) + count(*)::int
  from appointment a
  where a.participant_id = p.participant_id and a.programme_id = p.id and a.status = 'attended'
    and a.starts_at > coalesce(p.units_reported_at, '-infinity')
$$;
