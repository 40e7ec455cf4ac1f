import { refParams } from '@rehab-sport/contract/schemas';
import { writeAsFacility } from '../db/facility-lock';
import type { Db } from '../db/tables';
import { ApiError, notFound } from '../errors';
import { type Announcement, publish } from '../events/publish';
import { type Api, noContent } from '../http/api';
import type { Services } from '../services';
import { type ErasureMarks, erasureMarks, rememberErased } from './records/erased';
import { loadSpellings } from './spellings';

const TABLES = ['appointment', 'programme', 'slot', 'participant'] as const;
type Table = (typeof TABLES)[number];

/** Gives nothing if there is no such record. */
type Removal = (tx: Db, ref: string, marks: ErasureMarks) => Promise<Announcement[] | undefined>;

const participantsRecord =
  (table: 'appointment' | 'programme'): Removal =>
  async (tx, ref) => {
    const row = await tx.deleteFrom(table).where('ref', '=', ref).returning(['id', 'participantId']).executeTakeFirst();
    return row && [{ topic: `participant:${row.participantId}`, type: `${table}.changed`, id: row.id }];
  };

const REMOVALS: Record<Table, Removal> = {
  appointment: participantsRecord('appointment'),
  programme: participantsRecord('programme'),

  async slot(tx, ref) {
    const row = await tx.selectFrom('slot').select('held').where('ref', '=', ref).executeTakeFirst();
    if (row?.held)
      throw new ApiError('slot_held', `This slot is held by ${row.held} appointment(s). Cancel it instead.`);
    await tx.deleteFrom('slot').where('ref', '=', ref).execute();
    return row && [];
  },

  // Programmes, appointments, messages, codes and links go too, so that a reused number shows nobody else's data.
  async participant(tx, ref, marks) {
    await rememberErased(tx, marks, ref);
    const row = await tx.deleteFrom('participant').where('ref', '=', ref).returning('id').executeTakeFirst();
    return row && [];
  },
};

async function notKnown(tx: Db, table: Table, ref: string) {
  const fault = (await loadSpellings(tx, table, 'ref', [ref])).faultOf(ref);
  return notFound(fault ? `${table}: ${fault}` : table);
}

export function removalRoutes(api: Api, services: Services) {
  for (const table of TABLES) {
    api.delete(
      `/facility/${table}s/:ref`,
      { schema: { params: refParams, response: noContent } },
      async (request, reply) => {
        const { facilityId, params } = request;
        await writeAsFacility(services, request, async (tx) => {
          const announcements = await REMOVALS[table](
            tx,
            params.ref,
            erasureMarks(services.settings.secret, facilityId),
          );
          if (!announcements) throw await notKnown(tx, table, params.ref);
          await publish(tx, [
            ...announcements,
            { topic: `members:${facilityId}`, type: 'slots.changed', id: facilityId },
          ]);
        });
        return reply.code(204).send();
      },
    );
  }
}
