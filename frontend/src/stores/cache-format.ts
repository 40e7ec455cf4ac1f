import type { Account, Appointment, Link, Message, Prefs, Programme, ServerConfig } from '@rehab-sport/contract';

/** Raise it, with a migration in `parseCache`, when a stored field changes its meaning. */
const VERSION = 1;

export interface ServerData {
  config: ServerConfig;
  account: Account;
  prefs: Prefs;
  links: Link[];
  appointments: Appointment[];
  programmes: Programme[];
  messages: Message[];
}

/** A move or cancellation whose reply has not come. */
export interface UnansweredChange {
  appointmentId: string;
  version: number;
  /** Absent for a cancellation. */
  slotId?: string;
  reportedMissing?: boolean;
}

export interface Synced {
  /** Absent until the first sync is through. */
  data?: ServerData;
  syncedAt: number;
  /** The server's clock minus the phone's. */
  clockOffset: number;
  seenVersions: Record<string, number>;
  unsentReadMarks: string[];
  unanswered?: UnansweredChange;
}

export const NOTHING_SYNCED: Synced = { syncedAt: 0, clockOffset: 0, seenVersions: {}, unsentReadMarks: [] };

export const serialiseCache = (synced: Synced) => JSON.stringify({ version: VERSION, synced });

function isWhole({ data, syncedAt, clockOffset, seenVersions, unsentReadMarks }: Synced) {
  return (
    data?.config &&
    data.account &&
    data.prefs &&
    seenVersions &&
    Number.isFinite(syncedAt + clockOffset) &&
    [data.programmes, data.messages, unsentReadMarks].every(Array.isArray) &&
    data.links.every(({ facility }) => facility.id) &&
    data.appointments.every(({ startsAt, endsAt, actions }) => startsAt < endsAt && actions.reschedule)
  );
}

/** A damaged cache counts as none, and is fetched anew. */
export function parseCache(read: () => string | null): Synced {
  try {
    const { version, synced } = JSON.parse(read() ?? '');
    return version === VERSION && isWhole(synced) ? synced : NOTHING_SYNCED;
  } catch {
    return NOTHING_SYNCED;
  }
}
