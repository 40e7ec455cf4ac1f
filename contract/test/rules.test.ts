import { expect, test } from 'vitest';
import {
  actionsAt,
  allowedActions,
  factsAt,
  germanDate,
  HOUR_MS,
  lastSeenVersion,
  nextAppointment,
  programmeStanding,
} from '../src';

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

const START = Date.parse('2027-06-08T08:00:00Z');
const actionsAWeekAhead = allowedActions(
  {
    status: 'confirmed',
    startsAt: '2027-06-08T08:00:00.000Z',
    hasAlternative: true,
    programmeEndsAt: '2028-01-01T23:00:00.000Z',
  },
  {
    allowsCancel: true,
    allowsReschedule: true,
    acceptsLateNotice: true,
    cancelDeadlineHours: 24,
    rescheduleDeadlineHours: 12,
  },
  START - 168 * HOUR_MS,
);

test.each([
  [25, [undefined, undefined, 'cancel_instead']],
  [24, ['deadline_passed', undefined, undefined]],
  [12, ['deadline_passed', 'deadline_passed', undefined]],
  [0, ['deadline_passed', 'deadline_passed', 'deadline_passed']],
])('%s hours before the start, stored actions refuse cancelling, moving and excusing with %j', (hours, reasons) => {
  const { cancel, reschedule, excuse } = actionsAt(actionsAWeekAhead, START - hours * HOUR_MS);
  expect([cancel, reschedule, excuse].map(({ allowed, reason }) => [allowed, reason])).toEqual(
    reasons.map((reason) => [!reason, reason]),
  );
});

test("a newer server's refusal stays, with its words", () => {
  const reschedule = {
    ...actionsAWeekAhead.reschedule,
    allowed: false,
    reason: 'too_often',
    message: 'Twice a month.',
  };
  for (const now of [START - 100 * HOUR_MS, START]) {
    expect(actionsAt({ ...actionsAWeekAhead, reschedule }, now).reschedule).toEqual(reschedule);
  }
});

test('what was last seen is the appointment with all later changes undone', () => {
  const history = [
    { version: 2, before: { title: 'A' } },
    { version: 3, before: { title: 'B', trainerName: 'Mara' } },
  ];
  const lastSeen = (...seenVersions) =>
    factsAt({ title: 'C', trainerName: 'Jörg', history }, lastSeenVersion({ seenVersions }));
  expect([lastSeen(), lastSeen(2), lastSeen(2, 3)]).toMatchObject([
    { title: 'A', trainerName: 'Mara' },
    { title: 'B', trainerName: 'Mara' },
    { title: 'C', trainerName: 'Jörg' },
  ]);
});
