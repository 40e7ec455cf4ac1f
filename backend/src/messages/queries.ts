import type { MessageList } from '@rehab-sport/contract';
import { sql } from 'kysely';
import type { Services } from '../services';

export async function listMessages({ db }: Services, sessionId: string, cursor: string | null = null) {
  const { list } = await db
    .selectNoFrom(sql<MessageList>`list_messages(enter_as_participant(${sessionId}), ${cursor})`.as('list'))
    .executeTakeFirstOrThrow();
  return list;
}
