import { CompiledQuery, sql } from 'kysely';
import type { Db } from './tables';

/** For a statement whose columns have their names already, so that nothing is built, and no row is copied. */
export const rowsOf = async <Row>(db: Db, statement: string, values: unknown[]) =>
  (await db.withoutPlugins().executeQuery<Row>(CompiledQuery.raw(statement, values))).rows;

type ReadingRoutine = 'list_links' | 'list_messages' | 'list_programmes' | 'read_account' | 'read_prefs';

/** What a routine gives this session's account, in one round trip. */
export async function readAsParticipant<Reply>(db: Db, sessionId: string, routine: ReadingRoutine, ...more: unknown[]) {
  const values = ['enter_as_participant($1)', ...more.map((_, index) => `$${index + 2}`)];
  const statement = `select ${routine}(${values.join()}) as reply`;
  const [row] = await rowsOf<{ reply: Reply }>(db, statement, [sessionId, ...more]);
  if (!row) throw new Error(`${routine} gave no row`);
  return row.reply;
}

/** One transaction in which the database shows only what this session's account may see. */
export function asParticipant<T>(db: Db, sessionId: string, work: (tx: Db, accountId: string) => Promise<T>) {
  return db.transaction().execute(async (tx) => {
    const { accountId } = await tx
      .selectNoFrom(sql<string>`enter_as_participant(${sessionId})`.as('accountId'))
      .executeTakeFirstOrThrow();
    return work(tx, accountId);
  });
}

/** One transaction in which the database shows only this facility's records. */
export function asFacility<T>(db: Db, facilityId: string, work: (tx: Db) => Promise<T>) {
  return db.transaction().execute(async (tx) => {
    await sql`select enter_as_facility(${facilityId})`.execute(tx);
    return work(tx);
  });
}

/** As `asFacility`, for several reads that must all see the same moment. */
export function readAsFacility<T>(db: Db, facilityId: string, work: (tx: Db) => Promise<T>) {
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute(async (tx) => {
    await sql`select enter_as_facility(${facilityId})`.execute(tx);
    return work(tx);
  });
}
