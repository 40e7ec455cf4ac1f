import { describe, expect, test } from 'vitest';
import {
  DAY,
  details,
  HOUR,
  iso,
  newBooking,
  newFacility,
  newParticipant,
  ok,
  programme,
  slot,
} from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const TUESDAY = START + 7 * DAY;

describe('every status, setting and deadline edge', () => {
  const cases = ['confirmed', 'rescheduled', 'cancelled', 'attended', 'missed'].flatMap((status) =>
    [true, false].flatMap((allowsCancel) =>
      [0, 24].flatMap((hours) => [-1, 0, 1].map((offset) => ({ status, allowsCancel, hours, offset }))),
    ),
  );

  test.each(cases)(
    '$status, allowsCancel $allowsCancel, $hours h, $offset ms from the deadline',
    async ({ status, allowsCancel, hours, offset }) => {
      const closed = ['cancelled', 'attended', 'missed'].includes(status) ? 'not_open' : undefined;
      const late = offset >= 0 ? 'deadline_passed' : undefined;
      const expected = { cancel: closed ?? (allowsCancel ? late : 'cancel_not_offered'), reschedule: closed ?? late };

      for (const action of ['cancel', 'reschedule']) {
        // The other action's deadline differs, so that mixing them up shows.
        const deadlines = { cancelDeadlineHours: 5, rescheduleDeadlineHours: 5, [`${action}DeadlineHours`]: hours };
        const booking = await newBooking(server, TUESDAY, { allowsCancel, ...deadlines });
        await booking.facility.edit('appointments', 'A', { status });
        server.now = TUESDAY - hours * HOUR + offset;

        const reason = expected[action];
        expect((await booking.shown()).actions[action]).toEqual({
          allowed: !reason,
          closesAt: iso(TUESDAY - hours * HOUR),
          reason,
        });
        const reply = await (action === 'cancel' ? booking.cancel() : booking.move('S2'));
        expect([reply.status, reply.code]).toEqual(reason ? [409, reason] : [200, undefined]);
      }
    },
  );
});

describe('a move', () => {
  test('keeps the id, takes the slot, counts the places and reaches the facility', async () => {
    const booking = await newBooking(server, TUESDAY);
    await booking.facility.edit('slots', 'S2', {
      title: 'Wasser',
      trainerName: 'Jörg',
      locationName: 'Bad',
      locationAddress: 'Am Park 1',
    });
    expect((await booking.shown()).locationAddress).toBe('Musterweg 4');
    expect(await ok(booking.move('S2', { version: 1 }))).toMatchObject({
      id: booking.id,
      status: 'rescheduled',
      startsAt: iso(TUESDAY + DAY),
      previousStartsAt: iso(TUESDAY),
      title: 'Wasser',
      trainerName: 'Jörg',
      locationName: 'Bad',
      locationAddress: 'Am Park 1',
      changedBy: 'participant',
      movedBy: 'participant',
      version: 2,
    });
    expect(await booking.booked()).toEqual([0, 1, 0]);
    await ok(booking.cancel({ reason: 'illness' }));
    const feed = await ok(booking.facility.get('/facility/changes'));
    expect(feed.changes).toMatchObject([
      { kind: 'rescheduled', appointmentRef: 'A', participantRef: 'P', previousSlotRef: 'S1', slotRef: 'S2' },
      { kind: 'cancelled', cancelReason: 'illness', previousStartsAt: null },
    ]);
    expect(await ok(booking.facility.get(`/facility/changes?after=${feed.next}`))).toEqual({
      changes: [],
      next: feed.next,
    });
  });

  test('repeated changes nothing, also with the old version and after the deadline', async () => {
    const booking = await newBooking(server, TUESDAY);
    await ok(booking.move('S2', { version: 1 }));
    server.now = TUESDAY + DAY - HOUR;
    expect(await ok(booking.move('S2', { version: 1 }))).toMatchObject({ version: 2, previousStartsAt: iso(TUESDAY) });
    expect(await booking.facility.all('changes')).toHaveLength(1);
  });

  test('with an old version is refused', async () => {
    const booking = await newBooking(server, TUESDAY);
    await booking.facility.edit('appointments', 'A', { slotRef: 'S3' });
    expect((await booking.move('S2', { version: 1 })).code).toBe('appointment_changed');
    expect((await booking.cancel({ version: 1 })).code).toBe('appointment_changed');
  });

  test.each([
    { startsAt: iso(TUESDAY + DAY - HOUR) },
    { endsAt: iso(TUESDAY + DAY + HOUR) },
    { title: 'Herzsport' },
    { trainerName: 'Jörg' },
    { locationName: 'Bad' },
    { locationAddress: 'Am Park 1' },
    { address: 'Neuer Weg 1' },
  ])('to a slot that has got %j since it was shown is refused', async (change) => {
    const booking = await newBooking(server, TUESDAY);
    async function offer() {
      const { slots } = await ok(booking.participant.get(`/appointments/${booking.id}/slots`));
      const { id: _id, freePlaces: _freePlaces, ...shown } = slots[0];
      return shown;
    }
    const outdated = await offer();
    await (change.address
      ? ok(booking.facility.patch('/facility', change))
      : booking.facility.edit('slots', 'S2', change));
    expect((await booking.move('S2', outdated)).code).toBe('slot_unavailable');
    expect(await booking.booked()).toEqual([1, 0, 0]);
    expect((await booking.move('S2', await offer())).status).toBe(200);
  });

  test('is refused where the facility allows none, and an app that does not know the setting gets no slots', async () => {
    const booking = await newBooking(server, TUESDAY, { allowsReschedule: false });
    expect((await booking.shown()).actions).toMatchObject({
      reschedule: { allowed: false, reason: 'reschedule_not_offered' },
      cancel: { allowed: true },
    });
    expect(await booking.offered()).toEqual([]);
    expect(await booking.move('S2')).toMatchObject({ status: 409, code: 'reschedule_not_offered' });
  });

  test('with no alternative is shown and refused as such', async () => {
    const booking = await newBooking(server, TUESDAY, {}, { bookedElsewhere: 15 });
    expect((await booking.shown()).actions.reschedule).toMatchObject({ allowed: false, reason: 'no_alternative' });
    expect((await booking.move('S2')).code).toBe('slot_unavailable');
  });

  test('into its own time is open to that appointment alone', async () => {
    const { facility, participant } = await newBooking(server, TUESDAY, {}, { bookedElsewhere: 15 });
    await facility.write({
      slots: [slot('half an hour later', TUESDAY + 0.5 * HOUR)],
      appointments: [{ ref: 'B', programmeRef: 'V', ...details(TUESDAY + 7 * DAY) }],
    });
    const { appointments } = await ok(participant.get('/appointments'));
    expect(appointments.map(({ actions }) => actions.reschedule.reason)).toEqual([undefined, 'no_alternative']);
  });
});

test('only qualifying slots are offered, and only those can be taken', async () => {
  const booking = await newBooking(server, TUESDAY);
  const at = (text) => Date.parse(text);
  await booking.facility.edit('programmes', 'V', { validFrom: '2027-06-03', validUntil: '2027-06-30', group: 'Herz' });
  await booking.facility.write({
    slots: [
      slot('past', START - HOUR),
      slot('before validity', at('2027-06-02T23:59:00+02:00')),
      slot('first minute', at('2027-06-03T00:00:00+02:00')),
      slot('overlaps itself', TUESDAY + 0.5 * HOUR),
      slot('full', TUESDAY + 3 * DAY, { capacity: 3, bookedElsewhere: 3 }),
      slot('cancelled', TUESDAY + 4 * DAY, { cancelled: true }),
      slot('other group', TUESDAY + 5 * DAY, { group: 'Wasser' }),
      slot('same group', TUESDAY + 6 * DAY, { group: 'herz' }),
      slot('other type', TUESDAY + 6 * DAY + HOUR, { type: 'functional_training' }),
      slot('same type', TUESDAY + 6 * DAY + 2 * HOUR, { type: 'rehab_sport' }),
      slot('overlaps another', TUESDAY + 7 * DAY + 0.5 * HOUR),
      slot('right after another', TUESDAY + 7 * DAY + 0.75 * HOUR),
      slot('overlaps a cancelled one', TUESDAY + 8 * DAY),
      slot('last minute', at('2027-06-30T23:59:00+02:00')),
      slot('after validity', at('2027-07-01T00:00:00+02:00')),
    ],
    appointments: [
      { ref: 'B', programmeRef: 'V', ...details(TUESDAY + 7 * DAY) },
      { ref: 'C', programmeRef: 'V', ...details(TUESDAY + 8 * DAY), status: 'cancelled' },
    ],
  });
  const offered = [
    'first minute',
    'overlaps itself',
    'S2',
    'S3',
    'same group',
    'same type',
    'right after another',
    'overlaps a cancelled one',
    'last minute',
  ];
  expect(await booking.offered()).toEqual(offered);
  for (const { ref } of await booking.facility.all('slots')) {
    if (!offered.includes(ref)) expect([ref, (await booking.move(ref)).code]).toEqual([ref, 'slot_unavailable']);
  }

  const elsewhere = await newFacility(server.url);
  await elsewhere.write({ slots: [slot('X', TUESDAY + DAY)] });
  await ok(booking.participant.post('/links', { code: (await elsewhere.issueCode('P')).code }));
  const reply = await booking.participant.post(`/appointments/${booking.id}/reschedule`, {
    slotId: (await elsewhere.slot('X')).id,
  });
  expect(reply.code).toBe('slot_unavailable');
});

test('a slot that clashes with nothing qualifies whichever appointment moves, as the list assumes', async () => {
  const { facility } = await newBooking(server, TUESDAY);
  const starts = [-200, -3, 2, 30, 170, 171, 400, 3000].map((hours) => START + hours * HOUR);
  await facility.write({
    slots: starts.flatMap((start, n) => [
      slot(`held ${n}`, start),
      slot(`free ${n}`, start + 5 * HOUR, { title: `${n}` }),
    ]),
    appointments: starts.map((_start, n) => ({
      ref: `A${n}`,
      programmeRef: 'V',
      slotRef: `held ${n}`,
      status: ['confirmed', 'cancelled', 'rescheduled'][n % 3],
    })),
  });
  const at = `'${iso(START)}'`;
  const pairs = await server.query(`
    select a.ref, for_all.ref as slot,
      for_all.id in (select id from qualifying_slots(a.id, a.programme_id, held_slot(a), ${at})) as qualifies
    from appointment a, qualifying_slots(null, a.programme_id, null, ${at}) for_all
    where a.facility_id = '${facility.id}'`);
  expect(pairs.length).toBeGreaterThan(50);
  expect(pairs.filter(({ qualifies }) => !qualifies)).toEqual([]);
});

test('the list takes from <= start < to, by start', async () => {
  const { facility, participant } = await newBooking(server, TUESDAY);
  await facility.write({
    appointments: [3, 2].map((day) => ({ ref: `A${day}`, programmeRef: 'V', slotRef: `S${day}` })),
  });
  const { appointments, serverTime } = await ok(
    participant.get(`/appointments?from=${iso(TUESDAY)}&to=${iso(TUESDAY + 2 * DAY)}`),
  );
  expect(appointments.map(({ startsAt }) => startsAt)).toEqual([iso(TUESDAY), iso(TUESDAY + DAY)]);
  expect(serverTime).toBe(iso(START));
});

describe('faults that other booking systems shipped', () => {
  test('a move across the clock change is stored at the right instant', async () => {
    const booking = await newBooking(server, '2027-10-26T10:00:00+02:00');
    await booking.facility.write({
      slots: [{ ...slot('N', 0), startsAt: '2027-11-02T10:00:00+01:00', endsAt: '2027-11-02T10:45:00+01:00' }],
    });
    expect((await ok(booking.move('N'))).startsAt).toBe('2027-11-02T09:00:00.000Z');
  });

  test('a deadline across the clock change counts elapsed hours', async () => {
    server.now = Date.parse('2027-03-27T09:00:00+01:00');
    const booking = await newBooking(server, '2027-03-28T10:00:00+02:00');
    expect((await booking.cancel()).code).toBe('deadline_passed');
    server.now = Date.parse('2027-03-27T08:59:59+01:00');
    expect((await booking.cancel()).status).toBe(200);
  });

  test('of two who take the last place, one wins and the other keeps the old place', async () => {
    const booking = await newBooking(server, TUESDAY);
    await booking.facility.write({
      programmes: [programme('W', 'Q')],
      slots: [{ ref: 'S2', bookedElsewhere: 14 }],
      appointments: [{ ref: 'B', programmeRef: 'W', slotRef: 'S1' }],
    });
    const rival = await newParticipant(server, [booking.facility, 'Q']);
    const slotId = (await booking.facility.slot('S2')).id;
    const [{ id }] = await rival.appointments();
    const replies = await Promise.all([
      booking.participant.post(`/appointments/${booking.id}/reschedule`, { slotId }),
      rival.post(`/appointments/${id}/reschedule`, { slotId }),
    ]);
    expect(replies.map(({ code }) => code).sort()).toEqual(['slot_unavailable', undefined]);
    expect(await booking.booked()).toEqual([1, 15, 0]);
  });

  test('a cancelled place is freed once', async () => {
    const booking = await newBooking(server, TUESDAY, {}, { bookedElsewhere: 14 });
    expect((await booking.booked())[0]).toBe(15);
    for (let time = 0; time < 2; time++) {
      expect(await ok(booking.cancel({ version: 1 }))).toMatchObject({ status: 'cancelled', version: 2 });
      expect((await booking.booked())[0]).toBe(14);
    }
  });

  test('a cancelled booking cannot be moved', async () => {
    const booking = await newBooking(server, TUESDAY);
    await ok(booking.cancel());
    expect((await booking.move('S2')).code).toBe('not_open');
    expect((await booking.move('S2', { version: 1 })).code).toBe('appointment_changed');
    expect(await booking.booked()).toEqual([0, 0, 0]);
  });
});
