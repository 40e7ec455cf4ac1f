import { GERMAN_ZONE, germanDate, showDate } from '@rehab-sport/contract';
import { DateTime } from 'luxon';
import { CellFault, tidy, unguarded } from './cells';
import { findMonth, findWeekday, WEEKDAY_WORDS } from './words';

/** A plan repeats the same few thousand times, and zone arithmetic is slow. */
export function remembering<Result>(compute: (text: string) => Result) {
  const known = new Map<string, Result>();
  return (text: string) => {
    const result = known.get(text) ?? compute(text);
    known.set(text, result);
    return result;
  };
}

export const dayOf = remembering((instant) => germanDate(Date.parse(instant)));

/** Year, month and day. */
function dateParts(text: string) {
  const yearFirst = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)$/.exec(text) ?? /^(20\d\d)(\d\d)(\d\d)$/.exec(text);
  if (yearFirst) return yearFirst.slice(1).map(Number);

  const yearLast = /^(\d\d?)([./-]) ?(\d\d?)\2 ?(\d{4}|\d\d)$/.exec(text);
  if (yearLast) {
    const [first, second, year] = [Number(yearLast[1]), Number(yearLast[3]), Number(yearLast[4])];
    if (yearLast[2] === '.' || first > 12 || first === second) return [year, second, first];
    if (second > 12) return [year, first, second];
    throw new CellFault('could be day/month or month/day; write it as 31.12.2027 or 2027-12-31');
  }

  const named =
    /^(?<day>\d\d?)[. -]*(?<month>\p{L}+)[., -]*(?<year>\d{4}|\d\d)$/u.exec(text) ??
    /^(?<month>\p{L}+)\.? (?<day>\d\d?),? (?<year>\d{4}|\d\d)$/u.exec(text);
  const { year, month = '', day } = named?.groups ?? {};
  return [year, findMonth(month), day].map(Number);
}

function splitOffWeekday(text: string) {
  for (const place of [/^(\p{L}+)[., ]+(?:de[nr] )?/u, /[, ] ?\(?(\p{L}+)\.?\)?$/u]) {
    const weekday = findWeekday(place.exec(text)?.[1] ?? '');
    if (weekday) return { weekday, rest: text.replace(place, '') };
  }
  return { rest: text };
}

/** As YYYY-MM-DD. A spreadsheet may add a weekday, or midnight. */
export const readDate = remembering((text) => {
  const { weekday, rest } = splitOffWeekday(unguarded(tidy(text)));
  const parts = dateParts(rest.replace(/[ T]0?0:00(:00(\.0+)?)?Z?$/, ''));
  const [year = NaN, month = NaN, day = NaN] = parts;
  const date = parts.some(Number.isNaN) ? undefined : DateTime.utc(year < 100 ? 2000 + year : year, month, day);
  if (!date?.isValid) throw new CellFault('is not a date such as 31.12.2027 or 2027-12-31');
  if (weekday && Number(weekday) !== date.weekday) {
    const [named, actual] = [weekday, date.weekday].map((number) => WEEKDAY_WORDS[number]?.[0]);
    throw new CellFault(`says ${named}, but ${showDate(date.toISODate())} is a ${actual}`);
  }
  return date.toISODate();
});

const CLOCK = String.raw`\d\d?(?:[:.]\d\d(?::\d\d(?:[.,]\d+)?)?)?(?:\s*(?:uhr|h|[ap]\.?m\.?))?`;
const ZONE = String.raw`Z|UTC|\+[01]\d(?::?[0-5]\d)?`;
const TYPED_TIMES = new RegExp(
  String.raw`^(?:(?<day>.*?[\d)]),?(?:T|\s+))??(?:um |von |ab )?(?<start>${CLOCK})\s*(?<startZone>${ZONE})?` +
    String.raw`(?:\s*(?:[-–—−]|bis|to)\s*(?<end>${CLOCK})\s*(?<endZone>${ZONE})?)?$`,
  'i',
);
/** The one form in which a minus is an offset. Anywhere else it means "until". */
const WEST_OF_GREENWICH = /^(?<day>[\d-]+)T(?<start>[\d:.,]+)(?<startZone>-(?:0\d|1[0-2])(?::?[03]0)?)$/i;
const [START_OF_DAY, END_OF_DAY] = ['00:00:00.000', '24:00:00.000'];

const notATime = () =>
  new CellFault('is not a time such as 9:30 or 9:30-10:15, or a date and time such as 31.12.2027 9:30');

const halfOfDay = (clock: string) => /[ap](?=\.?m)/i.exec(clock)?.[0].toLowerCase();

function readClock(text: string, half = halfOfDay(text)) {
  const [hours, minutes = '00', seconds = '00', fraction = ''] = text.match(/\d+/g) ?? [];
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const clock = `${String(hour).padStart(2, '0')}:${minutes}:${seconds}.${fraction.padEnd(3, '0').slice(0, 3)}`;
  const contradictsHalf = Number(hours) > 12 && hour !== Number(hours);
  if (clock > END_OF_DAY || minutes > '59' || seconds > '59' || contradictsHalf) throw notATime();
  return clock;
}

export interface TimeOfDay {
  /** HH:mm:ss.SSS, which compares as text. */
  clock: string;
  /** Without one, it is German time. */
  zone?: string;
}

/** A time or a range of two, with or without a date before it. */
export const readTimes = remembering((cell): { day?: string; start: TimeOfDay; end?: TimeOfDay } => {
  const text = unguarded(tidy(cell));
  const { day, start, end, startZone, endZone } =
    (WEST_OF_GREENWICH.exec(text) ?? TYPED_TIMES.exec(text))?.groups ?? {};
  if (!start) throw notATime();
  const times = { day: day && readDate(day), start: { clock: readClock(start), zone: startZone ?? endZone } };
  if (!end) return times;

  // In "2:00-2:45 pm" the end speaks for both, and in "11:30-12:15 pm" it does not.
  const inSameHalf = readClock(start, halfOfDay(start) ?? halfOfDay(end));
  if (inSameHalf < readClock(end)) times.start.clock = inSameHalf;
  return { ...times, end: { clock: readClock(end), zone: endZone ?? startZone } };
});

const inGermanTime = remembering((local) => {
  const moment = DateTime.fromISO(local, { zone: GERMAN_ZONE });
  if (!local.endsWith(END_OF_DAY) && moment.toISO({ includeOffset: false }) !== local)
    throw new CellFault('does not exist on that day: the clocks skip this hour');
  if (moment.getPossibleOffsets().length > 1) {
    throw new CellFault(
      'occurs twice on that day, as the clocks go back; add +02:00 for the first or +01:00 for the second',
    );
  }
  return moment.toJSDate().toISOString();
});

const withOffset = remembering((text) => DateTime.fromISO(text).toJSDate().toISOString());

export const instantOn = (day: string, { clock, zone }: TimeOfDay) =>
  zone ? withOffset(`${day}T${clock}${zone.replace(/utc|z/i, 'Z')}`) : inGermanTime(`${day}T${clock}`);

/** A spreadsheet shows 24:00 as 00:00. */
export const asEnd = (time: TimeOfDay) => (time.clock === START_OF_DAY ? { ...time, clock: END_OF_DAY } : time);

/** A start, or a start and an end, as ISO instants. `onDay` serves where the text has no date. */
export function readTimeSpan(text: string, onDay?: string): { startsAt: string; endsAt?: string } {
  const { day = onDay, start, end } = readTimes(text);
  if (!day) throw new CellFault('needs a date');
  const startsAt = instantOn(day, start);
  if (!end) return { startsAt };
  const endsAt = instantOn(day, asEnd(end));
  if (endsAt <= startsAt) throw new CellFault('must end after it starts');
  return { startsAt, endsAt };
}
