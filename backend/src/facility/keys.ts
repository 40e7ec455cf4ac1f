import type { Db } from '../db/tables';
import { notFound } from '../errors';
import { publish } from '../events/publish';
import { plainHash, randomSecret } from '../secrets';

export function newFacilityKey() {
  // The prefix keeps a key from starting with a dash, and lets secret scanners know it.
  const key = `rsf_${randomSecret()}`;
  return { key, keyHash: plainHash(key) };
}

export async function findFacilityByKey(db: Db, key: string) {
  const found = await db
    .selectFrom('facilityPrivate')
    .select('facilityId')
    .where('keyHash', '=', plainHash(key))
    .executeTakeFirst();
  return found?.facilityId;
}

/** The old key stops working at once, on open sockets too. */
export async function replaceFacilityKey(tx: Db, facilityId: string) {
  const { key, keyHash } = newFacilityKey();
  const { id } = await tx
    .updateTable('facilityPrivate')
    .set({ keyHash })
    .where('facilityId', '=', facilityId)
    .returning('facilityId as id')
    .executeTakeFirstOrThrow(() => notFound('facility'));
  await publish(tx, [{ topic: `desk:${id}`, type: 'access.ended' }]);
  return { id, key };
}
