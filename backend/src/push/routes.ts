import type { Prefs } from '@rehab-sport/contract';
import { deviceBody, prefs, prefsPatch } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import { writeOwnRows } from '../accounts/own-rows';
import { readAsParticipant } from '../db/access';
import { type Db, iso } from '../db/tables';
import { type Api, languageOf, noContent } from '../http/api';
import type { Services } from '../services';

export const readPrefs = (db: Db, sessionId: string) => readAsParticipant<Prefs>(db, sessionId, 'read_prefs');

function changePrefs(services: Services, sessionId: string, change: Partial<Prefs>) {
  return writeOwnRows(services, sessionId, async (tx, accountId) => {
    const changed = { ...(await readPrefs(tx, sessionId)), ...change };
    await tx
      .insertInto('notificationPrefs')
      .values({ accountId, ...changed })
      .onConflict((conflict) => conflict.column('accountId').doUpdateSet(changed))
      .execute();
    return changed;
  });
}

export function pushRoutes(api: Api, services: Services) {
  const { db, now } = services;

  api.get('/prefs', { schema: { response: { 200: prefs } } }, ({ sessionId }) => readPrefs(db, sessionId));

  api.put('/prefs', { schema: { body: prefs, response: { 200: prefs } } }, ({ sessionId, body }) =>
    changePrefs(services, sessionId, body),
  );

  api.patch('/prefs', { schema: { body: prefsPatch, response: { 200: prefs } } }, ({ sessionId, body }) =>
    changePrefs(services, sessionId, body),
  );

  api.post('/devices', { schema: { body: deviceBody, response: noContent } }, async (request, reply) => {
    const { sessionId, body } = request;
    await writeOwnRows(services, sessionId, (tx) =>
      sql`select register_device(${sessionId}, ${body.token}, ${body.platform}, ${languageOf(request)}, ${iso(now())})`.execute(
        tx,
      ),
    );
    return reply.code(204).send();
  });
}
