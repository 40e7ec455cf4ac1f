import { idParams, messageBody, sentMessageReply, sentMessagesReply } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { asFacility } from '../db/access';
import { writeAsFacility } from '../db/facility-lock';
import { anyOf, type Db, iso } from '../db/tables';
import { invalidInput, notFound } from '../errors';
import { publish } from '../events/publish';
import { type Api, noContent } from '../http/api';
import type { Services } from '../services';
import { isLinked } from './participant-facts';
import { findParticipants } from './participants';

const MESSAGES_LISTED = 100;

/** A message is stored once for each participant whom it names, or once, without a participant, for everyone. */
interface Copy {
  id: string;
  participantId: string | null;
}

async function findRecipients(tx: Db, refs: string[]) {
  const ids = await findParticipants(tx, refs);
  const unknown = refs.filter((ref) => !ids.has(ref));
  if (unknown.length === 0) return [...ids.values()];
  throw invalidInput(
    unknown.map((ref) => ({ path: ['participantRef'], message: `"${ref}" is not one of your participants` })),
  );
}

async function reach(tx: Db, recipientIds: string[] | undefined) {
  const everyone = tx
    .selectFrom('participant')
    .select(['ref', isLinked.as('linked')])
    .orderBy('ref');
  const people = await (recipientIds ? everyone.where('id', '=', anyOf(recipientIds)) : everyone).execute();
  const refsOf = (linked: boolean) => people.filter((person) => person.linked === linked).map(({ ref }) => ref);
  return { reached: refsOf(true), unlinked: refsOf(false) };
}

const announce = (tx: Db, facilityId: string, copies: Copy[]) =>
  publish(
    tx,
    copies.map(({ id, participantId }) => ({
      topic: participantId ? `participant:${participantId}` : `members:${facilityId}`,
      type: 'message.new',
      id,
    })),
  );

const messageId = sql<string>`coalesce(message.sent_with, message.id)`;

export function messageRoutes(api: Api, services: Services) {
  api.post(
    '/facility/messages',
    { schema: { body: messageBody, response: { 201: sentMessageReply } } },
    async (request, reply) => {
      const { participantRef, title, body } = request.body;
      const sent = await writeAsFacility(services, request, async (tx) => {
        const recipientIds = participantRef ? await findRecipients(tx, [participantRef].flat()) : undefined;
        const id = randomUUID();
        const { rows: copies } = await sql<Copy>`
          insert into message (id, sent_with, participant_id, facility_id, title, body, sent_at)
          select case when nth = 1 then ${id}::uuid else gen_random_uuid() end, case when nth > 1 then ${id}::uuid end,
            participant_id, current_facility(), ${title}, ${body}, ${iso(services.now())}
          from unnest(${recipientIds ?? [null]}::uuid[]) with ordinality as recipient (participant_id, nth)
          returning id, participant_id`.execute(tx);
        await announce(tx, request.facilityId, copies);
        return { id, ...(await reach(tx, recipientIds)) };
      });
      return reply.code(201).send(sent);
    },
  );

  api.get('/facility/messages', { schema: { response: { 200: sentMessagesReply } } }, async ({ facilityId }) => ({
    messages: await asFacility(services.db, facilityId, (tx) =>
      tx
        .selectFrom('message')
        .leftJoin('participant', 'participant.id', 'message.participantId')
        .select([messageId.as('id'), 'sentAt', 'title'])
        .select(sql<string[] | null>`array_agg(ref order by ref) filter (where ref is not null)`.as('participantRefs'))
        .groupBy([messageId, 'sentAt', 'title'])
        .orderBy('sentAt', 'desc')
        .limit(sql.lit(MESSAGES_LISTED))
        .execute(),
    ),
  }));

  api.delete(
    '/facility/messages/:id',
    { schema: { params: idParams, response: noContent } },
    async (request, reply) => {
      await writeAsFacility(services, request, async (tx) => {
        const copies = await tx
          .deleteFrom('message')
          .where(messageId, '=', request.params.id)
          .returning(['id', 'participantId'])
          .execute();
        if (copies.length === 0) throw notFound('message');
        await announce(tx, request.facilityId, copies);
      });
      return reply.code(204).send();
    },
  );
}
