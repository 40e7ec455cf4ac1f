import { sql } from 'kysely';
import { setTimeout as sleep } from 'node:timers/promises';
import { codeOf } from '../db/failures';
import type { Db } from '../db/tables';
import type { Services } from '../services';

const TRIES = 8;
const PAUSE_MS = 250;

/** A lock that was not free in time, or a row that went between reading it and referring to it. */
const OVERTAKEN = ['55P03', '23503'];

/**
 * As `asParticipant`, for a write to what the account owns. Such writes run one after another, and none after its
 * session has ended. One that meets a facility's write steps back and starts again, so `work` may run more than once.
 */
export async function writeOwnRows<T>(
  { db }: Services,
  sessionId: string,
  work: (tx: Db, accountId: string) => Promise<T>,
) {
  for (let tried = 1; ; tried++) {
    try {
      return await db.transaction().execute(async (tx) => {
        const { accountId } = await tx
          .selectNoFrom(sql<string>`enter_locked_account(${sessionId})`.as('accountId'))
          .executeTakeFirstOrThrow();
        return work(tx, accountId);
      });
    } catch (error) {
      if (tried === TRIES || !OVERTAKEN.includes(codeOf(error))) throw error;
      await sleep(PAUSE_MS);
    }
  }
}
