import type { ServerConfig } from '@rehab-sport/contract';
import { configReply } from '@rehab-sport/contract/schemas';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Db } from '../db/tables';
import { databaseUnreachable } from '../errors';
import { showsMailbox } from '../mail/mailbox';
import type { Services } from '../services';
import type { Settings } from '../settings';
import type { Api } from './api';

const HEALTH_WAIT_MS = 2000;

const pingDatabase = (db: Db) =>
  new Promise((resolve, reject) => {
    const giveUp = setTimeout(() => reject(databaseUnreachable()), HEALTH_WAIT_MS);
    void sql`select`
      .execute(db)
      .then(resolve, reject)
      .finally(() => clearTimeout(giveUp));
  });

export const configFor = (settings: Settings, request: FastifyRequest): ServerConfig => ({
  supportEmail: settings.supportEmail,
  operatorName: settings.operatorName,
  push: settings.push,
  mailbox: showsMailbox(settings, request),
});

export function statusRoutes(api: Api, { db, settings }: Services) {
  api.get('/health', { schema: { response: { 200: z.object({ status: z.literal('ok') }) } } }, async () => {
    await pingDatabase(db);
    return { status: 'ok' as const };
  });

  api.get('/config', { schema: { response: { 200: configReply } } }, async (request) => configFor(settings, request));

  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
