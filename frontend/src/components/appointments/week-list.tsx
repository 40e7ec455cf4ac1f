import { Activity, memo, useMemo } from 'react';
import { t } from '@/i18n';
import { useNow, useZone } from '@/stores/clock';
import { useBookings, useLinks, useSynced } from '@/stores/synced';
import { useView } from '@/stores/view';
import { weekOf, withNeighbours } from '@/utils/calendar';
import type { NamedLink } from '@/schedule/bookings';
import { daysWithAppointments, throughLink } from '@/schedule/week-plan';
import { Pills } from '../pills';
import { WeekRows, type WeekRowsProps } from './week-rows';
import { WeekSwitcher } from './week-switcher';

const LinkFilter = memo(function LinkFilter({ links, chosen }: { links: NamedLink[]; chosen: string | undefined }) {
  return (
    <Pills
      onGround
      label={t('week.filter')}
      options={[
        { value: undefined, label: t('week.all') },
        ...links.map(({ id, shortTitle }) => ({ value: id, label: shortTitle })),
      ]}
      chosen={chosen}
      onChoose={(linkFilter) => useView.setState({ linkFilter })}
    />
  );
});

/** Drawn from the store alone, so switching weeks needs no request. The weeks on either side are drawn ahead, hidden. */
export const WeekList = memo(function WeekList({ onDayView }: Pick<WeekRowsProps, 'onDayView'>) {
  const [now, zone, bookings, links] = [useNow(), useZone(), useBookings(), useLinks()];
  const seenVersions = useSynced((synced) => synced.seenVersions);
  const thisWeek = weekOf(now, zone);
  const week = useView((view) => view.week) ?? thisWeek;
  const linkId = useView(({ linkFilter }) => links.find(({ id }) => id === linkFilter)?.id);
  const marked = useMemo(
    () => daysWithAppointments(throughLink(bookings, linkId), week, zone),
    [bookings, week, zone, linkId],
  );

  return (
    <>
      {links.length > 1 && <LinkFilter links={links} chosen={linkId} />}
      <WeekSwitcher {...{ week, now, marked }} isThisWeek={week === thisWeek} />
      {withNeighbours(week).map((monday) => (
        <Activity key={monday} mode={monday === week ? 'visible' : 'hidden'}>
          <WeekRows week={monday} {...{ now, zone, bookings, seenVersions, linkId, onDayView }} />
        </Activity>
      ))}
    </>
  );
});
