import {
  BLANK_SIGNS,
  BLANK_WORDS,
  COUNT_WORDS,
  DITTO_MARKS,
  type Spellings,
  wordFinder,
  wordKey,
  type Words,
  YES_NO_WORDS,
} from './words';

/** The message continues a sentence that starts with the cell's text. */
export class CellFault extends Error {}

const FORMULA_START = /^[=+\-@＝＋－＠]/;
const TEXT_FORMULA = /^="((?:[^"]|"")*)"$/;
const FAILED_FORMULA = /^#(#{2,}|NV|N\/A|[A-ZÜ/0]+[!?])$/;
const ROUNDED_NUMBER = /^\d{1,3}([.,]\d+E\+?|E\+)\d+$/i;
/** What a spreadsheet takes for a number, date or time. Only a short whole number comes back from it as it was. */
const NUMERIC = /^[.,(]?\d[\d.,:/ -]*(E[+-]?\d+|[%€)])?$/i;
const SHORT_NUMBER = /^(0|[1-9]\d{0,10})$/;

const plain = (text: string) =>
  text
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, (gap) => (/[\r\n\t]/.test(gap) ? ' ' : gap.replaceAll('\u00A0', ' ')))
    .trim();

const isAmong = (words: string[], text: string) => words.includes(text.toLowerCase());

const isNotReadLiterally = (text: string) =>
  plain(text) !== text ||
  [BLANK_SIGNS, BLANK_WORDS, DITTO_MARKS].some((words) => isAmong(words, text)) ||
  [TEXT_FORMULA, FAILED_FORMULA, ROUNDED_NUMBER].some((form) => form.test(text));

// As in a spreadsheet, an apostrophe before a text means "exactly this". It counts only where the text needs it.
function needsGuard(text: string) {
  const bare = text.replace(/^'+/, '');
  return FORMULA_START.test(bare) || NUMERIC.test(bare) || isNotReadLiterally(bare);
}
const isGuarded = (text: string) => text.startsWith("'") && needsGuard(text);
export const unguarded = (text: string) => (isGuarded(text) ? text.slice(1) : text);

export const guardFormula = (text: string) => (FORMULA_START.test(text) ? `'${text}` : text);
export const guardNumber = (text: string) => (NUMERIC.test(text) && !SHORT_NUMBER.test(text) ? `'${text}` : text);
export const guardLiteral = (text: string) => (isGuarded(text) || isNotReadLiterally(text) ? `'${text}` : text);

/** A cell without what typing, pasting and saving have put around its value. Empty if it stands for nothing. */
export function tidy(cell: string) {
  if (isGuarded(cell.trim())) return cell.trim();
  const text = plain(cell);
  const kept = TEXT_FORMULA.exec(text)?.[1]?.replaceAll('""', '"').trim() ?? text;
  return isAmong(BLANK_SIGNS, kept) ? '' : kept;
}

export function readText(cell: string) {
  const text = tidy(cell);
  if (FAILED_FORMULA.test(text)) throw new CellFault("is a spreadsheet's error, not a value");
  if (isAmong(DITTO_MARKS, text)) throw new CellFault('stands for the cell above; write that out');
  return text && !isAmong(BLANK_WORDS, text) ? unguarded(text) : undefined;
}

/** A name or number by which something is found again, so that every digit counts. */
export function readOptionalRef(cell: string) {
  if (ROUNDED_NUMBER.test(tidy(cell))) {
    throw new CellFault(
      'was rounded by a spreadsheet, and its digits are lost; format the column as text and enter it again',
    );
  }
  return readText(cell);
}

export function readRef(cell: string) {
  const ref = readOptionalRef(cell);
  if (!ref) throw new CellFault('names nothing');
  return ref;
}

export const sameWords = (a: string, b: string) => wordKey(a) === wordKey(b);

export function wordReader<Value extends string>(words: Words<Value>) {
  const find = wordFinder(words);
  const expected = Object.values<Spellings>(words).map(([en, de]) => `${de} (${en})`);
  return (text: string) => {
    const value = find(text);
    if (!value) throw new CellFault(`must be one of: ${expected.join(', ')}`);
    return value;
  };
}

const readYesNoWord = wordReader(YES_NO_WORDS);
export const readYesNo = (text: string) => readYesNoWord(text) === 'true';

/** Spreadsheets may add ",00". Three zeros could as well be a thousand. */
const COUNT = /^\+?(\d(?:[.,]\d+)?E[+-]?\d+|\d+(?:[.,]00?)?)(?:[\s/-]*([\p{L}×]\D*))?$/iu;

export function readCount(text: string) {
  const [, figure, unit] = COUNT.exec(unguarded(text)) ?? [];
  const count = Number(figure?.replace(',', '.'));
  const words = unit?.match(/[\p{L}×]+/gu) ?? [];
  if (!Number.isInteger(count) || !words.every((word) => COUNT_WORDS.some((known) => sameWords(known, word))))
    throw new CellFault('must be a whole number, without separators');
  return count;
}
