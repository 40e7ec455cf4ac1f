import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { failureText } from '@/services/failure';
import { colours, radius, space, type Tone, toneColours } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

/** Screen readers announce it when it appears. Children stand at its end. */
export function Notice({
  tone,
  title,
  text,
  children,
}: PropsWithChildren<{ tone: Tone; title?: string; text: string }>) {
  const { fill, icon } = toneColours[tone];
  const { cramped } = useLayout();
  useAnnouncement(title ? `${title}. ${text}` : text);
  return (
    <View style={[styles.notice, { backgroundColor: colours[fill] }]}>
      {!cramped && <Icon name={ICONS[tone]} colour={icon} />}
      <View role="alert" aria-live="polite" style={styles.words}>
        {title ? <Text variant="cardTitle">{title}</Text> : null}
        <Text variant={title ? 'body' : 'strong'}>{text}</Text>
      </View>
      {children}
    </View>
  );
}

export const FailureNotice = ({ failure }: { failure: unknown }) =>
  failure ? <Notice tone="error" text={failureText(failure)} /> : null;

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    padding: space.gap,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
