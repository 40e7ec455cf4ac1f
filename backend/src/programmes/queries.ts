import { germanDate, type Programme, programmeStanding } from '@rehab-sport/contract';
import { readAsParticipant } from '../db/access';
import type { Db } from '../db/tables';

/** A row of the view `shown_programme`. */
export type ShownProgramme = Omit<Programme, 'remaining' | 'state' | 'expiryWarning'> & { expiryWarnDays: number };

export function withStanding<Row extends ShownProgramme>(rows: Row[], now: number) {
  const today = germanDate(now);
  return rows.map((row) => {
    const { expiryWarnDays, ...programme } = row;
    const { remaining, state, expiryWarning } = programmeStanding(row, expiryWarnDays, today);
    return { ...programme, remaining, state, expiryWarning };
  });
}

export const listProgrammes = async (db: Db, sessionId: string, now: number): Promise<Programme[]> =>
  withStanding(await readAsParticipant<ShownProgramme[]>(db, sessionId, 'list_programmes'), now);
