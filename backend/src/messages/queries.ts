import type { MessageList } from '@rehab-sport/contract';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

export async function listMessages(tx: Db, cursor: string | null = null) {
  const { list } = await tx
    .selectNoFrom(sql<MessageList>`list_messages(${cursor})`.as('list'))
    .executeTakeFirstOrThrow();
  return list;
}
