import { MINUTE_MS } from '@rehab-sport/contract';
import { shallow } from 'zustand/shallow';
import type { OwnChange } from '@/schedule/own-change';
import { migrateVersionOne } from './cache-version-one';
import type { Mark, ServerData } from './server-data';

/** Raise it, with a migration in `parseCache`, when a stored field comes or changes its meaning. */
const VERSION = 2;

export interface Synced {
  /** Absent until links and appointments have arrived once. */
  data?: ServerData;
  syncedAt: number;
  /** The server's clock minus the phone's. */
  clockOffset: number;
  /** `data` shows them already. */
  unsentMarks: Mark[];
  ownChanges: OwnChange[];
  /** The keys of notices that she closed, of which the server knows nothing. */
  closedNotices: string[];
}

export const NOTHING_SYNCED: Synced = {
  syncedAt: 0,
  clockOffset: 0,
  unsentMarks: [],
  ownChanges: [],
  closedNotices: [],
};

export const serialiseCache = (synced: Synced) => JSON.stringify({ version: VERSION, synced });

/** The banner shows the last sync to the minute, and an older cursor serves as well for the same data. */
const worthKeeping = ({ data, syncedAt, ...rest }: Synced) => ({
  ...rest,
  ...data,
  appointmentCursor: Boolean(data?.appointmentCursor),
  messageCursor: Boolean(data?.messageCursor),
  minute: Math.floor(syncedAt / MINUTE_MS),
});

export const makesSameCache = (a: Synced, b: Synced) => shallow(worthKeeping(a), worthKeeping(b));

function isWhole({ data, syncedAt, clockOffset, unsentMarks, ownChanges, closedNotices }: Synced) {
  if (!data) return false;
  const { links, endedLinks, appointments, removed, programmes = [], messages = [] } = data;
  return (
    Number.isFinite(syncedAt + clockOffset) &&
    [endedLinks, removed, programmes, messages, unsentMarks, ownChanges, closedNotices].every(Array.isArray) &&
    links.every(({ facility }) => facility.id) &&
    appointments.every(({ startsAt, endsAt, actions, history }) => startsAt < endsAt && actions.reschedule && history)
  );
}

/** A damaged cache counts as none, and is fetched anew. */
export function parseCache(read: () => string | null): Synced {
  try {
    const { version, synced: stored } = JSON.parse(read() ?? '');
    const synced = version === 1 ? migrateVersionOne(stored) : stored;
    return version <= VERSION && isWhole(synced) ? synced : NOTHING_SYNCED;
  } catch {
    return NOTHING_SYNCED;
  }
}
