import { z } from 'zod';
import { count, line } from './fields';

const deadlineHours = count(0, 24 * 90);

export const facilityBody = z.strictObject({
  name: line(200),
  address: line(300),
  phonePublic: line(40)
    .regex(/^\+?[\d ()/-]*\d[\d ()/-]*$/, 'must be a phone number')
    .nullish(),
  allowsCancel: z.boolean(),
  allowsReschedule: z.boolean().optional().describe('Participants may move an appointment. Default: true'),
  allowsRebooking: z.boolean().optional().describe('They may book a cancelled one again. Default: false'),
  acceptsLateNotice: z
    .boolean()
    .optional()
    .describe('They may excuse themselves where they cannot cancel. Default: false'),
  cancelDeadlineHours: deadlineHours,
  rescheduleDeadlineHours: deadlineHours,
  expiryWarnDays: count(0, 365).optional(),
});
export type FacilitySettings = z.output<typeof facilityBody>;
export const facilityPatch = facilityBody.partial();

export const facilityReply = z.object({
  id: z.uuid(),
  name: z.string(),
  address: z.string(),
  phonePublic: z.string().nullable(),
  allowsCancel: z.boolean(),
  allowsReschedule: z.boolean(),
  allowsRebooking: z.boolean(),
  acceptsLateNotice: z.boolean(),
  cancelDeadlineHours: z.int(),
  rescheduleDeadlineHours: z.int(),
  expiryWarnDays: z.int(),
});
export type Facility = z.infer<typeof facilityReply>;
