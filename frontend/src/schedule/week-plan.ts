import { isOpen } from '@rehab-sport/contract';
import { addDays, germanDay, weekBounds, weekOf, withNeighbours } from '@/utils/calendar';
import { type Booking, overlap, samePerson } from './bookings';

export interface WeekEntry {
  /** A `pointer` stands at a moved appointment's old time. */
  kind: 'booking' | 'pointer';
  at: number;
  booking: Booking;
  overlaps: boolean;
}

export interface WeekDay {
  day: string;
  entries: WeekEntry[];
}

const clash = (a: Booking, b: Booking) =>
  a !== b && overlap(a, b) && isOpen(a.status) && isOpen(b.status) && samePerson(a, b);

export const throughLink = (bookings: Booking[], linkId: string | undefined) =>
  linkId ? bookings.filter(({ link }) => link.id === linkId) : bookings;

/** The week is the device's, and its headings are German dates. Overlaps count across links, whatever the filter. */
export function weekPlan(bookings: Booking[], week: string, zone: string, linkId?: string): WeekDay[] {
  const { from, to } = weekBounds(week, zone);
  const nearby = bookings.filter(({ start, end }) => end > from && start < to + (to - from));
  const entries: WeekEntry[] = [];
  for (const booking of throughLink(bookings, linkId)) {
    const { start, previousStart = NaN, status } = booking;
    if (start >= from && start < to) {
      entries.push({ kind: 'booking', at: start, booking, overlaps: nearby.some((other) => clash(booking, other)) });
    }
    if (previousStart >= from && previousStart < to && previousStart !== start && status !== 'cancelled') {
      entries.push({ kind: 'pointer', at: previousStart, booking, overlaps: false });
    }
  }

  const days: WeekDay[] = [];
  for (const entry of entries.sort((a, b) => a.at - b.at)) {
    const day = germanDay(entry.at);
    if (days.at(-1)?.day !== day) days.push({ day, entries: [] });
    days.at(-1)?.entries.push(entry);
  }
  return days;
}

/** The days of this week and its neighbours that get a dot. Abroad, a German date outside its week marks that week's edge. */
export function daysWithAppointments(bookings: Booking[], week: string, zone: string) {
  const marked = new Set<string>();
  for (const monday of withNeighbours(week)) {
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
