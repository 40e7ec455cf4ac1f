import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { colours, size, space } from '@/theme';
import { germanClock } from '@/utils/calendar';
import { joined, longMoment } from '@/utils/wording';
import { LinkCard } from '../card';
import { Text } from '../text';

type Props = PropsWithChildren<{
  start: number;
  end: number;
  now: number;
  title: string;
  subtitle: string;
  /** What the children say, for the row's one spoken sentence. */
  spoken: (string | false)[];
  struck?: boolean;
  highlighted?: boolean;
  onPress(): void;
}>;

const TIME_WIDTH = 62;

/** An appointment or a slot in a list. */
export function TimeRow({ start, end, now, title, subtitle, spoken, struck, highlighted, onPress, children }: Props) {
  const { cramped, textScale } = useLayout();
  const when = t('time.fromTo', { from: longMoment(start, now), to: germanClock(end) });
  return (
    <LinkCard
      label={joined([when, title, subtitle, ...spoken], ', ')}
      onPress={onPress}
      style={highlighted && styles.highlighted}
    >
      <View style={!cramped && styles.sideBySide}>
        <View style={cramped ? styles.timesInLine : { minWidth: TIME_WIDTH * textScale }}>
          <Text variant="heading" colour={struck ? 'muted' : 'ink'} style={struck && styles.struck}>
            {germanClock(start)}
          </Text>
          <Text colour="muted">{`${cramped ? '– ' : ''}${germanClock(end)}`}</Text>
        </View>
        <View style={[styles.words, !cramped && styles.rest]}>
          <Text variant="cardTitle">{title}</Text>
          <Text colour="muted">{subtitle}</Text>
          {children}
        </View>
      </View>
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: space.gap },
  timesInLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: space.small },
  words: { gap: space.tight },
  rest: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  highlighted: { backgroundColor: colours.amberWash, boxShadow: `0 0 0 ${size.line + 1}px ${colours.ink}` },
});
