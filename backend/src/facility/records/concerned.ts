import type { Db } from '../../db/tables';
import { isTakenOutOfReopened } from './follow-slots';
import { valuesOf } from './give-way';
import type { Tallies } from './plan';
import { appointmentRefsOf, loadAppointments, loadProgrammes, loadSlots } from './rows';

const LIMITS = ['type', 'group', 'validFrom', 'validUntil'] as const;

/** Once programmes and slots are merged, loads the rows that the write does not name but has a bearing on. */
export async function loadConcerned(tx: Db, { programmes, slots, appointments }: Tallies) {
  async function addAppointments(by: 'slotId' | 'participantId', ids: Set<string>) {
    const refs = (await appointmentRefsOf(tx, by, ids)).filter((ref) => !appointments.stored.has(ref));
    await appointments.addStored(await loadAppointments(tx, refs));
  }

  const updatedSlots = [...slots.changed.values()].filter(({ ref }) => slots.stored.has(ref));
  await addAppointments('slotId', await valuesOf(updatedSlots, 'id'));

  // All of hers, where her prescription has new limits, or where she may have a replacement for a reopened slot.
  const newlyLimited = [...programmes.changed.values()].filter((row) => {
    const before = programmes.stored.get(row.ref);
    return before && LIMITS.some((field) => row[field] !== before[field]);
  });
  const takenOut = [...appointments.stored.values()].filter((row) => isTakenOutOfReopened(row, slots));
  await addAppointments('participantId', await valuesOf([...newlyLimited, ...takenOut], 'participantId'));

  const unloaded = async (tally: { withId(id: string): unknown }, field: 'slotId' | 'programmeId') =>
    [...(await valuesOf(appointments.stored.values(), field))].filter((id) => !tally.withId(id));
  await slots.addStored(await loadSlots(tx, 'id', await unloaded(slots, 'slotId')));
  await programmes.addStored(await loadProgrammes(tx, 'id', await unloaded(programmes, 'programmeId')));
}
