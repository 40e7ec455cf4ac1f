// The three lists that a club keeps anyway.
import {
  count as countField,
  date as dateField,
  line,
  programmeRecord,
  slotRecord,
} from '@rehab-sport/contract/schemas';
import { z } from 'zod';
import { CellFault } from '../sheets/cells';
import { DETAIL_COLUMNS, LOCATION_COLUMN, OFFER_COLUMNS, PROGRAMME_COLUMNS } from '../sheets/columns';
import { combineWeeklyTimes } from '../sheets/combine-times';
import { column, date, type ListFormat, oneOf, ref, text } from '../sheets/list-format';
import { WEEKDAY_WORDS } from '../sheets/words';

const course = column('course', ref, ['Course', 'Kurs', 'Courses', 'Kurse'], ['Kursnummer', 'Kurs-Nr.']);
const place = {
  ...LOCATION_COLUMN,
  looseHeaders: [...LOCATION_COLUMN.looseHeaders, 'Übungsort', 'Sportstätte', 'Standort', 'Halle'],
};

const courseRow = slotRecord
  .pick({ title: true, locationAddress: true, bookedElsewhere: true, group: true, type: true })
  .extend({
    course: line(80).optional(),
    weekday: z.int(),
    // Times of day, as `TimeOfDay.clock`.
    startsAt: z.string(),
    endsAt: z.string(),
    trainerName: line(200),
    locationName: line(200),
    capacity: countField(0, 1000),
  });
export type CourseRow = z.output<typeof courseRow>;

/** A name must not be sent, not even beside a number. One short mark may stand there, as in "Nr. 52" or "TSV 52". */
function isNumberOfPerson(cell: string) {
  const words = cell.split(/[\s,()]/).filter((part) => !/\d/.test(part));
  return /\d/.test(cell) && /^(\p{L}{0,2}|\p{Lu}{3})$/u.test(words.join('').replace(/\P{L}/gu, ''));
}

const memberRow = programmeRecord.omit({ version: true, planned: true }).extend({
  ref: line(100).optional(),
  participantRef: line(80).refine(
    isNumberOfPerson,
    'must be a number, not a name; put the number alone under "Teilnehmer-Nr."',
  ),
  course: z.string().optional(),
});
export type MemberRow = z.output<typeof memberRow>;

const closureRow = z
  .object({
    from: dateField,
    to: dateField.optional(),
    note: slotRecord.shape.note,
    locationName: z.string().optional(),
  })
  .refine(({ from, to = from }) => to >= from, { path: ['to'], error: 'must not be before the first day' });
export type ClosureRow = z.output<typeof closureRow>;

/** Passed over, such a cell would close the whole facility for the sake of one course. */
function refuseNarrowing(): never {
  throw new CellFault('cannot narrow a closure, which holds for a place or for all; use `cancel-slot`');
}

export type ClubList = 'closures' | 'courses' | 'members';

export const CLUB_LISTS: ListFormat<ClubList>[] = [
  {
    kind: 'closures',
    columns: [
      column(
        'from',
        date,
        ['From', 'Von', 'Vom', 'Ab'],
        ['Datum von', 'Startdatum', 'Erster Tag', 'Datum', 'Date', 'Beginn', 'Start', 'Tag'],
      ),
      column(
        'to',
        date,
        ['To', 'Bis', 'Until'],
        ['Bis einschl.', 'Bis einschließlich', 'Datum bis', 'Enddatum', 'Letzter Tag', 'Ende', 'End'],
      ),
      column('note', text, ['Reason', 'Grund'], ['Anlass', 'Feiertag']),
      place,
      column('course', { ...text, read: refuseNarrowing }, course.headers, ['Gruppe', 'Übungsleitung', 'Uhrzeit']),
    ],
    needs: [['from']],
    schema: closureRow,
  },
  {
    kind: 'courses',
    columns: [
      ...DETAIL_COLUMNS.filter(({ field }) => field !== place.field),
      place,
      ...OFFER_COLUMNS,
      column('weekday', oneOf(WEEKDAY_WORDS, Number), ['Weekday', 'Wochentag'], ['Tag', 'Day']),
      // Last, so that "Kurs" means this and not the title.
      course,
    ],
    needs: [['course', 'group'], ['weekday'], ['startsAt'], ['trainerName'], ['locationName'], ['capacity']],
    combine: combineWeeklyTimes,
    schema: courseRow,
  },
  {
    kind: 'members',
    columns: [...PROGRAMME_COLUMNS, course],
    needs: [['participantRef'], ['prescriptionNo', 'ref'], ['course', 'group']],
    schema: memberRow,
  },
];
