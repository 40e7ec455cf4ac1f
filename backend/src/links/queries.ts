import type { EndedLink, Facility, Link } from '@rehab-sport/contract';
import type { Db } from '../db/tables';

export async function listLinks(tx: Db, participantId?: string): Promise<Link[]> {
  const rows = await tx
    .selectFrom('link')
    .innerJoin('participant', 'participant.id', 'link.participantId')
    .innerJoin('facility', 'facility.id', 'link.facilityId')
    .selectAll('facility')
    .select(['link.id as linkId', 'participant.ref', 'link.label', 'link.createdAt'])
    .$if(participantId !== undefined, (query) => query.where('link.participantId', '=', participantId ?? ''))
    .orderBy('link.createdAt')
    .orderBy('link.id')
    .execute();
  return rows.map(({ linkId, ref, label, createdAt, ...facility }) => ({
    id: linkId,
    participantRef: ref,
    label,
    createdAt,
    facility: facility satisfies Facility,
  }));
}

export async function listEndedLinks(tx: Db): Promise<EndedLink[]> {
  const rows = await tx.selectFrom('endedLink').selectAll().orderBy('facilityName').orderBy('id').execute();
  return rows.map(({ id, participantRef, label, facilityId, facilityName, facilityPhone }) => ({
    id,
    participantRef,
    label,
    facility: { id: facilityId, name: facilityName, phonePublic: facilityPhone },
  }));
}
