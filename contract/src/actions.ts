import { HOUR_MS } from './german-time';
import type { AppointmentStatus, RefusalReason } from './vocabulary';

export interface FacilityRules {
  allowsCancel: boolean;
  cancelDeadlineHours: number;
  rescheduleDeadlineHours: number;
}

export interface Action {
  allowed: boolean;
  closesAt: string;
  reason?: RefusalReason;
}

export interface Actions {
  cancel: Action;
  reschedule: Action;
}

export const isOpen = (status: AppointmentStatus) => status === 'confirmed' || status === 'rescheduled';

/** Deadline hours are elapsed hours, and at the deadline's own instant the action is closed. */
export function allowedActions(
  appointment: { status: AppointmentStatus; startsAt: string; hasAlternative: boolean },
  rules: FacilityRules,
  now: number,
): Actions {
  const start = Date.parse(appointment.startsAt);

  function decide(deadlineHours: number, offered: boolean, possible: boolean): Action {
    const deadline = start - deadlineHours * HOUR_MS;
    const closesAt = new Date(deadline).toISOString();
    if (!isOpen(appointment.status)) return { allowed: false, closesAt, reason: 'not_open' };
    if (!offered) return { allowed: false, closesAt, reason: 'cancel_not_offered' };
    if (now >= deadline) return { allowed: false, closesAt, reason: 'deadline_passed' };
    if (!possible) return { allowed: false, closesAt, reason: 'no_alternative' };
    return { allowed: true, closesAt };
  }

  return {
    cancel: decide(rules.cancelDeadlineHours, rules.allowsCancel, true),
    reschedule: decide(rules.rescheduleDeadlineHours, true, appointment.hasAlternative),
  };
}
