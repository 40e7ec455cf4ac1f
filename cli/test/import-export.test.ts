import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { readdirSync, readFileSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import readSheets from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { details, newParticipant, ok, slot } from '../../backend/test/support/client';
import { useServer } from '../../backend/test/support/test-server';
import { useDesk } from './desk-files';
import { FIXTURES } from './run-command';

const server = useServer();
const { facility, run, json, file } = useDesk(server);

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

  test('takes a short file for no list of everything, and still names what it drops', async () => {
    await run('import', ...FIXTURES);
    const own = (ref, programmeRef, day) => ({ ref, programmeRef, ...details(Date.UTC(2088, 9, day, 8)) });
    const others = Array.from({ length: 20 }, (_, day) => own(`B-${day}`, 'R-2', day));
    await facility.write({ appointments: [...others, own('A-1', 'R-1', 15), own('A-2', 'R-1', 16)] });
    expect((await json('import', file('Termin;Status\nE-1;\nA-2;'))).unlisted).toMatchObject([{ ref: 'A-1' }]);
    expect((await json('import', file('Termin;Status\nB-1;\nB-2;'))).unlisted).toEqual([]);
  });

  test('keeps the length of a slot that gets a new date and no end', async () => {
    await run('import', ...FIXTURES);
    await run('import', file('Stunde;Datum;Beginn;Art\nK-01;06.09.2088;9:15;RS'));
    expect(await facility.slot('K-01')).toMatchObject({ endsAt: '2088-09-06T08:00:00.000Z', type: 'rehab_sport' });
  });

  test('refuses numbers that have lost their zeros, naming both spellings', async () => {
    await run('import', ...FIXTURES);
    const { exit, err } = await run('import', file('Verordnung;Teilnehmer;Verordnungsnummer\nR-1;52;\nR-2;;816'));
    expect(exit).toBe(1);
    expect(err).toMatch(
      /row 2, column Teilnehmer: .*"52".*"00052"[^]*row 3, column Verordnungsnummer: .*"816".*"0816"/,
    );
  });

  test('reads the slot where its date and time stand beside it, and names a cell that differs', async () => {
    await run('import', ...FIXTURES);
    const list = 'Termin;Stunde;Datum;Uhrzeit\nE-1;K-02;14.12.2088;18:00-19:00\nE-2;K-02;15.12.2088;18 Uhr';
    expect(await json('import', file(list))).toMatchObject({ updated: 1, ignoredCells: [{ row: 3, column: 'Datum' }] });
    expect(await facility.appointment('E-1')).toMatchObject({ slotRef: 'K-02' });
  });

  test("shows the note for the app to the participant, and none of the desk's own", async () => {
    await run('import', ...FIXTURES);
    const participant = await newParticipant(server, [facility, '00052']);
    await run(
      'import',
      file('Stunde;Abgesagt;Hinweis in der App;Hinweis;Note\nK-01;ausgefallen;Heizung defekt;intern;intern'),
    );
    const [appointment] = await participant.appointments();
    expect(appointment).toMatchObject({ status: 'cancelled', history: [{ note: 'Heizung defekt' }] });
  });

  test("prints the server's warnings, and the rows that it skips", async () => {
    await run('import', ...FIXTURES);
    const { out } = await run('import', file('Stunde;Plätze\nKW 37\nK-01;3\nSumme;3'));
    expect(out).toMatch(/K-01 is overfull[^]*"KW 37" \(.*row 2\)\n.*"Summe 3" \(.*row 4\)/);
  });
});

describe('export', () => {
  async function exported(...options) {
    await run('import', ...FIXTURES);
    const tricky = { title: '=1+1', trainerName: "'@SUM(A1)", locationName: 'x,=2;=3 "y"', group: '-' };
    await facility.write({
      slots: [
        slot('+49', '2027-10-31T00:30:00Z', tricky),
        slot('late', '2027-06-01T21:30:10Z', { cancelled: true, type: 'functional_training' }),
        slot('K\u00a03', '2027-06-08T21:15:00Z', { title: '1,23E+11' }),
      ],
      appointments: [{ ref: 'own', programmeRef: 'R-1', ...details('2027-07-01T08:00:00Z'), status: 'attended' }],
    });
    const folder = join(server.dataDir, crypto.randomUUID());
    expect((await run('export', folder, ...options)).exit).toBe(0);
    expect((await run('export', folder, ...options)).err).toContain('exists');
    return readdirSync(folder).map((name) => join(folder, name));
  }
  const UNCHANGED = { created: 0, updated: 0, unchanged: 10, kept: [] };

  test.each([
    ['de', ';'],
    ['en', ','],
  ])(
    'in %s holds no formula, and imports back unchanged after a spreadsheet has saved it',
    async (language, delimiter) => {
      const files = await exported('--language', language);
      const lists = files.map((path) => parse(readFileSync(path), { bom: true, delimiter }));
      expect(lists.flat(2).filter((cell) => /^[=+@-]/.test(cell))).toEqual([]);
      expect(files.map((path) => readFileSync(path, 'utf8')).join()).toContain('"x,=2;=3 ""y"""');
      expect(await json('import', ...files)).toMatchObject(UNCHANGED);

      const asSaved = (cell) => (/^\d+$/.test(cell) ? String(Number(cell)) : cell.replace(/^\d\d:\d\d$/, '$&:00'));
      const saved = lists.map((rows) => file(stringify(rows.map((cells) => cells.map(asSaved)))));
      expect(await json('import', ...saved)).toMatchObject(UNCHANGED);
    },
  );

  test('as a workbook keeps zeros, shows who and when, and imports back unchanged', async () => {
    const [workbook] = await exported('--format', 'xlsx');
    const [programmes, slots, appointments] = (await readSheets(workbook)).map(({ data: [header, ...rows] }) =>
      rows.map((cells) => Object.fromEntries(header.map((name, position) => [name, cells[position]]))),
    );
    expect(programmes[0]).toMatchObject({ Teilnehmer: '00052', Verordnungsnummer: '0815' });
    expect(slots.find(({ Stunde }) => Stunde === 'K-01')).toMatchObject({ 'Belegt (nur zur Ansicht)': '4' });
    expect(appointments[0]).toMatchObject({
      'Teilnehmer (nur zur Ansicht)': '00052',
      'Zeit (nur zur Ansicht)': '07.09.2088 09:15',
    });
    expect(await json('import', workbook)).toMatchObject(UNCHANGED);
  });
});
