import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { newParticipant, ok, programme, slot } from '../../backend/test/support/client';
import { useServer } from '../../backend/test/support/test-server';
import { useDesk } from './desk-files';

const server = useServer();
const { facility, run, json, file } = useDesk(server);

const fixture = (name) => readFileSync(new URL(`fixtures/club/${name}.csv`, import.meta.url), 'latin1');
const [COURSES, MEMBERS] = [fixture('kurse'), fixture('mitglieder')];
const closing = (...rows) => ['Von;Bis;Grund;Ort', ...rows].join('\n');
const NOTHING = { created: 0, updated: 0, kept: [], peopleAffected: 0 };

/** Four weeks, with the end of summer time in their middle. */
function planning({ courses = COURSES, members = MEMBERS, closures, from = '18.10.2027', to = '14.11.2027' } = {}) {
  return [
    'plan',
    ...[members, closures, courses].filter(Boolean).map((list) => file(list)),
    '--from',
    from,
    '--to',
    to,
  ];
}
const plan = (lists?) => json(...planning(lists));

const appointmentsOf = async (participant) =>
  (await facility.all('appointments'))
    .filter(({ participantRef }) => participantRef === participant)
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
/** In UTC. */
const timesOf = async (participant) =>
  (await appointmentsOf(participant)).map(({ startsAt, status }) => `${startsAt.slice(5, 16)} ${status}`);

/** Turns her notifications on. The result gives all pushes so far. */
async function listen(participant) {
  const her = await newParticipant(server, [facility, participant]);
  const token = crypto.randomUUID();
  await ok(her.put('/prefs', { enabled: true, reminderHours: 1, changes: true, messages: true }));
  await ok(her.post('/devices', { token, platform: 'android' }));
  return () => server.runJobs().then(() => server.relay.to(token));
}

test('books each member within her prescription, in German time, and sends no name or phone number', async () => {
  expect((await run(...planning(), '--dry-run')).out).toMatch(/nothing stored.* 30 created.*\n.*would affect 4 people/);
  expect(await facility.all('slots')).toEqual([]);

  const { out } = await run(...planning({ courses: COURSES.replace('Saal 1;3', 'Saal 1;2') }));
  expect(out).toContain('it affects 4 people');
  expect(out.match(/\S+ is overfull/g)).toEqual(['1_2027-W42 is overfull', '1_2027-W43 is overfull']);
  expect(out).toMatch(
    /no follow-up:\n {2}002 \(0816\): no units left after 26.10.2027\n {2}004 \(0818\): valid until 06.11.2027\n\S/,
  );

  expect(await timesOf('001')).toEqual(
    ['10-19T08:00', '10-26T08:00', '11-02T09:00', '11-09T09:00'].map((time) => `${time} confirmed`),
  );
  expect(await timesOf('002')).toEqual(['10-19T08:00 confirmed', '10-21T16:00 confirmed', '10-26T08:00 confirmed']);
  expect((await appointmentsOf('003')).map(({ programmeRef }) => programmeRef)).toEqual([
    '003_0817',
    '003_0817',
    '003_0917',
    '003_0917',
  ]);
  expect(await timesOf('004')).toEqual(['10-29T07:00 confirmed', '11-05T08:00 confirmed']);
  expect(await facility.slot('Hüfte 2_2027-W42')).toMatchObject({ group: 'Orthopädie', type: 'rehab_sport' });
  expect(JSON.stringify(await server.dump())).not.toMatch(/Geheim|0341 555/);
});

describe('planning again', () => {
  test('changes nothing, also for periods that overlap', async () => {
    await plan();
    expect(await plan()).toMatchObject({ ...NOTHING, unchanged: 30 });
    expect(await plan({ from: '21.10.2027', to: '02.11.2027' })).toMatchObject({
      ...NOTHING,
      plannedUntil: '2027-11-12T08:00:00.000Z',
    });
    expect(await plan({ from: '01.11.2027', to: '21.11.2027' })).toMatchObject({ created: 5, updated: 0 });
  });

  test('undoes nothing that she or the desk has changed, by whatever way', async () => {
    await plan();
    const her = await newParticipant(server, [facility, '001']);
    const [first, second, third] = await appointmentsOf('001');
    await ok(her.post(`/appointments/${first.id}/cancel`));
    await ok(
      her.post(`/appointments/${second.id}/reschedule`, { slotId: (await facility.slot('Hüfte 2_2027-W43')).id }),
    );
    await run(
      'import',
      file(`Termin;Status\n${third.ref};abgesagt`),
      file('Verordnung;Gültig bis\n004_0818;07.11.2027'),
      file(
        'Stunde;Beginn;Übungsleitung;Abgesagt\nHüfte 1_2027-W45;10.11.2027 8:00;;\nAqua_2027-W43;;Vertretung;\nAqua_2027-W44;;;ja',
      ),
    );
    const before = await appointmentsOf('001');
    expect(await plan()).toMatchObject(NOTHING);

    await plan({ courses: COURSES.replaceAll('Käthe Probe', 'Nora Neu').replace('10:00-10:45', '11:00-11:45') });
    expect(await appointmentsOf('001')).toEqual(before);
    expect(await appointmentsOf('004')).toMatchObject([{ trainerName: 'Vertretung' }, { status: 'cancelled' }]);
    expect((await appointmentsOf('003'))[0]).toMatchObject({ trainerName: 'Nora Neu', status: 'rescheduled' });

    const { atOdds } = await plan({ members: MEMBERS.replace('Orthopädie;Hüfte 1', 'Orthopädie;') });
    expect(atOdds).toMatchObject([{ ref: second.ref }, { ref: '001_2027-W45_1' }]);
    expect(await appointmentsOf('001')).toEqual(before);
  });

  test('moves her to a new course from --from on, with one push, and leaves the past alone', async () => {
    await plan();
    server.now = Date.parse('2027-10-20T08:00:00Z');
    const pushes = await listen('001');

    const members = MEMBERS.replace('Orthopädie;Hüfte 1', 'Orthopädie;hüfte 2');
    expect(await plan({ members, from: '01.11.2027' })).toMatchObject({ created: 0, updated: 2, peopleAffected: 1 });
    expect(await pushes()).toHaveLength(1);
    expect(await timesOf('001')).toEqual([
      '10-19T08:00 confirmed',
      '10-26T08:00 confirmed',
      '11-04T17:00 rescheduled',
      '11-11T17:00 rescheduled',
    ]);

    await plan({ members, courses: COURSES.replace('Dienstag', 'Montag') });
    expect(await timesOf('003')).toEqual([
      '10-19T08:00 confirmed',
      '10-25T08:00 rescheduled',
      '11-01T09:00 rescheduled',
      '11-08T09:00 rescheduled',
    ]);
  });

  test('tells her once of an added course, and not of a plan that only goes on', async () => {
    const pushes = await listen('001');
    await plan({ to: '31.10.2027' });
    await plan();
    expect(await pushes()).toEqual([]);
    await plan({ members: MEMBERS.replace('Orthopädie;Hüfte 1', '$&, Hüfte 2') });
    expect(await pushes()).toHaveLength(1);
  });

  test('counts past sessions that nobody has marked, until the list gives a new count', async () => {
    await plan({ to: '24.10.2027' });
    server.now = Date.parse('2027-10-24T08:00:00Z');
    await plan();
    expect(await timesOf('002')).toHaveLength(3);
    await plan({ members: MEMBERS.replace('50;47', '50;48') });
    expect(await timesOf('002')).toHaveLength(4);
  });

  test('hands appointments to the follow-up when the units run out sooner, and cancels none', async () => {
    await plan();
    const before = await timesOf('003');
    await plan({ members: MEMBERS.replace('50;20', '50;49') });
    expect(await timesOf('003')).toEqual(before);
    expect((await appointmentsOf('003'))[1]).toMatchObject({ programmeRef: '003_0917', changedBy: null });
  });

  test('cancels a dropped course, and only names a member who is left out', async () => {
    await plan();
    expect(
      await plan({ courses: COURSES.replace(/Aqua;.*/, ''), members: MEMBERS.replace(/001;Erna.*/, '') }),
    ).toMatchObject({
      peopleAffected: 1,
      withoutCourse: ['004'],
      leftOut: [{ participantRef: '001', appointments: 4 }],
    });
    expect(await timesOf('004')).toEqual(['10-29T07:00 cancelled', '11-05T08:00 cancelled']);
    await plan();
    expect(await timesOf('004')).toEqual(['10-29T07:00 confirmed', '11-05T08:00 confirmed']);
  });
});

test('a closure makes no session, cancels one that exists with its reason, and lasts until a list lifts it', async () => {
  await plan({ closures: closing('01.11.2027;02.11.2027;Feiertag;') });
  expect(await facility.slot('Hüfte 1_2027-W44')).toBeUndefined();
  await plan({ closures: closing('25.10.2027;31.10.2027;Reinigung;becken') });
  expect((await facility.all('slots')).filter(({ cancelled }) => cancelled)).toMatchObject([{ ref: 'Aqua_2027-W43' }]);
  const him = await newParticipant(server, [facility, '004']);
  expect((await him.appointments())[0]).toMatchObject({ status: 'cancelled', history: [{ note: 'Reinigung' }] });

  expect(await plan()).toMatchObject(NOTHING);
  await plan({ closures: closing() });
  expect(await timesOf('004')).toEqual(['10-29T07:00 confirmed', '11-05T08:00 confirmed']);
});

test('a closure keeps its last day and its place under other usual headers', async () => {
  await plan({ closures: 'Datum;Enddatum;Anlass;Halle\n25.10.2027;29.10.2027;Reinigung;Becken' });
  expect(await timesOf('004')).toEqual(['11-05T08:00 confirmed']);
  expect(await timesOf('001')).toHaveLength(4);
});

test('a slot that the desk reopened stays open, and follows the timetable again once the closure is gone', async () => {
  const closures = closing('29.10.2027;;Reinigung;');
  await plan();
  await plan({ closures });
  await run('reopen-slot', 'Aqua_2027-W43');
  expect(await plan({ closures })).toMatchObject({ ...NOTHING, atOdds: [{ ref: 'Aqua_2027-W43' }] });
  expect(await plan()).toMatchObject(NOTHING);

  await plan({ closures: closing(), courses: COURSES.replace('9-9:30', '8-8:30') });
  expect(await timesOf('004')).toEqual(['10-29T06:00 rescheduled', '11-05T07:00 rescheduled']);
});

test('lifting a closure books nobody beyond her units', async () => {
  await plan();
  await plan({ closures: closing('19.10.2027;;Umbau;') });
  await plan({ closures: closing(), members: MEMBERS.replace('50;47', '50;50') });
  expect((await appointmentsOf('002')).map(({ status }) => status)).toEqual(Array(4).fill('cancelled'));
});

test('goes on from records that were imported row by row, and doubles none', async () => {
  await facility.write({
    programmes: [programme('V-1', '001', { prescriptionNo: '0815' })],
    slots: [slot('S-1', '2027-10-19T08:00:00Z', { title: 'Hüftschule', locationName: 'Saal 1' })],
    appointments: [{ ref: 'T-1', programmeRef: 'V-1', slotRef: 'S-1' }],
  });
  expect(await plan()).toMatchObject({ created: 27, clashes: [] });
  expect(await appointmentsOf('001')).toMatchObject([{ ref: 'T-1' }, ...Array(3).fill({ programmeRef: 'V-1' })]);
  expect(await plan()).toMatchObject(NOTHING);
});

test('refuses a member list that has lost its zeros, once for each row', async () => {
  await plan();
  const { problems } = await plan({ members: MEMBERS.replace('001;', '1;').replace(';0816', ';816') });
  expect(problems).toMatchObject([
    { row: 2, column: 'TN-Nr.', cause: expect.stringMatching(/"1".*"001"/) },
    { row: 3, column: 'Verordnungsnummer', cause: expect.stringMatching(/"816".*"0816"/) },
  ]);
});

test('does not bring back a member who was erased', async () => {
  await plan();
  await ok(facility.delete('/facility/participants/002'));
  expect(await plan()).toMatchObject({
    ...NOTHING,
    skipped: [{ ref: '002_0816' }],
    ending: [{ participantRef: '004' }],
  });
});

test('without "Kurs", "Gruppe" names the course, and limits no alternatives', async () => {
  const courses =
    'Gruppe;Tag;Von;Bis;ÜL;Raum;max. Teilnehmer\nOrthopädie;Mo;9;10;Ida;Saal;15\nWasser;Mi;9;10;Ida;Becken;15';
  await plan({ courses, members: MEMBERS.replace(/;[^;\n]*$/gm, '') });
  expect(await timesOf('004')).toEqual(['10-27T07:00 confirmed', '11-03T08:00 confirmed']);
  expect(await facility.slot('Wasser_2027-W43')).toMatchObject({ title: 'Wasser', group: null });
});

test.each([
  [{ members: MEMBERS.replace(', Hüfte 2', ', Hüfte 3') }, 'row 3, column Kurs: "Hüfte 3" is not in the timetable'],
  [{ members: MEMBERS.replace('TN-Nr.', 'Nr.') }, 'row 2, column Teilnehmer: must be a number, not a name'],
  [{ members: MEMBERS.replace('001;', '001 (Eva);') }, 'row 2, column TN-Nr.: must be a number, not a name'],
  [{ members: MEMBERS.replace('001;', 'PROBE, E. 001;') }, 'row 2, column TN-Nr.: must be a number, not a name'],
  [{ members: MEMBERS.replace(';Kurs', ';Wann') }, 'column Kurs: is missing'],
  [{ members: MEMBERS.replace('Übungs-BKK', '') }, 'row 6, column Kasse: is needed'],
  [{ members: MEMBERS.replace('0818', '') }, 'row 6, column Verordnungsnummer: is'],
  [{ courses: COURSES.replace('Aqua;', 'Hüfte 2;') }, 'row 5, column Kurs: "Hüfte 2" is listed twice'],
  [{ courses: COURSES.replace('freitags;9-9:30', 'So;2:30-4:00') }, '31.10.2027: the time occurs twice'],
  [{ courses: '' }, 'lack a timetable'],
  [{ closures: closing('25.10.2027;;;Bekken') }, '"Bekken" is not a place in the timetable'],
  [{ closures: 'Datum;Grund;Kurs\n25.10.2027;Urlaub;Aqua' }, 'cannot narrow a closure'],
  [{ to: '17.10.2027' }, 'must not be before'],
  [{ to: '14.11.2072' }, 'at most two years'],
  [{ from: '01.01.2027', to: '31.03.2027' }, 'That period is over'],
])('refuses bad lists %#, and stores nothing', async (lists, cause) => {
  const { exit, err } = await run(...planning(lists));
  expect(err).toContain(cause);
  expect(exit).toBeGreaterThan(0);
  expect(await facility.all('slots')).toEqual([]);
});
