// Dates as people say them, always in German time. Names come from the translations, since Hermes's Intl is partial.
import { daysBetween, HOUR_MS, MINUTE_MS } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { addDays, germanClock, germanDay, weekdayIndex } from './calendar';

const COUNTDOWN_FROM_MS = 12 * HOUR_MS;

const [WEEKDAYS, SHORT_WEEKDAYS, MONTHS] = [
  t('time.weekdays').split(' '),
  t('time.shortWeekdays').split(' '),
  t('time.months').split(' '),
];

const yearOf = (day: string) => day.slice(0, 4);
const dayNumber = (day: string) => t('time.dayNumber', { day: Number(day.slice(8)) });
const dayAndMonth = (day: string) => `${dayNumber(day)} ${MONTHS[Number(day.slice(5, 7)) - 1]}`;

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
export const joined = (parts: (string | false | null | undefined)[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);
export const shortWeekday = (day: string) => SHORT_WEEKDAYS[weekdayIndex(day)] ?? '';

/** "8 June 2027" */
export const fullDate = (day: string) => `${dayAndMonth(day)} ${yearOf(day)}`;

const dateNear = (day: string, now: number) =>
  yearOf(day) === yearOf(germanDay(now)) ? dayAndMonth(day) : fullDate(day);

/** "Tuesday 8 June", with the year if it is another. */
export const longDay = (day: string, now: number) =>
  t('time.weekdayDate', { weekday: WEEKDAYS[weekdayIndex(day)], date: dateNear(day, now) });

const shortDay = (day: string, now: number) =>
  t('time.weekdayDate', { weekday: shortWeekday(day), date: dateNear(day, now) });

export function nearDay(day: string, now: number) {
  const word = (['time.yesterday', 'time.today', 'time.tomorrow'] as const)[daysBetween(germanDay(now), day) + 1];
  return word && t(word);
}

/** "Tuesday 8 June, 10:00" */
export const longMoment = (instant: number, now: number) =>
  `${longDay(germanDay(instant), now)}, ${germanClock(instant)}`;

/** "Tue 8 June, 10:00" */
export const shortMoment = (instant: number, now: number) =>
  `${shortDay(germanDay(instant), now)}, ${germanClock(instant)}`;

/** "tomorrow, 10:00" or "Tue 8 June, 10:00" */
export function spokenMoment(instant: number, now: number) {
  const day = germanDay(instant);
  return `${nearDay(day, now) ?? shortDay(day, now)}, ${germanClock(instant)}`;
}

/** "today at 10:00" or "on Tue 8 June at 10:00" */
export function atMoment(instant: number, now: number) {
  const day = germanDay(instant);
  return t('time.dayAt', {
    day: nearDay(day, now) ?? t('time.onDay', { day: shortDay(day, now) }),
    clock: germanClock(instant),
  });
}

/** Rounded down, so that nobody thinks they have more time than they do. */
function countdown(ms: number) {
  if (ms >= COUNTDOWN_FROM_MS) return undefined;
  if (ms >= 2 * HOUR_MS) return t('time.inHours', { count: Math.floor(ms / HOUR_MS) });
  return t('time.inMinutes', { count: Math.ceil(ms / MINUTE_MS) });
}

/** "Today, 10:00 · in 2 h", "Tomorrow, 10:00" or "Thursday 10 June, 14:00" */
export function headline(start: number, now: number) {
  const near = nearDay(germanDay(start), now);
  return near
    ? joined([`${capitalised(near)}, ${germanClock(start)}`, countdown(start - now)])
    : longMoment(start, now);
}

/** "7 – 13 June" or "28 June – 4 July" */
export function weekRange(week: string, now: number) {
  const sunday = addDays(week, 6);
  const first = week.slice(0, 7) === sunday.slice(0, 7) ? dayNumber(week) : dayAndMonth(week);
  return `${first} – ${dateNear(sunday, now)}`;
}

/** "08:42", with the date when that is not today. */
export const updatedAt = (instant: number, now: number) =>
  germanDay(instant) === germanDay(now) ? germanClock(instant) : shortMoment(instant, now);
