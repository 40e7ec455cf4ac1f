-- A list's cursor is the snapshot that the list was read in, so a write that commits late is still news to it.
-- Make the cursor and read the rows in one statement or one STABLE function.

create or replace function short_digest(content text) returns text language sql immutable
  return left(md5(coalesce(content, '')), 16);

-- Covers all that changes a list without writing its rows: the account's links, and the list's own `frame`.
-- Transaction numbers mean nothing after a restore, which makes new tables, or a failover, which has another start time.
create or replace function cursor_seal(snapshot text, frame text) returns text language plpgsql stable as $$
begin
  return short_digest(concat_ws(
    ' ', snapshot, frame, array(select id from link order by id),
    'link'::regclass::oid, extract(epoch from pg_postmaster_start_time())
  ));
end $$;

create or replace function new_cursor(frame text) returns text language sql stable
  return pg_current_snapshot()::text || '.' || cursor_seal(pg_current_snapshot()::text, frame);

-- Null for a cursor that no longer holds, or never did: the list is then answered whole.
create or replace function cursor_snapshot(given text, frame text) returns pg_snapshot language plpgsql stable as $$
declare
  snapshot text := split_part(given, '.', 1);
begin
  if given is not null and split_part(given, '.', 2) = cursor_seal(snapshot, frame) then
    return snapshot::pg_snapshot;
  end if;
  return null;
end $$;

-- The lower bound is for the index. The upper one leaves out restored rows, which keep another cluster's numbers.
create or replace function written_since(written_in xid8, snapshot pg_snapshot) returns boolean language sql stable
  return written_in >= pg_snapshot_xmin(snapshot)
    and written_in < pg_snapshot_xmax(pg_current_snapshot())
    and not pg_visible_in_snapshot(written_in, snapshot);
