// One facility must not hurt another. Whatever blocks here stays until the test lifts it, so nothing hangs on speed.
import pg from 'pg';
import { afterAll, beforeAll, beforeEach, expect, inject, onTestFinished, test } from 'vitest';
import { runSql } from '../../../testing/postgres-cluster';
import { startServerProcess } from '../../../testing/server-process';
import { caller, DAY, ok, slot } from '../support/client';
import { deploy, NEXT_WEEK, range } from '../support/deployment';
import { startFaultyLink } from '../support/faulty-link';

let site, a, b;
beforeAll(async () => void (site = await deploy(inject('postgres'), 1)));
afterAll(() => site.stop());
const populate = (count) => site.populate(count, [slot('S0', NEXT_WEEK)], () => 'S0');
beforeEach(async () => {
  [a, b] = [await populate(2), await populate(1)];
});

/** Runs the statement in a transaction that stays open. */
async function hold(statement) {
  const client = new pg.Client(site.database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; ${statement}`);
  return client;
}
const holdLockOf = ({ facility }) => hold(`select lock_facility('${facility.id}')`);

async function waitingConnections() {
  const waiting = "select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'";
  return (await runSql(site.database.adminUrl, waiting)).length;
}

const cancelOnce = ({ post, id }) => post(`/appointments/${id}/cancel`);
const longList = ({ list }, count = 600) => ({
  ...list,
  slots: range(count).map((n) => slot(`S${n}`, NEXT_WEEK + n * DAY)),
});

test('more wait for one facility than the pool holds: others go on, and they are told to try again', async () => {
  const crowd = await populate(20);
  const lock = await holdLockOf(crowd);
  const cancellations = Promise.all(crowd.people.map(cancelOnce));
  await expect.poll(waitingConnections).toBeGreaterThan(0);

  expect(await b.people[0].appointments()).toHaveLength(1);
  await ok(cancelOnce(b.people[0]));
  await ok(caller(site.on(0).url).get('/health'));
  expect(await waitingConnections()).toBeLessThan(2);

  for (const { status, code, headers } of await cancellations) {
    expect([status, code, headers.has('retry-after')]).toEqual([503, 'facility_busy', true]);
  }
  await lock.query('commit');
  await ok(cancelOnce(crowd.people[0]));
  expect((await crowd.facility.slot('S0')).booked).toBe(19);
});

test('a dry run, a refused import and an unchanged one need no lock', async () => {
  const list = longList(a);
  await a.facility.write(list);
  await holdLockOf(a);
  const changed = { ...list, appointments: [{ ref: 'A0', slotRef: 'S1' }] };
  expect(await ok(a.facility.put('/facility/records?dryRun=true', changed))).toMatchObject({ updated: 1 });
  expect((await a.facility.put('/facility/records', { ...list, appointments: [{ ref: 'new' }] })).status).toBe(400);
  expect(await a.facility.write(list)).toMatchObject({ created: 0, updated: 0 });
});

test('an import does not undo what happened between its planning and its turn', async () => {
  const list = longList(a);
  list.slots[0].trainerName = 'Timo';
  const lock = await holdLockOf(a);
  const importing = a.facility.write(list);
  await expect.poll(waitingConnections).toBe(1);
  await lock.query(`
    update appointment set status = 'cancelled', changed_by = 'participant', touched_by_participant = true, version = 2
    where id = '${a.people[0].id}';
    commit`);

  await importing;
  expect(await a.facility.all('appointments')).toMatchObject([{ status: 'cancelled' }, { trainerName: 'Timo' }]);
  expect(await site.miscountedSlots()).toEqual([]);
});

test("an import does not wait for another facility's, which is renewing the statistics", async () => {
  await hold('analyze participant, programme, slot, appointment');
  expect((await b.facility.write(longList(b))).created).toBe(599);
});

test("a server whose link goes silent during an import frees the facility's lock, says so, and heals", async () => {
  const link = await startFaultyLink(site.database.url);
  const silent = await startServerProcess({ ...site.env, DATABASE_URL: link.url });
  onTestFinished(() => silent.stop('SIGKILL').then(link.stop));
  const desk = caller(silent.url, a.facility.token);
  const records = { slots: [{ ref: 'S0', trainerName: 'Timo' }] };

  // The announcements, after all rows are written.
  link.goesSilentAt = `desk:${a.facility.id}`;
  const importing = desk.put('/facility/records', records);
  await expect.poll(() => link.isSilent).toBe(true);
  expect((await desk.get('/health')).status).toBe(503);
  // What a reminder's foreign key needs. Reminders are made for all facilities together.
  await site.query('select from appointment for key share nowait');
  await expect(site.query('select from appointment for update nowait')).rejects.toThrow('could not obtain lock');

  const cancellations = Promise.all(a.people.map(({ cancel }) => ok(cancel())));
  await ok(cancelOnce(b.people[0]));
  expect(await cancellations).toMatchObject(Array(2).fill({ status: 'cancelled', trainerName: 'Mara' }));

  expect((await importing).code).toBe('unavailable');
  link.heal();
  await expect.poll(async () => (await desk.put('/facility/records', records)).status, { timeout: 60_000 }).toBe(200);
});
