import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { type Colour, colours, gradients, radius, size, space } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LABEL_COLOURS = {
  main: 'ink',
  outline: 'ink',
  caution: 'red',
  danger: 'paper',
  quiet: 'deepTeal',
  disabled: 'muted',
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: Exclude<keyof typeof LABEL_COLOURS, 'disabled'>;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({ label, onPress, kind = 'main', icon, busy = false, disabled = false }: ButtonProps) {
  const look = disabled ? 'disabled' : kind;
  const colour = LABEL_COLOURS[look];
  const { cramped } = useLayout();
  return (
    <Touchable aria-busy={busy} disabled={disabled} onPress={onPress} style={[styles.button, styles[look]]}>
      {look === 'main' && (
        <LinearGradient
          colors={gradients.button}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[colour]} />
      ) : (
        icon && !cramped && <Icon name={icon} colour={colour} />
      )}
      <Text variant="cardTitle" colour={colour} centred>
        {label}
      </Text>
    </Touchable>
  );
}

interface RoundButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  fill?: Colour;
}

export function RoundButton({ icon, label, onPress, fill = 'paper' }: RoundButtonProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.round, { backgroundColor: colours[fill] }]}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.small,
    paddingVertical: space.small,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  main: { backgroundColor: colours.orange },
  outline: { backgroundColor: colours.paper, borderWidth: size.line, borderColor: colours.ink },
  caution: { backgroundColor: colours.paper, borderWidth: size.line, borderColor: colours.red },
  danger: { backgroundColor: colours.red },
  quiet: { minHeight: size.touch },
  disabled: { backgroundColor: colours.well },
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
