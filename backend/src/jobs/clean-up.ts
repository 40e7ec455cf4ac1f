import { DAY_MS } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { iso } from '../db/tables';
import type { Services } from '../services';

const UNVERIFIED_KEPT_MS = 7 * DAY_MS;

export async function cleanUp({ db, now }: Services) {
  for (const table of ['session', 'mail', 'push', 'throttle'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', iso(now())).execute();
  }
  await db.deleteFrom('reminder').where('startsAt', '<', iso(now())).execute();
  await sql`select forget_removed_appointments(${iso(now())})`.execute(db);
  await db
    .deleteFrom('account')
    .where('emailVerified', '=', false)
    .where('createdAt', '<', iso(now() - UNVERIFIED_KEPT_MS))
    // A mail promises that its token works until it expires.
    .where('id', 'not in', db.selectFrom('mail').select('accountId'))
    .execute();
}
