import type { Message } from '@rehab-sport/contract';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

// What the facility told everyone long before she came is there to look up, but is no news.
const isRead = sql<boolean>`
  exists (select from message_read mark where mark.message_id = message.id offset 0)
  or (message.participant_id is null and message.sent_at + interval '336 hours' < (
    select min(link.created_at) from link where link.facility_id = message.facility_id
  ))`;

export const listMessages = (tx: Db): Promise<Message[]> =>
  tx
    .selectFrom('message')
    .leftJoin('participant', 'participant.id', 'message.participantId')
    .select(['message.id', 'message.facilityId', 'participant.ref as participantRef', 'title', 'body', 'sentAt'])
    .select(isRead.as('read'))
    .orderBy('sentAt', 'desc')
    .orderBy('message.id')
    .execute();
