import { type Programme, PROGRAMME_TYPES, type ProgrammeStanding } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { fullDate, joined } from './wording';

/** A type that only a newer server knows keeps the server's word. */
export const typeText = ({ type }: Programme) => (PROGRAMME_TYPES.includes(type) ? t(`programme.${type}`) : type);

export const periodText = ({ validFrom, validUntil }: Programme) => `${fullDate(validFrom)} – ${fullDate(validUntil)}`;

export const doneText = ({ unitsDone: done, unitsApproved: approved }: Programme) =>
  approved === null ? t('programme.done', { done }) : t('programme.doneOf', { done, approved });

/** Units that can no longer be used are not "left". */
export function progressText(programme: Programme) {
  const { state, remaining, validUntil } = programme;
  const left =
    remaining === null
      ? t('programme.until', { date: fullDate(validUntil) })
      : t('programme.left', { count: remaining });
  return joined([doneText(programme), state !== 'expired' && left]);
}

/** Says whether days or units are running out, and what to do. */
export function expiryText({ lowOnDays, lowOnUnits, daysLeft, remaining }: ProgrammeStanding) {
  const days = daysLeft === 0 ? t('programme.lastDay') : t('programme.days', { count: daysLeft });
  return joined(
    [lowOnDays && days, lowOnUnits && t('programme.units', { count: remaining ?? 0 }), t('programme.advice')],
    ' ',
  );
}
