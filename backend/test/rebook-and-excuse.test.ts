import { describe, expect, test } from 'vitest';
import { DAY, details, HOUR, iso, newBooking, ok, times } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const TUESDAY = START + 7 * DAY;

/** The reason is shown, and the request gets it too. */
async function expectRefusal(booking, action, reason, code = reason) {
  expect((await booking.shown()).actions[action]).toMatchObject({ allowed: false, reason });
  expect(await (action === 'rebook' ? booking.rebook('S2') : booking.excuse())).toMatchObject({ status: 409, code });
}

const feedOf = async ({ facility }) => (await facility.all('changes')).map(({ kind }) => kind);

test('a facility that changes no setting offers neither', async () => {
  const booking = await newBooking(server, TUESDAY);
  expect(await ok(booking.facility.get('/facility'))).toMatchObject({
    allowsReschedule: true,
    allowsRebooking: false,
    acceptsLateNotice: false,
  });
  await expectRefusal(booking, 'excuse', 'excuse_not_offered');
  await ok(booking.cancel());
  await expectRefusal(booking, 'rebook', 'rebook_not_offered');
  expect(await booking.offered()).toEqual([]);
});

describe('a cancelled appointment', () => {
  async function cancelled() {
    const booking = await newBooking(server, TUESDAY, { allowsRebooking: true });
    await ok(booking.cancel({ reason: 'illness', version: 1 }));
    return booking;
  }

  test('is confirmed again in its former slot, also after the deadline, and no repeat or old list undoes that', async () => {
    const booking = await cancelled();
    server.now = TUESDAY - HOUR;
    expect(await booking.offered()).toEqual(['S1', 'S2', 'S3']);
    const again = { status: 'confirmed', cancelReason: null, previousStartsAt: null, version: 3 };
    expect(await ok(booking.rebook('S1', { version: 2 }))).toMatchObject(again);
    expect(await ok(booking.rebook('S1', { version: 2 }))).toMatchObject(again);
    expect((await booking.cancel({ version: 1 })).code).toBe('appointment_changed');
    const { kept } = await booking.facility.write({ appointments: [{ ref: 'A', slotRef: 'S1', status: 'cancelled' }] });
    expect(kept).toEqual(['A']);
    expect(await booking.booked()).toEqual([1, 0, 0]);
    expect(await feedOf(booking)).toEqual(['cancelled', 'rebooked']);
    await expectRefusal(booking, 'rebook', 'not_cancelled');
  });

  test("that is past, and the facility's doing, is rescheduled into a replacement", async () => {
    const booking = await newBooking(server, TUESDAY, { allowsRebooking: true });
    await booking.facility.edit('slots', 'S1', { cancelled: true });
    server.now = TUESDAY + 2 * HOUR;
    expect(await booking.offered()).toEqual(['S2', 'S3']);
    expect((await booking.move('S3')).code).toBe('not_open');
    expect((await booking.rebook('S3', { trainerName: 'Jörg' })).code).toBe('slot_unavailable');
    expect(await ok(booking.rebook('S3'))).toMatchObject({
      status: 'rescheduled',
      ...times(TUESDAY + 2 * DAY),
      previousStartsAt: iso(TUESDAY),
      movedBy: 'participant',
    });
    await booking.facility.edit('slots', 'S1', { cancelled: false });
    await booking.facility.write(booking.list);
    expect(await booking.booked()).toEqual([0, 0, 1]);
    expect(await booking.facility.all('changes')).toMatchObject([
      { kind: 'rebooked', previousSlotRef: 'S1', slotRef: 'S3' },
    ]);
  });

  test('needs a unit that is neither done nor booked', async () => {
    const booking = await cancelled();
    const other = (ref, days, status) => ({ ref, programmeRef: 'V', ...details(START + days * DAY), status });
    await booking.facility.write({
      programmes: [{ ref: 'V', unitsApproved: 3, validUntil: '2027-06-30' }],
      appointments: [
        other('done', -3, 'attended'),
        other('unmarked', -2),
        other('missed', -1, 'missed'),
        other('ahead', 3),
        other('not covered', 31),
      ],
    });
    await expectRefusal(booking, 'rebook', 'no_units_left');
    expect(await booking.offered()).toEqual([]);

    // The desk's figure settles that the unmarked one was not attended.
    await booking.facility.edit('programmes', 'V', { unitsDone: 1 });
    expect((await booking.rebook('S2')).status).toBe(200);
  });

  test('needs a free slot and a valid prescription', async () => {
    const booking = await cancelled();
    await booking.facility.edit('programmes', 'V', { validUntil: '2027-06-20' });
    server.now = Date.parse('2027-06-20T23:59:59+02:00');
    await expectRefusal(booking, 'rebook', 'no_alternative', 'slot_unavailable');
    server.now += 1000;
    await expectRefusal(booking, 'rebook', 'programme_ended');
  });
});

describe('an excuse', () => {
  async function excused() {
    const booking = await newBooking(server, START + 5 * HOUR, { acceptsLateNotice: true, rescheduleDeadlineHours: 0 });
    await ok(booking.excuse({ reason: 'illness', version: 1 }));
    return booking;
  }

  test('is possible from the moment that cancelling is not, until the start', async () => {
    const booking = await newBooking(server, TUESDAY, { acceptsLateNotice: true });
    server.now = TUESDAY - 24 * HOUR - 1;
    await expectRefusal(booking, 'excuse', 'cancel_instead');
    server.now = TUESDAY;
    await expectRefusal(booking, 'excuse', 'deadline_passed');
    server.now = TUESDAY - 24 * HOUR;
    expect((await booking.shown()).actions.excuse).toEqual({ allowed: true, closesAt: iso(TUESDAY) });
    server.now = START;
    await ok(booking.facility.patch('/facility', { allowsCancel: false }));
    expect((await booking.excuse()).status).toBe(200);
  });

  test('keeps status and place, reaches the facility once, and outlasts its lists', async () => {
    const booking = await excused();
    const told = { excused: true, excuseReason: 'illness', cancelReason: null };
    expect(await ok(booking.excuse({ version: 1 }))).toMatchObject({ ...told, status: 'confirmed', version: 2 });
    expect(await booking.booked()).toEqual([1, 0, 0]);
    expect(await booking.facility.all('changes')).toMatchObject([{ kind: 'excused', cancelReason: 'illness' }]);

    await booking.facility.write(booking.list);
    await booking.facility.edit('slots', 'S1', { trainerName: 'Jörg' });
    server.now += DAY;
    expect((await booking.withdraw()).code).toBe('deadline_passed');
    await booking.facility.write({ appointments: [{ ref: 'A', status: 'missed' }] });
    expect(await booking.shown()).toMatchObject({ ...told, status: 'missed', trainerName: 'Jörg' });
  });

  test('can be withdrawn, also once the facility takes no new ones, and late repeats undo nothing', async () => {
    const booking = await excused();
    for (let time = 0; time < 2; time++) {
      expect(await ok(booking.withdraw({ version: 2 }))).toMatchObject({
        excused: false,
        excuseReason: null,
        version: 3,
      });
    }
    expect((await booking.excuse({ version: 1 })).code).toBe('appointment_changed');
    await ok(booking.excuse({ version: 3 }));
    expect((await booking.withdraw({ version: 2 })).code).toBe('appointment_changed');
    await ok(booking.facility.patch('/facility', { acceptsLateNotice: false }));
    await ok(booking.withdraw({ version: 4 }));
    expect(await feedOf(booking)).toEqual(['excused', 'excuse_withdrawn', 'excused', 'excuse_withdrawn']);
  });

  test.each([
    ['her own move', (booking) => ok(booking.move('S2'))],
    [
      'her move to another group at the same time',
      async (booking) => {
        await booking.facility.edit('slots', 'S2', times(START + 5 * HOUR));
        await ok(booking.move('S2'));
      },
    ],
    ["the slot's new time", ({ facility }) => facility.edit('slots', 'S1', times(START + 6 * HOUR))],
    ['a list with another slot', ({ facility }) => facility.write({ appointments: [{ ref: 'A', slotRef: 'S3' }] })],
    ['a cancellation', ({ facility }) => facility.edit('slots', 'S1', { cancelled: true })],
  ])('is cleared by %s', async (_name, change) => {
    const booking = await excused();
    await change(booking);
    const shown = await booking.shown();
    expect(shown).toMatchObject({ excused: false, excuseReason: null });
    expect(shown.history.at(-1).before).toMatchObject({ excused: true });
  });
});
