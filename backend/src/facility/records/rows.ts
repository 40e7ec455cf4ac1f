import { sql } from 'kysely';
import {
  anyOf,
  type AppointmentRow,
  type Db,
  type FacilityRecord,
  type ProgrammeRow,
  type SlotRow,
} from '../../db/tables';

const ROWS_A_STATEMENT = 1000;

export const loadProgrammes = (tx: Db, refs: string[]): Promise<ProgrammeRow[]> =>
  tx.selectFrom('programme').selectAll().where('ref', '=', anyOf(refs)).execute();

export const loadAppointments = (tx: Db, refs: string[]): Promise<AppointmentRow[]> =>
  tx.selectFrom('appointment').selectAll().where('ref', '=', anyOf(refs)).execute();

export const loadOpenAppointmentsIn = (tx: Db, slotIds: string[], exceptRefs: string[]): Promise<AppointmentRow[]> =>
  tx
    .selectFrom('appointment')
    .selectAll()
    .where('slotId', '=', anyOf(slotIds))
    .where('status', 'in', ['confirmed', 'rescheduled'])
    .where(sql<boolean>`ref not in (select unnest(${exceptRefs}::text[]))`)
    .execute();

/** Without `held`, which only the database counts. */
export async function loadSlots(tx: Db, refs: string[], ids: string[]): Promise<SlotRow[]> {
  const rows = await tx
    .selectFrom('slot')
    .selectAll()
    .where((where) => where('ref', '=', anyOf(refs)).or('id', '=', anyOf(ids)))
    .execute();
  return rows.map(({ held: _held, ...row }) => row);
}

/** Inserts or replaces whole rows, a thousand to a statement. */
export async function writeRows(tx: Db, table: 'programme' | 'slot' | 'appointment', rows: FacilityRecord[]) {
  const fields = Object.keys(rows[0] ?? {}).sort();
  const columns = fields.map((field) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`));
  const list = (prefix: string) => sql.raw(columns.map((column) => `${prefix}"${column}"`).join(', '));

  for (let first = 0; first < rows.length; first += ROWS_A_STATEMENT) {
    const batch = rows
      .slice(first, first + ROWS_A_STATEMENT)
      .map((row) => Object.fromEntries(fields.map((field, index) => [columns[index], Reflect.get(row, field)])));
    await sql`
      insert into ${sql.table(table)} (${list('')})
      select ${list('')} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(batch)})
      on conflict (id) do update set (${list('')}) = (${list('excluded.')})`.execute(tx);
  }
}
