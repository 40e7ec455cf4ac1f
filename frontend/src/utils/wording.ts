// Dates as people say them, always in German time. Names come from the translations, since Hermes's Intl is partial.
import { addDays, daysBetween, HOUR_MS, MINUTE_MS } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { germanClock, germanDay, weekdayIndex } from './calendar';

const COUNTDOWN_FROM_MS = 12 * HOUR_MS;

const [WEEKDAYS, SHORT_WEEKDAYS, MONTHS, SHORT_MONTHS] = [
  t('time.weekdays').split(' '),
  t('time.shortWeekdays').split(' '),
  t('time.months').split(' '),
  t('time.shortMonths').split(' '),
];

const yearOf = (day: string) => day.slice(0, 4);
const dayNumber = (day: string) => t('time.dayNumber', { day: Number(day.slice(8)) });
const monthOf = (day: string, names = MONTHS) => names[Number(day.slice(5, 7)) - 1];
const dayAndMonth = (day: string, months = MONTHS) => `${dayNumber(day)} ${monthOf(day, months)}`;

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);
export const joined = (parts: (string | false | null | undefined)[], separator = ' · ') =>
  parts.filter(Boolean).join(separator);

/** "Helga, Otto and Werner" */
export const listed = (names: string[]) => joined([names.slice(0, -1).join(', '), names.at(-1)], ` ${t('week.and')} `);

export const shortWeekday = (day: string) => SHORT_WEEKDAYS[weekdayIndex(day)] ?? '';

/** "8 June 2027" */
export const fullDate = (day: string) => `${dayAndMonth(day)} ${yearOf(day)}`;

/** "June 2027" */
export const monthName = (day: string) => `${monthOf(day)} ${yearOf(day)}`;

const dateNear = (day: string, now: number, months = MONTHS) =>
  joined([dayAndMonth(day, months), yearOf(day) !== yearOf(germanDay(now)) && yearOf(day)], ' ');

/** "Tuesday 8 June", with the year if it is another. */
export const longDay = (day: string, now: number) =>
  t('time.weekdayDate', { weekday: WEEKDAYS[weekdayIndex(day)], date: dateNear(day, now) });

/** "Tue 8 June" */
export const shortDay = (day: string, now: number) =>
  t('time.weekdayDate', { weekday: shortWeekday(day), date: dateNear(day, now) });

export function nearDay(day: string, now: number) {
  const word = (['time.yesterday', 'time.today', 'time.tomorrow'] as const)[daysBetween(germanDay(now), day) + 1];
  return word && t(word);
}

/** "Today, 8 June" or "Friday 11 June" */
export function dayHeadline(day: string, now: number) {
  const near = nearDay(day, now);
  return near ? `${capitalised(near)}, ${dateNear(day, now)}` : longDay(day, now);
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
export function weekRange(week: string, now: number, namesOfTwoMonths = MONTHS) {
  const sunday = addDays(week, 6);
  return monthOf(week) === monthOf(sunday)
    ? `${dayNumber(week)} – ${dateNear(sunday, now)}`
    : `${dayAndMonth(week, namesOfTwoMonths)} – ${dateNear(sunday, now, namesOfTwoMonths)}`;
}

/** "27 Sep – 3 Oct", which fits one line between two arrows. */
export const shortWeekRange = (week: string, now: number) => weekRange(week, now, SHORT_MONTHS);

/** "08:42", with the date when that is not today. If `brief`, the date then stands alone. */
export function updatedAt(instant: number, now: number, brief: boolean) {
  const day = germanDay(instant);
  if (day === germanDay(now)) return germanClock(instant);
  return brief ? dayAndMonth(day, SHORT_MONTHS) : shortMoment(instant, now);
}
