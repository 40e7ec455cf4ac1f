import { asParticipant } from '../db/access';
import type { Db } from '../db/tables';
import type { Services } from '../services';
import { checkPassword } from './passwords';
import { forgetAttempts } from './throttle';

export const readAccount = (tx: Db) =>
  tx.selectFrom('account').select(['id', 'email', 'emailVerified', 'createdAt']).executeTakeFirstOrThrow();

/** Everything of the account goes with its row. The facility's records are not the account's, and stay. */
export async function deleteAccount(services: Services, sessionId: string, password: string) {
  const { id, email } = await asParticipant(services.db, sessionId, readAccount);
  await checkPassword(services, email, password);
  await asParticipant(services.db, sessionId, (tx) => tx.deleteFrom('account').where('id', '=', id).execute());
  await forgetAttempts(services, services.db, email);
}
