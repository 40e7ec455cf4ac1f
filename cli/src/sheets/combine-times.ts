import { germanDate } from '@rehab-sport/contract';
import { CellFault } from './cells';
import type { RowReading } from './read-row';
import { asEnd, instantOn, readTimes, readTimeSpan, showDate } from './times';

export const OTHER_END = 'is not the end that stands with the start';

export function readEnd(text: string, startDay: string | undefined) {
  const { day, start: time, end } = readTimes(text);
  if (end) throw new CellFault('must be one time, not a range');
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
