import { configReply } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import { z } from 'zod';
import { showsMailbox } from '../mail/mailbox';
import type { Services } from '../services';
import type { Api } from './api';

export function statusRoutes(api: Api, { db, settings }: Services) {
  api.get('/health', { schema: { response: { 200: z.object({ status: z.literal('ok') }) } } }, async () => {
    await sql`select`.execute(db);
    return { status: 'ok' as const };
  });

  api.get('/config', { schema: { response: { 200: configReply } } }, async (request) => ({
    supportEmail: settings.supportEmail,
    push: settings.push,
    mailbox: showsMailbox(settings, request),
  }));

  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
