import { GERMAN_ZONE } from '@rehab-sport/contract';
import { DateTime } from 'luxon';
import { addDays } from '../sheets/times';

const startOfDay = (day: string) => DateTime.fromISO(day, { zone: GERMAN_ZONE }).toJSDate().toISOString();

/** `from` and `to` are German days, both included. What has begun by `now` is no part of it. */
export function periodOf(from: string, to: string, now: string) {
  const [opens, closes] = [startOfDay(from), startOfDay(addDays(to, 1))];
  const weeks = [];
  for (let monday = addDays(from, 1 - DateTime.fromISO(from).weekday); monday <= to; monday = addDays(monday, 7)) {
    weeks.push({ monday, week: DateTime.fromISO(monday, { locale: 'en' }).toFormat("kkkk-'W'WW") });
  }
  const isBefore = (instant: string) => instant < opens || instant <= now;
  return { from, to, now, weeks, isBefore, includes: (instant: string) => !isBefore(instant) && instant < closes };
}

export type Period = ReturnType<typeof periodOf>;
