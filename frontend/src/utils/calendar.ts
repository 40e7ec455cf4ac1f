// A day is a YYYY-MM-DD string, and a week is its Monday. Only `weekOf` and `weekBounds` depend on the device's zone.
import { addDays, dateIn, GERMAN_ZONE, germanDate, inGermany } from '@rehab-sport/contract';
import { DateTime } from 'luxon';
import { remembered } from './remembered';

/** From 0 for Monday. */
export const weekdayIndex = (day: string) => (new Date(day).getUTCDay() + 6) % 7;

export const mondayOf = (day: string) => addDays(day, -weekdayIndex(day));

export const daysOfWeek = (week: string) => [0, 1, 2, 3, 4, 5, 6].map((days) => addDays(week, days));

// Asking a zone is slow on a phone, and every row and week asks the same several times.
const offsetAt = remembered((instant: number, zone: string) => DateTime.fromMillis(instant, { zone }).offset);
const startOfDay = remembered((day: string, zone: string) => DateTime.fromISO(day, { zone }).toMillis());

export const weekNumber = (week: string) => DateTime.fromISO(week, { zone: 'utc' }).weekNumber;

export const weekOf = remembered((instant: number, zone: string) => mondayOf(dateIn(zone, instant)));

export const germanDayEnd = (day: string) => startOfDay(addDays(day, 1), GERMAN_ZONE);

export const weekBounds = (week: string, zone: string) => ({
  from: startOfDay(week, zone),
  to: startOfDay(addDays(week, 7), zone),
});

export const germanDay = remembered(germanDate);

export const germanClock = remembered((instant: number) => inGermany(instant).toISOTime()?.slice(0, 5) ?? '');

export const differsFromGermanTime = (instant: number, zone: string) =>
  offsetAt(instant, zone) !== offsetAt(instant, GERMAN_ZONE);
