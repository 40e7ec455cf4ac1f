import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNews } from '@/hooks/use-news';
import { useRemarks } from '@/hooks/use-remarks';
import type { Step } from '@/schedule/last-seen';
import type { WeekDay } from '@/schedule/week-plan';
import { space } from '@/theme';
import { capitalised, joined, longDay, nearDay } from '@/utils/wording';
import { Text } from '../text';
import { BookingRow, PointerRow } from './week-entry-row';

export interface WeekRowsProps {
  days: WeekDay[];
  now: number;
  onDayView(day: string, view: View | null): void;
}

type DayRowsProps = WeekDay & Omit<WeekRowsProps, 'days'> & { news: Step[]; remarksOf: ReturnType<typeof useRemarks> };

const DayRows = memo(function DayRows({ day, entries, news, remarksOf, now, onDayView }: DayRowsProps) {
  return (
    <View ref={(view) => onDayView(day, view)} collapsable={false} style={styles.day}>
      <Text variant="cardTitle" level={3}>
        {joined([capitalised(nearDay(day, now) ?? ''), longDay(day, now)])}
      </Text>
      {entries.map((entry) =>
        entry.kind === 'pointer' ? (
          <PointerRow key={entry.step.appointment.id} step={entry.step} now={now} />
        ) : (
          <BookingRow
            key={entry.booking.id}
            {...entry}
            unseen={news.some(({ appointment }) => appointment.id === entry.booking.id)}
            remarks={remarksOf(entry.booking)}
            now={now}
          />
        ),
      )}
    </View>
  );
});

export function WeekRows({ days, ...shared }: WeekRowsProps) {
  const [{ news }, remarksOf] = [useNews(), useRemarks()];
  return days.map((day) => <DayRows key={day.day} {...day} {...shared} {...{ news, remarksOf }} />);
}

const styles = StyleSheet.create({ day: { gap: space.tight } });
