import { Migrator, sql } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { StartError } from '../errors';
import type { Db } from './tables';

const FOLDER = new URL('./migrations/', import.meta.url);

// Roles belong to the cluster and are missing from a database dump, so this runs at every start.
const ENSURE_ROLES = `
do $$
declare
  name text;
  may_enter text := case when current_setting('server_version_num')::int >= 160000 then 'SET' else 'MEMBER' end;
begin
  perform pg_advisory_xact_lock(hashtext('rehab roles'));
  -- A NOINHERIT login does not get the rights on the schema that come with owning the database.
  if not has_schema_privilege('public', 'create') then
    set local role pg_database_owner;
    grant all on schema public to session_user with grant option;
    set local role none;
  end if;
  foreach name in array array['rehab_participant', 'rehab_facility'] loop
    begin
      if not exists (select from pg_roles where rolname = name) then
        execute format('create role %I nologin', name);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    begin
      if not pg_has_role(name, may_enter) then
        execute format('grant %I to current_user', name);
      end if;
    exception when unique_violation then null;
    end;
  end loop;
end $$`;

async function getMigrations() {
  const entries = (await readdir(FOLDER)).map((file) => {
    const up = async (db: Db) => void (await sql.raw(await readFile(new URL(file, FOLDER), 'utf8')).execute(db));
    return [file, { up }] as const;
  });
  return Object.fromEntries(entries);
}

/** Safe when several processes start at once: the migrator holds a lock and one transaction. */
export async function migrate(db: Db) {
  try {
    await sql.raw(ENSURE_ROLES).execute(db);
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message || String(Reflect.get(cause, 'code')) : cause;
    throw new StartError(`DATABASE_URL: cannot use the database and its two roles (${reason}). See docs/operators.md.`);
  }
  const { error } = await new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
