import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '@/hooks/use-layout';
import { type Colour, space } from '@/theme';
import { Icon, IconDisc, type IconName } from './icon';
import { Text } from './text';

export interface RemarkProps {
  icon: IconName;
  text: string;
  colour?: Colour;
}

/** A short remark behind a small icon, which gives way when the text is large. Children go under its text. */
export function Remark({ icon, text, colour = 'ink', children }: PropsWithChildren<RemarkProps>) {
  const { cramped } = useLayout();
  return (
    <View style={styles.remark}>
      {!cramped && <Icon name={icon} colour={colour} scale="small" />}
      <View style={styles.remarkWords}>
        <Text variant="strong" colour={colour}>
          {text}
        </Text>
        {children}
      </View>
    </View>
  );
}

type FactProps = PropsWithChildren<{ icon: IconName; title: string; text?: string; plain?: boolean }>;

/** A title and its explanation beside an icon, which gives way when the text is large. */
export function Fact({ icon, title, text, plain, children }: FactProps) {
  const { cramped } = useLayout();
  return (
    <View style={[styles.fact, plain && styles.plain]}>
      {!cramped && (plain ? <Icon name={icon} /> : <IconDisc name={icon} />)}
      <View style={styles.words}>
        <Text variant="cardTitle">{title}</Text>
        {text ? <Text colour="muted">{text}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  remark: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
  remarkWords: { flexShrink: 1 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  plain: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
