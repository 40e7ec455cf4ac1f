// A stored appointment as the plan sees it: its own to change, or to be left alone.
import { isOpen } from '@rehab-sport/contract';
import type { Prescription } from './programmes';
import type { PlannedSlot } from './slots';
import { recall, type StoredAppointment } from './stored';

export interface BookingMemory {
  slot: string;
  cancelled?: true;
}

export interface Booking extends StoredAppointment {
  /** The slot that the plan put it in. Undefined for an appointment from another list. */
  home?: PlannedSlot;
  wasCancelledByPlan: boolean;
  /** She or the desk has moved, cancelled or brought back what the plan made. */
  isChangedByHand: boolean;
  /** As the plan left it, and within the period. */
  isOwn: boolean;
  /** Her row no longer names the course that it was made for. */
  isOfFormerCourse: boolean;
}

/** An open appointment goes along with its slot, whoever put it there. */
function afterSlotChange(stored: StoredAppointment, slot: PlannedSlot | undefined): StoredAppointment {
  if (!slot || !isOpen(stored.status)) return stored;
  return slot.cancelled
    ? { ...stored, status: 'cancelled' }
    : { ...stored, startsAt: slot.startsAt, endsAt: slot.endsAt };
}

export function asBooking(
  stored: StoredAppointment,
  prescriptions: Prescription[],
  slots: Map<string, PlannedSlot>,
): Booking {
  const memory = recall<BookingMemory>(stored);
  const home = memory && slots.get(memory.slot);
  const prescription = prescriptions.find(({ ref }) => ref === stored.programmeRef);
  const isCancelled = stored.status === 'cancelled';
  const wasCancelledByPlan = isCancelled && stored.changedBy === 'facility' && Boolean(memory?.cancelled);
  const isAsLeft = stored.slotRef === home?.ref && (memory?.cancelled ? wasCancelledByPlan : !isCancelled);
  return {
    ...afterSlotChange(stored, slots.get(stored.slotRef ?? '')),
    home,
    wasCancelledByPlan,
    isChangedByHand: Boolean(home) && (!isAsLeft || (home?.keptAs === "the desk's" && !wasCancelledByPlan)),
    isOwn: isAsLeft && !home?.keptAs && (wasCancelledByPlan || (isOpen(stored.status) && Boolean(prescription))),
    isOfFormerCourse: Boolean(home?.course && prescription && !prescription.courses.includes(home.course)),
  };
}
