import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/i18n';
import { localGateway } from '@/push/local-gateway';
import { useNow } from '@/stores/clock';
import { useConnection, useOffline, useSyncOverdue } from '@/stores/connection';
import { useSynced } from '@/stores/synced';
import { useView } from '@/stores/view';
import { colours, space } from '@/theme';
import { updatedAt } from '@/utils/wording';
import { RoundButton } from './button';
import { Icon } from './icon';
import { Fact } from './lines';
import { Text } from './text';
import { Touchable } from './touchable';

function useConnectionText() {
  const [offline, now, { textScale }] = [useOffline(), useNow(), useLayout()];
  const failed = useConnection(({ lastSync }) => lastSync === 'failed');
  const syncedAt = useSynced((synced) => (offline || failed ? synced.syncedAt : 0));
  if (!syncedAt) return offline ? t('connection.offline') : undefined;
  const when = updatedAt(syncedAt, now, textScale > 1);
  return t(offline ? 'connection.offlineSince' : 'connection.staleSince', { when });
}

/** The one thing that is pinned, so it is one short line. Also keeps the status bar's place free. */
export function ConnectionBanner() {
  const [text, { top }, { cramped }] = [useConnectionText(), useSafeAreaInsets(), useLayout()];
  useAnnouncement(text);
  return (
    <View role="status" style={{ paddingTop: top }}>
      {text ? (
        <View style={styles.connection}>
          {!cramped && <Icon name="cloud-offline" colour="paper" scale="small" />}
          <Text variant="label" colour="paper">
            {text}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

/** A quiet line under the banner, which scrolls with the page: the phone has a network, but the server is silent. */
export function ConnectionNote() {
  const [offline, overdue] = [useOffline(), useSyncOverdue()];
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  const text =
    hasNetwork && (offline || overdue) ? t(offline ? 'connection.unreachable' : 'connection.overdue') : undefined;
  useAnnouncement(text);
  return text ? (
    <Text role="status" variant="label" centred>
      {text}
    </Text>
  ) : null;
}

/** A notification that arrives while the app is open. */
export function PushBanner() {
  const push = useView((view) => view.push);
  const focused = useIsFocused();
  useAnnouncement(push?.title);
  if (!push || !focused) return null;

  const dismiss = () => useView.setState({ push: undefined });
  const open = () => {
    dismiss();
    localGateway.tap(push);
  };
  return (
    <View role="alert" style={styles.push}>
      <Touchable onPress={open} style={styles.pushText}>
        <Fact icon="notifications" title={push.title} text={push.message} />
      </Touchable>
      <RoundButton icon="close" label={t('app.close')} fill="well" onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  connection: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.small,
    padding: space.snug,
    backgroundColor: colours.ink,
  },
  push: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    padding: space.gap,
    backgroundColor: colours.paper,
  },
  pushText: { flex: 1 },
});
