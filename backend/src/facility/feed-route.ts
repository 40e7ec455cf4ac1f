import { changesQuery, changesReply, PAGE_SIZE } from '@rehab-sport/contract/schemas';
import { sql } from 'kysely';
import { asFacility } from '../db/access';
import type { Db } from '../db/tables';
import type { Api } from '../http/api';
import type { Services } from '../services';

const changesAfter = (tx: Db, after: number) =>
  tx
    .selectFrom('participantChange')
    .innerJoin('participant', 'participant.id', 'participantChange.participantId')
    // The driver would hand a bigint over as text.
    .select(sql<number>`number::float8`.as('number'))
    .select(['kind', 'changedAt', 'appointmentId', 'appointmentRef', 'participant.ref as participantRef'])
    .select(['version', 'startsAt', 'slotRef', 'previousStartsAt', 'previousSlotRef', 'cancelReason'])
    .where('number', '>', after)
    .orderBy('participantChange.number')
    .limit(sql.lit(PAGE_SIZE))
    .execute();

export function feedRoute(api: Api, { db }: Services) {
  api.get(
    '/facility/changes',
    { schema: { querystring: changesQuery, response: { 200: changesReply } } },
    async ({ facilityId, query }) => {
      const after = Number(query.after ?? 0);
      const changes = await asFacility(db, facilityId, (tx) => changesAfter(tx, after));
      return { changes, next: String(changes.at(-1)?.number ?? after) };
    },
  );
}
