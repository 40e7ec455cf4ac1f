import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { MAX_RECORDS, MAX_RECORDS_BYTES } from '@rehab-sport/contract/schemas';
import { CsvError, parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { type Header, readHeader } from './header';

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_WITHIN_ROWS = 30;

export class FileFault extends Error {
  constructor(
    message: string,
    readonly row?: number,
  ) {
    super(message);
  }
}

const tidy = (cell: string) =>
  cell
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s*[\r\n\t]\s*|\u00A0/g, ' ')
    .trim();

const split = (text: string, delimiter: string, options: { to?: number; skip_records_with_error?: boolean }) =>
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    ...options,
  });

/** The header says how the file is split: only the right delimiter yields column names that we know. */
function findHeader(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    split(text, delimiter, { to: HEADER_WITHIN_ROWS, skip_records_with_error: true }).flatMap((cells, index) => {
      const header = readHeader(cells.map(tidy));
      return header ? [{ header, delimiter, index }] : [];
    }),
  );
  return candidates.sort((a, b) => b.header.known - a.header.known)[0];
}

async function readBytes(file: string) {
  try {
    if ((await stat(file)).size <= MAX_RECORDS_BYTES) return await readFile(file);
  } catch (error) {
    throw new FileFault(`cannot be read (${error instanceof Error ? error.message : error})`);
  }
  throw new FileFault(`is larger than ${MAX_RECORDS_BYTES / 1024 / 1024} MB`);
}

export interface Table {
  header: Header;
  headerRow: number;
  /** Numbered as a spreadsheet shows them. */
  rows: { row: number; cells: string[] }[];
}

export async function readTable(file: string): Promise<Table> {
  const bytes = await readBytes(file);
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252').normalize('NFC');
  const found = findHeader(text);
  if (!found) {
    throw new FileFault(
      'has no header row that names programmes, slots or appointments. Save it as CSV, with the columns of docs/facilities.md',
    );
  }

  const { header, delimiter, index } = found;
  const rows: Table['rows'] = [];
  try {
    split(text, delimiter, {}).forEach((raw, position) => {
      const cells = raw.map(tidy);
      const repeatsHeader = header.names.every((name, column) => name === (cells[column] ?? ''));
      // A remark beside an empty row is no record.
      const holdsData = cells.some((cell, column) => cell && (header.columns[column] || !header.names[column]));
      if (position > index && holdsData && !repeatsHeader) rows.push({ row: position + 1, cells });
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileFault(
      'has a quotation mark that is never closed, or is closed in the middle of a cell',
      Number(error.records) + 1,
    );
  }
  if (rows.length > MAX_RECORDS) throw new FileFault(`has more than ${MAX_RECORDS} rows`);
  return { header, headerRow: index + 1, rows };
}
