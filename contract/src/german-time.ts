import { DateTime } from 'luxon';

export const GERMAN_ZONE = 'Europe/Berlin';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const inGermany = (instant: number) => DateTime.fromMillis(instant, { zone: GERMAN_ZONE });

/** The calendar date in a zone at an instant, as YYYY-MM-DD. */
export function dateIn(zone: string, instant: number): string {
  const date = DateTime.fromMillis(instant, { zone }).toISODate();
  if (date === null) throw new RangeError(`Not an instant: ${instant}`);
  return date;
}

export const germanDate = (instant: number) => dateIn(GERMAN_ZONE, instant);

/** Calendar days from one YYYY-MM-DD to another. Both parse as UTC midnight, so clock changes play no part. */
export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/** YYYY-MM-DD as DD.MM.YYYY. */
export const showDate = (day: string) => day.split('-').reverse().join('.');
