// The fixed words that a list may hold. To accept another spelling, add it here.
import type { AppointmentStatus, Language, Programme } from '@rehab-sport/contract';

const SPELLED_OUT: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss', '×': 'x' };

/** The form in which headers and fixed words are compared: "Gültig von", "gueltig_von" and "GÜLTIG VON" are one. */
export const wordKey = (text: string) =>
  text
    .toLowerCase()
    .replace(/[äöüß×]/g, (letter) => SPELLED_OUT[letter] ?? letter)
    .replace(/[^\p{L}\p{N}]/gu, '');

/** The English word, the German word, then other spellings that are read. */
export type Spellings = readonly [en: string, de: string, ...others: string[]];
export type Words<Value extends string> = Record<Value, Spellings>;

export const inLanguage = ([en, de]: Spellings, language: Language) => (language === 'de' ? de : en);

export function wordFinder<Value extends string>(words: Words<Value>) {
  const values = new Map(
    (Object.keys(words) as Value[]).flatMap((value) => words[value].map((word) => [wordKey(word), value] as const)),
  );
  return (text: string) => values.get(wordKey(text));
}

export const STATUS_WORDS: Words<AppointmentStatus> = {
  confirmed: ['confirmed', 'bestätigt', 'geplant', 'gebucht', 'angemeldet', 'booked'],
  rescheduled: ['rescheduled', 'verschoben', 'verlegt', 'umgebucht', 'moved'],
  cancelled: ['cancelled', 'abgesagt', 'storniert', 'ausgefallen', 'fällt aus', 'entfällt', 'entfallen', 'canceled'],
  attended: ['attended', 'teilgenommen', 'anwesend', 'erschienen', 'present'],
  missed: [
    'missed',
    'versäumt',
    'gefehlt',
    'fehlt',
    'verpasst',
    'abwesend',
    'entschuldigt',
    'unentschuldigt',
    'nicht erschienen',
    'nicht teilgenommen',
    'nicht anwesend',
    'absent',
    'no-show',
  ],
};

export const TYPE_WORDS: Words<Programme['type']> = {
  rehab_sport: ['rehab sport', 'Rehasport', 'Rehabilitationssport', 'Reha', 'RS'],
  functional_training: ['functional training', 'Funktionstraining', 'FT'],
};

export const YES_NO_WORDS: Words<'true' | 'false'> = {
  true: ['yes', 'ja', 'y', 'j', 'true', 'wahr', 'x', '1'],
  false: ['no', 'nein', 'n', 'false', 'falsch', '0'],
};

export const CANCELLED_WORDS: Words<'true' | 'false'> = {
  true: [...YES_NO_WORDS.true, ...STATUS_WORDS.cancelled],
  false: [...YES_NO_WORDS.false, 'findet statt'],
};

/** By their ISO numbers. */
export const WEEKDAY_WORDS: Words<string> = {
  1: ['Monday', 'Montag', 'montags', 'Mo', 'Mon'],
  2: ['Tuesday', 'Dienstag', 'dienstags', 'Di', 'Die', 'Tu', 'Tue', 'Tues'],
  3: ['Wednesday', 'Mittwoch', 'mittwochs', 'Mi', 'Mit', 'We', 'Wed'],
  4: ['Thursday', 'Donnerstag', 'donnerstags', 'Do', 'Don', 'Th', 'Thu', 'Thur', 'Thurs'],
  5: ['Friday', 'Freitag', 'freitags', 'Fr', 'Fre', 'Fri'],
  6: ['Saturday', 'Samstag', 'samstags', 'Sonnabend', 'Sa', 'Sam', 'Sat'],
  7: ['Sunday', 'Sonntag', 'sonntags', 'So', 'Son', 'Su', 'Sun'],
};

export const MONTH_WORDS: Words<string> = {
  1: ['January', 'Januar', 'Jänner', 'Jan'],
  2: ['February', 'Februar', 'Feb', 'Febr'],
  3: ['March', 'März', 'Mär', 'Mrz', 'Mar'],
  4: ['April', 'April', 'Apr'],
  5: ['May', 'Mai'],
  6: ['June', 'Juni', 'Jun'],
  7: ['July', 'Juli', 'Jul'],
  8: ['August', 'August', 'Aug'],
  9: ['September', 'September', 'Sep', 'Sept'],
  10: ['October', 'Oktober', 'Oct', 'Okt'],
  11: ['November', 'November', 'Nov'],
  12: ['December', 'Dezember', 'Dec', 'Dez'],
};

export const findWeekday = wordFinder(WEEKDAY_WORDS);
export const findMonth = wordFinder(MONTH_WORDS);

/** The words that may follow a count, as in "2 mal pro Woche". */
export const COUNT_WORDS = [
  ...['x', 'mal', 'pro', 'je', 'die', 'Woche', 'Wo.', 'wöchentlich', 'wöchentl.', 'times', 'per', 'week'],
  ...['ÜE', 'UE', 'Einheit', 'Einheiten', 'Einh.', 'Übungseinheiten', 'units'],
  ...['Plätze', 'Pl.', 'TN', 'Teilnehmer', 'Personen', 'Pers.', 'places'],
];

/** Stand for an empty cell, in any column. Compared in lower case, with their signs. */
export const BLANK_SIGNS = ['-', '--', '---', '–', '—', '−', '/', './.', '-/-', 'n/a', 'n.a.', 'k.a.', 'k. a.', 'null'];

/** Stand for no text. In a count they could mean zero. */
export const BLANK_WORDS = ['kein', 'keine', 'keiner', 'ohne', 'none'];

export const DITTO_MARKS = ['"', '“', '”', '„', '〃', '-"-', 'dito', 'dto.', 'ditto', 's.o.', 's. o.'];

/** The first word of a row that adds up others. */
export const TOTAL_WORDS = [
  'Summe',
  'Zwischensumme',
  'Gesamtsumme',
  'Gesamt',
  'Insgesamt',
  'Gesamtergebnis',
  'Ergebnis',
  'Anzahl',
  'Total',
  'Subtotal',
  'Grand',
  'Sum',
];

/** The first word of a line between or below the rows, as are weekdays and months. */
export const HEADING_WORDS = ['KW', 'Kalenderwoche', 'Woche', 'Quartal', 'Stand', 'Seite', 'Week', 'Page'];
