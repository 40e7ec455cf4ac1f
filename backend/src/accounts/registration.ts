// Each request here answers alike whether or not the address has an account: having one is health data.
import type { Language } from '@rehab-sport/contract';
import { iso } from '../db/tables';
import { queueMail, spendMailToken } from '../mail/mail-tokens';
import type { Services } from '../services';
import { hashPassword } from './passwords';
import { countAttempt, forgetAttempts, noteAttempt } from './throttle';

export async function signUp(services: Services, email: string, password: string, language: Language) {
  await countAttempt(services, 'signUp', email);
  await noteAttempt(services, 'verifyMail', email);
  const fresh = { passwordHash: await hashPassword(password), createdAt: iso(services.now()) };

  await services.db.transaction().execute(async (tx) => {
    const unverified = await tx
      .insertInto('account')
      .values({ email, ...fresh })
      .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh).where('account.emailVerified', '=', false))
      .returning('id')
      .executeTakeFirst();
    if (unverified) await tx.deleteFrom('mail').where('accountId', '=', unverified.id).execute();
    await queueMail(services, tx, email, unverified ? 'verify' : 'already_registered', language);
  });
}

export async function resendVerification(services: Services, email: string, language: Language) {
  await countAttempt(services, 'verifyMail', email);
  await queueMail(services, services.db, email, 'verify', language);
}

export async function requestReset(services: Services, email: string, language: Language) {
  await countAttempt(services, 'resetMail', email);
  await queueMail(services, services.db, email, 'reset', language);
}

export function verifyEmail(services: Services, token: string) {
  return services.db.transaction().execute(async (tx) => {
    const { id } = await spendMailToken(services, tx, token, 'verify');
    await tx.updateTable('account').set({ emailVerified: true }).where('id', '=', id).execute();
  });
}

/** The link proves the address too. Every session ends. */
export async function resetPassword(services: Services, token: string, password: string) {
  const passwordHash = await hashPassword(password);
  await services.db.transaction().execute(async (tx) => {
    const { id, email } = await spendMailToken(services, tx, token, 'reset');
    await tx.updateTable('account').set({ passwordHash, emailVerified: true }).where('id', '=', id).execute();
    await tx.deleteFrom('session').where('accountId', '=', id).execute();
    await forgetAttempts(services, tx, email, ['password']);
  });
}
