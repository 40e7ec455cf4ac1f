import type { Booking } from '@/schedule/bookings';
import type { Told } from '@/schedule/change-texts';
import { changeOf } from '@/schedule/own-change';
import { useSending } from '@/services/appointment-changes';
import { useSynced } from '@/stores/synced';

/** Her changes to these appointments that are under way, or whose outcome she has yet to see. */
export function useOwnChanges(bookings: Booking[]): Told[] {
  const changes = useSynced(({ ownChanges }) => ownChanges);
  const { sending } = useSending();
  return bookings.flatMap((booking) => {
    const change = changeOf(booking, changes);
    return change ? [{ change, booking, sending: sending.includes(change) }] : [];
  });
}
