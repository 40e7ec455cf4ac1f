import { spawn } from 'node:child_process';
import { readdirSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, describe, expect, test } from 'vitest';
import { details, newFacility, newParticipant, ok, slot } from '../../backend/test/support/client';
import { useServer } from '../../backend/test/support/test-server';
import { COMMAND, OPERATOR_KEY } from '../../testing/server-process';
import { FIXTURES, runCommand } from './run-command';

const server = useServer();
let facility;
beforeEach(async () => void (facility = await newFacility(server.url)));

const env = () => ({ REHAB_URL: server.url, REHAB_KEY: facility.token });
const run = (...args) => runCommand(COMMAND, args, env());
const json = async (...args) => JSON.parse((await run(...args, '--json')).out);

function file(content, name = `${crypto.randomUUID()}.csv`) {
  writeFileSync(join(server.dataDir, name), content);
  return join(server.dataDir, name);
}

describe('import', () => {
  test('takes files in any order and encoding, with zeros, umlauts and German time intact', async () => {
    expect(await run('import', ...FIXTURES)).toMatchObject({
      exit: 0,
      out: '6 created, 0 updated, 0 unchanged, 0 kept.\n',
    });
    expect(await facility.all('appointments')).toMatchObject([
      {
        participantRef: '00052',
        startsAt: '2088-09-07T07:15:00.000Z',
        trainerName: 'Käthe Probe',
        locationName: 'Saal 1; Südflügel',
      },
      { participantRef: '00053', startsAt: '2088-12-14T17:00:00.000Z', status: 'confirmed' },
    ]);
    expect(await facility.all('programmes')).toMatchObject([
      { costBearer: 'Prüfkasse Süd', prescriptionNo: '0815', validFrom: '2088-08-16', unitsDone: 7 },
      { type: 'functional_training', unitsApproved: null },
    ]);
  });

  test.each([
    [
      'English, commas',
      'Slot,Date,Start,End,Title,Trainer,Location,Places\nK-01,2088-09-07,09:15,10:00,Hüftschule,Käthe Probe,Saal 1; Südflügel,12',
    ],
    ['tabs, UTF-16', Buffer.from('\ufeffSTUNDE\tPLÄTZE\tORT\r\nK-01\t12\tSaal 1; Südflügel\r\n', 'utf16le')],
    [
      'stray spaces and rows',
      'sep=;\nPlan, Stand "heute"\n\n stunde ; plaetze ; Ort \n\n K-01\u00a0; 12,0 ; "Saal 1; Südflügel" \n;;\n',
    ],
    ['a pasted tab', 'Stunde;Ort\nK-01;"Saal 1;\tSüdflügel"'],
    ["the API's names", 'ref,startsAt,capacity\nK-01,2088-09-07T07:15:00Z,12'],
  ])('reads the same row from %s', async (_form, content) => {
    await run('import', ...FIXTURES);
    expect(await json('import', file(content))).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 1,
      ignoredColumns: [],
    });
  });

  test('passes over a remark beside an empty row', async () => {
    await run('import', ...FIXTURES);
    expect(await json('import', file('Stunde;Plätze;Bemerkung\nK-01;12;\n;;Ferien'))).toMatchObject({
      unchanged: 1,
      ignoredColumns: [{ column: 'Bemerkung' }],
    });
  });

  test('names every fault with file, row and column, and stores nothing', async () => {
    const slots = file(
      'Stunde;Datum;Beginn;Ende;Titel;Übungsleitung;Ort;Plätze\n\nA;03/04/2027;9:00;10:00;T;M;H;5\nB;28.03.2027;2:30;4:00;T;M;H;viele\nC;01.06.2027;9:00;8:00;T;M;H;5\nD;01.06.2027;9:00;10:00;T;M;H;5;extra\n',
      'slots.csv',
    );
    const appointments = file('Termin;Verordnung;Stunde\nT1;R-1;A\nT2;R-9;C\n', 'termine.csv');
    const { exit, err } = await run('import', slots, appointments, FIXTURES[2]);
    expect(exit).toBe(1);
    expect(
      err
        .replaceAll(`${server.dataDir}/`, '')
        .split('\n')
        .filter((line) => line.includes(', row ')),
    ).toEqual([
      expect.stringMatching(/^slots.csv, row 3, column Datum: "03\/04\/2027" could be day\/month or month\/day/),
      expect.stringMatching(/^slots.csv, row 4, column Plätze: "viele" must be a whole number/),
      expect.stringMatching(/^slots.csv, row 4, column Beginn: .* the clocks skip/),
      'slots.csv, row 5, column Ende: must be after the start',
      expect.stringMatching(/^slots.csv, row 6, column no. 9: "extra" has no header/),
      'termine.csv, row 3, column Verordnung: "R-9" is not known',
    ]);
    expect(await facility.all('programmes')).toEqual([]);
  });

  test.each([
    ['Stunde;Pläze;Ort\nK;1;H', 'is it "Plätze"'],
    ['Stunde;Ort;Raum\nK;1;H', 'second column'],
    ['Stunde;Ort\nK;"H\nL;I', 'never closed'],
    ['Name;Vorname\nA;B', 'no header row'],
    [`Stunde;Ort\n${'K;H\n'.repeat(100_001)}`, 'more than 100000 rows'],
  ])('refuses bad file %#', async (content, cause) => {
    expect(await run('import', file(content))).toMatchObject({ exit: 1, err: expect.stringContaining(cause) });
  });

  test('refuses a huge or missing file', async () => {
    const huge = file('');
    truncateSync(huge, 2 ** 31);
    expect((await run('import', huge, 'nowhere.csv')).err).toMatch(/larger than 32 MB[^]*nowhere.csv: cannot be read/);
  });

  test('as a dry run shows what would change', async () => {
    expect((await run('import', '--dry-run', ...FIXTURES)).out).toMatch(
      /nothing stored[^]*New slots:\n {2}K-01\n {2}K-02/,
    );
    expect(await facility.all('slots')).toEqual([]);
  });

  test('names kept rows, and future appointments that are no longer listed', async () => {
    await run('import', ...FIXTURES);
    const participant = await newParticipant(server, [facility, '00052']);
    await ok(participant.post(`/appointments/${(await facility.appointment('E-1')).id}/cancel`));
    const report = await json('import', file('Termin;Status\nE-1;bestätigt'));
    expect(report).toMatchObject({ keptRows: [{ ref: 'E-1', row: 2 }], unlisted: [{ ref: 'E-2' }] });
  });
});

test.each(['de', 'en'])('an export in %s imports back unchanged, and no cell is a formula', async (language) => {
  await run('import', ...FIXTURES);
  const tricky = { title: '=1+1', trainerName: "'@SUM(A1)", locationName: 'x,=2;=3 "y"', group: '-' };
  await facility.write({
    slots: [slot('+49', '2027-10-31T00:30:00Z', tricky), slot('late', '2027-06-01T21:30:10Z', { cancelled: true })],
    appointments: [{ ref: 'own', programmeRef: 'R-1', ...details('2027-07-01T08:00:00Z'), status: 'attended' }],
  });
  const folder = join(server.dataDir, language);
  expect((await run('export', folder, '--language', language)).exit).toBe(0);
  expect((await run('export', folder, '--language', language)).err).toContain('exists');
  const files = readdirSync(folder).map((name) => join(folder, name));
  expect(files.map((path) => readFileSync(path, 'utf8').replace(/"x,=2;=3 ""y"""/, '')).join('\n')).not.toMatch(
    /(^|[;,])"?[=+@-]/m,
  );
  expect(await json('import', ...files)).toMatchObject({ created: 0, updated: 0, unchanged: 9, kept: [] });
});

test('the desk moves and cancels, and its old list undoes neither', async () => {
  await run('import', ...FIXTURES);
  expect((await run('move', 'E-1', '--start', '08.09.2088 14:00')).out).toBe('E-1 is now on 08.09.2088 14:00.\n');
  await run('cancel-slot', 'K-02');
  await run('import', ...FIXTURES);
  expect(await facility.all('appointments')).toMatchObject([
    { status: 'rescheduled', endsAt: '2088-09-08T12:45:00.000Z' },
    { status: 'cancelled' },
  ]);
  expect(await json('move', 'E-2', '--slot', 'K-01')).toMatchObject({ status: 'rescheduled', slotRef: 'K-01' });
  expect(await json('cancel', 'E-1')).toMatchObject({ status: 'cancelled' });
  await run('remove', 'participant', '00052');
  expect(await facility.all('programmes')).toHaveLength(1);
});

test('a facility is created, sets its rules, and handles codes and messages', async () => {
  const created = await runCommand(COMMAND, ['create', '--name', 'Bad', '--address', 'Park 1', '--json'], {
    ...env(),
    REHAB_KEY: OPERATOR_KEY,
  });
  facility = { token: JSON.parse(created.out).key };
  expect(await json('set', '--allows-cancel', 'nein', '--reschedule-deadline-hours', '48')).toMatchObject({
    allowsCancel: false,
    rescheduleDeadlineHours: 48,
    cancelDeadlineHours: 24,
  });

  const { id, code } = await json('codes', 'issue', '007');
  const participant = await newParticipant(server);
  await ok(participant.post('/links', { code }));
  await run('message', '--title', 'Hallo', '--body', 'Zeile 1\nZeile 2', '--participant', '007');
  expect((await ok(participant.get('/messages'))).messages).toMatchObject([{ body: 'Zeile 1\nZeile 2' }]);
  await run('codes', 'revoke', id);
  expect((await run('codes', 'list')).out).toMatch(/revoked +007/);
});

test('changes --follow prints each change as it comes', async () => {
  await run('import', ...FIXTURES);
  const participant = await newParticipant(server, [facility, '00052']);
  const follower = spawn(process.execPath, [COMMAND, 'facility', 'changes', '--follow'], { env: env() });
  let printed = '';
  follower.stdout.on('data', (chunk) => (printed += chunk));
  try {
    const path = `/appointments/${(await facility.appointment('E-1')).id}`;
    await ok(participant.post(`${path}/reschedule`, { slotId: (await facility.slot('K-02')).id }));
    await expect.poll(() => printed).toContain('00052 moved E-1 from 07.09.2088 09:15 to 14.12.2088 18:00 (K-02)');
    await ok(participant.post(`${path}/cancel`, { reason: 'time_clash' }));
    await expect.poll(() => printed).toMatch(/^#1 .*\n#2 .*cancelled E-1 on 14.12.2088 18:00 \(time clash\)\n$/);
  } finally {
    follower.kill();
  }
});

test('exit codes tell refusal, wrong usage and no answer apart', async () => {
  const exits = await Promise.all([
    run('--help'),
    run('cancel', 'nothing'),
    runCommand(COMMAND, ['show'], { ...env(), REHAB_KEY: 'wrong' }),
    run('nonsense'),
    runCommand(COMMAND, ['show'], {}),
    runCommand(COMMAND, ['show'], { ...env(), REHAB_URL: server.relay.url }),
  ]);
  expect(exits.map(({ exit }) => exit)).toEqual([0, 1, 1, 2, 2, 3]);
});
