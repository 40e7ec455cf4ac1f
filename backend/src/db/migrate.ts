import { Migrator, sql } from 'kysely';
import { readdir, readFile } from 'node:fs/promises';
import { StartError } from '../errors';
import { plainHash } from '../secrets';
import type { Db } from './tables';

// Roles belong to the cluster and are missing from a database dump, so this runs at every start.
export const ENSURE_ROLES = `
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

// A process of the earlier release may still be serving. Taking locks one by one during the work would deadlock with
// its requests, so all are taken beforehand: first the table that a participant's request begins with.
const LOCK_TABLES = `
do $$
declare
  names text := (
    select string_agg(oid::regclass::text, ', ' order by relname <> 'session', relkind)
    from pg_class
    where relnamespace = 'public'::regnamespace and relkind in ('r', 'v')
      and pg_get_userbyid(relowner) = current_user and relname !~ '^(kysely|applied)_'
  );
begin
  while names is not null loop
    begin
      set local lock_timeout = '2s';
      execute 'lock ' || names;
      set local lock_timeout to default;
      return;
    exception when lock_not_available or deadlock_detected then
      perform pg_sleep(2);
    end;
  end loop;
end $$`;

async function runAlone(tx: Db, scripts: string[]) {
  for (const script of [LOCK_TABLES, ...scripts]) await sql.raw(script).execute(tx);
}

interface SqlFile {
  name: string;
  text: string;
}

async function readSqlFiles(folderName: string): Promise<SqlFile[]> {
  const folder = new URL(`./${folderName}/`, import.meta.url);
  const names = (await readdir(folder)).sort();
  return Promise.all(names.map(async (name) => ({ name, text: await readFile(new URL(name, folder), 'utf8') })));
}

async function applyMigrations(db: Db, files: SqlFile[]) {
  const migrations = Object.fromEntries(
    files.map(({ name, text }) => [name, { up: (tx: Db) => runAlone(tx, [text]) }]),
  );
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}

/** All together, since they call each other, and after every new migration too, which may have dropped one. */
function applyRoutines(db: Db, routines: SqlFile[], migrations: SqlFile[]) {
  const digest = plainHash(JSON.stringify([routines, migrations.length]));
  return db.transaction().execute(async (tx) => {
    // A second process waits for this row, and then finds nothing to do.
    const { numAffectedRows } =
      await sql`update applied_routines set digest = ${digest} where digest <> ${digest}`.execute(tx);
    if (!numAffectedRows) return;
    // A function may call one from a later file.
    await sql`set local check_function_bodies = off`.execute(tx);
    await runAlone(
      tx,
      routines.map(({ text }) => text),
    );
  });
}

/** Safe when several processes start at once: each step holds a lock and is one transaction. */
export async function migrate(db: Db) {
  try {
    await sql.raw(ENSURE_ROLES).execute(db);
  } catch (cause) {
    const reason = cause instanceof Error ? cause.message || String(Reflect.get(cause, 'code')) : cause;
    throw new StartError(`DATABASE_URL: cannot use the database and its two roles (${reason}). See docs/operators.md.`);
  }
  const migrations = await readSqlFiles('migrations');
  await applyMigrations(db.withoutPlugins(), migrations);
  await applyRoutines(db, await readSqlFiles('routines'), migrations);
}
