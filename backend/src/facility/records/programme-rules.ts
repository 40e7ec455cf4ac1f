import type { ProgrammeRecord } from '@rehab-sport/contract/schemas';
import type { ProgrammeRow } from '../../db/tables';
import { type FieldsOf, type MergeRules, RecordFault, required } from './merge';

const NEEDED = [
  'participantRef',
  'type',
  'prescriptionNo',
  'issuedOn',
  'validFrom',
  'validUntil',
  'costBearer',
  'perWeek',
] as const;

export function programmeRules(
  participantIds: Map<string, string>,
  now: string,
): MergeRules<ProgrammeRecord, ProgrammeRow> {
  function apply(row: ProgrammeRow, { participantRef: _owner, unitsDone, ...fields }: FieldsOf<ProgrammeRecord>) {
    const next = { ...row, ...fields };
    if (next.validUntil < next.validFrom)
      throw new RecordFault(['validUntil'], 'must not be before the first valid day');
    if (unitsDone === undefined || unitsDone === row.unitsReported) return next;
    return { ...next, unitsReported: unitsDone, unitsReportedAt: now };
  }

  return {
    implied: {},

    check({ participantRef }, stored) {
      if (stored && participantRef && participantIds.get(participantRef) !== stored.participantId) {
        throw new RecordFault(
          ['participantRef'],
          'differs from the stored one: a programme never changes its participant',
        );
      }
    },

    create(given, identity) {
      const { participantRef, ...needed } = required(given, NEEDED);
      const participantId = participantIds.get(participantRef);
      if (!participantId) throw new Error('A participant was not created before the merge');
      const unset = { unitsApproved: null, unitsReported: null, unitsReportedAt: null, group: null };
      return apply({ ...identity, ...needed, ...unset, participantId }, given);
    },

    update: (stored, { news }) => apply(stored, news),
  };
}
