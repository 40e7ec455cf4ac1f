import type { Prefs } from '@rehab-sport/contract';
import { deviceBody, prefs } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import { asParticipant } from '../db/access';
import { type Db, iso } from '../db/tables';
import { type Api, languageOf, noContent } from '../http/api';
import type { Services } from '../services';

const DEFAULT_PREFS: Prefs = { enabled: false, reminderHours: 3, changes: true, messages: true };

export const readPrefs = async (tx: Db): Promise<Prefs> =>
  (await tx
    .selectFrom('notificationPrefs')
    .select(['enabled', 'reminderHours', 'changes', 'messages'])
    .executeTakeFirst()) ?? DEFAULT_PREFS;

export function pushRoutes(api: Api, { db, now }: Services) {
  api.get('/prefs', { schema: { response: { 200: prefs } } }, ({ sessionId }) =>
    asParticipant(db, sessionId, readPrefs),
  );

  api.put('/prefs', { schema: { body: prefs, response: { 200: prefs } } }, async ({ sessionId, body }) => {
    await asParticipant(db, sessionId, (tx, accountId) =>
      tx
        .insertInto('notificationPrefs')
        .values({ accountId, ...body })
        .onConflict((conflict) => conflict.column('accountId').doUpdateSet(body))
        .execute(),
    );
    return body;
  });

  api.post('/devices', { schema: { body: deviceBody, response: noContent } }, async (request, reply) => {
    const { sessionId, body } = request;
    await asParticipant(db, sessionId, (tx) =>
      sql`select register_device(${sessionId}, ${body.token}, ${body.platform}, ${languageOf(request)}, ${iso(now())})`.execute(
        tx,
      ),
    );
    return reply.code(204).send();
  });
}
