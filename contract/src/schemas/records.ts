// What a facility writes. Only `ref` is always needed: an omitted, null or blank field keeps its stored value.
import { z } from 'zod';
import { APPOINTMENT_STATUSES, CANCEL_REASONS, PROGRAMME_TYPES } from '../vocabulary';
import { count, date, instant, line, ref, unlessBlank, version } from './fields';

export const MAX_RECORDS = 100_000;
export const MAX_RECORDS_BYTES = 32 * 1024 * 1024;

const identity = {
  ref,
  version: unlessBlank(version),
  planned: unlessBlank(line(4000)).describe('What `facility plan` remembers about the record. No change by itself'),
};

const note = unlessBlank(line(200)).describe('Shown to participants with the change that this record makes');

export const programmeRecord = z.strictObject({
  ...identity,
  participantRef: unlessBlank(ref),
  type: unlessBlank(z.enum(PROGRAMME_TYPES)),
  prescriptionNo: unlessBlank(line(100)),
  issuedOn: unlessBlank(date),
  validFrom: unlessBlank(date),
  validUntil: unlessBlank(date),
  unitsApproved: unlessBlank(count(1, 1000)),
  unitsDone: unlessBlank(count(0, 1000)),
  costBearer: unlessBlank(line(200)),
  perWeek: unlessBlank(count(1, 14)),
  group: unlessBlank(line(100)),
});
export type ProgrammeRecord = z.output<typeof programmeRecord>;

const slotDetails = {
  startsAt: unlessBlank(instant),
  endsAt: unlessBlank(instant),
  title: unlessBlank(line(200)),
  trainerName: unlessBlank(line(200)),
  locationName: unlessBlank(line(200)),
  locationAddress: unlessBlank(line(300)),
};

export const slotRecord = z.strictObject({
  ...identity,
  ...slotDetails,
  capacity: unlessBlank(count(0, 1000)),
  bookedElsewhere: unlessBlank(count(0, 1000)),
  group: unlessBlank(line(100)),
  type: unlessBlank(z.enum(PROGRAMME_TYPES)),
  cancelled: unlessBlank(z.boolean()),
  note,
});
export type SlotRecord = z.output<typeof slotRecord>;

export const appointmentRecord = z.strictObject({
  ...identity,
  programmeRef: unlessBlank(ref),
  slotRef: unlessBlank(ref),
  ...slotDetails,
  status: unlessBlank(z.enum(APPOINTMENT_STATUSES)),
  cancelledBy: unlessBlank(z.literal('participant')).describe('With the status cancelled: she asked for it'),
  cancelReason: unlessBlank(z.enum(CANCEL_REASONS)).describe('With cancelledBy'),
  note,
});
export type AppointmentRecord = z.output<typeof appointmentRecord>;

export const RECORD_KINDS = ['programmes', 'slots', 'appointments'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export const recordsBody = z
  .strictObject({
    programmes: z.array(programmeRecord).optional(),
    slots: z.array(slotRecord).optional(),
    appointments: z.array(appointmentRecord).optional(),
  })
  .describe(`At most ${MAX_RECORDS} records and ${MAX_RECORDS_BYTES} bytes. Stored all or nothing.`);
export type Records = z.output<typeof recordsBody>;

export const recordsQuery = z.strictObject({
  dryRun: z.stringbool().optional(),
  ifCurrent: z
    .stringbool()
    .optional()
    .describe('Store nothing if a record would be kept, and answer appointment_changed'),
});
export type RecordsQuery = z.output<typeof recordsQuery>;

const refsByKind = z.object({
  programmes: z.array(z.string()),
  slots: z.array(z.string()),
  appointments: z.array(z.string()),
});

const namedRecord = z.object({ kind: z.enum(RECORD_KINDS), ref: z.string() });

const recordWarning = namedRecord.extend({
  code: z.enum([
    'not_applied',
    'overfull',
    'other_group',
    'other_type',
    'outside_validity',
    'attendance_not_added',
    'not_brought_back',
  ]),
  field: z.string().optional().describe('For not_applied'),
  message: z.string().describe('Reads on after the ref'),
});
export type RecordWarning = z.infer<typeof recordWarning>;

export const recordsReply = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  kept: z.array(z.string()).describe('Records left alone, because what is stored is newer'),
  skipped: z.array(namedRecord).describe('Records not stored, because their participant was erased'),
  warnings: z.array(recordWarning).describe('May also name records that the write only carried along'),
  peopleAffected: z.int().describe('Participants with a new or changed programme or appointment'),
  preview: z.object({ created: refsByKind, updated: refsByKind }).optional().describe('Only with dryRun'),
});
export type RecordsOutcome = z.infer<typeof recordsReply>;
