import { nextAppointment } from '@rehab-sport/contract';
import { useMemo } from 'react';
import { isAllowed } from '@/schedule/actions';
import { toBookings } from '@/schedule/bookings';
import { calledOff, newsOf, type Step } from '@/schedule/last-seen';
import { markSeen } from '@/services/marks';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { useBookings, useLinks, useRemovedAppointments } from '@/stores/synced';
import { openAppointment, openReplacement } from '@/utils/navigation';

export function useRemovedBookings() {
  const [removed, links] = [useRemovedAppointments(), useLinks()];
  return useMemo(() => toBookings(removed, links), [removed, links]);
}

/** What the facilities changed that she has yet to see, and the times lost before her next appointment. */
export function useNews() {
  const [now, bookings, removed] = [useNow(), useBookings(), useRemovedBookings()];
  return useMemo(() => {
    const all = [...bookings, ...removed];
    return { news: newsOf(all, now), lost: calledOff(all, now, nextAppointment(bookings, now)?.start) };
  }, [bookings, removed, now]);
}

/** A cancellation leads straight to a replacement, where there is one. All else leads to its appointment. */
export function useOpenStep() {
  const [now, bookings, offline] = [useNow(), useBookings(), useOffline()];
  return ({ appointment: { id } }: Step) => {
    const booking = bookings.find((candidate) => candidate.id === id);
    if (offline || !booking || !isAllowed(booking, 'rebook', now)) return openAppointment(id);
    markSeen([booking]);
    openReplacement(id);
  };
}
