import { type Selectable, sql } from 'kysely';
import { anyOf, type AppointmentRow, type Db, type ProgrammeRow, type Tables } from '../../db/tables';
import { batchesOf, loadInBatches } from './give-way';
import { SLOT_DETAILS } from './merge';

/** With the places that its appointments held before the write. Only the database counts them. */
export type CountedSlot = Selectable<Tables['slot']>;

const RECORD_FIELDS = ['id', 'facilityId', 'ref', 'version', 'lastSent', 'planned'] as const;
const APPOINTMENT_FIELDS = [
  ...RECORD_FIELDS,
  ...SLOT_DETAILS,
  ...(['participantId', 'programmeId', 'slotId', 'status', 'previousStartsAt', 'movedBy', 'changedBy'] as const),
  ...(['cancelReason', 'touchedByParticipant', 'updatedAt'] as const),
] as const;

/** They never change. Setting one would lock the row against the foreign keys of other people's writes. */
const KEY_COLUMNS = ['id', 'facility_id', 'participant_id', 'ref'];

export const loadProgrammes = (tx: Db, by: 'ref' | 'id', keys: Iterable<string>): Promise<ProgrammeRow[]> =>
  loadInBatches(keys, (batch) => tx.selectFrom('programme').selectAll().where(by, '=', anyOf(batch)).execute());

export const loadSlots = (tx: Db, by: 'ref' | 'id', keys: Iterable<string>): Promise<CountedSlot[]> =>
  loadInBatches(keys, (batch) => tx.selectFrom('slot').selectAll().where(by, '=', anyOf(batch)).execute());

export const loadAppointments = (tx: Db, refs: Iterable<string>): Promise<AppointmentRow[]> =>
  loadInBatches(refs, (batch) =>
    tx
      .selectFrom('appointment')
      .select(APPOINTMENT_FIELDS)
      // Her own rebooking leaves the mark behind.
      .select(
        sql<boolean>`cancelled_with_slot and status = 'cancelled' and changed_by = 'facility'`.as('cancelledWithSlot'),
      )
      .where('ref', '=', anyOf(batch))
      .execute(),
  );

export async function appointmentRefsOf(tx: Db, by: 'slotId' | 'participantId', ids: Iterable<string>) {
  const rows = await loadInBatches(ids, (batch) =>
    tx
      .selectFrom('appointment')
      .select(sql<string[]>`json_agg(ref)`.as('refs'))
      .where(by, '=', anyOf(batch))
      .groupBy(by)
      .execute(),
  );
  return rows.flatMap(({ refs }) => refs);
}

export async function loadUnitsDone(tx: Db, programmeIds: Iterable<string>) {
  const rows = await loadInBatches(programmeIds, (batch) =>
    tx
      .selectFrom('programme')
      .select(['id', sql<number>`units_done(programme)`.as('done')])
      .where('id', '=', anyOf(batch))
      .execute(),
  );
  return new Map(rows.map(({ id, done }) => [id, done]));
}

/** Differs after any write to the facility's records, since each row carries the transaction that last wrote it. */
export async function fingerprint(tx: Db) {
  const parts = ['participant', 'programme', 'slot', 'appointment'].map(
    (table) => sql`(select count(*) || ':' || coalesce(sum(xmin::text::bigint), 0) from ${sql.table(table)})`,
  );
  const { text } = await tx
    .selectNoFrom(sql<string>`concat_ws(' ', ${sql.join(parts)})`.as('text'))
    .executeTakeFirstOrThrow();
  return text;
}

/** Inserts or replaces whole rows, as `toStore` gives them. */
export async function writeRows<Row>(
  tx: Db,
  table: 'programme' | 'slot' | 'appointment',
  rows: Iterable<Row>,
  toStore: (row: Row) => object,
) {
  const list = (columns: string[], prefix = '') => sql.raw(columns.map((name) => `${prefix}"${name}"`).join(', '));

  for (const batch of batchesOf([...rows])) {
    const stored = batch.map(toStore);
    const fields = Object.keys(stored[0] ?? {}).sort();
    const columns = fields.map((field) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`));
    const changing = columns.filter((column) => !KEY_COLUMNS.includes(column));
    const json = JSON.stringify(
      stored.map((row) => Object.fromEntries(fields.map((field, index) => [columns[index], Reflect.get(row, field)]))),
    );
    await sql`
      insert into ${sql.table(table)} (${list(columns)})
      select ${list(columns)} from json_populate_recordset(null::${sql.table(table)}, ${json})
      on conflict (id) do update set (${list(changing)}) = (${list(changing, 'excluded.')})`.execute(tx);
  }
}
