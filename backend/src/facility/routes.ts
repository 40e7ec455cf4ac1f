import { facilityKeyReply, facilityPatch, facilityReply } from '@rehab-sport/contract/schemas';
import { asFacility } from '../db/access';
import { writeAsFacility } from '../db/facility-lock';
import type { Db } from '../db/tables';
import { publish } from '../events/publish';
import type { Api } from '../http/api';
import type { Services } from '../services';
import { codeRoutes } from './code-routes';
import { feedRoute } from './feed-route';
import { replaceFacilityKey } from './keys';
import { listRoutes } from './list-routes';
import { messageRoutes } from './message-routes';
import { recordRoutes } from './records/routes';
import { removalRoutes } from './removal-routes';

const readFacility = (tx: Db) => tx.selectFrom('facility').selectAll().executeTakeFirstOrThrow();

function settingsRoutes(api: Api, services: Services) {
  api.get('/facility', { schema: { response: { 200: facilityReply } } }, ({ facilityId }) =>
    asFacility(services.db, facilityId, readFacility),
  );

  api.patch('/facility', { schema: { body: facilityPatch, response: { 200: facilityReply } } }, (request) =>
    writeAsFacility(services, request, async (tx) => {
      const { facilityId, body } = request;
      if (Object.keys(body).length > 0) {
        await tx.updateTable('facility').set(body).where('id', '=', facilityId).execute();
        await publish(tx, [{ topic: `members:${facilityId}`, type: 'link.changed', id: facilityId }]);
      }
      return readFacility(tx);
    }),
  );

  api.post('/facility/key', { schema: { response: { 200: facilityKeyReply } } }, (request) =>
    writeAsFacility(services, request, (tx) => replaceFacilityKey(tx, request.facilityId)),
  );
}

export function facilityRoutes(api: Api, services: Services) {
  for (const addRoutes of [
    settingsRoutes,
    recordRoutes,
    listRoutes,
    feedRoute,
    removalRoutes,
    codeRoutes,
    messageRoutes,
  ]) {
    addRoutes(api, services);
  }
}
