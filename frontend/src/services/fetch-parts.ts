import type { Part, PartReplies } from '@rehab-sport/contract';
import { correctedOffset } from '@/stores/clock';
import type { ServerData } from '@/stores/server-data';
import { useSynced } from '@/stores/synced';
import { accounts, facilities, notifications, schedule } from './api';

export type Held = Partial<ServerData>;
export type Fetched = Held & { clockOffset?: number };

/** The list that a reply stands for: its own rows if it is complete, else what was held with its changes. */
function updated<Row extends { id: string }>(
  held: Row[] | undefined,
  rows: Row[],
  { complete, gone }: { complete: boolean; gone: string[] },
) {
  if (complete || !held) return rows;
  const replaced = new Set([...gone, ...rows.map(({ id }) => id)]);
  return replaced.size === 0 ? held : [...held.filter(({ id }) => !replaced.has(id)), ...rows];
}

const REQUESTS: { [P in Part]: (held: Held) => Promise<PartReplies[P]> } = {
  appointments: (held) => schedule.listAppointments({ cursor: held.appointmentCursor }),
  messages: (held) => facilities.listMessages(held.messageCursor),
  links: facilities.listLinks,
  programmes: facilities.listProgrammes,
  account: accounts.getAccount,
  prefs: notifications.getPrefs,
  config: accounts.getConfig,
};

/**
 * Each gives its part whole. The two long lists ask only for what changed since their cursor, and apply that to the
 * list that was held with that cursor, so replies may arrive in any order.
 */
const READERS: { [P in Part]: (reply: PartReplies[P], held: Held, sentAt: number) => Fetched } = {
  appointments: (reply, held, sentAt) => ({
    appointments: updated(held.appointments, reply.appointments, reply),
    removed: reply.removed,
    appointmentCursor: reply.cursor,
    clockOffset: correctedOffset(useSynced.getState().clockOffset, Date.parse(reply.serverTime), sentAt, Date.now()),
  }),
  messages: (reply, held) => ({ messages: updated(held.messages, reply.messages, reply), messageCursor: reply.cursor }),
  links: ({ links, ended }) => ({ links, endedLinks: ended }),
  programmes: ({ programmes }) => ({ programmes }),
  account: (account) => ({ account }),
  prefs: (prefs) => ({ prefs }),
  config: (config) => ({ config }),
};

/** With a request for each part, or, if `together`, with one for all. */
export async function fetchParts(parts: readonly Part[], held: Held, together = false) {
  const sentAt = Date.now();
  const { appointmentCursor, messageCursor } = held;
  const replies: Partial<PartReplies> = together
    ? await schedule.listWithParts(parts, { appointmentCursor, messageCursor })
    : {};

  async function read<P extends Part>(part: P) {
    const reply = replies[part] ?? (await REQUESTS[part](held));
    return { part, fetched: READERS[part](reply, held, sentAt) };
  }
  return Promise.all(parts.map(read));
}
