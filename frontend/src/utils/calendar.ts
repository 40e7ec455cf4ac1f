// A day is a YYYY-MM-DD string, and a week is its Monday. Only `weekOf` and `weekBounds` depend on the device's zone.
import { DAY_MS, inGermany, MINUTE_MS } from '@rehab-sport/contract';
import { DateTime } from 'luxon';

export const addDays = (day: string, days: number) =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

/** From 0 for Monday. */
export const weekdayIndex = (day: string) => (new Date(day).getUTCDay() + 6) % 7;

export const mondayOf = (day: string) => addDays(day, -weekdayIndex(day));

export const daysOfWeek = (week: string) => [0, 1, 2, 3, 4, 5, 6].map((days) => addDays(week, days));

export const weekNumber = (week: string) => DateTime.fromISO(week, { zone: 'utc' }).weekNumber;

const wallClock = (instant: number, offsetMinutes: number) =>
  new Date(instant + offsetMinutes * MINUTE_MS).toISOString();

export function weekOf(instant: number, zone: string) {
  return mondayOf(wallClock(instant, DateTime.fromMillis(instant, { zone }).offset).slice(0, 10));
}

export function weekBounds(week: string, zone: string) {
  const startOf = (day: string) => DateTime.fromISO(day, { zone }).toMillis();
  return { from: startOf(week), to: startOf(addDays(week, 7)) };
}

const germanOffsets = new Map<number, number>();

/** Asking the zone is slow on a phone, and every row asks several times. */
function germanOffset(instant: number) {
  const offset = germanOffsets.get(instant) ?? inGermany(instant).offset;
  germanOffsets.set(instant, offset);
  return offset;
}

export const germanDay = (instant: number) => wallClock(instant, germanOffset(instant)).slice(0, 10);

export const germanClock = (instant: number) => wallClock(instant, germanOffset(instant)).slice(11, 16);

export const differsFromGermanTime = (instant: number, zone: string) =>
  DateTime.fromMillis(instant, { zone }).offset !== germanOffset(instant);
