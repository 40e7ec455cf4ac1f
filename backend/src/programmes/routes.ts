import { programmesReply } from '@rehab-sport/contract/schemas';
import { asParticipant } from '../db/access';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { listProgrammes } from './queries';

export function programmeRoutes(api: Api, { db, now }: Services) {
  api.get('/programmes', { schema: { response: { 200: programmesReply } } }, async ({ sessionId }) => ({
    programmes: await asParticipant(db, sessionId, (tx) => listProgrammes(tx, now())),
  }));
}
