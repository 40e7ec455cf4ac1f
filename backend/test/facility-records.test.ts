import { describe, expect, test } from 'vitest';
import { checkRecords, parseBody } from '../src/facility/records/body';
import {
  caller,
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
  times,
} from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const TUESDAY = START + 7 * DAY;
const book = () => newBooking(server, TUESDAY);

describe('a list', () => {
  test('sent again changes nothing, and blank fields keep their value', async () => {
    const { facility, list } = await book();
    const before = await server.dump();
    expect(await facility.write(list)).toEqual({
      created: 0,
      updated: 0,
      unchanged: 5,
      peopleAffected: 0,
      kept: [],
      skipped: [],
      warnings: [],
    });
    expect(await facility.write({ slots: [{ ref: 'S1', title: ' ', capacity: null }] })).toMatchObject({
      unchanged: 1,
    });
    expect(await server.dump()).toEqual(before);
  });

  test('with faults names them all and stores nothing', async () => {
    const { facility } = await book();
    await facility.write({ programmes: [programme('W', 'Q')] });
    const before = await server.dump();
    const { status, body } = await facility.put('/facility/records', {
      programmes: [programme('good', 'new'), programme('V', 'Q'), programme('X', 'P', { validUntil: '2019-01-01' })],
      slots: [
        slot('T', TUESDAY),
        slot('T', TUESDAY),
        { ref: 'S1', endsAt: iso(START) },
        { ...slot('U', TUESDAY), capacity: null },
      ],
      appointments: [
        { ref: 'A', programmeRef: 'W' },
        { ref: 'B', programmeRef: 'V', slotRef: 'nowhere' },
        { ref: 'C', programmeRef: 'V', slotRef: 'S1', title: 'Both' },
        { ref: 'D', programmeRef: 'V', slotRef: 'U' },
      ],
    });
    expect([status, ...body.problems.map(({ path }) => path.join('.'))]).toEqual([
      400,
      ...[
        'programmes.1.participantRef',
        'programmes.2.validUntil',
        'slots.1.ref',
        'slots.2.endsAt',
        'slots.3.capacity',
      ],
      ...['appointments.0.programmeRef', 'appointments.1.slotRef', 'appointments.2.title'],
    ]);
    expect(await server.dump()).toEqual(before);
  });

  test('in a dry run shows what would change and stores nothing', async () => {
    const { facility } = await book();
    const before = await server.dump();
    const outcome = await ok(
      facility.put('/facility/records?dryRun=true', {
        programmes: [programme('W', 'Q')],
        slots: [{ ref: 'S1', title: 'Neu' }],
      }),
    );
    expect(outcome).toMatchObject({
      created: 1,
      updated: 1,
      peopleAffected: 2,
      preview: { created: { programmes: ['W'] }, updated: { slots: ['S1'] } },
    });
    expect(await server.dump()).toEqual(before);
  });

  test('past the stated limits is refused', async () => {
    const { facility } = await book();
    expect((await facility.put('/facility/records', { slots: Array(100_001).fill({}) })).code).toBe('too_large');
    expect((await facility.post('/facility/messages', { title: 'x', body: 'x'.repeat(70_000) })).code).toBe(
      'too_large',
    );
  });

  test('with a new time makes the appointment rescheduled, and can go back to its slot', async () => {
    const booking = await book();
    await booking.facility.write({ appointments: [{ ref: 'A', ...times(TUESDAY + HOUR) }] });
    expect(await booking.shown()).toMatchObject({
      status: 'rescheduled',
      previousStartsAt: iso(TUESDAY),
      changedBy: 'facility',
      slotId: null,
    });
    expect(await booking.booked()).toEqual([0, 0, 0]);
    await booking.facility.write(booking.list);
    expect(await booking.booked()).toEqual([1, 0, 0]);
  });

  test('with a new start and no end keeps the length, until it gives an end again', async () => {
    const { facility } = await book();
    await facility.write({ appointments: [{ ref: 'own', programmeRef: 'V', ...details(TUESDAY + 5 * DAY) }] });
    await facility.write({ slots: [{ ref: 'S1', startsAt: iso(TUESDAY - HOUR) }] });
    await facility.edit('appointments', 'own', { startsAt: iso(TUESDAY + 6 * DAY) });
    expect(await facility.all('appointments')).toMatchObject([times(TUESDAY - HOUR), times(TUESDAY + 6 * DAY)]);

    const longer = { ...times(TUESDAY), startsAt: iso(TUESDAY - HOUR) };
    await facility.write({ slots: [{ ref: 'S1', ...longer }] });
    expect(await facility.slot('S1')).toMatchObject(longer);
  });

  test('that is no JSON, or no object of lists, is refused', async () => {
    const { facility } = await book();
    const headers = { authorization: `Bearer ${facility.token}`, 'content-type': 'application/json' };
    const codeFor = async (body) =>
      (await (await fetch(`${server.url}/api/facility/records`, { method: 'PUT', headers, body })).json()).code;
    for (const body of ['', '{"slots":[', '{} {}', '[]', '{"slots":{}}', '{"slots":[7]}', '{"__proto__":{}}']) {
      expect(await codeFor(body), body).toBe('invalid_input');
    }
    expect(await codeFor('['.repeat(1_000_000))).toBe('too_large');
  });

  test('that is long lets other requests through while it is parsed, and while it is checked', async () => {
    async function givingWay(work) {
      let gaveWay = false;
      setImmediate(() => (gaveWay = true));
      const result = await work();
      expect(gaveWay).toBe(true);
      return result;
    }
    const slots = Array.from({ length: 20_000 }, (_, n) => slot(`S${n}`, TUESDAY));
    const body = await givingWay(() => parseBody(Buffer.from(JSON.stringify({ slots }))));
    expect((await givingWay(() => checkRecords(body))).slots).toEqual(slots);
  });

  test('is read back page by page', async () => {
    const facility = await newFacility(server.url);
    await facility.write({ slots: Array.from({ length: 2100 }, (_, n) => slot(`S${n}`, TUESDAY + n * HOUR)) });
    const first = await ok(facility.get('/facility/slots'));
    const second = await ok(facility.get(`/facility/slots?after=${first.next}`));
    expect([new Set([...first.slots, ...second.slots].map(({ ref }) => ref)).size, second.next]).toEqual([2100, null]);
    expect(
      (await ok(facility.get(`/facility/slots?from=${iso(TUESDAY + HOUR)}&to=${iso(TUESDAY + 3 * HOUR)}`))).slots,
    ).toHaveLength(2);
  });
});

describe('an old list', () => {
  test("does not undo a participant's move, also after the slot was edited", async () => {
    const booking = await book();
    await ok(booking.move('S2'));
    await booking.facility.edit('slots', 'S2', times(TUESDAY + DAY + HOUR));
    expect(await booking.facility.write(booking.list)).toMatchObject({ updated: 0, kept: ['A'] });
    expect((await booking.facility.write({ appointments: [{ ref: 'A', slotRef: 'S3' }] })).kept).toEqual(['A']);
    expect((await booking.shown()).startsAt).toBe(iso(TUESDAY + DAY + HOUR));
  });

  test("does not undo a participant's cancellation, but a deliberate edit does", async () => {
    const booking = await book();
    await ok(booking.cancel({ reason: 'illness' }));
    await booking.facility.write(booking.list);
    expect((await booking.facility.write({ appointments: [{ ref: 'A', status: 'confirmed' }] })).kept).toEqual(['A']);
    expect(
      (await booking.facility.write({ appointments: [{ ref: 'A', status: 'confirmed', version: 1 }] })).kept,
    ).toEqual(['A']);
    expect(await booking.shown()).toMatchObject({ status: 'cancelled', changedBy: 'participant' });
    await booking.facility.edit('appointments', 'A', { status: 'confirmed' });
    expect(await booking.shown()).toMatchObject({ status: 'confirmed', changedBy: 'facility', cancelReason: null });
  });

  test('does not undo her rebooking, whether it knows of the cancellation or not', async () => {
    const { facility, participant, id, list, shown } = await newBooking(server, TUESDAY, { allowsRebooking: true });
    const cancelling = { appointments: [{ ...list.appointments[0], status: 'cancelled' }] };
    await facility.write(cancelling);
    await ok(participant.post(`/appointments/${id}/rebook`, { slotId: (await facility.slot('S2')).id }));
    const rebooked = await shown();
    for (const old of [list, cancelling, { appointments: [{ ref: 'A', status: 'cancelled' }] }]) {
      expect((await facility.write(old)).kept).toEqual(['A']);
    }
    expect(await shown()).toEqual(rebooked);
  });

  test('does not undo her excuse, which a new time clears', async () => {
    const rules = { acceptsLateNotice: true, allowsCancel: false };
    const { facility, participant, id, list, shown } = await newBooking(server, TUESDAY, rules);
    await ok(participant.post(`/appointments/${id}/excuse`, { reason: 'illness' }));
    await facility.write(list);
    await facility.write({ appointments: [{ ref: 'A', version: 1, status: 'confirmed' }] });
    await facility.write({ ...list, slots: [{ ref: 'S1', trainerName: 'Timo' }] });
    expect(await shown()).toMatchObject({ excused: true, excuseReason: 'illness', trainerName: 'Timo' });
    await facility.write({ appointments: [{ ref: 'A', slotRef: 'S2' }] });
    expect(await shown()).toMatchObject({ excused: false, ...times(TUESDAY + DAY) });
  });

  test("does not undo the desk's own changes, even when it gains a column", async () => {
    const { facility, list, shown } = await book();
    await facility.edit('appointments', 'A', { slotRef: 'S2' });
    await facility.edit('slots', 'S2', { cancelled: true });
    await facility.edit('slots', 'S3', times(TUESDAY + 5 * DAY));
    const outcome = await facility.write({
      slots: list.slots.map((row) => ({
        ...row,
        cancelled: false,
        ...(row.ref === 'S3' && { endsAt: iso(TUESDAY + 2 * DAY + HOUR) }),
      })),
      appointments: [{ ...list.appointments[0], status: 'confirmed' }],
    });
    expect(outcome).toMatchObject({ updated: 0, kept: ['S3'] });
    expect(await shown()).toMatchObject({ status: 'cancelled', startsAt: iso(TUESDAY + DAY) });
  });

  test('may report attendance of a moved appointment once it has started, naming its slot', async () => {
    const booking = await book();
    await ok(booking.move('S2'));
    const attend = async (fields) =>
      (await booking.facility.write({ appointments: [{ ref: 'A', status: 'attended', ...fields }] })).kept;
    expect(await attend({ slotRef: 'S2' })).toEqual(['A']);
    server.now = TUESDAY + DAY;
    expect([await attend({ slotRef: 'S1' }), await attend({}), await attend({ slotRef: 'S2' })]).toEqual([
      ['A'],
      ['A'],
      [],
    ]);
    expect((await booking.shown()).status).toBe('attended');
  });
});

describe('changing a slot', () => {
  test('carries its open appointments along and leaves the others', async () => {
    const { facility } = await book();
    await facility.write({
      appointments: ['cancelled', 'attended'].map((status) => ({
        ref: status,
        programmeRef: 'V',
        slotRef: 'S1',
        status,
      })),
    });
    await facility.write({ slots: [{ ref: 'S1', ...times(TUESDAY + HOUR), trainerName: 'Timo' }] });
    expect(await facility.all('appointments')).toMatchObject([
      {
        ref: 'A',
        status: 'rescheduled',
        startsAt: iso(TUESDAY + HOUR),
        trainerName: 'Timo',
        movedBy: 'facility',
        version: 2,
      },
      { status: 'attended', startsAt: iso(TUESDAY), version: 1 },
      { status: 'cancelled', startsAt: iso(TUESDAY), version: 1 },
    ]);
  });

  test('in its trainer alone does not make the facility the mover', async () => {
    const booking = await book();
    await ok(booking.move('S2'));
    await booking.facility.write({ ...booking.list, slots: [{ ref: 'S2', trainerName: 'Timo' }] });
    expect(await booking.shown()).toMatchObject({ trainerName: 'Timo', changedBy: 'facility', movedBy: 'participant' });
  });

  test('to cancelled cancels them, and takes no booking until it is reopened', async () => {
    const booking = await book();
    await booking.facility.edit('slots', 'S1', { cancelled: true });
    const revival = await booking.facility.put('/facility/records', {
      appointments: [{ ref: 'A', version: 2, status: 'confirmed' }],
    });
    expect(revival.body.message).toContain('"S1" is cancelled');
    expect(await booking.shown()).toMatchObject({ status: 'cancelled', changedBy: 'facility' });
  });
});

test("progress is the facility's figure plus sessions attended since", async () => {
  const { facility, participant } = await book();
  const standing = async () => (await ok(participant.get('/programmes'))).programmes[0];
  await facility.write({
    appointments: [{ ref: 'old', programmeRef: 'V', ...details(START - DAY), status: 'attended' }],
  });
  expect((await standing()).unitsDone).toBe(1);
  await facility.write({ programmes: [{ ref: 'V', unitsDone: 45 }] });
  expect(await standing()).toMatchObject({ unitsDone: 45, remaining: 5, expiryWarning: false });
  server.now = TUESDAY + HOUR;
  await facility.write({ programmes: [{ ref: 'V', unitsDone: 45 }], appointments: [{ ref: 'A', status: 'attended' }] });
  expect(await standing()).toMatchObject({ unitsDone: 46, remaining: 4, expiryWarning: true, state: 'active' });
});

describe('a note', () => {
  const notes = async ({ shown }) => (await shown()).history.map(({ note }) => note);

  test("reaches those whom its row changes, and her row's own comes before the slot's", async () => {
    const booking = await book();
    await booking.facility.edit('slots', 'S1', { locationName: 'Halle 1', note: 'Bad geschlossen' });
    await booking.facility.write({
      slots: [{ ref: 'S1', trainerName: 'Timo', note: 'Vertretung' }],
      appointments: [{ ref: 'A', note: 'Wie besprochen' }],
    });
    await booking.facility.edit('slots', 'S1', { title: 'Rücken II' });
    expect(await notes(booking)).toEqual(['Bad geschlossen', 'Wie besprochen', null]);
  });

  test('in a list waits for a change, and does not explain the one after it', async () => {
    const booking = await book();
    const warned = async (cancelled) => {
      const { warnings } = await booking.facility.write({ slots: [{ ref: 'S1', cancelled, note: 'Mara ist krank' }] });
      return warnings.map(({ field }) => field);
    };
    expect([await warned(false), await warned(true), await warned(true), await warned(false)]).toEqual([
      ['note'],
      [],
      [],
      ['note'],
    ]);
    expect(await notes(booking)).toEqual(['Mara ist krank', null]);
  });
});

test('a cancellation that she phoned in is recorded as hers, and is as safe from lists', async () => {
  const { facility, shown } = await book();
  const hers = { status: 'cancelled', cancelledBy: 'participant', cancelReason: 'illness' };
  for (const missing of ['status', 'cancelledBy']) {
    const records = { appointments: [{ ref: 'A', ...hers, [missing]: null }] };
    expect((await facility.put('/facility/records', records)).code).toBe('invalid_input');
  }
  expect(await facility.edit('appointments', 'A', hers)).toMatchObject({ updated: 1, warnings: [] });
  expect(await facility.edit('appointments', 'A', hers)).toMatchObject({ unchanged: 1 });
  expect((await facility.write({ appointments: [{ ref: 'A', slotRef: 'S2' }] })).kept).toEqual(['A']);
  expect(await shown()).toMatchObject({
    changedBy: 'participant',
    cancelReason: 'illness',
    history: [{ changedBy: 'participant' }],
  });
});

test("the plan's memory is no change, and only the plan hands an appointment to her follow-up", async () => {
  const { facility, shown } = await book();
  await facility.write({ programmes: [programme('next', 'P'), programme('W', 'Q')] });
  expect(await facility.edit('appointments', 'A', { planned: 'Mo 10' })).toMatchObject({ unchanged: 1 });
  const handOver = (fields) =>
    facility.put('/facility/records', { appointments: [{ ref: 'A', version: 1, ...fields }] });
  expect((await handOver({ programmeRef: 'next' })).status).toBe(400);
  expect((await handOver({ programmeRef: 'W', planned: 'Mo 10' })).status).toBe(400);
  await ok(handOver({ programmeRef: 'next', planned: 'Mo 10' }));
  expect(await shown()).toMatchObject({
    programmeId: (await facility.programme('next')).id,
    changedBy: null,
    history: [],
  });
  await facility.write({ appointments: [{ ref: 'A', slotRef: 'S2' }] });
  expect((await facility.appointment('A')).planned).toBe('Mo 10');
});

describe('a spelling that differs only by leading zeros', () => {
  async function withZeros() {
    const facility = await newFacility(server.url);
    await facility.write({
      programmes: [programme('07', '00417', { prescriptionNo: '0056123' })],
      slots: [slot('010', TUESDAY)],
      appointments: [{ ref: '000123', programmeRef: '07', slotRef: '010' }],
    });
    return facility;
  }

  test.each([
    ['programmes.0.participantRef', '417', '00417', [programme('W', '417')]],
    ['programmes.0.participantRef', '417', '00417', [{ ref: '07', participantRef: '417' }]],
    ['programmes.1.participantRef', '05', '5', [programme('W', '5'), programme('X', '05')]],
    ['programmes.0.ref', '7', '07', [programme('7', '00417')]],
    ['programmes.0.prescriptionNo', '56123', '0056123', [{ ref: '07', version: 1, prescriptionNo: '56123' }]],
    ['programmes.0.prescriptionNo', '56123', '0056123', [programme('W', '00417', { prescriptionNo: '56123' })]],
    ['slots.0.ref', '0010', '010', [slot('0010', TUESDAY)]],
    ['appointments.0.ref', '123', '000123', [{ ref: '123', status: 'attended' }]],
    ['appointments.0.slotRef', '10', '010', [{ ref: '000123', slotRef: '10' }]],
  ])('is refused at %s, naming %s and %s', async (path, given, known, records) => {
    const facility = await withZeros();
    const { body } = await facility.put('/facility/records', { [path.split('.')[0]]: records });
    expect(body.message).toBe(`${path}: "${given}" differs from the known "${known}" only by leading zeros`);
  });

  test.each([
    [programme('W', '417,00'), '"417,00" is the known "00417"'],
    [programme('7.0', '00417'), '"7.0" is the known "07"'],
    [{ ref: '07', prescriptionNo: '56.123' }, '"56.123" is the known "0056123"'],
  ])('is refused under a number format too %#', async (record, cause) => {
    const { body } = await (await withZeros()).put('/facility/records', { programmes: [record] });
    expect(body.message).toContain(cause);
  });

  test('removes nothing, and names the known one', async () => {
    const { status, body } = await (await withZeros()).delete('/facility/participants/417');
    expect([status, body.message]).toEqual([404, expect.stringContaining('"00417"')]);
  });

  test('may be put right deliberately, is free at another facility, and goes on working where both are stored', async () => {
    const facility = await withZeros();
    expect((await facility.edit('programmes', '07', { prescriptionNo: '00056123' })).updated).toBe(1);
    const other = { programmes: [programme('W', '417')] };
    expect((await (await newFacility(server.url)).write(other)).created).toBe(1);
    await server.query(`insert into participant (facility_id, ref) values ('${facility.id}', '417')`);
    expect((await facility.write(other)).created).toBe(1);
  });
});

describe('removing', () => {
  test('a slot works only when nobody holds it', async () => {
    const booking = await book();
    expect((await booking.facility.delete('/facility/slots/S1')).code).toBe('slot_held');
    await ok(booking.cancel());
    await ok(booking.facility.delete('/facility/slots/S1'));
    expect((await booking.shown()).slotId).toBeNull();
  });

  test.each(['appointments/A', 'programmes/V', 'participants/P'])('%s frees its place', async (path) => {
    const booking = await book();
    await ok(booking.facility.delete(`/facility/${path}`));
    expect([await booking.booked(), await booking.participant.appointments()]).toEqual([[0, 0, 0], []]);
    expect((await booking.facility.delete(`/facility/${path}`)).code).toBe('not_found');
  });

  test("a participant ends links and codes, so a reused number shows nobody else's data", async () => {
    const { facility, participant, list } = await book();
    const { code } = await facility.issueCode('P');
    await ok(facility.delete('/facility/participants/P'));
    const next = await facility.write({ ...list, programmes: [programme('V', 'P', { prescriptionNo: '56-2' })] });
    expect([next.created, await participant.appointments()]).toEqual([2, []]);
    expect((await (await newParticipant(server)).post('/links', { code })).code).toBe('code_invalid');
  });
});

test('a replaced key stops working', async () => {
  const facility = await newFacility(server.url);
  const { key } = await ok(facility.post('/facility/key'));
  expect((await facility.get('/facility')).status).toBe(401);
  expect((await caller(server.url, key).get('/facility')).body.id).toBe(facility.id);
});
