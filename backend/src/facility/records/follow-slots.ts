// Appointments follow their slot also when a write leaves them out, or is too old to touch them.
import { isOpen } from '@rehab-sport/contract';
import type { RecordWarning } from '@rehab-sport/contract/schemas';
import type { AppointmentRow, Db, ProgrammeRow } from '../../db/tables';
import { asFacilityChange, followSlot, placeIn } from './appointment-rules';
import { forEachGivingWay, valuesOf } from './give-way';
import { isChange } from './merge';
import type { Tallies } from './plan';
import { loadUnitsDone } from './rows';
import { isWithin } from './warnings';

export function carryAlong({ slots, appointments }: Tallies, now: string) {
  return forEachGivingWay(appointments.stored.values(), (stored) => {
    const slot = slots.withId(stored.slotId);
    if (slot?.before === slot?.after || appointments.written.has(stored.ref)) return;
    const followed = asFacilityChange(stored, followSlot(stored, slot), now);
    if (isChange(stored, followed)) appointments.write({ ...followed, version: stored.version + 1 });
  });
}

export function isTakenOutOfReopened(row: AppointmentRow, slots: Tallies['slots']) {
  const slot = row.cancelledWithSlot ? slots.withId(row.slotId) : undefined;
  return Boolean(slot?.before.cancelled && !slot.after.cancelled);
}

/** What lies before the facility's own figure of units done is part of that figure. */
const holdsUnit = ({ programmeId, status, startsAt }: AppointmentRow, programme: ProgrammeRow) =>
  programmeId === programme.id &&
  isOpen(status) &&
  startsAt > (programme.unitsReportedAt ?? '') &&
  isWithin(programme, startsAt);

/** A replacement that she booked herself is this very appointment, which has then left the slot. */
function replacementFor(
  cancelled: AppointmentRow,
  back: AppointmentRow,
  hers: AppointmentRow[],
  programme: ProgrammeRow,
  unitsDone = 0,
) {
  const atThatTime = hers.find(
    ({ status, startsAt, endsAt }) => status !== 'cancelled' && startsAt < back.endsAt && back.startsAt < endsAt,
  );
  if (atThatTime) return `"${atThatTime.ref}" is at the same time`;
  const booked = hers.filter((row) => holdsUnit(row, programme));
  const unitsLeft = (programme.unitsApproved ?? Infinity) - unitsDone;
  const unitIsTaken = booked.length >= unitsLeft && booked.some(({ updatedAt }) => updatedAt >= cancelled.updatedAt);
  return unitIsTaken ? 'other appointments have since taken the remaining units' : undefined;
}

/** Undoes what the cancelling of reopened slots did. Returns a warning for each appointment that has been replaced. */
export async function bringBack(tx: Db, { programmes, slots, appointments }: Tallies, now: string) {
  const warnings: RecordWarning[] = [];
  const takenOut: AppointmentRow[] = [];
  await forEachGivingWay(appointments.all(), (row) => isTakenOutOfReopened(row, slots) && takenOut.push(row));
  if (takenOut.length === 0) return warnings;

  const unitsDone = await loadUnitsDone(tx, await valuesOf(takenOut, 'programmeId'));
  const byParticipant = new Map(takenOut.map(({ participantId }): [string, AppointmentRow[]] => [participantId, []]));
  await forEachGivingWay(appointments.all(), (row) => byParticipant.get(row.participantId)?.push(row));

  takenOut.sort((a, b) => Number(a.startsAt > b.startsAt) - Number(a.startsAt < b.startsAt));
  await forEachGivingWay(takenOut, (row) => {
    const { ref, programmeId } = row;
    const stored = appointments.stored.get(ref);
    const slot = slots.withId(row.slotId)?.after;
    const hers = byParticipant.get(row.participantId);
    const programme = programmes.withId(programmeId)?.after;
    if (!stored || !slot || !hers || !programme) throw new Error('An appointment to bring back was not loaded whole');

    const status = row.previousStartsAt ? 'rescheduled' : 'confirmed';
    const back: AppointmentRow = { ...row, ...placeIn(slot), status, cancelledWithSlot: false };
    const replacement = replacementFor(row, back, hers, programme, unitsDone.get(programmeId));
    if (replacement) {
      warnings.push({
        kind: 'appointments',
        ref,
        code: 'not_brought_back',
        message: `stays cancelled: ${replacement}`,
      });
      return;
    }
    appointments.write({ ...asFacilityChange(stored, back, now), version: stored.version + 1 });
    // It takes up time and a unit, but replaces none of her others.
    hers.push({ ...back, updatedAt: '' });
  });
  return warnings;
}
