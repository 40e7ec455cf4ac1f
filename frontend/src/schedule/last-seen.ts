// An appointment's history as she lived it. Notices, moved-from rows and the detail all speak of what she last saw.
import {
  type AppointmentChange,
  type AppointmentFacts,
  factsAt,
  isOpen,
  lastSeenVersion,
  SLOT_DETAILS,
} from '@rehab-sport/contract';
import type { Remembered } from './bookings';

type Detail = (typeof SLOT_DETAILS)[number];

/** `none`: it ends as it began, such as a move away and back. */
type StepKind = 'removed' | 'cancelled' | 'reinstated' | 'moved' | 'edited' | 'none';

/** From one state that she saw to the next: a change of her own, or all that the facility did between two looks. */
export interface Step {
  appointment: Remembered;
  kind: StepKind;
  by: AppointmentChange['changedBy'];
  before: AppointmentFacts;
  after: AppointmentFacts;
  /** The start that she knew. */
  was: number;
  differing: Detail[];
  changes: AppointmentChange[];
  seen: boolean;
}

const isCancelled = ({ status }: Partial<AppointmentFacts>) => status === 'cancelled';

const isRemoved = ({ history }: Remembered) => history.at(-1)?.kind === 'removed';

/** From before histories were kept: something changed, but not what. */
const isUnspecified = ({ kind, after }: AppointmentChange) => kind === 'edited' && Object.keys(after).length === 0;

/** Attendance and excuses leave the plan as it is. */
const altersPlan = (change: AppointmentChange) =>
  change.kind === 'removed' ||
  isUnspecified(change) ||
  [change.before, change.after].some(isCancelled) ||
  SLOT_DETAILS.some((detail) => detail in change.after);

function kindOf({ changes, before, after, differing }: Pick<Step, 'changes' | 'before' | 'after' | 'differing'>) {
  if (changes.some(({ kind }) => kind === 'removed')) return isCancelled(before) ? 'none' : 'removed';
  if (isCancelled(before) !== isCancelled(after)) return isCancelled(after) ? 'cancelled' : 'reinstated';
  if (differing.includes('startsAt')) return 'moved';
  return differing.length > 0 || changes.some(isUnspecified) ? 'edited' : 'none';
}

function toStep(appointment: Remembered, changes: AppointmentChange[]): Step {
  const versions = changes.map(({ version }) => version);
  const [first, last] = [Math.min(...versions), Math.max(...versions)];
  const [before, after] = [factsAt(appointment, first - 1), factsAt(appointment, last)];
  const facts = { changes, before, after, differing: SLOT_DETAILS.filter((name) => before[name] !== after[name]) };
  return {
    ...facts,
    appointment,
    kind: kindOf(facts),
    by: changes[0]?.changedBy === 'participant' ? 'participant' : 'facility',
    was: Date.parse(before.startsAt),
    seen: last <= lastSeenVersion(appointment),
  };
}

/** A list may bring an appointment that is cancelled already. That is no news, but she may go there from habit. */
const cameCancelled = (appointment: Remembered): Step => ({
  appointment,
  kind: 'cancelled',
  by: appointment.changedBy ?? 'facility',
  before: appointment,
  after: appointment,
  was: appointment.start,
  differing: [],
  changes: [],
  seen: true,
});

export const isCallOff = ({ kind }: Step) => kind === 'cancelled' || kind === 'removed';

function findSteps(appointment: Remembered): Step[] {
  const isOneStep = (earlier: AppointmentChange, later: AppointmentChange) =>
    [earlier, later].every(({ changedBy }) => changedBy !== 'participant') &&
    !appointment.seenVersions.some((seen) => seen >= earlier.version && seen < later.version);

  const groups: AppointmentChange[][] = [];
  for (const change of appointment.history.filter(altersPlan)) {
    const previous = groups[0]?.at(-1);
    if (previous && isOneStep(previous, change)) groups[0]?.push(change);
    else groups.unshift([change]);
  }
  const steps = groups.map((changes) => toStep(appointment, changes));
  return isCancelled(appointment) && !steps.some(isCallOff) ? [...steps, cameCancelled(appointment)] : steps;
}

// Notices, the next card and every week ask for those of all her appointments.
const knownSteps = new WeakMap<Remembered, readonly Step[]>();

/** Newest first. */
export function stepsOf(appointment: Remembered) {
  const steps = knownSteps.get(appointment) ?? findSteps(appointment);
  knownSteps.set(appointment, steps);
  return steps;
}

export const changesPlace = ({ differing }: Step) =>
  differing.includes('locationName') || differing.includes('locationAddress');

/** The step by which the time that she last counted on no longer holds. */
export function lostTime(appointment: Remembered) {
  const steps = stepsOf(appointment);
  return isCancelled(appointment) || isRemoved(appointment)
    ? steps.find(isCallOff)
    : steps.find(({ differing }) => differing.includes('startsAt'));
}

/**
 * Another of her appointments stands where this one did: the desk had it twice, entered it anew, or shifted a series.
 * To hear that the time is off would keep her at home.
 */
export const isStillBooked = ({ appointment, was, before }: Step, appointments: Remembered[]) =>
  appointments.some(
    (other) =>
      other.start === was &&
      other.id !== appointment.id &&
      other.link.id === appointment.link.id &&
      other.title === before.title &&
      other.locationAddress === before.locationAddress &&
      isOpen(other.status) &&
      !isRemoved(other),
  );

/** Where the facility has sent her instead. It stays new once she has seen it, since habit leads to the old place. */
export function newPlace(appointment: Remembered, now: number) {
  if (!isOpen(appointment.status) || appointment.end <= now) return undefined;
  const step = stepsOf(appointment).find((candidate) => candidate.by === 'participant' || changesPlace(candidate));
  return step?.by === 'facility' ? step : undefined;
}

function isNews(step: Step, now: number) {
  const { appointment, by, seen, kind, before } = step;
  const isAhead = Math.max(appointment.end, Date.parse(before.endsAt)) > now;
  return by === 'facility' && !seen && kind !== 'none' && isAhead && (isOpen(appointment.status) || isCallOff(step));
}

const rank = (step: Step) => (isCallOff(step) ? 0 : step.kind !== 'edited' ? 1 : changesPlace(step) ? 2 : 3);

/** What the facilities changed and she has yet to see: cancellations, moves, new places, the rest, each by date. */
export const newsOf = (appointments: Remembered[], now: number) =>
  appointments
    .flatMap((appointment) => stepsOf(appointment).slice(0, 1))
    .filter((step) => isNews(step, now) && !(isCallOff(step) && isStillBooked(step, appointments)))
    .sort((a, b) => rank(a) - rank(b) || a.was - b.was);

/** The times up to `until` at which she would travel in vain, seen or not. */
export function calledOff(appointments: Remembered[], now: number, until = Infinity) {
  return appointments
    .flatMap((appointment) => lostTime(appointment) ?? [])
    .filter(({ by, was, before }) => by === 'facility' && was <= until && Date.parse(before.endsAt) > now)
    .filter((step) => !isStillBooked(step, appointments))
    .sort((a, b) => a.was - b.was);
}
