import type { AppointmentStatus, Programme } from '@rehab-sport/contract';

/** The message continues a sentence that starts with the cell's text. */
export class CellFault extends Error {}

const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

/** The form in which headers and fixed words are compared: "Gültig von", "gueltig_von" and "GÜLTIG VON" are one. */
export const wordKey = (text: string) =>
  text
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => SPELLED_OUT[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]/gu, '');

/** For each value: its English word, its German word, then other spellings that are read. */
export type Words<Value extends string> = Record<Value, readonly [en: string, de: string, ...others: string[]]>;

export const STATUS_WORDS: Words<AppointmentStatus> = {
  confirmed: ['confirmed', 'bestätigt', 'geplant', 'gebucht'],
  rescheduled: ['rescheduled', 'verschoben', 'verlegt', 'moved'],
  cancelled: ['cancelled', 'abgesagt', 'storniert', 'canceled'],
  attended: ['attended', 'teilgenommen', 'anwesend'],
  missed: ['missed', 'versäumt', 'gefehlt', 'verpasst', 'nicht erschienen'],
};

export const TYPE_WORDS: Words<Programme['type']> = {
  rehab_sport: ['rehab sport', 'Rehasport', 'Rehabilitationssport'],
  functional_training: ['functional training', 'Funktionstraining'],
};

export const YES_NO_WORDS: Words<'true' | 'false'> = {
  true: ['yes', 'ja', 'true', 'wahr', 'x', '1'],
  false: ['no', 'nein', 'false', 'falsch', '0'],
};

export function wordReader<Value extends string>(words: Words<Value>) {
  const entries = Object.entries(words) as [Value, Words<Value>[Value]][];
  const values = new Map(
    entries.flatMap(([value, spellings]) => spellings.map((word) => [wordKey(word), value] as const)),
  );
  const expected = entries.map(([, [en, de]]) => `${de} (${en})`).join(', ');
  return (text: string) => {
    const value = values.get(wordKey(text));
    if (!value) throw new CellFault(`must be one of: ${expected}`);
    return value;
  };
}

const readYesNoWord = wordReader(YES_NO_WORDS);
export const readYesNo = (text: string) => readYesNoWord(text) === 'true';

/** Spreadsheets may add ",00". Three zeros could as well be a thousand. */
export function readCount(text: string) {
  const digits = /^\+?(\d+)([.,]00?)?$/.exec(text)?.[1];
  if (!digits) throw new CellFault('must be a whole number, without separators');
  return Number(digits);
}

// An export puts an apostrophe before whatever a spreadsheet would run as a formula, and an import takes it off.
const FORMULA_START = /^'*[=+\-@＝＋－＠]/;
export const guardFormula = (text: string) => (FORMULA_START.test(text) ? `'${text}` : text);
export const readText = (text: string) => (text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text);
