import { sql } from 'kysely';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, expect, inject } from 'vitest';
import { createDatabase } from '../../../testing/postgres-cluster';
import { startRelay } from '../../../testing/push-relay';
import { SECRETS } from '../../../testing/server-process';
import { openEmbedded } from '../../src/db/embedded';
import { openPostgres } from '../../src/db/postgres';
import { startServer } from '../../src/server';
import { startMailServer } from './mail-server';

/** Tuesday 1 June 2027, 10:00 German time. */
export const START = Date.parse('2027-06-01T08:00:00Z');

/** Fails a test whose reply has other fields than its schema states, or which causes a 500. */
function checkReplies(app, faults) {
  app.addHook('onSend', async (request, reply, payload) => {
    if (reply.statusCode >= 500 && !String(payload).includes('"facility_busy"'))
      faults.push(`${request.url}: ${reply.statusCode}`);
    const responses = request.routeOptions.schema?.response ?? {};
    const schema = responses[reply.statusCode] ?? (reply.statusCode >= 400 ? responses['4xx'] : undefined);
    if (!schema || !payload) return;
    try {
      expect(schema.parse(JSON.parse(payload))).toEqual(JSON.parse(payload));
    } catch (error) {
      faults.push(`${request.url}: ${error}`);
    }
  });
}

async function beforeFirstStart({ DATABASE_URL, DATA_DIR }, work) {
  const engine = DATABASE_URL ? openPostgres(DATABASE_URL, console) : await openEmbedded(DATA_DIR);
  const client = await engine.pool.connect();
  await work(client);
  client.release();
  await engine.close();
}

/** The real server for one test file: on PostgreSQL under `npm run test:postgres`, else on the embedded database. */
export function useServer({ start = START, env = {}, restore = undefined } = {}) {
  const faults = [];
  const dataDir = mkdtempSync(join(tmpdir(), 'rehab-test-'));
  const server = { now: start, log: [], dataDir };
  let running;
  let settings;

  async function boot() {
    running = await startServer({
      env: settings,
      now: () => server.now,
      logTo: { write: (line) => server.log.push(line) },
      prepare: (app) => checkReplies(app, faults),
    });
    const { app, services, jobs, address } = running;
    Object.assign(server, { app, services, url: address, db: services.db, runJobs: jobs.runAll });
  }

  beforeAll(async () => {
    server.mail = await startMailServer();
    server.relay = await startRelay();
    const database = inject('postgres') ? { DATABASE_URL: (await createDatabase(inject('postgres'))).url } : {};
    const addresses = {
      PUBLIC_URL: `${inject('postgres') ? 'https' : 'http'}://termine.example.org`,
      SMTP_URL: server.mail.url,
      PUSH_RELAY_URL: server.relay.url,
    };
    settings = { ...SECRETS, ...addresses, ...database, PORT: '0', DATA_DIR: dataDir, ...env };
    if (restore) await beforeFirstStart(settings, restore);
    await boot();
  });
  beforeEach(() => void (server.now = start));
  afterEach(() => expect(faults.splice(0), server.log.join('')).toEqual([]));
  afterAll(async () => {
    await running?.stop();
    await server.mail.stop();
    server.relay.stop();
    rmSync(dataDir, { recursive: true });
  });

  server.query = async (text) => (await sql.raw(text).execute(server.db.withoutPlugins())).rows;
  server.tables = async () =>
    (
      await server.query(
        "select tablename from pg_tables where schemaname = 'public' and tablename !~ '^(kysely|applied)_' order by 1",
      )
    ).map(({ tablename }) => tablename);
  /** Every row of every table, as text. */
  server.dump = async () => {
    const dump = {};
    for (const table of await server.tables()) {
      dump[table] = (await server.query(`select to_jsonb(t)::text as row from ${table} t order by 1`)).map(
        ({ row }) => row,
      );
    }
    return dump;
  };
  server.restart = async () => {
    await running.stop();
    await boot();
  };
  return server;
}
