import { isOpen, type Programme, type ProgrammeStanding } from '@rehab-sport/contract';
import { germanDay, germanDayEnd } from '@/utils/calendar';
import type { Booking } from './bookings';

type Prescription = Programme & ProgrammeStanding & Pick<Booking, 'link'>;

/** Later prescriptions that carry on the same training at the same facility. */
const followUpsOf = (programme: Prescription, all: Prescription[]) =>
  all.filter(
    ({ link, type, group, state, validFrom, validUntil }) =>
      link.id === programme.link.id &&
      type === programme.type &&
      (!group || !programme.group || group.toLowerCase() === programme.group.toLowerCase()) &&
      state === 'active' &&
      (validFrom === programme.validFrom ? validUntil > programme.validUntil : validFrom > programme.validFrom),
  );

export const runningOut = <Shown extends Prescription>(programmes: Shown[]) =>
  programmes.filter((programme) => programme.expiryWarning && followUpsOf(programme, programmes).length === 0);

/**
 * The appointments that its remaining units are booked for, by start, as the server counts them for a replacement.
 * A past one whose attendance is not recorded counts too, unless the facility's own figure is newer.
 */
export function bookedUnits({ id, validUntil, unitsReportedAt }: Programme, bookings: Booking[]) {
  const countedUntil = unitsReportedAt ? Date.parse(unitsReportedAt) : -Infinity;
  const validityEnd = germanDayEnd(validUntil);
  return bookings.filter(
    ({ programmeId, status, start }) =>
      programmeId === id && isOpen(status) && start > countedUntil && start < validityEnd,
  );
}

/** The ids of coming appointments after their prescription's last day or beyond its units, with no follow-up by then. */
export function uncoveredIds(bookings: Booking[], programmes: Prescription[], now: number) {
  const coming = bookings.filter(({ status, end }) => isOpen(status) && end > now);
  const uncovered = programmes.flatMap((programme) => {
    const beyondUnits = bookedUnits(programme, bookings).slice(programme.remaining ?? Infinity);
    const validityEnd = germanDayEnd(programme.validUntil);
    const followUps = followUpsOf(programme, programmes);
    const isFollowedUp = ({ start }: Booking) =>
      followUps.some(({ validFrom, validUntil }) => validFrom <= germanDay(start) && germanDay(start) <= validUntil);
    return coming
      .filter(({ programmeId }) => programmeId === programme.id)
      .filter((booking) => booking.start >= validityEnd || beyondUnits.includes(booking))
      .filter((booking) => !isFollowedUp(booking));
  });
  return new Set(uncovered.map(({ id }) => id));
}
