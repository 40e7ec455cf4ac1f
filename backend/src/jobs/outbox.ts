import { type Expression, type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { iso, type Tables } from '../db/tables';
import type { Services } from '../services';
import { Undelivered } from './delivery';
import { repeatingJob } from './repeating-job';

type OutboxTable = 'mail' | 'push';
type Outcome = 'sent' | Undelivered['outcome'];

export interface Outbox<Table extends OutboxTable> {
  table: Table;
  only: Expression<SqlBool>;
  /** Runs `claim`, and gives the way to send each of its rows. That throws `Undelivered`. */
  take(claim: RawBuilder<Selectable<Tables[Table]>>): Promise<{ id: string; send(): Promise<void> }[]>;
  /** These rows need no further sending. */
  finish(ids: string[]): Promise<unknown>;
}

const BATCH = { mail: 10, push: 50 };
// New rows wake their job at once. The timer is for retries.
const RETRY_CHECK_MS = 2000;
const LONGEST_RETRY_SECONDS = 60;
const LEASE_MS = 30_000;
/** After this, the next batch starts although some of this one are still under way. */
const PATIENCE_MS = 1000;

const SUBJECT = { mail: 'A mail was', push: 'Pushes were' };
const WARNINGS: Record<Undelivered['outcome'], string> = {
  failed: 'not sent, and will be tried again',
  refused: 'refused, and will not be tried again',
  unknown: 'sent but not answered; there will be two copies at most',
};

/**
 * Takes due rows for this process by putting them off for a while, so no transaction stays open during the sending.
 * A sending counts as unanswered until its outcome is recorded, also where the process dies. After one such sending
 * the row falls due again by itself, and after two it never does.
 */
function claimDue<Table extends OutboxTable>({ table, only }: Outbox<Table>, now: number, except: string[]) {
  return sql<Selectable<Tables[Table]>>`(
    update ${sql.table(table)}
    set attempts = attempts + 1, unanswered = unanswered + 1,
      due_at = case when unanswered = 0 then ${iso(now + LEASE_MS)}::timestamptz end
    where id = any(array(
      select id from ${sql.table(table)}
      where ${only} and due_at <= ${iso(now)} and expires_at > ${iso(now)} and id <> all(${except})
      order by due_at limit ${sql.lit(BATCH[table])} for update skip locked
    ))
    returning *
  )`;
}

const retryLater = (table: OutboxTable, now: number, ids: string[]) => sql`
  update ${sql.table(table)}
  set unanswered = unanswered - 1,
    due_at = ${iso(now)}::timestamptz + interval '1 second' * least(2 ^ least(attempts - 1, 10), ${LONGEST_RETRY_SECONDS})
  where id = any(${ids})`;

export function outboxJob<Table extends OutboxTable>({ db, log, now }: Services, outbox: Outbox<Table>) {
  const { table } = outbox;
  const underWay = new Map<string, Promise<void>>();
  const unrecorded: { id: string; outcome: Outcome; reason?: string }[] = [];

  function noteFailure(id: string, err: unknown) {
    if (!(err instanceof Undelivered)) log.error({ err }, `Sending a ${table} failed`);
    const { outcome, reason } = err instanceof Undelivered ? err : new Undelivered('failed', 'fault in this server');
    unrecorded.push({ id, outcome, reason });
  }

  /** Outcomes are kept until the database has them, so that its being away causes no second copy. */
  async function recordOutcomes() {
    const ended = [...unrecorded];
    const endedAs = (...outcomes: string[]) => ended.filter(({ outcome }) => outcomes.includes(outcome));
    const finished = endedAs('sent', 'refused').map(({ id }) => id);
    const failed = endedAs('failed').map(({ id }) => id);
    if (finished.length > 0) await outbox.finish(finished);
    if (failed.length > 0) await retryLater(table, now(), failed).execute(db);
    for (const { id } of unrecorded.splice(0, ended.length)) underWay.delete(id);

    for (const [outcome, warning] of Object.entries(WARNINGS)) {
      const reasons = endedAs(outcome).map(({ reason }) => reason);
      if (reasons.length > 0)
        log.warn({ count: reasons.length, reasons: [...new Set(reasons)] }, `${SUBJECT[table]} ${warning}`);
    }
  }

  /** Says whether more may be waiting. */
  async function sendBatch() {
    const rows = await outbox.take(claimDue(outbox, now(), [...underWay.keys()]));
    for (const { id, send } of rows) {
      const sending = send().then(
        () => void unrecorded.push({ id, outcome: 'sent' }),
        (err) => noteFailure(id, err),
      );
      underWay.set(id, sending);
      // Starting a whole batch in one turn of the event loop would make requests wait for it.
      await nextTurn();
    }
    await Promise.race([Promise.all(rows.map(({ id }) => underWay.get(id))), sleep(PATIENCE_MS, null, { ref: false })]);
    await recordOutcomes();
    return rows.length === BATCH[table];
  }

  const job = repeatingJob(table, RETRY_CHECK_MS, log, sendBatch);
  return {
    wake: job.wake,
    async sendAllDue() {
      do {
        await Promise.all(underWay.values());
        await job.wake();
      } while (underWay.size > unrecorded.length);
    },
    async stop() {
      await job.stop();
      await Promise.all(underWay.values());
      await recordOutcomes().catch((err) => log.error({ err }, `A ${table} may be sent once more`));
    },
  };
}
