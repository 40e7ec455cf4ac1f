// Random steps against a model that shares no code with the server.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HOUR, iso, newFacility, newParticipant, ok, programme, slot, times } from './support/client';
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
    { weight: 8, arbitrary: step('move', { stale }) },
    { weight: 2, arbitrary: step('cancel', { stale }) },
    { weight: 3, arbitrary: step('repeat') },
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
        cancelDeadlineHours: upTo(48),
        rescheduleDeadlineHours: upTo(48),
      }),
    },
    { weight: 2, arbitrary: step('clock', { hours: upTo(15) }) },
  ),
  { minLength: 30, maxLength: 30 },
);

class Model {
  rules = { allowsCancel: true, cancelDeadlineHours: 24, rescheduleDeadlineHours: 12 };
  slots = range(SLOTS).map((s) => ({ start: START + (30 + s * 15) * HOUR, capacity: 2, cancelled: false }));
  appointments = range(APPOINTMENTS).map((a) => ({
    person: a % PEOPLE,
    slot: a,
    start: this.slots[a].start,
    open: true,
    version: 1,
    last: '',
  }));
  feedLength = 0;

  booked = (s) => this.appointments.filter(({ slot: held, open }) => held === s && open).length;

  offered = (a) =>
    range(SLOTS).filter((s) => {
      const { start, capacity, cancelled } = this.slots[s];
      const clash = this.appointments.some(
        (other) =>
          other !== a && other.person === a.person && other.open && Math.abs(other.start - start) < 0.75 * HOUR,
      );
      return s !== a.slot && !cancelled && start > server.now && this.booked(s) < capacity && !clash;
    });

  refusal(a, action) {
    if (!a.open) return 'not_open';
    if (action === 'cancel' && !this.rules.allowsCancel) return 'cancel_not_offered';
    if (a.start - server.now <= this.rules[`${action}DeadlineHours`] * HOUR) return 'deadline_passed';
    return action === 'reschedule' && this.offered(a).length === 0 ? 'no_alternative' : undefined;
  }

  change(a, fields, last = '') {
    if (Object.entries(fields).some(([key, value]) => a[key] !== value))
      Object.assign(a, fields, { version: a.version + 1, last });
  }

  /** Returns the code that the request must be refused with, if any. */
  request(a, action, s, version) {
    const signature = action === 'cancel' ? 'cancel' : `move ${s}`;
    if (a.last === signature) return undefined;
    if (version !== a.version) return 'appointment_changed';
    const refusal = this.refusal(a, action);
    if (refusal && refusal !== 'no_alternative') return refusal;
    if (action === 'reschedule' && !this.offered(a).includes(s)) return 'slot_unavailable';
    this.change(a, action === 'cancel' ? { open: false } : { slot: s, start: this.slots[s].start }, signature);
    this.feedLength += 1;
    return undefined;
  }
}

async function play(plan, outcomes) {
  server.now = START;
  const model = new Model();
  const facility = await newFacility(server.url, model.rules);
  const list = {
    programmes: range(PEOPLE).map((p) => programme(`V${p}`, `P${p}`)),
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
  let lastRequest;

  async function send(request) {
    lastRequest = request;
    const { a, action, s, version } = request;
    const appointment = model.appointments[a];
    const reply = await people[appointment.person].post(`/appointments/${ids[a]}/${action}`, {
      version,
      ...(action === 'reschedule' && { slotId: slotIds[s] }),
    });
    expect(reply.code).toBe(model.request(appointment, action, s, version));
    outcomes.add(reply.code ?? action);
  }
  const ask = (action) => (given, a) => send({ ...given, action, version: given.stale ? 1 : a.version });
  const holders = (s) => model.appointments.filter((a) => a.slot === s && a.open);

  const moves = {
    move: ask('reschedule'),
    cancel: ask('cancel'),
    repeat: () => lastRequest && send(lastRequest),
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
    async rules({ allowsCancel, cancelDeadlineHours, rescheduleDeadlineHours }) {
      model.rules = { allowsCancel, cancelDeadlineHours, rescheduleDeadlineHours };
      await ok(facility.patch('/facility', model.rules));
    },
    clock: ({ hours }) => (server.now += hours * HOUR),
  };

  for (const given of plan) {
    await moves[given.kind](given, model.appointments[given.a]);

    expect((await facility.all('slots')).map(({ booked }) => booked)).toEqual(range(SLOTS).map(model.booked));
    const shown = (await Promise.all(people.map((person) => person.appointments()))).flat();
    model.appointments.forEach((a, index) => {
      const { startsAt, slotId, version, status, actions } = shown.find(({ id }) => id === ids[index]);
      expect([startsAt, slotId, version, status !== 'cancelled']).toEqual([
        iso(a.start),
        slotIds[a.slot],
        a.version,
        a.open,
      ]);
      for (const action of ['cancel', 'reschedule']) {
        expect([actions[action].allowed, actions[action].reason]).toEqual([
          !model.refusal(a, action),
          model.refusal(a, action),
        ]);
      }
    });
  }
  expect(await facility.all('changes')).toHaveLength(model.feedLength);
}

test('counts, versions and allowed actions match the model after every step', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(steps, (plan) => play(plan, outcomes)),
    { seed: 2027, numRuns: 20, endOnFailure: true },
  );
  const everyOutcome =
    'appointment_changed cancel cancel_not_offered deadline_passed not_open reschedule slot_unavailable';
  expect([...outcomes].sort().join(' ')).toBe(everyOutcome);
});
