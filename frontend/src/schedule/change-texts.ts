// What the app says about her own changes. It is worked out from the appointment as it is now, so it never goes stale.
import { isOpen } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { joined, longMoment, shortMoment } from '@/utils/wording';
import { howToReach, refusalText } from './action-texts';
import { isAllowed } from './actions';
import { type Booking, whose, withName } from './bookings';
import { changeOf, type OwnChange } from './own-change';

/** For a row or the next appointment's card. */
export function changeMarks(booking: Booking, changes: OwnChange[]) {
  const change = changeOf(booking, changes);
  const marks: { icon: 'chatbubble' | 'hourglass' | 'alert-circle'; text: string }[] = [];
  if (booking.excused && isOpen(booking.status)) marks.push({ icon: 'chatbubble', text: t('excuse.told') });
  if (change?.state === 'open') marks.push({ icon: 'hourglass', text: t(`change.open.${change.kind}`) });
  if (change?.state === 'failed') marks.push({ icon: 'alert-circle', text: t(`change.failed.${change.kind}`) });
  return marks;
}

export interface Told {
  change: OwnChange;
  booking: Booking;
  /** Its request is still out. */
  sending: boolean;
}

/** Failures that say nothing against the change itself. */
const MISHAPS = {
  offline: 'change.notArrived',
  no_reply: 'change.notArrived',
  facility_busy: 'change.busy',
} as const;
const isMishap = (code = ''): code is keyof typeof MISHAPS => code in MISHAPS;

/** A slot is chosen anew instead, since it may not be what it was. */
export const maySendAgain = ({ change, booking }: Told, now: number) =>
  isMishap(change.failure?.code) &&
  !change.slotId &&
  change.version === booking.version &&
  isAllowed(booking, change.kind, now);

function cause({ change: { state, kind, failure }, booking, sending }: Told, now: number) {
  if (state === 'open') return t(sending ? 'change.sent' : 'change.unknown');
  if (!failure || failure.code === 'slot_unavailable') return undefined;
  if (isMishap(failure.code)) return t(MISHAPS[failure.code]);
  if (failure.code === 'appointment_changed') return t('change.overtaken');
  return (refusalText(booking, kind, now)?.title ?? failure.words)?.replace(/[^.!?]$/, '$&.');
}

function standing({ status, start }: Booking, now: number) {
  const when = longMoment(start, now);
  if (status === 'cancelled') return t('change.staysCancelled', { when });
  return t(isOpen(status) && start > now ? 'change.stands' : 'change.about', { when });
}

/** Whether trying again in the app would not help. */
export function needsFacility({ change: { kind, failure }, booking }: Told, now: number) {
  if (!failure) return false;
  const mayPass = isMishap(failure.code) || ['slot_unavailable', 'appointment_changed'].includes(failure.code);
  return !mayPass || !isAllowed(booking, kind, now);
}

const advice = (told: Told, now: number) => needsFacility(told, now) && howToReach(told.booking.link.facility);

/** Changes that fared alike, and share a note. */
export type Alike = [Told, ...Told[]];

export function noteText(alike: Alike, now: number) {
  const [first] = alike;
  const { state, kind, failure } = first.change;
  const [count, when] = [alike.length, longMoment(first.booking.start, now)];
  if (state === 'done') {
    const names = joined([...new Set(alike.map(({ booking }) => whose(booking)))], ', ');
    return { tone: 'success', text: joined([names, t(`change.done.${kind}`, { count, when })]) } as const;
  }

  const tone = first.sending ? 'info' : 'warning';
  const what = failure?.code === 'slot_unavailable' ? t('move.taken') : t(`change.${state}.${kind}`);
  if (count > 1) {
    const lines = alike.map(({ booking }) =>
      withName(booking, joined([shortMoment(booking.start, now), booking.title])),
    );
    const text = joined([...lines, joined([cause(first, now), advice(first, now)], ' ')], '\n');
    return { tone, title: t('change.several', { what, count }), text } as const;
  }
  return {
    tone,
    title: withName(first.booking, failure ? what : `${what}: ${when}`),
    text: joined([cause(first, now), failure && standing(first.booking, now), advice(first, now)], ' '),
  } as const;
}

const URGENCY = ['failed', 'open', 'done'];

/** What failed comes first. */
export function groupAlike(all: Told[], now: number) {
  const groups = new Map<string, Alike>();
  for (const told of all) {
    const key = joined([told.change.state, told.change.kind, cause(told, now), advice(told, now)]);
    const group = groups.get(key);
    if (group) group.push(told);
    else groups.set(key, [told]);
  }
  return [...groups.values()].sort(([a], [b]) => URGENCY.indexOf(a.change.state) - URGENCY.indexOf(b.change.state));
}
