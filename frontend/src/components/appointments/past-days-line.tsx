import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import type { WeekDay, WeekEntry } from '@/schedule/week-plan';
import { colours, radius, space } from '@/theme';
import { joined } from '@/utils/wording';
import { Icon } from '../icon';
import { Text } from '../text';
import { Touchable } from '../touchable';

const OUTCOMES = ['unrecorded', 'attended', 'missed', 'cancelled', 'moved'] as const;

function outcomeOf(entry: WeekEntry) {
  if (entry.kind === 'pointer') return 'moved';
  return OUTCOMES.find((outcome) => outcome === entry.booking.status) ?? 'unrecorded';
}

/** "Earlier this week: 1 attended", which opens and folds those days. */
export function PastDaysLine({ days, open, onPress }: { days: WeekDay[]; open: boolean; onPress(): void }) {
  const outcomes = days.flatMap(({ entries }) => entries.map(outcomeOf));
  const counts = OUTCOMES.map((outcome) => {
    const count = outcomes.filter((one) => one === outcome).length;
    return count > 0 && t(`earlier.${outcome}`, { count });
  });
  return (
    <Touchable aria-expanded={open} onPress={onPress} style={styles.line}>
      <Text variant="strong">{t('earlier.title', { counts: joined(counts, ', ') })}</Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} scale="small" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.tight,
    paddingHorizontal: space.gap,
    paddingVertical: space.hair,
    borderRadius: radius.control,
    backgroundColor: colours.tealWash,
  },
});
