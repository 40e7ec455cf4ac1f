// What a facility may do, but should know that it did.
import { germanDate, showDate } from '@rehab-sport/contract';
import type { RecordWarning } from '@rehab-sport/contract/schemas';
import type { AppointmentRow, ProgrammeRow, SlotRow } from '../../db/tables';
import { forEachGivingWay } from './give-way';
import type { Plan } from './plan';

const showType = (type: string) => type.replace('_', ' ');

const placeOf = (row: AppointmentRow | undefined) => (row?.status === 'cancelled' ? undefined : row?.slotId);

export async function overfullSlots({ slots, appointments, now }: Plan) {
  const gained = new Map<string | null | undefined, number>();
  await forEachGivingWay(appointments.written.values(), (row) => {
    const [left, taken] = [placeOf(appointments.stored.get(row.ref)), placeOf(row)];
    gained.set(left, (gained.get(left) ?? 0) - 1).set(taken, (gained.get(taken) ?? 0) + 1);
  });

  const warnings: RecordWarning[] = [];
  const listed = new Set(slots.accepted.map(({ ref }) => ref));
  await forEachGivingWay(slots.all(), ({ id, ref, held, bookedElsewhere, capacity, cancelled, startsAt }) => {
    const booked = held + (gained.get(id) ?? 0) + bookedElsewhere;
    if (booked <= capacity || cancelled) return;
    const before = slots.stored.get(ref);
    const isWorse = !before || booked - capacity > before.held + before.bookedElsewhere - before.capacity;
    if (isWorse || (listed.has(ref) && startsAt > now))
      warnings.push({
        kind: 'slots',
        ref,
        code: 'overfull',
        message: `is overfull: ${booked} booked for ${capacity} places`,
      });
  });
  return warnings;
}

export function isWithin({ validFrom, validUntil }: ProgrammeRow, startsAt: string) {
  // The German date is slow to work out, and is the UTC date or the next.
  const utcDate = startsAt.slice(0, 10);
  const date = validFrom <= utcDate && utcDate < validUntil ? utcDate : germanDate(Date.parse(startsAt));
  return validFrom <= date && date <= validUntil;
}

/** Where the appointment breaks a rule that the participant's own move could not. */
function misfitsOf(row: AppointmentRow | undefined, programme: ProgrammeRow | undefined, slot: SlotRow | undefined) {
  const misfits: Pick<RecordWarning, 'code' | 'message'>[] = [];
  if (!row || !programme || row.status === 'cancelled') return misfits;
  const { group, type, validFrom, validUntil } = programme;
  if (slot?.group && group && slot.group.toLowerCase() !== group.toLowerCase()) {
    const message = `is in "${slot.ref}" of the group ${slot.group}, but its prescription is for ${group}`;
    misfits.push({ code: 'other_group', message });
  }
  if (slot?.type && slot.type !== type) {
    const message = `is in "${slot.ref}", which is ${showType(slot.type)}, but its prescription is for ${showType(type)}`;
    misfits.push({ code: 'other_type', message });
  }
  if (!isWithin(programme, row.startsAt)) {
    const [day, first, last] = [germanDate(Date.parse(row.startsAt)), validFrom, validUntil].map(showDate);
    misfits.push({
      code: 'outside_validity',
      message: `is on ${day}, but its prescription is valid from ${first} to ${last}`,
    });
  }
  return misfits;
}

/** Those that this write brings about, whether it changed the appointment, its slot or its prescription. */
export async function newMisfits({ programmes, slots, appointments }: Plan) {
  const misfitsAt = (when: 'before' | 'after', row: AppointmentRow | undefined) =>
    misfitsOf(row, programmes.withId(row?.programmeId)?.[when], slots.withId(row?.slotId)?.[when]);

  const warnings: RecordWarning[] = [];
  await forEachGivingWay(appointments.all(), (row) => {
    for (const misfit of misfitsAt('after', row)) {
      const isOld = misfitsAt('before', appointments.stored.get(row.ref)).some(
        ({ message }) => message === misfit.message,
      );
      if (!isOld) warnings.push({ kind: 'appointments', ref: row.ref, ...misfit });
    }
  });
  return warnings;
}

/** A figure that comes with the attendance is meant to include it, and needs no word. */
export async function attendanceNotAdded({ programmes, appointments }: Plan) {
  const found = new Map<string, { count: number; figure: number | null; givenAt: string }>();
  await forEachGivingWay(appointments.written.values(), ({ ref, status, programmeId, startsAt }) => {
    if (status !== 'attended' || appointments.stored.get(ref)?.status === 'attended') return;
    const programme = programmes.withId(programmeId)?.after;
    if (!programme?.unitsReportedAt || startsAt > programme.unitsReportedAt) return;
    if (programmes.stored.get(programme.ref)?.unitsReported !== programme.unitsReported) return;
    const count = (found.get(programme.ref)?.count ?? 0) + 1;
    found.set(programme.ref, { count, figure: programme.unitsReported, givenAt: programme.unitsReportedAt });
  });
  return [...found].map(([ref, { count, figure, givenAt }]): RecordWarning => {
    const sessions =
      count === 1 ? '1 attended session from before it is' : `${count} attended sessions from before it are`;
    const day = showDate(germanDate(Date.parse(givenAt)));
    const message = `has your figure of ${figure} units done, given on ${day}. ${sessions} not added to that: send a new figure if it is too low`;
    return { kind: 'programmes', ref, code: 'attendance_not_added', message };
  });
}
