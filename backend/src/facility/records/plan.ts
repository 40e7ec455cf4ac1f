import type { Records } from '@rehab-sport/contract/schemas';
import type { Db } from '../../db/tables';
import { invalidInput } from '../../errors';
import { ensureParticipants } from '../participants';
import { appointmentRules, asFacilityChange, followSlot, type SlotChange } from './appointment-rules';
import { mergeRecords } from './merge';
import { programmeRules } from './programme-rules';
import { loadAppointments, loadOpenAppointmentsIn, loadProgrammes, loadSlots } from './rows';
import { slotRules } from './slot-rules';

function valuesOf<Key extends string>(records: { [K in Key]?: string | null }[], key: Key) {
  return [...new Set(records.flatMap((record) => record[key] ?? []))] as string[];
}

/** Works out what a write would do, or throws with every problem in it. */
export async function planRecords(tx: Db, facilityId: string, records: Records, now: string) {
  const { programmes: sentProgrammes = [], slots: sentSlots = [], appointments: sentAppointments = [] } = records;

  const participantIds = await ensureParticipants(tx, facilityId, valuesOf(sentProgrammes, 'participantRef'));
  const programmeRefs = [...valuesOf(sentProgrammes, 'ref'), ...valuesOf(sentAppointments, 'programmeRef')];
  const programmes = mergeRecords(
    { kind: 'programmes', facilityId, records: sentProgrammes, stored: await loadProgrammes(tx, programmeRefs) },
    programmeRules(participantIds, now),
  );

  const storedAppointments = await loadAppointments(tx, valuesOf(sentAppointments, 'ref'));
  const slotRefs = [...valuesOf(sentSlots, 'ref'), ...valuesOf(sentAppointments, 'slotRef')];
  const storedSlots = await loadSlots(tx, slotRefs, valuesOf(storedAppointments, 'slotId'));
  const slots = mergeRecords({ kind: 'slots', facilityId, records: sentSlots, stored: storedSlots }, slotRules);

  const slotChanges = new Map<string, SlotChange>();
  for (const after of [...storedSlots, ...slots.written.values()]) {
    slotChanges.set(after.id, { before: slots.stored.get(after.ref) ?? after, after });
  }

  const appointments = mergeRecords(
    { kind: 'appointments', facilityId, records: sentAppointments, stored: storedAppointments },
    appointmentRules(programmes, slots, slotChanges, now),
  );

  const problems = [...programmes.problems, ...slots.problems, ...appointments.problems];
  if (problems.length > 0) throw invalidInput(problems);

  // Appointments follow their slot also when this write leaves them out, or is too old to touch them.
  const before = new Map(appointments.stored);
  const written = [...appointments.written.keys()];
  for (const stored of await loadOpenAppointmentsIn(tx, valuesOf(slots.changed(), 'id'), written)) {
    const followed = asFacilityChange(stored, followSlot(stored, slotChanges.get(stored.slotId ?? '')), now);
    if (followed === stored) continue;
    before.set(stored.ref, stored);
    appointments.written.set(stored.ref, { ...followed, version: stored.version + 1 });
  }

  return { programmes, slots, appointments, appointmentsBefore: before };
}

export type Plan = Awaited<ReturnType<typeof planRecords>>;
