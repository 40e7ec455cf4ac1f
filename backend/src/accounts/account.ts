import type { Account } from '@rehab-sport/contract';
import { readAsParticipant } from '../db/access';
import type { Db } from '../db/tables';
import type { Services } from '../services';
import { writeOwnRows } from './own-rows';
import { checkPassword } from './passwords';
import { resetLimits } from './throttle';

export const readAccount = (db: Db, sessionId: string) => readAsParticipant<Account>(db, sessionId, 'read_account');

/** Everything of the account goes with its row. The facility's records are not the account's, and stay. */
export async function deleteAccount(services: Services, sessionId: string, password: string) {
  const { id, email } = await readAccount(services.db, sessionId);
  await checkPassword(services, email, password);
  await writeOwnRows(services, sessionId, (tx) => tx.deleteFrom('account').where('id', '=', id).execute());
  await resetLimits(services, services.db, email);
}
