import { expect, test } from 'vitest';
import { DAY, details, HOUR, newBooking, ok, programme, times } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const TUESDAY = START + 7 * DAY;

async function book() {
  const booking = await newBooking(server, TUESDAY, { allowsRebooking: true });
  const { facility, participant, id } = booking;
  return {
    ...booking,
    setCancelled: (cancelled, ref = 'S1') => facility.edit('slots', ref, { cancelled }),
    rebook: async (ref) =>
      ok(participant.post(`/appointments/${id}/rebook`, { slotId: (await facility.slot(ref)).id })),
    /** One more person in S1 for each ref. */
    addPeople: (refs, fields = {}) =>
      facility.write({
        programmes: refs.map((ref) => programme(ref, ref, fields)),
        appointments: refs.map((ref) => ({ ref, programmeRef: ref, slotRef: 'S1' })),
      }),
    inFirstSlot: async () =>
      (await facility.all('appointments'))
        .filter((a) => a.slotRef === 'S1' && a.status !== 'cancelled')
        .map((a) => a.ref),
  };
}

test('brings back only those whom its cancelling took out, to the slot as it is now', async () => {
  const { facility, cancel, addPeople, setCancelled, inFirstSlot, booked } = await book();
  await addPeople(['back', 'by desk', 'by list']);
  await ok(cancel());
  await facility.edit('appointments', 'by desk', { status: 'cancelled' });
  await setCancelled(true);
  await facility.write({ appointments: [{ ref: 'by list', status: 'cancelled' }] });
  await facility.edit('slots', 'S1', { trainerName: 'Timo' });

  expect(await setCancelled(false)).toMatchObject({ updated: 1, peopleAffected: 1, warnings: [] });
  expect([await inFirstSlot(), await booked()]).toEqual([['back'], [1, 0, 0]]);
  expect(await facility.appointment('back')).toMatchObject({ status: 'confirmed', trainerName: 'Timo', version: 3 });
});

test('leaves out, and names, those who have been given a replacement', async () => {
  const { facility, addPeople, setCancelled, inFirstSlot } = await book();
  await addPeople(['last unit', 'overbooked'], { unitsApproved: 1 });
  await facility.write({ appointments: [{ ref: 'earlier', programmeRef: 'overbooked', slotRef: 'S2' }] });
  server.now += HOUR;
  await setCancelled(true);
  await facility.write({
    appointments: [
      { ref: 'same time', programmeRef: 'V', ...details(TUESDAY + HOUR / 2) },
      { ref: 'later', programmeRef: 'last unit', slotRef: 'S3' },
    ],
  });
  const { warnings } = await setCancelled(false);
  expect(warnings.map(({ ref, code }) => `${ref} ${code}`).sort()).toEqual([
    'A not_brought_back',
    'last unit not_brought_back',
  ]);
  expect(await inFirstSlot()).toEqual(['overbooked']);
});

test('counts no unit for an unmarked session that the figure includes, or for one after the prescription', async () => {
  const { facility, addPeople, setCancelled, inFirstSlot } = await book();
  await addPeople(['two units'], { unitsApproved: 2, unitsDone: 1, validUntil: '2027-06-30' });
  await setCancelled(true);
  await facility.write({
    appointments: [
      { ref: 'unmarked', programmeRef: 'two units', ...details(START - DAY) },
      { ref: 'too late', programmeRef: 'two units', ...details(START + 40 * DAY) },
    ],
  });
  await setCancelled(false);
  expect(await inFirstSlot()).toEqual(['A', 'two units']);
});

test.each([
  ['she has booked a replacement', ({ rebook }) => rebook('S2')],
  ['she has cancelled that replacement too', async ({ rebook, cancel }) => [await rebook('S2'), await ok(cancel())]],
  ['a list has moved her', ({ facility }) => facility.write({ appointments: [{ ref: 'A', slotRef: 'S3' }] })],
])('does not bring her back once %s', async (_what, act) => {
  const booking = await book();
  await booking.setCancelled(true);
  await act(booking);
  const { status, slotId, changedBy } = await booking.shown();
  expect(status === 'rescheduled' || changedBy === 'participant').toBe(true);
  await booking.setCancelled(true, 'S2');
  for (const ref of ['S1', 'S2']) await booking.setCancelled(false, ref);
  expect(await booking.shown()).toMatchObject({ status, slotId });
});

test('works from a list that says so as news, also for one who moved there and one booked meanwhile', async () => {
  const { facility, list, move, shown, booked } = await book();
  await ok(move('S2'));
  await facility.write({ slots: [{ ref: 'S2', cancelled: true }] });
  await facility.write({
    programmes: [programme('W', 'Q')],
    appointments: [{ ref: 'B', programmeRef: 'W', slotRef: 'S2' }],
  });
  await facility.write({ ...list, slots: [{ ref: 'S2', cancelled: false }] });
  expect(await shown()).toMatchObject({ status: 'rescheduled', movedBy: 'participant', ...times(TUESDAY + DAY) });
  expect(await booked()).toEqual([0, 2, 0]);
});

test("works from an export in which only the slot's cell was edited, while the plan's own word holds", async () => {
  const { facility, addPeople, setCancelled, inFirstSlot } = await book();
  await addPeople(['dropped']);
  await setCancelled(true);
  await facility.write({
    slots: [{ ref: 'S1', version: 2, cancelled: false }],
    appointments: [
      { ref: 'A', version: 2, slotRef: 'S1', status: 'cancelled' },
      { ref: 'dropped', version: 2, status: 'cancelled', planned: 'left the course' },
    ],
  });
  expect(await inFirstSlot()).toEqual(['A']);
});
