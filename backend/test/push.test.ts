import { describe, expect, test } from 'vitest';
import { DAY, details, HOUR, newParticipant, ok, openSocket, times } from './support/client';
import { ALL_ON, JUNE_8, newDevice } from './support/device';
import { START, useServer } from './support/test-server';

const server = useServer();
const withDevice = (...options) => newDevice(server, ...options);

test('notifications are off by default', async () => {
  expect((await ok((await newParticipant(server)).get('/prefs'))).enabled).toBe(false);
});

test('switches changed at the same moment all hold, and another open device hears of it', async () => {
  const participant = await newParticipant(server);
  const otherDevice = await openSocket(server.url, participant.token);
  const changes = [{ changes: false }, { messages: false }, { reminderHours: 24 }, { enabled: true }];
  await Promise.all(changes.map((change) => ok(participant.patch('/prefs', change))));
  expect(await ok(participant.get('/prefs'))).toEqual(Object.assign({}, ...changes));
  await expect.poll(otherDevice.types).toContain('account.changed');
});

describe('a reminder', () => {
  test.each([1, 3, 24])('goes out once, %i h before, also across a restart', async (reminderHours) => {
    const { kindsAt } = await withDevice({ reminderHours });
    const due = JUNE_8 - reminderHours * HOUR;
    expect([await kindsAt(due - 1), await kindsAt(due), await kindsAt(due + 60_000)]).toEqual([
      [],
      ['reminder'],
      ['reminder'],
    ]);
    await server.restart();
    expect(await kindsAt(due + 120_000)).toEqual(['reminder']);
  });

  test('does not outlive a cancellation, and follows a move', async () => {
    const [cancelled, moved] = [await withDevice(), await withDevice({}, 'ios', 'de')];
    await ok(cancelled.cancel());
    await ok(moved.move('S3'));
    expect([await cancelled.kindsAt(JUNE_8 - 3 * HOUR), await moved.kindsAt()]).toEqual([[], []]);
    expect(await moved.kindsAt(Date.parse('2027-06-10T07:00:00+02:00'))).toEqual(['reminder']);
    expect(server.relay.to(moved.token)).toMatchObject([
      {
        platform: 1,
        topic: 'de.rehabsport.appointment',
        message: 'Ihr Termin ist am Donnerstag, 10. Juni um 10:00 Uhr.',
      },
    ]);
  });

  test('names the true time last, after a move away and back, and replaces the earlier ones', async () => {
    const { facility, kindsAt, token, id } = await withDevice();
    await kindsAt(JUNE_8 - 2 * HOUR);
    for (const start of [JUNE_8 - HOUR, JUNE_8]) {
      await facility.edit('slots', 'S1', times(start));
      await kindsAt();
    }
    const reminders = server.relay.to(token).filter(({ data }) => data.body.kind === 'reminder');
    expect(reminders.map(({ message }) => message.slice(-6, -1))).toEqual(['10:00', '09:00', '10:00']);
    expect(reminders.map(({ android }) => android.notification.tag)).toEqual([id, id, id]);
  });

  test.each([
    ['a move away and back', times(JUNE_8 - HOUR), times(JUNE_8), 0],
    ['a cancellation that is taken back', { status: 'cancelled' }, { status: 'confirmed' }, 60_000],
  ])('that waits for the relay through %s comes once', async (_what, there, back, pause) => {
    const { facility, kindsAt, token } = await withDevice({ changes: false });
    server.relay.errorsByToken.set(token, 'ServiceUnavailable');
    await kindsAt(JUNE_8 - 3 * HOUR);
    for (const fields of [there, back]) {
      await (fields.status ? facility.edit('appointments', 'A', fields) : facility.edit('slots', 'S1', fields));
      await kindsAt(server.now + pause);
    }
    server.relay.errorsByToken.delete(token);
    expect(await kindsAt(JUNE_8 - 2 * HOUR)).toEqual(['reminder']);
  });

  test('does not follow an excuse, until she withdraws it', async () => {
    const { facility, participant, kindsAt, id } = await withDevice();
    await ok(facility.patch('/facility', { allowsCancel: false, acceptsLateNotice: true }));
    await ok(participant.post(`/appointments/${id}/excuse`, {}));
    expect(await kindsAt(JUNE_8 - 3 * HOUR)).toEqual([]);
    await ok(participant.delete(`/appointments/${id}/excuse`));
    expect(await kindsAt()).toEqual(['reminder']);
  });

  test('sounds, and expires at the start, on both platforms', async () => {
    const [iPhone, android] = [await withDevice({}, 'ios'), await withDevice()];
    await iPhone.kindsAt(JUNE_8 - 3 * HOUR);
    expect(server.relay.to(iPhone.token)).toMatchObject([{ sound: 'default', expiration: JUNE_8 / 1000 }]);
    expect(server.relay.to(android.token)).toMatchObject([
      { android: { ttl: '10800s', notification: { sound: 'default' } } },
    ]);
  });

  test.each([
    ['a cancellation', ({ cancel }) => ok(cancel()), HOUR],
    ['a move', ({ move }) => ok(move('S3')), HOUR],
    ['switching off', ({ participant }) => ok(participant.put('/prefs', { ...ALL_ON, enabled: false })), HOUR],
    [
      'unlinking',
      async ({ participant }) => ok(participant.delete(`/links/${(await ok(participant.get('/links'))).links[0].id}`)),
      HOUR,
    ],
    ['the start', () => undefined, 0],
  ])('that is waiting for the relay is dropped after %s', async (_what, happen, beforeStart) => {
    const device = await withDevice();
    server.relay.errorsByToken.set(device.token, 'ServiceUnavailable');
    await device.kindsAt(JUNE_8 - 3 * HOUR);
    await happen(device);
    server.relay.errorsByToken.delete(device.token);
    expect(await device.kindsAt(JUNE_8 - beforeStart)).toEqual([]);
  });
});

test("a facility's change and message leave by themselves, with nothing private in them", async () => {
  const device = await withDevice();
  await device.change();
  const { id } = await device.message();
  const targets = () => server.relay.to(device.token).map(({ data }) => data.body);
  await expect.poll(targets).toEqual(
    expect.arrayContaining([
      { kind: 'change', id: device.id },
      { kind: 'message', id },
    ]),
  );
  expect(server.relay.to(device.token)[0]).toMatchObject({ platform: 2, priority: 'high' });
  expect(JSON.stringify(server.relay.to(device.token))).not.toMatch(/Geheim|Lindenau|Rücken|topic/);
});

test.each([
  [{ enabled: false }, []],
  [{ changes: false }, ['message']],
  [{ messages: false }, ['change']],
])('with %j only %j is sent', async (prefs, kinds) => {
  const device = await withDevice(prefs);
  await device.change();
  await device.message();
  expect(await device.kindsAt()).toEqual(kinds);
});

test("no push for one's own change, a repeated list, or a neighbour's message", async () => {
  const device = await withDevice();
  await ok(device.move('S2'));
  await device.facility.write(device.list);
  await device.facility.issueCode('Q');
  await ok(device.facility.post('/facility/messages', { title: 'x', body: 'x', participantRef: 'Q' }));
  expect(await device.kindsAt()).toEqual([]);
});

test('an import that changes fifty appointments gives one push', async () => {
  const device = await withDevice();
  const fifty = (shift) =>
    Array.from({ length: 50 }, (_, n) => ({
      ref: `B${n}`,
      programmeRef: 'V',
      ...details(JUNE_8 + (n + 5) * DAY + shift),
    }));
  await device.facility.write({ appointments: fifty(0) });
  await device.facility.write({ appointments: fifty(HOUR) });
  expect(await device.kindsAt()).toEqual(['change']);
});

test('a plan that adds appointments among hers gives one push, and one that only goes on gives none', async () => {
  const { facility, kindsAt, token } = await withDevice();
  const planned = (day) => ({ ref: `B${day}`, programmeRef: 'V', planned: 'K', ...details(JUNE_8 + day * DAY) });
  const plan = (...days) => facility.write({ appointments: days.map(planned) });
  await plan(7, 14);
  await plan(21, 28);
  expect(await kindsAt()).toEqual([]);
  await plan(30, 23);
  await kindsAt();
  expect(server.relay.to(token)).toMatchObject([
    { title: 'New appointment', data: { body: { kind: 'change', id: (await facility.appointment('B23')).id } } },
  ]);
});

test.each(['appointments/A', 'programmes/V', 'participants/P'])(
  'removing %s says that a coming appointment no longer takes place, and nothing of a past one',
  async (record) => {
    const [coming, past] = [await withDevice(), await withDevice()];
    await coming.kindsAt(JUNE_8 - HOUR);
    await ok(coming.facility.delete(`/facility/${record}`));
    expect(await coming.kindsAt()).toEqual(['reminder', 'change']);
    expect(server.relay.to(coming.token)[1].message).toContain('no longer takes place');

    server.now = JUNE_8 + DAY;
    await ok(past.facility.delete(`/facility/${record}`));
    expect(await past.kindsAt()).toEqual(['reminder']);
  },
);

test("the facility's new address gives one push, and its new phone number none", async () => {
  const { facility, kindsAt } = await withDevice();
  await facility.write({ appointments: [{ ref: 'B', programmeRef: 'V', slotRef: 'S2' }] });
  await ok(facility.patch('/facility', { phonePublic: '0341 555' }));
  expect(await kindsAt()).toEqual([]);
  await ok(facility.patch('/facility', { address: 'Neuer Weg 1' }));
  expect(await kindsAt()).toEqual(['change']);
});

describe('a push that is waiting for the relay', () => {
  async function waitingAfter(cause) {
    const device = await withDevice();
    server.relay.errorsByToken.set(device.token, 'ServiceUnavailable');
    const caused = await cause(device);
    await server.runJobs();
    server.relay.errorsByToken.delete(device.token);
    return { ...device, caused };
  }

  test('outlives the first of its appointments, and opens the next', async () => {
    const { facility, kindsAt, token } = await waitingAfter(async ({ facility }) => {
      const appointments = ['A', 'B', 'C'].map((ref, n) => ({ ref, programmeRef: 'V', slotRef: `S${n + 1}` }));
      await facility.write({ appointments });
      server.now = JUNE_8 - 10 * 60_000;
      await facility.write({ appointments: appointments.map((fields) => ({ ...fields, status: 'cancelled' })) });
    });
    expect(await kindsAt(JUNE_8 + 60_000)).toEqual(['change']);
    expect(server.relay.to(token)[0].data.body.id).toBe((await facility.appointment('B')).id);
  });

  test('goes to the renewed token', async () => {
    const { participant, kindsAt, token } = await waitingAfter(({ change }) => change());
    await ok(participant.post('/devices', { token: `new-${token}`, platform: 'android' }));
    expect(await kindsAt(START + 60_000)).toEqual([]);
    expect(server.relay.to(`new-${token}`)).toHaveLength(1);
  });

  test('is dropped when its message is withdrawn', async () => {
    const { facility, kindsAt, caused } = await waitingAfter(({ message }) => message());
    await ok(facility.delete(`/facility/messages/${caused.id}`));
    expect(await kindsAt(START + 60_000)).toEqual([]);
  });
});

test('a token that is renewed while the relay reports the old one dead stays, and gets the push', async () => {
  const { participant, change, kindsAt, token } = await withDevice();
  server.relay.errorsByToken.set(token, 'Requested entity was not found.');
  server.relay.beforeAnswer.set(token, () =>
    participant.post('/devices', { token: `new-${token}`, platform: 'android' }),
  );
  await change();
  await kindsAt();
  await kindsAt(START + 60_000);
  expect(server.relay.to(`new-${token}`)).toHaveLength(1);
});

test('a failed push is retried, and a dead token is dropped', async () => {
  const [busy, dead] = [await withDevice(), await withDevice()];
  server.relay.errorsByToken.set(busy.token, 'ServiceUnavailable').set(dead.token, 'Unregistered');
  await Promise.all([busy.message(), dead.message()]);
  await server.runJobs();
  server.relay.errorsByToken.clear();
  expect([await busy.kindsAt(START + 60_000), await dead.kindsAt()]).toEqual([['message'], []]);
  expect((await ok(dead.participant.get('/account/export'))).devices).toEqual([]);
});

test('a token belongs to one account at a time, and sign-out removes it', async () => {
  const [first, second] = [await withDevice(), await withDevice()];
  await ok(second.participant.post('/devices', { token: first.token, platform: 'android' }));
  await first.message();
  expect(await first.kindsAt()).toEqual([]);
  await second.message();
  expect([await first.kindsAt(), await second.kindsAt()]).toEqual([['message'], []]);
  await ok(second.participant.post('/auth/sign-out'));
  await second.message();
  expect(await first.kindsAt()).toEqual(['message']);
});
