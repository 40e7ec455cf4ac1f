import { expect, test } from 'vitest';
import { germanDate, nextAppointment, programmeStanding } from '../src';

test.each([
  [50, 12, '2027-06-30', { remaining: 38, state: 'active', expiryWarning: false }],
  [50, 12, '2027-06-29', { daysLeft: 28, lowOnDays: true, lowOnUnits: false, expiryWarning: true }],
  [50, 45, '2028-01-01', { expiryWarning: false }],
  [50, 46, '2028-01-01', { lowOnDays: false, lowOnUnits: true, expiryWarning: true }],
  [50, 12, '2027-06-01', { state: 'active', daysLeft: 0 }],
  [50, 12, '2027-05-31', { state: 'expired', expiryWarning: false }],
  [50, 53, '2027-05-31', { state: 'completed', remaining: 0, expiryWarning: false }],
  [null, 99, '2028-01-01', { state: 'active', remaining: null, expiryWarning: false }],
])('on 1 June, %s units with %s done, valid until %s: %j', (unitsApproved, unitsDone, validUntil, expected) => {
  expect(programmeStanding({ unitsApproved, unitsDone, validUntil }, 28, '2027-06-01')).toMatchObject(expected);
});

test('today is the German date', () => {
  expect(['2027-06-01T21:59:59Z', '2027-06-01T22:00:00Z'].map((instant) => germanDate(Date.parse(instant)))).toEqual([
    '2027-06-01',
    '2027-06-02',
  ]);
});

test('the next appointment starts after now and is not cancelled', () => {
  const list = [
    { start: 10, status: 'confirmed' },
    { start: 20, status: 'cancelled' },
    { start: 30, status: 'rescheduled' },
  ];
  expect([9, 10, 30].map((now) => nextAppointment(list, now)?.start)).toEqual([10, 30, undefined]);
});
