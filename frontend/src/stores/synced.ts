import type { Part } from '@rehab-sport/contract';
import { create } from 'zustand';
import { cacheFile } from '@/platform/cache-file';
import { removeDataCopy } from '@/platform/save-file';
import { type Booking, toBookings } from '@/schedule/bookings';
import type { OwnChange } from '@/schedule/own-change';
import { type NamedLink, nameLinks } from '@/schedule/people';
import { makesSameCache, NOTHING_SYNCED, parseCache, serialiseCache, type Synced } from './cache-format';
import { type Mark, type ServerData, withMarks, withoutUnlinked } from './server-data';

/** Read before the first render, so that the first screen already has the appointments. */
export const useSynced = create<Synced>(() => parseCache(cacheFile.read));

function saveCache(synced: Synced, before: Synced) {
  if (synced.data && makesSameCache(synced, before)) return;
  try {
    if (synced.data) return cacheFile.write(serialiseCache(synced));
  } catch {
    // The storage is full. Having no cache is better than one that may show what has been revoked.
  }
  cacheFile.remove();
}
useSynced.subscribe(saveCache);

export function forgetSynced() {
  useSynced.setState({ ...NOTHING_SYNCED }, true);
  removeDataCopy();
}

const isSame = (a: unknown, b: unknown) => a === b || JSON.stringify(a) === JSON.stringify(b);

/** Puts parts in place of those held. Unchanged ones keep their identity, so nothing is drawn or saved again for them. */
export function storeData(parts: Partial<ServerData>, besides?: Partial<Synced>) {
  const { data: held, unsentMarks, ownChanges } = { ...useSynced.getState(), ...besides };
  const { links, endedLinks = [], appointments, removed = [], ...rest } = { ...held, ...parts };
  if (!links || !appointments) return;

  const marked = withMarks({ links, endedLinks, appointments, removed, ...rest }, unsentMarks);
  const lostLink = held?.links.some(({ id }) => !links.some((link) => link.id === id));
  const fresh = lostLink ? withoutUnlinked(marked) : marked;
  const news = Object.entries(fresh).filter(([name, value]) => !isSame(value, held?.[name as keyof ServerData]));
  if (news.length === 0 && !besides) return;

  if (lostLink) removeDataCopy();
  const isHeld = ({ appointmentId }: OwnChange) => fresh.appointments.some(({ id }) => id === appointmentId);
  useSynced.setState({
    ...besides,
    data: news.length > 0 ? { ...fresh, ...held, ...Object.fromEntries(news) } : held,
    ownChanges: lostLink ? ownChanges.filter(isHeld) : ownChanges,
  });
}

export const addMarks = (marks: Mark[]) =>
  storeData({}, { unsentMarks: [...useSynced.getState().unsentMarks, ...marks] });

export const closeNotice = (key: string) =>
  useSynced.setState(({ closedNotices }) => ({ closedNotices: [...closedNotices, key] }));

let derived: { from: Partial<ServerData>; links: NamedLink[]; bookings: Booking[] } = {
  from: {},
  links: [],
  bookings: [],
};

/** Worked out once for all screens, and again only when links or appointments change. */
export function scheduleOf({ data }: Synced) {
  if (derived.from.links !== data?.links || derived.from.appointments !== data?.appointments) {
    const links = nameLinks(data?.links ?? []);
    derived = { from: data ?? {}, links, bookings: toBookings(data?.appointments ?? [], links) };
  }
  return derived;
}

export const useLinks = () => useSynced((synced) => scheduleOf(synced).links);
export const useBookings = () => useSynced((synced) => scheduleOf(synced).bookings);
export const useBooking = (id: string) => useBookings().find((booking) => booking.id === id);
export const useIsLoaded = () => useSynced(({ data }) => data !== undefined);
export const useHasPart = (part: Part) => useSynced(({ data }) => data?.[part] !== undefined);
export const useClosedNotices = () => useSynced(({ closedNotices }) => closedNotices);

const NONE: never[] = [];
export const useRemovedAppointments = () => useSynced(({ data }) => data?.removed ?? NONE);
export const useEndedLinks = () => useSynced(({ data }) => data?.endedLinks ?? NONE);
