import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './free-port';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/** Debian keeps the server's programs off the PATH. */
export function postgresProgram(name: string) {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER).sort().reverse() : [];
  const folders = process.env.POSTGRES_BIN
    ? [process.env.POSTGRES_BIN]
    : versions.map((version) => join(DEBIAN_FOLDER, version, 'bin'));
  return folders.map((folder) => join(folder, name)).find(existsSync) ?? name;
}

export async function runSql<Row extends pg.QueryResultRow>(url: string, text: string, values?: unknown[]) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database whose login is no superuser, as in production. */
export async function createDatabase(adminUrl: string) {
  const name = `rehab_${randomUUID().slice(0, 8)}`;
  await runSql(adminUrl, `create database ${name} owner rehab`);
  const asAdmin = adminUrl.replace(/postgres$/, name);
  return { url: asAdmin.replace('postgres@', 'rehab@'), adminUrl: asAdmin };
}

/** A throw-away PostgreSQL on loopback. */
export async function startCluster(settings: string[] = []) {
  const folder = mkdtempSync(join(tmpdir(), 'rehab-postgres-'));
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(postgresProgram(name), ['-D', folder, ...args], { ...user, cwd: folder });

  const port = await freePort();
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    'max_connections=300',
    ...settings,
  ];
  const start = () =>
    run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', options.map((option) => `-c ${option}`).join(' '));
  const stop = () => run('pg_ctl', 'stop', '-w', '-m', 'immediate');
  await run('initdb', '-U', 'postgres', '--auth=trust', '--encoding=UTF8', '--locale=C.UTF-8', '--no-sync');
  await start();

  const adminUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  await runSql(adminUrl, 'create role rehab login noinherit createrole');
  return {
    adminUrl,
    start,
    stop,
    async remove() {
      await stop();
      rmSync(folder, { recursive: true });
    },
  };
}
