import { syncQuery, syncReply } from '@rehab-sport/contract/schemas';
import type { Api } from '../http/api';
import { configFor } from '../http/status-routes';
import type { Services } from '../services';
import { readSync } from './queries';

export function syncRoutes(api: Api, { db, now, settings }: Services) {
  api.get('/sync', { schema: { querystring: syncQuery, response: { 200: syncReply } } }, async (request) => {
    const stored = await readSync(db, request.sessionId, request.query, now());
    return request.query.parts.includes('config') ? { ...stored, config: configFor(settings, request) } : stored;
  });
}
