import { germanDate, showDate } from '@rehab-sport/contract';
import { CellFault } from './cells';
import type { RowReading } from './read-row';
import { asEnd, instantOn, readTimes, readTimeSpan } from './times';

const OTHER_END = 'is not the end that stands with the start';
const NO_RANGE = 'must be one time, not a range';

export function readEnd(text: string, startDay: string | undefined) {
  const { day, start: time, end } = readTimes(text);
  if (end) throw new CellFault(NO_RANGE);
  if (day) return instantOn(day, time);
  if (!startDay) throw new CellFault('needs a date');
  return instantOn(startDay, asEnd(time));
}

/** Turns the date, start and end cells into the record's two instants. */
export function combineTimes(row: RowReading) {
  const [day, start, end] = ['day', 'startsAt', 'endsAt'].map((field) => row.take(field));
  if (row.isFaulty('day') || row.isFaulty('startsAt')) return;
  if (day && !start) row.faults.push({ field: 'startsAt', cause: 'is needed where a date is given' });

  const span = row.attempt('startsAt', start, (text) => {
    const read = { ...readTimeSpan(text, day), day: readTimes(text).day ?? day };
    if (day && read.day !== day && germanDate(Date.parse(read.startsAt)) !== day)
      throw new CellFault(`is not on ${showDate(day)}, the date of its row`);
    return read;
  });
  if (row.isFaulty('startsAt')) return;

  const endsAt = row.attempt('endsAt', end, (text) => {
    const instant = readEnd(text, span?.day);
    if (span?.endsAt && span.endsAt !== instant) throw new CellFault(OTHER_END);
    return instant;
  });
  Object.assign(row.fields, { startsAt: span?.startsAt, endsAt: endsAt ?? span?.endsAt });
}

function readWeeklyTimes(text: string) {
  const { day, start, end } = readTimes(text);
  if (day || start.zone) throw new CellFault('must be a time of day, without a date or an offset');
  return { start, end };
}

/** Turns a timetable's start and end cells into two times of day. */
export function combineWeeklyTimes(row: RowReading) {
  const times = row.attempt('startsAt', row.take('startsAt'), readWeeklyTimes);
  const endOfRange = times?.end && asEnd(times.end).clock;
  const ownEnd = row.attempt('endsAt', row.take('endsAt'), (text) => {
    const { start: time, end } = readWeeklyTimes(text);
    if (end) throw new CellFault(NO_RANGE);
    if (endOfRange && endOfRange !== asEnd(time).clock) throw new CellFault(OTHER_END);
    return asEnd(time).clock;
  });
  const [startsAt, endsAt] = [times?.start.clock, ownEnd ?? endOfRange];
  if (startsAt && endsAt && endsAt <= startsAt) row.faults.push({ field: 'endsAt', cause: 'must be after the start' });
  Object.assign(row.fields, { startsAt, endsAt });
}
