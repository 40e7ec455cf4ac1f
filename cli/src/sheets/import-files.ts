import { isOpen, type Problem } from '@rehab-sport/contract';
import { MAX_RECORDS, RECORD_KINDS, type RecordKind, type RecordsOutcome } from '@rehab-sport/contract/schemas';
import { call, listAll } from '../client';
import { Failure } from '../failure';
import { COLUMNS } from './columns';
import { type Header, headerFaults } from './header';
import { type FieldFault, readRecord } from './read-record';
import { FileFault, readTable } from './read-table';

interface SheetProblem {
  file: string;
  row?: number;
  column?: string;
  cause: string;
}

interface Entry {
  file: string;
  row: number;
  header: Header;
  fields: Record<string, unknown>;
}

const PROBLEMS_SHOWN = 1000;

function locate({ file, row, header }: Entry, { field, cause }: FieldFault): SheetProblem {
  const inFile = header.names[header.columns.findIndex((column) => column?.field === field)];
  const column = inFile ?? COLUMNS[header.kind].find((known) => known.field === field)?.headers[1] ?? field;
  return { file, row, column, cause };
}

function refuse(problems: SheetProblem[]) {
  problems.sort((a, b) => a.file.localeCompare(b.file) || (a.row ?? 0) - (b.row ?? 0));
  const lines = problems
    .slice(0, PROBLEMS_SHOWN)
    .map(
      ({ file, row, column, cause }) =>
        `${[file, row && `row ${row}`, column && `column ${column}`].filter(Boolean).join(', ')}: ${cause}`,
    );
  return new Failure(
    'invalid_input',
    [...lines, `Nothing was stored. Problems: ${problems.length}.`].join('\n'),
    problems,
  );
}

async function readFiles(files: string[], progress: (text: string) => void) {
  const entries: Record<RecordKind, Entry[]> = { programmes: [], slots: [], appointments: [] };
  const problems: SheetProblem[] = [];
  const ignoredColumns: { file: string; column: string }[] = [];
  const faultyRefs = new Set<unknown>();
  let everyFileRead = true;
  let total = 0;

  for (const file of files) {
    const table = await readTable(file).catch((fault: unknown) => {
      if (!(fault instanceof FileFault)) throw fault;
      problems.push({ file, row: fault.row, cause: fault.message });
    });
    const faults = table ? headerFaults(table.header) : [];
    problems.push(...faults.map((fault) => ({ file, row: table?.headerRow, ...fault })));
    if (!table || faults.length > 0) {
      everyFileRead = false;
      continue;
    }

    const { header, rows } = table;
    total += rows.length;
    if (total > MAX_RECORDS) throw refuse([{ file, cause: `brings the import to more than ${MAX_RECORDS} rows` }]);
    progress(`Reading ${file}: ${rows.length} ${header.kind}`);
    ignoredColumns.push(
      ...header.names.filter((name, position) => name && !header.columns[position]).map((column) => ({ file, column })),
    );
    for (const { row, cells } of rows) {
      const { fields, faults: rowFaults } = readRecord(header, cells);
      const entry = { file, row, header, fields };
      problems.push(...rowFaults.map((fault) => locate(entry, fault)));
      if (rowFaults.length > 0) faultyRefs.add(fields.ref);
      else entries[header.kind].push(entry);
    }
  }
  return { entries, problems, ignoredColumns, faultyRefs, everyFileRead, total };
}

export async function importFiles(files: string[], dryRun: boolean, progress: (text: string) => void) {
  const { entries, problems, ignoredColumns, faultyRefs, everyFileRead, total } = await readFiles(files, progress);
  if (!everyFileRead) throw refuse(problems);

  // With faults found already, the server still checks the other rows, so that one run names them all.
  const onlyChecking = dryRun || problems.length > 0;
  progress(`${onlyChecking ? 'Checking' : 'Storing'} ${total} rows`);
  const records = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, entries[kind].map(({ fields }) => fields)]));
  const outcome = await call<RecordsOutcome>('PUT', `/facility/records?dryRun=${onlyChecking}`, records).catch(
    (failure: unknown) => {
      if (!(failure instanceof Failure && failure.problems)) throw failure;
      for (const { path, message } of failure.problems as Problem[]) {
        const [kind, index, field = ''] = path;
        const entry = entries[kind as RecordKind]?.[Number(index)];
        if (!entry) throw failure;
        const namesFaultyRow = (field === 'slotRef' || field === 'programmeRef') && faultyRefs.has(entry.fields[field]);
        if (!namesFaultyRow) problems.push(locate(entry, { field, cause: message }));
      }
    },
  );
  if (!outcome || problems.length > 0) throw refuse(problems);

  const kept = new Set<unknown>(outcome.kept);
  const keptRows = RECORD_KINDS.flatMap((kind) => entries[kind])
    .filter(({ fields }) => kept.has(fields.ref))
    .map(({ file, row, fields }) => ({ file, row, ref: String(fields.ref) }));

  const listed = new Set(entries.appointments.map(({ fields }) => fields.ref));
  const future = listed.size > 0 ? await listAll('appointments', { from: new Date().toISOString() }) : [];
  const unlisted = future
    .filter(({ ref, status }) => isOpen(status) && !listed.has(ref))
    .map(({ ref, participantRef, startsAt }) => ({ ref, participantRef, startsAt }));

  return { ...outcome, keptRows, unlisted, ignoredColumns };
}

export type ImportReport = Awaited<ReturnType<typeof importFiles>>;
