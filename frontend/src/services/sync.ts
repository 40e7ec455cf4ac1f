import { type Appointment, type Part, PARTS } from '@rehab-sport/contract';
import { hasFailedAlone, type Outcome, useConnection } from '@/stores/connection';
import type { ServerData } from '@/stores/server-data';
import { watchSession } from '@/stores/session';
import { storeData, useSynced } from '@/stores/synced';
import { schedule } from './api';
import { codeOf, isUnreachable } from './failure';
import { type Fetched, fetchParts, type Held } from './fetch-parts';

/** Stored together, since an appointment shows only through its link. No other part may hold them back for long. */
const SCHEDULE: readonly Part[] = ['appointments', 'links'];
const WAIT_FOR_THE_REST_MS = 2000;

// Requests are numbered as they leave. A reply counts only if nothing that left later has been stored.
let lastTicket = 0;
const storedTickets = new Map<string, number>();

function isNewest(subject: Part | `outcome of ${Part}`, ticket: number) {
  if (ticket < (storedTickets.get(subject) ?? 0)) return false;
  storedTickets.set(subject, ticket);
  return true;
}

function noteOutcome(parts: readonly Part[], ticket: number, outcome: Outcome) {
  for (const part of parts.filter((part) => isNewest(`outcome of ${part}`, ticket))) {
    useConnection.setState(({ outcomes }) => ({
      outcomes: { ...outcomes, [part]: outcome },
      ...(SCHEDULE.includes(part) && { lastSync: outcome, overdue: false }),
    }));
  }
}

const scheduleIn = (parts: readonly Part[]) => parts.filter((part) => SCHEDULE.includes(part));
const restIn = (parts: readonly Part[]) => parts.filter((part) => !SCHEDULE.includes(part));

async function fetchAndStore(
  parts: readonly Part[],
  held: Held,
  how: { together?: boolean; after?: Promise<unknown> } = {},
) {
  const stillSignedIn = watchSession();
  const ticket = ++lastTicket;
  try {
    const replies = await fetchParts(parts, held, how.together);
    await how.after;
    if (!stillSignedIn()) return false;

    const newest = replies.filter(({ part }) => isNewest(part, ticket));
    const { clockOffset, ...data } = newest.reduce<Fetched>((all, { fetched }) => ({ ...all, ...fetched }), {});
    storeData(data, clockOffset === undefined ? undefined : { clockOffset, syncedAt: Date.now() + clockOffset });
    const stored = useSynced.getState().data !== undefined;
    noteOutcome(parts, ticket, stored ? 'done' : 'failed');
    return stored;
  } catch (error) {
    if (stillSignedIn() && codeOf(error) !== 'session_expired')
      noteOutcome(how.together ? restIn(parts) : parts, ticket, isUnreachable(error) ? 'unreachable' : 'failed');
    return false;
  }
}

/** If that one request fails or is slow, any part may be the cause, so the schedule is then asked for alone. */
async function syncTogether(parts: readonly Part[], held: Held) {
  const stillSignedIn = watchSession();
  const tooSlow = new Promise<false>((resolve) => setTimeout(() => resolve(false), WAIT_FOR_THE_REST_MS));
  if (await Promise.race([fetchAndStore(parts, held, { together: true }), tooSlow])) return true;
  return stillSignedIn() && fetchAndStore(scheduleIn(parts), held);
}

async function syncApart(parts: readonly Part[], held: Held) {
  const scheduleStored = scheduleIn(parts).length > 0 ? fetchAndStore(scheduleIn(parts), held) : undefined;
  // The very first time, the rest has nowhere to go until the schedule is there.
  const after = useSynced.getState().data ? undefined : scheduleStored;
  const restStored = restIn(parts).map((part) => fetchAndStore([part], held, { after }));
  return scheduleStored ?? (await Promise.all(restStored)).every(Boolean);
}

/**
 * Fetches parts anew; after a failure all, since anything may have been missed. It says whether that worked for
 * appointments and links, without waiting for the rest, unless only the rest was wanted.
 */
export function sync(wanted: readonly Part[] = PARTS, { fromScratch = false } = {}) {
  const { data } = useSynced.getState();
  const connection = useConnection.getState();
  const parts = data && connection.lastSync === 'done' ? wanted : PARTS;
  const held: Held = data && !fromScratch ? data : {};

  const isMixed = parts.includes('appointments') && restIn(parts).length > 0;
  const isSmall = held.appointmentCursor !== undefined && held.messageCursor !== undefined;
  const together = isMixed && isSmall && !parts.some((part) => hasFailedAlone(connection, part));
  return together ? syncTogether(parts, held) : syncApart(parts, held);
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
