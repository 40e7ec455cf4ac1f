import type { Programme, ProgrammeStanding } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { fullDate, joined } from './wording';

export const doneText = ({ unitsDone: done, unitsApproved: approved }: Programme) =>
  approved === null ? t('programme.done', { done }) : t('programme.doneOf', { done, approved });

export const progressText = (programme: Programme) =>
  joined([
    doneText(programme),
    programme.remaining === null
      ? t('programme.until', { date: fullDate(programme.validUntil) })
      : t('programme.left', { count: programme.remaining }),
  ]);

/** Says whether days or units are running out, and what to do. */
export function expiryText({ lowOnDays, lowOnUnits, daysLeft, remaining }: ProgrammeStanding) {
  const days = daysLeft === 0 ? t('programme.lastDay') : t('programme.days', { count: daysLeft });
  return joined(
    [lowOnDays && days, lowOnUnits && t('programme.units', { count: remaining ?? 0 }), t('programme.advice')],
    ' ',
  );
}
