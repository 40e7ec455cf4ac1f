import { addDays, DAY_MS, GERMAN_ZONE, HOUR_MS } from '@rehab-sport/contract';
import * as fc from 'fast-check';
import { daysOfWeek, germanClock, mondayOf, weekBounds, weekNumber, weekOf } from '@/utils/calendar';
import { isAllowed } from '@/schedule/actions';
import { toBookings } from '@/schedule/bookings';
import { nameLinks } from '@/schedule/people';
import { weekPlan } from '@/schedule/week-plan';
import { longDay, longMoment, weekRange } from '@/utils/wording';
import { changed } from './support/histories';
import { appointment, hourFrom, LINK } from './support/records';

const at = Date.parse;
const book = (...appointments) => toBookings(appointments, nameLinks([LINK]));

test('1 January 2027 is in week 53, and 4 January in week 1', () => {
  const newYear = at('2027-01-01T10:00+01:00');
  const week = weekOf(newYear, GERMAN_ZONE);
  expect([weekNumber(week), weekRange(week, newYear)]).toEqual([53, '28 December – 3 January']);
  expect(weekNumber(weekOf(at('2027-01-04T00:00+01:00'), GERMAN_ZONE))).toBe(1);
});

test('1 August is a Sunday, and the last day of its week', () => {
  const week = weekOf(at('2027-08-01T23:59+02:00'), GERMAN_ZONE);
  expect(weekRange(week, Date.now())).toBe('26 July – 1 August');
  expect(longDay(daysOfWeek(week).at(-1), Date.now())).toBe('Sunday 1 August');
});

test('a move across the clock change shows 10:00 on both sides', () => {
  const moved = changed(appointment('a', '2027-10-26T08:00:00Z'), hourFrom('2027-11-02T09:00:00Z'));
  const shown = ['2027-10-25', '2027-11-01']
    .flatMap((week) => weekPlan(book(moved), week, GERMAN_ZONE))
    .flatMap(({ entries }) => entries.map((entry) => [entry.kind, longMoment(entry.at, Date.now())]));
  expect(shown).toEqual([
    ['pointer', 'Tuesday 26 October, 10:00'],
    ['booking', 'Tuesday 2 November, 10:00'],
  ]);
});

test('the week of 22 March has 167 hours', () => {
  expect(weekBounds('2027-03-22', GERMAN_ZONE)).toEqual({ from: at('2027-03-21T23:00Z'), to: at('2027-03-28T22:00Z') });
});

test('a 24 h deadline before 28 March, 10:00 closes on 27 March at 09:00', () => {
  jest.setSystemTime(at('2027-03-20'));
  const [booking] = book(appointment('a', '2027-03-28T10:00+02:00'));
  const allowedAt = (time) => ['cancel', 'reschedule'].map((action) => isAllowed(booking, action, at(time)));
  expect(allowedAt('2027-03-27T08:59:59+01:00')).toEqual([true, true]);
  expect(allowedAt('2027-03-27T09:00:00+01:00')).toEqual([false, false]);
});

describe.each([
  ['the spring clock change', '2027-03-28'],
  ['the autumn clock change', '2027-10-31'],
  ['New Year', '2027-01-01'],
])('around %s', (_, day) => {
  const QUARTER_HOUR_MS = HOUR_MS / 4;
  const REACH = (9 * DAY_MS) / QUARTER_HOUR_MS;
  const weeks = [-3, -2, -1, 0, 1, 2, 3].map((count) => addDays(mondayOf(day), 7 * count));
  const nearby = fc.integer({ min: -REACH, max: REACH }).map((count) => at(day) + count * QUARTER_HOUR_MS);

  // Intl is the second opinion: the app works these out from offsets.
  const inGerman = new Intl.DateTimeFormat('sv', { timeZone: GERMAN_ZONE, dateStyle: 'short', timeStyle: 'short' });

  function checkZone(zone, randomStarts) {
    const localDay = new Intl.DateTimeFormat('sv', { timeZone: zone, dateStyle: 'short' });
    const edges = weeks.slice(1).flatMap((week) => [0, -60_000].map((ms) => weekBounds(week, zone).from + ms));
    const starts = [...randomStarts, ...edges];
    const bookings = book(...starts.map((start, index) => appointment(index, start)));

    const shown = weeks.flatMap((week) =>
      weekPlan(bookings, week, zone).flatMap(({ day: heading, entries }) =>
        entries.map((entry) => ({ id: entry.booking.id, week, when: `${heading} ${germanClock(entry.at)}` })),
      ),
    );
    const expected = starts.map((start, id) => ({
      id,
      week: mondayOf(localDay.format(start)),
      when: inGerman.format(start),
    }));
    expect(shown.sort((a, b) => a.id - b.id)).toEqual(expected);
    expect(starts.map((start) => weekOf(start, zone))).toEqual(expected.map(({ week }) => week));
    expect(starts.map((start) => longMoment(start, start).slice(-5))).toEqual(
      expected.map(({ when }) => when.slice(-5)),
    );
  }

  test('in any zone, every appointment is in exactly one week and shows its German time', () => {
    // These change their clocks at midnight or by half an hour, or lie furthest from Germany.
    const awkward = ['Asia/Beirut', 'America/Havana', 'America/Nuuk', 'Australia/Lord_Howe', 'Pacific/Kiritimati'];
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const examples = [GERMAN_ZONE, 'Pacific/Pago_Pago', ...awkward].map((zone) => [zone, [at(day) + HOUR_MS]]);
    fc.assert(fc.property(zones, fc.array(nearby, { minLength: 1 }), checkZone), { seed: 2027, numRuns: 60, examples });
  });
});
