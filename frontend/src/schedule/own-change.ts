import type { CancelReason } from '@rehab-sport/contract';

export type ChangeKind = 'cancel' | 'reschedule' | 'rebook' | 'excuse' | 'withdraw';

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
  /** `words` are the server's own, for a code that this app does not know. */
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
