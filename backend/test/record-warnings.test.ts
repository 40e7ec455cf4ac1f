import { expect, test } from 'vitest';
import { DAY, details, HOUR, newBooking, ok, programme, slot, times } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const TUESDAY = START + 7 * DAY;
const book = () => newBooking(server, TUESDAY);
const warned = async (write) =>
  (await write).warnings.map(({ ref, code, field }) => [ref, code, field].filter(Boolean).join(' '));

test('each cell that is not applied is named, also in a row that is updated', async () => {
  const { facility, list } = await book();
  await facility.edit('slots', 'S1', { cancelled: true });
  await facility.edit('programmes', 'V', { costBearer: 'Probekasse' });
  const write = facility.write({
    programmes: list.programmes,
    slots: [{ ...list.slots[0], cancelled: false, capacity: 12 }],
    appointments: [
      { ...list.appointments[0], status: 'confirmed' },
      { ref: 'B', programmeRef: 'V', slotRef: 'S1', status: 'confirmed' },
    ],
  });
  expect(await warned(write)).toEqual([
    'V not_applied costBearer',
    'S1 not_applied cancelled',
    'A not_applied status',
    'B not_applied status',
  ]);
  expect(await facility.slot('S1')).toMatchObject({ cancelled: true, capacity: 12 });
});

test("a list from before the desk's move is told of its slot, but may call the appointment confirmed", async () => {
  const { facility, list } = await book();
  await facility.edit('appointments', 'A', { slotRef: 'S2' });
  const appointments = [{ ...list.appointments[0], status: 'confirmed' }];
  expect(await warned(facility.write({ appointments }))).toEqual(['A not_applied slotRef']);
});

test('a write may overfill a slot, and says so, in a dry run too', async () => {
  const { facility, booked } = await book();
  await facility.write({ slots: [{ ref: 'S2', capacity: 3, bookedElsewhere: 3 }] });
  const move = { appointments: [{ ref: 'A', slotRef: 'S2' }] };
  const { preview: _preview, ...tried } = await ok(facility.put('/facility/records?dryRun=true', move));
  expect(tried.warnings).toEqual([
    { kind: 'slots', ref: 'S2', code: 'overfull', message: 'is overfull: 4 booked for 3 places' },
  ]);
  expect([await facility.write(move), await booked()]).toEqual([tried, [0, 4, 0]]);

  expect(await warned(facility.edit('slots', 'S2', { capacity: 1 }))).toEqual(['S2 overfull']);
  expect(await warned(facility.edit('appointments', 'A', { status: 'cancelled' }))).toEqual([]);
});

test('crossing a group or a type is told once, whichever record brings it about', async () => {
  const { facility } = await book();
  const fitting = {
    programmes: [{ ref: 'V', group: 'Herz' }],
    slots: [
      { ref: 'S1', group: 'HERZ', type: 'rehab_sport' },
      { ref: 'S2', group: 'Wasser', type: 'functional_training' },
    ],
  };
  expect(await warned(facility.write(fitting))).toEqual([]);
  expect(await warned(facility.edit('appointments', 'A', { slotRef: 'S2' }))).toEqual([
    'A other_group',
    'A other_type',
  ]);
  expect(await warned(facility.edit('slots', 'S2', { trainerName: 'Timo' }))).toEqual([]);
  expect(await warned(facility.edit('appointments', 'A', { slotRef: 'S1' }))).toEqual([]);
  expect(await warned(facility.edit('slots', 'S1', { group: 'Lunge' }))).toEqual(['A other_group']);
  expect(await warned(facility.edit('programmes', 'V', { type: 'functional_training' }))).toEqual(['A other_type']);
});

test("leaving the prescription's validity is told, by German days", async () => {
  const { facility } = await book();
  const midnight = Date.parse('2027-06-09T00:00:00+02:00');
  expect(await warned(facility.edit('programmes', 'V', { validUntil: '2027-06-07' }))).toEqual(['A outside_validity']);
  expect(await warned(facility.edit('programmes', 'V', { validFrom: '2027-06-08', validUntil: '2027-06-08' }))).toEqual(
    [],
  );
  for (const start of [midnight - DAY, midnight - HOUR]) {
    expect(await warned(facility.edit('appointments', 'A', times(start)))).toEqual([]);
  }
  expect((await facility.edit('appointments', 'A', times(midnight))).warnings).toMatchObject([
    { message: 'is on 09.06.2027, but its prescription is valid from 08.06.2027 to 08.06.2027' },
  ]);
});

test("attendance from before the desk's figure is said not to be added, unless it comes with a figure", async () => {
  const { facility } = await book();
  const attended = (days) => ({
    ref: `B${days}`,
    programmeRef: 'V',
    ...details(START + days * DAY),
    status: 'attended',
  });
  const programmes = [{ ref: 'V', unitsDone: 12 }];
  expect(await warned(facility.write({ programmes, appointments: [attended(-1)] }))).toEqual([]);

  server.now = START + 2 * DAY;
  const late = { programmes, appointments: [-1, -2, -3, 1].map(attended) };
  expect((await facility.write(late)).warnings).toMatchObject([
    { ref: 'V', code: 'attendance_not_added', message: expect.stringMatching(/12 units.*01\.06\.2027.* 2 attended/) },
  ]);
  expect([(await facility.programme('V')).unitsDone, await warned(facility.write(late))]).toEqual([13, []]);
});

test('people are counted once, however many of their records change, and only if one does', async () => {
  const { facility } = await book();
  const { peopleAffected } = await facility.write({
    programmes: [programme('W', 'Q'), programme('X', 'R')],
    appointments: [
      { ref: 'A2', programmeRef: 'V', slotRef: 'S2' },
      { ref: 'B', programmeRef: 'W', slotRef: 'S1' },
      { ref: 'C', programmeRef: 'X', slotRef: 'S1', status: 'cancelled' },
    ],
  });
  const cancelling = await facility.write({ slots: ['S1', 'S2'].map((ref) => ({ ref, cancelled: true })) });
  const adding = await facility.write({ slots: [slot('S4', TUESDAY)] });
  expect([peopleAffected, cancelling.peopleAffected, adding.peopleAffected]).toEqual([3, 2, 0]);
});
