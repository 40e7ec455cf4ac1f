import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';
import { FileFault } from './problems';

const DELIMITERS = [';', ',', '\t', '|'];

const split = (text: string, delimiter: string, options: Pick<Options, 'to' | 'skip_records_with_error'> = {}) =>
  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    ...options,
  });

/** Two stray quotes make one cell of all between them, with the line ends and separators of the rows that were there. */
const swallowsRows = (cells: string[], delimiter: string, width: number) =>
  cells.some((cell, position) => {
    if (!/[\r\n]/.test(cell) || !cell.includes(delimiter)) return false;
    const pieces = cell.split(/[\r\n]/).map((line) => line.split(delimiter).length);
    const endsInItsColumn = position > 0 && pieces.at(-1) === position + 1;
    return cells.length !== width || endsInItsColumn || pieces.some((count) => count >= width);
  });

/** The header says how the file is split: only the right delimiter yields column names that we know. */
export function readCsv(
  bytes: Buffer,
  headerWithinRows: number,
  findHeader: (rows: string[][]) => { known: number; names: string[] } | undefined,
): string[][] {
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const [best] = DELIMITERS.flatMap((delimiter) => {
    const header = findHeader(split(text, delimiter, { to: headerWithinRows, skip_records_with_error: true }));
    return header ? [{ ...header, delimiter }] : [];
  }).sort((a, b) => b.known - a.known);
  if (!best) return [];

  try {
    const rows = split(text, best.delimiter);
    const swallowing = rows.findIndex((cells) => swallowsRows(cells, best.delimiter, best.names.length));
    if (swallowing === -1) return rows;
    throw new FileFault('has a stray quotation mark, which joins it with the row below', swallowing + 1);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileFault(
      'has a quotation mark that is never closed, or is closed in the middle of a cell',
      Number(error.records) + 1,
    );
  }
}
