import type { Account } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { asParticipant } from '../db/access';
import type { Db } from '../db/tables';
import { sessionExpired } from '../errors';
import type { Services } from '../services';
import { writeOwnRows } from './own-rows';
import { checkPassword } from './passwords';
import { resetLimits } from './throttle';

export const readAccount = (tx: Db): Promise<Account> =>
  tx
    .selectFrom('account')
    .select([
      'id',
      'email',
      'emailVerified',
      'createdAt',
      sql<boolean>`exists (select from calendar)`.as('hasCalendar'),
    ])
    .executeTakeFirstOrThrow(sessionExpired);

/** Everything of the account goes with its row. The facility's records are not the account's, and stay. */
export async function deleteAccount(services: Services, sessionId: string, password: string) {
  const { id, email } = await asParticipant(services.db, sessionId, readAccount);
  await checkPassword(services, email, password);
  await writeOwnRows(services, sessionId, (tx) => tx.deleteFrom('account').where('id', '=', id).execute());
  await resetLimits(services, services.db, email);
}
