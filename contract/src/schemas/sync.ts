// Several parts of an account in one request.
import { z } from 'zod';
import { type Part, PARTS } from '../vocabulary';
import { appointmentsReply } from './appointments';
import { cursor } from './fields';
import { accountReply, configReply, linksReply, messagesReply, prefs, programmesReply } from './replies';

export const syncQuery = z.object({
  parts: z
    .string()
    .max(200)
    .default(PARTS.join())
    .describe('Comma-separated')
    .transform((list) => list.split(','))
    .pipe(z.array(z.enum(PARTS))),
  appointmentCursor: cursor,
  messageCursor: cursor,
});
export type SyncQuery = z.output<typeof syncQuery>;

const partReplies = z.object({
  appointments: appointmentsReply,
  links: linksReply,
  programmes: programmesReply,
  messages: messagesReply,
  account: accountReply,
  prefs,
  config: configReply,
} satisfies Record<Part, z.ZodType>);
export type PartReplies = z.infer<typeof partReplies>;

export const syncReply = partReplies
  .partial()
  .required({ appointments: true })
  .describe('The appointments and the parts asked for, each as its own route gives it, and all of one moment');
export type SyncReply = z.infer<typeof syncReply>;
