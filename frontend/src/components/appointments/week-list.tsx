import { type PropsWithChildren, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRemovedBookings } from '@/hooks/use-news';
import { t } from '@/i18n';
import { daysToFold, daysWithAppointments, filtered, weekPlan } from '@/schedule/week-plan';
import { useNow, useZone } from '@/stores/clock';
import { useBookings } from '@/stores/synced';
import { showWeek, usePagedWeek } from '@/stores/view';
import { space } from '@/theme';
import { differsFromGermanTime, germanDay, weekOf } from '@/utils/calendar';
import { Remark } from '../lines';
import { EmptyWeek } from './empty-week';
import { PastDaysLine } from './past-days-line';
import { useFilter } from './week-filter';
import { WeekRows, type WeekRowsProps } from './week-rows';
import { WeekSwitcher } from './week-switcher';

/** A page that got shorter would scroll back, and pull the switcher from under her finger. */
function NeverShorter({ children }: PropsWithChildren) {
  const [height, setHeight] = useState(0);
  const minHeight = Math.min(height, useWindowDimensions().height);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(Math.floor(nativeEvent.layout.height))}
      style={[styles.list, { minHeight }]}
    >
      {children}
    </View>
  );
}

type Props = PropsWithChildren<Pick<WeekRowsProps, 'onDayView'> & { scrollToDay(day: string): void }>;

/** Drawn from the store alone, so switching weeks needs no request. Children follow its last row. */
export function WeekList({ onDayView, scrollToDay, children }: Props) {
  const [now, zone, bookings, removed] = [useNow(), useZone(), useBookings(), useRemovedBookings()];
  const { filter } = useFilter();
  const [today, thisWeek] = [germanDay(now), weekOf(now, zone)];
  const week = usePagedWeek() ?? thisWeek;
  const { days, marked } = useMemo(
    () => ({
      days: weekPlan(bookings, week, zone, { filter, removed }),
      marked: daysWithAppointments(filtered(bookings, filter), week, zone),
    }),
    [bookings, removed, week, zone, filter],
  );
  const entries = days.flatMap((day) => day.entries);

  const past = week === thisWeek ? daysToFold(days, now) : [];
  const [unfoldedOn, setUnfoldedOn] = useState<string>();
  const unfolded = unfoldedOn === today;
  function goToDay(day: string) {
    if (past.some((folded) => folded.day === day)) setUnfoldedOn(today);
    scrollToDay(day);
  }

  return (
    <NeverShorter>
      <WeekSwitcher {...{ week, thisWeek, now, marked }} onWeek={showWeek} onDay={goToDay} />
      {entries.some(({ at }) => differsFromGermanTime(at, zone)) && (
        <Remark icon="globe-outline" text={t('time.allGerman')} />
      )}
      {past.length > 0 && (
        <PastDaysLine days={past} open={unfolded} onPress={() => setUnfoldedOn(unfolded ? undefined : today)} />
      )}
      <WeekRows days={unfolded ? days : days.filter((day) => !past.includes(day))} now={now} onDayView={onDayView} />
      {!entries.some(({ kind }) => kind === 'booking') && <EmptyWeek week={week} />}
      {children}
    </NeverShorter>
  );
}

const styles = StyleSheet.create({ list: { gap: space.snug } });
