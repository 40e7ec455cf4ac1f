import { codesReply, idParams, issueCodeBody, issuedCodeReply } from '@rehab-sport/contract/schemas';
import { asFacility, writeAsFacility } from '../db/access';
import { type Db, iso } from '../db/tables';
import { notFound } from '../errors';
import { type Api, noContent } from '../http/api';
import { hashAppCode, randomAppCode } from '../links/app-codes';
import type { Services } from '../services';
import { ensureParticipants } from './participants';

async function issueCode(services: Services, tx: Db, facilityId: string, participantRef: string) {
  await ensureParticipants(tx, facilityId, [participantRef]);
  const participantId = tx.selectFrom('participant').select('id').where('ref', '=', participantRef);
  for (;;) {
    const code = randomAppCode();
    const unlessTaken = await tx
      .insertInto('appCode')
      .values({ codeHash: hashAppCode(services, code), facilityId, participantId, issuedAt: iso(services.now()) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (unlessTaken) return { id: unlessTaken.id, code };
  }
}

export function codeRoutes(api: Api, services: Services) {
  const { db } = services;

  api.post(
    '/facility/codes',
    { schema: { body: issueCodeBody, response: { 201: issuedCodeReply } } },
    async ({ facilityId, body }, reply) =>
      reply
        .code(201)
        .send(await writeAsFacility(db, facilityId, (tx) => issueCode(services, tx, facilityId, body.participantRef))),
  );

  api.get('/facility/codes', { schema: { response: { 200: codesReply } } }, async ({ facilityId }) => ({
    codes: await asFacility(db, facilityId, (tx) =>
      tx
        .selectFrom('appCode')
        .innerJoin('participant', 'participant.id', 'appCode.participantId')
        .select(['appCode.id', 'participant.ref as participantRef', 'status', 'issuedAt', 'redeemedAt'])
        .orderBy('issuedAt')
        .execute(),
    ),
  }));

  api.delete(
    '/facility/codes/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ facilityId, params }, reply) => {
      await writeAsFacility(db, facilityId, (tx) =>
        tx
          .updateTable('appCode')
          .set({ status: 'revoked' })
          .where('id', '=', params.id)
          .returning('id')
          .executeTakeFirstOrThrow(() => notFound('code')),
      );
      return reply.code(204).send();
    },
  );
}
