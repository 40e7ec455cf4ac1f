import { addDays } from '@rehab-sport/contract';
import { DateTime } from 'luxon';
import { onDays } from '../days';

/** `from` and `to` are German days, both included. What has begun by `now` is no part of it. */
export function periodOf(from: string, to: string, now: string) {
  const { from: opens, to: closes } = onDays(from, to);
  const weeks = [];
  for (let monday = addDays(from, 1 - DateTime.fromISO(from).weekday); monday <= to; monday = addDays(monday, 7)) {
    weeks.push({ monday, week: DateTime.fromISO(monday, { locale: 'en' }).toFormat("kkkk-'W'WW") });
  }
  const isBefore = (instant: string) => instant < opens || instant <= now;
  return { from, to, now, weeks, isBefore, includes: (instant: string) => !isBefore(instant) && instant < closes };
}

export type Period = ReturnType<typeof periodOf>;
