// What all three kinds of record share: which of a record's fields count, and what makes a new version.
import { SLOT_DETAILS } from '@rehab-sport/contract';
import type { RecordKind } from '@rehab-sport/contract/schemas';
import { randomUUID } from 'node:crypto';
import type { FacilityRecord } from '../../db/tables';
import { forEachGivingWay } from './give-way';
import type { SentRecord, Tally } from './tally';

export const pick = <T extends object, Key extends keyof T>(source: T, keys: readonly Key[]) =>
  Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<T, Key>;

export const differingKeys = <T extends object>(before: T, after: Partial<T>) =>
  (Object.keys(after) as (keyof T)[]).filter((key) => after[key] !== before[key]);

/** Nobody is shown these, so they make no new version. */
const BOOKKEEPING: PropertyKey[] = ['lastSent', 'planned', 'cancelledWithSlot'];

export const isChange = <Row extends FacilityRecord>(before: Row, after: Row) =>
  differingKeys(before, after).some((key) => !BOOKKEEPING.includes(key));

/** Thrown by a merge about the record at hand, which then changes nothing. */
export class RecordFault {
  constructor(
    readonly fields: string[],
    readonly message: string,
  ) {}
}

export function refuseIf(field: string, fault: string | undefined) {
  if (fault) throw new RecordFault([field], fault);
}

export function required<T extends object, Key extends keyof T & string>(fields: T, keys: readonly Key[]) {
  const missing = keys.filter((key) => fields[key] === undefined);
  if (missing.length > 0) throw new RecordFault(missing, 'is needed for a new record');
  return pick(fields, keys) as { [K in Key]-?: NonNullable<T[K]> };
}

interface Times {
  startsAt: string;
  endsAt: string;
}

export function checkTimes({ startsAt, endsAt }: Times) {
  if (endsAt <= startsAt) throw new RecordFault(['endsAt'], 'must be after the start');
}

export type FieldsOf<Sent> = Omit<Sent, keyof SentRecord>;
type Cells = Record<string, unknown> & Partial<Times>;

export const givenFields = ({
  ref: _ref,
  version: _version,
  planned: _planned,
  note: _note,
  ...fields
}: SentRecord): Cells => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

export interface Edit<Sent> {
  given: FieldsOf<Sent>;
  /** What is to be applied: all of a deliberate edit, or what a list says that the last list did not. */
  news: FieldsOf<Sent>;
  deliberate: boolean;
  /** A deliberate edit by `facility plan`, which means every cell. An exported row may only repeat what is stored. */
  byPlan: boolean;
}

export const isByPlan = ({ version, planned }: SentRecord) => version !== undefined && planned !== undefined;

export interface MergeRules<Sent, Row extends FacilityRecord> {
  /** What a list says by leaving a field out when it first names a record. */
  implied: FieldsOf<Sent>;
  /** Refuses what no version of the record may say. */
  check?(record: Sent, stored: Row | undefined): void;
  create(given: FieldsOf<Sent>, identity: FacilityRecord): Row;
  update(stored: Row, edit: Edit<Sent>): Row | 'kept';
}

function rememberList(lastSent: Cells, given: Cells) {
  const dropped: string[] = [];
  // An appointment is in a slot or has its own time. Going back to the other form must count as news.
  if (given.slotRef) dropped.push(...SLOT_DETAILS);
  if (given.startsAt && given.startsAt !== lastSent.startsAt) dropped.push('slotRef', 'endsAt');
  return { ...Object.fromEntries(Object.entries(lastSent).filter(([key]) => !dropped.includes(key))), ...given };
}

/** Start and end belong together. A new start without an end keeps the length. */
function endFor(startsAt: string, given: Cells, stored: Partial<Times>) {
  if (given.endsAt || !stored.startsAt || !stored.endsAt) return given.endsAt;
  return new Date(Date.parse(startsAt) + Date.parse(stored.endsAt) - Date.parse(stored.startsAt)).toISOString();
}

function mergeStored<Sent extends SentRecord, Row extends FacilityRecord & Partial<Times>>(
  stored: Row,
  record: Sent,
  rules: MergeRules<Sent, Row>,
): Row | 'kept' {
  const deliberate = record.version !== undefined;
  if (deliberate && record.version !== stored.version) return 'kept';

  const given = givenFields(record);
  const news: Cells = deliberate ? { ...given } : pick(given, differingKeys(stored.lastSent, given));
  if (news.startsAt) news.endsAt = endFor(news.startsAt, given, stored);
  // A new end cannot be put to a start that the desk has since moved.
  else if (news.endsAt && given.startsAt && given.startsAt !== stored.startsAt) return 'kept';

  const updated = rules.update(stored, { given, news, deliberate, byPlan: isByPlan(record) } as Edit<Sent>);
  if (updated === 'kept') return updated;
  const changed = isChange(stored, updated);
  const row = { ...updated, version: stored.version + Number(changed), planned: record.planned ?? stored.planned };
  if (!deliberate && Object.keys(news).length > 0) {
    // A note that stays in the list must not explain the next change as well.
    row.lastSent = { ...rememberList(stored.lastSent, given), ...(changed && { note: record.note }) };
  }
  return differingKeys(stored, row).length > 0 ? row : stored;
}

interface Merge<Sent extends SentRecord, Row extends FacilityRecord> {
  kind: RecordKind;
  facilityId: string;
  records: Sent[];
  erased: ReadonlySet<SentRecord>;
  tally: Tally<Row, Sent>;
}

export function mergeRecords<Sent extends SentRecord, Row extends FacilityRecord>(
  { kind, facilityId, records, erased, tally }: Merge<Sent, Row>,
  rules: MergeRules<Sent, Row>,
) {
  const seen = new Set<string>();

  function create(record: Sent) {
    const { ref, note, planned = null } = record;
    const given = givenFields(record);
    const lastSent = { ...rules.implied, ...given, note };
    return rules.create(given as FieldsOf<Sent>, { id: randomUUID(), facilityId, ref, version: 1, planned, lastSent });
  }

  function mergeOne(record: Sent) {
    const { ref, note, version } = record;
    if (erased.has(record)) return void tally.skipped.push(ref);
    if (seen.has(ref)) throw new RecordFault(['ref'], 'is listed twice');
    seen.add(ref);
    const before = tally.stored.get(ref);
    if (!before) refuseIf('ref', tally.spellings.admit(ref));
    rules.check?.(record, before);

    const after = before ? mergeStored(before, record, rules) : create(record);
    if (after === 'kept') return void tally.kept.push(ref);
    if (after !== before) tally.write(after);
    if (note && (version !== undefined || note !== before?.lastSent.note)) tally.notes.set(ref, note);
    tally.accepted.push(record);
  }

  return forEachGivingWay(records, (record, index) => {
    try {
      mergeOne(record);
    } catch (fault) {
      if (!(fault instanceof RecordFault)) throw fault;
      tally.faulty.add(record.ref);
      tally.problems.push(
        ...fault.fields.map((field) => ({ path: [kind, String(index), field], message: fault.message })),
      );
    }
  });
}
