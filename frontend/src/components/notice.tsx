import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { failureText } from '@/services/failure';
import { type Colour, colours, radius, space, type Tone, toneColours } from '@/theme';
import { joined } from '@/utils/wording';
import { Button, RoundButton } from './button';
import { Icon, type IconName } from './icon';
import { holdTaps } from './tap-guard';
import { Text } from './text';
import { Touchable } from './touchable';

const ICONS: Record<Tone, IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface Closable {
  onClose?(): void;
  /** A button under the text. */
  action?: ReactNode;
}

/** Large text needs the whole width, so there the cross becomes a button below. */
function Frame({ fill, onClose, action, children }: PropsWithChildren<Closable & { fill: Colour }>) {
  const { cramped } = useLayout();
  function close() {
    // The next notice's cross slides under the finger.
    holdTaps();
    onClose?.();
  }
  return (
    <View style={[styles.frame, { backgroundColor: colours[fill] }]}>
      <View style={styles.row}>
        {children}
        {onClose && !cramped && <RoundButton icon="close" label={t('app.close')} fill={fill} onPress={close} />}
      </View>
      {action || (onClose && cramped) ? (
        <View style={styles.buttons}>
          {action}
          {onClose && cramped && <Button kind="outline" label={t('app.close')} onPress={close} />}
        </View>
      ) : null}
    </View>
  );
}

type NoticeProps = Closable & { tone: Tone; title?: string; text: string };

/** Screen readers announce it when it appears. It has no timer: some read slowly. */
export function Notice({ tone, title, text, ...closable }: NoticeProps) {
  const { fill, icon } = toneColours[tone];
  const { cramped } = useLayout();
  useAnnouncement(joined([title, text], '. '));
  return (
    <Frame fill={fill} {...closable}>
      <View style={[styles.row, styles.body]}>
        {!cramped && <Icon name={ICONS[tone]} colour={icon} />}
        <View role="alert" style={styles.words}>
          {title ? <Text variant="cardTitle">{title}</Text> : null}
          <Text variant={title ? 'body' : 'strong'}>{text}</Text>
        </View>
      </View>
    </Frame>
  );
}

type NoticeLineProps = Closable & { icon: IconName; text: string; more?: string; onPress(): void };

/** A short notice that leads to the whole story. */
export function NoticeLine({ icon, text, more, onPress, ...closable }: NoticeLineProps) {
  const { cramped } = useLayout();
  const label = joined([text, more], ', ');
  useAnnouncement(label);
  return (
    <Frame fill={toneColours.warning.fill} {...closable}>
      <Touchable aria-label={label} onPress={onPress} style={[styles.row, styles.body, styles.line]}>
        {!cramped && <Icon name={icon} />}
        <View role="alert" style={styles.words}>
          <Text variant="strong">{text}</Text>
          {more ? <Text variant="small">{more}</Text> : null}
        </View>
        {!cramped && !closable.onClose && <Icon name="chevron-forward" scale="small" />}
      </Touchable>
    </Frame>
  );
}

export const FailureNotice = ({ failure }: { failure: unknown }) =>
  failure ? <Notice tone="error" text={failureText(failure)} /> : null;

const styles = StyleSheet.create({
  frame: { borderRadius: radius.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, gap: space.small, paddingHorizontal: space.gap, paddingVertical: space.gap },
  line: { paddingVertical: space.tight },
  words: { flex: 1 },
  buttons: { gap: space.small, paddingHorizontal: space.gap, paddingBottom: space.gap },
});
