import { StyleSheet, View } from 'react-native';
import { colours, radius, size, space } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  role: 'switch' | 'checkbox';
  label: string;
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the control. */
export function Toggle({ role, label, on, onChange }: Props) {
  return (
    <Touchable role={role} aria-checked={on} onPress={() => onChange(!on)} style={styles.row}>
      {role === 'checkbox' && (
        <Icon name={on ? 'checkbox' : 'square-outline'} colour={on ? 'deepTeal' : 'muted'} scale="large" />
      )}
      <Text variant={role === 'switch' ? 'cardTitle' : 'body'} style={styles.label}>
        {label}
      </Text>
      {role === 'switch' && (
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.thumb}>{on && <Icon name="checkmark" colour="deepTeal" scale="small" />}</View>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  label: { flex: 1 },
  track: { width: size.control, padding: space.tight, borderRadius: radius.round, backgroundColor: colours.muted },
  trackOn: { alignItems: 'flex-end', backgroundColor: colours.deepTeal },
  thumb: {
    width: space.section,
    height: space.section,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.paper,
  },
});
