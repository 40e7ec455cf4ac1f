import { GERMAN_ZONE } from '@rehab-sport/contract';
import { DateTime } from 'luxon';

const midnight = (date: string, daysLater = 0) =>
  DateTime.fromISO(date, { zone: GERMAN_ZONE }).plus({ days: daysLater }).toJSDate().toISOString();

/** The listings' filter for German calendar days, the last one included. */
export const onDays = (first: string, last = first) => ({ from: midnight(first), to: midnight(last, 1) });

export const byStart = (a: { startsAt: string }, b: { startsAt: string }) => a.startsAt.localeCompare(b.startsAt);
