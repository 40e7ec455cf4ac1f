import { nextTogether, runningTogether, toBookings, whose } from '@/schedule/bookings';
import { nameLinks } from '@/schedule/people';
import { appointment } from './support/records';

const link = (facility, participantRef, label = null) => ({
  id: `${facility} ${participantRef}`,
  participantRef,
  label,
  facility: { id: facility, name: facility },
});

test.each([
  ['no names at two facilities', [link('Club', '1'), link('Pool', '2')], [undefined, undefined]],
  ['one name in two spellings', [link('Club', '1', 'Helga'), link('Pool', '2', 'helga')], [undefined, undefined]],
  ['no names at one facility', [link('Club', '1'), link('Club', '2')], ['No. 1', 'No. 2']],
  [
    'one name twice at one facility',
    [link('Club', '1', 'Vogt'), link('Club', '2', 'Vogt')],
    ['Vogt No. 1', 'Vogt No. 2'],
  ],
  ['a carer who named only her mother', [link('Club', '1'), link('Pool', '2', 'Mutti')], ['No. 1', 'Mutti']],
  [
    'a couple at two facilities',
    [link('Club', '1', 'Helga'), link('Club', '2', 'Werner'), link('Pool', '3', 'HELGA')],
    ['Helga', 'Werner', 'Helga'],
  ],
])('%s', (_, links, names) => {
  const named = nameLinks(links);
  expect(named.map(({ whose }) => whose)).toEqual(names);
  expect(new Set(named.map(({ person }) => person)).size).toBe(new Set(names).size);
});

test.each([
  [{}, [['Helga', 'Werner']]],
  [{ status: 'cancelled' }, [['Helga']]],
  [{ status: 'missed' }, [['Helga']]],
  [{ title: 'Heart group' }, [['Helga'], ['Werner']]],
])('with his appointment at %j, they go as %j', (his, sessions) => {
  const links = nameLinks([link('Club', '1', 'Helga'), link('Club', '2', 'Werner')]);
  const of = (participantRef) => ({
    ...appointment(participantRef, '2027-06-08T08:00Z', 'Water gym'),
    facilityId: 'Club',
    participantRef,
  });
  const bookings = toBookings([{ ...of('2'), ...his }, of('1')], links);
  expect(nextTogether(bookings, Date.now()).map(whose)).toEqual(sessions[0]);
  expect(runningTogether(bookings, bookings[0].start).map(({ together }) => together.map(whose))).toEqual(sessions);
});
