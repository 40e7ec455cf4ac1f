import { idParams, linkLabelBody, linksReply, redeemBody, redeemReply } from '@rehab-sport/contract/schemas';
import { writeOwnRows } from '../accounts/own-rows';
import { notFound } from '../errors';
import { type Api, noContent } from '../http/api';
import type { Services } from '../services';
import { listLinks } from './queries';
import { redeemCode } from './redeem';

export function linkRoutes(api: Api, services: Services) {
  const orNotFound = () => notFound('link');

  api.get('/links', { schema: { response: { 200: linksReply } } }, ({ sessionId }) =>
    listLinks(services.db, sessionId),
  );

  api.post('/links', { schema: { body: redeemBody, response: { 201: redeemReply } } }, async (request, reply) =>
    reply.code(201).send(await redeemCode(services, request.sessionId, request.body.code)),
  );

  api.patch(
    '/links/:id',
    { schema: { params: idParams, body: linkLabelBody, response: noContent } },
    async ({ sessionId, params, body }, reply) => {
      await writeOwnRows(services, sessionId, (tx) =>
        tx
          .updateTable('link')
          .set(body)
          .where('id', '=', params.id)
          .returning('id')
          .executeTakeFirstOrThrow(orNotFound),
      );
      return reply.code(204).send();
    },
  );

  api.delete(
    '/links/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ sessionId, params }, reply) => {
      await writeOwnRows(services, sessionId, (tx) =>
        tx.deleteFrom('link').where('id', '=', params.id).returning('id').executeTakeFirstOrThrow(orNotFound),
      );
      return reply.code(204).send();
    },
  );

  api.delete(
    '/links/ended/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ sessionId, params }, reply) => {
      await writeOwnRows(services, sessionId, (tx) => tx.deleteFrom('endedLink').where('id', '=', params.id).execute());
      return reply.code(204).send();
    },
  );
}
