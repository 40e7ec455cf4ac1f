import { beforeEach, describe, expect, test } from 'vitest';
import {
  DAY,
  details,
  HOUR,
  newFacility,
  newParticipant,
  ok,
  programme,
  slot,
} from '../../backend/test/support/client';
import { START, useServer } from '../../backend/test/support/test-server';
import { COMMAND } from '../../testing/server-process';
import { runCommand } from './run-command';

const server = useServer();
const MEMBERS = ['01', '02', '03', '04', '05'];
const pool = { title: 'Wasser', trainerName: 'Jörg', locationName: 'Bad' };

/** It is Tuesday, 10:00. Everyone is booked for Wednesday at 9:00, and 01 and 02 for Thursday too. */
const LIST = {
  programmes: MEMBERS.map((ref) => programme(`V${ref}`, ref, { group: 'Rücken', validUntil: '2027-12-31' })),
  slots: [
    slot('Di', START - HOUR),
    slot('Mi', START + DAY - HOUR, { capacity: 8, bookedElsewhere: 2 }),
    slot('Bad', START + DAY + 13.5 * HOUR, { ...pool, capacity: 0, group: 'Wasser' }),
    slot('Do', START + 2 * DAY),
  ],
  appointments: [
    ...MEMBERS.map((ref) => ({ ref: `Mi${ref}`, programmeRef: `V${ref}`, slotRef: 'Mi' })),
    ...['01', '02'].map((ref) => ({ ref: `Do${ref}`, programmeRef: `V${ref}`, slotRef: 'Do' })),
    { ref: 'Di01', programmeRef: 'V01', slotRef: 'Di' },
    { ref: '0077', programmeRef: 'V05', ...details(START + DAY + 2 * HOUR) },
  ],
};

let facility;
beforeEach(async () => {
  facility = await newFacility(server.url, { acceptsLateNotice: true, allowsRebooking: true });
  await facility.write(LIST);
});

const run = (...args) => runCommand(COMMAND, args, { REHAB_URL: server.url, REHAB_KEY: facility.token });
const json = async (...args) => JSON.parse((await run(...args, '--json')).out);
const statusesIn = async (slotRef) =>
  (await ok(facility.get(`/facility/appointments?slotRef=${slotRef}`))).appointments.map(({ status }) => status);

async function inHerApp(participantRef, appointmentRef) {
  const participant = await newParticipant(server, [facility, participantRef]);
  const path = `/appointments/${(await facility.appointment(appointmentRef)).id}`;
  return {
    shown: () => ok(participant.get(path)),
    send: (action, body) => ok(participant.post(`${path}/${action}`, body)),
  };
}

/** Runs each command line, and expects its exit code and words, and that nothing was stored. */
async function expectRefused(cases) {
  const stored = () => Promise.all(['slots', 'appointments'].map(facility.all));
  const before = await stored();
  const results = await Promise.all(cases.map(([line]) => run(...line.split(' '))));
  expect(results).toMatchObject(cases.map(([, exit, words]) => ({ exit, err: expect.stringContaining(words) })));
  expect(await stored()).toEqual(before);
}

test('day shows who comes, who does not and why, and the free places', async () => {
  await (await inHerApp('02', 'Mi02')).send('excuse', { reason: 'time_clash' });
  await run('cancel', 'Mi03', '--by-participant', '--reason', 'krank');
  await run('cancel', 'Mi04', '--note', 'Attest fehlt');
  server.now += DAY;
  expect((await run('day')).out).toBe(`Wednesday, 02.06.2027

09:00-09:45  Rückentraining, Mara, Halle 2
Mi has 3 of 8 places free (2 booked elsewhere)
  01  Mi01  comes
  05  Mi05  comes
  02  Mi02  excused (time clash)
  03  Mi03  cancelled (illness)
  04  Mi04  cancelled by you: Attest fehlt

12:00-12:45  Rückentraining, Mara, Halle 2
  05  0077  comes

23:30-00:15  Wasser, Jörg, Bad
Bad has 0 of 0 places free
`);
  expect(await json('day', '3.6.27')).toMatchObject({
    date: '2027-06-03',
    slots: [{ ref: 'Do', freePlaces: 13, appointments: [{ participantRef: '01' }, { participantRef: '02' }] }],
  });
});

describe('attend', () => {
  test('marks who came and who did not, and can be corrected', async () => {
    await (await inHerApp('02', 'Mi02')).send('excuse');
    await facility.edit('appointments', 'Mi03', { status: 'cancelled' });
    server.now += DAY - HOUR;
    expect((await run('attend', 'Mi', '--except', '04')).out).toBe(
      'Mi on 02.06.2027 09:00: 2 attended, 2 missed.\nMissed:\n  02 (excused)\n  04\n',
    );
    await facility.write(LIST);
    expect(await statusesIn('Mi')).toEqual(['attended', 'missed', 'cancelled', 'missed', 'attended']);

    await run('attend', 'Mi', '--except', '01', '--except', '03', '--came', '02');
    expect(await statusesIn('Mi')).toEqual(['missed', 'attended', 'cancelled', 'missed', 'attended']);
  });

  test('stores nothing before the start, or with a wrong number', () =>
    expectRefused([
      ['attend Mi', 1, 'starts on 02.06.2027 09:00'],
      ['attend Di --except 02', 1, '"02" is not booked into Di.'],
      ['attend Di --except 1', 1, 'but "01" is'],
      ['attend Di --except 01 --came 01', 2, 'both'],
    ]));

  test("counts a session from before the desk's own figure only if that figure is too low, and says so", async () => {
    await facility.write({
      programmes: [
        { ref: 'V01', unitsDone: 0 },
        { ref: 'V02', unitsDone: 7 },
      ],
      appointments: [{ ref: 'Di02', programmeRef: 'V02', slotRef: 'Di' }],
    });
    expect((await json('attend', 'Di')).warnings).toContainEqual(
      expect.objectContaining({ code: 'attendance_not_added' }),
    );
    const unitsDone = async () => (await facility.all('programmes')).slice(0, 2).map((one) => one.unitsDone);
    expect(await unitsDone()).toEqual([1, 7]);
    server.now += DAY;
    await run('attend', 'Mi');
    expect(await unitsDone()).toEqual([2, 8]);
  });
});

describe('cancel-slot', () => {
  const period = ['--from', '1.6.2027', '--to', '3.6.2027'];

  test("cancels a trainer's coming sessions with a note, and counts people, not appointments", async () => {
    const her = await inHerApp('01', 'Do01');
    const args = ['cancel-slot', ...period, '--trainer', 'mara', '--note', 'Mara ist krank'];
    expect((await run(...args, '--dry-run')).out).toMatch(
      /nothing stored.* 2 sessions cancelled, 5 people affected[^]*have started:\n {2}Di /,
    );
    expect((await her.shown()).status).toBe('confirmed');

    expect(await json(...args)).toMatchObject({ changed: ['Mi', 'Do'], peopleAffected: 5 });
    expect(await her.shown()).toMatchObject({ status: 'cancelled', history: [{ note: 'Mara ist krank' }] });
    expect((await facility.slot('Bad')).cancelled).toBe(false);
    expect(await json(...args)).toMatchObject({ changed: [], peopleAffected: 0 });
  });

  test('takes the whole last day, in German time', async () => {
    expect((await json('cancel-slot', '--from', '2.6.27', '--to', '2.6.27', '--location', 'Bad')).changed).toEqual([
      'Bad',
    ]);
  });

  test('cancels nothing on a guess', () =>
    expectRefused([
      ['cancel-slot --trainer Mara', 2, '--from and --to'],
      ['cancel-slot Mi --location Bad', 2, 'not both'],
      ['cancel-slot Mi Fr', 1, '"Fr" is not among the slots'],
      [`cancel-slot ${period.join(' ')} --trainer Mara --trainer Jörn`, 1, '"Jörn". They have: Jörg, Mara.'],
    ]));
});

test('reopen-slot brings back those whom the cancelling took out and who have no replacement', async () => {
  await facility.edit('appointments', 'Mi03', { status: 'cancelled' });
  expect(await json('cancel-slot', 'Mi')).toMatchObject({ ref: 'Mi', cancelled: true, peopleAffected: 4 });
  await (await inHerApp('04', 'Mi04')).send('rebook', { slotId: (await facility.slot('Do')).id });

  expect((await run('reopen-slot', 'Mi')).out).toContain('1 session reopened, 3 people affected.');
  expect(await statusesIn('Mi')).toEqual(['confirmed', 'confirmed', 'cancelled', 'confirmed']);
  expect((await facility.appointment('Mi04')).slotRef).toBe('Do');
});

test('a cancellation by phone is hers, in her app and in the change feed', async () => {
  const her = await inHerApp('01', 'Mi01');
  await expectRefused([
    ['cancel Mi01 --reason illness', 2, '--by-participant'],
    ['cancel Mi01 --by-participant --reason Urlaub', 2, 'Krankheit (illness)'],
    ['cancel 77', 1, 'but "0077" is'],
  ]);
  expect((await run('cancel', 'Mi01', '--by-participant', '--reason', 'time-clash')).out).toBe(
    'Mi01 on 02.06.2027 09:00 is cancelled by the participant (time clash).\n',
  );
  expect(await her.shown()).toMatchObject({ changedBy: 'participant', cancelReason: 'time_clash' });
  expect(await facility.all('changes')).toMatchObject([{ kind: 'cancelled', cancelReason: 'time_clash' }]);
});

test('the desk moves and cancels, is told what a move oversteps, and its old list undoes nothing', async () => {
  expect((await run('move', 'Mi01', '--start', '10.06.2027 14:00')).out).toBe('Mi01 is now on 10.06.2027 14:00.\n');
  const codesOf = async (...args) => (await json('move', ...args)).warnings.map(({ code }) => code).sort();
  expect(await codesOf('Mi02', '--start', '10.06.2028 14:00-14:30')).toEqual(['outside_validity']);
  expect(await codesOf('Mi03', '--slot', 'Bad')).toEqual(['other_group', 'overfull']);
  expect((await run('move', 'Mi04', '--slot', 'Bad')).out).toContain('overfull');
  await run('cancel', 'Mi05');

  await facility.write(LIST);
  expect((await facility.all('appointments')).slice(-5)).toMatchObject([
    { status: 'rescheduled', endsAt: '2027-06-10T12:45:00.000Z' },
    { startsAt: '2028-06-10T12:00:00.000Z', endsAt: '2028-06-10T12:30:00.000Z' },
    { slotRef: 'Bad' },
    { slotRef: 'Bad' },
    { status: 'cancelled', changedBy: 'facility' },
  ]);
});
