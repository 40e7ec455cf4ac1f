import { germanDate, type Programme, programmeStanding } from '@rehab-sport/contract';
import { sql } from 'kysely';
import type { Db } from '../db/tables';

export const selectProgrammes = (tx: Db) =>
  tx
    .selectFrom('programme')
    .innerJoin('participant', 'participant.id', 'programme.participantId')
    .innerJoin('facility', 'facility.id', 'programme.facilityId')
    .select(['programme.id', 'programme.facilityId', 'participant.ref as participantRef', 'type', 'prescriptionNo'])
    .select(['issuedOn', 'validFrom', 'validUntil', 'unitsApproved', 'costBearer', 'perWeek', 'group'])
    .select([sql<number>`units_done(programme)`.as('unitsDone'), 'unitsReportedAt', 'expiryWarnDays']);

type Stored = Omit<Programme, 'remaining' | 'state' | 'expiryWarning'> & { expiryWarnDays: number };

export function withStanding<Row extends Stored>(rows: Row[], now: number) {
  const today = germanDate(now);
  return rows.map((row) => {
    const { expiryWarnDays, ...programme } = row;
    const { remaining, state, expiryWarning } = programmeStanding(row, expiryWarnDays, today);
    return { ...programme, remaining, state, expiryWarning };
  });
}

export const listProgrammes = async (tx: Db, now: number): Promise<Programme[]> =>
  withStanding(await selectProgrammes(tx).orderBy('validFrom', 'desc').orderBy('programme.id').execute(), now);
