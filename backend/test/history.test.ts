import { describe, expect, test } from 'vitest';
import {
  caller,
  DAY,
  details,
  HOUR,
  iso,
  newBooking,
  newParticipant,
  ok,
  openSocket,
  PASSWORD,
  times,
} from './support/client';
import { JUNE_8, newDevice } from './support/device';
import { START, useServer } from './support/test-server';

const server = useServer();
const TUESDAY = START + 7 * DAY;

const see = (participant, id, version) => ok(participant.post('/appointments/seen', { seen: [{ id, version }] }));
const removedFor = async (participant) => (await ok(participant.get('/appointments'))).removed;
const rowsAbout = async (id) => {
  const { appointment_change: changes, appointment_seen: marks } = await server.dump();
  return [...changes, ...marks].filter((row) => row.includes(id)).map((row) => JSON.parse(row));
};

test('each change is kept with who, when, its note and only the fields that changed', async () => {
  const booking = await newBooking(server, TUESDAY);
  await booking.facility.edit('slots', 'S1', {
    locationName: 'Bad',
    locationAddress: 'Am Park 1',
    note: 'Halle belegt',
  });
  server.now += HOUR;
  await ok(booking.cancel({ reason: 'illness' }));
  await booking.facility.edit('appointments', 'A', { trainerName: 'Jörg' });
  await booking.facility.write(booking.list);

  const later = { changedAt: iso(START + HOUR), note: null };
  expect((await booking.shown()).history).toEqual([
    {
      version: 2,
      kind: 'edited',
      changedBy: 'facility',
      changedAt: iso(START),
      note: 'Halle belegt',
      before: { locationName: 'Halle 2', locationAddress: 'Musterweg 4' },
      after: { locationName: 'Bad', locationAddress: 'Am Park 1' },
    },
    {
      version: 3,
      kind: 'cancelled',
      changedBy: 'participant',
      ...later,
      before: { status: 'confirmed', cancelReason: null },
      after: { status: 'cancelled', cancelReason: 'illness' },
    },
    {
      version: 4,
      kind: 'edited',
      changedBy: 'facility',
      ...later,
      before: { trainerName: 'Mara' },
      after: { trainerName: 'Jörg' },
    },
  ]);
  expect(await booking.participant.appointments()).toEqual([await booking.shown()]);
});

test('attending as planned is no change, but a correction of it is', async () => {
  const booking = await newBooking(server, START - HOUR);
  await booking.facility.edit('appointments', 'A', { status: 'attended' });
  await booking.facility.edit('appointments', 'A', { status: 'missed' });
  expect((await booking.shown()).history).toMatchObject([
    { before: { status: 'attended' }, after: { status: 'missed' } },
  ]);
});

test("a facility's new address changes the coming appointments that have none of their own", async () => {
  const { facility, participant } = await newBooking(server, TUESDAY);
  await facility.write({
    appointments: [
      { ref: 'past', programmeRef: 'V', ...details(START - DAY) },
      { ref: 'elsewhere', programmeRef: 'V', ...details(TUESDAY + DAY), locationAddress: 'Am Park 1' },
    ],
  });
  for (let time = 0; time < 2; time++) await ok(facility.patch('/facility', { address: 'Neuer Weg 1' }));
  const change = {
    changedBy: 'facility',
    changedAt: iso(START),
    before: { locationAddress: 'Musterweg 4' },
    after: { locationAddress: 'Neuer Weg 1' },
  };
  expect(await participant.appointments()).toMatchObject([
    { version: 1, history: [] },
    { version: 2, changedBy: 'facility', locationAddress: 'Neuer Weg 1', history: [change] },
    { version: 1, history: [] },
  ]);
});

describe('a removed appointment', () => {
  test.each(['appointments/A', 'programmes/V'])('is told, with its history, until it is seen: %s', async (record) => {
    const { facility, participant, id } = await newBooking(server, TUESDAY);
    await facility.edit('appointments', 'A', { slotRef: 'S2' });
    await ok(facility.delete(`/facility/${record}`));
    await see(participant, id, 2);

    expect(await participant.appointments()).toEqual([]);
    expect(await removedFor(participant)).toMatchObject([
      {
        id,
        participantRef: 'P',
        ...details(TUESDAY + DAY),
        version: 3,
        seenVersions: [2],
        history: [{ before: times(TUESDAY) }, { kind: 'removed', changedAt: iso(START) }],
      },
    ]);
    await see(participant, id, 3);
    expect(await removedFor(participant)).toEqual([]);
  });

  test('is not told once the desk has entered it anew, also after a change of address', async () => {
    const { facility, participant, list } = await newBooking(server, TUESDAY);
    await ok(facility.delete('/facility/programmes/V'));
    await facility.write(list);
    expect(await removedFor(participant)).toEqual([]);
    await ok(facility.patch('/facility', { address: 'Neuer Weg 1' }));
    expect(await removedFor(participant)).toEqual([]);
  });

  test.each([
    ['is told and pushed if its double is at another address', 'Schulweg 9', 1],
    ['is neither if its double is at the same one', 'Musterweg 4', 0],
  ])('%s', async (_, locationAddress, told) => {
    const { facility, participant, kindsAt } = await newDevice(server);
    await facility.write({ appointments: [{ ref: 'B', programmeRef: 'V', ...details(JUNE_8), locationAddress }] });
    await ok(facility.delete('/facility/appointments/A'));
    expect([(await removedFor(participant)).length, (await kindsAt()).length]).toEqual([told, told]);
  });

  test('that was moved onto another of hers is told only if she had not seen that move', async () => {
    const { facility, participant, id } = await newBooking(server, TUESDAY);
    const carer = await newParticipant(server, [facility, 'P']);
    await facility.write({ appointments: [{ ref: 'B', programmeRef: 'V', slotRef: 'S2' }] });
    await facility.edit('appointments', 'A', { slotRef: 'S2' });
    await see(carer, id, 2);
    await ok(facility.delete('/facility/appointments/A'));
    expect([await removedFor(participant), await removedFor(carer)]).toMatchObject([[{ id }], []]);
  });

  test.each([
    ['once its time is over', START],
    ['at once if it was past', TUESDAY + HOUR],
  ])('leaves no details behind %s', async (_name, removedAt) => {
    const booking = await newBooking(server, TUESDAY);
    await ok(booking.cancel({ reason: 'illness' }));
    server.now = removedAt;
    await ok(booking.facility.delete('/facility/appointments/A'));
    server.now = TUESDAY + HOUR;
    expect(await removedFor(booking.participant)).toEqual([]);
    if (removedAt === START) await server.runJobs();
    expect((await rowsAbout(booking.id)).map(({ kind, before, after }) => [kind, before, after])).toEqual([
      ['removed', {}, {}],
    ]);
  });
});

test('erasing a participant leaves neither history nor seen marks', async () => {
  const booking = await newBooking(server, TUESDAY);
  await ok(booking.move('S2'));
  expect(await rowsAbout(booking.id)).toHaveLength(2);
  await ok(booking.facility.delete('/facility/participants/P'));
  expect(await rowsAbout(booking.id)).toEqual([]);
});

describe('seen marks', () => {
  const seenBy = async (participant) => (await ok(participant.get('/appointments'))).appointments[0].seenVersions;

  test("reach the account's other device, and no other account", async () => {
    const { facility, participant, id } = await newBooking(server, TUESDAY);
    const carer = await newParticipant(server, [facility, 'P']);
    await facility.edit('slots', 'S1', { trainerName: 'Jörg' });
    const { token } = await ok(
      caller(server.url).post('/auth/sign-in', { email: participant.email, password: PASSWORD }),
    );
    const tablet = await openSocket(server.url, token);

    await see(participant, id, 2);
    await expect.poll(() => tablet.frames).toContainEqual({ type: 'appointment.changed', id });
    expect([await seenBy(caller(server.url, token)), await seenBy(carer)]).toEqual([[2], []]);
  });

  test('never cover a change that is yet to come', async () => {
    const { facility, participant, id } = await newBooking(server, TUESDAY);
    await facility.edit('slots', 'S1', { trainerName: 'Jörg' });
    await see(participant, id, 99);
    await facility.edit('slots', 'S1', { cancelled: true });
    expect(await seenBy(participant)).toEqual([2]);
  });

  test('come with her own change, and with a new link', async () => {
    const booking = await newBooking(server, TUESDAY);
    await booking.facility.edit('slots', 'S1', { trainerName: 'Jörg' });
    const carer = await newParticipant(server, [booking.facility, 'P']);
    await ok(booking.move('S2'));
    expect([await seenBy(booking.participant), await seenBy(carer)]).toEqual([[3], [2]]);
  });
});
