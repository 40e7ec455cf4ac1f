// What the participant's app receives.
import { z } from 'zod';
import { ERROR_STATUS, type ErrorCode } from '../errors';
import { PROGRAMME_STATES, PROGRAMME_TYPES, REMINDER_HOURS } from '../vocabulary';
import { facilityReply } from './facility-settings';

const id = z.uuid();
const instant = z.iso.datetime();
const date = z.iso.date();

export const errorReply = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  message: z.string(),
  retryAfterSeconds: z.int().optional(),
  problems: z
    .array(z.object({ path: z.array(z.string()), message: z.string() }))
    .optional()
    .describe('With invalid_input: each faulty field, such as ["appointments", "3", "slotRef"]'),
});
export type ErrorReply = z.infer<typeof errorReply>;
export type Problem = NonNullable<ErrorReply['problems']>[number];

export const configReply = z.object({
  supportEmail: z.string().nullable(),
  push: z.enum(['relay', 'socket', 'none']).describe('How this server delivers notifications'),
  mailbox: z.boolean().describe('Whether mail is shown at /mailbox instead of being sent'),
});
export type ServerConfig = z.infer<typeof configReply>;

export const tokenReply = z.object({ token: z.string() });

export const accountReply = z.object({ id, email: z.string(), emailVerified: z.boolean(), createdAt: instant });
export type Account = z.infer<typeof accountReply>;

export const linkReply = z.object({
  id,
  participantRef: z.string(),
  label: z.string().nullable().describe("The account's own name for this link, never shown to the facility"),
  createdAt: instant,
  facility: facilityReply,
});
export type Link = z.infer<typeof linkReply>;
export const linksReply = z.object({ links: z.array(linkReply) });

export const redeemReply = z.object({ link: linkReply, programmeCount: z.int() });
export type Redemption = z.infer<typeof redeemReply>;

export const programmeReply = z.object({
  id,
  facilityId: id,
  participantRef: z.string(),
  type: z.enum(PROGRAMME_TYPES),
  prescriptionNo: z.string(),
  issuedOn: date,
  validFrom: date,
  validUntil: date,
  unitsApproved: z.int().nullable(),
  unitsDone: z.int(),
  remaining: z.int().nullable(),
  costBearer: z.string(),
  perWeek: z.int(),
  group: z.string().nullable(),
  state: z.enum(PROGRAMME_STATES),
  expiryWarning: z.boolean(),
});
export type Programme = z.infer<typeof programmeReply>;
export const programmesReply = z.object({ programmes: z.array(programmeReply) });

export const messageReply = z.object({
  id,
  facilityId: id,
  title: z.string(),
  body: z.string(),
  sentAt: instant,
  read: z.boolean(),
});
export type Message = z.infer<typeof messageReply>;
export const messagesReply = z.object({ messages: z.array(messageReply) });

export const prefs = z.object({
  enabled: z.boolean(),
  reminderHours: z.literal(REMINDER_HOURS),
  changes: z.boolean(),
  messages: z.boolean(),
});
export type Prefs = z.infer<typeof prefs>;
