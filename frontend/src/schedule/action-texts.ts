import type { Actions } from '@rehab-sport/contract';
import { t } from '@/i18n';
import type { Booking } from './bookings';
import { atMoment, spokenMoment } from '@/utils/wording';

export type ActionName = keyof Actions;
export const ACTION_NAMES = ['reschedule', 'cancel'] as const;

export const cutOff = (actions: Actions, name: ActionName, now: number) =>
  spokenMoment(Date.parse(actions[name].closesAt), now);

/** One line if both close together, else one for each that is allowed. */
export function deadlineLines(actions: Actions, now: number) {
  const allowed = ACTION_NAMES.filter((name) => actions[name].allowed);
  if (allowed.length === 2 && actions.cancel.closesAt === actions.reschedule.closesAt) {
    return [t('next.both', { when: cutOff(actions, 'cancel', now) })];
  }
  return allowed.map((name) => t(`next.${name}`, { when: cutOff(actions, name, now) }));
}

/** Why an action is not allowed, in plain words. */
export function refusalText({ status, link }: Booking, actions: Actions, name: ActionName, now: number) {
  switch (actions[name].reason) {
    case undefined:
      return undefined;
    case 'not_open':
      return { title: t(status === 'cancelled' ? 'refusal.cancelled' : 'refusal.over'), text: t('refusal.notOpen') };
    case 'cancel_not_offered':
      return { title: t('refusal.notOffered'), text: t('refusal.askFacility') };
    case 'no_alternative':
      return { title: t('refusal.noAlternative'), text: t('refusal.askFacility') };
    case 'deadline_passed': {
      const hours = link.facility[`${name}DeadlineHours`];
      return {
        title: hours > 0 ? t(`refusal.${name}`, { hours }) : t(`refusal.${name}AtStart`),
        text: t('refusal.closed', { when: atMoment(Date.parse(actions[name].closesAt), now) }),
      };
    }
  }
}
