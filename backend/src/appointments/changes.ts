// A participant's changes. Place counts, the history, her seen mark, the change feed and live events follow by trigger.
import {
  type Absence,
  type Actions,
  type Appointment,
  mayWithdrawExcuse,
  type ParticipantChangeKind,
  type RefusalReason,
  SLOT_DETAILS,
  type SlotChoice,
} from '@rehab-sport/contract';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { writeAsParticipant } from '../db/facility-lock';
import { type AppointmentRow, type Db, iso, type SlotDetails } from '../db/tables';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { readAppointment } from './queries';

const REFUSALS: Record<RefusalReason, string> = {
  not_open: 'This appointment is cancelled or over.',
  not_cancelled: 'Only a cancelled appointment can be booked again.',
  cancel_not_offered: 'This facility does not take cancellations in the app.',
  reschedule_not_offered: 'This facility does not move appointments in the app.',
  rebook_not_offered: 'This facility does not book replacements in the app.',
  excuse_not_offered: 'This facility does not take late notices in the app.',
  deadline_passed: 'The deadline for this change has passed.',
  programme_ended: 'The prescription is no longer valid.',
  no_units_left: "All of the prescription's units are done or booked.",
  no_alternative: 'Slot no longer available',
  already_excused: 'The facility has been told already.',
  cancel_instead: 'This appointment can still be cancelled.',
};

const refusal = (reason: RefusalReason) =>
  new ApiError(reason === 'no_alternative' ? 'slot_unavailable' : reason, REFUSALS[reason]);

interface Change {
  version?: number;
  /** Whether the appointment already is as this change would leave it. */
  isDone(appointment: Appointment): boolean;
  refusedFor(actions: Actions): RefusalReason | undefined;
  fields(tx: Db, appointment: Appointment, at: string): Partial<AppointmentRow> | Promise<Partial<AppointmentRow>>;
}

export function makeChange(services: Services, request: FastifyRequest & { params: { id: string } }, change: Change) {
  const { id } = request.params;
  return writeAsParticipant(services, request, id, async (tx, arrivedAt) => {
    const appointment = await readAppointment(tx, id, arrivedAt);
    if (change.isDone(appointment)) return appointment;
    if (change.version !== undefined && change.version !== appointment.version) {
      throw new ApiError('appointment_changed', 'This appointment has changed in the meantime.');
    }
    const reason = change.refusedFor(appointment.actions);
    if (reason) throw refusal(reason);

    const now = services.now();
    const fields = await change.fields(tx, appointment, iso(arrivedAt));
    await tx
      .updateTable('appointment')
      .set({ ...fields, changedBy: 'participant', updatedAt: iso(now), version: appointment.version + 1 })
      .where('id', '=', id)
      .execute();
    return readAppointment(tx, id, now);
  });
}

const lastDid = ({ changedBy, history }: Appointment, kind: ParticipantChangeKind) =>
  changedBy === 'participant' && history.at(-1)?.kind === kind;

async function placeIn(
  tx: Db,
  appointment: Appointment,
  choice: SlotChoice,
  at: string,
): Promise<Partial<AppointmentRow>> {
  const { rows } = await sql<SlotDetails & { shownAddress: string }>`
    select s.starts_at, s.ends_at, s.title, s.trainer_name, s.location_name, s.location_address,
      coalesce(s.location_address, (select address from facility where id = a.facility_id)) as shown_address
    from appointment a, qualifying_slots(a.id, a.programme_id, held_slot(a), ${at}) s
    where a.id = ${appointment.id} and s.id = ${choice.slotId}`.execute(tx);
  if (!rows[0]) throw refusal('no_alternative');

  const { shownAddress, ...details } = rows[0];
  const shown = { ...details, locationAddress: shownAddress };
  if (SLOT_DETAILS.some((key) => choice[key] !== undefined && choice[key] !== shown[key])) {
    throw new ApiError('slot_unavailable', 'This slot has changed since it was shown.');
  }
  const stays = choice.slotId === appointment.slotId && details.startsAt === appointment.startsAt;
  return {
    ...details,
    ...(!stays && { previousStartsAt: appointment.startsAt, movedBy: 'participant' }),
    slotId: choice.slotId,
    status: choice.slotId === appointment.slotId ? 'confirmed' : 'rescheduled',
    cancelReason: null,
    excusedAt: null,
    excuseReason: null,
    touchedByParticipant: true,
  };
}

const takeSlot =
  (action: 'reschedule' | 'rebook', kind: ParticipantChangeKind) =>
  (choice: SlotChoice): Change => ({
    version: choice.version,
    isDone: (appointment) => lastDid(appointment, kind) && appointment.slotId === choice.slotId,
    refusedFor: (actions) => actions[action].reason,
    fields: (tx, appointment, at) => placeIn(tx, appointment, choice, at),
  });

export const reschedule = takeSlot('reschedule', 'rescheduled');
export const rebook = takeSlot('rebook', 'rebooked');

export const cancel = ({ reason = null, version }: Absence): Change => ({
  version,
  isDone: ({ status, changedBy }) => status === 'cancelled' && changedBy === 'participant',
  refusedFor: (actions) => actions.cancel.reason,
  fields: () => ({ status: 'cancelled', cancelReason: reason, touchedByParticipant: true }),
});

/** The booking itself is untouched, so the facility's lists may go on moving or cancelling it. */
export const excuse = ({ reason = null, version }: Absence): Change => ({
  version,
  isDone: ({ excused }) => excused,
  refusedFor: (actions) => actions.excuse.reason,
  fields: (_tx, _appointment, at) => ({ excusedAt: at, excuseReason: reason }),
});

export const withdrawExcuse = ({ version }: { version?: number }): Change => ({
  version,
  isDone: ({ excused }) => !excused,
  refusedFor: (actions) => (mayWithdrawExcuse(actions) ? undefined : actions.excuse.reason),
  fields: () => ({ excusedAt: null, excuseReason: null }),
});
