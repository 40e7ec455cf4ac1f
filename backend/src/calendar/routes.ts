import { calendarReply } from '@rehab-sport/contract/schemas';
import { z } from 'zod';
import { openToAnyone } from '../accounts/auth-routes';
import { writeOwnRows } from '../accounts/own-rows';
import { iso } from '../db/tables';
import { type Api, languageOf, noContent } from '../http/api';
import { plainHash, randomSecret } from '../secrets';
import type { Services } from '../services';
import { calendarFeed } from './feed';

export function calendarRoutes(api: Api, services: Services) {
  api.post('/calendar', { schema: { response: { 200: calendarReply } } }, async (request) => {
    const secret = randomSecret();
    const calendar = { secretHash: plainHash(secret), language: languageOf(request), createdAt: iso(services.now()) };
    await writeOwnRows(services, request.sessionId, async (tx, accountId) => {
      await tx.deleteFrom('calendar').where('accountId', '=', accountId).execute();
      await tx
        .insertInto('calendar')
        .values({ accountId, ...calendar })
        .execute();
    });
    return { url: `${services.settings.publicUrl}/api/calendar/${secret}.ics` };
  });

  api.delete('/calendar', { schema: { response: noContent } }, async ({ sessionId }, reply) => {
    await writeOwnRows(services, sessionId, (tx, accountId) =>
      tx.deleteFrom('calendar').where('accountId', '=', accountId).execute(),
    );
    return reply.code(204).send();
  });
}

/** A calendar program cannot sign in, so the secret in the address is all that it shows. */
export function calendarFeedRoute(api: Api, { db }: Services) {
  api.get(
    '/calendar/:secret.ics',
    { config: openToAnyone, schema: { hide: true, params: z.object({ secret: z.string() }) } },
    async ({ params }, reply) => {
      const feed = await calendarFeed(db, params.secret);
      return reply.type('text/calendar; charset=utf-8').send(feed);
    },
  );
}
