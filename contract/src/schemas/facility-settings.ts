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
  cancelDeadlineHours: z.int(),
  rescheduleDeadlineHours: z.int(),
  expiryWarnDays: z.int(),
});
export type Facility = z.infer<typeof facilityReply>;
