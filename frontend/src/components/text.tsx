import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { fontStyle } from '@/platform/typography';
import { type Colour, colours, textStyles, type TextVariant } from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: Colour;
  centred?: boolean;
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', colour = 'ink', centred, level, style, ...props }: Props) {
  return (
    <NativeText
      android_hyphenationFrequency="normal"
      maxFontSizeMultiplier={textStyles[variant].maxScale}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[fonts[variant], inks[colour], centred && styles.centred, style]}
      {...props}
    />
  );
}

function styleFor<Name extends string>(source: Record<Name, unknown>, make: (name: Name) => TextStyle) {
  return StyleSheet.create(Object.fromEntries((Object.keys(source) as Name[]).map((name) => [name, make(name)])));
}

const CAPITALS: TextVariant[] = ['title', 'subtitle', 'caps'];
const fonts = styleFor(textStyles, (variant) => ({
  ...fontStyle(variant),
  flexShrink: 1,
  minWidth: 0,
  maxWidth: '100%',
  textTransform: CAPITALS.includes(variant) ? 'uppercase' : 'none',
}));
const inks = styleFor(colours, (colour) => ({ color: colours[colour] }));
const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
