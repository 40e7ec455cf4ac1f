import type { Appointment } from '@rehab-sport/contract';
import { type Outcome, useConnection } from '@/stores/connection';
import { type Part, PARTS, type ServerData } from '@/stores/server-data';
import { watchSession } from '@/stores/session';
import { storeData, useSynced } from '@/stores/synced';
import { schedule } from './api';
import { codeOf, isUnreachable } from './failure';
import { type Fetched, fetchPart } from './fetch-parts';

/** Stored together, since an appointment shows only through its link. Every other part arrives, or fails, by itself. */
const SCHEDULE: readonly Part[] = ['appointments', 'links'];

// Requests are numbered as they leave. A reply counts only if nothing that left later has been stored.
let lastTicket = 0;
const storedTickets = new Map<string, number>();

function isNewest(subject: Part | `outcome of ${Part}`, ticket: number) {
  if (ticket < (storedTickets.get(subject) ?? 0)) return false;
  storedTickets.set(subject, ticket);
  return true;
}

function noteOutcome(parts: Part[], ticket: number, outcome: Outcome) {
  for (const part of parts.filter((part) => isNewest(`outcome of ${part}`, ticket))) {
    useConnection.setState(({ outcomes }) => ({
      outcomes: { ...outcomes, [part]: outcome },
      ...(SCHEDULE.includes(part) && { lastSync: outcome, overdue: false }),
    }));
  }
}

async function fetchAndStore(parts: Part[], held: Partial<ServerData>, waitFor?: Promise<unknown>) {
  const stillSignedIn = watchSession();
  const ticket = ++lastTicket;
  try {
    const replies = await Promise.all(parts.map(async (part) => ({ part, fetched: await fetchPart[part](held) })));
    await waitFor;
    if (!stillSignedIn()) return false;

    const newest = replies.filter(({ part }) => isNewest(part, ticket));
    const { clockOffset, ...data } = newest.reduce<Fetched>((all, { fetched }) => ({ ...all, ...fetched }), {});
    storeData(data, clockOffset === undefined ? undefined : { clockOffset, syncedAt: Date.now() + clockOffset });
    const stored = useSynced.getState().data !== undefined;
    noteOutcome(parts, ticket, stored ? 'done' : 'failed');
    return stored;
  } catch (error) {
    if (stillSignedIn() && codeOf(error) !== 'session_expired')
      noteOutcome(parts, ticket, isUnreachable(error) ? 'unreachable' : 'failed');
    return false;
  }
}

/**
 * Fetches parts anew; after a failure all, since anything may have been missed. It says whether that worked for
 * appointments and links, without waiting for the rest, unless only the rest was wanted.
 */
export async function sync(wanted: readonly Part[] = PARTS, { fromScratch = false } = {}) {
  const { data } = useSynced.getState();
  const parts = data && useConnection.getState().lastSync === 'done' ? wanted : PARTS;
  const held = data && !fromScratch ? data : {};

  const ofSchedule = parts.filter((part) => SCHEDULE.includes(part));
  const scheduleStored = ofSchedule.length > 0 ? fetchAndStore(ofSchedule, held) : undefined;
  // The very first time, the rest has nowhere to go until the schedule is there.
  const restStored = parts
    .filter((part) => !SCHEDULE.includes(part))
    .map((part) => fetchAndStore([part], held, data ? undefined : scheduleStored));
  return scheduleStored ?? (await Promise.all(restStored)).every(Boolean);
}

/** Stores what the server has just agreed to. Lists still under way are older, so they are dropped and fetched again. */
export function storeAgreed<P extends Part>(part: P, change: (current: NonNullable<ServerData[P]>) => ServerData[P]) {
  isNewest(part, ++lastTicket);
  const current = useSynced.getState().data?.[part];
  if (current) storeData({ [part]: change(current) });
  void sync([part]);
}

export function storeAppointment(fresh: Appointment) {
  const stored = useSynced.getState().data?.appointments.find(({ id }) => id === fresh.id);
  if (!stored || stored.version > fresh.version || JSON.stringify(stored) === JSON.stringify(fresh)) return;
  storeAgreed('appointments', (all) => all.map((appointment) => (appointment === stored ? fresh : appointment)));
}

/** Other people's bookings change what can be done with an appointment, without any event about it. */
export async function refreshAppointment(id: string) {
  const stillSignedIn = watchSession();
  try {
    const fresh = await schedule.getAppointment(id);
    if (stillSignedIn()) storeAppointment(fresh);
  } catch (error) {
    if (codeOf(error) !== 'session_expired') await sync();
  }
}
