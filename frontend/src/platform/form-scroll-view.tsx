import type { Ref } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { size, space } from '@/theme';

/** Keeps the focused field, and room for its error, above the keyboard. */
export const FormScrollView = ({ ref, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) => (
  <KeyboardAwareScrollView
    ref={ref as Ref<KeyboardAwareScrollViewRef>}
    bottomOffset={size.control + space.section}
    {...props}
  />
);
