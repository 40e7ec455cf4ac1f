import { actionsAt as movedOnTo, type Appointment, mayWithdrawExcuse } from '@rehab-sport/contract';
import type { ChangeKind } from './own-change';

/** What the server last allowed, with the deadlines since applied. What it refused stays refused. */
export const actionsAt = ({ actions }: Appointment, now: number) => movedOnTo(actions, now);

export function isAllowed(appointment: Appointment, kind: ChangeKind, now: number) {
  const actions = actionsAt(appointment, now);
  return kind === 'withdraw' ? mayWithdrawExcuse(actions) : actions[kind].allowed;
}
