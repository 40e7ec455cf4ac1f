import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { useView } from '@/stores/view';
import { colours, radius, size, space } from '@/theme';
import { germanDay } from '@/utils/calendar';
import { joined, longDay, shortWeekday } from '@/utils/wording';
import { Text } from '../text';
import { Touchable } from '../touchable';

export interface WeekDaysProps {
  week: string;
  now: number;
  marked: Set<string>;
}

interface Props {
  day: string;
  now: number;
  marked: boolean;
  /** From screen readers and the keyboard: it is only sliding by. */
  hidden?: boolean;
}

export const DayCell = memo(function DayCell({ day, now, marked, hidden }: Props) {
  const isToday = day === germanDay(now);
  const label = joined(
    [longDay(day, now), isToday && t('time.today'), t(marked ? 'week.dayWithAppointment' : 'week.dayWithout')],
    ', ',
  );
  return (
    <Touchable
      aria-label={label}
      aria-hidden={hidden}
      tabIndex={hidden ? -1 : 0}
      onPress={() => useView.setState({ scrollTo: { day } })}
      style={[styles.cell, isToday && styles.today]}
    >
      <Text variant="small" colour={isToday ? 'paper' : 'muted'}>
        {shortWeekday(day)}
      </Text>
      <Text variant="cardTitle" colour={isToday ? 'paper' : 'ink'}>
        {Number(day.slice(8))}
      </Text>
      <View style={[styles.dot, marked && { backgroundColor: isToday ? colours.amber : colours.deepTeal }]} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: space.tight, borderRadius: radius.control },
  today: { backgroundColor: colours.ink },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});
