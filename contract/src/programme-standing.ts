import { daysBetween } from './german-time';
import type { ProgrammeState } from './vocabulary';

const LOW_UNITS = 4;

export interface ProgrammeStanding {
  /** Null for a prescription by period, which has no unit count. */
  remaining: number | null;
  daysLeft: number;
  state: ProgrammeState;
  lowOnDays: boolean;
  lowOnUnits: boolean;
  expiryWarning: boolean;
}

/** `today` is the German date. Completed wins over expired. */
export function programmeStanding(
  programme: { unitsApproved: number | null; unitsDone: number; validUntil: string },
  expiryWarnDays: number,
  today: string,
): ProgrammeStanding {
  const { unitsApproved, unitsDone, validUntil } = programme;
  const remaining = unitsApproved === null ? null : Math.max(unitsApproved - unitsDone, 0);
  const daysLeft = daysBetween(today, validUntil);
  const state = remaining === 0 ? 'completed' : daysLeft < 0 ? 'expired' : 'active';
  const lowOnDays = state === 'active' && daysLeft <= expiryWarnDays;
  const lowOnUnits = state === 'active' && remaining !== null && remaining <= LOW_UNITS;
  return { remaining, daysLeft, state, lowOnDays, lowOnUnits, expiryWarning: lowOnDays || lowOnUnits };
}
