import { isOpen } from '@rehab-sport/contract';
import { sql } from 'kysely';
import type { AppointmentRow, Db } from '../../db/tables';
import { type Announcement, publish } from '../../events/publish';
import { SLOT_DETAILS } from './merge';
import type { Plan } from './plan';
import { writeRows } from './rows';

/** A change that could send someone to the wrong place, or keep them away. */
function deservesPush(before: AppointmentRow | undefined, after: AppointmentRow, now: string) {
  if (!before || (before.startsAt <= now && after.startsAt <= now)) return false;
  if (!isOpen(after.status)) return after.status === 'cancelled' && isOpen(before.status);
  return !isOpen(before.status) || SLOT_DETAILS.some((field) => before[field] !== after[field]);
}

export async function storePlan(tx: Db, facilityId: string, plan: Plan, now: string) {
  const { programmes, slots, appointments, appointmentsBefore } = plan;
  const newRows = programmes.created.length + slots.created.length + appointments.created.length;
  async function analyse() {
    if (newRows > 0) await sql`select analyse_after_growth(${newRows})`.execute(tx);
  }
  await writeRows(tx, 'programme', [...programmes.written.values()]);
  await writeRows(tx, 'slot', [...slots.written.values()]);
  // Once for each appointment's own lookups, and once for whoever reads them next.
  await analyse();
  await writeRows(tx, 'appointment', [...appointments.written.values()]);
  await analyse();

  const changed = appointments.changed();
  const pushed = changed.filter((row) => deservesPush(appointmentsBefore.get(row.ref), row, now)).map(({ id }) => id);
  if (pushed.length > 0) await sql`select queue_change_pushes(${pushed}, ${now})`.execute(tx);

  const announcements = [
    ...programmes.changed().map(({ id, participantId }): Announcement => ({
      topic: `participant:${participantId}`,
      type: 'programme.changed',
      id,
    })),
    ...changed.map(({ id, participantId }): Announcement => ({
      topic: `participant:${participantId}`,
      type: 'appointment.changed',
      id,
    })),
  ];
  if (changed[0]) announcements.push({ topic: `desk:${facilityId}`, type: 'appointment.changed', id: changed[0].id });
  if (changed[0] || slots.changed()[0])
    announcements.push({ topic: `members:${facilityId}`, type: 'slots.changed', id: facilityId });
  await publish(tx, announcements);
}
