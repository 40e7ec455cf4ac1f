import { distance } from 'fastest-levenshtein';
import type { Column, ListFormat } from './list-format';
import { wordKey } from './words';

export interface Header<Kind extends string = string> {
  format: ListFormat<Kind>;
  /** As the file spells them. */
  names: string[];
  /** By position. Undefined where a column is not read. */
  columns: (Column | undefined)[];
  known: number;
}

const keysOf = ({ headers, looseHeaders }: Column) => [...headers, ...looseHeaders].map(wordKey);

/** By header key: the column that it means, and how loosely (0 is exact). */
const meaningsOf = ({ columns }: ListFormat) =>
  new Map(
    columns.flatMap((column) =>
      keysOf(column).map(
        (key) => [key, { column, looseness: column.looseHeaders.map(wordKey).indexOf(key) + 1 }] as const,
      ),
    ),
  );

/** Gives the kind of list whose columns fit a row best, if the row is a header at all. */
export function headerReader<Kind extends string>(formats: ListFormat<Kind>[]) {
  const vocabularies = formats.map((format) => ({ format, meanings: meaningsOf(format) }));

  return (names: string[]): Header<Kind> | undefined => {
    const keys = names.map(wordKey);
    const fits = vocabularies.map(({ format, meanings }) => {
      const meant = keys.map((key) => meanings.get(key));
      const rivals = [...new Set(meant)].filter((meaning) => meaning !== undefined);
      const columns = meant.map((meaning) =>
        meaning && !rivals.some(({ column, looseness }) => column === meaning.column && looseness < meaning.looseness)
          ? meaning.column
          : undefined,
      );
      // The API's "ref" heads any kind of list, so it marks none.
      const marks = new Set(
        columns.flatMap((column, position) => (column && keys[position] !== 'ref' ? column.field : [])),
      );
      return { format, names, columns, known: meant.filter(Boolean).length, isMarked: format.isMarkedBy?.(marks) };
    });
    const possible = fits.filter(({ known }) => known >= 2).sort((a, b) => b.known - a.known);
    return possible.find(({ isMarked }) => isMarked) ?? possible[0];
  };
}

export const hasColumn = ({ columns }: Header, field: string) => columns.some((column) => column?.field === field);

/** As the file spells it, or as it would have to. */
export const columnName = ({ format, names, columns }: Header, field: string) =>
  names[columns.findIndex((column) => column?.field === field)] ??
  format.columns.find((column) => column.field === field)?.headers[1] ??
  field;

/** A column that is doubled or misspelt would lose data without a word. */
export function headerFaults(header: Header) {
  const { format, names, columns } = header;
  const absent = format.columns.filter((column) => !columns.includes(column));
  const awaited = absent.flatMap((column) => keysOf(column).map((key) => ({ key, headers: column.headers })));

  const faults = names.flatMap((name, position) => {
    const column = columns[position];
    if (column)
      return columns.indexOf(column) < position
        ? [{ column: name, cause: 'is a second column for the same thing' }]
        : [];
    const typed = wordKey(name);
    const meant = awaited.find(({ key }) => key.length > 4 && distance(key, typed) <= key.length / 5);
    return meant ? [{ column: name, cause: `is not known; is it "${meant.headers[1]}" ("${meant.headers[0]}")?` }] : [];
  });
  const missing = format.needs
    .filter((fields) => !fields.some((field) => hasColumn(header, field)))
    .map((fields) => ({
      column: fields.map((field) => columnName(header, field)).join(' or '),
      cause: `is missing; a list of ${format.kind} needs it (docs/lists.md)`,
    }));
  return [...faults, ...missing];
}
