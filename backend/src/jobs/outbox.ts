import { type Expression, type Selectable, sql, type SqlBool } from 'kysely';
import { iso, type Tables } from '../db/tables';
import type { Services } from '../services';

type Outbox = 'mail' | 'push';

export interface Claimed {
  id: string;
}

const LEASE_MS = 30_000;
const LONGEST_RETRY_SECONDS = 60;

/**
 * Takes due rows for this process by putting them off for a while. No transaction stays open during the sending,
 * and the rows of a process that dies fall due again by themselves.
 */
export function claimDue<T extends Outbox>(
  { now }: Services,
  outbox: T,
  limit: number,
  only: Expression<SqlBool> = sql`true`,
) {
  const table = sql.table(outbox);
  return sql<Selectable<Tables[T]>>`(
    update ${table} set due_at = ${iso(now() + LEASE_MS)}, attempts = attempts + 1
    where id = any(array(
      select id from ${table} where ${only} and due_at <= ${iso(now())} and expires_at > ${iso(now())}
      order by due_at limit ${sql.lit(limit)} for update skip locked
    ))
    returning *
  )`;
}

export async function retryLater({ db, now }: Services, outbox: Outbox, rows: Claimed[]) {
  if (rows.length === 0) return;
  await sql`
    update ${sql.table(outbox)}
    set due_at = ${iso(now())}::timestamptz + interval '1 second' * least(2 ^ least(attempts - 1, 10), ${LONGEST_RETRY_SECONDS})
    where id = any(${rows.map(({ id }) => id)})`.execute(db);
}
