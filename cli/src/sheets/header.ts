import { RECORD_KINDS, type RecordKind } from '@rehab-sport/contract/schemas';
import { distance } from 'fastest-levenshtein';
import { wordKey } from './words';
import { type Column, COLUMNS } from './columns';

export interface Header {
  kind: RecordKind;
  /** As the file spells them. */
  names: string[];
  /** By position. Undefined where a column is not one of ours. */
  columns: (Column | undefined)[];
  known: number;
}

const keysOf = ({ field, headers }: Column) => [field, ...headers].map(wordKey);

/** The kind of list whose columns fit this row best, if it is a header at all. */
export function readHeader(names: string[]): Header | undefined {
  const keys = names.map(wordKey);
  const [best] = RECORD_KINDS.map((kind) => {
    const columns = keys.map((key) => COLUMNS[kind].find((column) => keysOf(column).includes(key)));
    return { kind, names, columns, known: columns.filter(Boolean).length };
  })
    .filter(({ known }) => known >= 2)
    .sort((a, b) => b.known - a.known);
  return best;
}

/** A column that is doubled or misspelt would lose data without a word. */
export function headerFaults({ kind, names, columns }: Header) {
  const absent = COLUMNS[kind].filter((column) => !columns.includes(column));
  const faults = names.flatMap((name, position) => {
    const column = columns[position];
    if (column)
      return columns.indexOf(column) < position
        ? [{ column: name, cause: 'is a second column for the same thing' }]
        : [];
    const key = wordKey(name);
    const meant = absent.find((candidate) =>
      keysOf(candidate).some((known) => known.length > 4 && distance(known, key) <= known.length / 5),
    );
    return meant ? [{ column: name, cause: `is not known; is it "${meant.headers[1]}" ("${meant.headers[0]}")?` }] : [];
  });
  const ref = absent.find(({ field }) => field === 'ref');
  return ref
    ? [...faults, { column: ref.headers[1], cause: `is missing: it names each of the ${kind} ("${ref.headers[0]}")` }]
    : faults;
}
