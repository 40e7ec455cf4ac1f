import { expect, test } from 'vitest';
import { DAY, newBooking, newFacility, ok, programme } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const HERS = programme('R-417', '00417', { prescriptionNo: '0056123', costBearer: 'Probekasse' });
const HER_APPOINTMENT = { ref: 'T-417', programmeRef: 'R-417', slotRef: 'S1' };
const skippedRefs = ({ skipped }) => skipped.map(({ ref }) => ref);

async function erase(beforehand?) {
  const { facility, list } = await newBooking(server, START + 7 * DAY);
  const yesterday = {
    ...list,
    programmes: [...list.programmes, HERS],
    appointments: [...list.appointments, HER_APPOINTMENT],
  };
  await facility.write(yesterday);
  await beforehand?.(facility);
  await ok(facility.delete('/facility/participants/00417'));
  return { facility, yesterday };
}

test("yesterday's list brings nothing back, and nothing that is stored names her", async () => {
  const { facility, yesterday } = await erase();
  const before = await server.dump();
  expect(await facility.write(yesterday)).toMatchObject({
    created: 0,
    unchanged: 5,
    skipped: [
      { kind: 'programmes', ref: 'R-417' },
      { kind: 'appointments', ref: 'T-417' },
    ],
  });
  expect(await server.dump()).toEqual(before);
  expect(Object.values(before).join()).not.toMatch(/"(R-417|T-417|00417|0056123|Probekasse)"/);
});

test.each([
  ['her appointments alone', { appointments: [HER_APPOINTMENT, { ...HER_APPOINTMENT, ref: 'T-418' }] }],
  ['a few cells', { programmes: [{ ref: 'R-417', unitsDone: 3 }], appointments: [{ ref: 'T-417', status: 'missed' }] }],
  ['an export', { programmes: [{ ...HERS, version: 1 }], appointments: [{ ...HER_APPOINTMENT, version: 1 }] }],
  ['her numbers without their zeros', { programmes: [{ ...HERS, participantRef: '417', prescriptionNo: '56123' }] }],
  [
    'other refs',
    { programmes: [{ ...HERS, ref: 'X' }], appointments: [{ ref: 'Y', programmeRef: 'X', slotRef: 'S2' }] },
  ],
])('nor does a list with %s', async (_what, records) => {
  const { facility } = await erase();
  const outcome = await facility.write(records);
  expect([outcome.created, skippedRefs(outcome)]).toEqual([
    0,
    Object.values(records)
      .flat()
      .map(({ ref }) => ref),
  ]);
});

test('nor one from before the desk corrected her prescription number', async () => {
  const { facility, yesterday } = await erase(({ edit }) => edit('programmes', 'R-417', { prescriptionNo: '0056124' }));
  expect(skippedRefs(await facility.write(yesterday))).toEqual(['R-417', 'T-417']);
});

test.each([{ prescriptionNo: '77' }, { issuedOn: '2027-05-30' }])(
  'a new prescription (%o) may reuse all her refs, and the old list does not overwrite it',
  async (fields) => {
    const { facility, yesterday } = await erase();
    const next = { ...HERS, ...fields, costBearer: 'Neue Kasse' };
    const outcome = await facility.write({ programmes: [next], appointments: [{ ...HER_APPOINTMENT, slotRef: 'S2' }] });
    expect(outcome).toMatchObject({ created: 2, skipped: [] });
    const more = [
      { ...HER_APPOINTMENT, ref: 'T-418' },
      { ref: 'T-417', slotRef: 'S3' },
    ];
    expect(await facility.write({ appointments: more })).toMatchObject({ created: 1, updated: 1 });

    expect(skippedRefs(await facility.write(yesterday))).toEqual(['R-417', 'T-417']);
    expect([await facility.programme('R-417'), await facility.appointment('T-417')]).toMatchObject([
      next,
      { slotRef: 'S3' },
    ]);
  },
);

test("her old appointments do not land under her successor's prescription", async () => {
  const { facility } = await erase();
  await facility.write({ programmes: [{ ...HERS, prescriptionNo: '77' }] });
  expect(skippedRefs(await facility.write({ appointments: [HER_APPOINTMENT] }))).toEqual(['T-417']);
});

test('another facility may have the same rows, and a record removed as a mistake may come again', async () => {
  const { yesterday } = await erase();
  const other = await newFacility(server.url);
  expect((await other.write(yesterday)).created).toBe(7);
  await ok(other.delete('/facility/programmes/R-417'));
  expect((await other.write(yesterday)).created).toBe(2);
});
