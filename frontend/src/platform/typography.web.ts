import type { TextStyle } from 'react-native';
import { LINE_HEIGHT, textStyles, type TextVariant } from '@/theme';

const BROWSER_DEFAULT_PX = 16;

/** In rem, so that the browser's text size counts as the phone's does. React Native's types know only numbers. */
export function fontStyle(variant: TextVariant) {
  const { weight, size, maxScale } = textStyles[variant];
  return {
    fontFamily: `Inter${weight}, sans-serif`,
    fontSize: `min(${size / BROWSER_DEFAULT_PX}rem, ${size * maxScale}px)`,
    lineHeight: `${LINE_HEIGHT}em`,
  } as unknown as TextStyle;
}

const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_PX;
export const useTextScale = () => scale;
