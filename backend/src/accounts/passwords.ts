import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { accountAt } from './addresses';
import { refundLastAttempt, spendAttemptOrRefuse } from './throttle';

// Keyboards differ in how they compose an umlaut.
const normalised = (password: string) => password.normalize('NFKC');

/** The library's defaults are argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(normalised(password));

export const wrongCredentials = () => new ApiError('wrong_credentials', 'Wrong e-mail address or password.');

export async function checkPassword(services: Services, email: string, password: string) {
  await spendAttemptOrRefuse(services, 'password', email);
  const account = await accountAt(services.db, email).selectAll().executeTakeFirst();
  // An unknown address takes as long as a wrong password.
  if (!account) await hashPassword(password);
  if (!account || !(await verify(account.passwordHash, normalised(password)))) throw wrongCredentials();
  await refundLastAttempt(services, 'password', email);
  return account;
}
