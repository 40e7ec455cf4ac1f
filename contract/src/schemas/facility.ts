// The operator's and the facility's routes, apart from writing records.
import { z } from 'zod';
import { CANCEL_REASONS, PARTICIPANT_CHANGE_KINDS, PROGRAMME_TYPES } from '../vocabulary';
import { appointmentReply, slotReply } from './appointments';
import { facilityReply } from './facility-settings';
import { instant, line, paragraphs, ref } from './fields';
import { programmeReply } from './replies';
import { periodQuery } from './requests';

export const PAGE_SIZE = 2000;

export const facilityKeyReply = z.object({ id: z.uuid(), key: z.string() });
export type FacilityKey = z.infer<typeof facilityKeyReply>;
export const createdFacilityReply = facilityReply.extend(facilityKeyReply.shape);
export const facilitiesReply = z.object({ facilities: z.array(facilityReply) });

export const refParams = z.object({ ref });
export const pageQuery = periodQuery.extend({ after: ref.optional(), ref: ref.optional() });
export type PageQuery = z.output<typeof pageQuery>;
export const appointmentPageQuery = pageQuery.extend({ slotRef: ref.optional() });
export type AppointmentPageQuery = z.output<typeof appointmentPageQuery>;

export const timeReply = z.object({ serverTime: z.iso.datetime() });

const next = z.string().nullable().describe('Pass as `after` for the next page; null on the last one');
const versioned = { ref: z.string(), version: z.int(), planned: z.string().nullable() };
const ownAddress = z.string().nullable().describe("Null where it is the facility's address");

const listedProgramme = programmeReply.extend({
  ...versioned,
  unitsReported: z.int().nullable().describe('The last unitsDone that the facility sent'),
});
export type ListedProgramme = z.infer<typeof listedProgramme>;
export const programmePage = z.object({ programmes: z.array(listedProgramme), next });

const slotDetails = {
  id: true,
  startsAt: true,
  endsAt: true,
  title: true,
  trainerName: true,
  locationName: true,
} as const;

const listedSlot = slotReply.pick(slotDetails).extend({
  ...versioned,
  locationAddress: ownAddress,
  capacity: z.int(),
  bookedElsewhere: z.int(),
  booked: z.int(),
  group: z.string().nullable(),
  type: z.enum(PROGRAMME_TYPES).nullable(),
  cancelled: z.boolean(),
});
export type ListedSlot = z.infer<typeof listedSlot>;
export const slotPage = z.object({ slots: z.array(listedSlot), next });

const listedAppointment = appointmentReply
  .pick({
    ...slotDetails,
    programmeId: true,
    facilityId: true,
    participantRef: true,
    slotId: true,
    status: true,
    previousStartsAt: true,
    movedBy: true,
    changedBy: true,
    cancelReason: true,
    excused: true,
    excuseReason: true,
    updatedAt: true,
  })
  .extend({
    ...versioned,
    locationAddress: ownAddress,
    programmeRef: z.string(),
    cancelNote: z.string().nullable().describe('While it is cancelled, the note that went with that'),
    slotRef: z.string().nullable(),
  });
export type ListedAppointment = z.infer<typeof listedAppointment>;
export const appointmentPage = z.object({ appointments: z.array(listedAppointment), next });

export const changesQuery = z.object({
  after: z
    .string()
    .regex(/^\d{1,15}$/, 'must be a `next` value')
    .optional(),
});
const participantChange = z.object({
  number: z.int().describe('Rises with each change. After a restore from a dump it leaps, beyond 32 bits'),
  kind: z.enum(PARTICIPANT_CHANGE_KINDS),
  changedAt: z.iso.datetime(),
  appointmentId: z.uuid(),
  appointmentRef: z.string(),
  participantRef: z.string(),
  version: z.int(),
  startsAt: z.iso.datetime(),
  slotRef: z.string().nullable(),
  previousStartsAt: z.iso.datetime().nullable(),
  previousSlotRef: z.string().nullable(),
  cancelReason: z.enum(CANCEL_REASONS).nullable().describe('Of a cancellation or an excuse'),
});
export type ParticipantChange = z.infer<typeof participantChange>;
export const changesReply = z.object({
  changes: z.array(participantChange),
  next: z.string().describe('Pass as `after`, now or later, for what follows'),
});
export type ChangesPage = z.infer<typeof changesReply>;

export const issueCodeBody = z.strictObject({ participantRef: ref });
export const issuedCodeReply = z.object({
  id: z.uuid(),
  code: z.string(),
  participantRef: z.string(),
  hasProgramme: z.boolean().describe('Without one, the code opens an empty app'),
});
export type IssuedCode = z.infer<typeof issuedCodeReply>;
export const codeBatchReply = z.object({
  appUrl: z.string(),
  codes: z.array(issuedCodeReply).describe('One for each participant with a programme, but no link and no unused code'),
});
export type CodeBatch = z.infer<typeof codeBatchReply>;
const listedCode = z.object({
  id: z.uuid(),
  participantRef: z.string(),
  status: z.enum(['issued', 'redeemed', 'revoked']),
  issuedAt: z.iso.datetime(),
  redeemedAt: z.iso.datetime().nullable(),
});
export type ListedCode = z.infer<typeof listedCode>;
export const revokeUnusedBody = z.strictObject({ issuedSince: instant });
export const revokedCodesReply = z.object({ revoked: z.int() });
export const codesReply = z.object({ codes: z.array(listedCode) });

export const messageBody = z.strictObject({
  title: line(200),
  body: paragraphs(5000),
  participantRef: z
    .union([ref, z.array(ref).min(1)])
    .nullish()
    .describe('One, several, or none for everyone'),
});
export const sentMessageReply = z.object({
  id: z.uuid(),
  reached: z.array(z.string()).describe('The recipients who have a link'),
  unlinked: z.array(z.string()).describe('The others, who see it only once they have entered a code'),
});
export type SentMessage = z.infer<typeof sentMessageReply>;
const listedMessage = z.object({
  id: z.uuid(),
  sentAt: z.iso.datetime(),
  title: z.string(),
  participantRefs: z.array(z.string()).nullable().describe('Null for a message to everyone'),
});
export type ListedMessage = z.infer<typeof listedMessage>;
export const sentMessagesReply = z.object({ messages: z.array(listedMessage).describe('The latest, newest first') });
