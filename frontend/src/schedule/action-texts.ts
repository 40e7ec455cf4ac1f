import { type Actions, type Facility, isOpen } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { germanDay } from '@/utils/calendar';
import { atMoment, nearDay, spokenMoment } from '@/utils/wording';
import { actionsAt, isAllowed } from './actions';
import type { Booking } from './bookings';
import type { ChangeKind } from './own-change';

/** The two actions that close some hours before the start. */
export const TIMED_ACTIONS = ['reschedule', 'cancel'] as const;
type TimedAction = (typeof TIMED_ACTIONS)[number];

const closing = (actions: Actions, name: TimedAction) => Date.parse(actions[name].closesAt);

export const cutOff = (actions: Actions, name: TimedAction, now: number) => spokenMoment(closing(actions, name), now);

/** Then one sentence serves for both. */
export const closeTogether = ({ cancel, reschedule }: Actions) =>
  cancel.closesAt === reschedule.closesAt &&
  (cancel.allowed ? reschedule.allowed : cancel.reason === 'deadline_passed' && reschedule.reason === cancel.reason);

/** A line for each that is allowed, or one for both. */
export function deadlineLines(actions: Actions, now: number) {
  if (actions.cancel.allowed && closeTogether(actions))
    return [t('deadline.both', { when: cutOff(actions, 'cancel', now) })];
  return TIMED_ACTIONS.filter((name) => actions[name].allowed).map((name) =>
    t(`deadline.${name}`, { when: cutOff(actions, name, now) }),
  );
}

/** For the next appointment's card: until when it can be changed, or that it cannot. */
export function deadlineRemarks(booking: Booking, now: number) {
  const actions = actionsAt(booking, now);
  const lines = deadlineLines(actions, now);
  if (lines.length > 0) return lines.map((text) => ({ icon: 'time-outline' as const, text }));

  const passed = TIMED_ACTIONS.filter((name) => actions[name].reason === 'deadline_passed');
  if (passed.length === 0) return [{ icon: 'lock-closed' as const, text: t('deadline.locked') }];
  const closed = Math.max(...passed.map((name) => closing(actions, name)));
  const when = nearDay(germanDay(closed), now);
  return [{ icon: 'lock-closed' as const, text: when ? t('deadline.closed', { when }) : t('deadline.closedEarlier') }];
}

const onOneLine = (phone: string) => phone.replaceAll(' ', '\u00a0');

export const howToReach = ({ name, address, phonePublic }: Facility) =>
  phonePublic
    ? t('actions.phone', { facility: name, phone: onOneLine(phonePublic) })
    : t('actions.visit', { facility: name, address });

export interface RefusalText {
  title: string;
  text: string;
}

const askInstead = (title: string) => ({ title, text: t('refusal.askFacility') });
const needless = (title: string) => ({ title, text: t('refusal.nothingToDo') });

/** With `both`, it speaks for the other action too. */
function deadlineRefusal(booking: Booking, name: TimedAction, now: number, both = false): RefusalText {
  const hours = booking.link.facility[`${name}DeadlineHours`];
  return {
    title: hours > 0 ? t(`refusal.${name}`, { hours }) : t(`refusal.${name}AtStart`),
    text: t(both ? 'refusal.bothClosed' : 'refusal.closed', { when: atMoment(closing(booking.actions, name), now) }),
  };
}

/** Why a change is not allowed, in plain words: the server's own, if the reason is newer than this app. */
export function refusalText(booking: Booking, kind: ChangeKind, now: number): RefusalText | undefined {
  if (isAllowed(booking, kind, now)) return undefined;
  const { reason, message } = actionsAt(booking, now)[kind === 'withdraw' ? 'excuse' : kind];

  if (reason === 'not_open') {
    if (booking.status === 'cancelled') return needless(t('refusal.cancelled'));
    return booking.start > now
      ? askInstead(t('refusal.recorded'))
      : { title: t('refusal.over'), text: t('refusal.notOpen') };
  }
  if (kind === 'withdraw' && !booking.excused) return needless(t('refusal.notExcused'));

  switch (reason) {
    case 'deadline_passed':
      return kind === 'cancel' || kind === 'reschedule'
        ? deadlineRefusal(booking, kind, now)
        : askInstead(t('refusal.started'));
    case 'not_cancelled':
      return needless(t('refusal.booked'));
    case 'already_excused':
      return needless(t('excuse.told'));
    case 'cancel_instead':
      return { title: t('refusal.cancel_instead'), text: t('refusal.goBackToCancel') };
    case 'cancel_not_offered':
    case 'reschedule_not_offered':
    case 'rebook_not_offered':
    case 'excuse_not_offered':
    case 'programme_ended':
    case 'no_units_left':
    case 'no_alternative':
      return askInstead(t(`refusal.${reason}`));
    default:
      return askInstead(message ?? t('refusal.other'));
  }
}

/** What an appointment's detail says about the actions that she would look for in vain. */
export function refusalsToExplain(booking: Booking, now: number) {
  const explain = (...kinds: ChangeKind[]) => kinds.flatMap((kind) => refusalText(booking, kind, now) ?? []);
  if (!isOpen(booking.status)) return explain(booking.status === 'cancelled' ? 'rebook' : 'cancel');
  const actions = actionsAt(booking, now);
  const bothClosed = !actions.cancel.allowed && closeTogether(actions);
  return [
    ...(bothClosed ? [deadlineRefusal(booking, 'cancel', now, true)] : explain('cancel', 'reschedule')),
    ...(actions.excuse.message ? explain('excuse') : []),
  ];
}

/** For a screen that has the slots themselves, which know best whether there is an alternative. */
export const refusalApartFromSlots = (booking: Booking, kind: ChangeKind, now: number) =>
  kind !== 'withdraw' && actionsAt(booking, now)[kind].reason === 'no_alternative'
    ? undefined
    : refusalText(booking, kind, now);
