import { messageBody, sentMessageReply } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import { asFacility } from '../db/access';
import { type Db, iso } from '../db/tables';
import { invalidInput } from '../errors';
import { publish } from '../events/publish';
import type { Api } from '../http/api';
import type { Services } from '../services';

async function findRecipient(tx: Db, ref: string) {
  const { id } = await tx
    .selectFrom('participant')
    .select('id')
    .where('ref', '=', ref)
    .forKeyShare()
    .executeTakeFirstOrThrow(() =>
      invalidInput([{ path: ['participantRef'], message: 'is not one of your participants' }]),
    );
  return id;
}

export function messageRoutes(api: Api, { db, now }: Services) {
  api.post(
    '/facility/messages',
    { schema: { body: messageBody, response: { 201: sentMessageReply } } },
    async (request, reply) => {
      const { facilityId } = request;
      const { participantRef, ...text } = request.body;
      const sent = await asFacility(db, facilityId, async (tx) => {
        const participantId = participantRef ? await findRecipient(tx, participantRef) : null;
        const { id } = await tx
          .insertInto('message')
          .values({ ...text, facilityId, participantId, sentAt: iso(now()) })
          .returning('id')
          .executeTakeFirstOrThrow();
        await sql`select queue_message_pushes(${id})`.execute(tx);
        await publish(tx, [
          { topic: participantId ? `participant:${participantId}` : `members:${facilityId}`, type: 'message.new', id },
        ]);
        return { id };
      });
      return reply.code(201).send(sent);
    },
  );
}
