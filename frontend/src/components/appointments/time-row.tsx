import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { colours, radius, shadow, size, space } from '@/theme';
import { germanClock } from '@/utils/calendar';
import { joined, longMoment } from '@/utils/wording';
import { Text } from '../text';
import { Touchable } from '../touchable';

type Props = PropsWithChildren<{
  start: number;
  end: number;
  now: number;
  title: string;
  subtitle: string;
  /** Stands to the right of the subtitle, or under it if there is no room. Children follow below. */
  aside?: ReactNode;
  /** What `aside` and the children say, for the row's one spoken sentence. */
  spoken: (string | false | undefined)[];
  struck?: boolean;
  highlighted?: boolean;
  onPress(): void;
}>;

const TIME_WIDTH = 54;

/** An appointment or a slot in a list. */
export function TimeRow(props: Props) {
  const { start, end, now, title, subtitle, aside, spoken, struck, highlighted, onPress, children } = props;
  const { cramped, textScale } = useLayout();
  const when = t('time.fromTo', { from: longMoment(start, now), to: germanClock(end) });
  return (
    <Touchable
      aria-label={joined([when, title, subtitle, ...spoken], ', ')}
      onPress={onPress}
      style={[styles.row, !cramped && styles.sideBySide, highlighted && styles.highlighted]}
    >
      <View style={cramped ? styles.timesInLine : { minWidth: TIME_WIDTH * textScale }}>
        <Text variant="cardTitle" colour={struck ? 'muted' : 'ink'} style={struck && styles.struck}>
          {germanClock(start)}
        </Text>
        <Text colour="muted">{`${cramped ? '– ' : ''}${germanClock(end)}`}</Text>
      </View>
      <View style={!cramped && styles.rest}>
        <Text variant="cardTitle">{title}</Text>
        <View style={styles.secondLine}>
          <Text colour="muted">{subtitle}</Text>
          <View style={[styles.aside, !cramped && styles.atEnd]}>{aside}</View>
        </View>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.gap,
    paddingVertical: space.small,
    borderRadius: radius.card,
    backgroundColor: colours.paper,
    ...shadow,
  },
  sideBySide: { flexDirection: 'row', gap: space.small },
  timesInLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: space.small },
  rest: { flex: 1 },
  secondLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tight },
  aside: { maxWidth: '100%' },
  atEnd: { marginLeft: 'auto' },
  struck: { textDecorationLine: 'line-through' },
  highlighted: { backgroundColor: colours.amberWash, boxShadow: `0 0 0 ${size.line}px ${colours.ink}` },
});
