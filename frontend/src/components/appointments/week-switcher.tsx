import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/i18n';
import { showWeek, stepWeek } from '@/stores/view';
import { space } from '@/theme';
import { weekNumber } from '@/utils/calendar';
import { joined, weekRange } from '@/utils/wording';
import { Button, RoundButton } from '../button';
import { Card } from '../card';
import { Text } from '../text';
import type { WeekDaysProps } from './day-cell';
import { WeekDays } from './week-days';

export function WeekSwitcher({ isThisWeek, ...strip }: WeekDaysProps & { isThisWeek: boolean }) {
  const { week, now } = strip;
  const range = weekRange(week, now);
  useAnnouncement(isThisWeek ? undefined : range);

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <RoundButton icon="chevron-back" fill="well" label={t('week.previous')} onPress={() => stepWeek(-1)} />
        <View aria-live="polite" style={styles.range}>
          <Text variant="cardTitle" level={2} centred>
            {range}
          </Text>
          <Text colour="muted" centred>
            {joined([isThisWeek && t('week.this'), t('week.number', { number: weekNumber(week) })])}
          </Text>
        </View>
        <RoundButton icon="chevron-forward" fill="well" label={t('week.next')} onPress={() => stepWeek(1)} />
      </View>
      <WeekDays {...strip} />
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
});
