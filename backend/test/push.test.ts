import { describe, expect, test } from 'vitest';
import { caller, DAY, details, HOUR, newBooking, newParticipant, ok, times } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const JUNE_8 = START + 7 * DAY;
const ALL_ON = { enabled: true, reminderHours: 3, changes: true, messages: true };

async function withDevice(prefs = {}, platform = 'android', language = 'en') {
  const booking = await newBooking(server, JUNE_8, { cancelDeadlineHours: 0, rescheduleDeadlineHours: 0 });
  const token = `device-${booking.id}`;
  await ok(booking.participant.put('/prefs', { ...ALL_ON, ...prefs }));
  await ok(
    caller(server.url, booking.participant.token, { 'accept-language': language }).post('/devices', {
      token,
      platform,
    }),
  );
  async function kindsAt(instant = server.now) {
    server.now = instant;
    await server.runJobs();
    return server.relay.to(token).map(({ data }) => data.body.kind);
  }
  const message = () => ok(booking.facility.post('/facility/messages', { title: 'Geheim', body: 'Geheim' }));
  const change = () => booking.facility.edit('slots', 'S1', times(JUNE_8 + HOUR));
  return { ...booking, token, kindsAt, message, change };
}

test('notifications are off by default', async () => {
  expect((await ok((await newParticipant(server)).get('/prefs'))).enabled).toBe(false);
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
