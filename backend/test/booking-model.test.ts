// Random steps against a model that shares no code with the server.
import { ACTION_NAMES, actionsAt, factsAt, PARTICIPANT_CHANGE_KINDS, REFUSAL_REASONS } from '@rehab-sport/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BookingModel } from './support/booking-model';
import { followList, HOUR, iso, newFacility, newParticipant, ok, programme, slot, times } from './support/client';
import { START, useServer } from './support/test-server';

const server = useServer();
const [PEOPLE, SLOTS, APPOINTMENTS] = [3, 6, 5];
const upTo = (count) => fc.nat(count - 1);
const range = (count) => [...Array(count).keys()];
const step = (kind, fields = {}) =>
  fc.record({ kind: fc.constant(kind), a: upTo(APPOINTMENTS), s: upTo(SLOTS), ...fields });
const stale = fc.constantFrom(false, false, false, true);

const steps = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: step('reschedule', { stale }) },
    { weight: 4, arbitrary: step('cancel', { stale }) },
    { weight: 5, arbitrary: step('rebook', { stale }) },
    { weight: 4, arbitrary: step('excuse', { stale }) },
    { weight: 2, arbitrary: step('withdraw', { stale }) },
    { weight: 5, arbitrary: step('repeat', { back: upTo(5) }) },
    { weight: 2, arbitrary: step('units', { units: fc.constantFrom(1, 1, 2) }) },
    { weight: 2, arbitrary: step('allCapacities', { capacity: upTo(3) }) },
    { weight: 2, arbitrary: step('deskMove') },
    { weight: 1, arbitrary: step('deskCancel') },
    { weight: 2, arbitrary: step('slotTime', { hours: fc.integer({ min: 20, max: 120 }) }) },
    { weight: 1, arbitrary: step('slotCapacity', { capacity: upTo(3) }) },
    { weight: 1, arbitrary: step('slotCancel') },
    { weight: 2, arbitrary: step('oldList') },
    {
      weight: 1,
      arbitrary: step('rules', {
        allowsCancel: fc.boolean(),
        allowsReschedule: fc.boolean(),
        allowsRebooking: fc.boolean(),
        acceptsLateNotice: fc.boolean(),
        cancelDeadlineHours: upTo(48),
        rescheduleDeadlineHours: upTo(48),
      }),
    },
    { weight: 2, arbitrary: step('clock', { hours: upTo(15) }) },
  ),
  { minLength: 30, maxLength: 30 },
);

function newModel() {
  const slots = range(SLOTS).map((s) => ({ start: START + (20 + s * 15) * HOUR, capacity: 2, cancelled: false }));
  const allows = { allowsCancel: true, allowsReschedule: true, allowsRebooking: true, acceptsLateNotice: true };
  return new BookingModel({
    clock: server,
    rules: { ...allows, cancelDeadlineHours: 36, rescheduleDeadlineHours: 12 },
    slots,
    units: range(PEOPLE).map(() => 2),
    appointments: range(APPOINTMENTS).map((a) => ({
      person: a % PEOPLE,
      slot: a,
      start: slots[a].start,
      open: true,
      excused: false,
      version: 1,
    })),
  });
}

async function play(plan, outcomes) {
  server.now = START;
  const model = newModel();
  const facility = await newFacility(server.url, model.rules);
  const list = {
    programmes: range(PEOPLE).map((p) => programme(`V${p}`, `P${p}`, { unitsApproved: model.units[p] })),
    slots: model.slots.map(({ start, capacity }, s) => slot(`S${s}`, start, { capacity, cancelled: false })),
    appointments: model.appointments.map(({ person }, a) => ({
      ref: `A${a}`,
      programmeRef: `V${person}`,
      slotRef: `S${a}`,
      status: 'confirmed',
    })),
  };
  await facility.write(list);
  const people = await Promise.all(range(PEOPLE).map((p) => newParticipant(server, [facility, `P${p}`])));
  const slotIds = (await facility.all('slots')).map(({ id }) => id);
  const ids = (await facility.all('appointments')).map(({ id }) => id);
  const followers = people.map(followList);
  const first = (await Promise.all(people.map((person) => person.appointments()))).flat();
  const sent = [];

  async function send(request) {
    sent.unshift(request);
    const { a, action, s, version } = request;
    const appointment = model.appointments[a];
    const [person, path] = [people[appointment.person], `/appointments/${ids[a]}`];
    const slotId = ['reschedule', 'rebook'].includes(action) ? slotIds[s] : undefined;
    const reply = await (action === 'withdraw'
      ? person.delete(`${path}/excuse?version=${version}`)
      : person.post(`${path}/${action}`, { version, slotId }));
    expect(reply.code).toBe(model.request(appointment, action, s, version));
    outcomes.add(reply.code);
  }
  /** Turns to an appointment that the action suits, if there is one, or few requests would get far. */
  const ask =
    (suits = () => true) =>
    ({ kind, a: drawn, s, stale: isStale }) => {
      const a = [drawn, ...range(APPOINTMENTS)].find((index) => suits(model.appointments[index])) ?? drawn;
      return send({ a, s, action: kind, version: isStale ? 1 : model.appointments[a].version });
    };
  const { holders } = model;

  const moves = {
    reschedule: ask(),
    cancel: ask(),
    rebook: ask(({ open }) => !open),
    excuse: ask(),
    withdraw: ask(({ excused }) => excused),
    repeat: ({ back }) => sent[back] && send(sent[back]),
    async units({ units }, { person }) {
      await facility.edit('programmes', `V${person}`, { unitsApproved: units });
      model.units[person] = units;
    },
    async allCapacities({ capacity }) {
      for (const s of range(SLOTS)) await moves.slotCapacity({ s, capacity });
    },
    async deskMove({ a, s }, appointment) {
      if (model.slots[s].cancelled || s === appointment.slot) return;
      await facility.edit('appointments', `A${a}`, { slotRef: `S${s}`, status: 'rescheduled' });
      model.change(appointment, { slot: s, start: model.slots[s].start, open: true });
    },
    async deskCancel({ a }, appointment) {
      await facility.edit('appointments', `A${a}`, { status: 'cancelled' });
      model.change(appointment, { open: false });
    },
    async slotTime({ s, hours }) {
      const start = (model.slots[s].start = START + hours * HOUR);
      await facility.edit('slots', `S${s}`, times(start));
      holders(s).forEach((a) => model.change(a, { start }));
    },
    async slotCapacity({ s, capacity }) {
      await facility.edit('slots', `S${s}`, { capacity });
      model.slots[s].capacity = capacity;
    },
    async slotCancel({ s }) {
      await facility.edit('slots', `S${s}`, { cancelled: true });
      model.slots[s].cancelled = true;
      holders(s).forEach((a) => model.change(a, { open: false }));
    },
    oldList: async () => expect(await facility.write(list)).toMatchObject({ created: 0, updated: 0 }),
    async rules({ kind: _kind, a: _a, s: _s, ...rules }) {
      model.rules = rules;
      await ok(facility.patch('/facility', model.rules));
    },
    clock: ({ hours }) => (server.now += hours * HOUR),
  };

  for (const given of plan) {
    await moves[given.kind](given, model.appointments[given.a]);

    expect((await facility.all('slots')).map(({ booked }) => booked)).toEqual(
      range(SLOTS).map((s) => holders(s).length),
    );
    const all = (await Promise.all(people.map((person) => person.appointments()))).flat();
    const copies = await Promise.all(followers.map((fetchNews) => fetchNews()));
    model.appointments.forEach((a, index) => {
      const [shown, atFirst] = [all, first].map((shownThen) => shownThen.find(({ id }) => id === ids[index]));
      expect(shown).toMatchObject({
        startsAt: iso(a.start),
        slotId: slotIds[a.slot],
        version: a.version,
        excused: a.excused,
      });
      expect(shown.status !== 'cancelled').toBe(a.open);
      for (const action of ACTION_NAMES) {
        const { allowed, reason } = shown.actions[action];
        expect([action, allowed, reason]).toEqual([action, !model.refusal(a, action), model.refusal(a, action)]);
        outcomes.add(reason);
      }
      expect(factsAt(shown, 1)).toMatchObject({ ...times(atFirst.startsAt), status: 'confirmed', excused: false });
      const copy = copies[a.person].held[shown.id];
      expect({ ...copy, actions: actionsAt(copy.actions, server.now) }).toEqual(shown);
    });
  }
  expect((await facility.all('changes')).map(({ kind }) => kind)).toEqual(model.feed);
  model.feed.forEach((kind) => outcomes.add(kind));
}

test('counts, actions, the history and a copy kept by cursor match the model after every step', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(steps, (plan) => play(plan, outcomes)),
    { seed: 2027, numRuns: 16, endOnFailure: true },
  );
  const expected = [...REFUSAL_REASONS, ...PARTICIPANT_CHANGE_KINDS, 'appointment_changed', 'slot_unavailable'];
  // The model's prescriptions never run out of days.
  expect(expected.filter((outcome) => !outcomes.has(outcome))).toEqual(['programme_ended']);
});
