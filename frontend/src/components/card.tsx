import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { colours, radius, shadow, size, space } from '@/theme';
import { Icon } from './icon';
import { Touchable } from './touchable';

export function Card({ style, ...props }: ViewProps) {
  const { cramped } = useLayout();
  return <View style={[styles.card, cramped && styles.cramped, style]} {...props} />;
}

type LinkCardProps = PropsWithChildren<{ label: string; onPress(): void; style?: StyleProp<ViewStyle> }>;

/** A card that opens something. Screen readers get `label` in place of its parts. */
export function LinkCard({ label, onPress, style, children }: LinkCardProps) {
  const { cramped } = useLayout();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.card, styles.link, cramped && styles.cramped, style]}
    >
      <View style={styles.content}>{children}</View>
      {!cramped && <Icon name="chevron-forward" colour="muted" />}
    </Touchable>
  );
}

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  card: { backgroundColor: colours.paper, borderRadius: radius.card, padding: space.card, gap: space.gap, ...shadow },
  cramped: { paddingHorizontal: space.gap },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingVertical: space.gap + space.hair,
    paddingRight: space.gap,
  },
  content: { flex: 1, gap: space.tight },
  divider: { height: size.line, backgroundColor: colours.well },
});
