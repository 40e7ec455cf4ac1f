import { RECORD_KINDS } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import type { AppointmentRow, Db, ProgrammeRow } from '../../db/tables';
import { type Announcement, publish } from '../../events/publish';
import { insertParticipants } from '../participants';
import { forEachGivingWay } from './give-way';
import type { Plan } from './plan';
import { writeRows } from './rows';

/** Renews the planner's statistics if the write adds much. */
export async function analyseGrowth(db: Db, plan: Plan) {
  const newRows = RECORD_KINDS.reduce((sum, kind) => sum + plan[kind].createdCount, 0);
  if (newRows > 0) await sql`select analyse_after_growth(${newRows})`.execute(db);
}

/** One for each participant. */
async function announce(
  rows: Iterable<ProgrammeRow | AppointmentRow>,
  type: 'programme.changed' | 'appointment.changed',
) {
  const ids = new Map<string, string>();
  await forEachGivingWay(rows, ({ participantId, id }) => ids.set(participantId, id));
  return [...ids].map(([participantId, id]): Announcement => ({ topic: `participant:${participantId}`, type, id }));
}

export async function storePlan(tx: Db, facilityId: string, plan: Plan) {
  const { programmes, slots, appointments } = plan;
  function noteOf({ ref, slotId }: AppointmentRow) {
    if (appointments.fateOf(ref) !== 'updated') return null;
    const slot = slots.withId(slotId)?.after;
    return appointments.noteOf(ref) ?? (slot && slots.noteOf(slot.ref)) ?? null;
  }

  await insertParticipants(tx, facilityId, plan.newParticipants);
  await writeRows(tx, 'programme', programmes.written.values(), (row) => row);
  await writeRows(tx, 'slot', slots.written.values(), ({ held: _held, ...row }) => row);
  // Each appointment looks up its programme and its slot.
  await analyseGrowth(tx, plan);
  await writeRows(tx, 'appointment', appointments.written.values(), (row) => ({ ...row, note: noteOf(row) }));

  const announcements = [
    ...(await announce(programmes.changed.values(), 'programme.changed')),
    ...(await announce(appointments.changed.values(), 'appointment.changed')),
  ];
  const [first] = appointments.changed.values();
  if (first) announcements.push({ topic: `desk:${facilityId}`, type: 'appointment.changed', id: first.id });
  if (first || slots.changed.size > 0)
    announcements.push({ topic: `members:${facilityId}`, type: 'slots.changed', id: facilityId });
  await publish(tx, announcements);
}
