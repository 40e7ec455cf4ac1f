import { type Slot, SLOT_DETAILS } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { germanClock, germanDay, weekOf } from '@/utils/calendar';
import type { Booking } from './bookings';

export const TIMES_OF_DAY = ['all', 'morning', 'afternoon', 'evening'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

export const timesOf = ({ startsAt, endsAt }: Slot) => ({ start: Date.parse(startsAt), end: Date.parse(endsAt) });

function timeOfDay(start: number): TimeOfDay {
  const clock = germanClock(start);
  if (clock < '12:00') return 'morning';
  return clock < '17:00' ? 'afternoon' : 'evening';
}

/** By week, then by day, in the order of the slots. */
export function offersByWeek(slots: Slot[], time: TimeOfDay, zone: string) {
  const weeks = new Map<string, Map<string, Slot[]>>();
  for (const slot of slots) {
    const { start } = timesOf(slot);
    if (time !== 'all' && timeOfDay(start) !== time) continue;
    const [week, day] = [weekOf(start, zone), germanDay(start)];
    const days = weeks.get(week) ?? new Map<string, Slot[]>();
    weeks.set(week, days.set(day, [...(days.get(day) ?? []), slot]));
  }
  return weeks;
}

/** Of `weeks`, which are in order. Between two that are equally near, the later wins. */
export function nearestWeek(weeks: string[], wanted: string) {
  const distance = (week: string) => Math.abs(Date.parse(week) - Date.parse(wanted));
  return weeks.reduce((best, week) => (distance(week) <= distance(best) ? week : best), weeks[0] ?? wanted);
}

/** All that she agrees to when she chooses a slot. */
export const detailsOf = (slot: Slot) => Object.fromEntries(SLOT_DETAILS.map((key) => [key, slot[key]]));

export const sameDetails = (a: Slot, b: Slot) => SLOT_DETAILS.every((key) => a[key] === b[key]);

export const elsewhereText = ({ locationAddress }: Slot, booking: Booking) =>
  locationAddress !== booking.locationAddress && t('offers.elsewhere', { address: locationAddress });
