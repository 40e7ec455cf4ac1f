import { isOpen } from '@rehab-sport/contract';
import { germanDay } from '@/utils/calendar';
import { isAllowed } from './actions';
import type { Booking } from './bookings';
import { changeOf, type OwnChange } from './own-change';

export interface AwayStep {
  booking: Booking;
  /** `wait`: another change to it is under way. `told`: she is excused already. `call`: only the facility can help. */
  outcome: 'cancel' | 'excuse' | 'wait' | 'told' | 'call';
}

export const liesAhead = ({ status, start }: Booking, now: number) => isOpen(status) && start > now;

function outcomeFor(booking: Booking, changes: OwnChange[], now: number): AwayStep['outcome'] {
  if (changeOf(booking, changes)?.state === 'open') return 'wait';
  if (isAllowed(booking, 'cancel', now)) return 'cancel';
  if (isAllowed(booking, 'excuse', now)) return 'excuse';
  return booking.excused ? 'told' : 'call';
}

/** What its own rules make of each appointment from the first day to the last, both counted whole. */
export function awayPlan(
  bookings: Booking[],
  changes: OwnChange[],
  days: { first: string; last: string },
  now: number,
): AwayStep[] {
  const isAway = (day: string) => day >= days.first && day <= days.last;
  return bookings
    .filter((booking) => liesAhead(booking, now) && isAway(germanDay(booking.start)))
    .map((booking) => ({ booking, outcome: outcomeFor(booking, changes, now) }));
}
