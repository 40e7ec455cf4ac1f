import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/i18n';
import { localGateway } from '@/push/local-gateway';
import { useNow } from '@/stores/clock';
import { useConnection, useOffline } from '@/stores/connection';
import { useSynced } from '@/stores/synced';
import { useView } from '@/stores/view';
import { colours, space } from '@/theme';
import { updatedAt } from '@/utils/wording';
import { RoundButton } from './button';
import { Fact, Remark } from './lines';
import { Touchable } from './touchable';

function useConnectionText() {
  const offline = useOffline();
  const failed = useConnection(({ lastSync }) => lastSync === 'failed');
  const syncedAt = useSynced((synced) => (offline || failed ? synced.syncedAt : 0));
  const now = useNow();
  if (!syncedAt) return offline ? t('app.offline') : undefined;
  return t(offline ? 'app.offlineSince' : 'app.staleSince', { when: updatedAt(syncedAt, now) });
}

/** Also keeps the status bar's place free. */
export function ConnectionBanner() {
  const text = useConnectionText();
  const { top } = useSafeAreaInsets();
  useAnnouncement(useIsFocused() ? text : undefined);
  return (
    <View aria-live="polite" style={{ paddingTop: top }}>
      {text ? (
        <View style={styles.connection}>
          <Remark icon="cloud-offline" colour="paper" text={text} />
        </View>
      ) : null}
    </View>
  );
}

/** A notification that arrives while the app is open. */
export function PushBanner() {
  const push = useView((view) => view.push);
  const focused = useIsFocused();
  useAnnouncement(focused ? push?.title : undefined);
  if (!push || !focused) return null;

  const dismiss = () => useView.setState({ push: undefined });
  const open = () => {
    dismiss();
    localGateway.tap({ kind: push.kind, id: push.id, key: String(Date.now()) });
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
  connection: { backgroundColor: colours.ink, alignItems: 'center', padding: space.gap },
  push: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    padding: space.gap,
    backgroundColor: colours.paper,
  },
  pushText: { flex: 1 },
});
