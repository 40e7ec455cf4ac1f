import { type ProgrammeRecord, withoutLeadingZeros } from '@rehab-sport/contract/schemas';
import { randomUUID } from 'node:crypto';
import type { ProgrammeRow } from '../../db/tables';
import type { ParticipantRow } from '../participants';
import { onlyZerosDiffer, type Spellings } from '../spellings';
import { type FieldsOf, type MergeRules, RecordFault, refuseIf, required } from './merge';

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

export interface Participants {
  idsByRef: Map<string, string>;
  spellings: Spellings;
  /** Those whom this write mentions for the first time. */
  added: ParticipantRow[];
}

export function programmeRules(
  participants: Participants,
  prescriptionNos: Spellings,
  now: string,
): MergeRules<ProgrammeRecord, ProgrammeRow> {
  function apply(row: ProgrammeRow, { participantRef: _owner, unitsDone, ...fields }: FieldsOf<ProgrammeRecord>) {
    const next = { ...row, ...fields };
    if (next.validUntil < next.validFrom)
      throw new RecordFault(['validUntil'], 'must not be before the first valid day');
    if (unitsDone === undefined || unitsDone === row.unitsReported) return next;
    return { ...next, unitsReported: unitsDone, unitsReportedAt: now };
  }

  function numberFault({ prescriptionNo: given, version }: ProgrammeRecord, own: string | undefined) {
    if (!given || given === own) return undefined;
    if (!own || withoutLeadingZeros(given) !== withoutLeadingZeros(own)) return prescriptionNos.admit(given);
    // No spreadsheet adds zeros, so a deliberate edit may put them back.
    return version !== undefined && given.length > own.length ? undefined : onlyZerosDiffer(given, own);
  }

  function addParticipant(ref: string) {
    const id = randomUUID();
    participants.idsByRef.set(ref, id);
    participants.added.push({ id, ref });
    return id;
  }

  return {
    implied: {},

    check(record, stored) {
      const { participantRef } = record;
      const participantId = participants.idsByRef.get(participantRef ?? '');
      if (participantRef && !participantId) refuseIf('participantRef', participants.spellings.admit(participantRef));
      if (participantRef && stored && participantId !== stored.participantId) {
        throw new RecordFault(
          ['participantRef'],
          'differs from the stored one: a programme never changes its participant',
        );
      }
      refuseIf('prescriptionNo', numberFault(record, stored?.prescriptionNo));
    },

    create(given, identity) {
      const { participantRef, ...needed } = required(given, NEEDED);
      const participantId = participants.idsByRef.get(participantRef) ?? addParticipant(participantRef);
      const unset = { unitsApproved: null, unitsReported: null, unitsReportedAt: null, group: null };
      return apply({ ...identity, ...needed, ...unset, participantId }, given);
    },

    update: (stored, { news }) => apply(stored, news),
  };
}
