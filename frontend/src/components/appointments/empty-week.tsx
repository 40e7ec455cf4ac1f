import { t } from '@/i18n';
import { filtered, nextWeekWithAppointment } from '@/schedule/week-plan';
import { useNow, useZone } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { setFilter, showWeek } from '@/stores/view';
import { weekRange } from '@/utils/wording';
import { Button } from '../button';
import { StateCard } from '../state-card';
import { useFilter } from './week-filter';

/** Under a filter it speaks only of what the filter lets through. */
export function EmptyWeek({ week }: { week: string }) {
  const [now, zone, bookings, { filter, name }] = [useNow(), useZone(), useBookings(), useFilter()];
  const laterWeek = nextWeekWithAppointment(filtered(bookings, filter), week, zone);
  const ofFilter = name && t(laterWeek ? 'week.onlyShown' : 'week.nothingLaterFor', { name });
  return (
    <StateCard
      icon="calendar-outline"
      title={t('week.empty')}
      text={ofFilter || (laterWeek ? undefined : t('week.nothingLater'))}
    >
      {laterWeek && (
        <Button label={t('week.goTo', { range: weekRange(laterWeek, now) })} onPress={() => showWeek(laterWeek)} />
      )}
      {name ? <Button kind="outline" label={t('week.showAll')} onPress={() => setFilter(undefined)} /> : null}
    </StateCard>
  );
}
