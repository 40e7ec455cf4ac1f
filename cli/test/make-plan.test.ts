// Random clubs plan, change things by hand, rewrite their lists and plan again.
import { addDays } from '@rehab-sport/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makePlan } from '../src/plan/make-plan';
import { periodOf } from '../src/plan/period';
import { dayOf } from '../src/sheets/times';

/** From a Monday, across the start of summer time. */
const day = (number) => addDays('2027-03-08', number);
const between = (min, max) => fc.integer({ min, max });
const NAMES = ['a', 'b', 'c'];
const header = { columns: [{ field: 'course' }] };

const course = fc.record({ weekday: between(1, 7), hour: between(10, 11), trainerName: fc.constantFrom('Ida', 'Jan') });
const prescription = fc.record({
  participantRef: fc.constantFrom('1', '2'),
  first: between(-20, 20),
  days: between(10, 80),
  unitsApproved: between(1, 8),
  courses: fc.subarray(NAMES),
});
const club = fc.record({
  courses: fc.tuple(course, course, course),
  dropsLast: fc.boolean(),
  members: fc.array(prescription, { minLength: 1, maxLength: 4 }),
  closures: fc.array(fc.tuple(between(0, 35), between(0, 6)), { maxLength: 1 }),
});
const round = fc.record({
  club,
  rewritten: fc.subarray(['courses', 'dropsLast', 'members', 'closures']),
  from: between(0, 16),
  days: between(10, 30),
  byHand: fc.array(fc.tuple(fc.nat(), fc.option(fc.nat(), { freq: 2 })), { maxLength: 2 }),
});

function rowsOf({ courses, dropsLast, members, closures }) {
  const names = dropsLast ? NAMES.slice(0, -1) : NAMES;
  const lists = {
    courses: names.map((name, index) => {
      const { hour, ...fields } = courses[index];
      const times = { startsAt: `${hour}:00:00.000`, endsAt: `${hour}:45:00.000` };
      return { course: name, ...fields, ...times, locationName: 'Saal', capacity: 9 };
    }),
    members: members.map(({ first, days, courses: hers, ...fields }, index) => ({
      ...fields,
      type: 'rehab_sport',
      prescriptionNo: `N${index}`,
      validFrom: day(first),
      validUntil: day(first + days),
      course: hers.filter((name) => names.includes(name)).join(),
    })),
    closures: closures.map(([first, days]) => ({ from: day(first), to: day(first + days) })),
  };
  return Object.fromEntries(
    Object.entries(lists).map(([kind, rows]) => [kind, rows.map((fields) => ({ header, fields }))]),
  );
}

const byRef = (records, ref) => records.find((record) => record.ref === ref);
const stands = ({ status }) => status !== 'cancelled';

/** What the server does with a write, as far as the plan can see it. */
function store(before, records) {
  const after = structuredClone(before);
  const blanks = { programmes: { unitsDone: 0 }, slots: { cancelled: false }, appointments: { status: 'confirmed' } };
  for (const [kind, blank] of Object.entries(blanks)) {
    for (const { record } of records[kind]) {
      const stored = byRef(after[kind], record.ref);
      expect(record.version).toBe(stored?.version);
      if (stored) Object.assign(stored, record);
      else after[kind].push({ ...blank, ...record, version: 1 });
    }
  }
  for (const appointment of after.appointments.filter(stands)) {
    const { startsAt, endsAt, cancelled } = byRef(after.slots, appointment.slotRef);
    const { participantRef } = byRef(after.programmes, appointment.programmeRef);
    Object.assign(
      appointment,
      { participantRef, startsAt, endsAt, changedBy: 'facility' },
      cancelled && { status: 'cancelled' },
    );
  }
  return after;
}

function changeByHand(stored, [which, target], now) {
  const open = stored.appointments.filter((appointment) => stands(appointment) && appointment.startsAt > now);
  const appointment = open[which % open.length];
  if (!appointment || appointment.byHand) return;
  const hers = open.filter(({ participantRef }) => participantRef === appointment.participantRef);
  const free = stored.slots.filter(
    ({ cancelled, startsAt }) => !cancelled && startsAt > now && hers.every((other) => other.startsAt !== startsAt),
  );
  const slot = target === null ? undefined : free[target % free.length];
  const change = slot ? { slotRef: slot.ref, startsAt: slot.startsAt, endsAt: slot.endsAt } : { status: 'cancelled' };
  Object.assign(appointment, change, { byHand: true });
}

function expectSound(before, after, { records }, rows, period) {
  for (const kind of ['slots', 'appointments']) {
    const untouchable = before[kind].filter(({ startsAt, byHand }) => byHand || period.isBefore(startsAt));
    expect(records[kind].filter(({ record }) => byRef(untouchable, record.ref))).toEqual([]);
  }
  const running = after.slots.filter(({ cancelled, startsAt }) => !cancelled && period.includes(startsAt));
  const isWithin = ({ startsAt }, first, last) => dayOf(startsAt) >= first && dayOf(startsAt) <= last;
  expect(running.filter((slot) => rows.closures.some(({ fields }) => isWithin(slot, fields.from, fields.to)))).toEqual(
    [],
  );

  for (const { ref, participantRef, validFrom, validUntil, unitsApproved, courses } of records.programmes) {
    const all = after.appointments.filter((appointment) => appointment.participantRef === participantRef);
    const hers = all.filter(stands);
    const paid = hers.filter(({ programmeRef }) => programmeRef === ref);
    for (const appointment of paid.filter(({ byHand, startsAt }) => !byHand && period.includes(startsAt))) {
      expect(isWithin(appointment, validFrom, validUntil)).toBe(true);
      expect(paid.length).toBeLessThanOrEqual(unitsApproved);
      const rivals = hers.filter(({ byHand, programmeRef }) => !byHand && byRef(records.programmes, programmeRef));
      const isNew = !byRef(before.appointments, appointment.ref);
      expect((isNew ? hers : rivals).filter(({ startsAt }) => startsAt === appointment.startsAt)).toHaveLength(1);
    }

    const waitsForOther = records.programmes.some(
      (other) =>
        other.participantRef === participantRef &&
        other.validFrom < validFrom &&
        String(other.courses) !== String(courses),
    );
    const hasOwnArrangements = all.some(
      ({ byHand, status, planned }) => byHand || (status === 'cancelled' && !planned.includes('cancelled')),
    );
    if (paid.length < unitsApproved && !waitsForOther && !hasOwnArrangements) {
      const due = running.filter((slot) => courses.includes(slot.title) && isWithin(slot, validFrom, validUntil));
      expect(due.filter((slot) => !hers.some(({ startsAt }) => startsAt === slot.startsAt))).toEqual([]);
    }
  }
}

test('a plan is within every limit, leaves no gap, touches nothing that is not its own, and is stable', () => {
  fc.assert(
    fc.property(fc.array(round, { minLength: 2, maxLength: 4 }), (rounds) => {
      let stored = { address: 'Weg 1', programmes: [], slots: [], appointments: [] };
      const lists = { ...rounds[0].club };
      rounds.forEach(({ club: next, rewritten, from, days, byHand }, index) => {
        for (const list of rewritten) lists[list] = next[list];
        const rows = rowsOf(lists);
        const now = `${day(index * 3 - 1)}T12:00:00.000Z`;
        const period = periodOf(day(from), day(from + days), now);

        const plan = makePlan(rows, stored, period);
        const after = store(stored, plan.records);
        expectSound(stored, after, plan, rows, period);
        for (const again of [period, periodOf(day(from + 3), day(from + days - 3), now)])
          expect(store(after, makePlan(rows, after, again).records)).toEqual(after);

        stored = after;
        for (const change of byHand) changeByHand(stored, change, now);
      });
    }),
    { seed: 2027, numRuns: 300 },
  );
});
