// How a kind of list is described, so that one reader serves them all.
import { type Language, showDate } from '@rehab-sport/contract';
import type { ZodType } from 'zod';
import { readCount, readOptionalRef, readText, wordReader } from './cells';
import type { RowReading } from './read-row';
import { readDate } from './times';
import { inLanguage, type Spellings, type Words } from './words';

export interface Column {
  field: string;
  headers: Spellings;
  /** Headers that mean this only where no better one stands beside them, the better first. */
  looseHeaders: string[];
  read(text: string): unknown;
  write(value: string, language: Language): string;
  /** The facility's own words, which an export must keep to the letter. */
  isText?: boolean;
}

export interface ListFormat<Kind extends string = string> {
  kind: Kind;
  columns: Column[];
  /** Of each of these sets of fields, the header must have one. */
  needs: string[][];
  /** Whether these columns mark the list as this kind, however many of its others fit another. */
  isMarkedBy?(fields: Set<string>): boolean;
  /** Reads what takes more than one cell. */
  combine?(row: RowReading): void;
  schema: ZodType;
}

type CellFormat = Pick<Column, 'read' | 'write' | 'isText'>;

/** Left as text for `combine`, which knows the row's date. */
export const time: CellFormat = { read: readText, write: String };
export const text: CellFormat = { read: readText, write: String, isText: true };
export const ref: CellFormat = { ...text, read: readOptionalRef };
export const count: CellFormat = { read: readCount, write: String };
export const date: CellFormat = {
  read: readDate,
  write: (value, language) => (language === 'de' ? showDate(value) : value),
};
export const oneOf = <Value extends string>(
  words: Words<Value>,
  as: (value: Value) => unknown = String,
): CellFormat => {
  const readWord = wordReader(words);
  return {
    read: (cell) => as(readWord(cell)),
    write: (value, language) => inLanguage(words[value as Value], language),
  };
};

export const column = (field: string, format: CellFormat, headers: Spellings, looseHeaders: string[] = []): Column => ({
  field,
  headers,
  looseHeaders,
  ...format,
});
