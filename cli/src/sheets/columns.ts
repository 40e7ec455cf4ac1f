// The three lists that `import` reads and `export` writes. To accept another header, add it here.
import { appointmentRecord, programmeRecord, type RecordKind, slotRecord } from '@rehab-sport/contract/schemas';
import { combineTimes } from './combine-times';
import { column, count, date, type ListFormat, oneOf, ref, text, time } from './list-format';
import { CANCELLED_WORDS, STATUS_WORDS, TYPE_WORDS } from './words';

const PROGRAMME = ['Programme', 'Verordnung', 'Program', 'Programm', 'Prescription', 'programmeRef'] as const;
const SLOT = ['Slot', 'Stunde', 'Gruppenstunde', 'Session', 'slotRef'] as const;

const group = column('group', text, ['Group', 'Gruppe']);
const type = column('type', oneOf(TYPE_WORDS), ['Type', 'Art', 'Typ'], ['Verordnungsart']);
const version = column('version', count, ['Version', 'Version']);
// Not "Note", "Hinweis" or "Bemerkung": under those, a desk writes what is not for participants to read.
const note = column('note', text, ['Note in the app', 'Hinweis in der App', 'App note', 'App-Hinweis']);

export const PROGRAMME_COLUMNS = [
  column('ref', ref, [...PROGRAMME, 'ref']),
  column(
    'participantRef',
    ref,
    [
      'Participant',
      'Teilnehmer',
      'Participant number',
      'Teilnehmernummer',
      'Teilnehmer-Nr.',
      'TN-Nr.',
      'TN-Nummer',
      'participantRef',
    ],
    [
      'Mitgliedsnummer',
      'Mitglieds-Nr.',
      'Mitgl.-Nr.',
      'Member number',
      'Kundennummer',
      'Kunden-Nr.',
      'Teilnehmer',
      'Teilnehmerin',
      'Participant',
    ],
  ),
  type,
  column(
    'prescriptionNo',
    ref,
    ['Prescription number', 'Verordnungsnummer', 'Verordnungs-Nr.', 'prescriptionNo'],
    ['VO-Nr.', 'Rezeptnummer'],
  ),
  column(
    'issuedOn',
    date,
    ['Issued on', 'Ausgestellt am', 'Ausstellungsdatum', 'Issued'],
    ['Verordnungsdatum', 'VO-Datum', 'Verordnet am', 'Ausgestellt'],
  ),
  column('validFrom', date, ['Valid from', 'Gültig von', 'Gültig ab']),
  column('validUntil', date, ['Valid until', 'Gültig bis', 'Valid to']),
  column('unitsApproved', count, ['Units', 'Einheiten', 'Übungseinheiten', 'Approved units', 'unitsApproved'], ['ÜE']),
  column('unitsDone', count, ['Units done', 'Absolviert', 'Done', 'Completed']),
  column('costBearer', text, ['Cost bearer', 'Kostenträger'], ['Krankenkasse', 'Kasse']),
  column('perWeek', count, ['Per week', 'Pro Woche', 'Sessions per week'], ['x pro Woche', 'Wöchentlich']),
  group,
];

const day = column('day', date, ['Date', 'Datum'], ['Tag', 'Day']);

export const LOCATION_COLUMN = column(
  'locationName',
  text,
  ['Location', 'Ort', 'Raum', 'Place', 'Room', 'locationName'],
  ['Übungsstätte'],
);

export const DETAIL_COLUMNS = [
  column(
    'startsAt',
    time,
    ['Start', 'Beginn', 'Starts', 'Start time', 'Begin', 'Von', 'From', 'startsAt'],
    ['Startzeit', 'Anfang', 'Uhrzeit von', 'Uhrzeit', 'Time', 'Zeit'],
  ),
  column(
    'endsAt',
    time,
    ['End', 'Ende', 'Ends', 'End time', 'Bis', 'To', 'Until', 'endsAt'],
    ['Endzeit', 'Uhrzeit bis'],
  ),
  column('title', text, ['Title', 'Titel'], ['Kursname', 'Kursbezeichnung', 'Kurs']),
  column(
    'trainerName',
    text,
    ['Trainer', 'Übungsleitung', 'Übungsleiter', 'Übungsleiterin', 'Trainerin', 'trainerName'],
    ['Kursleitung', 'Kursleiter', 'Kursleiterin', 'ÜL'],
  ),
  LOCATION_COLUMN,
  column('locationAddress', text, ['Address', 'Adresse', 'Anschrift', 'locationAddress']),
];

export const OFFER_COLUMNS = [
  column(
    'capacity',
    count,
    ['Places', 'Plätze', 'Kapazität', 'Capacity'],
    ['max. Teilnehmer', 'max. Teilnehmerzahl', 'Teilnehmer max.', 'max. TN'],
  ),
  column('bookedElsewhere', count, ['Booked elsewhere', 'Extern belegt']),
  group,
  type,
];

const OWN_DETAILS = [day, ...DETAIL_COLUMNS].map(({ field }) => field);

export const RECORD_LISTS: { [Kind in RecordKind]: ListFormat<Kind> } = {
  programmes: {
    kind: 'programmes',
    columns: [...PROGRAMME_COLUMNS, version],
    needs: [['ref']],
    schema: programmeRecord,
  },
  slots: {
    kind: 'slots',
    columns: [
      column('ref', ref, [...SLOT, 'ref']),
      day,
      ...DETAIL_COLUMNS,
      ...OFFER_COLUMNS,
      column(
        'cancelled',
        oneOf(CANCELLED_WORDS, (word) => word === 'true'),
        ['Cancelled', 'Abgesagt', 'Canceled', 'Fällt aus'],
        ['Ausgefallen'],
      ),
      version,
      note,
    ],
    needs: [['ref']],
    combine: combineTimes,
    schema: slotRecord,
  },
  appointments: {
    kind: 'appointments',
    columns: [
      column('ref', ref, ['Appointment', 'Termin', 'appointmentRef', 'ref']),
      column('programmeRef', ref, PROGRAMME),
      column('slotRef', ref, SLOT),
      column('status', oneOf(STATUS_WORDS), ['Status', 'Status']),
      day,
      ...DETAIL_COLUMNS,
      version,
      note,
    ],
    needs: [['ref']],
    isMarkedBy: (fields) =>
      fields.has('ref') && ['slotRef', 'status', ...OWN_DETAILS].some((field) => fields.has(field)),
    combine: (row) => (row.fields.slotRef ? row.setAside(OWN_DETAILS) : combineTimes(row)),
    schema: appointmentRecord,
  },
};
