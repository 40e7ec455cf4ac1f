import type { Language } from '@rehab-sport/contract';
import type { FastifyBaseLogger, FastifyInstance, FastifyRequest, RawServerDefault } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { z } from 'zod';

export type Api = FastifyInstance<
  RawServerDefault,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const noContent = { 204: z.undefined().describe('Done') };

/** Browsers and the app list their languages best first. */
export const languageOf = (request: FastifyRequest): Language =>
  /(?:^|,)\s*(de|en)\b/i.exec(request.headers['accept-language'] ?? '')?.[1]?.toLowerCase() === 'de' ? 'de' : 'en';
