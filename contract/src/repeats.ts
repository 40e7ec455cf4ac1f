// Whether an appointment's last change is this very request. The server answers such a repeat with 200,
// and the app learns from it what became of a request whose reply was lost.
import type { Appointment } from './schemas/replies';

export const isCancelledByParticipant = ({ status, changedBy }: Appointment) =>
  status === 'cancelled' && changedBy === 'participant';

export const isMovedByParticipantTo = ({ status, changedBy, slotId }: Appointment, targetSlotId: string) =>
  status === 'rescheduled' && changedBy === 'participant' && slotId === targetSlotId;
