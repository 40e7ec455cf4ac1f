import type { Language } from '@rehab-sport/contract';
import { stringify } from 'csv-stringify/sync';
import { guardFormula } from './cells';

export const FILE_FORMATS = ['csv', 'xlsx'] as const;
export type FileFormat = (typeof FILE_FORMATS)[number];

const WIDEST_COLUMN = 40;

export const csvFile = (rows: string[][], language: Language) =>
  stringify(
    rows.map((cells) => cells.map(guardFormula)),
    {
      bom: true,
      delimiter: language === 'de' ? ';' : ',',
      record_delimiter: 'windows',
      // Quoted at either separator: a spreadsheet that splits at the other one must not find a formula mid-cell.
      quoted_match: /[,;]/,
    },
  );

/** Every cell is formatted as text, so it keeps its zeros and never runs as a formula, also once it is edited. */
export async function workbookFile(sheets: { sheet?: string; rows: string[][] }[]) {
  const { default: writeWorkbook } = await import('write-excel-file/node');
  return writeWorkbook(
    sheets.map(({ sheet, rows }) => ({
      sheet,
      stickyRowsCount: 1,
      columns: rows[0]?.map((_header, position) => ({
        width: Math.min(
          WIDEST_COLUMN,
          2 + rows.reduce((most, cells) => Math.max(most, cells[position]?.length ?? 0), 0),
        ),
      })),
      data: rows.map((cells, index) =>
        cells.map((value) =>
          value ? { value, format: '@', ...(index === 0 && { fontWeight: 'bold' as const }) } : null,
        ),
      ),
    })),
  ).toBuffer();
}

/** The first row is the header. */
export const tableFile = async (rows: string[][], format: FileFormat, language: Language) =>
  format === 'csv' ? csvFile(rows, language) : workbookFile([{ rows }]);
