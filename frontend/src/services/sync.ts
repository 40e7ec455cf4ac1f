import type { Appointment } from '@rehab-sport/contract';
import type { ServerData } from '@/stores/cache-format';
import { correctedOffset } from '@/stores/clock';
import { useConnection } from '@/stores/connection';
import { watchSession } from '@/stores/session';
import { changeData, useSynced } from '@/stores/synced';
import { accounts, facilities, notifications, schedule } from './api';
import { codeOf, isUnreachable } from './failure';

export type Part = keyof ServerData;

const ALL_PARTS: Part[] = ['appointments', 'links', 'programmes', 'messages', 'account', 'prefs', 'config'];

// Requests are numbered as they leave. A reply counts only if nothing that left later has been stored.
let lastTicket = 0;
const storedTickets = new Map<Part | 'outcome', number>();

function isNewest(subject: Part | 'outcome', ticket: number) {
  if (ticket < (storedTickets.get(subject) ?? 0)) return false;
  storedTickets.set(subject, ticket);
  return true;
}

async function fetchParts(parts: Part[]) {
  let { clockOffset } = useSynced.getState();
  const fetchers: { [P in Part]: () => Promise<ServerData[P]> } = {
    async appointments() {
      const sentAt = Date.now();
      const { appointments, serverTime } = await schedule.listAppointments();
      clockOffset = correctedOffset(clockOffset, Date.parse(serverTime), sentAt, Date.now());
      return appointments;
    },
    links: facilities.listLinks,
    programmes: facilities.listProgrammes,
    messages: facilities.listMessages,
    account: accounts.getAccount,
    prefs: notifications.getPrefs,
    config: accounts.getConfig,
  };
  const fetched = await Promise.all(parts.map(async (part) => [part, await fetchers[part]()] as const));
  return { fetched, clockOffset };
}

/** Fetches parts anew, and says whether that worked. After a failure it fetches all, since anything may have been missed. */
export async function sync(wanted: Part[] = ALL_PARTS) {
  const complete = useSynced.getState().data && useConnection.getState().lastSync === 'done';
  const stillSignedIn = watchSession();
  const ticket = ++lastTicket;
  try {
    const { fetched, clockOffset } = await fetchParts(complete ? wanted : ALL_PARTS);
    if (!stillSignedIn()) return false;

    const { data } = useSynced.getState();
    // Unchanged parts keep their identity, so nothing is drawn again for them.
    const news = fetched.filter(
      ([part, value]) => isNewest(part, ticket) && JSON.stringify(value) !== JSON.stringify(data?.[part]),
    );
    const merged = news.length > 0 ? ({ ...data, ...Object.fromEntries(news) } as ServerData) : data;
    useSynced.setState({ data: merged, clockOffset, syncedAt: Date.now() + clockOffset });
    if (isNewest('outcome', ticket)) useConnection.setState({ lastSync: 'done' });
    return true;
  } catch (error) {
    if (stillSignedIn() && isNewest('outcome', ticket))
      useConnection.setState({ lastSync: isUnreachable(error) ? 'unreachable' : 'failed' });
    return false;
  }
}

/** Stores what the server has just agreed to. Lists still under way are older, so they are dropped and fetched again. */
export function storeAgreed<P extends Part>(part: P, change: (current: ServerData[P]) => ServerData[P]) {
  isNewest(part, ++lastTicket);
  changeData((data) => ({ [part]: change(data[part]) }));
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
