import { type Actions, allowedActions } from '@rehab-sport/contract';
import type { Booking } from './bookings';

/** The server's own rule, run again for this instant. Only whether there is a free slot is taken on trust. */
export function actionsAt({ status, startsAt, actions, link }: Booking, now: number): Actions {
  return allowedActions(
    { status, startsAt, hasAlternative: actions.reschedule.reason !== 'no_alternative' },
    link.facility,
    now,
  );
}
