import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { showWeek } from '@/stores/view';
import { size, space } from '@/theme';
import { addDays, daysOfWeek, weekNumber } from '@/utils/calendar';
import { joined, weekRange } from '@/utils/wording';
import { Button, RoundButton } from '../button';
import { Card } from '../card';
import { Text } from '../text';
import { DayCell } from './day-cell';
import SwipeStrip, { type StripProps } from './swipe-strip';

/** What a weekday's short name needs at normal text size. */
const DAY_NAME_WIDTH = 34;

function DayGrid({ week, now, marked, onDay }: StripProps) {
  return (
    <View style={styles.grid}>
      {daysOfWeek(week).map((day) => (
        <View key={day} style={styles.quarter}>
          <DayCell day={day} now={now} marked={marked.has(day)} onPress={onDay} />
        </View>
      ))}
    </View>
  );
}

export function WeekSwitcher({ isThisWeek, ...strip }: StripProps & { isThisWeek: boolean }) {
  const { week, now } = strip;
  const { contentWidth, textScale } = useLayout();
  const fitsOneRow = contentWidth / 7 >= Math.max(size.touch, DAY_NAME_WIDTH * textScale);
  const range = weekRange(week, now);
  useAnnouncement(isThisWeek ? undefined : range);

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <RoundButton
          icon="chevron-back"
          fill="well"
          label={t('week.previous')}
          onPress={() => showWeek(addDays(week, -7))}
        />
        <View aria-live="polite" style={styles.range}>
          <Text variant="cardTitle" level={2} centred>
            {range}
          </Text>
          <Text colour="muted" centred>
            {joined([isThisWeek && t('week.this'), t('week.number', { number: weekNumber(week) })])}
          </Text>
        </View>
        <RoundButton
          icon="chevron-forward"
          fill="well"
          label={t('week.next')}
          onPress={() => showWeek(addDays(week, 7))}
        />
      </View>
      {fitsOneRow ? <SwipeStrip {...strip} width={contentWidth} onWeek={showWeek} /> : <DayGrid {...strip} />}
      {!isThisWeek && (
        <View style={styles.inset}>
          <Button kind="outline" icon="today-outline" label={t('week.this')} onPress={() => showWeek(undefined)} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.small, paddingHorizontal: 0, gap: space.small },
  head: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.small },
  range: { flex: 1 },
  inset: { paddingHorizontal: space.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.tight },
  quarter: { width: '25%' },
});
