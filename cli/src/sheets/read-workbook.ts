import { MAX_RECORDS_BYTES } from '@rehab-sport/contract/schemas';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';
import { FileFault } from './problems';

const MAX_CELLS = 20_000_000;
const EXACT_DIGITS = 15;

const unreadable = () =>
  new FileFault(
    'is not a workbook that can be read; save it as "Excel Workbook (.xlsx)" without a password, or as CSV',
  );

const isRead = ({ name }: { name: string }) => /\.(xml|rels)$/.test(name);

/** Unpacks nothing: no part unpacks to more than the size that the archive states for it. */
export function unpackedSize(bytes: Uint8Array) {
  let total = 0;
  unzipSync(bytes, {
    filter(part) {
      if (isRead(part)) total += Math.max(part.size, part.originalSize);
      return false;
    },
  });
  return total;
}

/** The reader fills in every cell up to the last row and column, so one stray value far out would exhaust the memory. */
function cellsSpanned(xml: string) {
  let [rows, columns, emptyRows] = [0, 0, 0];
  for (const [, letters = '', row, rest] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["']([^>]*)/g)) {
    if (!letters || rest?.endsWith('/')) emptyRows = Math.max(emptyRows, Number(row));
    else {
      rows = Math.max(rows, Number(row));
      columns = Math.max(
        columns,
        [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
      );
    }
  }
  return rows * columns + emptyRows;
}

/** The reader has no limits of its own, and would pass off a formula's error as an empty cell. */
function checked(bytes: Uint8Array) {
  if (unpackedSize(bytes) > MAX_RECORDS_BYTES)
    throw new FileFault(`unpacks to more than ${MAX_RECORDS_BYTES / 1024 / 1024} MB`);
  const parts = unzipSync(bytes, { filter: isRead });
  let cells = 0;
  for (const [name, content] of Object.entries(parts)) {
    const xml = strFromU8(content);
    if (!xml.includes('sheetData>')) continue;
    cells += cellsSpanned(xml);
    parts[name] = strToU8(xml.replace(/(<c [^<>]*)t="e"/g, '$1t="str"'));
  }
  if (cells > MAX_CELLS)
    throw new FileFault(`spans more than ${MAX_CELLS} cells; delete what stands far below or beside the lists`);
  return zipSync(parts, { level: 0 });
}

/** A workbook counts days from 1900 (or 1904), in no zone. A time alone is a fraction of the first day. */
function dateText(value: Date) {
  const wallTime = new Date(Math.round(value.getTime() / 1000) * 1000).toJSON() as string | null;
  if (!wallTime) return '####';
  const [day, clock] = [wallTime.slice(0, 10), wallTime.slice(11, 19)];
  if (wallTime.startsWith('1899-12-31T00:00:00')) return '24:00';
  if (day < '1905') return clock;
  return clock === '00:00:00' ? day : `${day} ${clock}`;
}

function cellText(value: unknown) {
  if (value instanceof Date) return dateText(value);
  if (typeof value === 'number' && value >= 10 ** EXACT_DIGITS) return value.toExponential();
  return String(value ?? '');
}

/** Each sheet's cells by value, as the text that a CSV file would hold. */
export async function readWorkbook(bytes: Uint8Array) {
  try {
    const sheets = await readSheets(checked(bytes));
    return sheets.map(({ sheet, data }) => ({ sheet, rows: data.map((cells) => cells.map(cellText)) }));
  } catch (error) {
    throw error instanceof FileFault ? error : unreadable();
  }
}
