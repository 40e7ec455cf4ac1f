import type { FastifyRequest } from 'fastify';
import { ApiError, sessionExpired } from '../errors';
import { findFacilityByKey } from '../facility/keys';
import { sameSecret } from '../secrets';
import type { Services } from '../services';
import type { Api } from './api';

declare module 'fastify' {
  interface FastifyRequest {
    /** From a well-signed token. Whether that session still exists is the database's check, on entering its role. */
    sessionId: string;
    facilityId: string;
  }
}

const bearer = (request: FastifyRequest) => /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** Checks run before the body is read, so a stranger cannot make the server parse a large one. */
function guard(api: Api, audience: string, check: (request: FastifyRequest) => Promise<void>) {
  api.addHook('onRequest', check);
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, tags: [audience], security: [{ [audience]: [] }] };
  });
}

export function requireParticipant(api: Api, { tokens }: Services) {
  api.decorateRequest('sessionId', '');
  guard(api, 'participant', async (request) => {
    const sessionId = tokens.read(bearer(request));
    if (!sessionId) throw sessionExpired();
    request.sessionId = sessionId;
  });
}

export function requireFacility(api: Api, { db }: Services) {
  api.decorateRequest('facilityId', '');
  guard(api, 'facility', async (request) => {
    const facilityId = await findFacilityByKey(db, bearer(request));
    if (!facilityId) throw new ApiError('wrong_credentials', "This is no facility's key.");
    request.facilityId = facilityId;
  });
}

export function requireOperator(api: Api, { settings }: Services) {
  guard(api, 'operator', async (request) => {
    if (!sameSecret(bearer(request), settings.operatorKey)) {
      throw new ApiError('wrong_credentials', 'This is not the operator key.');
    }
  });
}
