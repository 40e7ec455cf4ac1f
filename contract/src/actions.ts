import { HOUR_MS } from './german-time';
import { type ActionName, type AppointmentStatus, isOpen, type RefusalReason } from './vocabulary';

export interface FacilityRules {
  allowsCancel: boolean;
  allowsReschedule: boolean;
  allowsRebooking: boolean;
  acceptsLateNotice: boolean;
  cancelDeadlineHours: number;
  rescheduleDeadlineHours: number;
}

export interface ActionFacts {
  status: AppointmentStatus;
  startsAt: string;
  excused: boolean;
  /** Whether a slot qualifies. For a cancelled appointment, its former one counts. */
  hasAlternative: boolean;
  /** Whether the programme's done and booked units are below those approved. */
  hasUnitsLeft: boolean;
  /** The midnight that ends the programme's last valid day. */
  programmeEndsAt: string;
}

export interface Action {
  allowed: boolean;
  closesAt: string;
  reason?: RefusalReason;
  message?: string;
}

export type Actions = Record<ActionName, Action>;

/** Reasons that are given only until the action closes. Any other stays, also one from a newer server. */
const GIVEN_UNTIL_CLOSED: RefusalReason[] = ['no_units_left', 'no_alternative', 'already_excused', 'cancel_instead'];

/** Refused with the first reason that applies. */
function decide(closesAt: string, ...reasons: (RefusalReason | false)[]): Action {
  const reason = reasons.find(Boolean);
  return reason ? { allowed: false, closesAt, reason } : { allowed: true, closesAt };
}

function closeIfDue(action: Action, now: number, reason: RefusalReason) {
  const mayClose = action.reason ? GIVEN_UNTIL_CLOSED.includes(action.reason) : action.allowed;
  return mayClose && now >= Date.parse(action.closesAt) ? decide(action.closesAt, reason) : action;
}

/** All that the passing of time does to actions. At its closing instant, an action is closed. */
export function actionsAt(actions: Actions, now: number): Actions {
  const cancel = closeIfDue(actions.cancel, now, 'deadline_passed');
  const excuseOpens = actions.excuse.reason === 'cancel_instead' && !cancel.allowed;
  return {
    cancel,
    reschedule: closeIfDue(actions.reschedule, now, 'deadline_passed'),
    rebook: closeIfDue(actions.rebook, now, 'programme_ended'),
    excuse: closeIfDue(excuseOpens ? decide(actions.excuse.closesAt) : actions.excuse, now, 'deadline_passed'),
  };
}

/** Deadline hours are elapsed hours. */
export function allowedActions(facts: ActionFacts, rules: FacilityRules, now: number): Actions {
  const { status, startsAt, excused } = facts;
  const start = Date.parse(startsAt);
  const deadline = (hours: number) => new Date(start - hours * HOUR_MS).toISOString();
  const cancelBy = deadline(rules.cancelDeadlineHours);
  const moveBy =
    rules.rescheduleDeadlineHours === rules.cancelDeadlineHours ? cancelBy : deadline(rules.rescheduleDeadlineHours);
  const notOpen = !isOpen(status) && 'not_open';
  const noAlternative = !facts.hasAlternative && 'no_alternative';

  const beforeAnyDeadline = {
    cancel: decide(cancelBy, notOpen, !rules.allowsCancel && 'cancel_not_offered'),
    reschedule: decide(moveBy, notOpen, !rules.allowsReschedule && 'reschedule_not_offered', noAlternative),
    rebook: decide(
      facts.programmeEndsAt,
      status !== 'cancelled' && 'not_cancelled',
      !rules.allowsRebooking && 'rebook_not_offered',
      !facts.hasUnitsLeft && 'no_units_left',
      noAlternative,
    ),
    // An excuse can still be withdrawn when the facility has stopped taking new ones.
    excuse: decide(
      startsAt,
      notOpen,
      excused && 'already_excused',
      !rules.acceptsLateNotice && 'excuse_not_offered',
      'cancel_instead',
    ),
  };
  return actionsAt(beforeAnyDeadline, now);
}

export const mayWithdrawExcuse = ({ excuse }: Actions) => excuse.reason === 'already_excused';
