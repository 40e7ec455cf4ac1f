import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { useNow, useZone } from '@/stores/clock';
import { useBookings, useLinks } from '@/stores/synced';
import { showWeek, useView } from '@/stores/view';
import { space } from '@/theme';
import { differsFromGermanTime, weekOf } from '@/utils/calendar';
import type { NamedLink } from '@/utils/schedule';
import { daysWithSessions, nextWeekWithAppointment, throughLink, weekPlan } from '@/utils/week-plan';
import { capitalised, joined, longDay, nearDay, weekRange } from '@/utils/wording';
import { Button } from '../button';
import { Remark } from '../lines';
import { Pills } from '../pills';
import { StateCard } from '../state-card';
import { Text } from '../text';
import { WeekEntryRow } from './week-entry-row';
import { WeekSwitcher } from './week-switcher';

function EmptyWeek({ laterWeek, now }: { laterWeek: string | undefined; now: number }) {
  return (
    <StateCard icon="calendar-outline" title={t('week.empty')} text={laterWeek ? undefined : t('week.nothingLater')}>
      {laterWeek && (
        <Button label={t('week.goTo', { range: weekRange(laterWeek, now) })} onPress={() => showWeek(laterWeek)} />
      )}
    </StateCard>
  );
}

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

/** Drawn from the store alone, so switching weeks needs no request. */
export const WeekList = memo(function WeekList({ onDayView }: { onDayView(day: string, view: View | null): void }) {
  const [now, zone, bookings, links] = [useNow(), useZone(), useBookings(), useLinks()];
  const thisWeek = weekOf(now, zone);
  const week = useView((view) => view.week) ?? thisWeek;
  const linkId = useView(({ linkFilter }) => links.find(({ id }) => id === linkFilter)?.id);

  const days = useMemo(() => weekPlan(bookings, week, zone, linkId), [bookings, week, zone, linkId]);
  const marked = useMemo(
    () => daysWithSessions(throughLink(bookings, linkId), week, zone),
    [bookings, week, zone, linkId],
  );
  const entries = days.flatMap((day) => day.entries);

  return (
    <>
      {links.length > 1 && <LinkFilter links={links} chosen={linkId} />}
      <WeekSwitcher {...{ week, now, marked }} isThisWeek={week === thisWeek} />
      {entries.some(({ at }) => differsFromGermanTime(at, zone)) && (
        <Remark icon="globe-outline" text={t('time.allGerman')} />
      )}
      {days.map(({ day, entries: ofDay }, index) => (
        // Keyed by position, so that another week reuses these views.
        <View key={index} ref={(view) => onDayView(day, view)} collapsable={false} style={styles.day}>
          <Text variant="cardTitle" level={3}>
            {joined([capitalised(nearDay(day, now) ?? ''), longDay(day, now)])}
          </Text>
          {ofDay.map((entry, position) => (
            <WeekEntryRow key={position} entry={entry} now={now} />
          ))}
        </View>
      ))}
      {!entries.some(({ kind }) => kind === 'booking') && (
        <EmptyWeek laterWeek={nextWeekWithAppointment(throughLink(bookings, linkId), week, zone)} now={now} />
      )}
    </>
  );
});

const styles = StyleSheet.create({ day: { gap: space.small } });
