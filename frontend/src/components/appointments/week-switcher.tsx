import { addDays } from '@rehab-sport/contract';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { colours, radius, size, space } from '@/theme';
import { weekNumber } from '@/utils/calendar';
import { joined, shortWeekRange, weekRange } from '@/utils/wording';
import { RoundButton } from '../button';
import { Card } from '../card';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { WeekStrip, type WeekStripProps } from './week-strip';

interface Props extends WeekStripProps {
  /** In place of the week's number. */
  caption?: string;
  /** If given, a button leads back to it from any other week. */
  thisWeek?: string;
}

export function WeekSwitcher({ caption, thisWeek, ...strip }: Props) {
  const { week, onWeek, now } = strip;
  const { cramped } = useLayout();
  useAnnouncement(week === thisWeek ? undefined : weekRange(week, now));

  const heading = (
    <Text variant="cardTitle" level={2} centred>
      {shortWeekRange(week, now)}
    </Text>
  );
  const subtitle = (
    <Text colour="muted" centred>
      {caption ??
        joined([week === thisWeek && !cramped && t('week.this'), t('week.number', { number: weekNumber(week) })])}
    </Text>
  );
  const wayBack = thisWeek && week !== thisWeek && (
    <Touchable onPress={() => onWeek(thisWeek)} style={cramped ? styles.wayBack : styles.wayBackInLine}>
      <View style={styles.button}>
        <Icon name="arrow-undo" scale="small" />
        <Text variant="label">{t('week.this')}</Text>
      </View>
    </Touchable>
  );
  const step = (days: number) => () => onWeek(addDays(week, days));

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <RoundButton icon="chevron-back" fill="well" label={t('week.previous')} onPress={step(-7)} />
        <View style={styles.middle}>
          {!cramped && heading}
          <View style={styles.line}>
            {!cramped && subtitle}
            {cramped && week === thisWeek && <Text variant="label">{t('week.this')}</Text>}
            {wayBack}
          </View>
        </View>
        <RoundButton icon="chevron-forward" fill="well" label={t('week.next')} onPress={step(7)} />
      </View>
      {cramped && heading}
      {cramped && subtitle}
      <WeekStrip {...strip} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.tight, paddingHorizontal: 0, gap: 0 },
  head: { flexDirection: 'row', paddingHorizontal: space.small },
  middle: { flex: 1, justifyContent: 'center' },
  line: { flexDirection: 'row', justifyContent: 'center', alignItems: 'flex-end', gap: space.small },
  wayBack: { justifyContent: 'center' },
  // Its target reaches up over the heading, so that it is large enough for a thumb and yet adds no height.
  wayBackInLine: { justifyContent: 'flex-end', marginTop: -size.touch, marginBottom: -space.hair },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.small,
    borderWidth: size.line,
    borderColor: colours.ink,
    borderRadius: radius.chip,
  },
});
