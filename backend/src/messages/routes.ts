import { idParams, messagesQuery, messagesReply } from '@rehab-sport/contract/schemas';
import { writeOwnRows } from '../accounts/own-rows';
import { iso } from '../db/tables';
import { notFound } from '../errors';
import { publish } from '../events/publish';
import { type Api, noContent } from '../http/api';
import type { Services } from '../services';
import { listMessages } from './queries';

export function messageRoutes(api: Api, services: Services) {
  api.get(
    '/messages',
    { schema: { querystring: messagesQuery, response: { 200: messagesReply } } },
    ({ sessionId, query }) => listMessages(services.db, sessionId, query.cursor),
  );

  api.post('/messages/:id/read', { schema: { params: idParams, response: noContent } }, async (request, reply) => {
    await writeOwnRows(services, request.sessionId, async (tx, accountId) => {
      const message = await tx
        .selectFrom('message')
        .select('id')
        .where('id', '=', request.params.id)
        .executeTakeFirstOrThrow(() => notFound('message'));
      await tx
        .insertInto('messageRead')
        .values({ accountId, messageId: message.id, readAt: iso(services.now()) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      await publish(tx, [{ topic: `account:${accountId}`, type: 'message.read', id: message.id }]);
    });
    return reply.code(204).send();
  });
}
