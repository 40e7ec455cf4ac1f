import { type TextStyle, useWindowDimensions } from 'react-native';
import { LINE_HEIGHT, textStyles, type TextVariant } from '@/theme';

export function fontStyle(variant: TextVariant): TextStyle {
  const { weight, size } = textStyles[variant];
  return { fontFamily: `Inter${weight}`, fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT) };
}

export const useTextScale = () => useWindowDimensions().fontScale;
