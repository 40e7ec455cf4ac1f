import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { colours, radius, size, space } from '@/theme';
import { germanDay } from '@/utils/calendar';
import { joined, longDay, shortWeekday } from '@/utils/wording';
import { Text } from '../text';
import { Touchable } from '../touchable';

export interface DayCellProps {
  day: string;
  now: number;
  /** The days that get a dot. */
  marked: Set<string>;
  /** What a screen reader says for a dot, and for none. */
  dayWords?: { marked: string; unmarked: string };
  onDay(day: string): void;
  /** From screen readers and the keyboard: it is only sliding by. */
  hidden?: boolean;
}

const APPOINTMENT_WORDS = { marked: t('week.dayWithAppointment'), unmarked: t('week.dayWithout') };

const Face = memo(function Face({ day, isToday, hasDot }: { day: string; isToday: boolean; hasDot: boolean }) {
  return (
    <>
      <Text variant="small" colour={isToday ? 'paper' : 'muted'}>
        {shortWeekday(day)}
      </Text>
      <Text variant="cardTitle" colour={isToday ? 'paper' : 'ink'}>
        {Number(day.slice(8))}
      </Text>
      <View style={[styles.dot, hasDot && { backgroundColor: isToday ? colours.amber : colours.deepTeal }]} />
    </>
  );
});

export function DayCell({ day, now, marked, dayWords = APPOINTMENT_WORDS, onDay, hidden }: DayCellProps) {
  const [isToday, hasDot] = [day === germanDay(now), marked.has(day)];
  const label = joined([longDay(day, now), isToday && t('time.today'), dayWords[hasDot ? 'marked' : 'unmarked']], ', ');
  return (
    <Touchable
      aria-label={label}
      aria-hidden={hidden}
      tabIndex={hidden ? -1 : 0}
      onPress={() => onDay(day)}
      style={[styles.cell, isToday && styles.today]}
    >
      <Face {...{ day, isToday, hasDot }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', paddingVertical: space.hair, borderRadius: radius.control },
  today: { backgroundColor: colours.ink },
  dot: { width: size.dot, height: size.dot, borderRadius: radius.round },
});
