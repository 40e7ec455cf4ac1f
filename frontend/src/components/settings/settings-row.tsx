import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../icon';
import { Fact } from '../lines';
import { Touchable } from '../touchable';

export function SettingsRow({ onPress, ...fact }: { icon: IconName; title: string; text?: string; onPress(): void }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Fact {...fact}>
        <Icon name="chevron-forward" colour="muted" />
      </Fact>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center' } });
