import { RECORD_KINDS, type RecordKind, type RecordsOutcome } from '@rehab-sport/contract/schemas';
import { forEachGivingWay, valuesOf } from './give-way';
import type { Plan } from './plan';
import type { SentRecord } from './tally';
import { unappliedCells } from './unapplied';
import { attendanceNotAdded, newMisfits, overfullSlots } from './warnings';

const noRefs = (): Record<RecordKind, string[]> => ({ programmes: [], slots: [], appointments: [] });
const countOf = (refs: Record<RecordKind, string[]>) => RECORD_KINDS.reduce((sum, kind) => sum + refs[kind].length, 0);

export async function outcomeOf(plan: Plan, withPreview: boolean): Promise<RecordsOutcome> {
  const refs = { created: noRefs(), updated: noRefs(), unchanged: noRefs() };
  for (const kind of RECORD_KINDS) {
    const tally = plan[kind];
    await forEachGivingWay<SentRecord>(tally.accepted, ({ ref }) => refs[tally.fateOf(ref)][kind].push(ref));
  }
  const people = await valuesOf(
    [...plan.programmes.changed.values(), ...plan.appointments.changed.values()],
    'participantId',
  );

  return {
    created: countOf(refs.created),
    updated: countOf(refs.updated),
    unchanged: countOf(refs.unchanged),
    kept: RECORD_KINDS.flatMap((kind) => plan[kind].kept),
    skipped: RECORD_KINDS.flatMap((kind) => plan[kind].skipped.map((ref) => ({ kind, ref }))),
    warnings: [
      ...(await overfullSlots(plan)),
      ...(await attendanceNotAdded(plan)),
      ...plan.notBroughtBack,
      ...(await newMisfits(plan)),
      ...(await unappliedCells(plan)),
    ],
    peopleAffected: people.size,
    ...(withPreview && { preview: { created: refs.created, updated: refs.updated } }),
  };
}
