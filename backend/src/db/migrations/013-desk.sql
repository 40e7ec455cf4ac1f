-- A message to several participants is a row for each. The further rows name the first, whose id withdraws them all.
alter table message add column sent_with uuid;
grant delete on message to rehab_facility;

-- Differs in a database that was restored from a dump: it is in another cluster, or its tables were made anew.
-- A column's default needs it, so it cannot wait for the routines.
create function database_identity() returns text language sql stable
  return (pg_control_system()).system_identifier || ' ' || 'facility'::regclass::oid;

-- The database in which the change feed last counted. A dump of an earlier release has no such mark, but its restore
-- wrote the rows in the very transaction that made their table.
alter table facility_private add column counted_in text;
update facility_private set counted_in = database_identity()
  where not xmin = (select xmin from pg_type where oid = 'facility_private'::regtype);
alter table facility_private alter counted_in set default database_identity(), alter change_count type bigint;
alter table participant_change alter number type bigint;
