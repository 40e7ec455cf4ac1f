import { MAX_RECORDS_BYTES } from '@rehab-sport/contract/schemas';
import { readFile, stat } from 'node:fs/promises';
import { tidy } from './cells';
import { type Header, headerReader } from './header';
import type { ListFormat } from './list-format';
import { FileFault } from './problems';
import { readCsv } from './read-csv';
import { findMonth, findWeekday, HEADING_WORDS, TOTAL_WORDS, wordKey } from './words';

const HEADER_WITHIN_ROWS = 30;
/** A zip archive (.xlsx, .ods, .numbers), and a compound file (.xls, or any workbook with a password). */
const WORKBOOK_STARTS = ['504b0304', 'd0cf11e0'];

const TOTALS = new Set(TOTAL_WORDS.map(wordKey));
const HEADINGS = new Set(HEADING_WORDS.map(wordKey));

export interface Table<Kind extends string> {
  header: Header<Kind>;
  headerRow: number;
  rows: { row: number; cells: string[] }[];
  /** Totals and headings. */
  skipped: { row: number; text: string }[];
}

async function readBytes(file: string) {
  try {
    if ((await stat(file)).size <= MAX_RECORDS_BYTES) return await readFile(file);
  } catch (error) {
    throw new FileFault(`cannot be read (${error instanceof Error ? error.message : error})`);
  }
  throw new FileFault(`is larger than ${MAX_RECORDS_BYTES / 1024 / 1024} MB`);
}

/** "Summe" with nothing but counts beside it, or "KW 23" alone. A record may be named so, too. */
function isNoRecord([first = '', ...others]: string[]) {
  if (others.some((cell) => !/^[\d.,]+( \p{L}+\.?)?$/u.test(cell))) return false;
  const isRuledLine = !wordKey(first) && others.length === 0;
  const word = wordKey(/\p{L}+/u.exec(first)?.[0] ?? '');
  return (
    isRuledLine ||
    TOTALS.has(word) ||
    (others.length === 0 && Boolean(HEADINGS.has(word) || findWeekday(word) || findMonth(word)))
  );
}

function tableBelow<Kind extends string>(header: Header<Kind>, headerRow: number, lines: string[][]) {
  const table: Table<Kind> = { header, headerRow, rows: [], skipped: [] };
  lines.slice(headerRow).forEach((line, index) => {
    const [row, cells] = [headerRow + index + 1, line.map(tidy)];
    const repeatsHeader = header.names.every((name, column) => name === (cells[column] ?? ''));
    // A remark beside an empty row is no record.
    const holdsData = cells.some((cell, column) => cell && (header.columns[column] || !header.names[column]));
    if (repeatsHeader || !holdsData) return;
    const filled = cells.filter(Boolean);
    if (isNoRecord(filled)) table.skipped.push({ row, text: filled.join(' ') });
    else table.rows.push({ row, cells });
  });
  return table;
}

/** The list of a CSV file, or that of each sheet of a workbook. Some of the sheets may hold none. */
export async function readTables<Kind extends string>(file: string, formats: ListFormat<Kind>[]) {
  const readHeader = headerReader(formats);
  const findHeader = (rows: string[][]) =>
    rows
      .slice(0, HEADER_WITHIN_ROWS)
      .flatMap((cells, index) => {
        const header = readHeader(cells.map(tidy));
        return header ? [{ ...header, row: index + 1 }] : [];
      })
      .sort((a, b) => b.known - a.known)[0];

  const bytes = await readBytes(file);
  const sheets = WORKBOOK_STARTS.includes(bytes.toString('hex', 0, 4))
    ? await (await import('./read-workbook')).readWorkbook(bytes)
    : [{ sheet: undefined, rows: readCsv(bytes, HEADER_WITHIN_ROWS, findHeader) }];

  const tables = sheets.map(({ sheet, rows }) => {
    const header = findHeader(rows);
    return { sheet, isEmpty: rows.length === 0, table: header && tableBelow(header, header.row, rows) };
  });
  if (tables.some(({ table }) => table)) return tables.filter(({ isEmpty }) => !isEmpty);
  const kinds = new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(formats.map(({ kind }) => kind));
  throw new FileFault(
    `has no header row that names ${kinds}. Save it as CSV or .xlsx, with the columns of docs/lists.md`,
  );
}
