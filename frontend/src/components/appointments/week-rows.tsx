import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { showWeek } from '@/stores/view';
import { space } from '@/theme';
import { differsFromGermanTime } from '@/utils/calendar';
import { type Booking, isUnseenChange } from '@/schedule/bookings';
import { nextWeekWithAppointment, throughLink, weekPlan } from '@/schedule/week-plan';
import { capitalised, joined, longDay, nearDay, weekRange } from '@/utils/wording';
import { Button } from '../button';
import { Remark } from '../lines';
import { StateCard } from '../state-card';
import { Text } from '../text';
import { WeekEntryRow } from './week-entry-row';

function EmptyWeek({ laterWeek, now }: { laterWeek: string | undefined; now: number }) {
  return (
    <StateCard icon="calendar-outline" title={t('week.empty')} text={laterWeek ? undefined : t('week.nothingLater')}>
      {laterWeek && (
        <Button label={t('week.goTo', { range: weekRange(laterWeek, now) })} onPress={() => showWeek(laterWeek)} />
      )}
    </StateCard>
  );
}

export interface WeekRowsProps {
  week: string;
  now: number;
  zone: string;
  bookings: Booking[];
  seenVersions: Record<string, number>;
  linkId: string | undefined;
  onDayView(day: string, view: View | null): void;
}

export const WeekRows = memo(function WeekRows({
  week,
  now,
  zone,
  bookings,
  seenVersions,
  linkId,
  onDayView,
}: WeekRowsProps) {
  const days = weekPlan(bookings, week, zone, linkId);
  const entries = days.flatMap((day) => day.entries);
  return (
    <>
      {entries.some(({ at }) => differsFromGermanTime(at, zone)) && (
        <Remark icon="globe-outline" text={t('time.allGerman')} />
      )}
      {days.map(({ day, entries: ofDay }) => (
        <View key={day} ref={(view) => onDayView(day, view)} collapsable={false} style={styles.day}>
          <Text variant="cardTitle" level={3}>
            {joined([capitalised(nearDay(day, now) ?? ''), longDay(day, now)])}
          </Text>
          {ofDay.map((entry, position) => (
            <WeekEntryRow
              key={position}
              entry={entry}
              now={now}
              unseen={isUnseenChange(entry.booking, seenVersions, now)}
            />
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
