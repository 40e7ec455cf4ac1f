import { emailBody, resetBody, signInBody, signUpBody, tokenReply, verifyBody } from '@rehab-sport/contract/schemas';
import { z } from 'zod';
import { type Api, languageOf, noContent } from '../http/api';
import type { Services } from '../services';
import { requestReset, resendVerification, resetPassword, signUp, verifyEmail } from './registration';
import { signIn } from './sessions';

/** For each route and network address: room for a whole gym on one Wi-Fi. The tight limits are by e-mail address. */
export const openToAnyone = { rateLimit: { max: 300, timeWindow: 60_000 } };

const accepted = { 202: z.undefined().describe('The same whether or not the address has an account') };

export function authRoutes(api: Api, services: Services) {
  const options = <Body, Response>(body: Body, response: Response) => ({
    config: openToAnyone,
    schema: { tags: ['participant'], body, response },
  });

  api.post('/auth/sign-up', options(signUpBody, accepted), async (request, reply) => {
    await signUp(services, request.body.email, request.body.password, languageOf(request));
    return reply.code(202).send();
  });

  api.post('/auth/resend', options(emailBody, accepted), async (request, reply) => {
    await resendVerification(services, request.body.email, languageOf(request));
    return reply.code(202).send();
  });

  api.post('/auth/request-reset', options(emailBody, accepted), async (request, reply) => {
    await requestReset(services, request.body.email, languageOf(request));
    return reply.code(202).send();
  });

  api.post('/auth/verify', options(verifyBody, noContent), async ({ body }, reply) => {
    await verifyEmail(services, body.token);
    return reply.code(204).send();
  });

  api.post('/auth/reset', options(resetBody, noContent), async ({ body }, reply) => {
    await resetPassword(services, body.token, body.password);
    return reply.code(204).send();
  });

  api.post('/auth/sign-in', options(signInBody, { 200: tokenReply }), async (request) => ({
    token: await signIn(services, request.body, languageOf(request)),
  }));
}
