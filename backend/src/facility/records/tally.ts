import type { Problem } from '@rehab-sport/contract';
import type { FacilityRecord } from '../../db/tables';
import type { Spellings } from '../spellings';
import { forEachGivingWay } from './give-way';

export interface SentRecord {
  ref: string;
  version?: number;
  planned?: string;
  note?: string;
}

/** The rows of one kind that a write is concerned with, as they are stored and as it leaves them. */
export class Tally<Row extends FacilityRecord, Sent extends SentRecord = SentRecord> {
  /** By ref. Includes rows that the write only refers to, or carries along. */
  readonly stored = new Map<string, Row>();
  /** By ref. Includes rows of which only the bookkeeping is new. */
  readonly written = new Map<string, Row>();
  /** By ref, the written rows that are new or have a new version. */
  readonly changed = new Map<string, Row>();
  /** The records that were merged: not kept, skipped or faulty. */
  readonly accepted: Sent[] = [];
  readonly kept: string[] = [];
  readonly skipped: string[] = [];
  readonly problems: Problem[] = [];
  /** Refs with a problem, so that records which name them are not blamed as well. */
  readonly faulty = new Set<string>();
  /** By ref, the notes that are news. */
  readonly notes = new Map<string, string>();
  private readonly refsById = new Map<string, string>();

  constructor(readonly spellings: Spellings) {}

  addStored(rows: Row[]) {
    return forEachGivingWay(rows, (row) => {
      this.stored.set(row.ref, row);
      this.refsById.set(row.id, row.ref);
    });
  }

  write(row: Row) {
    const before = this.stored.get(row.ref);
    this.written.set(row.ref, row);
    if (row.version !== before?.version) this.changed.set(row.ref, row);
    if (!before) this.refsById.set(row.id, row.ref);
  }

  current(ref: string) {
    return this.written.get(ref) ?? this.stored.get(ref);
  }

  /** Every row as the write leaves it. */
  *all() {
    yield* this.written.values();
    for (const row of this.stored.values()) if (!this.written.has(row.ref)) yield row;
  }

  /** A row before this write and after it. A new one is the same in both. */
  withId(id: string | null | undefined) {
    const after = this.current(this.refsById.get(id ?? '') ?? '');
    return after && { before: this.stored.get(after.ref) ?? after, after };
  }

  get createdCount() {
    return this.refsById.size - this.stored.size;
  }

  fateOf(ref: string) {
    if (!this.changed.has(ref)) return 'unchanged';
    return this.stored.has(ref) ? 'updated' : 'created';
  }

  /** A note counts only with a change. */
  noteOf(ref: string) {
    return this.fateOf(ref) === 'updated' ? this.notes.get(ref) : undefined;
  }
}
