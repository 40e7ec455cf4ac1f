import Ionicons from '@expo/vector-icons/Ionicons';
import regular from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import semiBold from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import extraBold from '@fontsource/inter/files/inter-latin-800-normal.woff2';
import { FontDisplay, loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import { LINE_HEIGHT, textStyles, type TextVariant } from '@/theme';

const BROWSER_DEFAULT_PX = 16;
const swapped = (uri: number) => ({ uri, display: FontDisplay.SWAP });

// The browser draws in its own font until these arrive, or if they never do.
loadAsync({
  Inter400: swapped(regular),
  Inter600: swapped(semiBold),
  Inter800: swapped(extraBold),
  ...Ionicons.font,
}).catch(() => undefined);

export const useFontsReady = () => true;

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
