import pg from 'pg';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createDatabase, runSql } from '../../../testing/postgres-cluster';
import { seed } from '../../../testing/seed';
import { SECRETS } from '../../../testing/server-process';
import { createSessionTokens } from '../../src/accounts/session-tokens';
import { addRoutes, createApp } from '../../src/app';
import { isoTypes } from '../../src/db/engine';
import { migrate } from '../../src/db/migrate';
import { PLANNER_OPTIONS } from '../../src/db/postgres';
import { createQueryBuilder } from '../../src/db/query-builder';
import { Hub } from '../../src/events/hub';
import { DAY, HOUR, iso, newFacility, programme, slot } from '../support/client';
import { deploy } from '../support/deployment';

const GROWING = [
  'appointment',
  'appointment_change',
  'appointment_seen',
  'slot',
  'programme',
  'participant',
  'link',
  'session',
  'account',
  'message',
];
const REPORT_PLANS = [
  'log_min_duration=0',
  'log_nested_statements=on',
  'log_analyze=on',
  'log_level=notice',
  'log_format=json',
];

const stepsOf = (plan) => [plan, ...(plan.Plans ?? []).flatMap(stepsOf)];

/** The real routes, on a connection that reports the plan of each statement, also within functions and triggers. */
async function explainedApp(adminUrl, steps) {
  const options = ['session_preload_libraries=auto_explain', ...REPORT_PLANS.map((name) => `auto_explain.${name}`)];
  const pool = new pg.Pool({
    connectionString: adminUrl,
    max: 1,
    types: isoTypes,
    options: [PLANNER_OPTIONS, ...options].join(' -c '),
  });
  pool.on('connect', (client) =>
    client.on('notice', ({ message }) => {
      const explained = JSON.parse(message.slice(message.indexOf('{')));
      steps.push(...stepsOf(explained.Plan).map((step) => ({ ...step, query: explained['Query Text'] })));
    }),
  );
  onTestFinished(() => pool.end());
  const app = createApp({}, process.stderr);
  const tokens = createSessionTokens(SECRETS.SECRET, Date.now);
  const settings = { publicUrl: 'https://termine.example.org' };
  await addRoutes(app, { db: createQueryBuilder(pool), settings, tokens, now: Date.now, log: app.log }, new Hub());
  onTestFinished(() => app.close());
  return (sessionId) => async (method, path, body?) => {
    const headers = { authorization: `Bearer ${tokens.issue(sessionId, Date.now() + DAY)}` };
    const reply = await app.inject({ method, url: `/api${path}`, headers, body });
    expect(reply.statusCode, reply.body).toBeLessThan(300);
    return reply.body && reply.json();
  };
}

async function migratedDatabase() {
  const database = await createDatabase(inject('postgres'));
  const db = createQueryBuilder(new pg.Pool({ connectionString: database.url }));
  await migrate(db);
  await db.destroy();
  return database;
}

test("an account's requests reach every growing table through an index condition", async () => {
  const { url, adminUrl } = await migratedDatabase();
  const accounts = await seed(adminUrl, { facilities: 200, participants: 50, appointments: 10 });
  expect(await runSql(url, 'select count(*)::int from appointment')).toEqual([{ count: 100_000 }]);
  await runSql(url, 'update facility set allows_rebooking = true');

  const steps = [];
  const callerFor = await explainedApp(adminUrl, steps);
  // More than five, after which PostgreSQL may go over to a statement's generic plan.
  for (const { sessionId } of accounts.slice(0, 8)) {
    const call = callerFor(sessionId);
    for (const path of ['/account', '/links', '/programmes', '/messages', '/sync']) await call('GET', path);
    const { cursor } = await call('GET', '/appointments');
    const { appointments } = await call('GET', `/appointments?from=${iso(Date.now() + 2 * DAY)}`);
    const { id, slotId } = appointments.find(({ actions }) => actions.cancel.allowed);
    const one = `/appointments/${id}`;
    await call('GET', one);
    const { slots } = await call('GET', `${one}/slots`);
    await call('POST', `${one}/reschedule`, { slotId: slots.findLast(({ freePlaces }) => freePlaces > 0).id });
    await call('POST', `${one}/cancel`);
    await call('POST', `${one}/rebook`, { slotId });
    await call('POST', '/appointments/seen', { seen: [{ id, version: 2 }] });
    expect((await call('GET', `/appointments?${new URLSearchParams({ cursor })}`)).appointments).toMatchObject([
      { id },
    ]);
  }

  const scans = steps.filter((step) => GROWING.includes(step['Relation Name']) && /Scan/.test(step['Node Type']));
  expect(new Set(scans.map((scan) => scan['Relation Name']))).toEqual(new Set(GROWING));
  // A condition on the time alone would walk through the appointments of every facility.
  const unbounded = scans.filter((scan) => !/id = /.test(scan['Index Cond'] ?? scan['Recheck Cond'] ?? ''));
  expect([
    ...new Set(unbounded.map((scan) => `${scan['Node Type']} on ${scan['Relation Name']}: ${scan.query}`)),
  ]).toEqual([]);
});

test('a sync after ten years does not read all appointments again for each prescription', async () => {
  const { adminUrl } = await migratedDatabase();
  const young = new Set(
    (await seed(adminUrl, { facilities: 20, participants: 100, appointments: 50 })).map(({ sessionId }) => sessionId),
  );
  const accounts = await seed(adminUrl, { facilities: 1, participants: 10, appointments: 1000 });
  const steps = [];
  const call = (await explainedApp(adminUrl, steps))(accounts.find(({ sessionId }) => !young.has(sessionId)).sessionId);
  const { cursor } = (await call('GET', '/sync')).appointments;

  steps.length = 0;
  const { programmes } = await call('GET', `/sync?${new URLSearchParams({ appointmentCursor: cursor })}`);
  const rowsRead = steps
    .filter((step) => step['Relation Name'] === 'appointment')
    .map((scan) => (scan['Actual Rows'] + (scan['Rows Removed by Filter'] ?? 0)) * scan['Actual Loops']);
  expect(programmes.programmes).toHaveLength(20);
  expect(rowsRead.reduce((sum, rows) => sum + rows)).toBeLessThan(3000);
});

test('an import that outgrows the tables renews their statistics, and a small one does not', async () => {
  const { on, query, stop } = await deploy(inject('postgres'), 1);
  onTestFinished(stop);
  for (const table of ['slot', 'appointment']) await query(`alter table ${table} set (autovacuum_enabled = off)`);

  async function knownRowsAfterImporting(count) {
    const facility = await newFacility(on(0).url);
    const slots = Array.from({ length: count }, (_, n) => slot(`S${n}`, Date.now() + (n + 1) * HOUR));
    const appointments = slots.map(({ ref }) => ({ ref, programmeRef: 'V', slotRef: ref }));
    await facility.write({ programmes: [programme('V', 'P')], slots, appointments });
    const known = await query(`select reltuples from pg_class where relname in ('slot', 'appointment')`);
    return known.map(({ reltuples }) => Math.max(reltuples, 0));
  }
  expect(await knownRowsAfterImporting(10)).toEqual([0, 0]);
  expect(await knownRowsAfterImporting(1000)).toEqual([1010, 1010]);
});
