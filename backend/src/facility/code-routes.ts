import {
  codeBatchReply,
  codesReply,
  idParams,
  issueCodeBody,
  type IssuedCode,
  issuedCodeReply,
  revokedCodesReply,
  revokeUnusedBody,
} from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import { asFacility } from '../db/access';
import { writeAsFacility } from '../db/facility-lock';
import { type Db, iso } from '../db/tables';
import { notFound } from '../errors';
import { type Api, noContent } from '../http/api';
import { hashAppCode, randomAppCode } from '../links/app-codes';
import type { Services } from '../services';
import { hasProgramme, hasUnusedCode, isLinked } from './participant-facts';
import { ensureParticipants } from './participants';

interface Holder {
  id: string;
  ref: string;
  hasProgramme: boolean;
}

const selectHolders = (tx: Db) => tx.selectFrom('participant').select(['id', 'ref', hasProgramme.as('hasProgramme')]);

/** One code for each. Whoever draws a code that is taken draws again. */
async function issueCodes(services: Services, tx: Db, holders: Holder[]): Promise<IssuedCode[]> {
  if (holders.length === 0) return [];
  const drawn = holders.map((holder) => ({ ...holder, code: randomAppCode() }));
  const hashes = drawn.map(({ code }) => hashAppCode(services, code));
  const { rows } = await sql<{ id: string; participantId: string }>`
    insert into app_code (participant_id, code_hash, facility_id, issued_at)
    select *, current_facility(), ${iso(services.now())}::timestamptz
    from unnest(${drawn.map(({ id }) => id)}::uuid[], ${hashes}::text[])
    on conflict do nothing
    returning id, participant_id`.execute(tx);

  const codeIds = new Map(rows.map(({ id, participantId }) => [participantId, id]));
  const issued = drawn.flatMap(({ id: participantId, ref, ...rest }) => {
    const id = codeIds.get(participantId);
    return id ? { id, participantRef: ref, ...rest } : [];
  });
  const unlucky = holders.filter(({ id }) => !codeIds.has(id));
  return [...issued, ...(await issueCodes(services, tx, unlucky))];
}

export function codeRoutes(api: Api, services: Services) {
  api.post(
    '/facility/codes',
    { schema: { body: issueCodeBody, response: { 201: issuedCodeReply } } },
    async (request, reply) => {
      const { participantRef } = request.body;
      const [issued] = await writeAsFacility(services, request, async (tx) => {
        await ensureParticipants(tx, request.facilityId, [participantRef]);
        return issueCodes(services, tx, await selectHolders(tx).where('ref', '=', participantRef).execute());
      });
      if (!issued) throw new Error('A participant was not created before her code');
      return reply.code(201).send(issued);
    },
  );

  api.post('/facility/codes/unlinked', { schema: { response: { 200: codeBatchReply } } }, (request) =>
    writeAsFacility(services, request, async (tx) => {
      const holders = await selectHolders(tx)
        .where(({ and, not }) => and([hasProgramme, not(isLinked), not(hasUnusedCode)]))
        .orderBy('ref')
        .execute();
      return { appUrl: services.settings.publicUrl, codes: await issueCodes(services, tx, holders) };
    }),
  );

  api.get('/facility/codes', { schema: { response: { 200: codesReply } } }, async ({ facilityId }) => ({
    codes: await asFacility(services.db, facilityId, (tx) =>
      tx
        .selectFrom('appCode')
        .innerJoin('participant', 'participant.id', 'appCode.participantId')
        .select(['appCode.id', 'participant.ref as participantRef', 'status', 'issuedAt', 'redeemedAt'])
        .orderBy('issuedAt')
        .orderBy('participant.ref')
        .execute(),
    ),
  }));

  api.post(
    '/facility/codes/revoke-unused',
    { schema: { body: revokeUnusedBody, response: { 200: revokedCodesReply } } },
    (request) =>
      writeAsFacility(services, request, async (tx) => {
        const { numUpdatedRows } = await tx
          .updateTable('appCode')
          .set({ status: 'revoked' })
          .where('status', '=', 'issued')
          .where('issuedAt', '>=', request.body.issuedSince)
          .executeTakeFirstOrThrow();
        return { revoked: Number(numUpdatedRows) };
      }),
  );

  api.delete('/facility/codes/:id', { schema: { params: idParams, response: noContent } }, async (request, reply) => {
    await writeAsFacility(services, request, (tx) =>
      tx
        .updateTable('appCode')
        .set({ status: 'revoked' })
        .where('id', '=', request.params.id)
        .returning('id')
        .executeTakeFirstOrThrow(() => notFound('code')),
    );
    return reply.code(204).send();
  });
}
