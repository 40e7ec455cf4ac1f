import { expect, test } from 'vitest';
import { readDate, readTimeSpan } from '../src/sheets/times';

test.each([
  '14.06.2027',
  '14.6.27',
  '2027-06-14',
  '2027/6/14',
  '14/06/2027',
  '6/14/2027',
  'Mo, 14.06.2027',
  'Mo., 14.06.2027',
  'Montag, 14. Juni 2027',
  'Montag, den 14. Juni 2027',
  '14.06.2027 (Mo)',
  '14.06.2027, Montag',
  '14. Jun. 2027',
  '14.Juni 2027',
  '14-Jun-27',
  'June 14, 2027',
  '2027-06-14 00:00:00',
  '="14.06.2027"',
])('%s is 14 June', (text) => expect(readDate(text)).toBe('2027-06-14'));

test.each(['08. Mrz 27', '8. Mär. 2027', '8 Maerz 2027'])('%s is 8 March', (text) =>
  expect(readDate(text)).toBe('2027-03-08'),
);

test.each([
  ['03/04/2027', 'day/month or month/day'],
  ['30.02.2027', 'not a date'],
  ['46552', 'not a date'],
  ['8. Juno 2027', 'not a date'],
  ['Mo, 08.06.2027', 'says Monday, but 08.06.2027 is a Tuesday'],
  ['08.06.2027 (Fr)', 'says Friday, but 08.06.2027 is a Tuesday'],
])('%s is refused: %s', (text, cause) => expect(() => readDate(text)).toThrow(cause));

const instant = (minute) => minute && `2027-${minute}:00.000Z`;

test.each([
  ['08.06.2027 9:30', '06-08T07:30'],
  ['08.06.2027, 9.30 Uhr', '06-08T07:30'],
  ['08.06.2027 (Di) 10', '06-08T08:00'],
  ['8. Jun 27 um 10 Uhr', '06-08T08:00'],
  ['2027-01-08 5:30 PM', '01-08T16:30'],
  ['2027-06-08T09:30:00Z', '06-08T09:30'],
  ['2027-06-08T09:30-05:00', '06-08T14:30'],
  ['31.10.2027 02:30+01:00', '10-31T01:30'],
  ['10.06.2027 14:00-14:45', '06-10T12:00', '06-10T12:45'],
  ['10.06.2027 14.00 – 14.45 Uhr', '06-10T12:00', '06-10T12:45'],
  ['2027-06-10 09:00-10:00', '06-10T07:00', '06-10T08:00'],
  ['2027-06-10T14:00-14:45', '06-10T12:00', '06-10T12:45'],
  ['10.06.2027 9:00-10', '06-10T07:00', '06-10T08:00'],
  ['10.06.2027 von 9 bis 10 Uhr', '06-10T07:00', '06-10T08:00'],
  ['2027-06-10 2:00-2:45 pm', '06-10T12:00', '06-10T12:45'],
  ['2027-06-10 11:30-12:15 pm', '06-10T09:30', '06-10T10:15'],
  ['08.06.2027 23:00-24:00', '06-08T21:00', '06-08T22:00'],
  ['28.03.2027 23:00-0:00', '03-28T21:00', '03-28T22:00'],
])('%s starts at %s UTC', (text, start, end = undefined) =>
  expect(readTimeSpan(text)).toEqual({ startsAt: instant(start), endsAt: instant(end) }),
);

test.each([
  ['28.03.2027 02:30', 'skip'],
  ['31.10.2027 02:30', 'twice'],
  ['08.06.2027 25:00', 'not a time'],
  ['08.06.2027 24:01', 'not a time'],
  ['08.06.2027 14:00 am', 'not a time'],
  ['08.06.2027 10:00+99', 'not a time'],
  ['08.06.2027 10:00-1045', 'not a time'],
  ['08.06.2027 14:00-05:00', 'must end after it starts'],
  ['Mo, 08.06.2027 10:00', 'is a Tuesday'],
  ['08.06.2027', 'not a time'],
  ['10:00', 'needs a date'],
  ['von 10 bis 11 Uhr', 'needs a date'],
])('%s is refused: %s', (text, cause) => expect(() => readTimeSpan(text)).toThrow(cause));
