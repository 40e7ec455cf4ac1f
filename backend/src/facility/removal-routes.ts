import { refParams } from '@rehab-sport/contract/schemas';
import { writeAsFacility } from '../db/facility-lock';
import type { Db } from '../db/tables';
import { ApiError, notFound } from '../errors';
import { type Announcement, publish } from '../events/publish';
import { type Api, noContent } from '../http/api';
import type { Services } from '../services';
import { type ErasureMarks, erasureMarks, rememberErased } from './records/erased';

type Removal = (tx: Db, ref: string, marks: ErasureMarks) => Promise<Announcement[]>;

const participantsRecord =
  (table: 'appointment' | 'programme'): Removal =>
  async (tx, ref) => {
    const { id, participantId } = await tx
      .deleteFrom(table)
      .where('ref', '=', ref)
      .returning(['id', 'participantId'])
      .executeTakeFirstOrThrow(() => notFound(table));
    return [{ topic: `participant:${participantId}`, type: `${table}.changed`, id }];
  };

const REMOVALS: Record<string, Removal> = {
  appointments: participantsRecord('appointment'),
  programmes: participantsRecord('programme'),

  async slots(tx, ref) {
    const { held } = await tx
      .selectFrom('slot')
      .select('held')
      .where('ref', '=', ref)
      .executeTakeFirstOrThrow(() => notFound('slot'));
    if (held > 0) throw new ApiError('slot_held', `This slot is held by ${held} appointment(s). Cancel it instead.`);
    await tx.deleteFrom('slot').where('ref', '=', ref).execute();
    return [];
  },

  // Programmes, appointments, messages, codes and links go too, so that a reused number shows nobody else's data.
  async participants(tx, ref, marks) {
    await rememberErased(tx, marks, ref);
    await tx
      .deleteFrom('participant')
      .where('ref', '=', ref)
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('participant'));
    return [];
  },
};

export function removalRoutes(api: Api, services: Services) {
  for (const [kind, remove] of Object.entries(REMOVALS)) {
    api.delete(
      `/facility/${kind}/:ref`,
      { schema: { params: refParams, response: noContent } },
      async (request, reply) => {
        const { facilityId, params } = request;
        await writeAsFacility(services, request, async (tx) => {
          const announcements = await remove(tx, params.ref, erasureMarks(services.settings.secret, facilityId));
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
