// A participant's move or cancellation. Place counts, the change feed and the live events follow by trigger.
import type { Action, Appointment, CancelReason } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { asParticipant } from '../db/access';
import { type Db, iso } from '../db/tables';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { readAppointment } from './queries';

const REFUSALS = {
  not_open: 'This appointment is cancelled or over.',
  cancel_not_offered: 'This facility does not take cancellations in the app.',
  deadline_passed: 'The deadline for this change has passed.',
};

const slotUnavailable = () => new ApiError('slot_unavailable', 'Slot no longer available');

interface Change {
  appointmentId: string;
  version: number | undefined;
  /** Whether the appointment already is as this change would leave it. */
  isDone(appointment: Appointment): boolean;
  action(appointment: Appointment): Action;
  apply(tx: Db, appointment: Appointment, now: number): Promise<void>;
}

function makeChange(services: Services, sessionId: string, change: Change) {
  return asParticipant(services.db, sessionId, async (tx) => {
    await sql`select lock_facility(facility_id) from appointment where id = ${change.appointmentId}`.execute(tx);
    // Read after the lock, which may have been a long wait.
    const now = services.now();
    const appointment = await readAppointment(tx, change.appointmentId, now);

    const isRepeat = appointment.changedBy === 'participant' && change.isDone(appointment);
    if (isRepeat) return appointment;
    if (change.version !== undefined && change.version !== appointment.version) {
      throw new ApiError('appointment_changed', 'This appointment has changed in the meantime.');
    }
    const { reason } = change.action(appointment);
    if (reason) throw reason === 'no_alternative' ? slotUnavailable() : new ApiError(reason, REFUSALS[reason]);

    await change.apply(tx, appointment, now);
    return readAppointment(tx, change.appointmentId, now);
  });
}

const byParticipant = (now: number) =>
  sql`changed_by = 'participant', touched_by_participant = true, updated_at = ${iso(now)}, version = a.version + 1`;

export const reschedule = (
  services: Services,
  sessionId: string,
  appointmentId: string,
  { slotId, startsAt, version }: { slotId: string; startsAt?: string; version?: number },
) =>
  makeChange(services, sessionId, {
    appointmentId,
    version,
    isDone: (appointment) => appointment.status === 'rescheduled' && appointment.slotId === slotId,
    action: ({ actions }) => actions.reschedule,
    async apply(tx, { id, programmeId, slotId: heldSlotId }, now) {
      const { numAffectedRows } = await sql`
        update appointment a
        set status = 'rescheduled', previous_starts_at = a.starts_at, moved_by = 'participant', ${byParticipant(now)},
          slot_id = s.id, starts_at = s.starts_at, ends_at = s.ends_at, title = s.title,
          trainer_name = s.trainer_name, location_name = s.location_name, location_address = s.location_address
        from qualifying_slots(${id}, ${programmeId}, ${heldSlotId}, ${iso(now)}) s
        where a.id = ${id} and s.id = ${slotId} and s.starts_at = coalesce(${startsAt ?? null}, s.starts_at)`.execute(
        tx,
      );
      if (!numAffectedRows) throw slotUnavailable();
    },
  });

export const cancel = (
  services: Services,
  sessionId: string,
  appointmentId: string,
  { reason = null, version }: { reason?: CancelReason | null; version?: number },
) =>
  makeChange(services, sessionId, {
    appointmentId,
    version,
    isDone: ({ status }) => status === 'cancelled',
    action: ({ actions }) => actions.cancel,
    async apply(tx, { id }, now) {
      await sql`
        update appointment a set status = 'cancelled', cancel_reason = ${reason}, ${byParticipant(now)}
        where a.id = ${id}`.execute(tx);
    },
  });
