import { MAX_RECORDS } from '@rehab-sport/contract/schemas';
import { columnName, type Header, headerFaults } from './header';
import type { ListFormat } from './list-format';
import { FileFault, type ListProblem, type Place, refusal, showPlace } from './problems';
import { type FieldFault, readRow, type RowReading } from './read-row';
import { readTables, type Table } from './read-table';

export type Progress = (text: string) => void;

/** A row that was read, and where it stands. */
export interface Entry<Fields = Record<string, unknown>> extends Place, Pick<RowReading, 'aside'> {
  header: Header;
  fields: Fields;
}

/** What was in the files and played no part. */
export interface Unread {
  ignoredSheets: Place[];
  ignoredColumns: Place[];
  ignoredRows: (Place & { text: string })[];
}

export const problemAt = ({ file, sheet, row, header }: Entry<unknown>, { field, cause }: FieldFault): ListProblem => ({
  file,
  sheet,
  row,
  column: columnName(header, field),
  cause,
});

/** Throws if a whole list cannot be read. Rows with problems are left out of `entries`, and are in `faulty`. */
export async function readLists<Kind extends string>(files: string[], formats: ListFormat<Kind>[], progress: Progress) {
  const entries: Partial<Record<Kind, Entry[]>> = {};
  const faulty: Entry[] = [];
  const problems: ListProblem[] = [];
  const unreadable: ListProblem[] = [];
  const unread: Unread = { ignoredSheets: [], ignoredColumns: [], ignoredRows: [] };
  let total = 0;

  function add(place: Place, { header, headerRow, rows, skipped }: Table<Kind>) {
    const faults = headerFaults(header);
    for (const fault of faults) unreadable.push({ ...place, row: headerRow, ...fault });
    if (faults.length > 0) return;

    total += rows.length;
    if (total > MAX_RECORDS) throw refusal([{ ...place, cause: `brings the lists to more than ${MAX_RECORDS} rows` }]);
    progress(`Reading ${showPlace(place)}: ${rows.length} ${header.format.kind}`);
    header.names.forEach((column, position) => {
      if (column && !header.columns[position]) unread.ignoredColumns.push({ ...place, column });
    });
    for (const row of skipped) unread.ignoredRows.push({ ...place, ...row });

    const sound: Entry[] = (entries[header.format.kind] ??= []);
    for (const { row, cells } of rows) {
      const { fields, aside, faults: rowFaults } = readRow(header, cells);
      const entry = { ...place, row, header, fields, aside };
      for (const fault of rowFaults) problems.push(problemAt(entry, fault));
      (rowFaults.length > 0 ? faulty : sound).push(entry);
    }
  }

  for (const file of files) {
    try {
      for (const { sheet, table } of await readTables(file, formats)) {
        if (table) add({ file, sheet }, table);
        else unread.ignoredSheets.push({ file, sheet });
      }
    } catch (fault) {
      if (!(fault instanceof FileFault)) throw fault;
      unreadable.push({ file, row: fault.row, cause: fault.message });
    }
  }
  if (unreadable.length > 0) throw refusal([...unreadable, ...problems]);
  return { entries, faulty, problems, unread, total };
}
