import { memo, useMemo } from 'react';
import { t } from '@/i18n';
import { useNow, useZone } from '@/stores/clock';
import { useBookings, useLinks, useSynced } from '@/stores/synced';
import { showWeek, useView } from '@/stores/view';
import { weekOf } from '@/utils/calendar';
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
        ...links.map(({ id, title }) => ({ value: id, label: title })),
      ]}
      chosen={chosen}
      onChoose={(linkFilter) => useView.setState({ linkFilter })}
    />
  );
});

type Props = Pick<WeekRowsProps, 'onDayView'> & { onDay(day: string): void };

/** Drawn from the store alone, so switching weeks needs no request. */
export const WeekList = memo(function WeekList({ onDayView, onDay }: Props) {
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
      <WeekSwitcher {...{ week, thisWeek, now, marked, onDay }} onWeek={showWeek} />
      <WeekRows {...{ week, now, zone, bookings, seenVersions, linkId, onDayView }} />
    </>
  );
});
