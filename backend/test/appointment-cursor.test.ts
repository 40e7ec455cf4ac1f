import { expect, test } from 'vitest';
import { DAY, details, followList, iso, newBooking, ok, programme } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const TUESDAY = START + 7 * DAY;

/** Appointment A, a past one and a later one, all fetched once. */
async function followed(rules = {}) {
  const booking = await newBooking(server, TUESDAY, rules);
  await booking.facility.write({
    appointments: [
      { ref: 'past', programmeRef: 'V', ...details(START - DAY) },
      { ref: 'later', programmeRef: 'V', ...details(TUESDAY + 7 * DAY) },
    ],
  });
  const fetchNews = followList(booking.participant);
  const [past, , later] = (await fetchNews()).appointments.map(({ id }) => id);
  return { ...booking, fetchNews, past, later };
}

test('a cursor gives only what was written, seen or removed since', async () => {
  const { facility, participant, fetchNews, id, past } = await followed();
  const nothing = { complete: false, appointments: [], gone: [] };
  expect(await fetchNews()).toMatchObject(nothing);
  await facility.edit('slots', 'S1', { trainerName: 'Jörg' });
  expect(await fetchNews()).toMatchObject({ ...nothing, appointments: [{ id, history: [{ version: 2 }] }] });
  await ok(participant.post('/appointments/seen', { seen: [{ id, version: 2 }] }));
  expect(await fetchNews()).toMatchObject({ ...nothing, appointments: [{ id, seenVersions: [2] }] });
  await facility.write({ appointments: [{ ref: 'new', programmeRef: 'V', slotRef: 'S3' }] });
  await ok(facility.delete('/facility/appointments/past'));
  expect(await fetchNews()).toMatchObject({ complete: false, appointments: [{ version: 1 }], gone: [past] });
  expect(await fetchNews()).toMatchObject(nothing);
});

test('it also gives those whose actions changed with the units or the free places', async () => {
  const { facility, cancel, fetchNews, id, later } = await followed({ allowsRebooking: true });
  await ok(cancel());
  await fetchNews();
  await facility.write({ slots: ['S1', 'S2', 'S3'].map((ref) => ({ ref, capacity: 0 })) });
  expect((await fetchNews()).appointments).toMatchObject([
    { id, actions: { rebook: { reason: 'no_alternative' } } },
    { id: later, actions: { reschedule: { reason: 'no_alternative' } } },
  ]);
  await facility.edit('programmes', 'V', { unitsApproved: 2 });
  expect((await fetchNews()).appointments).toMatchObject([{ id, actions: { rebook: { reason: 'no_units_left' } } }]);
});

test('the list is whole again after a change of rules, of validity or of links', async () => {
  const { facility, participant, fetchNews } = await followed();
  async function expectWhole(count) {
    const { complete, appointments } = await fetchNews();
    expect([complete, appointments.length]).toEqual([true, count]);
  }
  await ok(facility.patch('/facility', { cancelDeadlineHours: 1 }));
  await expectWhole(3);
  await facility.edit('programmes', 'V', { validUntil: '2027-12-31' });
  await facility.write({
    programmes: [programme('W', 'Q')],
    appointments: [{ ref: 'B', programmeRef: 'W', slotRef: 'S1' }],
  });
  await expectWhole(3);
  const { id, code } = await facility.issueCode('Q');
  await ok(participant.post('/links', { code }));
  await expectWhole(4);
  await ok(facility.delete(`/facility/codes/${id}`));
  await expectWhole(3);
});

test("a cursor that is damaged, another account's or a period's gives the whole list", async () => {
  const [{ participant }, other] = [await followed(), await followed()];
  const list = (who, query) => ok(who.get(`/appointments?${new URLSearchParams(query)}`));
  const own = (await list(participant)).cursor;
  const cursors = [
    'junk',
    `9${own}`,
    (await list(other.participant)).cursor,
    (await list(participant, { from: iso(START) })).cursor,
  ];
  for (const cursor of cursors) {
    const { complete, appointments } = await list(participant, { cursor });
    expect([cursor, complete, appointments.length]).toEqual([cursor, true, 3]);
  }
  expect((await list(participant, { cursor: own, from: iso(START) })).appointments).toHaveLength(2);
});
