import { GERMAN_ZONE } from '@rehab-sport/contract';
import * as fc from 'fast-check';
import { toBookings } from '@/schedule/bookings';
import { fieldChanges, newsHeadline, stepHeadline } from '@/schedule/history';
import { calledOff, newPlace, newsOf, stepsOf } from '@/schedule/last-seen';
import { nameLinks } from '@/schedule/people';
import { weekPlan } from '@/schedule/week-plan';
import { changed, seen } from './support/histories';
import { appointment, hourFrom, LINK } from './support/records';

const NOW = Date.parse('2027-06-07T06:00:00Z');
const [TUESDAY, THURSDAY, FRIDAY] = ['08', '10', '11'].map((day) => `2027-06-${day}T08:00:00.000Z`);
const CANCELLED = { status: 'cancelled' };
const book = (...appointments) => toBookings(appointments, nameLinks([LINK]));
const onTuesday = (id = 'a') => appointment(id, TUESDAY);
const told = (...appointments) => newsOf(book(...appointments), NOW).map((step) => newsHeadline(step, NOW));
const historyOf = (one) => stepsOf(book(one)[0]).map((step) => stepHeadline(step, NOW));

test('whatever the facility does between her looks, she is told the difference from the last one', () => {
  const edits = [
    ...[TUESDAY, THURSDAY, FRIDAY].map(hourFrom),
    ...['cancelled', 'confirmed'].map((status) => ({ status })),
    ...['Jana Vogt', 'Timo Probst'].map((trainerName) => ({ trainerName })),
  ];
  const essence = ({ startsAt, status, trainerName }) => [startsAt, status, trainerName].join();

  function check(events) {
    let [current, remembered] = [onTuesday(), onTuesday()];
    for (const event of events) {
      if (event === 'look') remembered = current = seen(current);
      else if (essence({ ...current, ...event }) !== essence(current)) current = changed(current, event);
    }
    const staysCancelled = [remembered, current].every(({ status }) => status === 'cancelled');
    const differs = essence(remembered) !== essence(current) && !staysCancelled;
    expect(newsOf(book(current), NOW).map(({ before }) => essence(before))).toEqual(
      differs ? [essence(remembered)] : [],
    );

    const shownAt = weekPlan(book(current), '2027-06-07', GERMAN_ZONE).flatMap(({ entries }) =>
      entries.map(({ at }) => at),
    );
    if (remembered.status !== 'cancelled') expect(shownAt).toContain(Date.parse(remembered.startsAt));
    if (!events.includes('look'))
      expect(new Set(shownAt)).toEqual(new Set([TUESDAY, current.startsAt].map(Date.parse)));
  }
  fc.assert(fc.property(fc.array(fc.constantFrom('look', ...edits)), check), { seed: 2027, numRuns: 500 });
});

test('cancellations come first, then moves, then places, each by date', () => {
  expect(
    told(
      changed(onTuesday('a'), { trainerName: 'Timo Probst' }),
      changed(appointment('b', THURSDAY), { locationName: 'Gym' }),
      changed(onTuesday('c'), hourFrom(FRIDAY)),
      changed(appointment('d', FRIDAY), CANCELLED),
      changed(appointment('e', THURSDAY), {}, 'facility', 'removed'),
    ),
  ).toEqual([
    'No longer takes place: Thu 10 June, 10:00',
    'Cancelled: Fri 11 June, 10:00',
    'Moved from tomorrow, 10:00 to Fri 11 June, 10:00',
    'Place changed: Thu 10 June, 10:00',
    'Trainer changed: tomorrow, 10:00',
  ]);
});

test.each([
  ['her own cancellation', changed(onTuesday(), CANCELLED, 'participant', 'cancelled')],
  ['recorded attendance', changed(onTuesday(), { status: 'missed' })],
  ['a change to what is over', changed(appointment('a', '2027-06-01T08:00Z'), CANCELLED)],
  [
    'the removal of what she knows is cancelled',
    changed(seen(changed(onTuesday(), CANCELLED)), {}, 'facility', 'removed'),
  ],
])('%s is no news', (_, one) => expect(told(one)).toEqual([]));

describe('a time at which she is still booked is not called off', () => {
  const cancelled = changed(onTuesday(), CANCELLED);
  const double = { ...onTuesday(), id: 'b' };
  const lostIds = (...appointments) => calledOff(book(...appointments), NOW).map((step) => step.appointment.id);

  test('when the desk cancels a double, or enters it anew', () => {
    expect([told(cancelled, double), lostIds(cancelled, double)]).toEqual([[], []]);
  });

  test('when a series shifts by one date', () => {
    const series = [
      changed(onTuesday(), hourFrom(THURSDAY)),
      changed(appointment('b', THURSDAY, cancelled.title), hourFrom(FRIDAY)),
    ];
    const days = weekPlan(book(...series), '2027-06-07', GERMAN_ZONE);
    expect(days.map(({ entries }) => entries.map(({ kind }) => kind))).toEqual([['pointer'], ['booking'], ['booking']]);
    expect(lostIds(...series)).toEqual(['a']);
  });

  test.each([
    ['another session', { ...double, title: 'Heart group' }],
    ['at another address', { ...double, locationAddress: 'Schulweg 9' }],
    ['cancelled by herself', changed(double, CANCELLED, 'participant', 'cancelled')],
    ['removed', changed(double, {}, 'facility', 'removed')],
  ])('but it is if the other is %s', (_, other) => expect(lostIds(cancelled, other)).toContain('a'));
});

test('a move into the past is news as long as the time that she knew lies ahead', () => {
  expect(told(changed(onTuesday(), hourFrom('2027-06-01T08:00Z')))).toEqual([
    'Moved from tomorrow, 10:00 to Tue 1 June, 10:00',
  ]);
});

test('the history keeps her own changes apart from those of the facility', () => {
  const moved = seen(changed(onTuesday(), hourFrom(THURSDAY), 'participant', 'rescheduled'));
  const corrected = changed(changed(moved, hourFrom(TUESDAY)), hourFrom(FRIDAY));
  expect(historyOf(changed(corrected, { ...CANCELLED, cancelReason: 'illness' }, 'participant', 'cancelled'))).toEqual([
    'You cancelled this (Illness)',
    'Moved from Thu 10 June, 10:00 by the facility',
    'You moved this from Tue 8 June, 10:00',
  ]);
});

test('an end is named only where the length changed', () => {
  const fields = (change) =>
    fieldChanges(stepsOf(book(changed(onTuesday(), change))[0])[0], NOW).map(({ spoken }) => spoken);
  expect(fields(hourFrom(FRIDAY))).toEqual(['Time: was Tue 8 June, 10:00, now Fri 11 June, 10:00']);
  expect(fields({ endsAt: '2027-06-08T09:30:00.000Z' })).toEqual(['End: was 11:00, now 11:30']);
});

test('a change from before histories were kept is still told, and one to a field of a newer server is not', () => {
  expect(told(changed(onTuesday(), {}))).toEqual(['Changed: tomorrow, 10:00']);
  expect(told(changed(onTuesday(), { poolDepth: 2 }))).toEqual([]);
});

test('one that came cancelled is no news, but is called off on the card', () => {
  const came = { ...onTuesday(), ...CANCELLED, changedBy: 'facility' };
  expect([told(came), historyOf(came)]).toEqual([[], ['Cancelled by the facility']]);
  expect(calledOff(book(came), NOW).map(({ was }) => was)).toEqual([Date.parse(TUESDAY)]);
});

test('a place stays new once seen, until she chooses another session herself', () => {
  const elsewhere = seen(changed(onTuesday(), { locationName: 'Gym' }));
  const isNew = (one) => newPlace(book(one)[0], NOW) !== undefined;
  expect(isNew(changed(elsewhere, { trainerName: 'Timo Probst' }))).toBe(true);
  expect(isNew(changed(elsewhere, hourFrom(FRIDAY), 'participant', 'rescheduled'))).toBe(false);
});
