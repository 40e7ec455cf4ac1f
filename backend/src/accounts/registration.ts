// Each request here answers alike whether or not the address has an account: having one is health data.
import type { Language } from '@rehab-sport/contract';
import { iso } from '../db/tables';
import { queueMail, spendMailToken } from '../mail/mail-tokens';
import type { Services } from '../services';
import { accountAt, readableEmail } from './addresses';
import { hashPassword } from './passwords';
import { resetLimits, spendAttempt, spendAttemptOrRefuse } from './throttle';

export async function signUp(services: Services, email: string, password: string, language: Language) {
  await spendAttemptOrRefuse(services, 'signUp', email);
  await spendAttempt(services, 'verifyMail', email);
  const fresh = { passwordHash: await hashPassword(password), createdAt: iso(services.now()) };

  await services.db.transaction().execute(async (tx) => {
    // Only a confirmed spelling is kept: the mail to another may never have arrived.
    const known = await accountAt(tx, email).select(['id', 'email', 'emailVerified']).forUpdate().executeTakeFirst();
    const spelling = known?.emailVerified ? known.email : readableEmail(email);
    if (known && known.email !== spelling) await tx.deleteFrom('account').where('id', '=', known.id).execute();

    const unverified = await tx
      .insertInto('account')
      .values({ email: spelling, ...fresh })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh).where('account.emailVerified', '=', false))
      .returning('id')
      .executeTakeFirst();
    if (unverified) await tx.deleteFrom('mail').where('accountId', '=', unverified.id).execute();
    await queueMail(services, tx, spelling, unverified ? 'verify' : 'already_registered', language);
  });
}

export async function resendVerification(services: Services, email: string, language: Language) {
  await spendAttemptOrRefuse(services, 'verifyMail', email);
  await queueMail(services, services.db, email, 'verify', language);
}

export async function requestReset(services: Services, email: string, language: Language) {
  await spendAttemptOrRefuse(services, 'resetMail', email);
  await queueMail(services, services.db, email, 'reset', language);
}

export function verifyEmail(services: Services, token: string) {
  return services.db.transaction().execute(async (tx) => {
    const { id } = await spendMailToken(services, tx, token, 'verify');
    await tx.updateTable('account').set({ emailVerified: true }).where('id', '=', id).execute();
  });
}

/** The link proves the address too. Whatever the old password opened ends: sessions and the calendar. */
export async function resetPassword(services: Services, token: string, password: string) {
  const passwordHash = await hashPassword(password);
  await services.db.transaction().execute(async (tx) => {
    const { id, email } = await spendMailToken(services, tx, token, 'reset');
    await tx.updateTable('account').set({ passwordHash, emailVerified: true }).where('id', '=', id).execute();
    await tx.deleteFrom('session').where('accountId', '=', id).execute();
    await tx.deleteFrom('calendar').where('accountId', '=', id).execute();
    await resetLimits(services, tx, email, ['password']);
  });
}
