// The words for a step in an appointment's history.
import { type AppointmentFacts, CANCEL_REASONS } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { germanClock, germanDay } from '@/utils/calendar';
import { joined, shortMoment, spokenMoment } from '@/utils/wording';
import { withName } from './bookings';
import { changesPlace, type Step } from './last-seen';

/** "Cancelled: tomorrow, 10:00", for the notice and the list of changes. */
export function newsHeadline(step: Step, now: number) {
  const { appointment, kind, was, differing } = step;
  const times = { was: spokenMoment(was, now), when: spokenMoment(appointment.start, now) };
  const onlyTrainer = differing.length === 1 && differing[0] === 'trainerName';
  const edit = changesPlace(step) ? 'place' : onlyTrainer ? 'trainer' : 'edited';
  return withName(appointment, t(`news.${kind === 'edited' || kind === 'none' ? edit : kind}`, times));
}

/** Who did what, for the detail. */
export function stepHeadline({ kind, by, was, after }: Step, now: number) {
  const reason = kind === 'cancelled' && CANCEL_REASONS.find((known) => known === after.cancelReason);
  const deed = t(`history.${by}.${kind === 'removed' ? 'cancelled' : kind}`, { when: shortMoment(was, now) });
  return joined([deed, reason && `(${t(`cancel.${reason}`)})`], ' ');
}

export const notesOf = ({ changes }: Step) =>
  [...new Set(changes.flatMap(({ note }) => note ?? []))].map((note) => t('history.note', { note }));

const lengthOf = ({ startsAt, endsAt }: AppointmentFacts) => Date.parse(endsAt) - Date.parse(startsAt);

/** Each field, old and new. An end that only followed its start is left out. */
export function fieldChanges({ before, after, was, differing }: Step, now: number) {
  const sameDay = germanDay(was) === germanDay(Date.parse(after.startsAt));
  return differing
    .filter((field) => field !== 'endsAt' || lengthOf(before) !== lengthOf(after))
    .map((field) => {
      function shown({ [field]: value }: AppointmentFacts) {
        if (field === 'startsAt' && !sameDay) return shortMoment(Date.parse(value), now);
        return field === 'startsAt' || field === 'endsAt' ? germanClock(Date.parse(value)) : value || '–';
      }
      const change = { label: t(`history.fields.${field}`), from: shown(before), to: shown(after) };
      return { ...change, spoken: t('history.fromTo', change) };
    });
}

/** "New place: Hall 1", with the address if that is new too. */
export function newPlaceText({ appointment: { locationName, locationAddress }, differing }: Step) {
  const place = joined([locationName, differing.includes('locationAddress') && locationAddress], ', ');
  return t('week.newPlace', { place });
}
