import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { errorReply } from '@rehab-sport/contract/schemas';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { constants } from 'node:zlib';
import { accountRoutes } from './accounts/account-routes';
import { authRoutes } from './accounts/auth-routes';
import { mailTokenPages } from './accounts/mail-token-pages';
import { appointmentRoutes } from './appointments/routes';
import { calendarFeedRoute, calendarRoutes } from './calendar/routes';
import { tooManyAttempts } from './errors';
import type { Hub } from './events/hub';
import { socketRoute } from './events/socket-route';
import { facilityRoutes } from './facility/routes';
import { operatorRoutes } from './facility/operator-routes';
import type { Api } from './http/api';
import { requireFacility, requireOperator, requireParticipant } from './http/credentials';
import { sendError } from './http/error-handler';
import { addSecurityHeaders } from './http/security-headers';
import { statusRoutes } from './http/status-routes';
import { linkRoutes } from './links/routes';
import { withoutContent } from './log';
import { messageRoutes } from './messages/routes';
import { programmeRoutes } from './programmes/routes';
import { pushRoutes } from './push/routes';
import type { Services } from './services';
import type { Settings } from './settings';
import { syncRoutes } from './sync/routes';

const BODY_LIMIT_BYTES = 64 * 1024;
const FRAME_LIMIT_BYTES = 4096;
/** Up to here, compressing takes under a millisecond, which is less than handing it to another thread. */
const COMPRESS_IN_PLACE_BYTES = 128 * 1024;
const bearer = { type: 'http', scheme: 'bearer' } as const;

export function createApp({ trustProxy }: Pick<Settings, 'trustProxy'>, logTo: { write(line: string): void }) {
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 120_000,
    trustProxy,
    routerOptions: { maxParamLength: 1000 },
    frameworkErrors: sendError,
    return503OnClosing: false,
    // Request lines would hold addresses, participant numbers and mailed tokens, so only faults are logged.
    logger: { level: 'warn', stream: logTo, serializers: { err: withoutContent, req: ({ method }) => ({ method }) } },
  });
  app.setValidatorCompiler(validatorCompiler);
  // The reply schemas type the handlers and feed OpenAPI. The tests check every reply against them.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendError);
  return app;
}

async function apiRoutes(api: Api, services: Services, hub: Hub) {
  await api.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    // As small as gzip, in under half of its time.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 5 },
    syncThreshold: COMPRESS_IN_PLACE_BYTES,
  });
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  api.addHook('onRoute', ({ schema }) => {
    if (schema?.response) schema.response = { ...schema.response, '4xx': errorReply };
  });
  // Many HTTP clients label a request as JSON although it has no body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  const scope = (...parts: ((scoped: Api, services: Services) => void)[]) =>
    api.register(async (scoped: Api) => parts.forEach((part) => part(scoped, services)));

  socketRoute(api, services, hub);
  await scope(statusRoutes, authRoutes, calendarFeedRoute);
  await scope(
    requireParticipant,
    accountRoutes,
    linkRoutes,
    appointmentRoutes,
    programmeRoutes,
    messageRoutes,
    pushRoutes,
    calendarRoutes,
    syncRoutes,
  );
  await scope(requireFacility, facilityRoutes);
  await scope(requireOperator, operatorRoutes);
}

export async function addRoutes(app: FastifyInstance, services: Services, hub: Hub) {
  await addSecurityHeaders(app, { secure: services.settings.publicUrl.startsWith('https:') });
  await app.register(rateLimit, { global: false, errorResponseBuilder: (_request, { ttl }) => tooManyAttempts(ttl) });
  await app.register(websocket, {
    options: { maxPayload: FRAME_LIMIT_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rehab Sport Appointment', version: '1' },
      components: { securitySchemes: { participant: bearer, facility: bearer, operator: bearer } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register((api: Api) => apiRoutes(api, services, hub), { prefix: '/api' });
  await app.register((pages: Api) => mailTokenPages(pages, services));
}
