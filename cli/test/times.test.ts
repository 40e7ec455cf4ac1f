import { expect, test } from 'vitest';
import { readCount } from '../src/sheets/cells';
import { readDate, readInstant } from '../src/sheets/times';

test.each([
  '14.06.2027',
  '14.6.27',
  '2027-06-14',
  '2027/6/14',
  '14/06/2027',
  '6/14/2027',
  'Mo, 14.06.2027',
  '14. Juni 2027',
  'June 14, 2027',
  '2027-06-14 00:00:00',
])('%s is 14 June', (text) => expect(readDate(text)).toBe('2027-06-14'));

test.each([
  ['03/04/2027', 'day/month or month/day'],
  ['30.02.2027', 'not a date'],
  ['46552', 'not a date'],
])('%s is refused: %s', (text, cause) => expect(() => readDate(text)).toThrow(cause));

test.each([
  ['08.06.2027 9:30', '2027-06-08T07:30:00.000Z'],
  ['08.06.2027, 9.30 Uhr', '2027-06-08T07:30:00.000Z'],
  ['2027-01-08 5:30 PM', '2027-01-08T16:30:00.000Z'],
  ['2027-06-08T09:30:00Z', '2027-06-08T09:30:00.000Z'],
  ['31.10.2027 02:30+01:00', '2027-10-31T01:30:00.000Z'],
])('%s is %s', (text, instant) => expect(readInstant(text)).toBe(instant));

test.each([
  ['28.03.2027 02:30', 'skip'],
  ['31.10.2027 02:30', 'twice'],
  ['08.06.2027 25:00', 'not a time'],
  ['08.06.2027 10:00+99', 'not a time'],
  ['08.06.2027', 'not a time'],
])('%s is refused: %s', (text, cause) => expect(() => readInstant(text)).toThrow(cause));

test('a count may have a zero fraction, but not what could be a thousand', () => {
  expect(['15', '15,0', '15.00'].map(readCount)).toEqual([15, 15, 15]);
  expect(() => readCount('1.000')).toThrow('whole number');
});
