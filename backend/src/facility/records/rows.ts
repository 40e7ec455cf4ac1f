import { SLOT_DETAILS } from '@rehab-sport/contract';
import { type Selectable, sql } from 'kysely';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { anyOf, type AppointmentRow, type Db, type ProgrammeRow, type Tables } from '../../db/tables';
import { batchesOf, loadInBatches } from './give-way';

/** With the places that its appointments held before the write. Only the database counts them. */
export type CountedSlot = Selectable<Tables['slot']>;

export type RecordTable = 'programme' | 'slot' | 'appointment';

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

const columnOf = (field: string) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);
const listOf = (columns: string[], prefix = '') => sql.raw(columns.map((name) => `${prefix}"${name}"`).join(', '));

function upsert(table: RecordTable, rows: object[]) {
  const names = Object.keys(rows[0] ?? {})
    .sort()
    .map((field) => ({ field, column: columnOf(field) }));
  const columns = names.map(({ column }) => column);
  const changing = columns.filter((column) => !KEY_COLUMNS.includes(column));
  // One object serves all rows: making one for each takes longer than all the rest.
  const renamed: Record<string, unknown> = {};
  const texts = rows.map((row) => {
    for (const { field, column } of names) renamed[column] = Reflect.get(row, field);
    return JSON.stringify(renamed);
  });
  return sql`
    insert into ${sql.table(table)} (${listOf(columns)})
    select ${listOf(columns)} from json_populate_recordset(null::${sql.table(table)}, ${`[${texts.join()}]`})
    on conflict (id) do update set (${listOf(changing)}) = (${listOf(changing, 'excluded.')})`;
}

/** Inserts or replaces whole rows, as `toStore` gives them. */
export async function writeRows<Row>(tx: Db, table: RecordTable, rows: Iterable<Row>, toStore: (row: Row) => object) {
  let statement: ReturnType<typeof upsert> | undefined;
  for (const batch of batchesOf([...rows])) {
    // Each is built while the database works on the one before.
    const building = nextTurn().then(() => upsert(table, batch.map(toStore)));
    [statement] = await Promise.all([building, statement?.execute(tx)]);
  }
  await statement?.execute(tx);
}
