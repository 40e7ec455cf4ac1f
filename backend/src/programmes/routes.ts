import { programmesReply } from '@rehab-sport/contract/schemas';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { listProgrammes } from './queries';

export function programmeRoutes(api: Api, { db, now }: Services) {
  api.get('/programmes', { schema: { response: { 200: programmesReply } } }, async ({ sessionId }) => ({
    programmes: await listProgrammes(db, sessionId, now()),
  }));
}
