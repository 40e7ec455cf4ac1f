import { type Selectable, sql } from 'kysely';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { anyOf, type AppointmentRow, type Db, type ProgrammeRow, type Tables } from '../../db/tables';
import { batchesOf, loadInBatches } from './give-way';

/** With the places that its appointments held before the write. Only the database counts them. */
export type CountedSlot = Selectable<Tables['slot']>;

export type RecordTable = 'programme' | 'slot' | 'appointment';

/** They never change. Setting one would lock the row against the foreign keys of other people's writes. */
const KEY_COLUMNS = ['id', 'facility_id', 'participant_id', 'ref'];

export const loadProgrammes = (tx: Db, by: 'ref' | 'id', keys: Iterable<string>): Promise<ProgrammeRow[]> =>
  loadInBatches(keys, (batch) => tx.selectFrom('programme').selectAll().where(by, '=', anyOf(batch)).execute());

export const loadSlots = (tx: Db, by: 'ref' | 'id', keys: Iterable<string>): Promise<CountedSlot[]> =>
  loadInBatches(keys, (batch) => tx.selectFrom('slot').selectAll().where(by, '=', anyOf(batch)).execute());

/** As JSON, which costs this process less than rows do. Her own rebooking leaves `cancelled_with_slot` behind. */
const APPOINTMENTS = sql<AppointmentRow[] | null>`json_agg(json_build_object(
  'id', id, 'facilityId', facility_id, 'ref', ref, 'version', version, 'lastSent', last_sent, 'planned', planned,
  'participantId', participant_id, 'programmeId', programme_id, 'slotId', slot_id, 'startsAt', iso(starts_at),
  'endsAt', iso(ends_at), 'title', title, 'trainerName', trainer_name, 'locationName', location_name,
  'locationAddress', location_address, 'status', status, 'previousStartsAt', iso(previous_starts_at),
  'movedBy', moved_by, 'changedBy', changed_by, 'cancelReason', cancel_reason, 'updatedAt', iso(updated_at),
  'touchedByParticipant', touched_by_participant,
  'cancelledWithSlot', cancelled_with_slot and status = 'cancelled' and changed_by = 'facility'
))`;

export const loadAppointments = (tx: Db, refs: Iterable<string>) =>
  loadInBatches(refs, async (batch) => {
    const { rows } = await tx
      .selectFrom('appointment')
      .select(APPOINTMENTS.as('rows'))
      .where('ref', '=', anyOf(batch))
      .executeTakeFirstOrThrow();
    return rows ?? [];
  });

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
