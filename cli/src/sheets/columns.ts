import type { Language } from '@rehab-sport/contract';
import type { RecordKind } from '@rehab-sport/contract/schemas';
import { readCount, readText, readYesNo, wordReader } from './cells';
import { STATUS_WORDS, TYPE_WORDS, type Words, YES_NO_WORDS } from './words';
import { readDate } from './times';

export interface Column {
  /** The record's field, which is read as a header too. `day` is no field: it completes `startsAt` and `endsAt`. */
  field: string;
  /** English, German, then other spellings that are read. */
  headers: readonly [en: string, de: string, ...others: string[]];
  read(text: string): unknown;
  write(value: string, language: Language): string;
}

type Format = Pick<Column, 'read' | 'write'>;

export const inLanguage = ([en, de]: Column['headers'], language: Language) => (language === 'de' ? de : en);

const text: Format = { read: readText, write: (value) => value };
const count: Format = { ...text, read: readCount };
const date: Format = {
  read: readDate,
  write: (value, language) => (language === 'de' ? value.split('-').reverse().join('.') : value),
};
const oneOf = <Value extends string>(words: Words<Value>): Format => ({
  read: wordReader(words),
  write: (value, language) => inLanguage(words[value as Value], language),
});

const column = (field: string, format: Format, ...headers: Column['headers']): Column => ({
  field,
  headers,
  ...format,
});

const PROGRAMME = ['Programme', 'Verordnung', 'Program', 'Programm', 'Prescription'] as const;
const SLOT = ['Slot', 'Stunde', 'Gruppenstunde', 'Session'] as const;
const group = column('group', text, 'Group', 'Gruppe');
const version = column('version', count, 'Version', 'Version');

const slotDetailColumns = [
  column('day', date, 'Date', 'Datum', 'Tag'),
  column('startsAt', text, 'Start', 'Beginn', 'Starts', 'Start time', 'Begin', 'Von', 'From', 'Uhrzeit', 'Time'),
  column('endsAt', text, 'End', 'Ende', 'Ends', 'End time', 'Bis', 'To', 'Until'),
  column('title', text, 'Title', 'Titel', 'Kurs'),
  column('trainerName', text, 'Trainer', 'Übungsleitung', 'Übungsleiter', 'Übungsleiterin', 'Trainerin'),
  column('locationName', text, 'Location', 'Ort', 'Raum', 'Place', 'Room'),
  column('locationAddress', text, 'Address', 'Adresse', 'Anschrift'),
];

export const COLUMNS: Record<RecordKind, Column[]> = {
  programmes: [
    column('ref', text, ...PROGRAMME, 'programmeRef'),
    column('participantRef', text, 'Participant', 'Teilnehmer', 'Teilnehmernummer', 'Teilnehmer-Nr.', 'Teilnehmerin'),
    column('type', oneOf(TYPE_WORDS), 'Type', 'Art', 'Typ'),
    column('prescriptionNo', text, 'Prescription number', 'Verordnungsnummer', 'Verordnungs-Nr.'),
    column('issuedOn', date, 'Issued on', 'Ausgestellt am', 'Ausstellungsdatum', 'Issued'),
    column('validFrom', date, 'Valid from', 'Gültig von', 'Gültig ab'),
    column('validUntil', date, 'Valid until', 'Gültig bis', 'Valid to'),
    column('unitsApproved', count, 'Units', 'Einheiten', 'Übungseinheiten', 'Approved units'),
    column('unitsDone', count, 'Units done', 'Absolviert', 'Done', 'Completed'),
    column('costBearer', text, 'Cost bearer', 'Kostenträger', 'Krankenkasse'),
    column('perWeek', count, 'Per week', 'Pro Woche', 'Sessions per week'),
    group,
    version,
  ],
  slots: [
    column('ref', text, ...SLOT, 'slotRef'),
    ...slotDetailColumns,
    column('capacity', count, 'Places', 'Plätze', 'Kapazität'),
    column('bookedElsewhere', count, 'Booked elsewhere', 'Extern belegt'),
    group,
    column('cancelled', { ...oneOf(YES_NO_WORDS), read: readYesNo }, 'Cancelled', 'Abgesagt', 'Canceled', 'Fällt aus'),
    version,
  ],
  appointments: [
    column('ref', text, 'Appointment', 'Termin', 'appointmentRef'),
    column('programmeRef', text, ...PROGRAMME),
    column('slotRef', text, ...SLOT),
    column('status', oneOf(STATUS_WORDS), 'Status', 'Status'),
    ...slotDetailColumns,
    version,
  ],
};
