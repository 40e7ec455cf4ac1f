// What a facility writes. Only `ref` is always needed: an omitted, null or blank field keeps its stored value.
import { z } from 'zod';
import { APPOINTMENT_STATUSES, PROGRAMME_TYPES } from '../vocabulary';
import { count, date, instant, line, ref, unlessBlank } from './fields';

export const MAX_RECORDS = 100_000;
export const MAX_RECORDS_BYTES = 32 * 1024 * 1024;

export const programmeRecord = z.strictObject({
  ref,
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

const groupSession = {
  startsAt: unlessBlank(instant),
  endsAt: unlessBlank(instant),
  title: unlessBlank(line(200)),
  trainerName: unlessBlank(line(200)),
  locationName: unlessBlank(line(200)),
  locationAddress: unlessBlank(line(300)),
};

export const slotRecord = z.strictObject({
  ref,
  ...groupSession,
  capacity: unlessBlank(count(0, 1000)),
  bookedElsewhere: unlessBlank(count(0, 1000)),
  group: unlessBlank(line(100)),
  cancelled: unlessBlank(z.boolean()),
});
export type SlotRecord = z.output<typeof slotRecord>;

export const appointmentRecord = z.strictObject({
  ref,
  programmeRef: unlessBlank(ref),
  slotRef: unlessBlank(ref),
  ...groupSession,
  status: unlessBlank(z.enum(APPOINTMENT_STATUSES)),
  version: unlessBlank(count(1, 2_000_000_000)),
});
export type AppointmentRecord = z.output<typeof appointmentRecord>;

export const recordsBody = z.strictObject({
  programmes: z.array(programmeRecord).max(MAX_RECORDS).optional(),
  slots: z.array(slotRecord).max(MAX_RECORDS).optional(),
  appointments: z.array(appointmentRecord).max(MAX_RECORDS).optional(),
});
export type Records = z.output<typeof recordsBody>;

export const recordsQuery = z.object({ dryRun: z.stringbool().optional() });

const refsByKind = z.object({
  programmes: z.array(z.string()),
  slots: z.array(z.string()),
  appointments: z.array(z.string()),
});

export const recordsReply = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  kept: z.array(z.string()).describe('Appointments left alone, because the record is older than what is stored'),
  preview: z.object({ created: refsByKind, updated: refsByKind }).optional().describe('Only with dryRun'),
});
export type RecordsOutcome = z.infer<typeof recordsReply>;
