import {
  createdFacilityReply,
  facilitiesReply,
  facilityBody,
  facilityKeyReply,
  idParams,
} from '@rehab-sport/contract/schemas';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { newFacilityKey, replaceFacilityKey } from './keys';

export function operatorRoutes(api: Api, { db }: Services) {
  api.get('/operator/facilities', { schema: { response: { 200: facilitiesReply } } }, async () => ({
    facilities: await db.selectFrom('facility').selectAll().orderBy('name').execute(),
  }));

  api.post(
    '/operator/facilities',
    { schema: { body: facilityBody, response: { 201: createdFacilityReply } } },
    async ({ body }, reply) => {
      const { key, keyHash } = newFacilityKey();
      const created = await db.transaction().execute(async (tx) => {
        const facility = await tx.insertInto('facility').values(body).returningAll().executeTakeFirstOrThrow();
        await tx.insertInto('facilityPrivate').values({ facilityId: facility.id, keyHash }).execute();
        return facility;
      });
      return reply.code(201).send({ ...created, key });
    },
  );

  api.post(
    '/operator/facilities/:id/key',
    { schema: { params: idParams, response: { 200: facilityKeyReply } } },
    ({ params }) => db.transaction().execute((tx) => replaceFacilityKey(tx, params.id)),
  );
}
