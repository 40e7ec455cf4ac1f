import { addDays, isOpen } from '@rehab-sport/contract';
import { germanDay, weekBounds, weekOf } from '@/utils/calendar';
import { type Booking, overlap, type Remembered, samePerson } from './bookings';
import { isStillBooked, lostTime, type Step } from './last-seen';

/** A `pointer` stands at a time that she counted on, and says what became of it. */
export type WeekEntry =
  { kind: 'booking'; at: number; booking: Booking; overlaps: boolean } | { kind: 'pointer'; at: number; step: Step };

export interface WeekDay {
  day: string;
  entries: WeekEntry[];
}

export interface Filter {
  facilityId?: string;
  person?: string;
}

export const filtered = <Shown extends Remembered>(appointments: Shown[], { facilityId, person }: Filter) =>
  appointments.filter(
    ({ link }) => (!facilityId || link.facility.id === facilityId) && (!person || link.person === person),
  );

const clash = (a: Booking, b: Booking) =>
  a !== b && overlap(a, b) && isOpen(a.status) && isOpen(b.status) && samePerson(a, b);

/** On the same day, the appointment's own row says it all. */
const needsPointer = ({ kind, was, appointment }: Step) =>
  kind === 'removed' || germanDay(was) !== germanDay(appointment.start);

/** The week is the device's, and its headings are German dates. Overlaps count across links, whatever the filter. */
export function weekPlan(
  bookings: Booking[],
  week: string,
  zone: string,
  { filter = {}, removed = [] }: { filter?: Filter; removed?: Remembered[] } = {},
): WeekDay[] {
  const { from, to } = weekBounds(week, zone);
  const entries: WeekEntry[] = [];
  for (const booking of filtered(bookings, filter)) {
    const at = booking.start;
    if (at >= from && at < to)
      entries.push({ kind: 'booking', at, booking, overlaps: bookings.some((other) => clash(booking, other)) });
  }
  for (const step of filtered([...bookings, ...removed], filter).map(lostTime)) {
    if (step && step.was >= from && step.was < to && needsPointer(step) && !isStillBooked(step, bookings))
      entries.push({ kind: 'pointer', at: step.was, step });
  }

  const days: WeekDay[] = [];
  for (const entry of entries.sort((a, b) => a.at - b.at)) {
    const day = germanDay(entry.at);
    if (days.at(-1)?.day !== day) days.push({ day, entries: [] });
    days.at(-1)?.entries.push(entry);
  }
  return days;
}

/** The days before today, as long as a coming appointment follows them in their week. */
export function daysToFold(days: WeekDay[], now: number) {
  const isComing = (entry: WeekEntry) => entry.kind === 'booking' && entry.booking.end > now;
  return days.some(({ entries }) => entries.some(isComing))
    ? days.filter(({ day, entries }) => day < germanDay(now) && !entries.some(isComing))
    : [];
}

/** The days of this week and its neighbours that get a dot. Abroad, a German date outside its week marks that week's edge. */
export function daysWithAppointments(bookings: Booking[], week: string, zone: string) {
  const marked = new Set<string>();
  for (const monday of [addDays(week, -7), week, addDays(week, 7)]) {
    const { from, to } = weekBounds(monday, zone);
    const sunday = addDays(monday, 6);
    for (const { start, status } of bookings) {
      if (start < from || start >= to || status === 'cancelled') continue;
      const day = germanDay(start);
      marked.add(day < monday ? monday : day > sunday ? sunday : day);
    }
  }
  return marked;
}

export function nextWeekWithAppointment(bookings: Booking[], week: string, zone: string) {
  const { to } = weekBounds(week, zone);
  const later = bookings.filter(({ start }) => start >= to);
  const first = later.find(({ status }) => status !== 'cancelled') ?? later[0];
  return first && weekOf(first.start, zone);
}
