import { GERMAN_ZONE } from '@rehab-sport/contract';
import { DateTime } from 'luxon';
import { CellFault } from './cells';

const WEEKDAY = /^(mo|di|mi|do|fr|sa|so|tu|we|th|su)[a-z]*\.?,?\s+/i;
const CLOCK = /^(\d{1,2})(?:[:.](\d\d)(?::(\d\d)(?:[.,](\d{1,3})\d*)?)?\s*(?:uhr|h|([ap])\.?m\.?)?|\s*uhr)$/i;
const DAY_AND_CLOCK = /^(.*\d),?[ T]\s*(\d{1,2}(?:[:.]\d\d|\s*uhr).*?)\s*(Z|UTC|[+-][01]\d(?::?[0-5]\d)?)?$/i;
const MONTH_NAME_FORMATS = ['d. MMMM y', 'd. MMM y', 'd MMMM y', 'd MMM y', 'd-MMM-y', 'MMMM d, y', 'MMM d, y'];

/** A plan repeats the same few thousand times, and zone arithmetic is slow. */
export function remembering<Result>(compute: (text: string) => Result) {
  const known = new Map<string, Result>();
  return (text: string) => {
    const result = known.get(text) ?? compute(text);
    known.set(text, result);
    return result;
  };
}

function dateParts(text: string): number[] | undefined {
  const yearFirst = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ?? /^(20\d\d)(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return yearFirst.slice(1).map(Number);

  const yearLast = /^(\d\d?)([./-]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/.exec(text);
  if (yearLast) {
    const [first, second, year] = [Number(yearLast[1]), Number(yearLast[3]), Number(yearLast[4])];
    if (yearLast[2] === '.' || first > 12 || first === second) return [year, second, first];
    if (second > 12) return [year, first, second];
    throw new CellFault('could be day/month or month/day; write it as 31.12.2027 or 2027-12-31');
  }

  const named = ['de', 'en']
    .flatMap((locale) => MONTH_NAME_FORMATS.map((format) => DateTime.fromFormat(text, format, { locale })))
    .find(({ isValid }) => isValid);
  return named && [named.year, named.month, named.day];
}

/** As YYYY-MM-DD. A spreadsheet may add a weekday before, or midnight after. */
export const readDate = remembering((text) => {
  const [year = NaN, month = NaN, day = NaN] =
    dateParts(text.replace(WEEKDAY, '').replace(/[ T]0?0:00(:00(\.0+)?)?Z?$/, '')) ?? [];
  const date = Number.isNaN(year) ? null : DateTime.utc(year < 100 ? 2000 + year : year, month, day).toISODate();
  if (!date) throw new CellFault('is not a date such as 31.12.2027 or 2027-12-31');
  return date;
});

export const isClockTime = (text: string) => CLOCK.test(text);

function readClock(text: string) {
  const [, hours = '', minutes = '00', seconds = '00', fraction = '', half] = CLOCK.exec(text) ?? [];
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  if (!hours || Number(hours) > 23 || minutes > '59' || seconds > '59')
    throw new CellFault('is not a time such as 9:30');
  return `${String(hour).padStart(2, '0')}:${minutes}:${seconds}.${fraction.padEnd(3, '0')}`;
}

/** A date with a time, as an ISO instant. Without a zone it is German time. */
export const readInstant = remembering((text) => {
  const [, day, clock, zone] = DAY_AND_CLOCK.exec(text) ?? [];
  if (!day || !clock) throw new CellFault('is not a time such as 9:30, or a date and time such as 31.12.2027 9:30');
  const local = `${readDate(day)}T${readClock(clock)}`;
  const moment = DateTime.fromISO(local + (zone ?? '').replace(/utc|z/i, 'Z'), { zone: GERMAN_ZONE });
  if (!zone && moment.toISO({ includeOffset: false }) !== local)
    throw new CellFault('does not exist on that day: the clocks skip this hour');
  if (!zone && moment.getPossibleOffsets().length > 1) {
    throw new CellFault(
      'occurs twice on that day, as the clocks go back; add +02:00 for the first or +01:00 for the second',
    );
  }
  return moment.toJSDate().toISOString();
});
