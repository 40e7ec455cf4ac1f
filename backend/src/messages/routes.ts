import type { Message } from '@rehab-sport/contract';
import { idParams, messagesReply } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import { asParticipant } from '../db/access';
import { type Db, iso } from '../db/tables';
import { notFound } from '../errors';
import { type Api, noContent } from '../http/api';
import type { Services } from '../services';

export const listMessages = (tx: Db): Promise<Message[]> =>
  tx
    .selectFrom('message')
    .leftJoin('messageRead', 'messageRead.messageId', 'message.id')
    .select(['id', 'facilityId', 'title', 'body', 'sentAt', sql<boolean>`read_at is not null`.as('read')])
    .orderBy('sentAt', 'desc')
    .orderBy('id')
    .execute();

export function messageRoutes(api: Api, { db, now }: Services) {
  api.get('/messages', { schema: { response: { 200: messagesReply } } }, async ({ sessionId }) => ({
    messages: await asParticipant(db, sessionId, listMessages),
  }));

  api.post('/messages/:id/read', { schema: { params: idParams, response: noContent } }, async (request, reply) => {
    await asParticipant(db, request.sessionId, async (tx, accountId) => {
      const message = await tx
        .selectFrom('message')
        .select('id')
        .where('id', '=', request.params.id)
        .executeTakeFirstOrThrow(() => notFound('message'));
      await tx
        .insertInto('messageRead')
        .values({ accountId, messageId: message.id, readAt: iso(now()) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    });
    return reply.code(204).send();
  });
}
