// Appointments and slots as the participant's app receives them, and the changes that it sends.
import { z } from 'zod';
import { MAX_SEEN_MARKS } from '../history';
import { ACTORS, APPOINTMENT_STATUSES, CANCEL_REASONS, CHANGE_KINDS, REFUSAL_REASONS } from '../vocabulary';
import { cursor, instant as sentInstant, line, version } from './fields';
import { periodQuery } from './requests';

const id = z.uuid();
const instant = z.iso.datetime();
const reason = z.enum(CANCEL_REASONS);

const action = z.object({
  allowed: z.boolean(),
  closesAt: instant,
  reason: z.enum(REFUSAL_REASONS).optional(),
  message: z.string().optional().describe('Words to show for a reason that is newer than the app'),
});

const slotDetails = {
  startsAt: instant,
  endsAt: instant,
  title: z.string(),
  trainerName: z.string(),
  locationName: z.string(),
  locationAddress: z.string(),
};

const facts = z.object({
  ...slotDetails,
  status: z.enum(APPOINTMENT_STATUSES),
  cancelReason: reason.nullable(),
  excused: z.boolean().describe('The participant has said that they cannot come, which is no cancellation'),
  excuseReason: reason.nullable(),
});
export type AppointmentFacts = z.infer<typeof facts>;

const appointmentChange = z.object({
  version: z.int().describe('The version that this change made'),
  kind: z.enum(CHANGE_KINDS).describe("The facility's are `edited` and `removed`"),
  changedAt: instant.nullable().describe('Null for a move from before histories were kept'),
  changedBy: z.enum(ACTORS),
  note: z.string().nullable(),
  before: facts.partial().describe('The fields that changed, as they were'),
  after: facts.partial(),
});
export type AppointmentChange = z.infer<typeof appointmentChange>;

const removedAppointment = facts.extend({
  id,
  facilityId: id,
  participantRef: z.string(),
  version: z.int(),
  history: z.array(appointmentChange).describe('Oldest first'),
  seenVersions: z.array(z.int()).describe('The versions that this account has seen, in rising order'),
});
export type RemovedAppointment = z.infer<typeof removedAppointment>;

export const appointmentReply = removedAppointment.extend({
  programmeId: id,
  slotId: id.nullable(),
  previousStartsAt: instant.nullable(),
  movedBy: z.enum(ACTORS).nullable().describe('Who moved it from previousStartsAt'),
  changedBy: z.enum(ACTORS).nullable().describe('Who changed it last; while it is cancelled, who cancelled it'),
  updatedAt: instant,
  actions: z.object({ cancel: action, reschedule: action, rebook: action, excuse: action }),
});
export type Appointment = z.infer<typeof appointmentReply>;

export const appointmentsQuery = periodQuery.extend({ cursor });

export const appointmentsReply = z.object({
  appointments: z.array(appointmentReply),
  complete: z.boolean().describe('False if these are only the appointments that changed since the cursor'),
  gone: z.array(id).describe('Appointments that went since the cursor'),
  removed: z.array(removedAppointment).describe('All removed appointments that have not ended, and are yet to be seen'),
  cursor: z.string(),
  serverTime: instant,
});
export type AppointmentList = z.infer<typeof appointmentsReply>;

export const slotReply = z.object({ id, ...slotDetails, freePlaces: z.int() });
export type Slot = z.infer<typeof slotReply>;
export const slotsReply = z.object({ slots: z.array(slotReply) });

export const slotChoiceBody = z
  .strictObject({
    slotId: z.guid().toLowerCase(),
    version: version.optional(),
    startsAt: sentInstant.optional(),
    endsAt: sentInstant.optional(),
    title: line(200).optional(),
    trainerName: line(200).optional(),
    locationName: line(200).optional(),
    locationAddress: line(300).optional(),
  })
  .describe('Send the slot as it was shown: one that differs in any detail by now is refused');
export type SlotChoice = z.output<typeof slotChoiceBody>;

export const absenceBody = z.strictObject({ reason: reason.nullish(), version: version.optional() }).nullish();
export type Absence = NonNullable<z.output<typeof absenceBody>>;

export const versionQuery = z.strictObject({ version: z.coerce.number().pipe(version).optional() });

export const seenBody = z.strictObject({
  seen: z.array(z.strictObject({ id: z.guid(), version })).max(MAX_SEEN_MARKS),
});
export type SeenMark = z.output<typeof seenBody>['seen'][number];
