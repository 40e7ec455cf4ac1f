import { type Appointment, isOpen, nextAppointment } from '@rehab-sport/contract';
import { joined } from '@/utils/wording';
import type { NamedLink } from './people';

export { type NamedLink, nameLinks } from './people';

/** An appointment with its times as numbers, and the link that it is seen through. */
export interface Booking extends Appointment {
  start: number;
  end: number;
  previousStart: number | undefined;
  link: NamedLink;
}

type Owned = Pick<Booking, 'link'>;

export const whose = ({ link }: Owned) => link.whose;

/** "Werner · text", if the account has several people. */
export const withName = (owned: Owned, text: string) => joined([whose(owned), text]);

export const samePerson = (a: Owned, b: Owned) => a.link.person === b.link.person;

export const linkOf = (
  links: NamedLink[],
  { facilityId, participantRef }: { facilityId: string; participantRef: string },
) => links.find((link) => link.facility.id === facilityId && link.participantRef === participantRef);

/** By start. What no link leads to any more is left out. */
export function toBookings(appointments: Appointment[], links: NamedLink[]): Booking[] {
  const bookings: Booking[] = [];
  for (const appointment of appointments) {
    const { startsAt, endsAt, previousStartsAt } = appointment;
    const link = linkOf(links, appointment);
    const previousStart = previousStartsAt ? Date.parse(previousStartsAt) : undefined;
    if (link)
      bookings.push({ ...appointment, start: Date.parse(startsAt), end: Date.parse(endsAt), previousStart, link });
  }
  return bookings.sort((a, b) => a.start - b.start);
}

export const overlap = (a: { start: number; end: number }, b: { start: number; end: number }) =>
  a.start < b.end && b.start < a.end;

export const isRunning = ({ start, end, status }: Booking, now: number) =>
  start <= now && now < end && status !== 'cancelled' && status !== 'missed';

export function isUnseenChange(booking: Booking, seenVersions: Record<string, number>, now: number) {
  const { id, version, changedBy, status, end } = booking;
  const matters = end > now && (isOpen(status) || status === 'cancelled');
  return changedBy === 'facility' && matters && version > (seenVersions[id] ?? 0);
}

/** What the top of the Appointments screen says, across all links. */
export function outlook(bookings: Booking[], now: number) {
  const next = nextAppointment(bookings, now);
  const nextStart = next?.start ?? Infinity;
  const calledOff = bookings.flatMap((booking) => {
    const { status, changedBy, movedBy, start, end, previousStart = 0 } = booking;
    if (status === 'cancelled')
      return changedBy === 'facility' && end > now && start <= nextStart ? [{ booking, was: start }] : [];
    return movedBy === 'facility' && previousStart > now && previousStart < nextStart
      ? [{ booking, was: previousStart }]
      : [];
  });
  return {
    next,
    running: bookings.filter((booking) => isRunning(booking, now)),
    calledOff: calledOff.sort((a, b) => a.was - b.was),
  };
}

/** The next instant at which something on screen changes by itself: a deadline, a start or an end. */
export function nextTurningPoint(bookings: Booking[], now: number) {
  let soonest = Infinity;
  for (const { start, end, actions } of bookings) {
    for (const point of [start, end, ...Object.values(actions).map(({ closesAt }) => Date.parse(closesAt))]) {
      if (point > now && point < soonest) soonest = point;
    }
  }
  return soonest;
}
