import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { RECORD_LISTS } from '../src/sheets/columns';
import { readLists } from '../src/sheets/read-lists';

const folder = mkdtempSync(join(tmpdir(), 'rehab-lists-'));
afterAll(() => rmSync(folder, { recursive: true }));

async function read(content) {
  const file = join(folder, crypto.randomUUID());
  writeFileSync(file, content);
  const { entries, problems, unread } = await readLists([file], Object.values(RECORD_LISTS), () => undefined);
  const records = Object.entries(entries).map(([kind, rows]) => [kind, rows.map(({ fields }) => fields)]);
  return { records: Object.fromEntries(records), problems, ...unread };
}

const TEN_O_CLOCK = { startsAt: '2027-06-08T08:00:00.000Z', endsAt: '2027-06-08T08:45:00.000Z' };
const UNTIL_MIDNIGHT = { startsAt: '2027-06-08T21:00:00.000Z', endsAt: '2027-06-08T22:00:00.000Z' };

test.each([
  ['Stunde;Datum;Uhrzeit\nS;08.06.2027;10:00 - 10:45', 'slots', TEN_O_CLOCK],
  ['Stunde;Tag;Datum;Startzeit;Endzeit\nS;Di;08.06.2027;10;10:45', 'slots', TEN_O_CLOCK],
  ['Stunde;Beginn;Ende\nS;08.06.2027 10:00;10:45', 'slots', TEN_O_CLOCK],
  ['Stunde;Tag;Beginn;Ende\nS;08.06.2027;23:00;24:00', 'slots', UNTIL_MIDNIGHT],
  ['Stunde;Datum;Beginn;Ende\nS;08.06.2027;23:00:00;00:00:00', 'slots', UNTIL_MIDNIGHT],
  [
    'Stunde;Kursname;ÜL;max. Teilnehmer;Gruppe\nS;Yoga;Ida;15 TN;-',
    'slots',
    { title: 'Yoga', trainerName: 'Ida', capacity: 15 },
  ],
  ['Stunde;Kurs;Titel;Kursleiter;Extern belegt\nS;Y-1;Yoga;Ida;-', 'slots', { title: 'Yoga', trainerName: 'Ida' }],
  ['Stunde;Ort;Plätze\nS;Halle "Nord";5', 'slots', { locationName: 'Halle "Nord"', capacity: 5 }],
  ['Stunde,Adresse,Plätze\nS,"Weg 1, Hof\nLeipzig",5', 'slots', { locationAddress: 'Weg 1, Hof Leipzig', capacity: 5 }],
  ['Verordnung;Teilnehmer;Teilnehmer-Nr.\nS;Erika Probe;="00417"', 'programmes', { participantRef: '00417' }],
  [
    'Verordnung;Teilnehmerin;Mitgliedsnummer;Art\nS;Erika Probe;7;FT',
    'programmes',
    { participantRef: '7', type: 'functional_training' },
  ],
  [
    'Verordnung;TN-Nr.;Kasse;Verordnungsdatum;Termin\nS;7;BKK;08. Mrz 27;Di',
    'programmes',
    { participantRef: '7', costBearer: 'BKK', issuedOn: '2027-03-08' },
  ],
  ['Termin;Verordnung;Teilnehmer;Art;Stunde\nS;V;7;RS;K', 'appointments', { programmeRef: 'V', slotRef: 'K' }],
  [
    'Termin;Stunde;Gruppe;Plätze;Status\nS;K;Herz;15;unentschuldigt',
    'appointments',
    { slotRef: 'K', status: 'missed' },
  ],
])('reads %j', async (content, kind, fields) => {
  const { records, problems } = await read(content);
  expect({ records, problems }).toEqual({ records: { [kind]: [{ ref: 'S', ...fields }] }, problems: [] });
});

test.each([
  ['Verordnung;Verordnungsnummer\nV;1,23E+11', 'Verordnungsnummer', 'digits are lost'],
  ['Termin;Stunde\nT;#NV', 'Stunde', "spreadsheet's error"],
  ['Stunde;Datum;Beginn\nS;Mo, 08.06.2027;10:00', 'Datum', 'says Monday, but 08.06.2027 is a Tuesday'],
  ['Stunde;Datum;Beginn\nS;08.06.2027;09.06.2027 10:00', 'Beginn', 'is not on 08.06.2027'],
  ['Stunde;Datum;Beginn;Ende\nS;08.06.2027;10:00-10:45;11:00', 'Ende', 'not the end that stands with the start'],
  [`Stunde;Beginn\nS;${'1 '.repeat(100_000)}`, 'Beginn', 'more than 1000 characters'],
])('refuses row %#', async (content, column, cause) => {
  expect((await read(content)).problems).toMatchObject([{ row: 2, column, cause: expect.stringContaining(cause) }]);
});

test.each([
  'A;H;5\nB;";5\nC;";5',
  'A;H;5\nB;"Halle;5\nC;Halle;5"',
  'A;H;5\n"B;H;5\n"C;H;5',
  'A;H;5\nB;H;"\nC;H;5\nD;H;"',
  'A;H;5\nB;"\nC;";5',
])('refuses the stray quotes in %j, naming the row', (rows) =>
  expect(read(`Stunde;Ort;Bemerkung\n${rows}`)).rejects.toThrow(/row 3: has a (stray )?quotation mark/),
);

test('skips and names totals and headings, but no record of such a name', async () => {
  const { records, ignoredRows } = await read(
    'Stunde;Ort;Plätze\nJuni 2027\nKW 23;;\nKW 23;Bad;5\n;Gesamt:;5 Plätze\n======\nSumme',
  );
  expect(records.slots).toEqual([{ ref: 'KW 23', locationName: 'Bad', capacity: 5 }]);
  expect(ignoredRows.map(({ row }) => row)).toEqual([2, 3, 5, 6, 7]);
});

describe('a workbook', () => {
  const clock = (hours) => ({ value: hours / 24, format: 'hh:mm' });
  const day = { value: new Date('2027-06-08'), format: 'mm/dd/yy' };
  const workbook = (...sheets) =>
    writeWorkbook(sheets.map((data, index) => ({ data, sheet: `B${index + 1}` }))).toBuffer();
  async function edited(edit) {
    const parts = unzipSync(
      await workbook([
        ['Stunde', 'Plätze'],
        ['S', 77],
      ]),
    );
    const sheet = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...parts, [sheet]: strToU8(edit(strFromU8(parts[sheet]))) }, { level: 1 });
  }

  test('has a list on each sheet, read by value', async () => {
    const { records, ignoredSheets, problems } = await read(
      await workbook(
        [
          ['Juni'],
          [],
          ['Stunde', 'Datum', 'Beginn', 'Ende', 'Abgesagt'],
          [1, day, clock(10), clock(10.75), true],
          [2, day, clock(23), clock(24)],
        ],
        [['Telefonkette']],
        [
          ['Verordnung', 'Verordnungsnummer'],
          ['007', 123456789012],
          ['008', 2 ** 60],
        ],
      ),
    );
    expect(records).toEqual({
      slots: [
        { ref: '1', ...TEN_O_CLOCK, cancelled: true },
        { ref: '2', ...UNTIL_MIDNIGHT },
      ],
      programmes: [{ ref: '007', prescriptionNo: '123456789012' }],
    });
    expect(ignoredSheets).toMatchObject([{ sheet: 'B2' }]);
    expect(problems).toMatchObject([{ sheet: 'B3', row: 3, cause: expect.stringContaining('digits are lost') }]);
  });

  test("does not pass off a formula's error as a blank", async () => {
    const failed = await edited((xml) => xml.replace(/r="B2".*?77/, 'r="B2" t="e"><v>#N/A'));
    expect((await read(failed)).problems).toMatchObject([{ row: 2, column: 'Plätze' }]);
  });

  test.each([
    ['unpacks to more than 32 MB', () => edited((xml) => xml + ' '.repeat(32 * 1024 * 1024))],
    ['spans more than', () => edited((xml) => xml.replace('"B2"', '"XFD1048576"'))],
    ['save it as', () => zipSync({ 'content.xml': strToU8('<office:document-content/>') })],
    ['save it as', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['save it as', async () => (await edited(String)).subarray(0, 500)],
  ])('is refused with "%s" (%#)', async (cause, make) => expect(read(await make())).rejects.toThrow(cause));
});
