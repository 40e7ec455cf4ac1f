import { sql } from 'kysely';
import type { Db } from './tables';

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
