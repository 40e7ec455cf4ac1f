import { type Appointment, type CancelReason, isOpen } from '@rehab-sport/contract';

/** The changes that lead into a slot. */
export type SlotAction = 'reschedule' | 'rebook';
export type ChangeKind = SlotAction | 'cancel' | 'excuse' | 'withdraw';

/** A change that she has confirmed. It is kept, one for an appointment, until she has seen what became of it. */
export interface OwnChange {
  appointmentId: string;
  /** Of the appointment as she saw it. */
  version: number;
  kind: ChangeKind;
  slotId?: string;
  reason?: CancelReason;
  /** `open` until it is known whether the server has made it. */
  state: 'open' | 'done' | 'failed';
  /** `words` are for a code that has no text of its own here, such as a newer server's. */
  failure?: { code: string; words?: string };
  /** She has closed its note, but the request could still arrive. */
  seen?: boolean;
}

/** Version 1 of the cache kept one move or cancellation whose reply had not come. */
export const fromVersionOne = ({
  appointmentId,
  version,
  slotId,
}: Pick<OwnChange, 'appointmentId' | 'version' | 'slotId'>): OwnChange => ({
  appointmentId,
  version,
  slotId,
  kind: slotId ? 'reschedule' : 'cancel',
  state: 'open',
});

/** Whether the appointment now is as she wanted it. */
function isFulfilled({ kind, version, slotId }: OwnChange, appointment: Appointment) {
  const { status, changedBy, excused } = appointment;
  if (appointment.version === version) return false;
  if (kind === 'cancel') return status === 'cancelled' && changedBy === 'participant';
  return isOpen(status) && (slotId ? appointment.slotId === slotId : excused === (kind === 'excuse'));
}

/** What became of a change, going by its freshly synced appointment. One that was given up for lost may yet arrive. */
export function settled(change: OwnChange, appointment: Appointment): OwnChange {
  if (change.state === 'done') return change;
  if (isFulfilled(change, appointment)) return { ...change, state: 'done', failure: undefined, seen: undefined };
  if (change.state === 'failed') return change;
  const code = appointment.version === change.version ? 'no_reply' : 'appointment_changed';
  return { ...change, state: 'failed', failure: { code } };
}

/** On another device. If that is why this move was refused, she still has to be told. */
const hasMovedSince = ({ version, failure }: OwnChange, { history }: Appointment) =>
  failure?.code !== 'appointment_changed' &&
  history.some((entry) => entry.version > version && entry.kind === 'rescheduled');

/** False once there is nothing true left to say about it. */
export function stillMatters(change: OwnChange, appointment: Appointment) {
  const { status, version } = appointment;
  if (change.state === 'open') return true;
  if (change.state === 'done') return isFulfilled(change, appointment);
  if (change.seen) return version === change.version;
  if (change.kind === 'reschedule' && hasMovedSince(change, appointment)) return false;
  return change.kind === 'rebook' ? status === 'cancelled' : status !== 'cancelled' && status !== 'attended';
}

/** The change that she has yet to be told about on this appointment. */
export const changeOf = (appointment: Appointment, changes: OwnChange[]) =>
  changes.find(
    (change) => change.appointmentId === appointment.id && !change.seen && stillMatters(change, appointment),
  );
