import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { pressedLook, size } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return <Pressable role="button" style={({ pressed }) => [styles.target, style, pressed && pressedLook]} {...props} />;
}

const styles = StyleSheet.create({ target: { minHeight: size.touch, minWidth: size.touch } });
