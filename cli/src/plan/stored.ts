// What the server has, and what earlier plans noted on each record in its `planned` field. Where a record differs from
// that note, someone else has changed it.
import type { ListedAppointment, ListedProgramme, ListedSlot } from '@rehab-sport/contract/schemas';

/** A large club has hundreds of thousands, so only what the plan needs is kept. */
export function slimmed(listed: ListedAppointment) {
  const { ref, version, participantRef, programmeRef, slotRef, startsAt, endsAt, status, changedBy, planned } = listed;
  return { ref, version, participantRef, programmeRef, slotRef, startsAt, endsAt, status, changedBy, planned };
}

export type StoredAppointment = ReturnType<typeof slimmed>;

export interface Stored {
  address: string;
  programmes: ListedProgramme[];
  slots: ListedSlot[];
  appointments: StoredAppointment[];
}

export function recall<Memory>({ planned }: { planned: string | null }) {
  try {
    return (JSON.parse(planned ?? 'null') ?? undefined) as Memory | undefined;
  } catch {
    // Another program has used the field, so the record is none of the plan's.
    return undefined;
  }
}
