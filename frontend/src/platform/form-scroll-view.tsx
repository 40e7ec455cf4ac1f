import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { size, space } from '@/theme';

/** Keeps the focused field, and room for its error, above the keyboard. */
export const FormScrollView = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={size.control + space.section} {...props} />
);
