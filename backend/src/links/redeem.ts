import type { Redemption } from '@rehab-sport/contract';
import { sql } from 'kysely';
import { readAccount } from '../accounts/account';
import { writeOwnRows } from '../accounts/own-rows';
import { refundLastAttempt, spendAttemptOrRefuse, waitAfter } from '../accounts/throttle';
import { iso } from '../db/tables';
import { ApiError } from '../errors';
import type { Services } from '../services';
import { hashAppCode } from './app-codes';
import { listLinks } from './queries';

export async function redeemCode(services: Services, sessionId: string, code: string): Promise<Redemption> {
  const { db, now } = services;
  const { email } = await readAccount(db, sessionId);
  const wait = waitAfter(await spendAttemptOrRefuse(services, 'appCode', email));

  const redemption = await writeOwnRows(services, sessionId, async (tx) => {
    const { rows } = await sql<{ was: string | null; participant: string | null }>`
      select * from redeem_code(${hashAppCode(services, code)}, ${iso(now())})`.execute(tx);
    const { was, participant } = rows[0] ?? {};
    if (was === 'redeemed' && !participant) throw new ApiError('code_used', 'Code already used', wait);
    const invalid = () => new ApiError('code_invalid', 'This code is not valid.', wait);
    if (!participant) throw invalid();

    const made = await tx.selectFrom('link').select('id').where('participantId', '=', participant).executeTakeFirst();
    const link = (await listLinks(tx, sessionId)).links.find(({ id }) => id === made?.id);
    if (!link) throw invalid();
    const programmes = await tx.selectFrom('programme').select('id').where('participantId', '=', participant).execute();
    return { link, programmeCount: programmes.length };
  });
  await refundLastAttempt(services, 'appCode', email);
  return redemption;
}
