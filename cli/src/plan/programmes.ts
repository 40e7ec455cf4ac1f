import { type ListedProgramme, type ProgrammeRecord, withoutLeadingZeros } from '@rehab-sport/contract/schemas';
import type { Outgoing } from '../sheets/send-records';
import type { Member } from './club';
import { fieldsWhere } from './collections';
import { recall } from './stored';

/** A member's row, with her programme as it will be once the row is stored. */
export interface Prescription extends Outgoing<ProgrammeRecord> {
  ref: string;
  participantRef: string;
  prescriptionNo?: string;
  type?: string;
  group?: string | null;
  validFrom: string;
  validUntil: string;
  unitsApproved?: number | null;
  unitsDone: number;
  /** Appointments up to this instant are part of the club's own count of units done. */
  countedUntil: string;
  courses: string[];
}

// Without the zeros, so that a number which has lost them meets its programme, and is refused there.
const numberKey = (row: { participantRef: string; prescriptionNo?: string }) =>
  [row.participantRef, row.prescriptionNo ?? ''].map(withoutLeadingZeros).join('\n');

export function planProgrammes(members: Member[], programmes: ListedProgramme[], now: string) {
  const byRef = new Map(programmes.map((programme) => [programme.ref, programme]));
  const byNumber = new Map(programmes.map((programme) => [numberKey(programme), programme]));

  return members.map(({ fields: { ref: ownRef, ...given }, courses, source }): Prescription => {
    const ref = ownRef ?? byNumber.get(numberKey(given))?.ref ?? `${given.participantRef}_${given.prescriptionNo}`;
    const stored = byRef.get(ref);
    // Only what the list says anew, so that it undoes nothing that the desk has corrected since.
    const memory = stored && recall<typeof given>(stored);
    const news = fieldsWhere(given, (field) => given[field] !== memory?.[field]);
    const { prescriptionNo, type, group, validFrom = '', validUntil = '', unitsApproved } = { ...stored, ...news };
    const count =
      news.unitsDone !== undefined && news.unitsDone !== stored?.unitsReported
        ? { unitsDone: news.unitsDone, countedUntil: now }
        : { unitsDone: stored?.unitsDone ?? 0, countedUntil: stored?.unitsReportedAt ?? '' };
    return {
      ref,
      participantRef: given.participantRef,
      prescriptionNo,
      type,
      group,
      validFrom,
      validUntil,
      unitsApproved,
      ...count,
      courses,
      source,
      record: { ref, version: stored?.version, ...news, planned: JSON.stringify(given, Object.keys(given).sort()) },
    };
  });
}

type Terms = Pick<Prescription, 'type' | 'group' | 'validFrom' | 'validUntil'>;

/** Prescriptions of another type, or for another group at the same time, run side by side. */
export const isFollowUp = (later: Terms, earlier: Terms) =>
  later.type === earlier.type &&
  later.validFrom > earlier.validFrom &&
  (later.validFrom > earlier.validUntil ||
    !later.group ||
    !earlier.group ||
    later.group.toLowerCase() === earlier.group.toLowerCase());
