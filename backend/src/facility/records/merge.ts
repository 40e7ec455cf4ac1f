// What all three kinds of record share: which of a record's fields count, and the tally of what became of each.
import type { Problem } from '@rehab-sport/contract';
import type { RecordKind } from '@rehab-sport/contract/schemas';
import { randomUUID } from 'node:crypto';
import type { FacilityRecord } from '../../db/tables';

export const SLOT_DETAILS = ['startsAt', 'endsAt', 'title', 'trainerName', 'locationName', 'locationAddress'] as const;

export const pick = <T extends object, Key extends keyof T>(source: T, keys: readonly Key[]) =>
  Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<T, Key>;

export const differingKeys = <T extends object>(before: T, after: Partial<T>) =>
  (Object.keys(after) as (keyof T)[]).filter((key) => after[key] !== before[key]);

/** Thrown by a merge about the record at hand, which then changes nothing. */
export class RecordFault {
  constructor(
    readonly fields: string[],
    readonly message: string,
  ) {}
}

export function required<T extends object, Key extends keyof T & string>(fields: T, keys: readonly Key[]) {
  const missing = keys.filter((key) => fields[key] === undefined);
  if (missing.length > 0) throw new RecordFault(missing, 'is needed for a new record');
  return pick(fields, keys) as { [K in Key]-?: NonNullable<T[K]> };
}

export function checkTimes({ startsAt, endsAt }: { startsAt: string; endsAt: string }) {
  if (endsAt <= startsAt) throw new RecordFault(['endsAt'], 'must be after the start');
}

interface SentRecord {
  ref: string;
  version?: number;
}

export type FieldsOf<Sent> = Omit<Sent, 'ref' | 'version'>;

const givenFields = ({ ref: _ref, version: _version, ...fields }: SentRecord): Record<string, unknown> =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

export interface Edit<Sent> {
  given: FieldsOf<Sent>;
  /** What is to be applied: all of a deliberate edit, or what a list says that the last list did not. */
  news: FieldsOf<Sent>;
  deliberate: boolean;
}

export interface MergeRules<Sent, Row extends FacilityRecord> {
  /** What a list says by leaving a field out when it first names a record. */
  implied: FieldsOf<Sent>;
  /** Refuses what no version of the record may say. */
  check?(given: FieldsOf<Sent>, stored: Row | undefined): void;
  create(given: FieldsOf<Sent>, identity: FacilityRecord): Row;
  update(stored: Row, edit: Edit<Sent>): Row | 'kept';
}

export class Tally<Row extends FacilityRecord> {
  readonly created: string[] = [];
  readonly updated: string[] = [];
  readonly kept: string[] = [];
  readonly problems: Problem[] = [];
  /** Refs with a problem, so that records which name them are not blamed as well. */
  readonly faulty = new Set<string>();
  /** Rows to write, by ref. Includes those of which only `lastSent` is new. */
  readonly written = new Map<string, Row>();
  unchanged = 0;

  constructor(readonly stored: ReadonlyMap<string, Row>) {}

  current(ref: string) {
    return this.written.get(ref) ?? this.stored.get(ref);
  }

  /** Written rows that differ from what was stored. */
  changed() {
    return [...this.written.values()].filter((row) => row.version !== this.stored.get(row.ref)?.version);
  }
}

function rememberList(lastSent: Record<string, unknown>, given: Record<string, unknown>) {
  // An appointment is in a slot or has its own time. Going back to the other form must count as news.
  const dropped: readonly string[] = given.slotRef ? SLOT_DETAILS : given.startsAt ? ['slotRef'] : [];
  return { ...Object.fromEntries(Object.entries(lastSent).filter(([key]) => !dropped.includes(key))), ...given };
}

function mergeStored<Sent extends SentRecord, Row extends FacilityRecord & { startsAt?: string }>(
  stored: Row,
  version: number | undefined,
  given: Record<string, unknown>,
  rules: MergeRules<Sent, Row>,
): Row | 'kept' {
  const deliberate = version !== undefined;
  if (deliberate && version !== stored.version) return 'kept';

  const news = deliberate ? given : pick(given, differingKeys(stored.lastSent, given));
  // Start and end belong together: a new end cannot be put to a start that the desk has since moved.
  if (news.startsAt && given.endsAt) news.endsAt = given.endsAt;
  else if (news.endsAt && given.startsAt && given.startsAt !== stored.startsAt) return 'kept';

  const row = rules.update(stored, { given, news, deliberate } as Edit<Sent>);
  if (row === 'kept') return row;
  const changed = differingKeys(stored, row).length > 0;
  const listHasNews = !deliberate && Object.keys(news).length > 0;
  if (!changed && !listHasNews) return stored;
  return {
    ...row,
    version: stored.version + Number(changed),
    lastSent: deliberate ? stored.lastSent : rememberList(stored.lastSent, given),
  };
}

export function mergeRecords<Sent extends SentRecord, Row extends FacilityRecord>(
  { kind, facilityId, records, stored }: { kind: RecordKind; facilityId: string; records: Sent[]; stored: Row[] },
  rules: MergeRules<Sent, Row>,
) {
  const tally = new Tally(new Map(stored.map((row) => [row.ref, row])));
  const seen = new Set<string>();

  function mergeOne(record: Sent) {
    const { ref } = record;
    if (seen.has(ref)) throw new RecordFault(['ref'], 'is listed twice');
    seen.add(ref);
    const given = givenFields(record);
    const before = tally.stored.get(ref);
    rules.check?.(given as FieldsOf<Sent>, before);

    if (!before) {
      const identity = { id: randomUUID(), facilityId, ref, version: 1, lastSent: { ...rules.implied, ...given } };
      tally.written.set(ref, rules.create(given as FieldsOf<Sent>, identity));
      return void tally.created.push(ref);
    }
    const after = mergeStored(before, record.version, given, rules);
    if (after === 'kept') return void tally.kept.push(ref);
    if (after !== before) tally.written.set(ref, after);
    if (after.version === before.version) tally.unchanged += 1;
    else tally.updated.push(ref);
  }

  records.forEach((record, index) => {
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
  return tally;
}
