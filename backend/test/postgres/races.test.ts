import pg from 'pg';
import { afterAll, afterEach, beforeAll, expect, inject, onTestFinished, test } from 'vitest';
import {
  caller,
  DAY,
  details,
  followList,
  HOUR,
  newFacility,
  ok,
  openSocket,
  programme,
  slot,
  times,
} from '../support/client';
import { deploy, NEXT_WEEK, range } from '../support/deployment';

let site;
beforeAll(async () => void (site = await deploy(inject('postgres'), 2)));
afterAll(() => site.stop());
afterEach(async () => {
  expect(await site.miscountedSlots()).toEqual([]);
  expect(site.processes.map((server) => server.output()).join()).not.toContain('"level":50');
});

const slots = (count, capacity) => range(count).map((n) => slot(`S${n}`, NEXT_WEEK + n * DAY, { capacity }));
const outcomes = (replies) => replies.map(({ status, code }) => code ?? status).sort();

test('of 200 who race for 5 places, exactly 5 win', async () => {
  const { facility, people } = await site.populate(
    200,
    [slot('home', NEXT_WEEK - DAY, { capacity: 200 }), ...slots(1, 5)],
    () => 'home',
  );
  const replies = await Promise.all(people.map(({ move }) => move('S0')));
  expect(outcomes(replies)).toEqual([...Array(5).fill(200), ...Array(195).fill('slot_unavailable')]);
  expect([(await facility.slot('S0')).booked, (await facility.slot('home')).booked]).toEqual([5, 195]);
});

test('two swap slots at once without deadlock', async () => {
  const { people } = await site.populate(2, slots(2, 2), (n) => `S${n}`);
  for (const round of range(50)) {
    expect(outcomes(await Promise.all(people.map(({ move }, n) => move(`S${(n + round + 1) % 2}`))))).toEqual([
      200, 200,
    ]);
  }
});

test('an appointment that is moved and cancelled at once ends cancelled', async () => {
  const { facility, people } = await site.populate(30, slots(2, 30), () => 'S0');
  for (const { move, cancel } of people) {
    const [cancelled, moved] = await Promise.all([cancel(), move('S1')]);
    expect([cancelled.status, moved.code ?? 'not_open']).toEqual([200, 'not_open']);
  }
  expect((await facility.all('appointments')).map(({ status }) => status)).toEqual(Array(30).fill('cancelled'));
});

test('of two appointments of one participant that go for the same slot, one gets it', async () => {
  const { facility, people } = await site.populate(30, slots(3, 100), () => 'S0');
  await facility.write({
    appointments: range(30).map((n) => ({ ref: `B${n}`, programmeRef: `V${n}`, slotRef: 'S1' })),
  });
  for (const person of people) {
    const replies = await Promise.all((await person.appointments()).map(({ id }) => person.move('S2', id)));
    expect(outcomes(replies)).toEqual([200, 'slot_unavailable']);
  }
});

const rebook = (person, id, slotId, version?) => person.post(`/appointments/${id}/rebook`, { slotId, version });

test('of 60 who race for 5 places by moving or by a replacement, exactly 5 win', async () => {
  const { facility, people, slotIds } = await site.populate(
    60,
    [slot('home', NEXT_WEEK - DAY, { capacity: 60 }), ...slots(1, 5)],
    () => 'home',
  );
  await ok(facility.patch('/facility', { allowsRebooking: true }));
  await Promise.all(people.filter((_person, n) => n % 3).map(({ cancel }) => ok(cancel())));
  const replies = await Promise.all(
    people.map((person, n) => (n % 3 ? rebook(person, person.id, slotIds.S0) : person.move('S0'))),
  );
  expect(outcomes(replies)).toEqual([...Array(5).fill(200), ...Array(55).fill('slot_unavailable')]);
  expect((await facility.slot('S0')).booked).toBe(5);
});

test('of two replacements for the last unit, sent to two processes, one is booked', async () => {
  const { facility, people, slotIds } = await site.populate(20, slots(4, 100), () => 'S0');
  await ok(facility.patch('/facility', { allowsRebooking: true }));
  await facility.write({
    programmes: range(20).map((n) => ({ ref: `V${n}`, unitsApproved: 1 })),
    slots: [{ ref: 'S0', cancelled: true }],
    appointments: range(20).map((n) => ({ ref: `B${n}`, programmeRef: `V${n}`, slotRef: 'S1', status: 'cancelled' })),
  });
  for (const { token, appointments } of people) {
    const replies = await Promise.all(
      (await appointments()).map(({ id }, n) => rebook(caller(site.on(n).url, token), id, slotIds[`S${n + 2}`])),
    );
    expect(outcomes(replies)).toEqual([200, 'no_units_left']);
  }
});

test('each request acts once, though it and all earlier ones arrive again at both processes', async () => {
  const { facility, people, slotIds } = await site.populate(1, slots(2, 1), () => 'S0');
  await ok(facility.patch('/facility', { allowsRebooking: true, acceptsLateNotice: true }));
  await facility.edit('slots', 'S1', times(Date.now() + 5 * HOUR));
  const [{ id, token, appointments }] = people;
  const requests = [
    (app) => app.post(`/appointments/${id}/cancel`, { version: 1 }),
    (app) => rebook(app, id, slotIds.S0, 2),
    (app) => app.post(`/appointments/${id}/reschedule`, { slotId: slotIds.S1, version: 3 }),
    (app) => app.post(`/appointments/${id}/excuse`, { version: 4 }),
    (app) => app.delete(`/appointments/${id}/excuse?version=5`),
  ];
  for (const sent of [1, 2, 3, 4, 5, 5]) {
    await Promise.all(
      requests.slice(0, sent).flatMap((send) => [0, 1].map((n) => send(caller(site.on(n).url, token)))),
    );
  }
  const kinds = ['cancelled', 'rebooked', 'rescheduled', 'excused', 'excuse_withdrawn'].map((kind) => ({ kind }));
  expect(await facility.all('changes')).toMatchObject(kinds);
  expect(await appointments()).toMatchObject([{ slotId: slotIds.S1, excused: false, version: 6, history: kinds }]);
});

test('a cursor misses no write that began before it and commits after a later one', async () => {
  const { facility, people } = await site.populate(1, slots(2, 1), () => 'S0');
  const other = await newFacility(site.on(0).url);
  await other.write({ programmes: [programme('V', 'P')] });
  await ok(people[0].post('/links', { code: (await other.issueCode('P')).code }));
  const fetchNews = followList(people[0]);
  await fetchNews();

  const slow = new pg.Client(site.database.url);
  await slow.connect();
  onTestFinished(() => slow.end());
  await slow.query(`begin; update appointment set title = 'Slow', version = 2 where facility_id = '${facility.id}'`);
  await other.write({ appointments: [{ ref: 'B', programmeRef: 'V', ...details(NEXT_WEEK), title: 'Quick' }] });
  expect(await fetchNews()).toMatchObject({ complete: false, appointments: [{ title: 'Quick' }] });
  await slow.query('commit');
  expect(await fetchNews()).toMatchObject({ complete: false, appointments: [{ title: 'Slow' }] });
});

test('imports during moves undo none, and a reader of the change feed misses none', async () => {
  const { facility, list, people, slotIds } = await site.populate(20, slots(5, 20), () => 'S0');
  let moving = true;
  const followed = [];
  const reader = (async () => {
    for (let after = '0', last = false; !last;) {
      last = !moving;
      const page = await ok(facility.get(`/facility/changes?after=${after}`));
      followed.push(...page.changes);
      after = page.next;
    }
  })();
  const importer = (async () => {
    for (let round = 1; moving; round++) {
      await facility.write({
        ...list,
        slots: list.slots.map((row, n) => ({ ...row, ...times(NEXT_WEEK + n * DAY + (round % 5) * HOUR) })),
      });
    }
  })();
  const acknowledged = await Promise.all(
    people.map(async ({ move }, n) => {
      const replies = [];
      for (const round of range(10)) replies.push(await ok(move(`S${1 + ((n + round) % 4)}`)));
      return replies;
    }),
  );
  moving = false;
  await Promise.all([reader, importer]);

  expect(followed.map(({ number }) => number)).toEqual(range(200).map((n) => n + 1));
  expect(followed.map(({ appointmentId, version }) => `${appointmentId} ${version}`).sort()).toEqual(
    acknowledged
      .flat()
      .map(({ id, version }) => `${id} ${version}`)
      .sort(),
  );
  for (const [n, person] of people.entries()) {
    const target = await facility.slot(`S${1 + ((n + 9) % 4)}`);
    expect(await person.appointments()).toMatchObject([{ slotId: slotIds[target.ref], startsAt: target.startsAt }]);
  }
});

test("a change on one process reaches the other's sockets, and each push leaves once", async () => {
  const { facility, people } = await site.populate(60, slots(1, 60), () => 'S0');
  for (const person of people) {
    await ok(person.put('/prefs', { enabled: true, reminderHours: 1, changes: true, messages: true }));
    await ok(person.post('/devices', { token: person.email, platform: 'ios' }));
  }
  const socket = await openSocket(site.on(1).url, people[0].token);
  await facility.edit('slots', 'S0', { cancelled: true });
  await ok(facility.post('/facility/messages', { title: 'Hallo', body: 'Text' }));

  await expect.poll(socket.types).toEqual(expect.arrayContaining(['appointment.changed', 'message.new']));
  await expect.poll(() => site.query('select from push')).toEqual([]);
  expect(people.map(({ email }) => site.relay.to(email).length)).toEqual(Array(60).fill(2));
});
