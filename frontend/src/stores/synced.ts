import { create } from 'zustand';
import { cacheFile } from '@/platform/cache-file';
import { removeDataCopy } from '@/platform/save-file';
import { type Booking, type NamedLink, nameLinks, toBookings } from '@/schedule/bookings';
import { NOTHING_SYNCED, parseCache, serialiseCache, type ServerData, type Synced } from './cache-format';

/** Read before the first render, so that the first screen already has the appointments. */
export const useSynced = create<Synced>(() => parseCache(cacheFile.read));

function saveCache(synced: Synced) {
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

export function changeData(change: (data: ServerData) => Partial<ServerData>) {
  useSynced.setState(({ data }) => (data ? { data: { ...data, ...change(data) } } : {}));
}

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

export function markSeen({ id, version, changedBy }: Booking) {
  const { seenVersions } = useSynced.getState();
  if (changedBy === 'facility' && seenVersions[id] !== version)
    useSynced.setState({ seenVersions: { ...seenVersions, [id]: version } });
}
