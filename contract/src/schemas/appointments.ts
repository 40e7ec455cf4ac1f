// Appointments and slots as the participant's app receives them, and the changes that it sends.
import { z } from 'zod';
import { ACTORS, APPOINTMENT_STATUSES, CANCEL_REASONS, REFUSAL_REASONS } from '../vocabulary';
import { instant as sentInstant, version } from './fields';

const id = z.uuid();
const instant = z.iso.datetime();

const action = z.object({ allowed: z.boolean(), closesAt: instant, reason: z.enum(REFUSAL_REASONS).optional() });

const slotDetails = {
  startsAt: instant,
  endsAt: instant,
  title: z.string(),
  trainerName: z.string(),
  locationName: z.string(),
  locationAddress: z.string(),
};

export const appointmentReply = z.object({
  id,
  programmeId: id,
  facilityId: id,
  participantRef: z.string(),
  slotId: id.nullable(),
  ...slotDetails,
  status: z.enum(APPOINTMENT_STATUSES),
  previousStartsAt: instant.nullable(),
  movedBy: z.enum(ACTORS).nullable().describe('Who moved it from previousStartsAt'),
  changedBy: z.enum(ACTORS).nullable().describe('Who changed it last; while it is cancelled, who cancelled it'),
  cancelReason: z.enum(CANCEL_REASONS).nullable(),
  updatedAt: instant,
  version: z.int(),
  actions: z.object({ cancel: action, reschedule: action }),
});
export type Appointment = z.infer<typeof appointmentReply>;

export const appointmentsReply = z.object({ appointments: z.array(appointmentReply), serverTime: instant });
export type AppointmentList = z.infer<typeof appointmentsReply>;

export const slotReply = z.object({ id, ...slotDetails, freePlaces: z.int() });
export type Slot = z.infer<typeof slotReply>;
export const slotsReply = z.object({ slots: z.array(slotReply) });

export const rescheduleBody = z.strictObject({
  slotId: z.guid().toLowerCase(),
  startsAt: sentInstant.optional().describe('The start that was shown; a slot that has moved since is refused'),
  version: version.optional(),
});
export const cancelBody = z
  .strictObject({ reason: z.enum(CANCEL_REASONS).nullish(), version: version.optional() })
  .nullish();
