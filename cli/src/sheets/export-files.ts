import { inGermany, type Language } from '@rehab-sport/contract';
import { MAX_RECORDS, MAX_RECORDS_BYTES, RECORD_KINDS, type RecordKind } from '@rehab-sport/contract/schemas';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Listed, listPages } from '../client';
import { Failure } from '../failure';
import { showTime } from '../output';
import { guardLiteral, guardNumber } from './cells';
import { RECORD_LISTS } from './columns';
import { column, count, ref, time } from './list-format';
import { showPlace } from './problems';
import { unpackedSize } from './read-workbook';
import { remembering } from './times';
import { inLanguage } from './words';
import { csvFile, type FileFormat, workbookFile } from './write-table';

const LIST_NAMES = {
  programmes: ['Programmes', 'Verordnungen'],
  slots: ['Slots', 'Gruppenstunden'],
  appointments: ['Appointments', 'Termine'],
} as const;
const WORKBOOK_NAME = ['lists.xlsx', 'listen.xlsx'] as const;
const TOO_LARGE =
  'That is more than one import takes. To send edits back, copy the header and the edited rows into a new file.';

/** For whoever reads the export. An import passes them over. */
const READ_ONLY_COLUMNS = {
  programmes: [],
  slots: [column('booked', count, ['Booked (read-only)', 'Belegt (nur zur Ansicht)'])],
  appointments: [
    column('participantRef', ref, ['Participant (read-only)', 'Teilnehmer (nur zur Ansicht)']),
    column('time', time, ['Time (read-only)', 'Zeit (nur zur Ansicht)']),
  ],
};

const wallClock = remembering((instant) => {
  const moment = inGermany(Date.parse(instant));
  const isPlain = moment.second === 0 && moment.millisecond === 0 && moment.getPossibleOffsets().length === 1;
  return { day: moment.toISODate(), clock: isPlain ? moment.toFormat('HH:mm') : undefined, exact: moment.toISO() };
});

/** Date, start and end as a desk writes them, unless that would not say exactly when. */
function timeCells({ startsAt, endsAt }: { startsAt: string; endsAt: string }) {
  const [start, end] = [wallClock(startsAt), wallClock(endsAt)];
  return {
    day: start.day,
    startsAt: start.clock ?? start.exact,
    endsAt: (end.day === start.day && end.clock) || end.exact,
  };
}

const shownTime = remembering(showTime);

const AS_ROW: { [Kind in RecordKind]: (record: Listed[Kind]) => Record<string, unknown> } = {
  // The figure that was sent, since sessions attended after it are added on top.
  programmes: (programme) => ({ ...programme, unitsDone: programme.unitsReported }),
  slots: (slot) => ({ ...slot, ...timeCells(slot) }),
  appointments(appointment) {
    const { programmeRef, participantRef, slotRef, status, version, startsAt } = appointment;
    const place = slotRef ? { slotRef } : { ...appointment, ...timeCells(appointment) };
    return { ...place, ref: appointment.ref, programmeRef, participantRef, status, version, time: shownTime(startsAt) };
  },
};

export interface ExportOptions {
  format: FileFormat;
  language: Language;
  force?: boolean;
}

async function rowsOf<Kind extends RecordKind>(kind: Kind, { format, language }: ExportOptions) {
  const columns = [...RECORD_LISTS[kind].columns, ...READ_ONLY_COLUMNS[kind]];
  // A CSV file cannot say that 00417 is text, and a spreadsheet would save it as 417.
  const guard = remembering(format === 'csv' ? (cell) => guardNumber(guardLiteral(cell)) : guardLiteral);
  const rows = [columns.map(({ headers }) => inLanguage(headers, language))];
  for await (const page of listPages(kind)) {
    for (const row of page.map(AS_ROW[kind])) {
      rows.push(
        columns.map(({ field, write, isText }) => {
          const cell = (row[field] ?? null) === null ? '' : write(String(row[field]), language);
          return isText ? guard(cell) : cell;
        }),
      );
    }
  }
  return rows;
}

const sizeAsRead = (content: string | Buffer) =>
  typeof content === 'string' ? Buffer.byteLength(content) : unpackedSize(content);

export async function exportFiles(folder: string, options: ExportOptions) {
  const { format, language, force } = options;
  const workbook = join(folder, inLanguage(WORKBOOK_NAME, language));
  const targets = RECORD_KINDS.map((kind) => {
    const name = inLanguage(LIST_NAMES[kind], language);
    return format === 'xlsx'
      ? { kind, file: workbook, sheet: name }
      : { kind, file: join(folder, `${name.toLowerCase()}.csv`) };
  });
  const taken = force ? undefined : targets.find(({ file }) => existsSync(file));
  if (taken) throw new Failure('file_exists', `${taken.file} exists. Choose another folder, or add --force.`);

  const lists = await Promise.all(
    targets.map(async ({ kind, ...place }) => ({ ...place, rows: await rowsOf(kind, options) })),
  );
  const files =
    format === 'xlsx'
      ? [{ file: workbook, content: await workbookFile(lists) }]
      : lists.map(({ file, rows }) => ({ file, content: csvFile(rows, language) }));
  try {
    await mkdir(folder, { recursive: true });
    for (const { file, content } of files) await writeFile(file, content, { mode: 0o600 });
  } catch (error) {
    throw new Failure('cannot_write', `Cannot write to ${folder} (${error instanceof Error ? error.message : error}).`);
  }

  const written = lists.map(({ rows, ...place }) => ({ ...place, rows: rows.length - 1 }));
  const fitsOneImport =
    written.reduce((sum, { rows }) => sum + rows, 0) <= MAX_RECORDS &&
    files.every(({ content }) => sizeAsRead(content) <= MAX_RECORDS_BYTES);
  return { files: written, fitsOneImport };
}

export const describeExport = ({ files, fitsOneImport }: Awaited<ReturnType<typeof exportFiles>>) => [
  ...files.map(({ rows, ...place }) => `${showPlace(place)}: ${rows} rows`),
  ...(fitsOneImport ? [] : [TOO_LARGE]),
];
