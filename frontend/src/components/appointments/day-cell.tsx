import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { colours, radius, size, space } from '@/theme';
import { germanDay } from '@/utils/calendar';
import { joined, longDay, shortWeekday } from '@/utils/wording';
import { Text } from '../text';
import { Touchable } from '../touchable';

interface Props {
  day: string;
  now: number;
  marked: boolean;
  /** Absent for a week that is only sliding by. */
  onPress?(day: string): void;
}

export function DayCell({ day, now, marked, onPress }: Props) {
  const isToday = day === germanDay(now);
  const look = [styles.cell, isToday && styles.today];
  const face = (
    <>
      <Text variant="small" colour={isToday ? 'paper' : 'muted'}>
        {shortWeekday(day)}
      </Text>
      <Text variant="cardTitle" colour={isToday ? 'paper' : 'ink'}>
        {Number(day.slice(8))}
      </Text>
      <View style={[styles.dot, marked && { backgroundColor: isToday ? colours.amber : colours.deepTeal }]} />
    </>
  );
  if (!onPress) {
    return (
      <View aria-hidden style={look}>
        {face}
      </View>
    );
  }
  const label = joined(
    [longDay(day, now), isToday && t('time.today'), t(marked ? 'week.dayWithSession' : 'week.dayWithout')],
    ', ',
  );
  return (
    <Touchable aria-label={label} onPress={() => onPress(day)} style={look}>
      {face}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: space.tight, borderRadius: radius.control },
  today: { backgroundColor: colours.ink },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});
