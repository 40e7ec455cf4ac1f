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
  retryAfterSeconds: z.int().optional().describe('The wait before another try; with email_unverified, another mail'),
  problems: z
    .array(z.object({ path: z.array(z.string()), message: z.string() }))
    .optional()
    .describe('With invalid_input: each faulty field, such as ["appointments", "3", "slotRef"]'),
});
export type ErrorReply = z.infer<typeof errorReply>;
export type Problem = NonNullable<ErrorReply['problems']>[number];

export const configReply = z.object({
  supportEmail: z.string().nullable(),
  operatorName: z.string().nullable().describe('Who runs this server'),
  push: z.enum(['relay', 'socket', 'none']).describe('How this server delivers notifications'),
  mailbox: z.boolean().describe('Whether mail is shown at /mailbox instead of being sent'),
});
export type ServerConfig = z.infer<typeof configReply>;

export const tokenReply = z.object({ token: z.string() });

export const accountReply = z.object({
  id,
  email: z.string(),
  emailVerified: z.boolean(),
  createdAt: instant,
  hasCalendar: z.boolean().describe('Whether a calendar subscription is on'),
});
export type Account = z.infer<typeof accountReply>;

export const calendarReply = z.object({ url: z.url().describe('Secret, and given only this once') });
export type CalendarSubscription = z.infer<typeof calendarReply>;

export const linkReply = z.object({
  id,
  participantRef: z.string(),
  label: z.string().nullable().describe("The account's own name for this link, never shown to the facility"),
  createdAt: instant,
  facility: facilityReply,
});
export type Link = z.infer<typeof linkReply>;

export const endedLinkReply = linkReply.pick({ id: true, label: true }).extend({
  participantRef: z.string().nullable().describe('Null once the facility has erased the participant, bookings and all'),
  facility: facilityReply.pick({ id: true, name: true, phonePublic: true }),
});
export type EndedLink = z.infer<typeof endedLinkReply>;

export const linksReply = z.object({
  links: z.array(linkReply),
  ended: z.array(endedLinkReply).describe('Links that their facility ended, until the account closes the notice'),
});
export type LinkList = z.infer<typeof linksReply>;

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
  unitsReportedAt: instant.nullable().describe('When the facility last gave its own figure of units done'),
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
  participantRef: z.string().nullable().describe('Whom it is for; null for everyone'),
  title: z.string(),
  body: z.string(),
  sentAt: instant,
  read: z.boolean().describe('Also true for a message to everyone from more than 14 days before the link'),
});
export type Message = z.infer<typeof messageReply>;

export const messagesReply = z.object({
  messages: z.array(messageReply),
  complete: z.boolean().describe('False if these are only the messages that were sent or read since the cursor'),
  gone: z.array(id).describe('Messages that were withdrawn since the cursor'),
  cursor: z.string(),
});
export type MessageList = z.infer<typeof messagesReply>;

export const prefs = z.object({
  enabled: z.boolean(),
  reminderHours: z.literal(REMINDER_HOURS),
  changes: z.boolean(),
  messages: z.boolean(),
});
export type Prefs = z.infer<typeof prefs>;
