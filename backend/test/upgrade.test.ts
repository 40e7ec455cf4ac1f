// A database that release 0.1.0 filled, opened by today's server. Each migration that changes data adds a test here.
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { ENSURE_ROLES } from '../src/db/migrate';
import clients from './fixtures/release-0.1.0/clients.json';
import { caller, ok, PASSWORD, times } from './support/client';
import { useServer } from './support/test-server';

const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');
const DUMP = read('fixtures/release-0.1.0/database.sql');
const TABLES = [...DUMP.matchAll(/^CREATE TABLE public\.(?!kysely)(\w+)/gm)].map(([, table]) => table);

/** The server empties these as it starts. What was in them is checked where it arrives. */
const OUTBOXES = ['mail', 'push'];

const released = {};
const server = useServer({
  start: Date.parse('2027-06-01T07:55:30Z'),
  async restore(database) {
    await database.query(ENSURE_ROLES);
    await database.query(DUMP);
    for (const table of TABLES) {
      released[table] = (await database.query(`select to_jsonb(t) as row from public.${table} t`)).rows;
    }
  },
});
const helga = () => caller(server.url, clients.token);
const desk = () => caller(server.url, clients.key);
const pathOf = (ref) =>
  `/appointments/${clients.replies['/facility/appointments'].appointments.find((row) => row.ref === ref).id}`;

test.each(TABLES.filter((table) => !OUTBOXES.includes(table)))('%s keeps every row and value', async (table) => {
  const rows = await server.query(`select to_jsonb(t) as row from ${table} t`);
  expect(released[table]).not.toEqual([]);
  expect(rows).toHaveLength(released[table].length);
  for (const { row } of released[table]) expect(rows).toContainEqual({ row: expect.objectContaining(row) });
});

test.each(Object.entries(clients.replies))('%s still says all that it said', async (path, reply) => {
  expect(await ok((path.startsWith('/facility') ? desk() : helga()).get(path))).toMatchObject(reply);
});

test('every function, view and trigger is one that a routine file defines', async () => {
  const files = readdirSync(new URL('../src/db/routines', import.meta.url));
  const defined = files.flatMap((file) =>
    [...read(`../src/db/routines/${file}`).matchAll(/^create or replace \w+ (\w+)/gm)].map(([, name]) => name),
  );
  const present = await server.query(`
    select proname as name from pg_proc where pronamespace = 'public'::regnamespace
    union all select viewname from pg_views where schemaname = 'public'
    union all select tgname from pg_trigger where not tgisinternal`);
  const neededByAColumnDefault = 'database_identity';
  expect(present.map(({ name }) => name).sort()).toEqual([...defined, neededByAColumnDefault].sort());
});

test.each([
  ['untouched', []],
  ['moved-by-her', [{ changedBy: 'participant', before: times('2027-06-05T08:00Z') }]],
  ['cancelled-by-her', [{ changedBy: 'participant', after: { status: 'cancelled', cancelReason: 'illness' } }]],
  ['moved-by-desk', [{ changedBy: 'facility', before: times('2027-06-07T08:00Z') }]],
  ['cancelled-by-desk', [{ changedBy: 'facility', after: { status: 'cancelled' } }]],
  ['new-trainer', [{ changedBy: 'facility', kind: 'edited' }]],
  ['moved-then-cancelled', [{ kind: 'rescheduled' }, { kind: 'cancelled' }]],
])('the appointment %s has the history that it could show before', async (ref, history) => {
  const shown = await ok(helga().get(pathOf(ref)));
  expect(shown).toMatchObject({ history, seenVersions: shown.changedBy === 'participant' ? [shown.version] : [] });
});

test('the facility has the rules that it had', async () => {
  const unchanged = { allowsReschedule: true, allowsRebooking: false, acceptsLateNotice: false };
  expect(await ok(desk().get('/facility'))).toMatchObject(unchanged);
});

test('waiting mail and pushes go out, each once', async () => {
  server.now += 10 * 60_000;
  await server.runJobs();
  await server.runJobs();
  const kinds = server.relay.received.map(({ data }) => data.body.kind);
  expect(kinds.sort()).toEqual(['change', 'message', 'message', 'reminder']);
  expect(server.mail.to('neu@example.org')).toHaveLength(1);
  await ok(caller(server.url).post('/auth/verify', { token: clients.mailToken }));
});

test('the same list again changes nothing', async () => {
  expect(await ok(desk().put('/facility/records', clients.list))).toMatchObject({ created: 0, updated: 0 });
});

test('her password and an unused code work, and the feed goes on where its reader stopped', async () => {
  await ok(caller(server.url).post('/auth/sign-in', { email: clients.email, password: PASSWORD }));
  await ok(helga().post('/links', { code: clients.unusedCode }));
  await ok(helga().post(`${pathOf('untouched')}/cancel`, { version: 1 }));
  const { changes } = await ok(desk().get(`/facility/changes?after=${clients.replies['/facility/changes'].next}`));
  expect(changes).toMatchObject([{ kind: 'cancelled', appointmentRef: 'untouched' }]);
});

test('reopening a slot that was cancelled before brings its participant back', async () => {
  await ok(desk().put('/facility/records', { slots: [{ ref: 'S4', version: 2, cancelled: false }] }));
  expect((await ok(helga().get(pathOf('cancelled-by-desk')))).status).toBe('confirmed');
});

test('the routines are applied at a start only if they have changed', async () => {
  const isCurrent = async () =>
    (await server.query("select prosrc from pg_proc where proname = 'enter_as_facility'"))[0].prosrc !== '';
  await server.query("create or replace function enter_as_facility(facility_id uuid) returns void language sql as ''");
  await server.restart();
  expect(await isCurrent()).toBe(false);
  await server.query("update applied_routines set digest = 'of other files'");
  await server.restart();
  expect(await isCurrent()).toBe(true);
});
