import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { runSql, startCluster } from '../../../testing/postgres-cluster';
import { startRelay } from '../../../testing/push-relay';
import { startServerProcess } from '../../../testing/server-process';
import { caller, DAY, newEmail, ok, openSocket, PASSWORD, slot } from '../support/client';
import { deploy, NEXT_WEEK, range } from '../support/deployment';
import { startMailServer } from '../support/mail-server';

// Its own cluster, since it gets restarted.
let cluster, site, facility, people;
const portOf = (url) => new URL(url).port;
const health = async () => (await fetch(`${site.processes[0].url}/api/health`)).status;

beforeAll(async () => void (cluster = await startCluster()));
afterAll(() => cluster.remove());
beforeEach(async () => {
  site = await deploy(cluster.adminUrl, 1);
  ({ facility, people } = await site.populate(
    8,
    range(3).map((n) => slot(`S${n}`, NEXT_WEEK + n * DAY)),
    () => 'S0',
  ));
});
afterEach(() => site.stop());

/** Everyone keeps moving while `trouble` runs. Afterwards, all that was acknowledged must be there. */
async function moveDuring(trouble) {
  let moving = true;
  const acknowledged = [];
  const statuses = new Set();
  const movers = people.map(async ({ move }) => {
    for (let round = 1; moving; round++) {
      const reply = await move(`S${round % 3}`).catch(() => undefined);
      statuses.add(reply?.status);
      if (reply?.status === 200) acknowledged.push(reply.body);
      else await sleep(30);
    }
  });
  const moreMoves = () => {
    const target = acknowledged.length + 20;
    return expect.poll(() => acknowledged.length).toBeGreaterThan(target);
  };
  try {
    await moreMoves();
    await trouble(moreMoves);
  } finally {
    moving = false;
    await Promise.all(movers);
  }

  const feed = await site.query(
    'select appointment_id as id, version, number::int from participant_change order by number',
  );
  const recorded = new Set(feed.map(({ id, version }) => `${id} ${version}`));
  expect(acknowledged.filter(({ id, version }) => version > 1 && !recorded.has(`${id} ${version}`))).toEqual([]);
  expect(feed.at(-1).number).toBe(feed.length);
  expect((await facility.all('appointments')).reduce((sum, { version }) => sum + version - 1, 0)).toBe(feed.length);
  expect(await site.miscountedSlots()).toEqual([]);
  return statuses;
}

test('kill -9 during moves, 20 times, loses nothing that was acknowledged', async () => {
  const PORT = portOf(site.processes[0].url);
  const statuses = await moveDuring(async (moreMoves) => {
    for (let kill = 0; kill < 20; kill++) {
      await site.processes[0].stop('SIGKILL');
      site.processes[0] = await startServerProcess({ ...site.env, PORT });
      await moreMoves();
    }
  });
  expect(statuses).toEqual(new Set([200, undefined]));
}, 240_000);

test('a PostgreSQL crash under load gives 503 and then heals', async () => {
  const statuses = await moveDuring(async (moreMoves) => {
    await cluster.stop();
    expect(await health()).toBe(503);
    await cluster.start();
    await moreMoves();
  });
  expect([statuses, await health()]).toEqual([new Set([200, 503]), 200]);
});

test('mail and pushes wait while their servers are away', async () => {
  const [person] = people;
  await ok(person.put('/prefs', { enabled: true, reminderHours: 1, changes: true, messages: true }));
  await ok(person.post('/devices', { token: 'phone', platform: 'android' }));
  await site.mail.stop();
  site.relay.stop();

  const email = newEmail();
  await ok(caller(site.processes[0].url).post('/auth/sign-up', { email, password: PASSWORD, consent: true }));
  await facility.edit('appointments', 'A0', { status: 'cancelled' });
  await expect.poll(site.processes[0].output).toMatch(/^(?=[^]*mail was not sent)(?=[^]*Pushes were not sent)/);
  site.mail = await startMailServer(Number(portOf(site.mail.url)));
  site.relay = await startRelay(Number(portOf(site.relay.url)));

  await expect.poll(() => [site.mail.to(email).length, site.relay.to('phone').length]).toEqual([1, 1]);
  expect(site.processes[0].output()).not.toContain(email);
});

test('when the LISTEN connection is cut, apps are told to catch up and hear events again', async () => {
  const { url } = site.processes[0];
  const before = await openSocket(url, people[0].token);
  await runSql(
    site.database.adminUrl,
    "select pg_terminate_backend(pid) from pg_stat_activity where application_name = 'rehab-listen'",
  );
  expect(await before.closed).toBe(1013);
  const after = await openSocket(url, people[0].token);
  await facility.edit('appointments', 'A0', { status: 'cancelled' });
  await expect.poll(after.types).toContain('appointment.changed');
});

test('a request under way is finished at shutdown', async () => {
  const [server] = site.processes;
  await openSocket(server.url, people[0].token);
  const blocker = site.query(`select lock_facility('${facility.id}'), pg_sleep(1.5)`);
  const locks = async (granted) =>
    (await site.query(`select from pg_locks where locktype = 'advisory' and granted = ${granted}`)).length;
  await expect.poll(() => locks(true)).toBe(1);
  const move = people[0].move('S1');
  await expect.poll(() => locks(false)).toBe(1);
  const [exitCode, reply] = await Promise.all([server.stop(), move, blocker]);
  expect([exitCode, reply.status]).toEqual([0, 200]);
});

test('production has no demo data or mailbox, and sends security headers', async () => {
  const response = await fetch(`${site.processes[0].url}/mailbox`);
  expect(response.status).toBe(404);
  expect([...response.headers.keys()]).toEqual(
    expect.arrayContaining(['content-security-policy', 'strict-transport-security', 'x-content-type-options']),
  );
  expect(await site.query("select from account where email like 'demo@%'")).toEqual([]);
});

test('a backup restores on a new cluster, with sign-ins and access rules', async () => {
  await ok(people[0].move('S2'));
  const restore = site.backUp();
  const fresh = await startCluster();
  try {
    await runSql(
      fresh.adminUrl,
      'create role rehab_participant; create role rehab_facility; grant rehab_participant, rehab_facility to rehab',
    );
    const restored = caller(await restore(fresh.adminUrl), people[0].token);
    const { appointments } = await ok(restored.get('/appointments'));
    expect(appointments).toEqual(await people[0].appointments());
    expect((await restored.post(`/appointments/${people[0].id}/cancel`)).status).toBe(200);
  } finally {
    await fresh.remove();
  }
});
