import { accountReply, deleteAccountBody, tokenReply } from '@rehab-sport/contract/schemas';
import { z } from 'zod';
import { type Api, noContent } from '../http/api';
import type { Services } from '../services';
import { deleteAccount, readAccount } from './account';
import { exportAccount } from './data-export';
import { renewSession, signOut } from './sessions';

const exportReply = z.looseObject({ account: accountReply }).describe('All data held about the account');

export function accountRoutes(api: Api, services: Services) {
  api.post('/auth/renew', { schema: { response: { 200: tokenReply } } }, async ({ sessionId }) => ({
    token: await renewSession(services, sessionId),
  }));

  api.post('/auth/sign-out', { schema: { response: noContent } }, async ({ sessionId }, reply) => {
    await signOut(services, sessionId);
    return reply.code(204).send();
  });

  api.get('/account', { schema: { response: { 200: accountReply } } }, ({ sessionId }) =>
    readAccount(services.db, sessionId),
  );

  api.get('/account/export', { schema: { response: { 200: exportReply } } }, ({ sessionId }) =>
    exportAccount(services, sessionId),
  );

  api.post('/account/delete', { schema: { body: deleteAccountBody, response: noContent } }, async (request, reply) => {
    await deleteAccount(services, request.sessionId, request.body.password);
    return reply.code(204).send();
  });
}
