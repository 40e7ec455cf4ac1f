import { isOpen } from '@rehab-sport/contract';
import { t } from '@/i18n';
import { atMoment, shortMoment } from '@/utils/wording';
import type { Booking } from './bookings';

/** Who moved or cancelled it, and from when. */
export function historyLines(booking: Booking, now: number) {
  const { status, changedBy, movedBy, previousStart, cancelReason, updatedAt } = booking;
  const lines: string[] = [];
  if (status === 'cancelled' && changedBy) {
    lines.push(t(`detail.cancelled_${changedBy}`) + (cancelReason ? ` (${t(`cancel.${cancelReason}`)})` : ''));
  }
  if (previousStart !== undefined && movedBy)
    lines.push(t(`detail.moved_${movedBy}`, { when: shortMoment(previousStart, now) }));
  if (isOpen(status) && changedBy === 'facility' && movedBy !== 'facility') {
    lines.push(t('detail.edited', { when: atMoment(Date.parse(updatedAt), now) }));
  }
  return lines;
}
