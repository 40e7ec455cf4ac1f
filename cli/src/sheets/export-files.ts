import { inGermany, type Language } from '@rehab-sport/contract';
import { RECORD_KINDS, type RecordKind } from '@rehab-sport/contract/schemas';
import { stringify } from 'csv-stringify/sync';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Listed, listAll } from '../client';
import { Failure } from '../failure';
import { guardFormula } from './cells';
import { COLUMNS, inLanguage } from './columns';
import { remembering } from './times';

const FILE_NAMES = {
  programmes: ['programmes.csv', 'verordnungen.csv'],
  slots: ['slots.csv', 'gruppenstunden.csv'],
  appointments: ['appointments.csv', 'termine.csv'],
} as const;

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

const AS_ROW: { [Kind in RecordKind]: (record: Listed[Kind]) => Record<string, unknown> } = {
  // The figure that was sent, since sessions attended after it are added on top.
  programmes: (programme) => ({ ...programme, unitsDone: programme.unitsReported }),
  slots: (slot) => ({ ...slot, ...timeCells(slot) }),
  appointments(appointment) {
    const { ref, programmeRef, slotRef, status, version } = appointment;
    return slotRef ? { ref, programmeRef, slotRef, status, version } : { ...appointment, ...timeCells(appointment) };
  },
};

async function asCsv<Kind extends RecordKind>(kind: Kind, language: Language) {
  const columns = COLUMNS[kind];
  const rows = (await listAll(kind)).map((record) => {
    const row = AS_ROW[kind](record);
    return columns.map(({ field, write }) =>
      (row[field] ?? null) === null ? '' : guardFormula(write(String(row[field]), language)),
    );
  });
  const header = columns.map(({ headers }) => inLanguage(headers, language));
  // Quoted at either separator: a spreadsheet that splits at the other one must not find a formula mid-cell.
  const format = {
    bom: true,
    delimiter: language === 'de' ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[,;]/,
  };
  return { rows: rows.length, csv: stringify([header, ...rows], format) };
}

export async function exportFiles(folder: string, { language, force }: { language: Language; force?: boolean }) {
  const targets = RECORD_KINDS.map((kind) => ({ kind, file: join(folder, inLanguage(FILE_NAMES[kind], language)) }));
  const taken = force ? undefined : targets.find(({ file }) => existsSync(file));
  if (taken) throw new Failure('file_exists', `${taken.file} exists. Choose another folder, or add --force.`);

  const lists = await Promise.all(targets.map(async ({ kind, file }) => ({ file, ...(await asCsv(kind, language)) })));
  try {
    await mkdir(folder, { recursive: true });
    for (const { file, csv } of lists) await writeFile(file, csv, { mode: 0o600 });
  } catch (error) {
    throw new Failure('cannot_write', `Cannot write to ${folder} (${error instanceof Error ? error.message : error}).`);
  }
  return lists.map(({ file, rows }) => ({ file, rows }));
}
