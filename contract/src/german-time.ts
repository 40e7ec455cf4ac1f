import { DateTime } from 'luxon';

export const GERMAN_ZONE = 'Europe/Berlin';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const inGermany = (instant: number) => DateTime.fromMillis(instant, { zone: GERMAN_ZONE });

/** The German calendar date at an instant, as YYYY-MM-DD. */
export function germanDate(instant: number): string {
  const date = inGermany(instant).toISODate();
  if (date === null) throw new RangeError(`Not an instant: ${instant}`);
  return date;
}

/** Calendar days from one YYYY-MM-DD to another. Both parse as UTC midnight, so clock changes play no part. */
export const daysBetween = (from: string, to: string) => (Date.parse(to) - Date.parse(from)) / DAY_MS;
