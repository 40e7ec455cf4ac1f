// A phone sends a mail domain as it was typed. A browser's field sends it in punycode, and some send ss for ß.
import { sql } from 'kysely';
import { domainToASCII, domainToUnicode } from 'node:url';
import { anyOf, type Db } from '../db/tables';

function withDomain(email: string, convert: (domain: string) => string) {
  const [name, domain = ''] = email.split('@');
  const international = /xn--|[^ -~]/.test(domain);
  // Both conversions give '' for a domain that they cannot read.
  return `${name}@${(international && convert(domain)) || domain}`;
}

/** The spelling that a new account keeps. Its ß stays, since with ss the mail would go to another domain. */
export const readableEmail = (email: string) => withDomain(email, domainToUnicode);

/** The same for every spelling of an address. */
export const emailKey = (email: string) => readableEmail(email).replaceAll('ß', 'ss');

/**
 * The account under any spelling of this address. Stored addresses may be in punycode, and where two accounts have
 * a spelling each, both keep theirs.
 */
export function accountAt(db: Db, email: string) {
  const key = emailKey(email);
  const spellings = [key, withDomain(key, domainToASCII), withDomain(email, domainToASCII)];
  return db
    .selectFrom('account')
    .where(sql`replace(email, 'ß', 'ss')`, '=', anyOf(spellings))
    .orderBy('emailVerified', 'desc')
    .orderBy(sql`email = ${email}`, 'desc')
    .orderBy('createdAt')
    .limit(1);
}
