import { programmeStanding } from '@rehab-sport/contract';
import { toBookings } from '@/schedule/bookings';
import { runningOut, uncoveredIds } from '@/schedule/coverage';
import { nameLinks } from '@/schedule/people';
import { appointment, LINK, startingData } from './support/records';

const [link] = nameLinks([LINK]);
const BOOKINGS = toBookings(
  [
    appointment('past', '2027-06-01T10:00+02:00'),
    { ...appointment('cancelled', '2027-06-08T10:00+02:00'), status: 'cancelled' },
    appointment('first', '2027-06-15T23:30+02:00'),
    appointment('second', '2027-06-16T00:30+02:00'),
    appointment('third', '2027-06-29T10:00+02:00'),
  ],
  [link],
);

function prescription(fields) {
  const programme = { ...startingData().programmes[0], link, ...fields };
  return { ...programme, ...programmeStanding(programme, 28, '2027-06-07') };
}

const ENDING = { validUntil: '2027-06-15' };
const FOLLOW_UP = { id: 'follow-up', validFrom: '2027-06-20' };

test.each([
  ['plenty left', [{}], [], false],
  ['after the last German day', [ENDING], ['second', 'third'], true],
  ['beyond the units', [{ unitsDone: 48 }], ['third'], true],
  ['a past one that no figure holds yet', [{ unitsDone: 48, unitsReportedAt: null }], ['second', 'third'], true],
  ['all units done', [{ unitsDone: 50 }], ['first', 'second', 'third'], false],
  ['no fixed number of units', [{ unitsApproved: null, unitsDone: 99 }], [], false],
  ['a follow-up after a gap', [ENDING, FOLLOW_UP], ['second'], false],
  [
    'a later one for another training',
    [ENDING, { ...FOLLOW_UP, type: 'functional_training' }],
    ['second', 'third'],
    true,
  ],
  ["another person's later one", [ENDING, { ...FOLLOW_UP, link: { id: 'his' } }], ['second', 'third'], true],
])('%s', (_, records, uncovered, warned) => {
  const programmes = records.map(prescription);
  expect([...uncoveredIds(BOOKINGS, programmes, Date.now())]).toEqual(uncovered);
  expect(runningOut(programmes)).toHaveLength(warned ? 1 : 0);
});
