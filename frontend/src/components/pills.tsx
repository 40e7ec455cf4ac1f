import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { colours, radius, shadow, space } from '@/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  chosen: Value;
  onChoose(value: Value): void;
  /** On the gradient rather than in a card. */
  onGround?: boolean;
}

export function Pills<Value>({ label, options, chosen, onChoose, onGround }: Props<Value>) {
  const [plainLook, chosenLook] = onGround
    ? [styles.onGround, styles.chosenOnGround]
    : [styles.inCard, styles.chosenInCard];
  // Facilities have long names. Two of them rather take two lines each than push the week down.
  const oneRow = !useLayout().cramped && onGround && options.length <= 3;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.pills, oneRow && styles.oneRow]}>
      {options.map((option) => {
        const checked = option.value === chosen;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(option.value)}
            style={[styles.pill, checked ? chosenLook : plainLook]}
          >
            <Text variant={onGround ? 'pill' : 'strong'} colour={checked ? 'paper' : 'ink'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: space.snug },
  oneRow: { flexWrap: 'nowrap' },
  pill: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.small,
    paddingVertical: space.tight,
    borderRadius: radius.control,
  },
  onGround: { backgroundColor: colours.tealWash },
  chosenOnGround: { backgroundColor: colours.ink, ...shadow },
  inCard: { backgroundColor: colours.well },
  chosenInCard: { backgroundColor: colours.ink },
});
