import { correctedOffset } from '@/stores/clock';
import type { Part, ServerData } from '@/stores/server-data';
import { useSynced } from '@/stores/synced';
import { accounts, facilities, notifications, schedule } from './api';

export type Fetched = Partial<ServerData> & { clockOffset?: number };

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

/**
 * Each gives its part whole. The two long lists ask only for what changed since their cursor, and apply that to the
 * list that was held with that cursor, so replies may arrive in any order.
 */
export const fetchPart: Record<Part, (held: Partial<ServerData>) => Promise<Fetched>> = {
  async appointments(held) {
    const sentAt = Date.now();
    const reply = await schedule.listAppointments({ cursor: held.appointmentCursor });
    return {
      appointments: updated(held.appointments, reply.appointments, reply),
      removed: reply.removed,
      appointmentCursor: reply.cursor,
      clockOffset: correctedOffset(useSynced.getState().clockOffset, Date.parse(reply.serverTime), sentAt, Date.now()),
    };
  },
  async messages(held) {
    const reply = await facilities.listMessages(held.messageCursor);
    return { messages: updated(held.messages, reply.messages, reply), messageCursor: reply.cursor };
  },
  async links() {
    const { links, ended } = await facilities.listLinks();
    return { links, endedLinks: ended };
  },
  programmes: async () => ({ programmes: await facilities.listProgrammes() }),
  account: async () => ({ account: await accounts.getAccount() }),
  prefs: async () => ({ prefs: await notifications.getPrefs() }),
  config: async () => ({ config: await accounts.getConfig() }),
};
