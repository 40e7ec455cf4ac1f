import { type Appointment, isOpen, nextAppointment, type RemovedAppointment } from '@rehab-sport/contract';
import { joined } from '@/utils/wording';
import type { NamedLink } from './people';

/** An appointment's times as numbers, and the link that it is seen through. */
interface Placement {
  start: number;
  end: number;
  link: NamedLink;
}

export type Booking = Appointment & Placement;

/** What has a history: a booking, or one that the facility has removed. */
export type Remembered = RemovedAppointment & Placement & Partial<Pick<Appointment, 'changedBy'>>;

type Owned = Pick<Booking, 'link'>;

export const whose = ({ link }: Owned) => link.whose;

/** "Werner · text", if the account has several people. */
export const withName = (owned: Owned, text: string) => joined([whose(owned), text]);

export const samePerson = (a: Owned, b: Owned) => a.link.person === b.link.person;

export const linkOf = (
  links: NamedLink[],
  { facilityId, participantRef }: { facilityId: string; participantRef: string },
) => links.find((link) => link.facility.id === facilityId && link.participantRef === participantRef);

/** By start, then by facility and name, however the list arrived. What no link leads to any more is left out. */
export function toBookings<Listed extends RemovedAppointment>(appointments: Listed[], links: NamedLink[]) {
  const bookings: (Listed & Placement)[] = [];
  for (const appointment of appointments) {
    const { startsAt, endsAt } = appointment;
    const link = linkOf(links, appointment);
    if (link) bookings.push({ ...appointment, start: Date.parse(startsAt), end: Date.parse(endsAt), link });
  }
  return bookings.sort((a, b) => a.start - b.start || (a.link.title + a.id < b.link.title + b.id ? -1 : 1));
}

export const overlap = (a: { start: number; end: number }, b: { start: number; end: number }) =>
  a.start < b.end && b.start < a.end;

export const isRunning = ({ start, end, status }: Booking, now: number) =>
  start <= now && now < end && status !== 'cancelled' && status !== 'missed';

const goTogether = (a: Booking, b: Booking) =>
  a.start === b.start && a.facilityId === b.facilityId && a.title === b.title && a.locationName === b.locationName;

/** The sessions under way, each with the appointments of all the account's people who are at it. */
export function runningTogether(bookings: Booking[], now: number) {
  const running = bookings.filter((booking) => isRunning(booking, now));
  return running
    .map((booking) => ({ booking, together: running.filter((other) => goTogether(booking, other)) }))
    .filter(({ booking, together }) => booking === together[0]);
}

/** The next appointment, of each of the account's people who is expected at that session. */
export function nextTogether(bookings: Booking[], now: number) {
  const next = nextAppointment(bookings, now);
  if (!next) return [];
  const expected = bookings.filter((booking) => goTogether(booking, next) && isOpen(booking.status));
  return expected.length > 0 ? expected : [next];
}

/** The next instant at which something on screen changes by itself: a deadline, a start or an end. */
export function nextTurningPoint(bookings: Booking[], now: number) {
  let soonest = Infinity;
  for (const { start, end, status, actions } of bookings) {
    // Only a replacement can be booked after the end.
    if (end <= now && status !== 'cancelled') continue;
    for (const point of [start, end, ...Object.values(actions).map(({ closesAt }) => Date.parse(closesAt))]) {
      if (point > now && point < soonest) soonest = point;
    }
  }
  return soonest;
}
