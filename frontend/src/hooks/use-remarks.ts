import { useCallback, useMemo } from 'react';
import type { RemarkProps } from '@/components/lines';
import { t } from '@/i18n';
import type { Booking } from '@/schedule/bookings';
import { changeMarks } from '@/schedule/change-texts';
import { uncoveredIds } from '@/schedule/coverage';
import { newPlaceText } from '@/schedule/history';
import { newPlace } from '@/schedule/last-seen';
import { useNow } from '@/stores/clock';
import { useBookings, useSynced } from '@/stores/synced';
import { useProgrammes } from './use-programmes';

export function useUncoveredIds() {
  const [bookings, programmes, now] = [useBookings(), useProgrammes(), useNow()];
  return useMemo(() => uncoveredIds(bookings, programmes, now), [bookings, programmes, now]);
}

/** What both its row and the next card say of an appointment, beyond its facts. */
export function useRemarks() {
  const [now, uncovered] = [useNow(), useUncoveredIds()];
  const ownChanges = useSynced((synced) => synced.ownChanges);
  return useCallback(
    (booking: Booking) => {
      const remarks: RemarkProps[] = changeMarks(booking, ownChanges);
      const place = newPlace(booking, now);
      if (place) remarks.push({ icon: 'location', text: newPlaceText(place) });
      if (uncovered.has(booking.id)) remarks.push({ icon: 'warning', colour: 'red', text: t('week.notCovered') });
      return remarks;
    },
    [ownChanges, now, uncovered],
  );
}
